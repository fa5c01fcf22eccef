import { useEffect } from "react";
import { Routes } from "@/routes";
import { DatabaseFailure } from "@/scenes/launch/DatabaseFailure";
import { Notice } from "@/scenes/launch/Notice";
import { Opening } from "@/scenes/launch/Opening";
import { changeRoutes } from "@/services/changeRoutes";
import { currentBreak } from "@/stores/break";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { Tabs } from "./Tabs";

// The screen at the bottom of the stack. It alone waits for the database, so SOS can open over it at any time.
export function Shell({ navigation }) {
  const { status, failure } = useDatabase();
  const isNoticeDue = useSettings((settings) => settings.disclaimerAcknowledged === false);
  const hasBreak = useSettings((settings) => currentBreak(settings) !== null);
  // A break from before the launch goes beneath any exercise that has been started since.
  useEffect(() => {
    if (!hasBreak || navigation.getState().routes.some(({ name }) => name === Routes.break)) return;
    changeRoutes(navigation, ([shell, ...others]) => [shell, { name: Routes.break }, ...others]);
  }, [hasBreak, navigation]);

  if (failure) return <DatabaseFailure reason={failure} />;
  if (isNoticeDue) return <Notice />;
  return status === "ready" ? <Tabs /> : <Opening />;
}
