import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { Plant } from "@/components/base/Plant";
import { Problem } from "@/components/base/Problem";
import { Text } from "@/components/base/Text";
import { Disclaimer } from "@/components/records/Disclaimer";
import { HeaderBand } from "@/components/screen/HeaderBand";
import { ScrollBody } from "@/components/screen/ScrollBody";
import { useAttempt } from "@/hooks/useAttempt";
import { getRepository } from "@/stores/database";
import { saveSettings } from "@/stores/settings";

export function Notice() {
  const { attempt, failure } = useAttempt();
  // A new file may still be being set up.
  const acknowledge = () => attempt(async () => saveSettings(await getRepository(), { disclaimerAcknowledged: true }));
  return (
    <View className="flex-1 bg-page">
      <HeaderBand title="Before you start" />
      <ScrollBody
        className="gap-5 pt-4"
        footerClassName="border-t border-line bg-page"
        footer={
          <>
            <Problem message={failure} />
            <Button label="Continue" isLarge shouldGuardNextTap onPress={acknowledge} />
          </>
        }
      >
        <View className="gap-1">
          <Plant name="olive" className="h-24 w-full" />
          <Text className="text-center">Sage helps you calm down, log an episode of anger, and see your patterns.</Text>
          <Text className="text-center">Its SOS button opens calming exercises, and calls nobody.</Text>
        </View>
        <Section>
          <Disclaimer />
        </Section>
      </ScrollBody>
    </View>
  );
}
