import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

// VoiceOver has no live regions.
export function useAnnouncement(text, { isQuietAtFirst = false } = {}) {
  const known = useRef(isQuietAtFirst ? text : null);
  useEffect(() => {
    if (text && text !== known.current) AccessibilityInfo.announceForAccessibility(text);
    known.current = text;
  }, [text]);
}
