import { useState } from "react";
import { Card, Section } from "@/components/base/Card";
import { TaskButton } from "@/components/base/TaskButton";
import { Chip } from "@/components/inputs/Chip";
import { Segments } from "@/components/inputs/Segments";
import { RANGES } from "@/entities/insights/insights";
import { momentAt } from "@/entities/time/moment";
import { useTimeWords } from "@/stores/device";
import { restoreBackup } from "@/stores/restore";
import { useSettings } from "@/stores/settings";
import { EraseButton } from "./EraseButton";
import { exportSpreadsheet, saveBackup, shareSummary } from "./exports";

const SUMMARY_RANGES = RANGES.map((range) => ({ ...range, testID: `summary-${range.value ?? "all"}` }));

function BackupCard() {
  const lastCopyAt = useSettings((settings) => settings.lastCopyAt);
  const { nameMoment } = useTimeWords();
  const last = lastCopyAt ? `Last made: ${nameMoment(momentAt(Date.parse(lastCopyAt)))}.` : "No backup yet.";
  return (
    <Card title="Backup" hint={`Keep your episodes safe or move them to a new phone. Drafts aren't included. ${last}`}>
      <TaskButton testID="save-copy" label="Save a backup" job={saveBackup} />
      <TaskButton testID="restore-copy" label="Restore a backup" job={restoreBackup} />
    </Card>
  );
}

function SummaryCard() {
  const [weekCount, setWeekCount] = useState(RANGES[0].value);
  const [hasNotes, setHasNotes] = useState(false);
  return (
    <Card title="A summary for a counsellor" hint="A PDF of the figures and the episodes.">
      <Segments label="Range of the summary" options={SUMMARY_RANGES} value={weekCount} onChange={setWeekCount} />
      <Chip
        testID="summary-notes"

        label="Include my notes"
        isChecked={hasNotes}
        onPress={() => setHasNotes(!hasNotes)}
      />
      <TaskButton
        testID="share-summary"
        label="Share a summary"
        job={(task) => shareSummary({ weekCount, hasNotes }, task)}
      />
    </Card>
  );
}

export const DataSection = () => (
  <Section
    title="Your data"
    hint="Logs leave this device only in a file that you hand over. Whoever has that file can read it."
  >
    <BackupCard />
    <SummaryCard />
    <TaskButton testID="export-csv" label="Export a spreadsheet" job={exportSpreadsheet} />
    <EraseButton />
  </Section>
);
