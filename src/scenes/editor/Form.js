import { memo, useEffect, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { DeleteEpisodeButton } from "@/components/records/DeleteEpisodeButton";
import { Screen } from "@/components/screen/Screen";
import { useLastPresent } from "@/hooks/useLastPresent";
import { repository } from "@/services/database/repository";
import { ExerciseField } from "./ExerciseField";
import { IntensityField } from "./IntensityField";
import { NotesCounter, NotesField } from "./NotesField";
import { RepairOffer } from "./RepairOffer";
import { SignField, TagField } from "./TagField";
import { TechniqueField } from "./TechniqueField";
import { TimeField } from "./TimeField";
import { TimingField } from "./TimingField";
import { useForm, useFormValue } from "./useField";
import { useSave } from "./useSave";
import { useTagEntry } from "./useTagEntry";

const isWriting = (form) => form.status === "writing";

function SaveButton({ isAdding, onPress }) {
  const isBusy = useFormValue(isWriting) || isAdding;
  const busyLabel = useFormValue((form) => (isWriting(form) && form.isDeleting ? "Deleting…" : "Saving…"));
  return <Button label="Save" busyLabel={busyLabel} isBusy={isBusy} isLarge onPress={onPress} />;
}

// While a write is under way the fields take no touches, and look it.
function Fields(props) {
  return (
    <View
      collapsable={false}

      style={useFormValue(isWriting) && { opacity: 0.6, pointerEvents: "none" }}
      {...props}
    />
  );
}

// The editor renders at each change of status, which no field needs to follow.
export const Form = memo(function Form() {
  const { finish } = useForm();
  const isNew = useFormValue((form) => form.isNew);
  const isFromDraft = useFormValue((form) => form.isFromDraft);
  const failure = useFormValue((form) => form.failure ?? form.autosaveFailure);
  // Its technique stays at the top once the exercise is unlinked, or it would move from under the thumb.
  const session = useLastPresent(useFormValue((form) => form.draft.sessions.at(-1)));
  const body = useRef(null);
  const anchors = useRef({});
  const entry = useTagEntry();
  const { save, refusal } = useSave(entry.addIfTyped);

  // After the render, so that the message is part of what is brought into view.
  useEffect(() => {
    if (refusal) body.current?.reveal(anchors.current[refusal.field]);
  }, [refusal]);

  useEffect(() => {
    if (session) body.current?.scrollToTop();
  }, [session]);

  const fields = {
    session: session && <ExerciseField techniqueId={session.techniqueId} />,
    intensity: <IntensityField refusalCount={refusal?.count} />,
    timing: <TimingField />,
    moment: <TimeField />,
    triggers: <TagField kind="triggers" entry={entry} />,
    strategies: <TechniqueField entry={entry} featuredId={session?.techniqueId} />,
    signs: <SignField entry={entry} />,
    notes: <NotesField />,
  };

  return (
    <Screen
      testID="editor"
      title={isNew ? "New log" : "Edit episode"}
      subtitle={isFromDraft ? "From your draft" : undefined}
      hasBack
      isDense
      bodyRef={body}
      failure={entry.failure ?? failure}
      footnote={
        <>
          <NotesCounter />
          <RepairOffer />
        </>
      }
      footer={<SaveButton isAdding={entry.isWorking} onPress={save} />}
    >
      <Fields>
        {Object.entries(fields).map(([name, field]) => (
          <View
            key={name}
            collapsable={false}

            ref={(view) => void (anchors.current[name] = view)}
          >
            {field}
          </View>
        ))}
      </Fields>
      {!isNew && (
        <DeleteEpisodeButton
          onConfirm={() => finish(({ draft }) => repository.episodes.remove(draft.id), { isDeleting: true })}
        />
      )}
    </Screen>
  );
});
