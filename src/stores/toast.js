import { create } from "zustand";

const SHOWN_FOR_MS = 6000;

export const useToast = create(() => ({ message: null }));

let hiding;

export function showToast(message) {
  clearTimeout(hiding);
  useToast.setState({ message });
  hiding = setTimeout(() => useToast.setState({ message: null }), SHOWN_FOR_MS);
}
