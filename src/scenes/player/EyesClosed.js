import { StatusBar } from "expo-status-bar";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/base/Text";
import { COLUMN } from "@/components/screen/column";
import { ScrollWithMoreBelow } from "@/components/screen/MoreBelow";
import { SystemNavigationBar } from "@/components/screen/SystemNavigationBar";
import { describeRhythms } from "@/entities/exercise/rhythm";
import { muscleGroupsIn } from "@/entities/exercise/timeline";
import { listInWords } from "@/entities/text/text";
import { useCues } from "@/stores/cues";
import { useReading } from "@/stores/exercise";
import { useSettings } from "@/stores/settings";
import { HoldToLeave } from "./HoldToLeave";
import { PhaseWords } from "./PhaseWords";

const FINISHED = { label: "Finished", detail: "Open your eyes when you're ready." };

const IS_PHONE = Platform.OS !== "web";

const Note = (props) => <Text size="compact" tone="onNight" className="text-center" {...props} />;

// What there is to follow without looking.
function Legend({ timeline }) {
  const { hapticsEnabled, sound } = useSettings();
  const heard = useCues(({ outputs, isMuted }) => (outputs[sound] && !isMuted ? sound : null));
  const groups = muscleGroupsIn(timeline.steps).map((step) => step.label.toLowerCase());
  return (
    <>
      {hapticsEnabled && <Note>{describeRhythms(timeline)}</Note>}
      {groups.length > 0 && heard !== "voice" && <Note>{`You'll go through your ${listInWords(groups)}.`}</Note>}
      {IS_PHONE && (
        <Note>
          {heard ? "Sound is muted when your phone is on silent or vibrate." : "Battery saver may turn off vibration."}
        </Note>
      )}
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
      <ScrollWithMoreBelow isSpelledOut={false} tone="onNight" contentContainerClassName="grow justify-center">
        <View className={`${COLUMN} gap-6 py-4`}>
          <PhaseWords step={run.status === "finished" ? FINISHED : step} size="title" tone="onNight" hasLongLines />
          <Legend timeline={run.timeline} />
        </View>
      </ScrollWithMoreBelow>
      <HoldToLeave onLeave={onLeave} />
    </View>
  );
}
