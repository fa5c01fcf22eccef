// Reads what can still be read of a damaged file.
import { reasonFor } from "@/entities/errors/fault";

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
async function walkTable(db, table, columns) {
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

const indexesOf = async (db, table) =>
  ((await readUnlessDamaged(db, "SELECT name FROM pragma_index_list(?) WHERE NOT partial", table)) ?? []).map(
    ({ name }) => name,
  );

// What each index that is still whole gives for `columns`.
async function readThroughIndexes(db, table, columns) {
  const results = [];
  for (const index of await indexesOf(db, table)) {
    results.push(
      await readUnlessDamaged(db, `SELECT ${columns} FROM ${table} INDEXED BY "${index.replaceAll('"', '""')}"`),
    );
  }
  return results.filter(Boolean);
}

// Resolves to `{ rows, lostCount }`. The count is Infinity when no index can say how many rows there were.
export async function salvageRows(db, table, columns) {
  const { rows, isWhole } = await walkTable(db, table, columns);
  // The lowest count is taken, because a damaged index may list a save that was refused.
  const listed = Math.min(
    ...(await readThroughIndexes(db, table, "count(rowid) AS count")).map(([{ count }]) => count),
  );
  return { rows, lostCount: isWhole && listed === Infinity ? 0 : Math.max(0, listed - rows.length) };
}

// A table of links has no rowids. Halving the episodes closes in on those whose links are unreadable.
async function readByEpisode(db, table, episodeIds) {
  const sql = `SELECT ${table}.* FROM json_each(?) CROSS JOIN ${table} ON episodeId = value`;
  const rows = await readUnlessDamaged(db, sql, JSON.stringify(episodeIds));
  if (rows || episodeIds.length <= 1) return { rows: rows ?? [], unreadIds: rows ? [] : episodeIds };
  const middle = Math.floor(episodeIds.length / 2);
  const first = await readByEpisode(db, table, episodeIds.slice(0, middle));
  const second = await readByEpisode(db, table, episodeIds.slice(middle));
  return { rows: [...first.rows, ...second.rows], unreadIds: [...first.unreadIds, ...second.unreadIds] };
}

const passesCheck = async (db, table) =>
  (await readUnlessDamaged(db, `PRAGMA quick_check(${table})`))?.[0].quick_check === "ok";

// Resolves to the `rows` of these episodes, the `unreadIds` of those whose links could not be read, and a `strayCount`
// of other links that are lost. A table of links is an index itself, and most have a second one with the same rows.
export async function salvageLinks(db, table, episodeIds) {
  const known = new Set(episodeIds);
  const [fullest] = (await readThroughIndexes(db, table, "*"))
    .map((all) => ({ all, rows: all.filter(({ episodeId }) => known.has(episodeId)) }))
    .sort((a, b) => b.rows.length - a.rows.length || a.all.length - b.all.length);
  if (!fullest) {
    const { rows, unreadIds } = await readByEpisode(db, table, episodeIds);
    return { rows: rows.filter(({ episodeId }) => known.has(episodeId)), unreadIds, strayCount: 0 };
  }
  // A garbled page can hide rows without any error, and then only a second copy would have them.
  const mayHideRows = (await indexesOf(db, table)).length === 1 && !(await passesCheck(db, table));
  return {
    rows: fullest.rows,
    unreadIds: [],
    strayCount: mayHideRows ? Infinity : fullest.all.length - fullest.rows.length,
  };
}
