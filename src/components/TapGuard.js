import { useEffect, useState } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_MS = 350;

const UNSETTLED = Symbol("unsettled");

// Takes no taps for a moment after `changeKey` changes, so the second half of a double tap lands on nothing.
export function TapGuard({ changeKey, isOpenAtFirst = false, ...props }) {
  const [settledKey, setSettledKey] = useState(isOpenAtFirst ? changeKey : UNSETTLED);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(changeKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [changeKey]);

  // Were it collapsable, each change would move its children to a new native parent, and they would lose focus.
  return <View collapsable={false} pointerEvents={settledKey === changeKey ? undefined : "none"} {...props} />;
}
