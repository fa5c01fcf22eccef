import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { currentBreak } from "@/stores/break";
import { clearVisit, mayDiscardVisit, useVisit } from "@/stores/visit";

// Going back from Done ends the visit. Going on to another exercise, or back to a break, does not.
export function useVisitExit() {
  useLeaveGuard(
    (action) => action.type === "GO_BACK" && useVisit.getState().exercises.length > 0 && !currentBreak(),
    async (leave) => {
      if (!(await mayDiscardVisit())) return;
      clearVisit();
      leave();
    },
  );
}
