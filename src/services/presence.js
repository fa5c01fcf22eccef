import { AppState } from "react-native";
import { stopAll } from "./stopAll";
import { watchWindowBlur } from "./windowBlur";

function watchAppState(shouldReport, listener) {
  const subscription = AppState.addEventListener("change", (state) => shouldReport(state) && listener());
  return () => subscription.remove();
}

export const watchReturn = (listener) => watchAppState((state) => state === "active", listener);

// The app is out of sight: another app is in front, the phone is locked, or the browser's tab is hidden.
export const watchBackground = (listener) => watchAppState((state) => state === "background", listener);

// The app is out of sight, or only covered: by a call or the app switcher on iOS, or on Android by the notification
// shade or any dialog, the app's own included.
export function watchLeaving(listener) {
  return stopAll([watchAppState((state) => state !== "active", listener), watchWindowBlur(listener)]);
}
