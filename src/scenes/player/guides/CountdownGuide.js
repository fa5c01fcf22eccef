import { StyleSheet } from "react-native";
import Animated, { interpolateColor, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { FixedText, Text } from "@/components/base/Text";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";
import { useReading } from "@/stores/exercise";
import { PhaseRegion } from "../PhaseWords";
import { Dial } from "./Dial";

export function CountdownFade({ total, position }) {
  const { fadeStart, fadeEnd } = useTheme().colors;
  const isMotionReduced = useIsMotionReduced();
  const fade = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(isMotionReduced ? total : position.get(), [0, total], [fadeStart, fadeEnd]),
  }));
  return <Animated.View testID="countdown-fade" style={[StyleSheet.absoluteFill, fade]} />;
}

// A glow behind the number, which dies down with the count.
function Ember({ size, total, position }) {
  const { ember } = useTheme().colors;
  const isMotionReduced = useIsMotionReduced();
  const cooling = useAnimatedStyle(() => ({ opacity: isMotionReduced ? 0 : 1 - position.get() / total }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, cooling]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id="ember">
            <Stop offset={0.15} stopColor={ember} />
            <Stop offset={1} stopColor={ember} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill="url(#ember)" />
      </Svg>
    </Animated.View>
  );
}

function Numeral({ fontSize }) {
  const step = useReading("step");
  return (
    <PhaseRegion step={step}>
      <FixedText testID="phase-label" fontSize={fontSize}>
        {step.label}
      </FixedText>
    </PhaseRegion>
  );
}

export function CountdownGuide({ timeline, position, isPaused }) {
  return (
    <>
      <Dial timeline={timeline} position={position} isPaused={isPaused}>
        {(size) =>
          !isPaused && (
            <>
              <Ember size={size} total={timeline.total} position={position} />
              <Numeral fontSize={size * 0.45} />
            </>
          )
        }
      </Dial>
      {!isPaused && (
        <Text size="lead" className="pb-4 text-center">
          Just count. Everything else can wait.
        </Text>
      )}
    </>
  );
}
