import { MAX_LEVEL, MIN_LEVEL } from "@/entities/intensity";
import { momentFrom } from "./columns";

// Newest first, and of two at the same time the one that was logged later.
export async function listEpisodes(
  db,
  { limit, triggerId = null, minIntensity = MIN_LEVEL, maxIntensity = MAX_LEVEL },
) {
  const rows = await db.getAllAsync(
    `SELECT id, occurredAt, utcOffsetMinutes, intensity,
       (SELECT name FROM episodeTriggers CROSS JOIN triggers ON triggers.id = triggerId
        WHERE episodeId = episodes.id ORDER BY sortOrder LIMIT 1) AS firstTrigger
     FROM episodes
     WHERE intensity BETWEEN ?1 AND ?2
       AND (?3 IS NULL OR EXISTS (SELECT 1 FROM episodeTriggers WHERE triggerId = ?3 AND episodeId = episodes.id))
     ORDER BY localDate DESC, occurredAt DESC, loggedAt DESC, id DESC LIMIT ?4`,
    [minIntensity, maxIntensity, triggerId, limit],
  );
  return rows.map((row) => ({
    id: row.id,
    moment: momentFrom(row.occurredAt, row.utcOffsetMinutes),
    intensity: row.intensity,
    firstTrigger: row.firstTrigger,
  }));
}
