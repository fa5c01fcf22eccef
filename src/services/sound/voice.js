import { getLocales } from "expo-localization";
import { getAvailableVoicesAsync, speak, stop as stopSpeaking } from "expo-speech";
import { Platform } from "react-native";
import { lineFor } from "@/entities/exercise/script";
import { setUpAudio } from "./session";
import { createSilenceGate } from "./silenceGate";

// A browser with no voices never answers.
const ANSWER_WITHIN_MS = 3000;

// Android's engine is another app, which may speak through the network. Only the name of a voice says that it will not.
const runsOnDevice = Platform.select({
  ios: () => true,
  android: (voice) => voice.identifier.endsWith("-local"),
  web: (voice) => voice.localService,
});

// Apple lists its joke and robot voices among the others.
const meritOf = (voice) =>
  4 * !/speech\.synthesis|eloquence/.test(voice.identifier) +
  2 * (voice.language === getLocales()[0].languageTag) +
  (voice.quality === "Enhanced");

async function findVoice() {
  const noAnswer = new Promise((resolve) => setTimeout(resolve, ANSWER_WITHIN_MS, []));
  const voices = await Promise.race([getAvailableVoicesAsync(), noAnswer]);
  return voices
    .filter((voice) => /^en\b/.test(voice.language) && runsOnDevice(voice))
    .sort((a, b) => meritOf(b) - meritOf(a))[0];
}

// Resolves to null if the device has no English voice of its own.
export async function openVoice() {
  const [voice] = await Promise.all([findVoice(), setUpAudio()]);
  if (!voice) return null;
  const gate = createSilenceGate();

  function stop() {
    gate.close();
    return stopSpeaking();
  }

  // Stopping first means that lines never queue up.
  function play(step) {
    const line = lineFor(step);
    const say = () => speak(line, { voice: voice.identifier, language: voice.language, rate: 0.9 });
    return Promise.all([stop(), line && gate.pass(say)]);
  }

  return { play, stop, release: gate.release };
}
