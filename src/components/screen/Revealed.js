import { createContext, useContext, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

// ScrollBody's `reveal(view, shouldKeepTop)`.
export const RevealContext = createContext(null);

// A view that scrolls into sight each time `when` takes a new truthy value. If it is too tall for the screen, its end
// is shown, which is where a message stands, or with `shouldKeepTop` its start.
export function Revealed({ when, shouldKeepTop = false, ...props }) {
  const view = useRef(null);
  const reveal = useEffectEvent(useContext(RevealContext));
  useEffect(() => {
    if (when) reveal(view.current, shouldKeepTop);
  }, [when, shouldKeepTop]);
  return <View ref={view} collapsable={false} {...props} />;
}
