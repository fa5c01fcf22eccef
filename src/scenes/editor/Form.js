import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/Button";
import { DeleteEpisodeButton } from "@/components/DeleteEpisodeButton";
import { Screen } from "@/components/Screen";
import { IntensityField } from "./IntensityField";
import { NotesField } from "./NotesField";
import { TechniqueField } from "./TechniqueField";
import { TimeField } from "./TimeField";
import { TimingField } from "./TimingField";
import { TriggerField } from "./TriggerField";
import { useFormValue } from "./useField";
import { useFormActions } from "./useFormActions";
import { useTriggerEntry } from "./useTriggerEntry";

const AUTOSAVE_FAILED = "The draft could not be stored. What you entered is still here.";

export function Form({ id }) {
  const isNew = useFormValue(id, (form) => form.isNew);
  const wasRestored = useFormValue(id, (form) => form.wasRestored);
  const hasAutosaveFailed = useFormValue(id, (form) => form.hasAutosaveFailed);
  const body = useRef(null);
  const anchors = useRef({});
  const triggerEntry = useTriggerEntry(id);
  const { save, remove, failure, refusal } = useFormActions(id, triggerEntry.add);

  // After the render, so that the message is part of what is brought into view.
  useEffect(() => {
    if (!refusal) return;
    Keyboard.dismiss();
    body.current?.reveal(anchors.current[refusal.field]);
  }, [refusal]);

  const fields = {
    intensity: <IntensityField id={id} refusalCount={refusal?.count} />,
    timing: <TimingField id={id} />,
    moment: <TimeField id={id} />,
    triggers: <TriggerField id={id} entry={triggerEntry} />,
    techniques: <TechniqueField id={id} />,
    notes: <NotesField id={id} />,
  };

  return (
    <Screen
      testID="editor"
      title={isNew ? "New log" : "Edit episode"}
      subtitle={wasRestored ? "From your draft" : undefined}
      hasBack
      bodyRef={body}
      failure={failure ?? (hasAutosaveFailed && AUTOSAVE_FAILED)}
      actions={<Button label="Save" isLarge onPress={save} />}
    >
      {Object.entries(fields).map(([name, field]) => (
        <View key={name} collapsable={false} ref={(view) => void (anchors.current[name] = view)}>
          {field}
        </View>
      ))}
      {!isNew && <DeleteEpisodeButton onConfirm={remove} />}
    </Screen>
  );
}
