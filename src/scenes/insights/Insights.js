import { useCallback, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { EmptyCard } from "@/components/base/EmptyCard";
import { Text } from "@/components/base/Text";
import { Segments } from "@/components/inputs/Segments";
import { Screen } from "@/components/screen/Screen";
import { KINDS } from "@/entities/episode/tag";
import { buildInsights, describeComparison, MIN_EPISODES, rangeOf, RANGES } from "@/entities/insights/insights";
import { useQuery } from "@/hooks/useQuery";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useToday } from "@/stores/device";
import { AverageChart } from "./AverageChart";
import { FrequencyChart } from "./FrequencyChart";
import { EarlySigns, TechniqueEffects, TopTriggers } from "./Rankings";
import { useWeekAxis } from "./useWeekAxis";
import { When } from "./When";

const TOPICS = ["episodes", "sessions", ...KINDS];

const OPTIONS = RANGES.map((range) => ({ ...range, testID: `range-${range.value ?? "all"}` }));

const TooFew = ({ fullRange, onChoose }) => (
  <EmptyCard plant="olive" message="Log a few more episodes to see patterns.">
    {fullRange && (
      <Button
        testID="wider-range"
        label={`See your older logs in ${fullRange.label}`}
        variant="outline"
        shouldGuardNextTap
        onPress={() => onChoose(fullRange.value)}
      />
    )}
  </EmptyCard>
);

function Findings({ insights, onOpen }) {
  const { weekCount, range, episodeCount, weeks, comparison, topTriggers, signs, effects, when } = insights;
  const axis = useWeekAxis(weeks);
  const days = range.isOpen ? {} : { from: range.from, to: range.to };
  return (
    <View className="gap-3">
      {comparison && <Text testID="comparison">{describeComparison(comparison, weekCount)}</Text>}
      <FrequencyChart weeks={weeks} axis={axis} onOpen={onOpen} />
      <AverageChart weeks={weeks} axis={axis} onOpen={onOpen} />
      <TopTriggers
        triggers={topTriggers}
        episodeCount={episodeCount}
        onOpen={(id) => onOpen({ ...days, triggerIds: [id] })}
      />
      <TechniqueEffects effects={effects} />
      {signs.length > 0 && <EarlySigns signs={signs} />}
      <When grid={when} />
    </View>
  );
}

export function Insights({ navigation }) {
  const [weekCount, setWeekCount] = useState(RANGES[0].value);
  const today = useToday();
  const loadInsights = useCallback(async () => {
    const range = rangeOf(weekCount, today);
    return { weekCount, range, ...buildInsights(await repository.tally(range), range, today) };
  }, [weekCount, today]);
  const insights = useQuery(TOPICS, loadInsights);
  // One range's figures never stand under another's name.
  const isCurrent = insights?.weekCount === weekCount;

  return (
    // With the ranges pinned, SOS docks beside them and covers no figure.
    <Screen
      title="Insights"
      footer={
        <View className="flex-row">
          <Segments label="Range" isFullWidth isPinned options={OPTIONS} value={weekCount} onChange={setWeekCount} />
        </View>
      }
    >
      {isCurrent && insights.episodeCount < MIN_EPISODES && (
        <TooFew fullRange={insights.fullRange} onChoose={setWeekCount} />
      )}
      {isCurrent && insights.episodeCount >= MIN_EPISODES && (
        <Findings insights={insights} onOpen={(filter) => navigation.navigate(Routes.history, { filter })} />
      )}
    </Screen>
  );
}
