import { inTransaction } from "./connection";
import { noteDeletedText, scrub } from "./scrub";
import { seedPresets } from "./tags";

const tableNamesIn = async (db) =>
  (await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")).map(({ name }) => name);

async function emptyTables(db) {
  for (const table of await tableNamesIn(db)) if (table !== "settings") await db.execAsync(`DELETE FROM ${table}`);
  await db.execAsync("UPDATE settings SET plan = NULL, planDraft = NULL, planEditedAt = NULL, currentBreak = 'null'");
  await seedPresets(db);
  await noteDeletedText(db);
}

// With the safeguards on, SQLite would copy every page into its journal, which takes as much room as the file has.
// With them off it only unlinks the pages, and the scrub then cuts them from the file.
// Resolves to the error that stopped the scrub, if one did: the rows are gone by then, and the scrub stays owed.
export const eraseAll = (connection) =>
  connection.withoutSafeguards(async (db) => {
    await inTransaction(db, emptyTables);
    return scrub(db).then(
      () => null,
      (error) => error,
    );
  });

// At launch, finishes an Erase that was killed before its scrub. A file with no episodes is quick to rebuild, so this
// does not wait for the app to go to the background.
export async function finishErasing(db) {
  if (await db.getFirstAsync("SELECT 1 FROM settings WHERE needsScrub AND NOT EXISTS (SELECT 1 FROM episodes)")) {
    await scrub(db);
  }
}
