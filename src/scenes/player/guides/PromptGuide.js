import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { Hint } from "@/components/base/Text";
import { TimeRing } from "@/components/base/TimeRing";
import { LengthCounter, lengthWorthShowing, LongTextField } from "@/components/inputs/LongTextField";
import { ANSWER_LIMIT } from "@/entities/exercise/answers";
import { useDatabase } from "@/stores/database";
import { useReading } from "@/stores/exercise";
import { setAnswer, useAnswer } from "@/stores/visit";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";

const RING_SIZE = 72;

export function AnswerCounter() {
  const length = useAnswer(useReading("step").index, (answer) => lengthWorthShowing(answer, ANSWER_LIMIT));
  return <LengthCounter length={length} limit={ANSWER_LIMIT} />;
}

export function PromptGuide({ timeline, position, isPaused }) {
  const step = useReading("step");
  const answer = useAnswer(step.index);
  const canLog = useDatabase((state) => state.status !== "failed");
  if (isPaused) {
    return (
      <Dial timeline={timeline} position={position} isPaused>
        {(size) => <Icon name="speech" tone="action" size={size * 0.4} strokeWidth={1.1} />}
      </Dial>
    );
  }
  return (
    <View className="gap-4 py-3">
      <View className="items-center justify-center" style={{ width: RING_SIZE, height: RING_SIZE }}>
        <TimeRing size={RING_SIZE} total={timeline.total} position={position} />
        <Icon name="speech" tone="action" size={30} strokeWidth={1.6} />
      </View>
      <PhaseWords step={step} size="title" isCentered={false} />
      <LongTextField
        testID="answer"
        label={`${step.label} Your answer, optional`}
        placeholder="Write it, or just think it"
        value={answer}
        limit={ANSWER_LIMIT}
        onChangeText={(text) => setAnswer(step.index, text)}
      />
      <Hint>{canLog ? "Your answers are saved only if you log this episode." : "Your answers won't be saved."}</Hint>
    </View>
  );
}
