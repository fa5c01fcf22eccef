import { reasonFor, StorageFault } from "@/entities/errors/fault";
import { inTransaction } from "./connection";
import { writeAllNoteKeys } from "./noteKeys";
import { seedPresets } from "./tags";

const isIntact = async (db) => (await db.getFirstAsync("PRAGMA quick_check(1)")).quick_check === "ok";

// The format of a file, which is 0 while it is empty.
async function readVersion(db) {
  const tables = await db.getAllAsync("SELECT name FROM sqlite_master");
  if (tables.length === 0) return 0;
  const hasSettings = tables.some(({ name }) => name === "settings");
  const row = hasSettings && (await db.getFirstAsync("SELECT schemaVersion FROM settings"));
  if (!row) throw new StorageFault("damaged");
  return row.schemaVersion;
}

export async function migrate(db, migrations) {
  for (const steps of migrations) await db.execAsync(steps.join(";\n"));
}

// The presets and the search keys come from the app's present rules, so they follow the last migration.
export async function upgradeFrom(db, migrations, version) {
  await migrate(db, migrations.slice(version));
  await seedPresets(db);
  await writeAllNoteKeys(db);
  await db.runAsync("UPDATE settings SET schemaVersion = ?", migrations.length);
}

// Checks the file before anything is written to it, then migrates it in one transaction, or not at all.
export async function bringUpToDate(db, migrations, onEmpty) {
  const version = await readVersion(db);
  if (version === 0) onEmpty?.();
  if (version > migrations.length) throw new StorageFault("newer");
  // The check reports a page that it failed to read as damage, so damage has to show twice.
  if (!(await isIntact(db)) && !(await isIntact(db))) throw new StorageFault("damaged");
  if (version === migrations.length) return;

  await inTransaction(db, () => upgradeFrom(db, migrations, version)).catch((error) => {
    throw reasonFor(error) ? error : new StorageFault("migration", error);
  });
}
