import { Button } from "@/components/Button";
import { Disclaimer } from "@/components/Disclaimer";
import { Screen } from "@/components/Screen";
import { useAttempt } from "@/hooks/useAttempt";
import { updateSettings } from "@/stores/database";

export function Notice() {
  const [attempt, failure] = useAttempt();
  const acknowledge = () => attempt(() => updateSettings({ disclaimerAcknowledged: true }));
  return (
    <Screen
      title="Before you start"
      hasSos={false}
      failure={failure}
      actions={<Button label="Continue" isLarge onPress={acknowledge} />}
    >
      <Disclaimer />
    </Screen>
  );
}
