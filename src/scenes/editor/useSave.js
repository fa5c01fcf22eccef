import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { KeyboardController } from "react-native-keyboard-controller";
import { firstProblemIn } from "@/entities/episode/episode";
import { isDirty, storedMomentOf } from "@/entities/episode/form";
import { KINDS } from "@/entities/episode/tag";
import { dayOf, isSameMoment, MINUTE_MS, momentAt } from "@/entities/time/moment";
import { midSentence } from "@/entities/time/timeWords";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { readClock, readTimeWords } from "@/stores/device";
import { confirm } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { useForm } from "./useField";

const BACKDATED_FROM_MS = 30 * MINUTE_MS;

function savedMessage(state, isOverAnEdit) {
  if (isOverAnEdit) return "The new episode is saved. You're back in the one you were editing.";
  const { moment } = state.draft;
  const now = momentAt(Date.now());
  const isBackdated = now.at - moment.at > BACKDATED_FROM_MS || dayOf(moment) !== dayOf(now);
  const hasMoved = isBackdated && !isSameMoment(moment, storedMomentOf(state));
  // A back-dated episode may not be among Home's three, and would seem to have vanished.
  return hasMoved ? `Saved for ${midSentence(readTimeWords().nameMoment(moment))}.` : "Saved.";
}

const OUTDATED = {
  title: "This episode has changed",
  message:
    "A backup was restored since you started this edit. Saving replaces the restored version with the one you see here.",
  confirmLabel: "Save anyway",
  cancelLabel: "Go back",
};

const write = (state) =>
  isDirty(state) ? repository.episodes.save(state.draft) : repository.drafts.remove(state.draft.id);

// `refusal` names the field that stopped the last Save, and is a new object each time.
export function useSave(addIfTyped) {
  const form = useForm();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState(null);

  async function save() {
    const isOverAnEdit = navigation.getState().routes.at(-2)?.name === Routes.editor;
    const keyboardClosing = KeyboardController.dismiss();
    // As the keyboard closes, the page scrolls back to where it was, and would take the message out of view.
    const refuse = (field) =>
      keyboardClosing.then(() => setRefusal((last) => ({ field, count: (last?.count ?? 0) + 1 })));

    // The time field must judge by the same clock, or a refusal would have no message.
    readClock();
    const state = form.getState();
    const problem = firstProblemIn(state.draft, storedMomentOf(state), Date.now());
    if (problem) return refuse(problem.field);
    if (state.draft.isOutdated && !state.isNew && !(await confirm(OUTDATED))) return;
    for (const kind of KINDS) if (!(await addIfTyped(kind, keyboardClosing))) return;
    if (await form.finish(write)) showToast(savedMessage(state, isOverAnEdit));
  }

  return { save, refusal };
}
