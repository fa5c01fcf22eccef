import { AppState } from "react-native";
import { watchWindowBlur } from "./windowBlur";

function watchAppState(shouldReport, listener) {
  const subscription = AppState.addEventListener("change", (state) => shouldReport(state) && listener());
  return () => subscription.remove();
}

export const watchReturn = (listener) => watchAppState((state) => state === "active", listener);

// Every way of leaving: the background, a call or the app switcher on iOS, a hidden tab, Android's shade.
export function watchLeaving(listener) {
  const stops = [watchAppState((state) => state !== "active", listener), watchWindowBlur(listener)];
  return () => stops.forEach((stop) => stop());
}
