import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Disclaimer } from "@/components/Disclaimer";
import { Screen } from "@/components/Screen";
import { useTriggers } from "@/hooks/useTriggers";
import { EraseSection } from "./EraseSection";
import { Preferences } from "./Preferences";
import { TriggerList } from "./TriggerList";

export function Settings({ navigation }) {
  const triggers = useTriggers();
  return (
    // A pinned action docks SOS beside it, clear of the buttons in the rows.
    <Screen
      testID="settings"
      title="Settings"
      hasBack
      footer={<Button label="Close" variant="outline" isLarge onPress={() => navigation.goBack()} />}
    >
      <Preferences />
      {triggers && (
        <>
          <TriggerList triggers={triggers} />
          <Section title="Disclaimer">
            <Disclaimer />
          </Section>
          <EraseSection />
        </>
      )}
    </Screen>
  );
}
