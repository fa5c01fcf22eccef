import { useIsFocused } from "@react-navigation/native";
import { Routes } from "@/routes";
import { Launch, useIsLaunchOver } from "@/scenes/launch/Launch";
import { useDatabase } from "@/stores/database";

// It alone follows the focus, or the tabs would render again whenever a screen came or went.
function LaunchInStack({ navigation }) {
  return <Launch onSos={useIsFocused() && (() => navigation.navigate(Routes.sos))} />;
}

// Each of the others is required only when it is due.
export function Shell({ navigation }) {
  const failure = useDatabase((state) => state.failure);
  if (!useIsLaunchOver()) return <LaunchInStack navigation={navigation} />;
  if (failure) {
    const { DatabaseFailure } = require("@/scenes/launch/DatabaseFailure");
    return <DatabaseFailure reason={failure} />;
  }
  const { Tabs } = require("./Tabs");
  return <Tabs />;
}
