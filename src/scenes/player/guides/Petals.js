import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { fullnessAt } from "@/entities/exercise/timeline";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";

const STILL_FULLNESS = 0.7;
const EMPTY_SCALE = 0.52;

function Trefoil({ size }) {
  const { colors } = useTheme();
  const diameter = size * 0.58;
  const shape = { position: "absolute", width: diameter, height: diameter, borderRadius: diameter / 2 };
  return [0, 120, 240].map((angle) => (
    <View
      key={angle}
      style={[
        shape,
        { backgroundColor: colors.guide, opacity: 0.3 },
        { transform: [{ rotate: `${angle}deg` }, { translateY: (diameter - size) / 2 }] },
      ]}
    />
  ));
}

// Two sets of three circles, which grow and turn apart into a flower with the in-breath, and fold with the out-breath.
// Only the two sets move, so a frame costs two transforms.
export function Petals({ size, timeline, position }) {
  const isMotionReduced = useIsMotionReduced();
  const fullness = useDerivedValue(() => (isMotionReduced ? STILL_FULLNESS : fullnessAt(timeline, position.get())));
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness.get() }] }));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${fullness.get() * 60}deg` }] }));
  const frame = { position: "absolute", width: size, height: size, alignItems: "center", justifyContent: "center" };

  return (
    <Animated.View testID="breath-guide" aria-hidden style={[frame, swell]}>
      <Trefoil size={size} />
      <Animated.View style={[frame, turn]}>
        <Trefoil size={size} />
      </Animated.View>
    </Animated.View>
  );
}
