import { createStore } from "zustand";
import { PLAN_LIMIT } from "@/entities/break/plan";
import { storedNotes } from "@/entities/episode/episode";
import { withCause } from "@/entities/errors/fault";
import { lengthOf, withoutNul } from "@/entities/text/text";
import { logFault } from "@/services/logFault";
import { startAutosave } from "./autosave";
import { saveSettings, useSettings } from "./settings";

const AUTOSAVE_FAILED = "Couldn't save your plan. Your text is still here.";

const storedPlan = () => useSettings.getState().plan ?? "";
const isDue = ({ text, sentText }) => text !== sentText;

// Too long a text is kept as a draft, and leaves the plan as it was.
const changeFor = (text) =>
  lengthOf(text) > PLAN_LIMIT.most ? { planDraft: withoutNul(text) } : { plan: storedNotes(text), planDraft: null };

// The plan while it is being typed. `sentText` is what was last given to the database, or null if that failed.
export function createPlanForm() {
  const opening = useSettings.getState().planDraft ?? storedPlan();
  const store = createStore(() => ({ text: opening, sentText: opening, autosaveFailure: null }));
  const { getState, setState } = store;

  async function write() {
    const { text } = getState();
    setState({ sentText: text });
    try {
      await saveSettings(changeFor(text));
      setState({ autosaveFailure: null });
    } catch (error) {
      logFault(error);
      setState({ sentText: null, autosaveFailure: withCause(AUTOSAVE_FAILED, error) });
    }
  }

  return {
    ...store,
    write,
    start: () => startAutosave(store, isDue, write),
    setText: (text) => setState({ text }),
    isStored: () => (storedNotes(getState().text) ?? "") === storedPlan(),
    revert: () => setState({ text: storedPlan() }),
  };
}
