import { removeLeftoverFiles } from "./files";
import { logFault } from "./logFault";

// Long enough for the first screen to be drawn before the file libraries are loaded.
const AFTER_LAUNCH_MS = 2000;

// An app that was killed while sharing or restoring leaves a file with the user's text in its cache.
export function removeLeftoverFilesSoon() {
  const timer = setTimeout(() => Promise.resolve().then(removeLeftoverFiles).catch(logFault), AFTER_LAUNCH_MS);
  return () => clearTimeout(timer);
}
