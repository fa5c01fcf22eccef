import { Button } from "@/components/Button";
import { Disclaimer } from "@/components/Disclaimer";
import { Screen } from "@/components/Screen";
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
      footer={<Button label="Continue" isLarge onPress={acknowledge} />}
    >
      <Disclaimer />
    </Screen>
  );
}
