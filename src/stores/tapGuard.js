import { create } from "zustand";

// The second half of a double tap comes within the first of these. A shaking hand's can take up to the second.
export const DOUBLE_TAP_MS = 350;
export const LATE_TAP_MS = 1000;

export const useTapGuard = create(() => ({ expectsDoubleTap: false, expectsLateTap: false }));

let timers = [];

// Called whenever something new comes under the finger, so that a second tap lands on nothing (see TapGuard).
export function guardNextTap() {
  useTapGuard.setState({ expectsDoubleTap: true, expectsLateTap: true });
  timers.forEach(clearTimeout);
  timers = [
    setTimeout(() => useTapGuard.setState({ expectsDoubleTap: false }), DOUBLE_TAP_MS),
    setTimeout(() => useTapGuard.setState({ expectsLateTap: false }), LATE_TAP_MS),
  ];
}
