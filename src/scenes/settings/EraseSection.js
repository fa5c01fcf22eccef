import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Problem } from "@/components/Problem";
import { useAttempt } from "@/hooks/useAttempt";
import { confirm } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

const QUESTION = {
  title: "Erase all data?",
  message: "Every episode, draft, exercise record and custom trigger is removed. This cannot be undone.",
  confirmLabel: "Erase",
  requiredWord: "ERASE",
};

export function EraseSection() {
  const [attempt, failure] = useAttempt();

  async function erase() {
    if (!(await confirm(QUESTION))) return;
    if (await attempt((repository) => repository.eraseAll())) showToast("All data has been erased.");
  }

  return (
    <Section title="Your data" hint="Erasing keeps your theme and haptics settings.">
      <Problem message={failure} />
      <Button label="Erase all data" variant="caution" onPress={erase} />
    </Section>
  );
}
