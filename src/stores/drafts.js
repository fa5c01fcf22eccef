import { v4 as newId } from "react-native-uuid/dist/v4";
import { create } from "zustand";
import { blankDraft, draftOf, isChanged, withExercises } from "@/entities/draft";
import { momentAt } from "@/entities/moment";
import { getRepository } from "./database";

const AUTOSAVE_DELAY_MS = 250;

// The open forms by episode id, each with its `draft`, its `baseline` and a few flags.
// `baseline` is what the form would hold if nobody had touched it.
export const useForms = create(() => ({}));

const autosaves = new Map();

export const formOf = (id) => useForms.getState()[id];

const updateForm = (id, change) => formOf(id) && useForms.setState({ [id]: { ...formOf(id), ...change } });

export const hasChanges = (id) => Boolean(formOf(id)) && isChanged(formOf(id).draft, formOf(id).baseline);

export const storedMomentOf = (form) => (form.isNew ? null : form.baseline.moment);

function cancelAutosave(id) {
  clearTimeout(autosaves.get(id));
  autosaves.delete(id);
}

async function storeDraft(id) {
  cancelAutosave(id);
  const { draft } = formOf(id);
  const shouldKeep = hasChanges(id);
  const { drafts } = await getRepository();
  await (shouldKeep ? drafts.save(draft) : drafts.remove(id));
}

export function flushAutosave(id) {
  if (!autosaves.has(id)) return;
  storeDraft(id).then(
    () => updateForm(id, { hasAutosaveFailed: false }),
    () => updateForm(id, { hasAutosaveFailed: true }),
  );
}

// The timer is not restarted by later changes, so steady typing is stored as it goes.
function scheduleAutosave(id) {
  if (!autosaves.has(id)) autosaves.set(id, setTimeout(flushAutosave, AUTOSAVE_DELAY_MS, id));
}

// `change` is some fields, or a function from the draft to them.
export function changeDraft(id, change) {
  const form = formOf(id);
  if (!form || form.isClosing) return;
  updateForm(id, { draft: { ...form.draft, ...(typeof change === "function" ? change(form.draft) : change) } });
  scheduleAutosave(id);
}

export function startNewLog(moment = momentAt(Date.now()), timing = undefined) {
  const draft = blankDraft(newId(), moment, timing);
  useForms.setState({ [draft.id]: { draft, baseline: draft, isNew: true } });
  return draft.id;
}

// Adds exercises to the new log that is open as `openId`, or else to a log of their own. Returns the log's id.
export function logExercises(exercises, openId) {
  const id = formOf(openId)?.isNew ? openId : startNewLog(exercises[0].session.started, "during");
  changeDraft(id, (draft) => withExercises(draft, exercises));
  flushAutosave(id);
  return id;
}

// Opens a stored episode, a stored draft, or the one over the other. Resolves to whether there was either.
export async function loadForm(id) {
  const { episodes, drafts } = await getRepository();
  const [episode, draft] = await Promise.all([episodes.find(id), drafts.find(id)]);
  if (!episode && !draft) return false;
  const baseline = episode ? draftOf(episode) : blankDraft(id, momentAt(Date.now()));
  useForms.setState({ [id]: { draft: draft ?? baseline, baseline, isNew: !episode, wasRestored: Boolean(draft) } });
  return true;
}

// Runs the write that ends a form. No autosave may follow it, unless it fails and the form stays.
export async function closeForm(id, write) {
  cancelAutosave(id);
  updateForm(id, { isClosing: true });
  try {
    await write(await getRepository());
    updateForm(id, { isClosed: true });
  } catch (error) {
    updateForm(id, { isClosing: false });
    scheduleAutosave(id);
    throw error;
  }
}

export function releaseForm(id) {
  flushAutosave(id);
  useForms.setState(({ [id]: _released, ...others }) => others, true);
}
