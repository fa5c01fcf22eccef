import { create } from "zustand";
import { withChange } from "@/entities/settings";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";

// The settings row. It has no defaults while it is being read, or a phone with haptics off could vibrate at launch.
// `unstored` is the part of it that `remember` has not yet got into the database.
export const useSettings = create(() => ({}));

// Takes effect only once it is stored. Whatever was still unstored goes along with it.
export async function saveSettings(change) {
  const { unstored } = useSettings.getState();
  await repository.settings.update(withChange(unstored ?? {}, change));
  useSettings.setState((settings) => ({
    ...withChange(settings, change),
    unstored: settings.unstored === unstored ? null : settings.unstored,
  }));
}

const storeQuietly = () => saveSettings({}).catch(logFault);

// For a choice made during an exercise. It takes effect at once, and is stored when the database allows.
export function remember(change) {
  useSettings.setState((settings) => ({
    ...withChange(settings, change),
    unstored: withChange(settings.unstored ?? {}, change),
  }));
  return storeQuietly();
}

// A choice that was made while the database was opening, or broken, is later than what is stored.
export async function loadSettings() {
  const stored = await repository.settings.get();
  const { unstored } = useSettings.getState();
  useSettings.setState(withChange(stored, unstored ?? {}));
  if (unstored) storeQuietly();
}

// Lets the notice show while a new file is still being set up.
export const expectFirstLaunch = () => useSettings.setState({ theme: "system", disclaimerAcknowledged: false });

export const forgetPlan = () => useSettings.setState({ plan: null, planDraft: null });
