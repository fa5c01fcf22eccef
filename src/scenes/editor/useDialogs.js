import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { isDirty } from "@/entities/episode/form";
import { withCause } from "@/entities/errors/fault";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { ask } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

const WHICH_TO_USE = {
  title: "Continue with your changes?",
  message: "You didn't save your last changes to this episode.",
  confirmLabel: "Discard them",
  alternativeLabel: "Continue with them",
};

const LEAVING = {
  title: "Leave without saving?",
  message: "You can keep a draft and finish it later.",
  confirmLabel: "Discard",
  alternativeLabel: "Keep as a draft",
  cancelLabel: "Keep editing",
};

// The question waits while SOS is open over the editor.
export function useDraftChoice(form, isChoosing) {
  const shouldAsk = useIsFocused() && isChoosing;
  useEffect(() => {
    const outcomes = { confirm: form.dropDraft, alternative: form.resumeDraft, cancel: form.close };
    if (shouldAsk) ask(WHICH_TO_USE).then((choice) => outcomes[choice]());
  }, [form, shouldAsk]);
}

const sayDraftStays = (error) => showToast(withCause("Couldn't delete the draft.", error));

// Either answer closes the form, and the screen follows. A write that is under way does that too, or shows its failure.
export function useLeaveQuestion(form) {
  const isIn = (status) => form.getState().status === status;
  useLeaveGuard(
    () => isIn("writing") || (isIn("editing") && isDirty(form.getState())),
    async () => {
      const choice = isIn("editing") && (await ask(LEAVING));
      if (choice === "alternative") form.keepDraft();
      if (choice === "confirm") form.discard().catch(sayDraftStays);
    },
  );
}
