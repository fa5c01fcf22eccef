import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Hint, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatDuration } from "@/entities/duration";
import { isTimed } from "@/entities/technique";
import { useCellStyle } from "@/hooks/useCellStyle";

// Three across and two across, which keeps all seven within a thumb's reach.
const SHAPES = {
  quick: { width: 88, iconSize: 30, frame: "gap-1 border-tint bg-tint px-1 py-3", words: "text-center" },
  guided: { width: 136, iconSize: 22, frame: "flex-row gap-2 border-line bg-card px-3 py-2", words: "" },
};

export function TechniqueTile({ technique, onPress }) {
  const { id, name, group, icon, summary, durationSec } = technique;
  const { width, iconSize, frame, words } = SHAPES[group];
  const length = `${isTimed(technique) ? "" : "about "}${formatDuration(durationSec)}`;
  return (
    <Touchable
      testID={`technique-${id}`}
      aria-label={`${name}, ${length}`}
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
        <Hint className={words}>{length}</Hint>
      </View>
    </Touchable>
  );
}
