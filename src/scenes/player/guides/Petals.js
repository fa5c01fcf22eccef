import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { fullnessAt } from "@/entities/timeline";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];
const STILL_FULLNESS = 0.7;
const EMPTY_SCALE = 0.52;

function Petal({ angle, size, fullness }) {
  const { colors } = useTheme();
  const diameter = size * 0.56;
  const motion = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle + fullness.get() * 60}deg` }, { translateY: size * (0.08 + fullness.get() * 0.14) }],
  }));
  const shape = { position: "absolute", width: diameter, height: diameter, borderRadius: diameter / 2 };
  return <Animated.View style={[shape, { backgroundColor: colors.guide, opacity: 0.28 }, motion]} />;
}

// Overlapping circles that open with the in-breath and fold with the out-breath.
export function Petals({ size, timeline, position }) {
  const isMotionReduced = useIsMotionReduced();
  const fullness = useDerivedValue(() => (isMotionReduced ? STILL_FULLNESS : fullnessAt(timeline, position.get())));
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness.get() }] }));
  const frame = { position: "absolute", width: size, height: size, alignItems: "center", justifyContent: "center" };

  return (
    <Animated.View testID="breath-guide" aria-hidden style={[frame, swell]}>
      {PETAL_ANGLES.map((angle) => (
        <Petal key={angle} angle={angle} size={size} fullness={fullness} />
      ))}
    </Animated.View>
  );
}
