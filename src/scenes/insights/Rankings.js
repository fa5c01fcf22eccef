import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { HIGH_LEVEL } from "@/entities/episode/intensity";
import { formatAverage } from "@/entities/insights/figures";
import { describeHelp } from "@/entities/insights/helpfulness";
import { describeLevels } from "@/entities/insights/insights";
import { countOf, formatCount, withCapital } from "@/entities/text/text";

const TOP_TRIGGER_COUNT = 5;
const ONLY_TICKED = "This counts only the times you ticked a technique in an episode.";

const NameAndFigure = ({ name, figure, isStrong, ...props }) => (
  <View className="flex-row flex-wrap justify-between gap-x-3" {...props}>
    <Text isStrong={isStrong} className="shrink">
      {name}
    </Text>
    <Text className="shrink">{figure}</Text>
  </View>
);

const Share = ({ percent }) => (
  <View className="h-2 overflow-hidden rounded-full bg-tint">
    <View className="h-2 rounded-full bg-action" style={{ width: `${percent}%` }} />
  </View>
);

const TriggerRow = ({ trigger, onPress }) => (
  <Touchable
    testID="top-trigger"
    accessibilityHint="Lists its episodes"
    className="gap-1"
    shouldGuardNextTap
    onPress={onPress}
  >
    <NameAndFigure isStrong name={trigger.name} figure={`${countOf(trigger.count, "episode")}, ${trigger.percent}%`} />
    <Share percent={trigger.percent} />
    <View className="flex-row items-center">
      <Hint className="flex-1">{withCapital(describeLevels(trigger))}</Hint>
      <Icon name="forward" tone="muted" size={16} />
    </View>
  </Touchable>
);

export function TopTriggers({ triggers, onOpen }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card title="Top triggers">
      {triggers.slice(0, isExpanded ? undefined : TOP_TRIGGER_COUNT).map((trigger) => (
        <TriggerRow key={trigger.id} trigger={trigger} onPress={() => onOpen(trigger.id)} />
      ))}
      {triggers.length === 0 && <Text tone="muted">No triggers logged in these weeks.</Text>}
      {triggers.length > TOP_TRIGGER_COUNT && (
        <Button
          testID="all-triggers"
          label={isExpanded ? "Show the top 5" : `Show all ${triggers.length} triggers`}
          variant="text"
          isSmall
          shouldGuardNextTap
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function TechniqueRow({ technique }) {
  const { id, name, percent, whenHigh, feelingAfter } = technique;
  return (
    <View testID={`effect-${id}`} accessible className="gap-1">
      <NameAndFigure isStrong name={name} figure={`${percent}%`} />
      <Share percent={percent} />
      <View>
        <Hint>
          {describeHelp(technique)}
          {whenHigh && `. At ${HIGH_LEVEL} or more: ${formatCount(whenHigh.helped)} of ${formatCount(whenHigh.used)}`}
        </Hint>
        {feelingAfter && <Hint>{`Anger afterwards: ${formatAverage(feelingAfter)} out of 10`}</Hint>}
      </View>
    </View>
  );
}

export const WhatHelped = ({ helpfulness, finishedCount }) => (
  <Card
    title="What helped"
    hint={`${ONLY_TICKED}${helpfulness.some(({ feelingAfter }) => feelingAfter) ? " For anger afterwards, lower is calmer." : ""}`}
  >
    {helpfulness.map((technique) => (
      <TechniqueRow key={technique.id} technique={technique} />
    ))}
    {helpfulness.length === 0 && <Text tone="muted">A technique appears here once you&apos;ve used it twice.</Text>}
    {finishedCount > 0 && (
      <View className="border-t border-line pt-3">
        <Text
          testID="finished-count"
          size="compact"
        >{`You finished ${countOf(finishedCount, "exercise")}, logged or not.`}</Text>
      </View>
    )}
  </Card>
);

// Early signs or reactions. A row with a `countBefore` shows that too.
export const Counts = ({ title, rowTestID, rows }) => (
  <Card title={title}>
    {rows.map(({ id, name, count, countBefore = null }) => (
      <NameAndFigure
        key={id}
        testID={rowTestID}
        accessible
        name={name}
        figure={
          <>
            {countOf(count, "time")}
            {countBefore !== null && <Text tone="muted">{`, ${formatCount(countBefore)} before`}</Text>}
          </>
        }
      />
    ))}
  </Card>
);
