import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

// Sound plays over the user's music, and is muted while the phone is on silent or vibrate.
export const setUpAudio = () =>
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers", shouldPlayInBackground: false });

// Without this option iOS ends the audio session at each pause, which clips the start of the next tone.
export const createPlayer = (source) => createAudioPlayer(source, { keepAudioSessionActive: true });

// `release` frees the player. Without `remove`, expo-audio would keep it in its list until the app is closed.
export function releasePlayer(player) {
  player.remove();
  player.release();
}
