import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { formatDay } from "@/entities/time/calendar";

// `from` and `to` come only from a week or a trigger in Insights.
export const NO_FILTER = { search: "", triggerIds: [], minIntensity: MIN_LEVEL, maxIntensity: MAX_LEVEL };

export const describeDays = (from, to) => `${formatDay(from, "d MMM")} to ${formatDay(to, "d MMM yyyy")}`;

// All of a filter but its search, which is in plain view.
export function describeFilter({ from, to, triggerIds, minIntensity, maxIntensity }, triggers) {
  const isNarrowed = minIntensity > MIN_LEVEL || maxIntensity < MAX_LEVEL;
  const names = triggers.filter(({ id }) => triggerIds.includes(id)).map(({ name }) => name);
  return [from && describeDays(from, to), names.join(" or "), isNarrowed && `Intensity ${minIntensity}–${maxIntensity}`]
    .filter(Boolean)
    .join(", ");
}
