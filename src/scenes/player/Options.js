import { View } from "react-native";
import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { Segments } from "@/components/Segments";
import { Hint } from "@/components/Text";
import { formatDuration } from "@/entities/duration";
import { skipIntro, skipPart } from "@/entities/run";
import { hasPhase, lengthsOf } from "@/entities/technique";
import { buildTimeline } from "@/entities/timeline";
import { useCellStyle } from "@/hooks/useCellStyle";
import { remember } from "@/stores/choices";
import { steer, useExercise } from "@/stores/exercise";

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
  const cell = useCellStyle(128);
  const skip = { variant: "outline", isLarge: true, style: cell, shouldGuardNextTap: true };
  if (!technique.caution) return null;
  return (
    <View className="gap-2">
      <Hint className="text-center">{[technique.note, technique.caution].filter(Boolean).join(" ")}</Hint>
      <ChipRow>
        {hasPhase(technique, "hold") && (
          <Chip
            testID="no-holds"
            role="switch"
            label="No holds"
            aria-checked={!plan.hasHolds}
            look={plan.hasHolds ? "off" : "on"}
            isLarge
            style={cell}
            onPress={() => remember({ noHolds: plan.hasHolds })}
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
