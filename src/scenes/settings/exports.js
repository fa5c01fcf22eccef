// The files that the user takes away, each as a job of hooks/useFileTask.
import { getLocales } from "expo-localization";
import { formatBackup } from "@/entities/backup/backupFile";
import { describeLosses } from "@/entities/backup/losses";
import { refuseIf } from "@/entities/errors/refusal";
import { buildInsights } from "@/entities/insights/insights";
import { formatSpreadsheet } from "@/entities/reports/spreadsheet";
import { formatSummary } from "@/entities/reports/summary";
import { listInWords } from "@/entities/text/text";
import { ALL_TIME } from "@/entities/time/calendar";
import { repository } from "@/services/database/repository";
import { handOverPage, handOverText } from "@/services/files";
import { readTimeWords } from "@/stores/device";
import { confirm, untilDialogIsGone } from "@/stores/dialog";
import { remember, useSettings } from "@/stores/settings";

const mayWrite = (title) =>
  confirm({
    title,
    message:
      "The file has no password. Whoever has it can read all your episodes and notes, so keep it somewhere private.",
    confirmLabel: "Continue",
    isSafe: true,
  }).finally(untilDialogIsGone);

// The name does not mention anger, because others may see it in a folder or a mail.
const fileName = (kind) => `sage-${kind}-${readTimeWords().today}`;

// Thrown as a refusal so that the message stays on the screen. A toast could come and go behind the share sheet.
function reportLeftOut(losses) {
  const lost = describeLosses(losses);
  refuseIf(lost.length > 0 && `The file was made, but some damaged data had to be left out: ${listInWords(lost)}.`);
}

export async function saveBackup({ step, untilInView }) {
  if (!(await mayWrite("Save a backup?"))) return;
  const madeAt = new Date().toISOString();
  const { history, losses } = await repository.backups.read(step("Backing up…", 0, 85));
  const text = await formatBackup(history, madeAt, step("Backing up…", 85, 100));
  await untilInView();
  await handOverText(`${fileName("copy")}.json`, "application/json", text);
  remember({ lastCopyAt: madeAt });
  reportLeftOut(losses);
}

export async function exportSpreadsheet({ step, untilInView }) {
  if (!(await mayWrite("Export a spreadsheet?"))) return;
  const { episodes, tags, losses } = await repository.backups.episodesIn(ALL_TIME, step("Exporting…", 0, 100));
  const text = formatSpreadsheet(episodes, tags, getLocales()[0].decimalSeparator);
  await untilInView();
  await handOverText(`${fileName("table")}.csv`, "text/csv", text);
  reportLeftOut(losses);
}

export async function shareSummary({ range, isPrivateIncluded }, { step, untilInView }) {
  const { formatTime } = readTimeWords();
  const { plan } = useSettings.getState();
  const { episodes, tags, losses } = await repository.backups.episodesIn(range, step("Preparing…", 0, 90));
  const insights = buildInsights(await repository.tally(range), range);
  // A week with no episodes is worth showing, beside the week before or the exercises done.
  refuseIf(episodes.length + insights.finishedCount === 0 && !insights.before && "No episodes between these dates.");
  const html = formatSummary({ insights, episodes, tags, plan, isPrivateIncluded, formatTime });
  await untilInView();
  await handOverPage(fileName("summary"), html);
  reportLeftOut(losses);
}
