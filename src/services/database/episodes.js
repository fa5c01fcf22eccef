import { firstProblemIn } from "@/entities/episode";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/intensity";
import { refuseIf } from "@/entities/refusal";
import { withoutNul } from "@/entities/text";
import { momentFrom, toIso } from "./columns";
import { deleteDraft } from "./drafts";
import { noteDeletedText } from "./scrub";
import { findSession, upsertSession } from "./sessions";

const momentOf = (row) => momentFrom(row.occurredAt, row.utcOffsetMinutes);

async function findEpisode(db, id) {
  const row = await db.getFirstAsync("SELECT * FROM episodes WHERE id = ?", id);
  if (!row) return null;
  const links = await db.getAllAsync("SELECT triggerId FROM episodeTriggers WHERE episodeId = ?", id);
  const uses = await db.getAllAsync("SELECT techniqueId, helped FROM episodeTechniques WHERE episodeId = ?", id);
  return {
    id,
    moment: momentOf(row),
    timing: row.timing,
    intensity: row.intensity,
    triggerIds: links.map((link) => link.triggerId),
    techniques: Object.fromEntries(uses.map((use) => [use.techniqueId, use.helped ? "helped" : "used"])),
    notes: row.notes ?? "",
    session: row.exerciseSessionId && (await findSession(db, row.exerciseSessionId)),
  };
}

// Newest first.
async function listEpisodes(db, { limit, triggerId = null, minIntensity = MIN_LEVEL, maxIntensity = MAX_LEVEL }) {
  const rows = await db.getAllAsync(
    `SELECT id, occurredAt, utcOffsetMinutes, intensity,
       (SELECT name FROM episodeTriggers CROSS JOIN triggers ON triggers.id = triggerId
        WHERE episodeId = episodes.id ORDER BY sortOrder LIMIT 1) AS firstTrigger
     FROM episodes
     WHERE intensity BETWEEN ?1 AND ?2
       AND (?3 IS NULL OR EXISTS (SELECT 1 FROM episodeTriggers WHERE triggerId = ?3 AND episodeId = episodes.id))
     ORDER BY localDate DESC, occurredAt DESC, id DESC LIMIT ?4`,
    [minIntensity, maxIntensity, triggerId, limit],
  );
  return rows.map((row) => ({
    id: row.id,
    moment: momentOf(row),
    intensity: row.intensity,
    firstTrigger: row.firstTrigger,
  }));
}

// An upsert under the id that the editor chose, so saving twice gives one episode.
async function saveEpisode(db, episode) {
  const { id, moment, timing, intensity, triggerIds, techniques, notes, session } = episode;
  const now = Date.now();
  const stored = await db.getFirstAsync("SELECT occurredAt, utcOffsetMinutes, notes FROM episodes WHERE id = ?", id);
  refuseIf(firstProblemIn(episode, stored && momentOf(stored), now)?.message);

  if (stored?.notes && !notes.includes(stored.notes)) await noteDeletedText(db);
  if (session) await upsertSession(db, session);
  await db.runAsync(
    `INSERT INTO episodes
       (id, occurredAt, utcOffsetMinutes, timing, intensity, notes, exerciseSessionId, loggedAt, createdAt, updatedAt)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?8, ?8)
     ON CONFLICT (id) DO UPDATE SET
       occurredAt = ?2, utcOffsetMinutes = ?3, timing = ?4, intensity = ?5, notes = ?6, exerciseSessionId = ?7,
       updatedAt = ?8`,
    [
      id,
      toIso(moment.at),
      moment.offset,
      timing,
      intensity,
      withoutNul(notes) || null,
      session?.id ?? null,
      toIso(now),
    ],
  );
  await db.runAsync("DELETE FROM episodeTriggers WHERE episodeId = ?", id);
  // Selecting from triggers passes over one that was deleted after it was chosen.
  await db.runAsync(
    "INSERT INTO episodeTriggers SELECT ?, id FROM triggers WHERE id IN (SELECT value FROM json_each(?))",
    [id, JSON.stringify(triggerIds)],
  );
  await db.runAsync("DELETE FROM episodeTechniques WHERE episodeId = ?", id);
  await db.runAsync("INSERT INTO episodeTechniques SELECT ?, key, value = 'helped' FROM json_each(?)", [
    id,
    JSON.stringify(techniques),
  ]);
  await deleteDraft(db, id);
}

export const createEpisodes = ({ read, write }) => ({
  find: (id) => read((db) => findEpisode(db, id)),

  list: (page) => read((db) => listEpisodes(db, page)),

  save: (episode) => write(["episodes", "sessions", "drafts"], (db) => saveEpisode(db, episode)),

  remove: (id) =>
    write(["episodes", "drafts"], async (db) => {
      await db.runAsync("DELETE FROM episodes WHERE id = ?", id);
      await deleteDraft(db, id);
      await noteDeletedText(db);
    }),
});
