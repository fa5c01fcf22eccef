import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { rhythmOf } from "@/entities/rhythm";

const STALE_AFTER_MS = 300;

let nextTap;

// A device without haptics rejects, and that is not worth a word.
const ignore = () => {};

export const playTick = () => selectionAsync().catch(ignore);

export const stopRhythm = () => clearTimeout(nextTap);

// Each gap counts from the tap before it, so a stall can stretch a rhythm but never bunch it.
function tapThrough([gap, ...laterGaps]) {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(ignore);
  if (gap === undefined) return;
  const expiresAt = performance.now() + gap + STALE_AFTER_MS;
  nextTap = setTimeout(() => performance.now() < expiresAt && tapThrough(laterGaps), gap);
}

export function playRhythm(phase) {
  stopRhythm();
  tapThrough(rhythmOf(phase).gaps);
}
