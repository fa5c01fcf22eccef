// iOS takes one pulse at a time.
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

let nextPulse;

export const stopVibrating = () => clearTimeout(nextPulse);

// Each gap counts from the pulse before it, so a stall can stretch a rhythm, but never bunch it or drop a pulse.
export function vibrate([gap, ...laterGaps]) {
  stopVibrating();
  // A device without haptics rejects.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
  if (gap !== undefined) nextPulse = setTimeout(vibrate, gap, laterGaps);
}
