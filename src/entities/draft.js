import { answersAsNotes } from "./answers";
import { isSameMoment } from "./moment";

// A draft is an episode as the form holds it, with a trigger name that is typed but not yet added.

export const draftOf = (episode) => ({ ...episode, triggerName: "" });

export const blankDraft = (id, moment, timing = "after") =>
  draftOf({ id, moment, timing, intensity: null, triggerIds: [], techniques: {}, notes: "", session: null });

// Done's hand-over: each exercise counts as used, never as helped, and the last one is linked.
export function withExercises(draft, exercises) {
  const used = Object.fromEntries(exercises.map(({ session }) => [session.techniqueId, "used"]));
  return {
    ...draft,
    techniques: { ...used, ...draft.techniques },
    session: exercises.at(-1).session,
    notes: [draft.notes, answersAsNotes(exercises)].filter(Boolean).join("\n\n"),
  };
}

// Not used, used, helped, and round again. One value for each technique makes "helped" imply "used".
export function cycleUse(techniques, id) {
  const { [id]: use, ...others } = techniques;
  return use === "helped" ? others : { ...others, [id]: use ? "helped" : "used" };
}

const choicesIn = ({ triggerIds, techniques }) => String([...triggerIds, ...Object.entries(techniques)].sort());

export const isChanged = (draft, baseline) =>
  ["timing", "intensity", "notes", "triggerName"].some((field) => draft[field] !== baseline[field]) ||
  !isSameMoment(draft.moment, baseline.moment) ||
  draft.session?.id !== baseline.session?.id ||
  choicesIn(draft) !== choicesIn(baseline);
