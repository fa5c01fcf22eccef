import { logFault } from "@/services/logFault";
import { watchLeaving } from "@/services/presence";
import { stopAll } from "@/services/stopAll";

const AUTOSAVE_DELAY_MS = 250;
const RETRY_DELAY_MS = 2000;

// Calls `write()` soon after a change to a store that leaves `isDue(state)` true, and at once when the app is left.
// It tries less often while the state has an `autosaveFailure`. The function that it returns writes once more, and stops.
export function startAutosave(store, isDue, write) {
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    if (isDue(store.getState())) write().catch(logFault);
  }

  // The timer is not restarted by later changes, so steady typing is stored as it goes.
  function schedule(state) {
    if (isDue(state)) timer ??= setTimeout(flush, state.autosaveFailure ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS);
  }

  schedule(store.getState());
  return stopAll([store.subscribe(schedule), watchLeaving(flush), flush]);
}
