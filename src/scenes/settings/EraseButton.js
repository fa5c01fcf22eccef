import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { withCause } from "@/entities/errors/fault";
import { refuseIf } from "@/entities/errors/refusal";
import { useAttempt } from "@/hooks/useAttempt";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { repository } from "@/services/database/repository";
import { removeTemporaryFiles } from "@/services/files";
import { forgetData } from "@/stores/database";
import { confirm } from "@/stores/dialog";
import { forgetPlan } from "@/stores/settings";
import { showToast } from "@/stores/toast";

const QUESTION = {
  title: "Erase all data?",
  message:
    "Every episode, draft, exercise record and name of your own is removed. Your preferences stay. This cannot be undone.",
  confirmLabel: "Erase",
  requiredWord: "ERASE",
};

const TRACES_REMAIN = "Your data is erased, but its text is still in the app's file. Please erase again.";

async function eraseAll() {
  const scrubError = await repository.eraseAll();
  forgetData();
  forgetPlan();
  removeTemporaryFiles();
  refuseIf(scrubError && withCause(TRACES_REMAIN, scrubError));
  showToast("All data has been erased.");
}

export function EraseButton() {
  const { attempt, failure, isWorking } = useAttempt();
  // The outcome is shown here, so this screen stays until there is one.
  useLeaveGuard(
    () => isWorking,
    () => {},
  );
  const erase = async () => (await confirm(QUESTION)) && attempt(eraseAll);

  return (
    <>
      <Problem message={failure} />
      <Button label="Erase all data" busyLabel="Erasing…" isBusy={isWorking} variant="caution" onPress={erase} />
    </>
  );
}
