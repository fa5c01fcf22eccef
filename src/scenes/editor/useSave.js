import { useState } from "react";
import { Keyboard } from "react-native";
import { firstProblemIn } from "@/entities/episode";
import { isDirty, storedMomentOf } from "@/entities/form";
import { dayOf, isSameMoment, MINUTE_MS, momentAt } from "@/entities/moment";
import { nameMoment } from "@/services/timeWords";
import { readClock } from "@/stores/device";
import { showToast } from "@/stores/toast";
import { useForm } from "./useField";

const BACKDATED_FROM_MS = 30 * MINUTE_MS;

// A back-dated episode may not be among Home's three, and would seem to have vanished.
function sayWhereItWent(state) {
  const { moment } = state.draft;
  const now = momentAt(Date.now());
  const isBackdated = now.at - moment.at > BACKDATED_FROM_MS || dayOf(moment) !== dayOf(now);
  if (isBackdated && !isSameMoment(moment, storedMomentOf(state))) {
    showToast(`Saved in History under ${nameMoment(moment, dayOf(now))}.`);
  }
}

const write = ({ episodes, drafts }, state) =>
  isDirty(state) ? episodes.save(state.draft) : drafts.remove(state.draft.id);

// `refusal` names the field that stopped the last Save, and is a new object each time.
export function useSave(addTypedTrigger) {
  const form = useForm();
  const [refusal, setRefusal] = useState(null);
  const refuse = (field) => setRefusal((last) => ({ field, count: (last?.count ?? 0) + 1 }));

  async function save() {
    Keyboard.dismiss();
    // The time field must judge by the same clock, or a refusal would have no message.
    readClock();
    const state = form.getState();
    const problem = firstProblemIn(state.draft, storedMomentOf(state), Date.now());
    if (problem) return refuse(problem.field);
    if (state.draft.triggerName.trim() && !(await addTypedTrigger())) return refuse("triggers");
    if (await form.finish(write)) sayWhereItWent(state);
  }

  return { save, refusal };
}
