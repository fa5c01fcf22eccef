import { memo, useEffect, useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { DeleteEpisodeButton } from "@/components/records/DeleteEpisodeButton";
import { Revealed } from "@/components/screen/Revealed";
import { Screen } from "@/components/screen/Screen";
import { repository } from "@/services/database/repository";
import { ExerciseCard } from "./ExerciseCard";
import { FoldedFields } from "./FoldedFields";
import { IntensityField } from "./IntensityField";
import { NotesCounter, NotesField } from "./NotesField";
import { Question } from "./Question";
import { RepairOffer } from "./RepairOffer";
import { TagField } from "./TagField";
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
      className="gap-6"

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
  const session = useFormValue((form) => form.draft.sessions.at(-1));
  const body = useRef(null);
  const entry = useTagEntry();
  const { save, refusal } = useSave(entry.addIfTyped);

  const refusalOf = (field) => refusal?.field === field && refusal;

  useEffect(() => {
    if (session) body.current?.scrollToTop();
  }, [session]);

  return (
    <Screen
      testID="editor"
      title={isNew ? "New episode" : "Edit episode"}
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
        <View className="gap-3">
          {session && <ExerciseCard session={session} />}
          <Revealed when={refusalOf("moment")}>
            <TimeField beside={<TimingField />} />
          </Revealed>
          <Revealed when={refusalOf("intensity")} className="-mb-4">
            <IntensityField refusalCount={refusal?.count} />
          </Revealed>
        </View>
        <TagField kind="triggers" entry={entry} heading={<Question field="triggers" />} />
        <Revealed when={refusalOf("notes")}>
          <NotesField />
        </Revealed>
        <TechniqueField entry={entry} />
        <FoldedFields entry={entry} />
      </Fields>
      {!isNew && (
        <DeleteEpisodeButton
          onConfirm={() => finish(({ draft }) => repository.episodes.remove(draft.id), { isDeleting: true })}
        />
      )}
    </Screen>
  );
});
