import { useReading } from "@/stores/exercise";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";
import { Petals } from "./Petals";
import { StepSeconds } from "./StepSeconds";

export function BreathGuide({ timeline, position, isPaused }) {
  const step = useReading("step");
  return (
    <>
      <Dial timeline={timeline} position={position} isPaused={isPaused}>
        {(size) => (
          <>
            <Petals size={size * 0.9} timeline={timeline} position={position} />
            {!isPaused && <StepSeconds fontSize={Math.max(24, size * 0.13)} />}
          </>
        )}
      </Dial>
      {!isPaused && <PhaseWords step={step} />}
    </>
  );
}
