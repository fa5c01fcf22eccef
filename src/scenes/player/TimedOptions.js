import { View } from "react-native";
import { Button } from "@/components/Button";
import { Segments } from "@/components/Segments";
import { formatDuration } from "@/entities/duration";
import { changeLength, skipIntro } from "@/entities/run";
import { lengthsOf } from "@/entities/technique";
import { buildTimeline } from "@/entities/timeline";
import { steer, useExercise } from "@/stores/exercise";

function optionFor(technique, length) {
  const duration = formatDuration(buildTimeline(technique, length).total / 1000);
  const spokenLabel = length.label === duration ? duration : `${length.label}, ${duration}`;
  return { value: length, label: length.label, spokenLabel, testID: `length-${length.rounds}` };
}

export function TimedOptions({ run, onCloseEyes }) {
  const { technique, timeline } = run;
  const isInIntro = useExercise((state) => state.reading.step.start < timeline.introEnd);
  const lengths = lengthsOf(technique);
  return (
    <>
      {lengths.length > 1 && (
        <Segments
          label="Length"
          isLarge
          options={lengths.map((length) => optionFor(technique, length))}
          value={run.length}
          onChange={(length) => steer(changeLength, length)}
        />
      )}
      {/* Eyes closed keeps its place when Skip intro goes, so a second tap finds nothing there. */}
      <View className="-mx-2 flex-row flex-wrap justify-between">
        <Button label="Eyes closed" icon="moon" variant="text" isLarge onPress={onCloseEyes} />
        {isInIntro && (
          <Button testID="skip-intro" label="Skip intro" variant="text" isLarge onPress={() => steer(skipIntro)} />
        )}
      </View>
    </>
  );
}
