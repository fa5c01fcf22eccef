import { useCallback, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { LiveText } from "@/components/base/LiveText";
import { RowCard } from "@/components/base/Rows";
import { TapGuard } from "@/components/base/TapGuard";
import { Hint, Text } from "@/components/base/Text";
import { Segments } from "@/components/inputs/Segments";
import { Switch } from "@/components/inputs/Switch";
import { Screen } from "@/components/screen/Screen";
import { LAST_7_DAYS, rangeOf, RANGES } from "@/entities/insights/range";
import { nameDates } from "@/entities/time/calendar";
import { useFileTask } from "@/hooks/useFileTask";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";
import { useToday } from "@/stores/device";
import { shareSummary } from "./exports";

const TOPICS = ["episodes"];
const OPTIONS = [LAST_7_DAYS, ...RANGES].map((range) => ({ ...range, testID: `summary-${range.value}` }));

// Insights opens it on its own `params.range`.
export function Summary({ route }) {
  const [chosen, setChosen] = useState(route.params.range ?? RANGES[0].value);
  const [isPrivateIncluded, setIsPrivateIncluded] = useState(false);
  const { run, failure, dismiss, progress } = useFileTask();
  const today = useToday();
  const dates = useQuery(
    TOPICS,
    useCallback(() => repository.datesOf(rangeOf(chosen, today)), [chosen, today]),
  );

  function choose(value) {
    setChosen(value);
    dismiss();
  }

  const share = () => run((task) => shareSummary({ range: rangeOf(chosen, today), isPrivateIncluded }, task));

  return (
    <Screen
      testID="summary"
      title="Summary"
      hasBack
      failure={failure}
      footer={
        <Button
          testID="share-summary"
          label="Share the summary"
          isLarge
          isPinned
          shouldGuardNextTap
          busyLabel={progress}
          isBusy={progress !== null}
          onPress={share}
        />
      }
    >
      <Text>A PDF of your patterns and episodes, for a counsellor or a course.</Text>
      <Section title="Which dates?">
        <View className="flex-row">
          <Segments label="Dates" isFullWidth options={OPTIONS} value={chosen} onChange={choose} />
        </View>
        <LiveText testID="summary-dates" tone="muted">
          {dates ? nameDates(dates, "d MMM yyyy") : " "}
        </LiveText>
      </Section>
      {/* A late second tap on the row that leads here must not turn this on. */}
      <TapGuard stops="lateTaps" className="gap-3">
        <RowCard>
          <Switch
            testID="summary-notes"
            label="Include private details"
            hint="Your notes, reactions and plan"
            isOn={isPrivateIncluded}
            onChange={setIsPrivateIncluded}
          />
        </RowCard>
        <Hint>The file has no password. Share it carefully.</Hint>
      </TapGuard>
    </Screen>
  );
}
