import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { TextField } from "@/components/inputs/TextField";
import { Revealed } from "@/components/screen/Revealed";
import { TAG_KINDS } from "@/entities/episode/tag";
import { useField, useForm } from "./useField";

function NameField({ kind, entry, focusRequests }) {
  const { singular, noun, nameField } = TAG_KINDS[kind];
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
    <Revealed when={problem} className="gap-2">
      <View className="flex-row gap-2">
        <TextField
          ref={field}
          testID={`${singular}-name`}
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
        <Button testID={`confirm-${singular}`} label="Add" shouldGuardNextTap onPress={add} />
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
    </Revealed>
  );
}

// "+ Custom", and the field for a new name. The field is there once the button has been tapped, or if the draft came
// with a name half typed. `button(search)` starts the name with what was searched for.
export function useNameField(kind, entry) {
  const { singular, noun, nameField } = TAG_KINDS[kind];
  const form = useForm();
  const [wasTyped] = useState(() => form.getState().draft[nameField] !== "");
  const [focusRequests, setFocusRequests] = useState(0);

  function open(search) {
    form.change((draft) => ({ [nameField]: draft[nameField] || search }));
    setFocusRequests(focusRequests + 1);
  }

  return {
    button: (search) => (
      <Button
        testID={`add-${singular}`}
        label="+ Custom"
        accessibilityHint={`Adds your own ${noun}`}
        variant="text"
        isSmall
        onPress={() => open(search)}
      />
    ),
    field: (wasTyped || focusRequests > 0) && <NameField kind={kind} entry={entry} focusRequests={focusRequests} />,
  };
}
