import { hasSameDetails, withUsedExercisesOnly } from "@/entities/episode/draft";
import { firstProblemIn, storedNotes } from "@/entities/episode/episode";
import { refuseIf } from "@/entities/errors/refusal";
import { editTimeAfter, toIso } from "./columns";
import { deleteDraft } from "./drafts";
import { countEpisodes, listEpisodes } from "./episodeList";
import { EPISODE_FIELDS, episodeFrom, episodeRecordFrom, sessionIdsIn, writeEpisodeRecords } from "./episodeRecords";
import { noteDeletedText } from "./scrub";
import { dismissSessions, findSessions, saveSessions } from "./sessions";

// Resolves to `{ record, episode }`, or to null.
async function findStored(db, id) {
  const row = await db.getFirstAsync(`SELECT ${EPISODE_FIELDS} FROM episodes WHERE id = ?`, id);
  if (!row) return null;
  const record = episodeRecordFrom(row);
  return { record, episode: episodeFrom(record, await findSessions(db, sessionIdsIn(record))) };
}

// The note and the rest each have an edit time, which moves only when that part changes. A restore goes by them.
function timesFor(episode, stored, now) {
  const {
    loggedAt = toIso(now),
    createdAt = toIso(now),
    updatedAt,
    notesEditedAt = null,
    notes = null,
  } = stored?.record ?? {};
  return {
    loggedAt,
    createdAt,
    updatedAt: stored && hasSameDetails(episode, stored.episode) ? updatedAt : editTimeAfter(updatedAt, now),
    notesEditedAt: storedNotes(episode.notes) === notes ? notesEditedAt : editTimeAfter(notesEditedAt, now),
  };
}

// An upsert under the id that the editor chose, so saving twice gives one episode.
async function saveEpisode(db, draft) {
  const episode = withUsedExercisesOnly(draft);
  const { id, moment, notes, sessions } = episode;
  const now = Date.now();
  const stored = await findStored(db, id);
  refuseIf(firstProblemIn(episode, stored?.episode.moment, now)?.message);

  if (stored && !notes.includes(stored.episode.notes)) await noteDeletedText(db);
  await saveSessions(db, draft.sessions);
  await dismissSessions(
    db,
    draft.sessions.filter((session) => !sessions.includes(session)),
  );
  const record = {
    ...episode,
    ...timesFor(episode, stored, now),
    occurredAt: toIso(moment.at),
    utcOffsetMinutes: moment.offset,
    notes: storedNotes(notes),
    exerciseSessionId: sessions.at(-1)?.id ?? null,
    earlierSessionIds: sessions.slice(0, -1).map((session) => session.id),
  };
  await writeEpisodeRecords(db, [record]);
  await deleteDraft(db, id);
}

async function removeEpisode(db, id) {
  await db.runAsync(
    `DELETE FROM sessions WHERE id IN (SELECT exerciseSessionId FROM episodes WHERE id = ?1
       UNION SELECT sessionId FROM episodeEarlierSessions WHERE episodeId = ?1)`,
    id,
  );
  await db.runAsync("DELETE FROM episodes WHERE id = ?", id);
  await deleteDraft(db, id);
  await noteDeletedText(db);
}

const TOPICS = ["episodes", "sessions", "drafts"];

export const createEpisodes = ({ read, write }) => ({
  find: (id) => read(async (db) => (await findStored(db, id))?.episode ?? null),

  list: (page) => read((db) => listEpisodes(db, page)),

  count: (filter) => read((db) => countEpisodes(db, filter)),

  save: (episode) => write(TOPICS, (db) => saveEpisode(db, episode)),

  remove: (id) => write(TOPICS, (db) => removeEpisode(db, id)),
});
