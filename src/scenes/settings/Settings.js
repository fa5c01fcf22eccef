import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Disclaimer } from "@/components/Disclaimer";
import { Screen } from "@/components/Screen";
import { useAllTags } from "@/stores/tags";
import { DataSection } from "./DataSection";
import { Preferences } from "./Preferences";
import { TagList } from "./TagList";

export function Settings({ navigation }) {
  const tags = useAllTags();
  return (
    // A pinned action docks SOS beside it, clear of the buttons in the rows.
    <Screen
      testID="settings"
      title="Settings"
      hasBack
      footer={<Button label="Close" variant="outline" isLarge onPress={() => navigation.goBack()} />}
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
