import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useLayoutEffect, useState } from "react";
import { isOver, pauseRun, resumeRun } from "@/entities/exercise/run";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { Routes } from "@/routes";
import { watchLeaving } from "@/services/presence";
import { stopCues } from "@/stores/cues";
import { isExerciseUnderway, startExercise, steer, useExercise } from "@/stores/exercise";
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

  // With the eyes closed Done waits for the hold, or it would light up a meeting and take a pocket's touches.
  useEffect(() => {
    if (isOver(run) && !areEyesClosed && navigation.isFocused()) navigation.replace(Routes.done);
  }, [run, areEyesClosed, navigation]);

  // Android's back leaves the dark view, and otherwise is End.
  useLeaveGuard(
    () => areEyesClosed || isExerciseUnderway(),
    () => (areEyesClosed ? setAreEyesClosed(false) : endExercise()),
  );

  function closeEyes() {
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
