import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { PlantInSpareRoom } from "@/components/base/Plant";
import { Problem } from "@/components/base/Problem";
import { Text } from "@/components/base/Text";
import { Disclaimer } from "@/components/records/Disclaimer";
import { COLUMN } from "@/components/screen/column";
import { Footer } from "@/components/screen/Footer";
import { HeaderBand } from "@/components/screen/HeaderBand";
import { ScrollWithMoreBelow } from "@/components/screen/MoreBelow";
import { useAttempt } from "@/hooks/useAttempt";
import { saveSettings } from "@/stores/settings";

export function Notice() {
  const { attempt, failure } = useAttempt();
  const acknowledge = () => attempt(() => saveSettings({ disclaimerAcknowledged: true }));
  return (
    <View className="flex-1 bg-page">
      <HeaderBand title="Before you start" />
      <ScrollWithMoreBelow contentContainerClassName="grow">
        <View className={`${COLUMN} grow gap-4 py-4`}>
          <View className="grow justify-center">
            <PlantInSpareRoom name="olive" />
            <Text className="text-center">Sage helps you calm down when you&apos;re angry.</Text>
            <Text className="text-center">Tap SOS for a calming exercise. It won&apos;t call anyone.</Text>
          </View>
          <Section>
            <Disclaimer />
          </Section>
        </View>
      </ScrollWithMoreBelow>
      <Footer className="border-t border-line" inset={useSafeAreaInsets().bottom}>
        <Problem message={failure} />
        <Button label="Continue" isLarge shouldGuardNextTap onPress={acknowledge} />
      </Footer>
    </View>
  );
}
