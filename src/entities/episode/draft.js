import { answersAsNotes } from "../exercise/answers";
import { byId } from "../list";
import { isSameMoment } from "../time/moment";
import { KINDS, TAG_KINDS, tagIdsIn } from "./tag";

// A draft is an episode as the form holds it, with the names that are typed but not yet added.
// It has `isOutdated` once a restore has changed the episode that it is an edit of.

const NAME_FIELDS = Object.values(TAG_KINDS).map(({ nameField }) => nameField);

export const draftOf = (episode) => ({ ...episode, ...Object.fromEntries(NAME_FIELDS.map((field) => [field, ""])) });

export const blankDraft = (id, moment, timing = "after") =>
  draftOf({
    id,
    moment,
    timing,
    intensity: null,
    triggerIds: [],
    signIds: [],
    reactionIds: [],
    techniques: {},
    strategies: {},
    notes: "",
    sessions: [],
  });

// Done's hand-over: each exercise counts as used, never as helped, and belongs to the episode.
export function withExercises(draft, exercises) {
  const used = Object.fromEntries(exercises.map(({ session }) => [session.techniqueId, "used"]));
  const sessions = [...draft.sessions, ...exercises.map(({ session }) => session)];
  return {
    ...draft,
    techniques: { ...used, ...draft.techniques },
    sessions: [...byId(sessions).values()],
    notes: [draft.notes, answersAsNotes(exercises)].filter(Boolean).join("\n\n"),
  };
}

// Not used, used, helped, and round again. One value for each id makes "helped" imply "used".
export function cycleUse(uses, id) {
  const { [id]: use, ...others } = uses;
  return use === "helped" ? others : { ...others, [id]: use ? "helped" : "used" };
}

// At Save, an exercise whose technique is "not used" stops belonging to the episode.
export const withUsedExercisesOnly = (episode) => ({
  ...episode,
  sessions: episode.sessions.filter(({ techniqueId }) => episode.techniques[techniqueId]),
});

const choicesIn = (episode) =>
  String(
    [
      ...KINDS.flatMap((kind) => tagIdsIn(episode, kind)),
      ...Object.entries({ ...episode.techniques, ...episode.strategies }),
      ...episode.sessions.map(({ id }) => id),
    ].sort(),
  );

// Everything but the note.
export const hasSameDetails = (a, b) =>
  a.timing === b.timing &&
  a.intensity === b.intensity &&
  isSameMoment(a.moment, b.moment) &&
  choicesIn(a) === choicesIn(b);

const isSameText = (a, b) => a === b || (a + b).trim() === "";

export const isChanged = (draft, baseline) =>
  ["notes", ...NAME_FIELDS].some((field) => !isSameText(draft[field], baseline[field])) ||
  !hasSameDetails(draft, baseline);
