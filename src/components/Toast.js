import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToast } from "@/stores/toast";
import { Text } from "./Text";

export function Toast() {
  const latest = useToast((state) => state.message);
  const message = useIsFocused() ? latest : null;
  useAnnouncement(message);
  return (
    <View role="status" aria-live="polite" pointerEvents="none" className="absolute left-4 right-4 top-2 items-center">
      {message && (
        <View className="rounded-control bg-action px-4 py-3">
          <Text tone="onAction">{message}</Text>
        </View>
      )}
    </View>
  );
}
