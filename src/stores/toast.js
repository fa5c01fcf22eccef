import { create } from "zustand";

const SHOWN_FOR_MS = 6000;

export const useToast = create(() => ({ message: null }));

let hiding;

export const hideToast = () => useToast.setState({ message: null });

export function showToast(message) {
  clearTimeout(hiding);
  useToast.setState({ message });
  hiding = setTimeout(hideToast, SHOWN_FOR_MS);
}
