import { create } from "zustand";
import { reasonFor } from "@/entities/errors/fault";
import { removeSpare } from "@/services/database/recovery/replace";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { watchBackground } from "@/services/presence";
import { expectFirstLaunch, loadSettings } from "./settings";
import { loadTags } from "./tags";

// `status` is "opening", "ready" or "failed", and `failure` is the reason for the last.
// `generation` counts the times that the stored data was replaced as a whole.
export const useDatabase = create(() => ({ status: "opening", failure: null, generation: 0 }));

const fail = (failure) => useDatabase.setState({ status: "failed", failure });

// A later read or write can meet damage that the check at launch missed. That leads to the error screen too.
repository.subscribe(["damage"], () => fail("damaged"));

// The outcome is in the store, so the promise never rejects.
export async function openDatabase() {
  useDatabase.setState({ status: "opening" });
  try {
    await Promise.all([repository.open(expectFirstLaunch), loadSettings(), loadTags()]);
    useDatabase.setState({ status: "ready", failure: null });
  } catch (error) {
    logFault(error);
    return fail(reasonFor(error) ?? "unreadable");
  }
  // Finishes a repair or an Erase during which the app was killed.
  Promise.all([removeSpare(), repository.finishErasing()]).catch(logFault);
}

// Remounts the tabs, so that none keeps a row, a figure or a filter of the data that has gone.
export const forgetData = () => useDatabase.setState(({ generation }) => ({ generation: generation + 1 }));

// A scrub rebuilds the file and holds up every query meanwhile, so it waits until the app is out of sight.
// One that fails is tried again the next time.
export const scrubOnLeaving = () => watchBackground(() => repository.scrub().catch(logFault));
