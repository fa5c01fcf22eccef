import { View } from "react-native";
import { useTapGuard } from "@/stores/tapGuard";

// Takes no taps just after something new has come under the finger. What it `stops` sets for how long:
// - "doubleTaps": a third of a second.
// - "lateTaps": a second, for controls that store a setting or throw something away, and that nobody needs at once.
// - "tapsOnArrival": a second, but only after a change of screen.
// It uses "box-only" because on iOS "none" closes the keyboard. It is not collapsable because React Native would then
// add and remove the native view as the guard changes, and a field inside it would lose the focus.
export function TapGuard({ stops = "doubleTaps", isExempt = false, ...props }) {
  const isClosed = useTapGuard((guard) => guard[stops]) && !isExempt;
  return <View collapsable={false} pointerEvents={isClosed ? "box-only" : undefined} {...props} />;
}
