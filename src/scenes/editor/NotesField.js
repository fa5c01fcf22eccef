import { Section } from "@/components/Card";
import { LongTextField } from "@/components/LongTextField";
import { NOTES_LIMIT, TIMINGS } from "@/entities/episode";
import { useField } from "./useField";

export function NotesField() {
  const [notes, setNotes] = useField("notes");
  const [timing] = useField("timing");
  return (
    <Section title="Notes">
      <LongTextField
        testID="notes"
        label="Notes"
        placeholder={TIMINGS[timing].notesHint}
        value={notes}
        limit={NOTES_LIMIT}
        onChangeText={setNotes}
      />
    </Section>
  );
}
