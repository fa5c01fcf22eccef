import { View } from "react-native";
import { useTapGuard } from "@/stores/tapGuard";

// Takes no taps while stores/tapGuard is closed.
// On iOS "none" would close the keyboard, and a collapsable view would move its children and lose their focus.
export function TapGuard({ isExempt = false, ...props }) {
  const isClosed = useTapGuard((guard) => guard.isClosed) && !isExempt;
  return <View collapsable={false} pointerEvents={isClosed ? "box-only" : undefined} {...props} />;
}
