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
    "This deletes all your episodes, drafts and exercise history, your plan, and everything you added to the lists. Your settings stay. It can't be undone.",
  confirmLabel: "Erase",
  requiredWord: "ERASE",
};

const TRACES_REMAIN = "Erasing didn't finish. Please erase again.";

async function eraseAll() {
  const scrubError = await repository.eraseAll();
  forgetData();
  forgetPlan();
  removeTemporaryFiles();
  refuseIf(scrubError && withCause(TRACES_REMAIN, scrubError));
  showToast("All data has been erased.");
}

export function EraseRow({ disabled }) {
  const { attempt, failure, isWorking } = useAttempt();
  // The outcome is shown here, so this screen stays until there is one.
  useLeaveGuard(
    () => isWorking,
    () => {},
  );
  const erase = async () => (await confirm(QUESTION)) && attempt(eraseAll);

  return (
    <>
      <Button
        label="Erase all data"
        busyLabel="Erasing…"
        isBusy={isWorking}
        variant="cautionText"
        isLarge
        className="-ml-3 self-start"
        disabled={disabled}
        onPress={erase}
      />
      <Problem message={failure} className="mb-3" />
    </>
  );
}
