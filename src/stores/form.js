import { v4 as newId } from "react-native-uuid/dist/v4";
import { createStore } from "zustand";
import { withExercises } from "@/entities/episode/draft";
import {
  draftToKeep,
  isBlank,
  LOADING,
  needsAutosave,
  newForm,
  storedForm,
  withoutDraft,
} from "@/entities/episode/form";
import { explainFailure, withCause } from "@/entities/errors/fault";
import { momentAt } from "@/entities/time/moment";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { watchLeaving } from "@/services/presence";
import { watchMinutes } from "./device";

const AUTOSAVE_DELAY_MS = 250;
const RETRY_DELAY_MS = 2000;
const AUTOSAVE_FAILED = "Couldn't save a draft. Your text is still here.";

// The one owner of an open form (entities/episode/form.js). Its editor alone holds it, so nothing outlives the screen.
// With no `id` it is a new log.
export function createForm(source) {
  const store = createStore(() => (source.id ? LOADING : newForm(newId(), momentAt(Date.now()))));
  const { getState, setState } = store;
  let nextAutosave = null;

  async function storeDraft() {
    const form = getState();
    const storedDraft = draftToKeep(form);
    setState({ storedDraft });
    try {
      await (storedDraft ? repository.drafts.save(storedDraft) : repository.drafts.remove(form.draft.id));
      setState({ autosaveFailure: null });
    } catch (error) {
      setState({ storedDraft: undefined, autosaveFailure: withCause(AUTOSAVE_FAILED, error) });
      throw error;
    }
  }

  function autosave() {
    clearTimeout(nextAutosave);
    nextAutosave = null;
    if (needsAutosave(getState())) storeDraft().catch(logFault);
  }

  // The timer is not restarted by later changes, so steady typing is stored as it goes.
  function scheduleAutosave(form) {
    if (!needsAutosave(form)) return;
    nextAutosave ??= setTimeout(autosave, form.autosaveFailure ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS);
  }

  async function load() {
    const { episodes, drafts } = repository;
    const found = { episode: await episodes.find(source.id), draft: await drafts.find(source.id) };
    setState(storedForm({ ...found, isDraftWanted: source.isDraftWanted }, momentAt(Date.now())));
  }

  // Until something is entered, the time stays "now".
  function keepTimeFresh() {
    const form = getState();
    if (!isBlank(form) || form.isFromDraft) return;
    const moment = momentAt(Date.now());
    setState({ baseline: { ...form.baseline, moment }, draft: { ...form.draft, moment } });
  }

  // Loads the form and keeps its draft stored, until the function that it returns is called.
  function start() {
    if (getState().status === "loading") load().catch((loadError) => setState({ loadError }));
    const stops = [store.subscribe(scheduleAutosave), watchLeaving(autosave), watchMinutes(keepTimeFresh)];
    scheduleAutosave(getState());
    return () => {
      stops.forEach((stop) => stop());
      autosave();
    };
  }

  // `changeOf(draft)` gives the fields that change.
  function change(changeOf) {
    const { status, draft } = getState();
    if (status === "editing") setState({ draft: { ...draft, ...changeOf(draft) } });
  }

  function addExercises(exercises) {
    const form = getState();
    if (isBlank(form))
      setState({ ...newForm(form.draft.id, exercises[0].session.started, "during"), storedDraft: form.storedDraft });
    change((draft) => withExercises(draft, exercises));
    autosave();
  }

  // Runs a write that ends the form, with edits and autosaves held. If it fails, the form stays as it was and says why.
  async function finish(write, { isDeleting = false } = {}) {
    if (getState().status !== "editing") return false;
    setState({ status: "writing", isDeleting, failure: null });
    try {
      await write(getState());
      setState({ status: "closed" });
      return true;
    } catch (error) {
      logFault(error);
      setState({ status: "editing", failure: explainFailure(error) });
      return false;
    }
  }

  // The form closes first, so that the text is never stored again, even if the stored draft cannot be removed.
  async function discard() {
    const { draft } = getState();
    setState({ status: "closed" });
    await repository.drafts.remove(draft.id);
  }

  return {
    ...store,
    start,
    change,
    addExercises,
    finish,
    discard,
    keepDraft: () => finish(storeDraft),
    resumeDraft: () => setState({ status: "editing" }),
    dropDraft: () => setState(withoutDraft),
    close: () => setState({ status: "closed" }),
  };
}
