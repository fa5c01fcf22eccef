import { blankDraft, draftOf, isChanged } from "./draft";

// A form is `{ status, isNew, draft, baseline, storedDraft }`, and a few things that its screen has to say.
// `baseline` is what it would hold if nobody had touched it. `storedDraft` is its draft as last given to the database:
// null for none, and undefined after a write that failed.
//
//   loading ─▶ choosing ─▶ editing ⇄ writing ─▶ closed
//
// "choosing" is an edit that has both a saved episode and a draft, until the user has said which to use.

export const LOADING = { status: "loading" };

const opened = (baseline, isNew, storedDraft) => ({
  status: "editing",
  isNew,
  baseline,
  draft: storedDraft ?? baseline,
  storedDraft,
  isFromDraft: storedDraft !== null,
  failure: null,
  autosaveFailure: null,
});

export const newForm = (id, moment, timing) => opened(blankDraft(id, moment, timing), true, null);

// The blank form that a reopened draft is compared with. It has the draft's time, so that removing all that was entered
// empties the draft. If the time is all that was entered, it has `now` instead, or the draft would be empty at once.
function emptied(draft, now) {
  const atItsTime = blankDraft(draft.id, draft.moment, draft.timing);
  return isChanged(draft, atItsTime) ? atItsTime : blankDraft(draft.id, now);
}

// A form on a stored episode, a stored draft, or both. A draft that was not asked for is never used unasked.
export function storedForm({ episode, draft, isDraftWanted }, moment) {
  if (!episode) return draft ? opened(emptied(draft, moment), true, draft) : { status: "closed" };
  const form = opened(draftOf(episode), false, draft);
  return draft && !isDraftWanted ? { ...form, status: "choosing" } : form;
}

export const withoutDraft = (form) => ({ ...form, status: "editing", draft: form.baseline, isFromDraft: false });

export const isDirty = (form) => form.draft !== undefined && isChanged(form.draft, form.baseline);

export const isBlank = (form) => form.status === "editing" && form.isNew && !isDirty(form);

// What the database should hold for this form: its draft, or null when there is nothing to keep.
export const draftToKeep = (form) => (isDirty(form) ? form.draft : null);

export const needsAutosave = (form) => form.status === "editing" && draftToKeep(form) !== form.storedDraft;

export const storedMomentOf = (form) => (form.isNew ? null : form.baseline.moment);
