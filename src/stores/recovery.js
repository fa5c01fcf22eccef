// The three ways out of a database that cannot be used, each a job of hooks/useFileTask. They differ only in what
// the new database is built from.
import { describeLosses } from "@/entities/backup/losses";
import { asRefusal, reasonFor } from "@/entities/errors/fault";
import { countOf, withCapital } from "@/entities/text/text";
import { buildFromDamagedFile } from "@/services/database/recovery/repair";
import { replaceDatabase } from "@/services/database/recovery/replace";
import { buildEmpty, buildFromBackup } from "@/services/database/recovery/sources";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { openDatabase, useDatabase } from "./database";
import { pickBackup, RESTORED } from "./restore";
import { remember, useSettings } from "./settings";
import { showToast } from "./toast";

// `build(db)` resolves to what to say once the new database is in use, or to false if the user has called it off.
async function recover(build) {
  await repository.close();
  // Someone may skip the holds for their health. This is stored once the new database has opened.
  if (useSettings.getState().noHolds) remember({ noHolds: true });
  const message = await replaceDatabase(build).catch((error) => {
    logFault(error);
    // The new database is whole, and opening puts it in place.
    if (reasonFor(error) === "unfinished") return null;
    throw asRefusal("That didn't work, and nothing was changed.", error);
  });
  if (message === false) return;
  await openDatabase();
  if (message && useDatabase.getState().status === "ready") showToast(message);
}

const lossQuestion = (episodeCount, lost) => ({
  title: "Part of the file can't be read",
  message: [
    `Repair keeps ${countOf(episodeCount, "episode")}. You would lose:`,
    lost.map((phrase) => `• ${withCapital(phrase)}`).join("\n"),
    "Restoring a backup afterwards brings back the episodes that are in it.",
  ].join("\n\n"),
  confirmLabel: "Repair anyway",
});

export function repair({ step, confirm }) {
  const onProgress = step("Repairing…", 0, 100);
  return recover(async (db) => {
    const { episodeCount, losses } = await buildFromDamagedFile(db, onProgress);
    const lost = describeLosses(losses);
    const isWanted = lost.length === 0 || (await confirm(lossQuestion(episodeCount, lost)));
    return isWanted && `Repaired, with ${countOf(episodeCount, "episode")}.`;
  });
}

export async function replaceWithBackup({ step, confirm }) {
  const backup = await pickBackup(() => step("Checking…", 0, 100));
  if (!backup) return;
  const question = {
    title: "Restore this backup?",
    message: `It has ${countOf(backup.episodes.length, "episode")}. Episodes and drafts that aren't in it will be lost, and your settings will be replaced.`,
    confirmLabel: "Erase and restore",
    requiredWord: "ERASE",
  };
  if (!(await confirm(question))) return;
  const onProgress = step("Restoring…", 0, 100);
  await recover((db) => buildFromBackup(db, backup, onProgress).then(() => RESTORED));
}

export async function startAgain({ step, confirm }) {
  const question = {
    title: "Erase everything and start fresh?",
    message: "This deletes all your episodes and settings. It can't be undone.",
    confirmLabel: "Erase",
    requiredWord: "ERASE",
  };
  if (!(await confirm(question))) return;
  step("Erasing…", 0, 100);
  await recover(buildEmpty);
}
