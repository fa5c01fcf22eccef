import { View } from "react-native";
import { useTapGuard } from "@/stores/tapGuard";

// Takes no taps while stores/tapGuard is closed.
// It uses "box-only" because on iOS "none" closes the keyboard. It is not collapsable because React Native would then
// add and remove the native view as the guard changes, and a field inside it would lose the focus.
export function TapGuard({ isExempt = false, ...props }) {
  const isClosed = useTapGuard((guard) => guard.isClosed) && !isExempt;
  return <View collapsable={false} pointerEvents={isClosed ? "box-only" : undefined} {...props} />;
}
