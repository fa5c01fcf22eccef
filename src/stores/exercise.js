import { v4 as newId } from "react-native-uuid/dist/v4";
import { create } from "zustand";
import {
  beginRun,
  catchUp,
  dueCue,
  endRun,
  isAdvancing,
  isOver,
  prepareRun,
  readRun,
  replan,
} from "@/entities/exercise/run";
import { closeSession, newSession } from "@/entities/exercise/session";
import { findTechnique, planFor } from "@/entities/exercise/technique";
import { logFault } from "@/services/logFault";
import { openSound, playCue, stopCues } from "./cues";
import { remember, useSettings } from "./settings";
import { addExercise, latestExercise, recordSession } from "./visit";

export const useExercise = create(() => ({ run: null, reading: null }));

export const useReading = (name) => useExercise((state) => state.reading[name]);

let nextReading;
let lastCueAt;

// A session that cannot be written never holds up an exercise. Saving a log writes it again.
const recordQuietly = (session) => recordSession(session).catch(logFault);

function playDueCue(run, now) {
  if (run.status === "paused" || run.status === "ended") stopCues();
  const cue = dueCue(run, now);
  if (!cue || cue.at === lastCueAt) return;
  lastCueAt = cue.at;
  playCue(cue.step);
}

function recordEnding({ technique, status }) {
  const isFinished = status === "finished";
  recordQuietly(closeSession(latestExercise().session, isFinished, Date.now()));
  if (isFinished && (technique.intro || technique.caution))
    remember({ routines: { [technique.id]: { isIntroKnown: true } } });
}

// The timer only wakes the app to read the clock. The position always comes from the clock, so a late timer adds no drift.
function present(run, now) {
  clearTimeout(nextReading);
  const reading = readRun(run, now);
  playDueCue(run, now);
  useExercise.setState({ run, reading });
  if (isAdvancing(run)) nextReading = setTimeout(() => steer(catchUp), Math.ceil(reading.msToNextReading));
  if (isOver(run)) recordEnding(run);
}

export function isExerciseUnderway() {
  const { run } = useExercise.getState();
  return run !== null && !isOver(run);
}

// Applies one of the changes in entities/exercise/run to the exercise that is underway.
export function steer(change, ...details) {
  if (!isExerciseUnderway()) return;
  const now = performance.now();
  present(change(useExercise.getState().run, now, ...details), now);
}

// The length and the holds follow the settings, whether the user changes them or they are only now being read.
function followSettings(settings) {
  const { technique, plan } = useExercise.getState().run;
  const { length, hasHolds } = planFor(technique, settings);
  if (length !== plan.length || hasHolds !== plan.hasHolds) steer(replan, { length, hasHolds });
}

// Gives the player its first picture. The clock starts only once that is on screen, so the first breath is whole.
export function prepareExercise(techniqueId) {
  const technique = findTechnique(techniqueId);
  const run = prepareRun(technique, planFor(technique, useSettings.getState()));
  useExercise.setState({ run, reading: readRun(run, run.since) });
}

// Returns a function that ends this exercise, if it is still underway when its player goes.
export function startExercise() {
  const session = newSession(newId(), useExercise.getState().run.technique.id, Date.now());
  addExercise(session);
  recordQuietly(session);
  lastCueAt = null;
  // The sound may not be open yet, or may have failed to open earlier.
  openSound(useSettings.getState().sound);
  steer(beginRun);
  const stopFollowing = useSettings.subscribe(followSettings);
  return () => {
    stopFollowing();
    if (latestExercise()?.session.id === session.id) steer(endRun);
  };
}
