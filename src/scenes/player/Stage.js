import { StatusBar } from "expo-status-bar";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LiveText } from "@/components/LiveText";
import { COLUMN, ScrollBody } from "@/components/ScrollBody";
import { Heading, Hint, Text } from "@/components/Text";
import { formatClock } from "@/entities/duration";
import { isTimed } from "@/entities/technique";
import { useTheme } from "@/hooks/useTheme";
import { useReading } from "@/stores/exercise";
import { Controls } from "./Controls";
import { BreathGuide } from "./guides/BreathGuide";
import { CountdownFade, CountdownGuide } from "./guides/CountdownGuide";
import { GroundingGuide } from "./guides/GroundingGuide";
import { MuscleGuide } from "./guides/MuscleGuide";
import { PromptGuide } from "./guides/PromptGuide";
import { TimedOptions } from "./TimedOptions";
import { usePosition } from "./usePosition";

const GUIDES = {
  breath: BreathGuide,
  countdown: CountdownGuide,
  grounding: GroundingGuide,
  muscles: MuscleGuide,
  prompts: PromptGuide,
};

const TimeLeft = () => (
  <Text testID="time-left" role="timer" tone="muted" isStrong style={{ fontVariant: ["tabular-nums"] }}>
    {formatClock(useReading("secondsLeft"))}
  </Text>
);

const StepCount = ({ timeline }) => (
  <Text tone="muted" isStrong>{`${useReading("step").index + 1} of ${timeline.steps.length}`}</Text>
);

// The player with the eyes open: name and time, the technique's guide, and the controls.
export function Stage({ run, onCloseEyes }) {
  const { technique, timeline } = run;
  const Guide = GUIDES[technique.guide];
  const position = usePosition(run);
  const { scheme } = useTheme();
  const body = useRef(null);

  // Large text can have scrolled the last step's words out of sight.
  useEffect(() => {
    if (!isTimed(technique)) body.current?.scrollToTop();
  }, [technique, run.position]);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {technique.guide === "countdown" && <CountdownFade total={timeline.total} position={position} />}
      <View className={`${COLUMN} flex-row items-center gap-3 pt-3`}>
        <Heading level={1} size="pinned" maxFontSizeMultiplier={1.3} className="flex-1">
          {technique.name}
        </Heading>
        <View className="flex-row items-center gap-2">
          <LiveText size="pinned" maxFontSizeMultiplier={1.3} tone="action" isStrong>
            {run.status === "paused" ? "Paused" : ""}
          </LiveText>
          {isTimed(technique) ? <TimeLeft /> : <StepCount timeline={timeline} />}
        </View>
      </View>
      <ScrollBody ref={body} className="gap-2 pt-2" paddingBottom={0} footer={<Controls run={run} />}>
        <Guide timeline={timeline} position={position} />
        {technique.note && <Hint className="-mb-2 text-center">{technique.note}</Hint>}
        {technique.caution && <Hint className="text-center">{technique.caution}</Hint>}
        {isTimed(technique) && <TimedOptions run={run} onCloseEyes={onCloseEyes} />}
      </ScrollBody>
    </View>
  );
}
