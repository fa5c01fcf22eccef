import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useClose } from "@/hooks/useClose";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useOpenLog } from "@/hooks/useOpenLog";
import { useUntilInView } from "@/hooks/useUntilInView";
import { currentBreak, endBreak, visitOfBreak } from "@/stores/break";
import { useDatabase } from "@/stores/database";
import { ask, untilDialogIsGone } from "@/stores/dialog";
import { mayDiscardVisit } from "@/stores/visit";

const BACK = { title: "Back from your break?", cancelLabel: "Not yet", isSafe: true, isFinal: true };
const WITH_LOG = {
  ...BACK,
  message: "You can log what happened, or just close.",
  confirmLabel: "Log this episode",
  alternativeLabel: "Close",
};
const WITHOUT_LOG = { ...BACK, message: "This ends your break.", confirmLabel: "Close" };

// Gives the function behind "I'm back". Android's back asks the same question, and only an answer ends the break.
export function useBreakExit(taken, isForgotten) {
  const openLog = useOpenLog();
  const untilInView = useUntilInView();
  const [isClosed, setIsClosed] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const shouldClose = useIsFocused() && (isClosed || (isForgotten && !isAsking));

  useEffect(() => {
    if (shouldClose) endBreak();
  }, [shouldClose]);
  useClose(shouldClose);

  async function log() {
    const visit = await visitOfBreak(taken);
    await untilInView();
    endBreak();
    openLog(visit);
  }

  async function askAndEnd() {
    const canLog = useDatabase.getState().status === "ready";
    const choice = await ask(canLog ? WITH_LOG : WITHOUT_LOG);
    if (choice === "cancel") return;
    if (canLog && choice === "confirm") return log();
    await untilDialogIsGone();
    setIsClosed(await mayDiscardVisit());
  }

  function askToEnd() {
    // After an answer the break stays on screen until the database has given its exercises.
    if (isAsking) return;
    setIsAsking(true);
    askAndEnd().finally(() => setIsAsking(false));
  }

  useLeaveGuard(() => currentBreak() !== null, askToEnd);
  return askToEnd;
}
