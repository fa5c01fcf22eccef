// Builds a new database from what can be read of the damaged file.
import { addLostLinks, addLostRows, noLosses } from "@/entities/backup/losses";
import { LISTS } from "@/entities/backup/records";
import { refuseIf } from "@/entities/errors/refusal";
import { isAmong } from "../columns";
import { IN_MEMORY, MAIN_FILE, withDatabase } from "../databaseFiles";
import { writeEpisodeRecords } from "../episodeRecords";
import { insertRows } from "../insertRows";
import { LINK_TABLES } from "../links";
import { migrations } from "../migrations";
import { readHistory } from "../readHistory";
import { updateSettings } from "../settings";
import { migrate, upgradeFrom } from "../upgrade";
import { withBrokenFile } from "./replace";
import { readUnlessDamaged, salvageLinks, salvageRows } from "./salvage";

const BEYOND_REPAIR =
  "Repair can't help: the part of the file that leads to your episodes is gone. " +
  "The file hasn't been changed. If you have a backup, restore it instead.";

// Each table with its stored columns. Tables of links come last, since they are found through the episodes.
const LAYOUT = `SELECT list.name, list.wr AS isLinks, group_concat(info.name) AS columns
  FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
  WHERE list.schema = 'main' AND list.name NOT LIKE 'sqlite%' GROUP BY list.name ORDER BY list.wr, list.name`;

// The file's format is the one that most of its tables fit, because its settings may be what was lost.
async function formatOf(file) {
  const found =
    (await readUnlessDamaged(file, "SELECT sql FROM sqlite_master")) && (await readUnlessDamaged(file, LAYOUT));
  refuseIf(!found?.some(({ name }) => name === "episodes") && BEYOND_REPAIR);
  const isFound = (table) => found.some(({ name, columns }) => name === table.name && columns === table.columns);
  return withDatabase(IN_MEMORY, async (scratch) => {
    let best = null;
    for (const [index, migration] of migrations.entries()) {
      await migrate(scratch, [migration]);
      const tables = await scratch.getAllAsync(LAYOUT);
      const fit = tables.filter(isFound).length;
      if (!best || fit > best.fit) best = { version: index + 1, tables, fit };
    }
    return best;
  });
}

// Resolves to the rows that the schema refused, which were garbled.
async function insertAcceptedRows(db, table, rows) {
  try {
    await insertRows(db, table, rows);
    return [];
  } catch (error) {
    if (!/constraint failed|cannot store|malformed JSON/.test(error.message)) throw error;
    if (rows.length === 1) return rows;
    const middle = Math.floor(rows.length / 2);
    const refused = await insertAcceptedRows(db, table, rows.slice(0, middle));
    return [...refused, ...(await insertAcceptedRows(db, table, rows.slice(middle)))];
  }
}

async function copyRows(file, db, { name, columns }, losses) {
  const { rows, lostCount } = await salvageRows(file, name, columns);
  refuseIf(name === "episodes" && rows.length === 0 && lostCount > 0 && BEYOND_REPAIR);
  addLostRows(losses, name, lostCount + (await insertAcceptedRows(db, name, rows)).length);
}

async function copyLinks(file, db, { name }, losses) {
  const episodeIds = (await db.getAllAsync("SELECT id FROM episodes")).map(({ id }) => id);
  const { rows, unreadIds, strayCount } = await salvageLinks(file, name, episodeIds);
  // If episodes are lost, stray links are most likely theirs, and are not reported as a further loss.
  if (!losses.rows.episodes || strayCount === Infinity) addLostRows(losses, "details", strayCount);
  const refused = await insertAcceptedRows(db, name, rows);
  const list = Object.keys(LINK_TABLES).find((other) => LINK_TABLES[other].links === name);
  addLostLinks(losses, list, [...unreadIds, ...refused.map(({ episodeId }) => episodeId)]);
}

// Copies every table as the file's own format has it, and then upgrades the copy.
async function copyTables(file, db, losses) {
  const { version, tables } = await formatOf(file);
  await migrate(db, migrations.slice(0, version));
  await db.execAsync("DELETE FROM settings");
  // The upgrade writes the search keys afresh.
  for (const table of tables.filter(({ name }) => name !== "noteKeys")) {
    await (table.isLinks ? copyLinks : copyRows)(file, db, table, losses);
  }
  const { changes } = await db.runAsync("INSERT OR IGNORE INTO settings (id, schemaVersion) VALUES (1, ?)", version);
  addLostRows(losses, "settings", changes);
  await upgradeFrom(db, migrations, version);
  await updateSettings(db, { disclaimerAcknowledged: true });
}

// Resolves to `{ episodeCount, losses }`.
export async function buildFromDamagedFile(db, onProgress) {
  const losses = noLosses();
  await withBrokenFile(MAIN_FILE, (file) => copyTables(file, db, losses));

  // What SQLite accepts may still be garbled, or link to a row that was lost.
  const { history, mended } = await readHistory(db, { onProgress, losses });
  await writeEpisodeRecords(db, mended);
  await db.execAsync("PRAGMA foreign_keys = ON");
  for (const list of LISTS) {
    await db.runAsync(
      `DELETE FROM ${list} WHERE id NOT ${isAmong("?")}`,
      JSON.stringify(history[list].map(({ id }) => id)),
    );
  }
  return { episodeCount: history.episodes.length, losses };
}
