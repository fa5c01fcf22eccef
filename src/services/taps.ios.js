// iOS takes one tap at a time.
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

let nextTap;

export const stopTaps = () => clearTimeout(nextTap);

// Each gap counts from the tap before it, so a stall can stretch a rhythm, but never bunch it or drop a tap.
export function playTaps([gap, ...laterGaps]) {
  stopTaps();
  // A device without haptics rejects.
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
  if (gap !== undefined) nextTap = setTimeout(playTaps, gap, laterGaps);
}
