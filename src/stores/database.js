import { create } from "zustand";
import { openRepository } from "@/services/database/repository";
import { watchLeaving } from "@/services/presence";

// `status` is "opening", "ready" or "failed". `settings` caches the settings row once it has been read.
export const useDatabase = create(() => ({ status: "opening", failure: null, repository: null, settings: null }));

let opening = null;

async function open() {
  try {
    const repository = await openRepository();
    useDatabase.setState({ status: "ready", failure: null, repository, settings: await repository.settings.get() });
    return repository;
  } catch (error) {
    useDatabase.setState({ status: "failed", failure: error.reason ?? "unavailable" });
    throw error;
  }
}

// Everyone shares one attempt, because two opens at once fail.
export const getRepository = () => (opening ??= open());

// The outcome is in the store, so the promise never rejects.
export function openDatabase() {
  if (useDatabase.getState().status === "failed") {
    opening = null;
    useDatabase.setState({ status: "opening" });
  }
  return getRepository().catch(() => {});
}

// Nobody is waiting for a screen then. A scrub that fails is still owed the next time.
export const scrubOnLeaving = () =>
  watchLeaving(() =>
    useDatabase
      .getState()
      .repository?.scrub()
      .catch(() => {}),
  );

export async function updateSettings(change) {
  const repository = await getRepository();
  useDatabase.setState({ settings: await repository.settings.update(change) });
}
