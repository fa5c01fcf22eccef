import { useEffect, useState } from "react";
import { Opening } from "@/scenes/launch/Opening";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { afterLaunch } from "./afterLaunch";

// The navigator is most of the code that a launch runs, so the first frame and the notice go without it.
// It is required once it is needed, by SOS or by a database that has answered, and then stays.
export function Root() {
  const isOpening = useDatabase((state) => state.status === "opening");
  const isNoticeDue = useSettings((settings) => settings.disclaimerAcknowledged === false);
  const [startedBy, setStartedBy] = useState(null);
  if (!startedBy && !isOpening && !isNoticeDue) setStartedBy("database");

  useEffect(() => (isOpening ? undefined : afterLaunch()), [isOpening]);

  if (startedBy) {
    const { RootStack } = require("./RootStack");
    return <RootStack isSosOpen={startedBy === "sos"} />;
  }
  if (isOpening) return <Opening onSos={() => setStartedBy("sos")} />;
  const { Notice } = require("@/scenes/launch/Notice");
  return <Notice />;
}
