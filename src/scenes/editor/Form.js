import { useEffect, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { DeleteEpisodeButton } from "@/components/DeleteEpisodeButton";
import { Screen } from "@/components/Screen";
import { FieldBoundary } from "./FieldBoundary";
import { IntensityField } from "./IntensityField";
import { NotesField } from "./NotesField";
import { TechniqueField } from "./TechniqueField";
import { TimeField } from "./TimeField";
import { TimingField } from "./TimingField";
import { TriggerField } from "./TriggerField";
import { useForm, useFormValue } from "./useField";
import { useSave } from "./useSave";
import { useTriggerEntry } from "./useTriggerEntry";

function SaveButton({ isAdding, onPress }) {
  const isWriting = useFormValue((form) => form.status === "writing");
  return <Button label="Save" busyLabel="Saving…" isBusy={isWriting || isAdding} isLarge onPress={onPress} />;
}

// While a write is under way the fields take no touches, and look it.
function Fields(props) {
  const isWriting = useFormValue((form) => form.status === "writing");
  return (
    <View
      className="gap-6"
      style={isWriting && { opacity: 0.6, pointerEvents: "none" }}
      collapsable={false}
      {...props}
    />
  );
}

export function Form() {
  const { finish } = useForm();
  const isNew = useFormValue((form) => form.isNew);
  const isFromDraft = useFormValue((form) => form.isFromDraft);
  const failure = useFormValue((form) => form.failure ?? form.autosaveFailure);
  const body = useRef(null);
  const anchors = useRef({});
  const triggerEntry = useTriggerEntry();
  const { save, refusal } = useSave(triggerEntry.add);

  // After the render, so that the message is part of what is brought into view.
  useEffect(() => {
    if (refusal) body.current?.reveal(anchors.current[refusal.field]);
  }, [refusal]);

  const fields = {
    intensity: <IntensityField refusalCount={refusal?.count} />,
    timing: <TimingField />,
    moment: <TimeField />,
    triggers: <TriggerField entry={triggerEntry} />,
    techniques: <TechniqueField />,
    notes: <NotesField />,
  };

  return (
    <Screen
      testID="editor"
      title={isNew ? "New log" : "Edit episode"}
      subtitle={isFromDraft ? "From your draft" : undefined}
      hasBack
      bodyRef={body}
      failure={triggerEntry.failure ?? failure}
      footer={<SaveButton isAdding={triggerEntry.isWorking} onPress={save} />}
    >
      <Fields>
        {Object.entries(fields).map(([name, field]) => (
          <View key={name} collapsable={false} ref={(view) => void (anchors.current[name] = view)}>
            <FieldBoundary>{field}</FieldBoundary>
          </View>
        ))}
        {!isNew && (
          <DeleteEpisodeButton onConfirm={() => finish(({ episodes }, { draft }) => episodes.remove(draft.id))} />
        )}
      </Fields>
    </Screen>
  );
}
