import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

// VoiceOver has no live regions.
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
