// Android and browsers take a whole pattern, which no busy moment can then drop a pulse from.
import { Platform, Vibration } from "react-native";

// Long enough for a cheap motor to spin up.
const PULSE_MS = 70;
// Android takes a vibration of up to a second for touch feedback, and drops it if that is switched off.
const SHORTEST_PATTERN_MS = 1100;

// Android's patterns begin with a pause, and a browser's with a pulse.
const LEAD_IN = Platform.OS === "android" ? [0] : [];

let endsAt = 0;

export function vibrate(gaps) {
  const length = gaps.reduce((sum, gap) => sum + gap, PULSE_MS);
  const pattern = [
    ...gaps.flatMap((gap) => [PULSE_MS, gap - PULSE_MS]),
    PULSE_MS,
    Math.max(0, SHORTEST_PATTERN_MS - length),
  ];
  endsAt = performance.now() + length;
  Vibration.vibrate([...LEAD_IN, ...pattern]);
}

export function stopVibrating() {
  if (performance.now() < endsAt) Vibration.cancel();
  endsAt = 0;
}
