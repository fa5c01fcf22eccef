import { firstProblemIn, storedNotes } from "@/entities/episode";
import { refuseIf } from "@/entities/refusal";
import { momentFrom, toIso } from "./columns";
import { deleteDraft } from "./drafts";
import { countEpisodes, listEpisodes } from "./episodeList";
import { LINKED_FIELDS, readLinks, writeLinks } from "./links";
import { writeNoteKeys } from "./noteKeys";
import { noteDeletedText } from "./scrub";
import { findSession, upsertSession } from "./sessions";

const momentOf = (row) => momentFrom(row.occurredAt, row.utcOffsetMinutes);

async function findEpisode(db, id) {
  const row = await db.getFirstAsync(`SELECT *, ${LINKED_FIELDS} FROM episodes WHERE id = ?`, id);
  if (!row) return null;
  return {
    id,
    moment: momentOf(row),
    timing: row.timing,
    intensity: row.intensity,
    ...readLinks(row),
    notes: row.notes ?? "",
    session: row.exerciseSessionId && (await findSession(db, row.exerciseSessionId)),
  };
}

// An upsert under the id that the editor chose, so saving twice gives one episode.
// An edit is always stamped later than the last, even by a clock that was set back, or an older copy could undo it.
async function saveEpisode(db, episode) {
  const { id, moment, timing, intensity, notes, session } = episode;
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
       updatedAt = max(?8, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))`,
    [id, toIso(moment.at), moment.offset, timing, intensity, storedNotes(notes), session?.id ?? null, toIso(now)],
  );
  await writeLinks(db, [episode]);
  await writeNoteKeys(db, [{ id, notes: storedNotes(notes) }]);
  await deleteDraft(db, id);
}

async function removeEpisode(db, id) {
  await db.runAsync("DELETE FROM sessions WHERE id = (SELECT exerciseSessionId FROM episodes WHERE id = ?)", id);
  await db.runAsync("DELETE FROM episodes WHERE id = ?", id);
  await deleteDraft(db, id);
  await noteDeletedText(db);
}

const TOPICS = ["episodes", "sessions", "drafts"];

export const createEpisodes = ({ read, write }) => ({
  find: (id) => read((db) => findEpisode(db, id)),

  list: (page) => read((db) => listEpisodes(db, page)),

  count: (filter) => read((db) => countEpisodes(db, filter)),

  save: (episode) => write(TOPICS, (db) => saveEpisode(db, episode)),

  remove: (id) => write(TOPICS, (db) => removeEpisode(db, id)),
});
