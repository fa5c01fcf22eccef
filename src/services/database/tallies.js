import { startOf } from "@/entities/insights";

const DAYS = `SELECT localDate AS day, count(*) AS count, sum(intensity) AS intensitySum
  FROM episodes WHERE localDate BETWEEN ? AND ? GROUP BY localDate ORDER BY localDate`;

// CROSS JOIN makes SQLite start from the episodes in range, so older ones cost nothing.
const QUERIES = {
  triggers: `SELECT triggers.id, name, count FROM (
      SELECT triggerId, count(*) AS count FROM episodes CROSS JOIN episodeTriggers ON episodeId = episodes.id
      WHERE localDate BETWEEN ? AND ? GROUP BY triggerId
    ) CROSS JOIN triggers ON triggers.id = triggerId`,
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
