import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToast } from "@/stores/toast";

export function Toast(props) {
  const latest = useToast((state) => state.message);
  const message = useIsFocused() ? latest : null;
  useAnnouncement(message);
  return (
    <View role="status" aria-live="polite" pointerEvents="none" collapsable={false} {...props}>
      {message && (
        <View className="mb-2 rounded-control bg-ink px-4 py-3">
          <Text tone="page">{message}</Text>
        </View>
      )}
    </View>
  );
}
