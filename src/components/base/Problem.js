import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Problem({ message, className = "" }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className={`flex-row items-center gap-2 rounded-control bg-cautionTint px-3 py-2 ${className}`}
    >
      <Icon name="info" tone="caution" size={20} />
      <Text tone="caution" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
