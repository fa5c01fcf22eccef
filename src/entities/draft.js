import { answersAsNotes } from "./answers";
import { isSameMoment } from "./moment";
import { TAG_KINDS } from "./tag";

// A draft is an episode as the form holds it, with the names that are typed but not yet added.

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
    techniques: {},
    strategies: {},
    notes: "",
    session: null,
  });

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

// Not used, used, helped, and round again. One value for each id makes "helped" imply "used".
export function cycleUse(uses, id) {
  const { [id]: use, ...others } = uses;
  return use === "helped" ? others : { ...others, [id]: use ? "helped" : "used" };
}

// `field` is "techniques" or "strategies". An exercise whose technique was not used cannot stay linked.
export function withNextUse(draft, field, id) {
  const uses = cycleUse(draft[field], id);
  const isUnlinked = draft.session?.techniqueId === id && !uses[id];
  return { [field]: uses, session: isUnlinked ? null : draft.session };
}

const choicesIn = ({ triggerIds, signIds, techniques, strategies }) =>
  String([...triggerIds, ...signIds, ...Object.entries({ ...techniques, ...strategies })].sort());

export const isChanged = (draft, baseline) =>
  ["timing", "intensity", "notes", ...NAME_FIELDS].some((field) => draft[field] !== baseline[field]) ||
  !isSameMoment(draft.moment, baseline.moment) ||
  draft.session?.id !== baseline.session?.id ||
  choicesIn(draft) !== choicesIn(baseline);
