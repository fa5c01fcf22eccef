import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "@/components/Button";
import { answerProblem } from "@/entities/answers";
import { endRun, moveBySteps, pauseRun, resumeRun } from "@/entities/run";
import { isTimed } from "@/entities/technique";
import { steer, useReading } from "@/stores/exercise";
import { useAnswer } from "@/stores/visit";

const SIDE = { minWidth: 88 };
const MAIN = { minWidth: "48%" };

const ButtonPair = ({ children }) => <View className="flex-row justify-between gap-6">{children}</View>;

function StepButtons() {
  const { index } = useReading("step");
  const isAnswerTooLong = Boolean(answerProblem(useAnswer(index)));
  return (
    <ButtonPair>
      <Button
        label="Back"
        variant="outline"
        isLarge
        style={SIDE}
        disabled={index === 0}
        onPress={() => steer(moveBySteps, -1)}
      />
      <Button label="Next" isLarge style={MAIN} disabled={isAnswerTooLong} onPress={() => steer(moveBySteps, 1)} />
    </ButtonPair>
  );
}

export function Controls({ run }) {
  const isPaused = run.status === "paused";
  const hasSteps = !isTimed(run.technique);
  // On a small phone the keyboard leaves room for the answer and Next, and no more.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && hasSteps;
  return (
    <>
      {hasSteps && <StepButtons />}
      {!isTyping && (
        <ButtonPair>
          <Button label="End" variant="outline" isLarge style={SIDE} onPress={() => steer(endRun)} />
          <Button
            label={isPaused ? "Resume" : "Pause"}
            variant={hasSteps ? "outline" : "filled"}
            isLarge
            style={MAIN}
            onPress={() => steer(isPaused ? resumeRun : pauseRun)}
          />
        </ButtonPair>
      )}
    </>
  );
}
