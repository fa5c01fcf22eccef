// Restoring a copy, as a job of hooks/useFileTask, from Settings or from the error screen.
import { parseCopy, refuseTooLarge } from "@/entities/copy";
import { explainFailure } from "@/entities/fault";
import { Refusal } from "@/entities/refusal";
import { countOf } from "@/entities/text";
import { deleteFile } from "@/services/database/file";
import { openRepository } from "@/services/database/repository";
import { readPickedFile } from "@/services/files";
import { logFault } from "@/services/logFault";
import { forgetData, reopenAfter } from "./database";
import { confirm } from "./dialog";
import { loadSettings } from "./settings";
import { showToast } from "./toast";

async function pickCopy({ step }) {
  const text = await readPickedFile(refuseTooLarge).catch((error) => {
    logFault(error);
    throw error instanceof Refusal ? error : new Refusal("This file could not be read as text.");
  });
  return text === null ? null : parseCopy(text, step("Checking…", 0, 100));
}

function describePlan({ counts: { added, updated, sessions, names }, takesPreferences }) {
  const additions = [
    added > 0 && countOf(added, "episode"),
    sessions > 0 && countOf(sessions, "exercise record"),
    names > 0 && `${countOf(names, "name")} of your own`,
  ].filter(Boolean);
  return [
    additions.length > 0 && `It adds ${additions.join(", ")}.`,
    updated > 0 && `It has a newer edit of ${countOf(updated, "episode")}, which is taken.`,
    takesPreferences && "Its preferences are taken.",
  ]
    .filter(Boolean)
    .join(" ");
}

const RESTORED = "The copy has been restored.";

export async function restoreCopy(repository, task) {
  const copy = await pickCopy(task);
  if (!copy) return;
  const changes = describePlan(await repository.history.plan(copy));
  await task.untilInView();
  if (!changes) return showToast("Everything in this copy is already here.");
  const question = {
    title: "Restore this copy?",
    message: `${changes} Nothing is deleted.`,
    confirmLabel: "Restore",
    isSafe: true,
  };
  if (!(await confirm(question))) return;
  await repository.history.restore(copy, task.step("Restoring…", 0, 100));
  forgetData();
  showToast(RESTORED);
  await loadSettings(repository).catch(logFault);
}

// A file that does not open cannot be added to, so the copy takes its place.
export async function replaceWithCopy(_repository, task) {
  const copy = await pickCopy(task);
  await task.untilInView();
  const question = copy && {
    title: "Replace the file with this copy?",
    message: `The copy holds ${countOf(copy.episodes.length, "episode")}. The file that did not open is erased first, with any logs that are not in the copy.`,
    confirmLabel: "Erase and restore",
    requiredWord: "ERASE",
  };
  if (!copy || !(await confirm(question))) return;
  const onProgress = task.step("Restoring…", 0, 100);
  async function fillNewFile() {
    await deleteFile();
    const repository = await openRepository();
    await repository.history.restore(copy, onProgress).finally(repository.close);
  }
  // By the end the error screen has gone, and could show no failure.
  showToast(await reopenAfter(fillNewFile).then(() => RESTORED, explainFailure));
}
