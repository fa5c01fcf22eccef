import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { Plant } from "@/components/base/Plant";
import { Text } from "@/components/base/Text";
import { Disclaimer } from "@/components/records/Disclaimer";
import { Screen } from "@/components/screen/Screen";
import { useAttempt } from "@/hooks/useAttempt";
import { saveSettings } from "@/stores/settings";

export function Notice() {
  const { attempt, failure } = useAttempt();
  const acknowledge = () => attempt((repository) => saveSettings(repository, { disclaimerAcknowledged: true }));
  return (
    <Screen
      title="Before you start"
      hasSos={false}
      failure={failure}
      footer={<Button shouldGuardNextTap label="Continue" isLarge onPress={acknowledge} />}
    >
      <View className="gap-1">
        <Plant name="olive" className="h-24 w-full" />
        <Text className="text-center">Sage helps you calm down, log an episode of anger, and see your patterns.</Text>
        <Text className="text-center">Its SOS button opens calming exercises, and calls nobody.</Text>
      </View>
      <Section>
        <Disclaimer />
      </Section>
    </Screen>
  );
}
