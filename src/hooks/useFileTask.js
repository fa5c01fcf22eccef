import { useEffect, useState } from "react";
import { create } from "zustand";
import { nextTask } from "@/services/nextTask";
import { confirm } from "@/stores/dialog";
import { useAttempt } from "./useAttempt";
import { useLeaveGuard } from "./useLeaveGuard";
import { useUntilInView } from "./useUntilInView";

// A job gives way to taps and to its progress this often. More often would only slow it down.
const LONGEST_STRETCH_MS = 60;

const useRunningJobs = create(() => ({ count: 0 }));

const countJob = (step) => useRunningJobs.setState(({ count }) => ({ count: count + step }));

// One job at a time, since two could both replace the database.
export const useIsAnyTaskRunning = () => useRunningJobs(({ count }) => count > 0);

// A long job that reports its progress. Its screen stays until it ends, and SOS goes on working.
// `run(job)` calls `job({ step, untilInView, confirm })`:
// - `step(label, from, to)` gives an `onProgress(fraction)` for that stretch of the job, in per cent.
// - `untilInView()` is useUntilInView's, and `confirm(question)` waits for it by itself.
export function useFileTask() {
  const untilInView = useUntilInView();
  const { attempt, failure, dismiss } = useAttempt();
  const [progress, setProgress] = useState(null);
  const isRunning = progress !== null;
  useLeaveGuard(
    () => isRunning,
    () => {},
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    countJob(1);
    return () => countJob(-1);
  }, [isRunning]);

  function step(label, from, to) {
    setProgress(`${label} ${from}%`);
    let reportedAt = performance.now();
    return (fraction) => {
      if (performance.now() - reportedAt < LONGEST_STRETCH_MS) return undefined;
      reportedAt = performance.now();
      setProgress(`${label} ${Math.floor(from + (to - from) * fraction)}%`);
      return nextTask();
    };
  }

  async function run(job) {
    await attempt(() => job({ step, untilInView, confirm: (question) => untilInView().then(() => confirm(question)) }));
    setProgress(null);
  }

  return { run, failure, dismiss, progress };
}
