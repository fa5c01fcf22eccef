import { AppState } from "react-native";

export function watchWindowBlur(listener) {
  const subscription = AppState.addEventListener("blur", listener);
  return () => subscription.remove();
}
