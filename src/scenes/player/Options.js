import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Hint } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { Segments } from "@/components/inputs/Segments";
import { Switch } from "@/components/inputs/Switch";
import { skipIntro, skipPart } from "@/entities/exercise/run";
import { hasPhase, lengthsOf } from "@/entities/exercise/technique";
import { buildTimeline } from "@/entities/exercise/timeline";
import { formatDuration } from "@/entities/time/duration";
import { useCellStyle } from "@/hooks/useCellStyle";
import { steer, useExercise } from "@/stores/exercise";
import { remember } from "@/stores/settings";

function LengthChoice({ technique, plan }) {
  const options = lengthsOf(technique).map((length) => {
    const duration = formatDuration(buildTimeline(technique, { ...plan, length }).total / 1000);
    const spokenLabel = length.label === duration ? duration : `${length.label}, ${duration}`;
    return { value: length, label: length.label, spokenLabel, testID: `length-${length.rounds}` };
  });
  const choose = ({ rounds }) => remember({ routines: { [technique.id]: { rounds } } });
  return (
    options.length > 1 && <Segments label="Length" isLarge options={options} value={plan.length} onChange={choose} />
  );
}

// A technique's caution, the way to follow it, and its lengths.
export function Options({ run: { technique, plan, timeline } }) {
  const isInIntro = useExercise((state) => state.reading.step.start < timeline.introEnd);
  const isInPart = useExercise((state) => state.reading.step.part !== undefined);
  const cell = useCellStyle(136);
  const skip = { variant: "outline", isLarge: true, style: cell, shouldGuardNextTap: true };
  if (!technique.caution) return null;
  return (
    <View className="gap-2">
      <Hint className="text-center">{[technique.note, technique.caution].filter(Boolean).join(" ")}</Hint>
      <ChipRow>
        {hasPhase(technique, "hold") && (
          <Switch
            testID="no-holds"
            label="No holds"
            isOn={!plan.hasHolds}
            className="px-3"
            style={cell}
            onChange={(noHolds) => remember({ noHolds })}
          />
        )}
        {hasPhase(technique, "tense") && (
          <Button
            testID="skip-part"
            label="Skip this part"
            disabled={!isInPart}
            onPress={() => steer(skipPart)}
            {...skip}
          />
        )}
        {isInIntro && <Button testID="skip-intro" label="Skip intro" onPress={() => steer(skipIntro)} {...skip} />}
      </ChipRow>
      <LengthChoice technique={technique} plan={plan} />
    </View>
  );
}
