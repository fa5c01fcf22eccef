import { useStore } from "zustand";
import { Card } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { RowLabel } from "@/components/base/Rows";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { hasLine, suggestionsFrom, withLine } from "@/entities/break/plan";
import { describeHelp } from "@/entities/insights/helpfulness";
import { MIN_EPISODES, rankHabits } from "@/entities/insights/insights";
import { countOf } from "@/entities/text/text";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";

const TOPICS = ["episodes"];
const NONE = { signs: [], helps: [] };
const EXAMPLE =
  "My first sign is a tight jaw. When I notice it, I will say that I need a break, go outside and breathe slowly.";

// A failed read must not take the text field with it, so it only means no suggestions.
async function load() {
  const tallies = await repository.tallyHabits().catch(logFault);
  return tallies?.episodeCount >= MIN_EPISODES ? suggestionsFrom(rankHabits(tallies)) : NONE;
}

function Suggestion({ form, name, line, hint }) {
  const isAdded = useStore(form, ({ text }) => hasLine(text, line));
  return (
    <Touchable
      testID="plan-suggestion"
      aria-label={`${name}, ${hint}${isAdded ? ", added" : ""}`}
      accessibilityHint="Adds it to your plan"
      className="min-h-11 flex-row items-center gap-2"
      shouldGuardNextTap
      onPress={() => form.setText(withLine(form.getState().text, line))}
    >
      <RowLabel label={name} hint={hint} className="flex-1" />
      <Icon name={isAdded ? "check" : "plus"} tone="action" />
    </Touchable>
  );
}

const List = ({ form, title, items, hintFor }) =>
  items.length > 0 && (
    <Card title={title}>
      {items.map((item) => (
        <Suggestion key={item.id} form={form} name={item.name} line={item.line} hint={hintFor(item)} />
      ))}
    </Card>
  );

export function Suggestions({ form }) {
  const suggestions = useQuery(TOPICS, load);
  if (!suggestions) return null;
  const { signs, helps } = suggestions;
  if (signs.length + helps.length === 0) {
    return (
      <Card title="An example">
        <Text>{EXAMPLE}</Text>
      </Card>
    );
  }
  return (
    <>
      <List
        form={form}
        title="Your most common early signs"
        items={signs}
        hintFor={({ count }) => `In ${countOf(count, "episode")}`}
      />
      <List form={form} title="What has helped you most" items={helps} hintFor={describeHelp} />
    </>
  );
}
