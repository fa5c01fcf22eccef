import { useIsFocused } from "@react-navigation/native";
import { Routes } from "@/routes";
import { Opening } from "@/scenes/launch/Opening";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";

// Each of the others is required only when it is due.
export function Shell({ navigation }) {
  const isFocused = useIsFocused();
  const failure = useDatabase((state) => state.failure);
  const isReady = useDatabase((state) => state.status === "ready");
  const isNoticeDue = useSettings((settings) => settings.disclaimerAcknowledged === false);
  if (failure) {
    const { DatabaseFailure } = require("@/scenes/launch/DatabaseFailure");
    return <DatabaseFailure reason={failure} />;
  }
  if (!isReady) return <Opening onSos={isFocused && (() => navigation.navigate(Routes.sos))} />;
  const Scene = isNoticeDue ? require("@/scenes/launch/Notice").Notice : require("./Tabs").Tabs;
  return <Scene />;
}
