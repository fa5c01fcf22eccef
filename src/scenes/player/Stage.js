import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PageStatusBar } from "@/components/screen/PageStatusBar";
import { CornerText, QuietHeader } from "@/components/screen/QuietHeader";
import { ScrollBody } from "@/components/screen/ScrollBody";
import { isTimed } from "@/entities/exercise/technique";
import { formatClock } from "@/entities/time/duration";
import { useReading } from "@/stores/exercise";
import { Caution, Skips } from "./Caution";
import { Controls } from "./Controls";
import { BreathGuide } from "./guides/BreathGuide";
import { CountdownFade, CountdownGuide } from "./guides/CountdownGuide";
import { GroundingGuide } from "./guides/GroundingGuide";
import { MuscleGuide } from "./guides/MuscleGuide";
import { AnswerCounter, PromptGuide } from "./guides/PromptGuide";
import { Paused } from "./Paused";
import { usePosition } from "./usePosition";

// While paused, a guide gives no instruction.
const GUIDES = {
  breath: BreathGuide,
  countdown: CountdownGuide,
  grounding: GroundingGuide,
  muscles: MuscleGuide,
  prompts: PromptGuide,
};

const TimeLeft = () => (
  <CornerText testID="time-left" role="timer">
    {formatClock(useReading("secondsLeft"))}
  </CornerText>
);

const StepCount = ({ timeline }) => (
  <CornerText>{`${useReading("step").index + 1} of ${timeline.steps.length}`}</CornerText>
);

// The player with the eyes open: name and time, the technique's guide, and the controls.
export function Stage({ run, onCloseEyes }) {
  const { technique, timeline } = run;
  const Guide = GUIDES[technique.guide];
  const position = usePosition(run);
  const isPaused = run.status === "paused";
  const untimedPosition = isTimed(technique) ? null : run.position;
  const body = useRef(null);

  // Large text can have scrolled the guide, or the last step's words, out of sight.
  useEffect(() => {
    body.current?.scrollToTop();
  }, [isPaused, untimedPosition]);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <PageStatusBar />
      {technique.guide === "countdown" && <CountdownFade total={timeline.total} position={position} />}
      <QuietHeader title={technique.name}>
        {isTimed(technique) ? <TimeLeft /> : <StepCount timeline={timeline} />}
      </QuietHeader>
      <ScrollBody
        ref={body}
        className="gap-2 pt-2"
        paddingBottom={0}
        isMoreSpelledOut
        footer={
          <>
            {!isPaused && (technique.guide === "prompts" ? <AnswerCounter /> : <Skips run={run} />)}
            <Controls run={run} onCloseEyes={onCloseEyes} />
          </>
        }
      >
        <Guide timeline={timeline} position={position} isPaused={isPaused} />
        {isPaused ? <Paused run={run} /> : <Caution run={run} />}
      </ScrollBody>
    </View>
  );
}
