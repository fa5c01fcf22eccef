import { useFileTask, useIsAnyTaskRunning } from "@/hooks/useFileTask";
import { Button } from "./Button";
import { Problem } from "./Problem";

// Runs a `job` of hooks/useFileTask, and shows its progress and its failure.
export function TaskButton({ job, ...props }) {
  const { run, failure, progress } = useFileTask();
  const isAnyRunning = useIsAnyTaskRunning();
  return (
    <>
      <Problem message={failure} />
      <Button
        shouldGuardNextTap
        variant="outline"
        disabled={isAnyRunning}
        busyLabel={progress}
        isBusy={progress !== null}
        onPress={() => run(job)}
        {...props}
      />
    </>
  );
}
