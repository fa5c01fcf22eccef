import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { isAdvancing, positionAt } from "@/entities/exercise/run";
import { useIsMotionReduced } from "@/stores/device";
import { useExercise } from "@/stores/exercise";

// The run's position as a shared value, from which the UI thread draws every frame without React.
// Under reduce-motion it moves only from one step to the next.
export function usePosition(run) {
  const isMotionReduced = useIsMotionReduced();
  const stillAt = useExercise((state) => (isMotionReduced ? state.reading.step.start : null));
  const position = useSharedValue(stillAt ?? run.position);

  useEffect(() => {
    const from = stillAt ?? positionAt(run, performance.now());
    position.set(from);
    if (stillAt !== null || !isAdvancing(run)) return;
    const { total } = run.timeline;
    position.set(
      withTiming(total, { duration: total - from, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [run, stillAt, position]);

  return position;
}
