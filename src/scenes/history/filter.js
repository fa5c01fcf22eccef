import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";

// `from` and `to` come only from a week or a trigger in Insights.
export const NO_FILTER = { search: "", triggerIds: [], minIntensity: MIN_LEVEL, maxIntensity: MAX_LEVEL };

// All of a filter but its search and its dates, which are in plain view.
export function describeFilter({ triggerIds, minIntensity, maxIntensity }, triggers) {
  const isNarrowed = minIntensity > MIN_LEVEL || maxIntensity < MAX_LEVEL;
  const names = triggers.filter(({ id }) => triggerIds.includes(id)).map(({ name }) => name);
  return [names.join(" or "), isNarrowed && `Intensity ${minIntensity}–${maxIntensity}`].filter(Boolean).join(", ");
}
