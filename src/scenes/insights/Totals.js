import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { Hint, Text } from "@/components/base/Text";
import { describeDates, headlineFigures } from "@/entities/insights/insights";
import { useCellStyle } from "@/hooks/useCellStyle";

export function Totals({ insights }) {
  const cell = useCellStyle(72);
  return (
    <Card testID="totals">
      <View className="flex-row flex-wrap gap-2">
        {headlineFigures(insights).map(({ label, now, before }, index) => (
          <View key={label} accessible style={cell}>
            <Hint>{label}</Hint>
            <Text size="cue" isStrong className="-my-1">
              {now}
            </Text>
            {before && <Hint testID={index === 0 ? "earlier-count" : undefined}>{`${before} before`}</Hint>}
          </View>
        ))}
      </View>
      <Hint>{describeDates(insights, insights.range.isOpen ? "d MMM yyyy" : "d MMM")}</Hint>
    </Card>
  );
}
