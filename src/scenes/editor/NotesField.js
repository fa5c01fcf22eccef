import { Section } from "@/components/Card";
import { LongTextField } from "@/components/LongTextField";
import { NOTES_LIMIT, notesProblem, TIMINGS } from "@/entities/episode";
import { useField } from "./useField";

export function NotesField({ id }) {
  const [notes, setNotes] = useField(id, "notes");
  const [timing] = useField(id, "timing");
  return (
    <Section title="Notes">
      <LongTextField
        testID="notes"
        label="Notes"
        placeholder={TIMINGS[timing].notesHint}
        value={notes}
        limit={NOTES_LIMIT}
        problem={notesProblem(notes)}
        onChangeText={setNotes}
      />
    </Section>
  );
}
