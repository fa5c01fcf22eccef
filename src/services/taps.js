// Android and browsers take a whole pattern, which no busy moment can then drop a tap from.
import { Platform, Vibration } from "react-native";

// Long enough for a cheap motor to spin up.
const TAP_MS = 70;
// Android takes a vibration of up to a second for touch feedback, and drops it if that is switched off.
const SHORTEST_PATTERN_MS = 1100;

// Android's patterns begin with a pause, and a browser's with a tap.
const LEAD_IN = Platform.OS === "android" ? [0] : [];

let endsAt = 0;

export function playTaps(gaps) {
  const length = gaps.reduce((sum, gap) => sum + gap, TAP_MS);
  const pattern = [...gaps.flatMap((gap) => [TAP_MS, gap - TAP_MS]), TAP_MS, Math.max(0, SHORTEST_PATTERN_MS - length)];
  endsAt = performance.now() + length;
  Vibration.vibrate([...LEAD_IN, ...pattern]);
}

export function stopTaps() {
  if (performance.now() < endsAt) Vibration.cancel();
  endsAt = 0;
}
