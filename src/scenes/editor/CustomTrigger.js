import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Problem } from "@/components/Problem";
import { TextField } from "@/components/TextField";
import { useField } from "./useField";

export function CustomTrigger({ entry, focusRequests }) {
  const [name, setName] = useField("triggerName");
  const field = useRef(null);
  const problem = entry.problem?.name === name ? entry.problem : null;
  const duplicate = problem?.duplicate;

  useEffect(() => {
    if (focusRequests > 0) field.current?.focus();
  }, [focusRequests]);

  function add() {
    field.current?.focus();
    entry.add();
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <TextField
          ref={field}
          testID="trigger-name"
          label="Name of the new trigger"
          placeholder="New trigger"
          className="flex-1"
          value={name}
          hasProblem={Boolean(problem)}
          onChangeText={setName}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="done"
        />
        <Button testID="confirm-trigger" label="Add" shouldGuardNextTap onPress={add} />
      </View>
      <Problem message={problem?.message} />
      {duplicate && (
        <Button
          label={`${duplicate.archived ? "Restore" : "Select"} “${duplicate.name}”`}
          variant="outline"
          shouldGuardNextTap
          onPress={entry.adoptDuplicate}
        />
      )}
    </View>
  );
}
