import { v4 as newId } from "react-native-uuid/dist/v4";
import { createStore } from "zustand";
import { BREAK_STRATEGY } from "@/entities/break/break";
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
import { withTag } from "@/entities/episode/tag";
import { explainFailure, withCause } from "@/entities/errors/fault";
import { momentAt } from "@/entities/time/moment";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { stopAll } from "@/services/stopAll";
import { startAutosave } from "./autosave";
import { watchMinutes } from "./device";
import { useAllTags } from "./tags";

const AUTOSAVE_FAILED = "Couldn't save a draft. Your text is still here.";

// The one owner of an open form (entities/episode/form.js). Its editor alone holds it, so nothing outlives the screen.
// With no `id` it is a new log.
export function createForm(source) {
  const store = createStore(() => (source.id ? LOADING : newForm(newId(), momentAt(Date.now()))));
  const { getState, setState } = store;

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
    return stopAll([startAutosave(store, needsAutosave, storeDraft), watchMinutes(keepTimeFresh)]);
  }

  // `changeOf(draft)` gives the fields that change.
  function change(changeOf) {
    const { status, draft } = getState();
    if (status === "editing") setState({ draft: { ...draft, ...changeOf(draft) } });
  }

  // `breakStarted` is the moment at which a break began, if one was taken.
  function addVisit({ exercises, breakStarted }) {
    const form = getState();
    const started = breakStarted ?? exercises[0].session.started;
    // The clock may have been set back since.
    const moment = started.at > Date.now() ? momentAt(Date.now()) : started;
    if (isBlank(form)) setState({ ...newForm(form.draft.id, moment, "during"), storedDraft: form.storedDraft });
    change((draft) => withExercises(draft, exercises));
    const preset = breakStarted && useAllTags.getState().strategies.find(({ name }) => name === BREAK_STRATEGY);
    if (preset) change((draft) => withTag(draft, "strategies", preset.id));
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
    addVisit,
    finish,
    discard,
    keepDraft: () => finish(storeDraft),
    resumeDraft: () => setState({ status: "editing" }),
    dropDraft: () => setState(withoutDraft),
    close: () => setState({ status: "closed" }),
  };
}
