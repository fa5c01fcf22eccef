import { answersAsNotes } from "@/entities/answers";
import { confirm } from "@/stores/dialog";
import { clearVisit, useVisit } from "@/stores/visit";
import { useLeaveGuard } from "./useLeaveGuard";

const DISCARD_ANSWERS = {
  title: "Discard your answers?",
  message: "They have not been stored anywhere.",
  confirmLabel: "Discard",
  cancelLabel: "Go back",
};

// Closing the sheet or Done ends the visit. Going on to the next screen, which replaces this one, does not.
export function useVisitExit(onKeepAnswers) {
  useLeaveGuard(
    (action) => {
      if (action.type === "REPLACE") return false;
      const hasAnswers = answersAsNotes(useVisit.getState().exercises) !== "";
      if (!hasAnswers) clearVisit();
      return hasAnswers;
    },
    async () => {
      const shouldDiscard = await confirm(DISCARD_ANSWERS);
      if (shouldDiscard) clearVisit();
      else onKeepAnswers?.();
      return shouldDiscard;
    },
  );
}
