import { useIsFocused } from "@react-navigation/native";
import { TapGuard } from "@/components/TapGuard";
import { Routes } from "@/routes";
import { useDialog } from "@/stores/dialog";
import { SceneBoundary } from "./SceneBoundary";

// The shell follows no tap, and the sheet guards only the part of itself that opens over the SOS button.
const OPEN_AT_FIRST = [Routes.shell, Routes.sos];

export function StackScene({ name, children }) {
  const isFocused = useIsFocused();
  const hasDialog = useDialog((state) => state.question !== null);
  return (
    <TapGuard
      className="flex-1"
      changeKey={isFocused && !hasDialog}
      isOpenAtFirst={OPEN_AT_FIRST.includes(name)}
      inert={!isFocused}
    >
      <SceneBoundary>{children}</SceneBoundary>
    </TapGuard>
  );
}
