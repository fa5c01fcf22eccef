import { View } from "react-native";
import { Hint } from "@/components/Text";
import { useIsMotionReduced } from "@/stores/device";
import { useReading } from "@/stores/exercise";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";
import { Petals } from "./Petals";
import { Ring } from "./Ring";
import { StepSeconds } from "./StepSeconds";
import { useStepProgress } from "./useStepProgress";

function HoldRing({ size, step, position }) {
  return <Ring size={size} width={4} tone="ink" fraction={useStepProgress(step, position)} />;
}

export function BreathGuide({ timeline, position }) {
  const step = useReading("step");
  const isMotionReduced = useIsMotionReduced();
  const next = timeline.steps[step.index + 1];
  return (
    <>
      <Dial timeline={timeline} position={position}>
        {(size) => (
          <>
            <Petals size={size * 0.9} timeline={timeline} position={position} />
            {step.phase === "hold" && !isMotionReduced && (
              <HoldRing size={Math.max(44, size * 0.28)} step={step} position={position} />
            )}
            <StepSeconds fontSize={Math.max(24, size * 0.13)} />
          </>
        )}
      </Dial>
      <PhaseWords step={step} />
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Hint isStrong>
          {step.cycleStart === null
            ? `${timeline.cycleCount} breaths`
            : `Breath ${step.cycle} of ${timeline.cycleCount}`}
        </Hint>
        <Hint isStrong>{`Next: ${next?.label.toLowerCase() ?? "done"}`}</Hint>
      </View>
    </>
  );
}
