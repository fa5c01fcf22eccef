import { v4 as newId } from "react-native-uuid/dist/v4";
import { create } from "zustand";
import { beginRun, catchUp, dueCue, endRun, isAdvancing, isOver, readRun, prepareRun } from "@/entities/run";
import { closeSession, newSession } from "@/entities/session";
import { findTechnique } from "@/entities/technique";
import { playRhythm, stopRhythm } from "@/services/haptics";
import { logFault } from "@/services/logFault";
import { useSettings } from "./settings";
import { addExercise, latestExercise, recordSession } from "./visit";

export const useExercise = create(() => ({ run: null, reading: null }));

export const useReading = (name) => useExercise((state) => state.reading[name]);

let nextReading;
let lastCueAt;

// A session that cannot be written never holds up an exercise. Saving a log writes it again.
const recordQuietly = (session) => recordSession(session).catch(logFault);

function playDueCue(run, now) {
  if (run.status === "paused" || run.status === "ended") stopRhythm();
  const cue = dueCue(run, now);
  if (!cue || cue.at === lastCueAt) return;
  lastCueAt = cue.at;
  if (useSettings.getState().hapticsEnabled) playRhythm(cue.phase);
}

// The one timer only says when to read the clock again. It never counts, so a late one adds no drift.
function present(run, now) {
  clearTimeout(nextReading);
  const reading = readRun(run, now);
  playDueCue(run, now);
  useExercise.setState({ run, reading });
  if (isAdvancing(run)) nextReading = setTimeout(() => steer(catchUp), Math.ceil(reading.msToNextReading));
  if (isOver(run)) recordQuietly(closeSession(latestExercise().session, run.status === "finished", Date.now()));
}

export function isExerciseUnderway() {
  const { run } = useExercise.getState();
  return run !== null && !isOver(run);
}

// Applies one of the changes in entities/run to the exercise that is underway.
export function steer(change, ...details) {
  if (!isExerciseUnderway()) return;
  const now = performance.now();
  present(change(useExercise.getState().run, now, ...details), now);
}

// Gives the player its first picture. The clock starts only once that is on screen, so the first breath is whole.
export function prepareExercise(techniqueId) {
  const run = prepareRun(findTechnique(techniqueId));
  useExercise.setState({ run, reading: readRun(run, run.since) });
}

// Returns a function that ends this exercise, if it is still underway when its player goes.
export function startExercise() {
  const { technique } = useExercise.getState().run;
  const session = newSession(newId(), technique.id, Date.now());
  addExercise(session);
  recordQuietly(session);
  lastCueAt = null;
  steer(beginRun);
  return () => latestExercise()?.session.id === session.id && steer(endRun);
}
