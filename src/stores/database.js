import { create } from "zustand";
import { reasonFor, StorageFault } from "@/entities/fault";
import { deleteFile } from "@/services/database/file";
import { openRepository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { watchLeaving } from "@/services/presence";
import { expectFirstLaunch, loadSettings } from "./settings";
import { followTags } from "./tags";

// `status` is "opening", "ready" or "failed", and `failure` is the reason for the last.
// `generation` counts the times that the stored data was replaced as a whole.
export const useDatabase = create(() => ({ status: "opening", failure: null, repository: null, generation: 0 }));

let opening = null;

// Damage that the check at launch did not see leads to Repair too.
const noticeDamage = (error) =>
  reasonFor(error) === "damaged" && useDatabase.setState({ status: "failed", failure: "damaged" });

async function open() {
  try {
    const repository = await openRepository({ onFault: noticeDamage, onEmpty: expectFirstLaunch });
    useDatabase.setState({ repository });
    await Promise.all([loadSettings(repository), followTags(repository)]);
    useDatabase.setState({ status: "ready", failure: null });
    repository.finishErasing().catch(logFault);
    return repository;
  } catch (error) {
    useDatabase.setState({ status: "failed", failure: reasonFor(error) ?? "unreadable" });
    throw error;
  }
}

// Everyone shares one attempt, because two opens at once fail.
export const getRepository = () => (opening ??= open());

// For the writes that the app makes unasked, which must leave a damaged file alone.
export async function getSoundRepository() {
  const repository = await getRepository();
  if (useDatabase.getState().status === "failed") throw new StorageFault("damaged");
  return repository;
}

// The outcome is in the store, so the promise never rejects.
export const openDatabase = () => getRepository().catch(logFault);

// Remounts the tabs, so that none keeps a row, a figure or a filter of the data that has gone.
export const forgetData = () => useDatabase.setState(({ generation }) => ({ generation: generation + 1 }));

// Closes the file, lets `change()` work on it, and opens what is there then, whether or not the change succeeded.
export async function reopenAfter(change) {
  const { repository } = useDatabase.getState();
  useDatabase.setState({ status: "opening", repository: null });
  const changing = Promise.resolve(repository?.close().catch(logFault)).then(change);
  opening = changing.then(open, open);
  await openDatabase();
  forgetData();
  return changing;
}

export const retryOpening = () => reopenAfter(() => {});

export const startAgain = () => reopenAfter(deleteFile);

// Nobody is waiting for a screen then. A scrub that fails is still owed the next time.
export const scrubOnLeaving = () =>
  watchLeaving(() =>
    getSoundRepository()
      .then((repository) => repository.scrub())
      .catch(logFault),
  );
