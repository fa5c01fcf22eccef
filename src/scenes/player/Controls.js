import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { LengthCounter, lengthWorthShowing } from "@/components/inputs/LongTextField";
import { ANSWER_LIMIT, answerProblem } from "@/entities/exercise/answers";
import { moveBySteps, pauseRun, resumeRun } from "@/entities/exercise/run";
import { isTimed } from "@/entities/exercise/technique";
import { setIsMuted, useCues } from "@/stores/cues";
import { steer, useReading } from "@/stores/exercise";
import { useSettings } from "@/stores/settings";
import { useAnswer } from "@/stores/visit";
import { endExercise } from "./endExercise";

function RoundButton({ label, icon, isMain, ...props }) {
  return (
    <View className="flex-1 items-center">
      <Touchable shouldGuardNextTap aria-label={label} className="min-w-16 items-center gap-0.5" {...props}>
        <View className="h-16 justify-center">
          <View
            className={`items-center justify-center rounded-full border ${isMain ? "h-16 w-16 border-action bg-action" : "h-14 w-14 border-outline bg-card"}`}
          >
            <Icon name={icon} tone={isMain ? "onAction" : "action"} size={isMain ? 28 : 24} />
          </View>
        </View>
        <Text size="caption" tone="action" isStrong className="text-center">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

function MuteButton() {
  const isMuted = useCues((cues) => cues.isMuted);
  return (
    <RoundButton
      testID="mute"
      label={isMuted ? "Unmute" : "Mute"}
      icon={isMuted ? "muted" : "sound"}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

function StepButtons({ timeline }) {
  const { index } = useReading("step");
  const answer = useAnswer(index);
  const isAnswerTooLong = Boolean(answerProblem(answer));
  const stepBy = (count) => ({
    isLarge: true,
    shouldGuardNextTap: true,
    className: "flex-1",
    onPress: () => steer(moveBySteps, count),
  });
  return (
    <>
      <LengthCounter length={lengthWorthShowing(answer, ANSWER_LIMIT)} limit={ANSWER_LIMIT} />
      <View className="flex-row gap-3">
        <Button label="Back" variant="outline" disabled={index === 0 || isAnswerTooLong} {...stepBy(-1)} />
        <Button
          label={index === timeline.steps.length - 1 ? "Finish" : "Next"}
          disabled={isAnswerTooLong}
          {...stepBy(1)}
        />
      </View>
    </>
  );
}

export function Controls({ run, onCloseEyes }) {
  const isPaused = run.status === "paused";
  const hasClock = isTimed(run.technique);
  const sound = useSettings((settings) => settings.sound);
  const hasSound = useCues(({ outputs }) => Boolean(outputs[sound]));
  // On a small phone the keyboard leaves room for the answer and Next, and no more.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && !hasClock && !isPaused;
  return (
    <>
      {!hasClock && !isPaused && <StepButtons timeline={run.timeline} />}
      {!isTyping && (
        <View className="flex-row">
          <RoundButton label="End" icon="cross" onPress={endExercise} />
          <RoundButton
            label={isPaused ? "Resume" : "Pause"}
            icon={isPaused ? "play" : "pause"}
            isMain={hasClock || isPaused}
            onPress={() => steer(isPaused ? resumeRun : pauseRun)}
          />
          {hasClock && <RoundButton label="Eyes closed" icon="moon" onPress={onCloseEyes} />}
          {hasSound && <MuteButton />}
        </View>
      )}
    </>
  );
}
