import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

// Finer than this, the eye sees no step, and a long exercise redraws its ring only a few times a second.
const STEPS_PER_DEGREE = 3;

// A ring's size must be even, or its halves would leave a seam.
export const ringSizeWithin = (room) => 2 * Math.floor(room / 2);

// One side of the ring: a half circle that turns out of a window half as wide as the ring.
function Half({ size, stroke, radius, degrees, isLeft }) {
  const turn = useAnimatedStyle(() => {
    const shown = isLeft ? Math.max(180, degrees.get()) : Math.min(180, degrees.get());
    return { transform: [{ rotate: `${shown}deg` }] };
  });
  return (
    <View
      style={{ position: "absolute", left: isLeft ? 0 : size / 2, width: size / 2, height: size, overflow: "hidden" }}
    >
      <Animated.View style={[{ width: size, height: size, marginLeft: isLeft ? 0 : -size / 2 }, turn]}>
        <Svg width={size} height={size}>
          <Path d={`M${size / 2} ${size / 2 - radius}a${radius} ${radius} 0 0 0 0 ${2 * radius}`} {...stroke} />
        </Svg>
      </Animated.View>
    </View>
  );
}

// What is left of `total` at `position`, a shared value.
// It moves by transforms alone, because Android draws a new bitmap whenever an SVG shape changes.
// A guide may render at each step, which the ring need not follow.
export const TimeRing = memo(function TimeRing({ size, total, position }) {
  const { colors } = useTheme();
  const degrees = useDerivedValue(
    () => Math.round((1 - position.get() / total) * 360 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  );
  const stroke = { fill: "none", stroke: colors.action, strokeWidth: size > 200 ? 5 : 4 };
  const half = { size, stroke, radius: (size - stroke.strokeWidth) / 2, degrees };
  return (
    <View testID="time-ring" aria-hidden style={{ position: "absolute", width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle cx={size / 2} cy={size / 2} r={half.radius} {...stroke} strokeOpacity={0.16} />
      </Svg>
      <Half {...half} />
      <Half {...half} isLeft />
    </View>
  );
});
