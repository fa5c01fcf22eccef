import { backupDatabaseAsync } from "expo-sqlite";
import { refuseIf } from "@/entities/refusal";
import { openFile, openMemory } from "./file";
import { insertRows } from "./insertRows";
import { migrations } from "./migrations";
import { writeAllNoteKeys } from "./noteKeys";
import { countIndexedEpisodes, readUnlessDamaged, salvageByEpisode, salvageByRowid } from "./salvage";
import { seedPresets } from "./tags";
import { bringUpToDate, migrate } from "./upgrade";

const BEYOND_REPAIR = "Nothing in the file could be recovered. It has not been changed.";

const HOLD_NO_LOGS = ["settings", "noteKeys"];

// Each table with its stored columns. Tables of links come last, since they are found through the episodes.
const LAYOUT = `SELECT list.name, list.wr AS isLinks, group_concat(info.name) AS columns
  FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
  WHERE list.schema = 'main' AND list.name NOT LIKE 'sqlite%' GROUP BY list.name ORDER BY list.wr, list.name`;

// The file's format is the one that most of its tables fit, because its settings may be what was lost.
async function formatOf(file) {
  const found = (await readUnlessDamaged(file, LAYOUT)) ?? [];
  refuseIf(!found.some(({ name }) => name === "episodes") && BEYOND_REPAIR);
  const isFound = (table) => found.some(({ name, columns }) => name === table.name && columns === table.columns);
  const formats = [];
  const scratch = await openMemory();
  try {
    for (const [index, migration] of migrations.entries()) {
      await migrate(scratch, [migration]);
      const tables = await scratch.getAllAsync(LAYOUT);
      formats.push({ version: index + 1, tables, fit: tables.filter(isFound).length });
    }
  } finally {
    await scratch.closeAsync();
  }
  return formats.reduce((best, format) => (format.fit > best.fit ? format : best));
}

// Resolves to whether every row went in. One that the schema refuses was garbled, and is left out.
async function insertSoundRows(copy, table, rows) {
  if (rows.length === 0) return true;
  try {
    await insertRows(copy, table, rows);
    return true;
  } catch (error) {
    if (!/constraint failed|cannot store|malformed JSON/.test(error.message)) throw error;
    if (rows.length === 1) return false;
    const middle = Math.floor(rows.length / 2);
    const isFirstWhole = await insertSoundRows(copy, table, rows.slice(0, middle));
    return (await insertSoundRows(copy, table, rows.slice(middle))) && isFirstWhole;
  }
}

// Treats a row that was lost as the schema treats one that is deleted. Resolves to whether there were none.
async function dropLinksToLostRows(copy, table) {
  let changes = 0;
  for (const key of await copy.getAllAsync("SELECT * FROM pragma_foreign_key_list(?)", table)) {
    const action = key.on_delete === "SET NULL" ? `UPDATE ${table} SET ${key.from} = NULL` : `DELETE FROM ${table}`;
    const isLost = `${key.from} NOT NULL AND ${key.from} NOT IN (SELECT id FROM ${key.table})`;
    changes += (await copy.runAsync(`${action} WHERE ${isLost}`)).changes;
  }
  return changes === 0;
}

const episodeIdsIn = async (db) => (await db.getAllAsync("SELECT id FROM episodes")).map(({ id }) => id);

async function fillCopy(file, copy) {
  const format = await formatOf(file);
  await migrate(copy, migrations.slice(0, format.version));
  await copy.execAsync("DELETE FROM settings");

  const checks = [];
  for (const { name, isLinks, columns } of format.tables) {
    const { rows, isWhole } = isLinks
      ? await salvageByEpisode(file, name, await episodeIdsIn(copy))
      : await salvageByRowid(file, name, columns);
    const areAllSound = await insertSoundRows(copy, name, rows);
    if (!HOLD_NO_LOGS.includes(name)) checks.push(isWhole, areAllSound);
  }
  for (const { name } of format.tables)
    checks.push((await dropLinksToLostRows(copy, name)) || HOLD_NO_LOGS.includes(name));

  await copy.runAsync(
    "INSERT INTO settings (id, schemaVersion) VALUES (1, ?1) ON CONFLICT DO UPDATE SET schemaVersion = ?1",
    format.version,
  );
  await bringUpToDate(copy, migrations);
  await seedPresets(copy);
  await writeAllNoteKeys(copy);

  const recovered = (await episodeIdsIn(copy)).length;
  const lost = Math.max(0, ((await countIndexedEpisodes(file)) ?? 0) - recovered);
  return { recovered, lost, isWhole: lost === 0 && checks.every(Boolean) };
}

async function refuseUnsound(copy) {
  const { integrity_check: verdict } = await copy.getFirstAsync("PRAGMA integrity_check(1)");
  refuseIf((verdict !== "ok" || (await copy.getFirstAsync("PRAGMA foreign_key_check"))) && BEYOND_REPAIR);
}

// Rebuilds the file's rows in memory, and puts that copy in the file's place if `mayReplace(outcome)` resolves to true.
// The outcome is `{ recovered, lost, isWhole }`, where `lost` counts only the logs that are known to have been there.
export async function repairFile(mayReplace) {
  const file = await openFile();
  const copy = await openMemory();
  try {
    // Without this, SQLite reads nothing of a file that was cut short.
    await file.execAsync("PRAGMA writable_schema = ON");
    const outcome = await fillCopy(file, copy);
    await refuseUnsound(copy);
    if (!(await mayReplace(outcome))) return null;
    // A backup is one transaction on the file, so a kill or a full disk leaves the file as it was.
    await backupDatabaseAsync({ sourceDatabase: copy, destDatabase: file });
    return outcome;
  } finally {
    await copy.closeAsync();
    await file.closeAsync();
  }
}
