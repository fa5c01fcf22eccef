import { create } from "zustand";

export const DOUBLE_TAP_MS = 350;

export const useTapGuard = create(() => ({ isClosed: false }));

let reopening;

// For whenever something new comes under the finger: the second half of a double tap then lands on nothing.
export function guardNextTap() {
  useTapGuard.setState({ isClosed: true });
  clearTimeout(reopening);
  reopening = setTimeout(() => useTapGuard.setState({ isClosed: false }), DOUBLE_TAP_MS);
}
