import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAttempt } from "./useAttempt";
import { useLeaveGuard } from "./useLeaveGuard";

const nextTask = () => new Promise((resolve) => setTimeout(resolve));

// A long job that reports its progress. Its screen stays until it ends, and SOS goes on working.
// `run(job)` calls `job(repository, { step, untilInView })`:
// - `step(label, from, to)` gives an `onProgress(fraction)` for that stretch of the job, in per cent.
// - `untilInView()` resolves once no exercise lies over the screen, before a question or a system sheet.
export function useFileTask() {
  const navigation = useNavigation();
  const { attempt, failure } = useAttempt();
  const [progress, setProgress] = useState(null);
  useLeaveGuard(
    () => progress !== null,
    () => {},
  );

  function step(label, from, to) {
    setProgress(`${label} ${from}%`);
    return (fraction) => {
      setProgress(`${label} ${Math.floor(from + (to - from) * fraction)}%`);
      return nextTask();
    };
  }

  async function untilInView() {
    if (navigation.isFocused()) return;
    await new Promise((resolve) => {
      const stop = navigation.addListener("focus", () => resolve(stop()));
    });
  }

  async function run(job) {
    await attempt((repository) => job(repository, { step, untilInView }));
    setProgress(null);
  }

  return { run, failure, progress };
}
