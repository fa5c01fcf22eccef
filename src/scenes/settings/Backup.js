import { Card, Section } from "@/components/base/Card";
import { TaskButton } from "@/components/base/TaskButton";
import { Hint, Text } from "@/components/base/Text";
import { Screen } from "@/components/screen/Screen";
import { midSentence } from "@/entities/time/timeWords";
import { useTimeWords } from "@/stores/device";
import { restoreBackup } from "@/stores/restore";
import { saveBackup } from "./exports";
import { useLastBackup } from "./useLastBackup";

export function Backup() {
  const lastBackup = useLastBackup();
  const { nameMoment } = useTimeWords();
  return (
    <Screen testID="backup" title="Back up or restore" hasBack>
      <Section>
        <Card title="Back up">
          <Text>Keep your episodes safe, or move them to a new phone. Drafts aren&apos;t included.</Text>
          <Hint>{lastBackup ? `Last backup: ${midSentence(nameMoment(lastBackup))}.` : "No backup yet."}</Hint>
          <TaskButton testID="save-copy" label="Save a backup" variant="filled" job={saveBackup} />
        </Card>
        <Card title="Restore">
          <Text>You&apos;ll see what it adds or changes first.</Text>
          <TaskButton testID="restore-copy" label="Restore a backup" job={restoreBackup} />
        </Card>
      </Section>
    </Screen>
  );
}
