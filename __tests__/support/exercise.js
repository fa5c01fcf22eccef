// Starts exercises, and feels their haptics on either platform, in ms from the start.
import { Vibration } from "react-native";
import nativeHaptics from "../../node_modules/expo-haptics/src/ExpoHaptics";
import { screen } from "@testing-library/react-native";
import { tap, wait } from "./phone";

let pulses;
let startedAt = 0;

const elapsed = () => performance.now() - startedAt;

export const feltPulses = () => pulses.filter((at) => at <= elapsed());

export const forgetPulses = () => (pulses = []);

export function restartStopwatch() {
  startedAt = performance.now();
  forgetPulses();
}

// Android's pattern is a pause, a pulse, a pause and so on. It replaces the one that is playing.
function playPattern(pattern) {
  pulses = feltPulses();
  pattern.reduce((at, length, index) => {
    if (index % 2) pulses.push(at);
    return at + length;
  }, elapsed());
}

export function breakMotor() {
  nativeHaptics.impactAsync.mockRejectedValue(new Error("No"));
  Vibration.vibrate.mockImplementation(() => {
    throw new Error("No");
  });
}

export async function begin(techniqueId) {
  await tap("sos");
  restartStopwatch();
  await tap(`technique-${techniqueId}`);
}

export const waitUntil = (ms) => wait(ms - elapsed());

export const label = () => screen.getByTestId("phase-label").props.children;

beforeEach(() => {
  restartStopwatch();
  nativeHaptics.impactAsync.mockImplementation(async () => pulses.push(elapsed()));
  jest.spyOn(Vibration, "vibrate").mockImplementation(playPattern);
  jest.spyOn(Vibration, "cancel").mockImplementation(() => playPattern([]));
});
