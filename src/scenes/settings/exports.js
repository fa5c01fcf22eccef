// The files that the user takes away, each as a job of hooks/useFileTask.
import { getLocales } from "expo-localization";
import { formatCopy } from "@/entities/copy";
import { buildInsights, rangeOf } from "@/entities/insights";
import { refuseIf } from "@/entities/refusal";
import { formatSpreadsheet } from "@/entities/spreadsheet";
import { formatSummary } from "@/entities/summary";
import { handOverPage, handOverText } from "@/services/files";
import { remember } from "@/stores/choices";
import { readTimeWords } from "@/stores/device";
import { confirm } from "@/stores/dialog";

const mayWrite = (title) =>
  confirm({
    title,
    message: "The file has no password. Whoever has it can read all your logs and notes, so keep it somewhere private.",
    confirmLabel: "Continue",
    isSafe: true,
  });

// It says nothing of what is inside.
const fileName = (kind) => `sage-${kind}-${readTimeWords().today}`;

export async function saveCopy({ history }, { step, untilInView }) {
  if (!(await mayWrite("Save a copy?"))) return;
  const madeAt = new Date().toISOString();
  const text = await formatCopy(await history.read(step("Copying…", 0, 70)), madeAt, step("Copying…", 70, 100));
  await untilInView();
  await handOverText(`${fileName("copy")}.json`, "application/json", text);
  remember({ lastCopyAt: madeAt });
}

export async function exportSpreadsheet({ history, listTags }, { step, untilInView }) {
  if (!(await mayWrite("Export a spreadsheet?"))) return;
  const episodes = await history.episodesIn(rangeOf(null), step("Exporting…", 0, 100));
  const text = formatSpreadsheet(episodes, await listTags(), getLocales()[0].decimalSeparator);
  await untilInView();
  await handOverText(`${fileName("table")}.csv`, "text/csv", text);
}

export async function shareSummary({ weekCount, hasNotes }, { history, listTags, tally }, { step, untilInView }) {
  const { today, formatTime } = readTimeWords();
  const range = rangeOf(weekCount, today);
  const episodes = await history.episodesIn(range, step("Preparing…", 0, 90));
  refuseIf(episodes.length === 0 && "There are no episodes in this range.");
  const insights = buildInsights(await tally(range), range, today);
  const html = formatSummary({ insights, episodes, today, hasNotes, formatTime, tags: await listTags() });
  await untilInView();
  await handOverPage(fileName("summary"), html);
}
