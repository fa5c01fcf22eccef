import { AccessibilityInfo } from "react-native";

export function watchScreenReader(listener) {
  AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
  return () => subscription.remove();
}
