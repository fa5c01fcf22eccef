import { create } from "zustand";
import { answersAsNotes } from "@/entities/exercise/answers";
import { repository } from "@/services/database/repository";
import { setIsMuted } from "./cues";
import { confirm } from "./dialog";

// The exercises done since SOS was pressed, each as `{ session, answers }`. The answers live only here until
// they are logged.
export const useVisit = create(() => ({ exercises: [] }));

export const latestExercise = (state = useVisit.getState()) => state.exercises.at(-1);

export function clearVisit() {
  useVisit.setState({ exercises: [] });
  setIsMuted(false);
}

const DISCARD_ANSWERS = {
  title: "Discard your answers?",
  message: "Your answers won't be saved.",
  confirmLabel: "Discard",
  cancelLabel: "Go back",
};

// Resolves to whether the visit may end without a log.
export const mayDiscardVisit = async () =>
  answersAsNotes(useVisit.getState().exercises) === "" || confirm(DISCARD_ANSWERS);

const changeLatest = (change) =>
  useVisit.setState(({ exercises }) => ({
    exercises: [...exercises.slice(0, -1), { ...exercises.at(-1), ...change }],
  }));

export function addExercise(session) {
  useVisit.setState(({ exercises }) => ({ exercises: [...exercises, { session, answers: {} }] }));
}

export const setAnswer = (stepIndex, answer) =>
  changeLatest({ answers: { ...latestExercise().answers, [stepIndex]: answer } });

// `change` is some fields of the latest session.
export async function recordSession(change) {
  const session = { ...latestExercise().session, ...change };
  changeLatest({ session });
  await repository.sessions.save(session, useVisit.getState().exercises[0].session.id);
}

// With `select`, a component follows only one fact about the answer, and does not render at each keystroke.
export const useAnswer = (stepIndex, select = String) =>
  useVisit((state) => select(latestExercise(state)?.answers[stepIndex] ?? ""));
