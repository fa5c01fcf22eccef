import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "./Text";

// Text that a screen reader says when it changes. Android takes a live region on a View, but not on a Text.
export function LiveText({ children, className, ...props }) {
  useAnnouncement(children, { isQuietAtFirst: true });
  return (
    <View aria-live="polite" collapsable={false} className={className}>
      <Text {...props}>{children}</Text>
    </View>
  );
}
