// Reads everything, for the files that the user takes away and for a restore to compare with.
import { addLostRows, noLosses } from "@/entities/backup/losses";
import { keepReadable } from "@/entities/backup/readable";
import { preferencesIn } from "@/entities/settings";
import { EPISODE_FIELDS, episodeRecordFrom } from "./episodeRecords";
import { countStrayLinks } from "./links";
import { SESSION_COLUMNS, sessionRecordFrom } from "./sessions";
import { readSettings } from "./settings";
import { listAllTags } from "./tags";

const BATCH_SIZE = 500;

// In batches, so that no one answer holds up the screen. With no range it reads every row, whatever its date.
async function readInBatches(db, table, columns, range, onProgress) {
  const days = range && !range.isOpen ? [range.from, range.to] : [null, null];
  const inRange = `FROM ${table} WHERE (?1 IS NULL OR +localDate BETWEEN ?1 AND ?2)`;
  const { count } = await db.getFirstAsync(`SELECT count(*) AS count ${inRange}`, days);
  const sql = `SELECT rowid AS position, ${columns} ${inRange} AND rowid > ?3 ORDER BY rowid LIMIT ${BATCH_SIZE}`;
  const rows = [];
  for (let isLast = false; !isLast;) {
    const batch = await db.getAllAsync(sql, [...days, rows.at(-1)?.position ?? 0]);
    rows.push(...batch);
    isLast = batch.length < BATCH_SIZE;
    onProgress(isLast ? 1 : rows.length / count);
  }
  return rows;
}

// Resolves to `{ history, mended, losses }`, where the history holds only what a restore would accept.
export async function readHistory(db, { range, onProgress = () => {}, losses = noLosses() } = {}) {
  const third = (index) => (fraction) => onProgress((index + fraction) / 3);
  const episodes = (await readInBatches(db, "episodes", EPISODE_FIELDS, range, third(0))).map(episodeRecordFrom);
  const sessions = (await readInBatches(db, "sessions", SESSION_COLUMNS, null, third(1))).map(sessionRecordFrom);
  const stored = { settings: preferencesIn(await readSettings(db)), ...(await listAllTags(db)), sessions, episodes };
  if (!range || range.isOpen) addLostRows(losses, "details", await countStrayLinks(db, episodes));
  return { ...(await keepReadable(stored, losses, third(2))), losses };
}
