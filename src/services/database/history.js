// Reads and writes the whole history, for the files that the user takes away and brings back.
import { ALL_TIME } from "@/entities/calendar";
import { storedNotes } from "@/entities/episode";
import { inChunks } from "@/entities/list";
import { detailOf, planMerge } from "@/entities/merge";
import { dayOf } from "@/entities/moment";
import { preferencesIn } from "@/entities/settings";
import { KINDS } from "@/entities/tag";
import { isAmong, momentFrom } from "./columns";
import { insertRows } from "./insertRows";
import { LINKED_FIELDS, readLinks, writeLinks } from "./links";
import { writeNoteKeys } from "./noteKeys";
import { noteDeletedText } from "./scrub";
import { readSettings, updateSettings } from "./settings";
import { insertTags, listAllTags } from "./tags";

const BATCH_SIZE = 500;

const SESSION_COLUMNS = ["id", "techniqueId", "startedAt", "utcOffsetMinutes", "endedAt", "completed", "feelingAfter"];
const EPISODE_COLUMNS = [
  "id",
  "occurredAt",
  "utcOffsetMinutes",
  "loggedAt",
  "createdAt",
  "updatedAt",
  "timing",
  "intensity",
  "notes",
  "exerciseSessionId",
];

const pick = (row, columns) => Object.fromEntries(columns.map((column) => [column, row[column]]));

// In batches, so that no one answer holds up the screen.
async function readInBatches(db, table, columns, { from, to }, onProgress) {
  const inRange = `FROM ${table} WHERE +localDate BETWEEN ?1 AND ?2`;
  const { count } = await db.getFirstAsync(`SELECT count(*) AS count ${inRange}`, [from, to]);
  const sql = `SELECT rowid AS position, ${columns} ${inRange} AND rowid > ?3 ORDER BY rowid LIMIT ${BATCH_SIZE}`;
  const rows = [];
  while (rows.length < count) {
    rows.push(...(await db.getAllAsync(sql, [from, to, rows.at(-1)?.position ?? 0])));
    onProgress(rows.length / count);
  }
  return rows;
}

async function readEpisodes(db, range, onProgress) {
  const rows = await readInBatches(db, "episodes", `${EPISODE_COLUMNS}, ${LINKED_FIELDS}`, range, onProgress);
  return rows.map((row) => ({ ...pick(row, EPISODE_COLUMNS), ...readLinks(row) }));
}

async function readSessions(db) {
  const rows = await readInBatches(db, "sessions", SESSION_COLUMNS, ALL_TIME, () => {});
  return rows.map((row) => ({ ...pick(row, SESSION_COLUMNS), completed: row.completed === 1 }));
}

async function readHistory(db, onProgress) {
  const settings = preferencesIn(await readSettings(db));
  const episodes = await readEpisodes(db, ALL_TIME, onProgress);
  return { settings, ...(await listAllTags(db)), sessions: await readSessions(db), episodes };
}

// Oldest first, each with its `moment` and `session`.
async function readForPrinting(db, range, onProgress) {
  const sessions = new Map((await readSessions(db)).map((session) => [session.id, session]));
  const orderOf = ({ occurredAt, utcOffsetMinutes, loggedAt }) =>
    dayOf(momentFrom(occurredAt, utcOffsetMinutes)) + occurredAt + loggedAt;
  return (await readEpisodes(db, range, onProgress))
    .map((episode) => ({
      ...episode,
      order: orderOf(episode),
      moment: momentFrom(episode.occurredAt, episode.utcOffsetMinutes),
      session: sessions.get(episode.exerciseSessionId),
    }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

async function planRestore(db, copy) {
  const episodes = await readInBatches(db, "episodes", "id, updatedAt", ALL_TIME, () => {});
  return planMerge(copy, {
    tags: await listAllTags(db),
    editedAt: new Map(episodes.map(({ id, updatedAt }) => [id, updatedAt])),
    sessionDetail: new Map((await readSessions(db)).map((session) => [session.id, detailOf(session)])),
  });
}

const upsertRows = (db, table, columns, rows) =>
  insertRows(
    db,
    table,
    rows.map((row) => pick(row, columns)),
    `ON CONFLICT (id) DO UPDATE SET ${columns.slice(1).map((column) => `${column} = excluded.${column}`)}`,
  );

async function restore(db, copy, onProgress) {
  const { tags, sessions, episodes, counts, takesPreferences } = await planRestore(db, copy);
  for (const kind of KINDS) {
    await insertTags(db, kind, tags[kind].added);
    const archivedIds = JSON.stringify(takesPreferences ? tags[kind].archivedIds : []);
    await db.runAsync(`UPDATE ${kind} SET archived = 1 WHERE id ${isAmong("?")}`, archivedIds);
  }
  if (takesPreferences) await updateSettings(db, copy.settings);
  for (const batch of inChunks(sessions, BATCH_SIZE)) await upsertRows(db, "sessions", SESSION_COLUMNS, batch);

  // In the order of their ids, which is that of most indexes, so that each page is written once.
  const batches = inChunks(
    [...episodes].sort((a, b) => (a.id < b.id ? -1 : 1)),
    BATCH_SIZE,
  );
  for (const [index, copied] of batches.entries()) {
    const batch = copied.map((episode) => ({ ...episode, notes: storedNotes(episode.notes ?? "") }));
    await upsertRows(db, "episodes", EPISODE_COLUMNS, batch);
    await writeLinks(db, batch);
    await writeNoteKeys(db, batch);
    onProgress((index + 1) / batches.length);
  }
  if (counts.updated > 0) await noteDeletedText(db);
}

export const createHistory = ({ read, write }, topics) => ({
  read: (onProgress) => read((db) => readHistory(db, onProgress)),

  episodesIn: (range, onProgress) => read((db) => readForPrinting(db, range, onProgress)),

  plan: (copy) => read((db) => planRestore(db, copy)),

  restore: (copy, onProgress) => write(topics, (db) => restore(db, copy, onProgress)),
});
