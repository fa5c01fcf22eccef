// Gives each cue of the clock to the haptics and the sound that are switched on.
import { create } from "zustand";
import { playRhythm, stopRhythm } from "@/services/haptics";
import { logFault } from "@/services/logFault";
import { isScreenReaderOn } from "./device";
import { useSettings } from "./settings";

// Each is required only when it is first wanted, so that with sound off none of it is loaded.
const OPENERS = {
  tones: () => require("@/services/sound/tones").openTones(),
  voice: () => require("@/services/sound/voice").openVoice(),
};

// `outputs` has a `{ play, stop, release }` for each kind of sound that has been opened, and null for one that could not be.
export const useCues = create(() => ({ outputs: {}, isMuted: false }));

// A cue that fails must not hold up the exercise.
async function quietly(task) {
  try {
    return await task();
  } catch (error) {
    logFault(error);
    return null;
  }
}

const openings = {};

// Resolves to whether this kind of sound can be played. One that could not is tried afresh the next time.
export async function openSound(kind) {
  if (!OPENERS[kind]) return true;
  const output = await (openings[kind] ??= quietly(OPENERS[kind]));
  if (!output) delete openings[kind];
  useCues.setState(({ outputs }) => ({ outputs: { ...outputs, [kind]: output } }));
  return output !== null;
}

const stopSound = () => Object.values(useCues.getState().outputs).forEach((output) => quietly(() => output?.stop()));

// On Android a player that is kept would go on answering the headphones' buttons.
function closeSound(kind) {
  stopSound();
  const { [kind]: output, ...outputs } = useCues.getState().outputs;
  delete openings[kind];
  useCues.setState({ outputs });
  quietly(() => output?.release());
}

// Keeps the chosen sound ready, so that the first cue of an exercise has it.
export const watchSound = () =>
  useSettings.subscribe(({ sound }, before) => {
    if (sound === before.sound) return;
    closeSound(before.sound);
    openSound(sound);
  });

export function setIsMuted(isMuted) {
  useCues.setState({ isMuted });
  if (isMuted) stopSound();
}

function playSound(kind, step) {
  const { outputs, isMuted } = useCues.getState();
  const wouldTalkOverReader = kind === "voice" && isScreenReaderOn();
  if (!isMuted && !wouldTalkOverReader) quietly(() => outputs[kind]?.play(step));
}

export function playCue(step) {
  const { hapticsEnabled, sound } = useSettings.getState();
  if (hapticsEnabled) quietly(() => playRhythm(step.phase));
  playSound(sound, step);
}

export function stopCues() {
  quietly(stopRhythm);
  stopSound();
}
