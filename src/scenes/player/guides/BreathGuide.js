import { useReading } from "@/stores/exercise";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";
import { Petals } from "./Petals";
import { StepSeconds } from "./StepSeconds";

// Only the words follow the step: rendering the petals again would cost frames as each breath turns.
const StepWords = () => <PhaseWords step={useReading("step")} />;

export function BreathGuide({ timeline, position, isPaused }) {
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
      {!isPaused && <StepWords />}
    </>
  );
}
