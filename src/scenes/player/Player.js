import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useLayoutEffect, useState } from "react";
import { isOver, pauseRun, resumeRun } from "@/entities/exercise/run";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { Routes } from "@/routes";
import { watchLeaving } from "@/services/presence";
import { stopCues } from "@/stores/cues";
import { isExerciseUnderway, startExercise, steer, useExercise } from "@/stores/exercise";
import { askForCue } from "./askForCue";
import { endExercise } from "./endExercise";
import { EyesClosed } from "./EyesClosed";
import { Stage } from "./Stage";

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function Player({ navigation }) {
  const run = useExercise((state) => state.run);
  const [areEyesClosed, setAreEyesClosed] = useState(false);

  useLayoutEffect(startExercise, []);

  useEffect(
    () =>
      watchLeaving(() => {
        steer(pauseRun);
        stopCues();
        setAreEyesClosed(false);
      }),
    [],
  );

  // In Eyes closed, Done waits for the long press. The phone may be in a pocket or a meeting, where a screen that lights
  // up would be seen, or touched by accident.
  useEffect(() => {
    if (isOver(run) && !areEyesClosed && navigation.isFocused()) navigation.replace(Routes.done);
  }, [run, areEyesClosed, navigation]);

  // Android's back is End, except with the eyes closed, when it may be a pocket that presses it.
  useLeaveGuard(
    () => areEyesClosed || isExerciseUnderway(),
    () => !areEyesClosed && endExercise(),
  );

  async function closeEyes() {
    if (!(await askForCue())) return;
    steer(resumeRun);
    setAreEyesClosed(true);
  }

  return (
    <>
      {run.status === "running" && <KeepAwake />}
      {areEyesClosed ? (
        <EyesClosed run={run} onLeave={() => setAreEyesClosed(false)} />
      ) : (
        <Stage run={run} onCloseEyes={closeEyes} />
      )}
    </>
  );
}
