import { momentAt } from "@/entities/time/moment";
import { useSettings } from "@/stores/settings";

// The moment at which the last backup was made, or null.
export function useLastBackup() {
  const madeAt = useSettings((settings) => settings.lastCopyAt);
  return madeAt ? momentAt(Date.parse(madeAt)) : null;
}
