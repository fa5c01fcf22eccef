import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Hint, Text } from "./Text";

// Whatever follows the message's first line is detail, and is set smaller.
export function Problem({ message, isPinned, className = "" }) {
  useAnnouncement(message);
  if (!message) return null;
  const [headline, ...detail] = message.split("\n");
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className={`flex-row items-center gap-2 rounded-control bg-cautionTint px-3 py-2 ${className}`}
    >
      <Icon name="info" tone="caution" size={20} />
      <View className="flex-1">
        <Text tone="caution" size={isPinned ? "caption" : "body"}>
          {headline}
        </Text>
        {detail.length > 0 && <Hint tone="caution">{detail.join(" ")}</Hint>}
      </View>
    </View>
  );
}
