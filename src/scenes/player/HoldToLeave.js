import { useEffect, useEffectEvent, useState } from "react";
import { Pressable } from "react-native";
import Animated from "react-native-reanimated";
import { Text } from "@/components/base/Text";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";
import { keepTouch } from "./keepTouch";

const HOLD_MS = 1200;

// A click from a keyboard or a browser's screen reader has no press count. A finger's has.
const isAssistedClick = (event) => event?.nativeEvent?.detail === 0;

// It keeps its own time, because a long press is given up as soon as a shaking finger drifts ten points.
export function HoldToLeave({ onLeave }) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [isHeld, setIsHeld] = useState(false);
  const leave = useEffectEvent(onLeave);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setTimeout(() => leave(), HOLD_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  return (
    <Pressable
      ref={keepTouch}
      testID="leave-eyes-closed"
      role="button"
      aria-label="Press and hold to go back"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onLeave}
      onAccessibilityTap={onLeave}
      onAccessibilityEscape={onLeave}
      pressRetentionOffset={120}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onPress={(event) => isAssistedClick(event) && onLeave()}
      className="mb-6 mt-2 min-h-18 w-3/4 max-w-page items-center justify-center self-center overflow-hidden rounded-full border border-onNight"
    >
      <Animated.View
        testID="hold-progress"
        pointerEvents="none"
        style={{
          position: "absolute",
          inset: 0,
          backgroundColor: colors.nightFill,
          transformOrigin: "left",
          transform: [{ scaleX: isHeld ? 1 : 0 }],
          transitionProperty: "transform",
          transitionDuration: isHeld && !isMotionReduced ? HOLD_MS : 0,
          transitionTimingFunction: "linear",
        }}
      />
      <Text tone="onNight" isStrong selectable={false} pointerEvents="none" className="text-center">
        {isHeld ? "Keep pressing" : "Press and hold to go back"}
      </Text>
    </Pressable>
  );
}
