import { View } from "react-native";
import { Heading, Hint } from "@/components/base/Text";
import { Chip } from "@/components/inputs/Chip";
import { findTechnique } from "@/entities/exercise/technique";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useField } from "./useField";

// Asks about the episode's last exercise. It moves that technique between used and helped, and never removes it.
export function ExerciseCard({ session: { techniqueId, feelingAfter } }) {
  const [uses, setUses] = useField("techniques");
  const hasHelped = uses[techniqueId] === "helped";
  return (
    <View testID="exercise-card" className="flex-row flex-wrap items-center gap-2 rounded-card bg-tint py-3 pl-4 pr-3">
      <View className="shrink" style={useCellStyle(140)}>
        <Heading size="body">{`Did ${findTechnique(techniqueId).name} help?`}</Heading>
        {feelingAfter && <Hint>{`You were at ${feelingAfter} afterwards.`}</Hint>}
      </View>
      {/* It can shrink, because Yoga never wraps a row with only one flexible child. */}
      <View className="shrink">
        <Chip
          testID="it-helped"
          label="It helped"
          isChecked={hasHelped}
          shouldGuardNextTap
          onPress={() => setUses({ ...uses, [techniqueId]: hasHelped ? "used" : "helped" })}
        />
      </View>
    </View>
  );
}
