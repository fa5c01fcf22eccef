import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Badge } from "@/components/inputs/Chip";
import { isTimed, planFor } from "@/entities/exercise/technique";
import { buildTimeline } from "@/entities/exercise/timeline";
import { formatDuration } from "@/entities/time/duration";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useSettings } from "@/stores/settings";

// Three across and two across, which keeps all seven within a thumb's reach.
const SHAPES = {
  quick: { width: 88, iconSize: 30, frame: "gap-1 border-tint bg-tint px-1 py-3", words: "text-center" },
  guided: { width: 136, iconSize: 22, frame: "flex-row gap-2 border-line bg-card px-3 py-2", words: "" },
};

const describeLength = (technique, settings) =>
  isTimed(technique)
    ? formatDuration(buildTimeline(technique, planFor(technique, settings)).total / 1000)
    : `about ${formatDuration(technique.durationSec)}`;

export function TechniqueTile({ technique, isMarked, onPress }) {
  const { id, name, group, icon, summary } = technique;
  const { width, iconSize, frame, words } = SHAPES[group];
  const length = useSettings((settings) => describeLength(technique, settings));
  return (
    <Touchable
      testID={`technique-${id}`}
      aria-label={`${name}, ${length}${isMarked ? ", helps most" : ""}`}
      accessibilityHint={summary}
      className={`min-h-18 max-w-full items-center rounded-card border ${frame}`}
      style={useCellStyle(width)}
      onPress={onPress}
    >
      <Icon name={icon} tone="action" size={iconSize} />
      <View className="shrink grow justify-center">
        <Text size="compact" isStrong className={words}>
          {name}
        </Text>
        <Hint numberOfLines={1} className={words}>
          {length}
        </Hint>
      </View>
      {isMarked && <Badge testID="helps-most">Helps most</Badge>}
    </Touchable>
  );
}
