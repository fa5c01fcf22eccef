// Gives each cue of the clock to the haptics and the sound that are switched on.
import { create } from "zustand";
import { playRhythm, stopRhythm } from "@/services/haptics";
import { logFault } from "@/services/logFault";
import { watchBackground } from "@/services/presence";
import { openTones } from "@/services/sound/tones";
import { openVoice } from "@/services/sound/voice";
import { stopAll } from "@/services/stopAll";
import { isScreenReaderOn } from "./device";
import { useSettings } from "./settings";

// Wrapped in functions, because an import is loaded where it is first named. With sound off, neither is.
const OPENERS = {
  tones: () => openTones(),
  voice: (onFailure) => openVoice(onFailure),
};

// The stored choice of sound is opened this long after it is read, so that the first screen is drawn first.
const OPEN_AFTER_MS = 1000;

// A cue waits this long for a sound that is still opening. Any later, it would be out of step with the screen.
const LONGEST_WAIT_MS = 500;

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
let waitingCue = null;

// A kind of sound that has failed is opened afresh the next time it is wanted.
function setOutput(kind, output) {
  if (!output) delete openings[kind];
  useCues.setState(({ outputs }) => ({ outputs: { ...outputs, [kind]: output } }));
}

// The players are released too, because on Android each one takes the headphones' button from the user's music.
function stopSound() {
  waitingCue = null;
  for (const output of Object.values(useCues.getState().outputs).filter(Boolean)) {
    quietly(output.stop);
    quietly(output.release);
  }
}

// Resolves to whether this kind of sound can be played.
export async function openSound(kind) {
  if (!OPENERS[kind]) return true;
  function onFailure(error) {
    logFault(error);
    stopSound();
    setOutput(kind, null);
  }
  const output = await (openings[kind] ??= quietly(() => OPENERS[kind](onFailure)));
  setOutput(kind, output);
  return output !== null;
}

// Gets the chosen sound ready before an exercise needs it, and releases its players when the app is left.
export function watchSound() {
  let timer;
  return stopAll([
    useSettings.subscribe(({ sound }, before) => {
      if (sound === before.sound) return;
      stopSound();
      delete openings[before.sound];
      clearTimeout(timer);
      timer = setTimeout(openSound, OPEN_AFTER_MS, sound);
    }),
    watchBackground(stopSound),
    () => clearTimeout(timer),
  ]);
}

export function setIsMuted(isMuted) {
  useCues.setState({ isMuted });
  if (isMuted) stopSound();
}

async function playSound(kind, step) {
  const wouldTalkOverReader = kind === "voice" && isScreenReaderOn();
  if (useCues.getState().isMuted || wouldTalkOverReader) return;
  const cue = (waitingCue = { dueAt: performance.now() });
  const output = await openings[kind];
  if (cue === waitingCue && performance.now() - cue.dueAt <= LONGEST_WAIT_MS) await output?.play(step);
}

export function playCue(step) {
  const { hapticsEnabled, sound } = useSettings.getState();
  if (hapticsEnabled) quietly(() => playRhythm(step.phase));
  quietly(() => playSound(sound, step));
}

export function stopCues() {
  quietly(stopRhythm);
  stopSound();
}
