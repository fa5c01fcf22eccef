import { create } from "zustand";

// The settings row, which is empty until it has been read. So a phone that was set to stay still never buzzes.
export const useSettings = create(() => ({}));

export const loadSettings = async (repository) => useSettings.setState(await repository.settings.get());

export const saveSettings = async (repository, change) =>
  useSettings.setState(await repository.settings.update(change));
