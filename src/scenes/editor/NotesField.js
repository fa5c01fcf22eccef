import { View } from "react-native";
import { LengthCounter, lengthWorthShowing, LongTextField } from "@/components/inputs/LongTextField";
import { NOTES_LIMIT } from "@/entities/episode/episode";
import { Question, useQuestion } from "./Question";
import { useField, useFormValue } from "./useField";

export const NotesCounter = () => (
  <LengthCounter
    length={useFormValue(({ draft }) => lengthWorthShowing(draft.notes, NOTES_LIMIT))}
    limit={NOTES_LIMIT}
  />
);

function NotesText() {
  const [notes, setNotes] = useField("notes");
  return (
    <LongTextField
      testID="notes"
      label={`Notes. ${useQuestion("notes")}`}
      placeholder="A line is enough"
      value={notes}
      limit={NOTES_LIMIT}
      onChangeText={setNotes}
    />
  );
}

export const NotesField = () => (
  <View className="gap-2">
    <Question field="notes" />
    <NotesText />
  </View>
);
