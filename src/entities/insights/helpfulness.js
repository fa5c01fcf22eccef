import { countOf, formatCount } from "../text/text";
import { averageOf, percentOf } from "./figures";

const MIN_USES = 2;

// Ranks `candidates`, each `{ id, name }`, by how often they helped. `uses` and `feelings` are tallies by id.
export function rankByHelpfulness(candidates, uses, feelings = []) {
  const rows = candidates.flatMap(({ id, name }) => {
    const { used = 0, helped } = uses.find((row) => row.id === id) ?? {};
    const { count = 0, sum } = feelings.find((row) => row.id === id) ?? {};
    if (used < MIN_USES) return [];
    return { id, name, used, helped, percent: percentOf(helped, used), feelingAfter: averageOf(sum, count) };
  });
  return rows.sort((a, b) => b.helped * a.used - a.helped * b.used || b.used - a.used);
}

export const describeHelp = ({ helped, used }) => `Helped ${formatCount(helped)} of ${countOf(used, "time")}`;
