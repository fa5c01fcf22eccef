import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { FixedText, Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { isTimed, planFor } from "@/entities/exercise/technique";
import { buildTimeline } from "@/entities/exercise/timeline";
import { formatDuration } from "@/entities/time/duration";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useSettings } from "@/stores/settings";

const START_HERE = "Not sure? Start here";
const FRAMES = { quick: "border-tint bg-tint", guided: "border-line bg-card" };

const secondsOf = (technique, settings) =>
  isTimed(technique) ? buildTimeline(technique, planFor(technique, settings)).total / 1000 : technique.durationSec;

// `children(length)` fills it. The mark takes no room, so nothing moves when the database answers.
function Tile({ technique, isMarked, markTone, advice, children, ...props }) {
  const length = useSettings((settings) => formatDuration(secondsOf(technique, settings)));
  return (
    <Touchable
      testID={`technique-${technique.id}`}
      aria-label={[technique.name, advice, length, isMarked && "often helps you"].filter(Boolean).join(", ")}
      accessibilityHint={technique.summary}
      {...props}
    >
      {children(length)}
      {isMarked && (
        <FixedText testID="helps-most" fontSize={12} tone={markTone} className="absolute bottom-2 right-2">
          Often helps you
        </FixedText>
      )}
    </Touchable>
  );
}

export const TechniqueTile = ({ technique, ...props }) => (
  <Tile
    technique={technique}
    markTone="action"
    className={`min-h-16 max-w-full justify-between rounded-card border py-2 pl-3 pr-2 ${FRAMES[technique.group]}`}
    style={useCellStyle(136)}
    {...props}
  >
    {(length) => (
      <>
        <View className="flex-row gap-0.5">
          <Text size="compact" isStrong className="flex-1">
            {technique.name}
          </Text>
          <Icon name={technique.icon} tone="action" size={22} />
        </View>
        <Hint>{length}</Hint>
      </>
    )}
  </Tile>
);

export const EasyStartTile = ({ technique, ...props }) => (
  <Tile
    technique={technique}
    markTone="onAction"
    advice={START_HERE}
    className="min-h-24 flex-row items-center gap-3 rounded-card bg-action px-4 pb-6 pt-4"
    {...props}
  >
    {(length) => (
      <>
        <Icon name={technique.icon} tone="onAction" size={36} />
        <View className="flex-1">
          <Text size="header" tone="onAction" isStrong>
            {technique.name}
          </Text>
          <Text size="pinned" tone="onAction">{`${START_HERE}. ${length}`}</Text>
        </View>
      </>
    )}
  </Tile>
);
