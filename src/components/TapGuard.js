import { createContext, useEffect, useReducer, useState } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_MS = 350;

// A function that closes the nearest guard for a moment.
export const GuardContext = createContext(null);

// Takes no taps for a moment after `changeKey` changes, so the second half of a double tap lands on nothing.
export function TapGuard({ changeKey, isOpenAtFirst = false, ...props }) {
  const [requests, requestGuard] = useReducer((count) => count + 1, 0);
  const key = `${changeKey} ${requests}`;
  const [settledKey, setSettledKey] = useState(isOpenAtFirst ? key : null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);

  // Were it collapsable, each change would move its children to a new native parent, and they would lose focus.
  // On iOS "none" would turn the whole view off, which closes the keyboard.
  return (
    <GuardContext value={requestGuard}>
      <View collapsable={false} pointerEvents={settledKey === key ? undefined : "box-only"} {...props} />
    </GuardContext>
  );
}
