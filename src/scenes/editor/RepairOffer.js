import { TaskButton } from "@/components/base/TaskButton";
import { useDatabase } from "@/stores/database";
import { repair } from "@/stores/recovery";

// The error screen lies beneath this form, and going there would cost the text, which cannot be stored.
export function RepairOffer() {
  const isDamaged = useDatabase((state) => state.failure === "damaged");
  return isDamaged && <TaskButton testID="repair" label="Repair the file" job={repair} />;
}
