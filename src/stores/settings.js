import { create } from "zustand";
import { withChange } from "@/entities/settings";

// The settings row, which is empty until it has been read. So a phone that was set to stay still never buzzes.
export const useSettings = create(() => ({}));

export const applySettings = (change) => useSettings.setState((settings) => withChange(settings, change));

export const loadSettings = async (repository) => useSettings.setState(await repository.settings.get());

// Lets the notice show while a new file is still being set up.
export const expectFirstLaunch = () => useSettings.setState({ theme: "system", disclaimerAcknowledged: false });

// Takes effect only once it is stored.
export async function saveSettings(repository, change) {
  await repository.settings.update(change);
  applySettings(change);
}
