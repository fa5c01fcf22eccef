// Restoring a backup into a working database, as a job of hooks/useFileTask.
import { parseBackup, refuseOtherKinds, refuseTooLarge } from "@/entities/backup/backupFile";
import { describeMerge } from "@/entities/backup/describeMerge";
import { asRefusal } from "@/entities/errors/fault";
import { repository } from "@/services/database/repository";
import { readPickedFile } from "@/services/files";
import { logFault } from "@/services/logFault";
import { forgetData } from "./database";
import { loadSettings } from "./settings";
import { showToast } from "./toast";

export const RESTORED = "Your backup has been restored.";

// Resolves to the history in a file that the user picks, or to null. `startChecking()` gives an `onProgress`.
export async function pickBackup(startChecking) {
  const text = await readPickedFile({ checkStart: refuseOtherKinds, checkSize: refuseTooLarge }).catch((error) => {
    logFault(error);
    throw asRefusal("Couldn't read this file.", error);
  });
  return text === null ? null : parseBackup(text, startChecking());
}

export async function restoreBackup({ step, confirm }) {
  const backup = await pickBackup(() => step("Checking…", 0, 50));
  if (!backup) return;
  const plan = await repository.backups.plan(backup, step("Checking…", 50, 100));
  const message = describeMerge(plan);
  if (!message) return showToast("Everything in this backup is already here.");
  if (!(await confirm({ title: "Restore this backup?", message, confirmLabel: "Restore", isSafe: true }))) return;
  await repository.backups.restore(plan, step("Restoring…", 0, 100));
  forgetData();
  showToast(RESTORED);
  await loadSettings().catch(logFault);
}
