import { useCallback, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { Text } from "@/components/Text";
import { buildInsights, MIN_EPISODES, rangeOf } from "@/entities/insights";
import { KINDS } from "@/entities/tag";
import { useQuery } from "@/hooks/useQuery";
import { useToday } from "@/stores/device";
import { AverageChart } from "./AverageChart";
import { FrequencyChart } from "./FrequencyChart";
import { EarlySigns, TechniqueEffects, TopTriggers } from "./Rankings";

const TOPICS = ["episodes", "sessions", ...KINDS];

const RANGES = [
  { value: 4, label: "4 weeks", testID: "range-4" },
  { value: 12, label: "12 weeks", testID: "range-12" },
  { value: null, label: "All time", testID: "range-all" },
];

function Findings({ episodeCount, weeks, topTriggers, signs, effects }) {
  if (episodeCount < MIN_EPISODES) {
    return (
      <Card>
        <Text tone="muted">Log a few more episodes to see patterns.</Text>
      </Card>
    );
  }
  return (
    <>
      <FrequencyChart weeks={weeks} />
      <AverageChart weeks={weeks} />
      <TopTriggers triggers={topTriggers} episodeCount={episodeCount} />
      <TechniqueEffects effects={effects} />
      {signs.length > 0 && <EarlySigns signs={signs} />}
    </>
  );
}

export function Insights() {
  const [weekCount, setWeekCount] = useState(RANGES[0].value);
  const today = useToday();
  const loadInsights = useCallback(
    async (repository) => {
      const range = rangeOf(weekCount, today);
      return { weekCount, ...buildInsights(await repository.tally(range), range, today) };
    },
    [weekCount, today],
  );
  const insights = useQuery(TOPICS, loadInsights);

  return (
    <Screen title="Insights">
      <View className="gap-4">
        <Segments label="Range" options={RANGES} value={weekCount} onChange={setWeekCount} />
        {/* One range's figures never stand under another's name. */}
        {insights?.weekCount === weekCount && <Findings {...insights} />}
      </View>
    </Screen>
  );
}
