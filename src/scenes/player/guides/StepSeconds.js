import { FixedText } from "@/components/base/Text";
import { useReading } from "@/stores/exercise";

// Hidden from screen readers, which should hear each phase and not each second.
export const StepSeconds = (props) => (
  <FixedText testID="phase-seconds" aria-hidden {...props}>
    {useReading("stepSecondsLeft")}
  </FixedText>
);
