import { useNavigation, useRoute } from "@react-navigation/native";
import { useRef, useState } from "react";
import { firstProblemIn } from "@/entities/episode";
import { dayOf, isSameMoment, MINUTE_MS, momentAt } from "@/entities/moment";
import { SAVE_FAILED } from "@/entities/refusal";
import { useAttempt } from "@/hooks/useAttempt";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { closeScreens } from "@/services/closeScreens";
import { nameMoment } from "@/services/timeWords";
import { readClock } from "@/stores/device";
import { ask } from "@/stores/dialog";
import { closeForm, formOf, hasChanges, storedMomentOf } from "@/stores/drafts";
import { showToast } from "@/stores/toast";

const BACKDATED_FROM_MS = 30 * MINUTE_MS;

const LEAVING = {
  title: "Leave without saving?",
  message: "You can discard what you entered, or keep it as a draft on Home.",
  confirmLabel: "Discard",
  alternativeLabel: "Keep as a draft",
  cancelLabel: "Keep editing",
};

// A back-dated episode may not be among Home's three, and would seem to have vanished.
function sayWhereItWent(form) {
  const { moment } = form.draft;
  const now = momentAt(Date.now());
  const isBackdated = now.at - moment.at > BACKDATED_FROM_MS || dayOf(moment) !== dayOf(now);
  if (isBackdated && !isSameMoment(moment, storedMomentOf(form))) {
    showToast(`Saved in History under ${nameMoment(moment, dayOf(now))}.`);
  }
}

// The three ways a form ends: Save, Delete and leaving.
export function useFormActions(id, addTypedTrigger) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [attempt, failure] = useAttempt();
  const [refusal, setRefusal] = useState(null);
  const isSaving = useRef(false);

  const refuse = (field) => setRefusal((last) => ({ field, count: (last?.count ?? 0) + 1 }));

  async function validateAndWrite() {
    // The time field must judge by the same clock, or a refusal would have no message.
    readClock();
    const problem = firstProblemIn(formOf(id).draft, storedMomentOf(formOf(id)), Date.now());
    if (problem) return refuse(problem.field);
    if (formOf(id).draft.triggerName.trim() && !(await addTypedTrigger())) return refuse("triggers");

    const form = formOf(id);
    const shouldWrite = hasChanges(id);
    await closeForm(id, ({ episodes, drafts }) => (shouldWrite ? episodes.save(form.draft) : drafts.remove(id)));
    sayWhereItWent(form);
    closeScreens(navigation, (route) => route.key === key);
  }

  async function save() {
    if (isSaving.current) return;
    isSaving.current = true;
    await attempt(validateAndWrite);
    isSaving.current = false;
  }

  // The episode's detail view goes too.
  const remove = () =>
    attempt(async () => {
      await closeForm(id, ({ episodes }) => episodes.remove(id));
      closeScreens(navigation, (route) => route.params?.id === id);
    });

  useLeaveGuard(
    () => hasChanges(id) && !formOf(id).isClosed,
    async () => {
      // The write that is under way either closes the form or has a failure to show.
      if (formOf(id).isClosing) return false;
      const choice = await ask(LEAVING);
      if (choice === "alternative") return attempt(() => closeForm(id, ({ drafts }) => drafts.save(formOf(id).draft)));
      // Someone who chose to discard is let out even when the disk is full.
      if (choice === "confirm")
        await closeForm(id, ({ drafts }) => drafts.remove(id)).catch(() => showToast(SAVE_FAILED));
      return choice === "confirm";
    },
  );

  return { save, remove, failure, refusal };
}
