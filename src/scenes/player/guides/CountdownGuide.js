import { StyleSheet } from "react-native";
import Animated, { interpolateColor, useAnimatedStyle } from "react-native-reanimated";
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
        {(size) => !isPaused && <Numeral fontSize={size * 0.45} />}
      </Dial>
      {!isPaused && (
        <Text size="lead" className="pb-4 text-center">
          Nothing to say or do until this ends.
        </Text>
      )}
    </>
  );
}
