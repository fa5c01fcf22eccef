import { muscleGroupsIn } from "@/entities/exercise/timeline";
import { useReading } from "@/stores/exercise";
import { PhaseWords } from "./PhaseWords";

function describePlace({ technique, timeline }, step) {
  if (step.part) {
    const groups = muscleGroupsIn(timeline.steps);
    const index = groups.findIndex(({ part }) => part === step.part);
    return `${groups[index].label}, part ${index + 1} of ${groups.length}`;
  }
  const isInBreath = technique.guide === "breath" && step.cycleStart !== null;
  return isInBreath ? `Breath ${step.cycle} of ${timeline.cycleCount}` : "Go on when you are ready.";
}

export const PausedWords = ({ run }) => (
  <PhaseWords step={{ label: "Paused", detail: describePlace(run, useReading("step")) }} />
);
