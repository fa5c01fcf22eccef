import { View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";
import { useReading } from "@/stores/exercise";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";
import { Figure } from "./Figure";
import { MuscleTimer } from "./MuscleTimer";
import { useStepProgress } from "./useStepProgress";

// The halo's size through a step: it draws in hard for a tense, and spreads slowly for a release.
const HALO_SCALES = { tense: [1, 0.74, 0.68], release: [0.68, 0.88, 1] };
const HALO_AT_REST = [1, 1, 1];

function Halo({ size, phase, progress }) {
  const { colors } = useTheme();
  const scales = (!useIsMotionReduced() && HALO_SCALES[phase]) || HALO_AT_REST;
  const motion = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.25, 1], scales) }],
  }));
  const backgroundColor = phase === "tense" ? colors.cautionTint : colors.tint;
  return (
    <Animated.View
      style={[{ position: "absolute", width: size, height: size, borderRadius: size / 2, backgroundColor }, motion]}
    />
  );
}

export function MuscleGuide({ timeline, position, isPaused }) {
  const step = useReading("step");
  const progress = useStepProgress(step, position);
  return (
    <>
      <Dial timeline={timeline} position={position} isPaused={isPaused}>
        {(size) => (
          <>
            <Halo size={size * 0.9} phase={isPaused ? null : step.phase} progress={progress} />
            <View aria-hidden>
              <Figure size={size * 0.8} part={step.part} isTense={step.phase === "tense" && !isPaused} />
            </View>
          </>
        )}
      </Dial>
      {!isPaused && (
        <>
          <PhaseWords step={step} hasLongLines />
          <MuscleTimer step={step} progress={progress} />
        </>
      )}
    </>
  );
}
