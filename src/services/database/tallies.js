import { startOf } from "@/entities/insights";
import { TAG_LINKS } from "./tags";

const DAYS = `SELECT localDate AS day, count(*) AS count, sum(intensity) AS intensitySum
  FROM episodes WHERE localDate BETWEEN ? AND ? GROUP BY localDate ORDER BY localDate`;

// CROSS JOIN makes SQLite start from the episodes in range, so older ones cost nothing.
function tagTally(kind, sums) {
  const { links, column } = TAG_LINKS[kind];
  return `SELECT name, tally.* FROM (
      SELECT ${column} AS id, ${sums} FROM episodes CROSS JOIN ${links} ON episodeId = episodes.id
      WHERE localDate BETWEEN ? AND ? GROUP BY ${column}
    ) AS tally CROSS JOIN ${kind} ON ${kind}.id = tally.id`;
}

const QUERIES = {
  triggers: tagTally("triggers", "count(*) AS count"),
  signs: tagTally("signs", "count(*) AS count"),
  strategies: tagTally("strategies", "count(*) AS used, sum(helped) AS helped"),
  uses: `SELECT techniqueId AS id, count(*) AS used, sum(helped) AS helped
    FROM episodes CROSS JOIN episodeTechniques ON episodeId = episodes.id
    WHERE localDate BETWEEN ? AND ? GROUP BY techniqueId`,
  feelings: `SELECT techniqueId AS id, count(feelingAfter) AS count, sum(feelingAfter) AS sum
    FROM sessions WHERE localDate BETWEEN ? AND ? AND completed GROUP BY techniqueId`,
};

export async function tallyRange(db, range) {
  const days = await db.getAllAsync(DAYS, [range.from, range.to]);
  const tallies = { days };
  for (const [name, sql] of Object.entries(QUERIES)) {
    tallies[name] = await db.getAllAsync(sql, [startOf(range, days), range.to]);
  }
  return tallies;
}

// All time, without the rest of Insights.
export const tallyTechniques = (db) =>
  db.getAllAsync("SELECT techniqueId AS id, count(*) AS used, sum(helped) AS helped FROM episodeTechniques GROUP BY 1");
