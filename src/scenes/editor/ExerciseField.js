import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Hint } from "@/components/base/Text";
import { LinkedSession } from "@/components/records/LinkedSession";
import { findTechnique } from "@/entities/exercise/technique";
import { UseChip } from "./UseChip";
import { useField } from "./useField";

// The exercise that led to this log, where saying that it helped is one tap.
export function ExerciseField({ techniqueId }) {
  const [sessions, setSessions] = useField("sessions");
  const session = sessions.at(-1);
  const { name } = findTechnique(techniqueId);
  return (
    <View className="gap-0.5 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <UseChip field="techniques" id={techniqueId} name={name} className="grow" />
        <Button
          testID="unlink"
          label="Unlink"
          variant="text"
          isSmall
          className="-mr-3"
          disabled={!session}
          onPress={() => setSessions([])}
        />
      </View>
      <Hint>
        {"Tap it if it helped. "}
        {session ? <LinkedSession session={session} /> : "The exercise is not linked."}
      </Hint>
    </View>
  );
}
