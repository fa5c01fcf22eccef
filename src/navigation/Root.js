import { useEffect, useState } from "react";
import { Launch, useIsLaunchOver } from "@/scenes/launch/Launch";
import { useDatabase } from "@/stores/database";
import { afterLaunch } from "./afterLaunch";

// The navigator is most of the code that a launch runs, so the first frame and the notice go without it.
// It is required once it is needed, by SOS or by a database that has answered, and then stays.
export function Root() {
  const isOpening = useDatabase((state) => state.status === "opening");
  const isLaunchOver = useIsLaunchOver();
  const [startedBy, setStartedBy] = useState(null);
  if (!startedBy && isLaunchOver) setStartedBy("database");

  useEffect(() => (isOpening ? undefined : afterLaunch()), [isOpening]);

  if (!startedBy) return <Launch onSos={() => setStartedBy("sos")} />;
  const { RootStack } = require("./RootStack");
  return <RootStack isSosOpen={startedBy === "sos"} />;
}
