import { StatusBar } from "expo-status-bar";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scrollerProps } from "@/components/keyboardProps";
import { COLUMN } from "@/components/ScrollBody";
import { Text } from "@/components/Text";
import { rhythmsIn } from "@/entities/rhythm";
import { useReading } from "@/stores/exercise";
import { useSettings } from "@/stores/settings";
import { PhaseWords } from "./PhaseWords";

const HOLD_TO_LEAVE_MS = 1200;

const FINISHED = { label: "Finished", detail: "Hold the button below when you are ready." };

// A click from a keyboard or a browser's screen reader has no press count. A finger's has.
const isAssistedClick = (event) => event?.nativeEvent?.detail === 0;

export function EyesClosed({ run, onLeave }) {
  const insets = useSafeAreaInsets();
  const step = useReading("step");
  const lines = useSettings((settings) => settings.hapticsEnabled)
    ? rhythmsIn(run.technique).map(({ name, meaning }) => `${name}: ${meaning}`)
    : ["Haptics are off, so there is no vibration to follow."];

  return (
    <View
      testID="eyes-closed"
      className="flex-1 bg-night"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar hidden />
      <ScrollView contentContainerClassName="grow justify-center" {...scrollerProps}>
        <View className={`${COLUMN} gap-8 py-4`}>
          <PhaseWords
            step={run.status === "finished" ? FINISHED : step}
            size="title"
            tone="onNight"
            minDetailLines={2}
          />
          <View className="gap-1">
            {lines.map((line) => (
              <Text key={line} size="small" tone="onNight" className="text-center">
                {line}
              </Text>
            ))}
          </View>
        </View>
      </ScrollView>
      <Pressable
        testID="leave-eyes-closed"
        role="button"
        aria-label="Hold to leave"
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onLeave}
        onAccessibilityTap={onLeave}
        onAccessibilityEscape={onLeave}
        delayLongPress={HOLD_TO_LEAVE_MS}
        onLongPress={onLeave}
        onPress={(event) => isAssistedClick(event) && onLeave()}
        className="mb-6 mt-2 min-h-18 items-center justify-center self-center rounded-full border border-onNight px-10 active:opacity-60"
      >
        <Text tone="onNight" isStrong selectable={false}>
          Hold to leave
        </Text>
      </Pressable>
    </View>
  );
}
