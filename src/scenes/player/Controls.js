import { useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { TapGuard } from "@/components/base/TapGuard";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { answerProblem } from "@/entities/exercise/answers";
import { moveBySteps, pauseRun, resumeRun } from "@/entities/exercise/run";
import { isTimed } from "@/entities/exercise/technique";
import { setIsMuted, useCues } from "@/stores/cues";
import { steer, useReading } from "@/stores/exercise";
import { useSettings } from "@/stores/settings";
import { useAnswer } from "@/stores/visit";
import { endExercise } from "./endExercise";

// Ten seconds are over before the eyes are closed, and the untimed exercises have to be read.
const GUIDES_FOR_CLOSED_EYES = ["breath", "muscles"];

// `waitsOnArrival` is for a button that a second tap on the sheet's easy start must not press.
function RoundButton({ label, icon, isMain, waitsOnArrival = false, ...props }) {
  return (
    <TapGuard stops="tapsOnArrival" isExempt={!waitsOnArrival} className="flex-1 items-center">
      <Touchable
        shouldGuardNextTap
        aria-label={label}
        className={`items-center gap-0.5 ${props.disabled ? "opacity-40" : "opacity-100"}`}
        {...props}
      >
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
    </TapGuard>
  );
}

// It comes or goes only once the exercise runs, so that choosing a sound while paused does not move Resume.
function MuteButton({ isPaused }) {
  const sound = useSettings((settings) => settings.sound);
  const hasSound = useCues(({ outputs }) => Boolean(outputs[sound]));
  const isMuted = useCues((cues) => cues.isMuted);
  const [isShown, setIsShown] = useState(hasSound);
  if (!isPaused && isShown !== hasSound) setIsShown(hasSound);
  if (!isShown) return null;
  return (
    <RoundButton
      testID="mute"
      label={isMuted ? "Unmute" : "Mute"}
      icon={isMuted ? "muted" : "sound"}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

function StepButtons({ isPaused }) {
  const { index } = useReading("step");
  const isHeld = useAnswer(index, (answer) => answerProblem(answer) !== null) || isPaused;
  return (
    <>
      <RoundButton label="Back" icon="back" disabled={isHeld || index === 0} onPress={() => steer(moveBySteps, -1)} />
      <RoundButton
        label="Next"
        icon="forward"
        isMain={!isPaused}
        disabled={isHeld}
        onPress={() => steer(moveBySteps, 1)}
      />
    </>
  );
}

// All in one row. Done has nothing to tap there, so a tap that comes after the exercise has ended does no harm.
export function Controls({ run: { technique, status }, onCloseEyes }) {
  const isPaused = status === "paused";
  return (
    <View className="-mx-2 flex-row">
      <RoundButton label="End" icon="cross" waitsOnArrival onPress={endExercise} />
      <RoundButton
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        isMain={isTimed(technique) || isPaused}
        onPress={() => steer(isPaused ? resumeRun : pauseRun)}
      />
      {GUIDES_FOR_CLOSED_EYES.includes(technique.guide) && (
        <RoundButton label="Eyes closed" icon="moon" waitsOnArrival onPress={onCloseEyes} />
      )}
      <MuteButton isPaused={isPaused} />
      {!isTimed(technique) && <StepButtons isPaused={isPaused} />}
    </View>
  );
}
