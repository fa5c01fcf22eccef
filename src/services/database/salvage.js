// Reads what can still be read of a damaged file.
import { reasonFor } from "@/entities/fault";

const BATCH_SIZE = 500;
const LAST_ROWID = 10_000_000;

// Resolves to null where the file is damaged. Any other error may pass, so it must not count as a loss.
export const readUnlessDamaged = (db, sql, ...params) =>
  db.getAllAsync(sql, params).catch((error) => {
    // What a garbled definition leaves behind is "no such table".
    if (reasonFor(error) !== "damaged" && !/no such (table|column|index)/.test(error.message)) throw error;
    return null;
  });

// Walks the table itself, which no damaged index can hide, and steps over what cannot be read.
export async function salvageByRowid(db, table, columns) {
  const sql = `SELECT rowid AS position, ${columns} FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const rows = [];
  let [next, limit, misses, isWhole] = [0, BATCH_SIZE, 0, true];
  while (next < LAST_ROWID) {
    const batch = await readUnlessDamaged(db, sql, next, limit);
    if (batch?.length === 0) break;
    if (batch) {
      rows.push(...batch.map(({ position: _position, ...row }) => row));
      [next, limit, misses] = [Math.max(next, batch.at(-1).position) + 1, Math.min(limit * 2, BATCH_SIZE), 0];
    } else if (limit > 1) {
      limit = 1;
    } else {
      // Row by row at first, then in longer strides, because the damage may run to the end of the table.
      next += Math.ceil(1.05 ** (misses++ - 50));
      isWhole = false;
    }
  }
  return { rows, isWhole };
}

// For a table of links, which has no rowids. Halving the episodes closes in on those whose links are unreadable.
export async function salvageByEpisode(db, table, episodeIds) {
  const sql = `SELECT ${table}.* FROM json_each(?) CROSS JOIN ${table} ON episodeId = value`;
  const rows = await readUnlessDamaged(db, sql, JSON.stringify(episodeIds));
  if (rows || episodeIds.length <= 1) return { rows: rows ?? [], isWhole: rows !== null };
  const middle = Math.floor(episodeIds.length / 2);
  const first = await salvageByEpisode(db, table, episodeIds.slice(0, middle));
  const second = await salvageByEpisode(db, table, episodeIds.slice(middle));
  return { rows: [...first.rows, ...second.rows], isWhole: first.isWhole && second.isWhole };
}

// How many episodes there were, by the indexes that can still be read, and null if none can.
// The lowest count is taken, because a damaged index may list a save that was refused.
export async function countIndexedEpisodes(db) {
  const counts = [];
  for (const index of ["sqlite_autoindex_episodes_1", "episodesInOrder"]) {
    const rows = await readUnlessDamaged(db, `SELECT count(id || '') AS count FROM episodes INDEXED BY ${index}`);
    if (rows) counts.push(rows[0].count);
  }
  return counts.length > 0 ? Math.min(...counts) : null;
}
