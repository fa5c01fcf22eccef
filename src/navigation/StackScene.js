import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { TapGuard } from "@/components/TapGuard";
import { Routes } from "@/routes";
import { useDialog } from "@/stores/dialog";
import { SceneBoundary } from "./SceneBoundary";

// The shell follows no tap, and the sheet guards only the part of itself that opens over the SOS button.
const OPEN_AT_FIRST = [Routes.shell, Routes.sos];

export function StackScene({ route, children }) {
  const isFocused = useIsFocused();
  // The sheet leaves the screen beneath it in view.
  const isInView = useNavigationState(
    ({ routes }) => route.name === Routes.sos || routes.findLast(({ name }) => name !== Routes.sos).key === route.key,
  );
  const hasDialog = useDialog((state) => state.question !== null);
  return (
    <TapGuard
      className={isInView ? "flex-1" : "flex-1 web:covered"}
      changeKey={isFocused && !hasDialog}
      isOpenAtFirst={OPEN_AT_FIRST.includes(route.name)}
      inert={!isFocused}
    >
      <SceneBoundary>{children}</SceneBoundary>
    </TapGuard>
  );
}
