import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { TapGuard } from "@/components/base/TapGuard";
import { Routes } from "@/routes";
import { guardNewScreen } from "@/stores/tapGuard";
import { SceneBoundary } from "./SceneBoundary";

export function StackScene({ route, children }) {
  const isFocused = useIsFocused();
  // The next tap is guarded whenever a screen comes or goes. The shell first appears without a tap, so it needs no guard.
  const isGuarded = isFocused && route.name !== Routes.shell;
  useLayoutEffect(() => {
    if (!isGuarded) return undefined;
    guardNewScreen();
    return guardNewScreen;
  }, [isGuarded]);
  // The sheet leaves the screen beneath it in view.
  const isInView = useNavigationState(
    ({ routes }) => route.name === Routes.sos || routes.findLast(({ name }) => name !== Routes.sos).key === route.key,
  );
  return (
    <TapGuard
      className={isInView ? "flex-1" : "flex-1 web:covered"}
      // The sheet guards all but its easy start, which must take a tap at once.
      isExempt={route.name === Routes.sos}
      inert={!isFocused}
    >
      <SceneBoundary>{children}</SceneBoundary>
    </TapGuard>
  );
}
