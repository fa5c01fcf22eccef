import { StatusBar } from "expo-status-bar";
import { Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { scrollerProps } from "@/components/base/keyboardProps";
import { Text } from "@/components/base/Text";
import { useSoundChoice } from "@/components/inputs/SoundChoice";
import { COLUMN } from "@/components/screen/column";
import { SystemNavigationBar } from "@/components/screen/SystemNavigationBar";
import { rhythmsIn } from "@/entities/exercise/rhythm";
import { muscleGroupsIn } from "@/entities/exercise/timeline";
import { useCues } from "@/stores/cues";
import { useReading } from "@/stores/exercise";
import { remember, useSettings } from "@/stores/settings";
import { HoldToLeave } from "./HoldToLeave";
import { PhaseWords } from "./PhaseWords";

const FINISHED = { label: "Finished", detail: "Hold the button below when you are ready." };

const LOW_POWER = Platform.OS === "web" ? [] : ["A phone that is saving power may give no taps. Sound still works."];

const Note = (props) => <Text size="small" tone="onNight" className="text-center" {...props} />;

function CueOffer() {
  const { choose, problem } = useSoundChoice(remember);
  const offer = (label, onPress) => (
    <Button label={label} variant="onNight" isLarge shouldGuardNextTap onPress={onPress} />
  );
  return (
    <View className="gap-2">
      <Note>Nothing will vibrate or sound, so there is no cue to follow.</Note>
      {offer("Turn on haptics", () => remember({ hapticsEnabled: true }))}
      {offer("Turn on tones", () => choose("tones"))}
      {offer("Turn on the voice", () => choose("voice"))}
      {problem && <Note role="alert">{problem}</Note>}
    </View>
  );
}

// What there is to follow without looking.
function Legend({ timeline }) {
  const { hapticsEnabled, sound } = useSettings();
  const heard = useCues(({ outputs, isMuted }) => (outputs[sound] && !isMuted ? sound : null));
  const groups = muscleGroupsIn(timeline.steps).map((step) => step.label.toLowerCase());
  const rhythms = rhythmsIn(timeline).map(({ name, meaning }) => `${name}: ${meaning}`);
  return (
    <>
      {groups.length > 0 && heard !== "voice" && <Note>{`The order: ${groups.join(", ")}.`}</Note>}
      {hapticsEnabled && (
        <View className="gap-1">
          {[...rhythms, ...(heard ? [] : LOW_POWER)].map((line) => (
            <Note key={line}>{line}</Note>
          ))}
        </View>
      )}
      {heard && Platform.OS !== "web" && <Note>Sound is muted when your phone is on silent or vibrate.</Note>}
      {!hapticsEnabled && !heard && <CueOffer />}
    </>
  );
}

export function EyesClosed({ run, onLeave }) {
  const insets = useSafeAreaInsets();
  const step = useReading("step");
  return (
    <View
      testID="eyes-closed"
      className="flex-1 bg-night"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar hidden />
      {/* Light buttons on a dark bar. Hiding the bar would open a system notice, which pauses the exercise. */}
      <SystemNavigationBar style="light" />
      <ScrollView contentContainerClassName="grow justify-center" {...scrollerProps}>
        <View className={`${COLUMN} gap-6 py-4`}>
          <PhaseWords step={run.status === "finished" ? FINISHED : step} size="title" tone="onNight" hasLongLines />
          <Legend timeline={run.timeline} />
        </View>
      </ScrollView>
      <HoldToLeave onLeave={onLeave} />
    </View>
  );
}
