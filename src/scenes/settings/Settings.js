import { Section } from "@/components/base/Card";
import { Hint } from "@/components/base/Text";
import { Disclaimer } from "@/components/records/Disclaimer";
import { Screen } from "@/components/screen/Screen";
import { useAllTags } from "@/stores/tags";
import { DataSection } from "./DataSection";
import { Preferences } from "./Preferences";
import { TagList } from "./TagList";

export function Settings() {
  const tags = useAllTags();
  return (
    // A footer docks SOS beside it, clear of the buttons in the rows.
    <Screen
      testID="settings"
      title="Settings"
      hasBack
      footer={<Hint size="caption">Changes are kept as you make them.</Hint>}
    >
      <Preferences />

      {Object.entries(tags).map(([kind, list]) => (
        <TagList key={kind} kind={kind} tags={list} />
      ))}
      <DataSection />
      <Section title="Disclaimer">
        <Disclaimer />
      </Section>
    </Screen>
  );
}
