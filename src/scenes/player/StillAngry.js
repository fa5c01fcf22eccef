import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { BreakButton } from "@/components/records/BreakButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const ADVICE = "Still angry? Wait before you reply or drive.";

// It always takes its room. So nothing moves when it appears, and Done is empty where the player's controls were.
export function StillAngry({ isShown }) {
  useAnnouncement(isShown && ADVICE);
  return (
    <View aria-live="polite" collapsable={false}>
      <View
        testID="still-angry"
        aria-hidden={!isShown}
        className={`min-h-20 flex-row items-center gap-2 rounded-card bg-tint py-3 pl-4 pr-3 ${isShown ? "opacity-100" : "opacity-0 web:invisible"}`}
      >
        <Text size="caption" className="flex-1">
          {ADVICE}
        </Text>
        <BreakButton disabled={!isShown} />
      </View>
    </View>
  );
}
