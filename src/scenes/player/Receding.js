import { useState } from "react";
import Animated from "react-native-reanimated";
import { useIsMotionReduced, useIsScreenReaderOn } from "@/stores/device";

const FADE_MS = 900;

// Fades its children away and keeps their room, so that nothing else moves.
// They stay for a phone's screen reader, which skips what is transparent, and come back for a keyboard's focus.
export function Receding({ testID = "receding", isAway, children }) {
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const isHidden = !useIsScreenReaderOn() && isAway && !hasKeyboardFocus;
  const transitionDuration = !useIsMotionReduced() && isHidden ? FADE_MS : 0;
  return (
    <Animated.View
      testID={testID}
      pointerEvents={isHidden ? "none" : undefined}
      style={{ opacity: isHidden ? 0 : 1, transitionProperty: "opacity", transitionDuration }}
      onFocus={() => setHasKeyboardFocus(isAway)}
      onBlur={() => setHasKeyboardFocus(false)}
    >
      {children}
    </Animated.View>
  );
}
