import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { Opening } from "./Opening";

const useIsNoticeDue = () => useSettings((settings) => settings.disclaimerAcknowledged === false);

// Whether it is time for the tabs, or for the error screen in their place.
export function useIsLaunchOver() {
  const isNoticeDue = useIsNoticeDue();
  return useDatabase(({ status, failure }) => failure !== null || (status === "ready" && !isNoticeDue));
}

// What is shown until then.
export function Launch({ onSos }) {
  if (!useIsNoticeDue()) return <Opening onSos={onSos} />;
  const { Notice } = require("./Notice");
  return <Notice />;
}
