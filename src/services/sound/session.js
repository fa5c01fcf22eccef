import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

// Mixes with the user's music, and obeys the silent switch.
export const setUpAudio = () =>
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers", shouldPlayInBackground: false });

// iOS would otherwise end the audio session at each pause, and clip the tone that follows.
export const createPlayer = (source) => createAudioPlayer(source, { keepAudioSessionActive: true });
