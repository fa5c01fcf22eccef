import { View } from "react-native";
import { Heading } from "@/components/base/Text";
import { LengthCounter, lengthWorthShowing, LongTextField } from "@/components/inputs/LongTextField";
import { NOTES_LIMIT, TIMINGS } from "@/entities/episode/episode";
import { useField, useFormValue } from "./useField";

export const NotesCounter = () => (
  <LengthCounter
    length={useFormValue(({ draft }) => lengthWorthShowing(draft.notes, NOTES_LIMIT))}
    limit={NOTES_LIMIT}
  />
);

function NotesText() {
  const [notes, setNotes] = useField("notes");
  const [timing] = useField("timing");
  return (
    <LongTextField
      testID="notes"
      label="Notes"
      placeholder={TIMINGS[timing].notesHint}
      value={notes}
      limit={NOTES_LIMIT}
      onChangeText={setNotes}
    />
  );
}

export const NotesField = () => (
  <View className="gap-1.5 pt-2">
    <Heading size="body">Notes</Heading>
    <NotesText />
  </View>
);
