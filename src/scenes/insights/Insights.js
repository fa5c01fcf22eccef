import { useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { EmptyCard } from "@/components/base/EmptyCard";
import { RowCard } from "@/components/base/Rows";
import { Segments } from "@/components/inputs/Segments";
import { SummaryRow } from "@/components/records/SummaryRow";
import { Screen } from "@/components/screen/Screen";
import { KINDS } from "@/entities/episode/tag";
import { buildInsights, MIN_EPISODES } from "@/entities/insights/insights";
import { rangeOf, RANGES } from "@/entities/insights/range";
import { useQuery } from "@/hooks/useQuery";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useToday } from "@/stores/device";
import { FrequencyChart } from "./FrequencyChart";
import { IntensityChart } from "./IntensityChart";
import { Counts, TopTriggers, WhatHelped } from "./Rankings";
import { Totals } from "./Totals";
import { useWeekAxis } from "./useWeekAxis";
import { When } from "./When";

const TOPICS = ["episodes", "sessions", ...KINDS];

const OPTIONS = RANGES.map((range) => ({ ...range, testID: `range-${range.value}` }));

const TooFew = ({ fullRange, onChoose }) => (
  <EmptyCard plant="olive" message="Log a few more episodes to see patterns.">
    {fullRange && (
      <Button
        testID="wider-range"
        label={`Show ${fullRange.label.toLowerCase()}`}
        variant="outline"
        shouldGuardNextTap
        onPress={() => onChoose(fullRange.value)}
      />
    )}
  </EmptyCard>
);

function Charts({ weeks, today, onOpen }) {
  const axis = useWeekAxis(weeks, today);
  return (
    <>
      <FrequencyChart weeks={weeks} axis={axis} onOpen={onOpen} />
      <IntensityChart weeks={weeks} axis={axis} onOpen={onOpen} />
    </>
  );
}

function Findings({ insights, onCardView }) {
  const { range, dates, weeks, triggers, reactions, signs, helpfulness, finishedCount, when } = insights;
  const navigation = useNavigation();
  const openHistory = (filter) => navigation.navigate(Routes.history, { filter });
  const cards = {
    totals: <Totals insights={insights} />,
    charts: <Charts key={range.value} weeks={weeks} today={range.today} onOpen={openHistory} />,
    triggers: (
      <TopTriggers
        triggers={triggers}
        onOpen={(id) => openHistory({ ...(!range.isOpen && dates), triggerIds: [id] })}
      />
    ),
    helpfulness: <WhatHelped helpfulness={helpfulness} finishedCount={finishedCount} />,
    reactions: reactions.length > 0 && <Counts title="How you reacted" rowTestID="reaction-row" rows={reactions} />,
    signs: signs.length > 0 && <Counts title="Your most common early signs" rowTestID="early-sign" rows={signs} />,
    when: <When grid={when} />,
  };
  return Object.entries(cards).map(
    ([name, card]) =>
      card && (
        <View key={name} ref={(view) => onCardView(name, view)} collapsable={false} className="gap-3">
          {card}
        </View>
      ),
  );
}

export function Insights() {
  const [chosen, setChosen] = useState(RANGES[0].value);
  const today = useToday();
  const loadInsights = useCallback(async () => {
    const range = rangeOf(chosen, today);
    return buildInsights(await repository.tally(range), range);
  }, [chosen, today]);
  const insights = useQuery(TOPICS, loadInsights);
  // One range's figures never show under another's name. They keep their room meanwhile.
  const isStale = insights?.range.value !== chosen;

  const body = useRef(null);
  const cardViews = useRef({});
  const returnToPlace = useRef(null);
  function choose(value) {
    returnToPlace.current = body.current.markPlace(cardViews.current);
    setChosen(value);
  }
  useLayoutEffect(() => {
    if (!isStale) returnToPlace.current?.();
  }, [isStale]);

  return (
    // With the ranges pinned, SOS docks beside them and covers no figure.
    <Screen
      title="Insights"
      bodyRef={body}
      footer={
        <View className="flex-row">
          <Segments label="Range" isFullWidth isPinned options={OPTIONS} value={chosen} onChange={choose} />
        </View>
      }
    >
      {insights && (
        <View className={`gap-3 ${isStale ? "opacity-0 web:invisible" : "opacity-100"}`}>
          {insights.totals.count < MIN_EPISODES ? (
            <TooFew fullRange={insights.fullRange} onChoose={choose} />
          ) : (
            <Findings insights={insights} onCardView={(name, view) => void (cardViews.current[name] = view)} />
          )}
          {insights.totals.count > 0 && (
            <RowCard>
              <SummaryRow range={chosen} />
            </RowCard>
          )}
        </View>
      )}
    </Screen>
  );
}
