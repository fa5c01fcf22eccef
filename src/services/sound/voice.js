import { getLocales } from "expo-localization";
import { getAvailableVoicesAsync, speak, stop as stopSpeaking } from "expo-speech";
import { Platform } from "react-native";
import { lineFor } from "@/entities/exercise/script";
import { setUpAudio } from "./session";
import { createSilenceGate } from "./silenceGate";

// A browser with no voices never answers, and Android's engine may not either.
const ANSWER_WITHIN_MS = 3000;

const answerOr = (fallback, answer) =>
  Promise.race([answer, new Promise((resolve) => setTimeout(resolve, ANSWER_WITHIN_MS, fallback))]);

// Android's engine is another app, which may speak through the network. Only a voice's name says that it will not:
// Google's end in "-local", and Samsung's contain "-SMT".
const runsOnDevice = Platform.select({
  ios: () => true,
  android: (voice) => /-local$|-SMT/.test(voice.identifier),
  web: (voice) => voice.localService,
});

// Some engines write "en_US" for "en-US".
const languageOf = (voice) => voice.language.replaceAll("_", "-");

// Apple's joke and robot voices come last. Among the rest, the user's own accent counts for more than quality.
const meritOf = (voice) =>
  4 * !/speech\.synthesis|eloquence/.test(voice.identifier) +
  2 * (languageOf(voice) === getLocales()[0].languageTag) +
  (voice.quality === "Enhanced");

// On Android, expo-speech takes "en-GB" for an unknown language, and falls back to the phone's own.
const optionsFor = (voice) => ({
  voice: voice.identifier,
  language: Platform.OS === "android" ? "en" : languageOf(voice),
  rate: 0.9,
});

// Android also lists voices that are not installed, and expo-speech does not say which. So each is tried, at no volume.
async function canSpeak(voice) {
  if (Platform.OS !== "android") return true;
  const trial = new Promise((resolve) =>
    speak("OK", { ...optionsFor(voice), volume: 0, onDone: () => resolve(true), onError: () => resolve(false) }),
  );
  return answerOr(false, trial).finally(stopSpeaking);
}

async function findVoice() {
  const voices = (await answerOr([], getAvailableVoicesAsync()))
    .filter((voice) => /^en\b/.test(languageOf(voice)) && runsOnDevice(voice))
    .sort((a, b) => meritOf(b) - meritOf(a));
  for (const voice of voices) if (await canSpeak(voice)) return voice;
  return null;
}

// Resolves to null if the device has no English voice of its own. `onFailure(error)` is called if the voice later fails.
export async function openVoice(onFailure) {
  const [voice] = await Promise.all([findVoice(), setUpAudio()]);
  if (!voice) return null;
  const gate = createSilenceGate();
  let stopCount = 0;

  function stop() {
    stopCount += 1;
    gate.close();
    return stopSpeaking();
  }

  function say(line) {
    const stopsBefore = stopCount;
    // A browser also reports an error for a line that was stopped on purpose.
    speak(line, { ...optionsFor(voice), onError: (error) => stopCount === stopsBefore && onFailure(error) });
  }

  // Stopping first means that lines never queue up.
  function play(step) {
    const line = lineFor(step);
    return Promise.all([stop(), line && gate.pass(() => say(line))]);
  }

  return { play, stop, release: gate.release };
}
