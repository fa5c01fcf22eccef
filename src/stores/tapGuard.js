import { create } from "zustand";

// The second half of a double tap comes within the first of these. A shaking hand's can take up to the second.
export const DOUBLE_TAP_MS = 350;
export const LATE_TAP_MS = 1000;

// Each is true while a second tap of that kind may still come (see TapGuard).
export const useTapGuard = create(() => ({ doubleTaps: false, lateTaps: false, tapsOnArrival: false }));

const timers = {};

function expectFor(kind, ms) {
  useTapGuard.setState({ [kind]: true });
  clearTimeout(timers[kind]);
  timers[kind] = setTimeout(() => useTapGuard.setState({ [kind]: false }), ms);
}

// Called whenever something new comes under the finger, so that a second tap lands on nothing.
export function guardNextTap() {
  expectFor("doubleTaps", DOUBLE_TAP_MS);
  expectFor("lateTaps", LATE_TAP_MS);
}

export function guardNewScreen() {
  guardNextTap();
  expectFor("tapsOnArrival", LATE_TAP_MS);
}
