import { logFault } from "@/services/logFault";
import { getSoundRepository } from "./database";
import { applySettings } from "./settings";

// A setting that is changed in the middle of an exercise. It takes effect at once, and is kept if the database allows.
export async function remember(change) {
  applySettings(change);
  try {
    const repository = await getSoundRepository();
    // If the database was still opening, the stored settings have just been read over it.
    applySettings(change);
    await repository.settings.update(change);
  } catch (error) {
    logFault(error);
  }
}
