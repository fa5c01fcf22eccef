import { countOf, formatCount } from "../text/text";
import { averageOf, percentOf } from "./figures";

const MIN_USES = 2;

// Ranks `candidates`, each `{ id, name }`, by how often they helped. The other lists are tallies by id.
export function rankByHelpfulness(candidates, uses, { exercises = [], usesWhenHigh = [] } = {}) {
  const rows = candidates.flatMap(({ id, name }) => {
    const [all, high, done] = [uses, usesWhenHigh, exercises].map((tallies) => tallies.find((row) => row.id === id));
    if (!(all?.used >= MIN_USES)) return [];
    return {
      ...all,
      name,
      percent: percentOf(all.helped, all.used),
      whenHigh: high?.used >= MIN_USES ? { used: high.used, helped: high.helped } : null,
      feelingAfter: done ? averageOf(done.feelingSum, done.ratedCount) : null,
    };
  });
  return rows.sort((a, b) => b.helped * a.used - a.helped * b.used || b.used - a.used);
}

export const describeHelp = ({ helped, used }) => `Helped ${formatCount(helped)} of ${countOf(used, "time")}`;
