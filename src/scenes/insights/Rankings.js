import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { formatAverage } from "@/entities/insights/figures";
import { countOf, formatCount } from "@/entities/text/text";

function RankRow({ testID, name, part, whole, percent, note, onPress }) {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      testID={testID}
      accessible
      className="min-h-11 justify-center gap-1"
      {...(onPress && { onPress, accessibilityHint: "Lists its episodes" })}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text isStrong className="shrink">
          {name}
        </Text>
        <Text>{`${formatCount(part)} of ${formatCount(whole)}, ${percent}%`}</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-tint">
        <View className="h-2 rounded-full bg-action" style={{ width: `${percent}%` }} />
      </View>
      {note && <Hint>{note}</Hint>}
    </Row>
  );
}

export const TopTriggers = ({ triggers, episodeCount, onOpen }) => (
  <Card title="Top triggers" hint="Out of the episodes in this range. Tap one for its episodes.">
    {triggers.map(({ id, name, count, percent }) => (
      <RankRow
        key={id}
        testID="top-trigger"
        name={name}
        part={count}
        whole={episodeCount}
        percent={percent}
        onPress={() => onOpen(id)}
      />
    ))}
    {triggers.length === 0 && <Text tone="muted">No triggers were chosen in this range.</Text>}
  </Card>
);

export const TechniqueEffects = ({ effects }) => (
  <Card title="What helped" hint="Times you marked it as helping, out of the times you used it.">
    {effects.map(({ id, name, helped, used, percent, feelingAfter }) => (
      <RankRow
        key={id}
        testID={`effect-${id}`}
        name={name}
        part={helped}
        whole={used}
        percent={percent}
        note={feelingAfter && `Average feeling after: ${formatAverage(feelingAfter)}. Lower is calmer.`}
      />
    ))}
    {effects.length === 0 && <Text tone="muted">A technique is listed once you have used it twice.</Text>}
  </Card>
);

export const EarlySigns = ({ signs }) => (
  <Card title="Early signs" hint="What you noticed as anger built.">
    {signs.map(({ id, name, count }) => (
      <View key={id} testID="early-sign" accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{name}</Text>
        <Text tone="muted">{countOf(count, "time")}</Text>
      </View>
    ))}
  </Card>
);
