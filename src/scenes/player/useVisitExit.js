import { answersAsNotes } from "@/entities/exercise/answers";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { confirm } from "@/stores/dialog";
import { clearVisit, useVisit } from "@/stores/visit";

const DISCARD_ANSWERS = {
  title: "Discard your answers?",
  message: "Your answers won't be saved.",
  confirmLabel: "Discard",
  cancelLabel: "Go back",
};

// Going back from Done ends the visit. Going on to another exercise does not.
export function useVisitExit() {
  useLeaveGuard(
    (action) => action.type === "GO_BACK" && useVisit.getState().exercises.length > 0,
    async (leave) => {
      if (answersAsNotes(useVisit.getState().exercises) !== "" && !(await confirm(DISCARD_ANSWERS))) return;
      clearVisit();
      leave();
    },
  );
}
