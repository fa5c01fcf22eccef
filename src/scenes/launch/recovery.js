import { countOf } from "@/entities/text";
import { repairFile } from "@/services/database/repair";
import { reopenAfter, startAgain } from "@/stores/database";
import { confirm } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

const START_AGAIN = {
  title: "Erase the file and start again?",
  message: "Every log in it is removed, along with your settings. This cannot be undone.",
  confirmLabel: "Erase",
  requiredWord: "ERASE",
};

const lossWarning = ({ recovered, lost }) => ({
  title: "Not everything could be recovered",
  message:
    `${countOf(recovered, "log")} can be kept. ` +
    `${lost > 0 ? countOf(lost, "log") : "Some logs, or some of their details,"} could not be read, ` +
    "and will be gone for good if you repair the file.",
  confirmLabel: "Repair anyway",
});

export async function repair() {
  const outcome = await reopenAfter(() => repairFile((found) => found.isWhole || confirm(lossWarning(found))));
  if (outcome) showToast(`Repaired, with ${countOf(outcome.recovered, "log")}.`);
}

export const confirmStartAgain = async () => (await confirm(START_AGAIN)) && startAgain();
