import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { TextField } from "@/components/inputs/TextField";
import { TAG_KINDS } from "@/entities/episode/tag";
import { useField, useForm } from "./useField";

function NameField({ kind, entry, focusRequests }) {
  const { noun, nameField } = TAG_KINDS[kind];
  const [name, setName] = useField(nameField);
  const field = useRef(null);
  const problem = entry.problems[kind]?.name === name ? entry.problems[kind] : null;
  const duplicate = problem?.duplicate;

  useEffect(() => {
    if (focusRequests > 0) field.current?.focus();
  }, [focusRequests]);

  function add() {
    field.current?.focus();
    entry.add(kind);
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <TextField
          ref={field}
          testID={`${noun}-name`}
          label={`Name of the new ${noun}`}
          placeholder={`New ${noun}`}
          className="flex-1"
          value={name}
          hasProblem={Boolean(problem)}
          onChangeText={setName}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          returnKeyType="done"
        />
        <Button testID={`confirm-${noun}`} label="Add" shouldGuardNextTap onPress={add} />
      </View>
      <Problem message={problem?.message} />
      {duplicate && (
        <Button
          label={`${duplicate.archived ? "Restore" : "Select"} “${duplicate.name}”`}
          variant="outline"
          shouldGuardNextTap
          onPress={() => entry.adoptDuplicate(kind)}
        />
      )}
    </View>
  );
}

// The field for a new name, which is there once `open()` has been called, or if the draft came with one half typed.
export function useNameField(kind, entry) {
  const form = useForm();
  const [wasTyped] = useState(() => form.getState().draft[TAG_KINDS[kind].nameField] !== "");
  const [focusRequests, setFocusRequests] = useState(0);
  return {
    open: () => setFocusRequests(focusRequests + 1),
    field: (wasTyped || focusRequests > 0) && <NameField kind={kind} entry={entry} focusRequests={focusRequests} />,
  };
}
