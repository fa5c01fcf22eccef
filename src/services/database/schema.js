import { seedPresets } from "./triggers";

class UnusableDatabase extends Error {
  name = "UnusableDatabase";

  // `reason` is "damaged", "newer" or "migration".
  constructor(reason, cause) {
    super(`The database cannot be used: ${reason}`, { cause });
    this.reason = reason;
  }
}

async function readVersion(db) {
  const verdict = await db.getFirstAsync("PRAGMA quick_check(1)");
  if (verdict.quick_check !== "ok") throw new Error(verdict.quick_check);
  const isEmpty = !(await db.getFirstAsync("SELECT 1 FROM sqlite_master"));
  return isEmpty ? 0 : (await db.getFirstAsync("SELECT schemaVersion FROM settings")).schemaVersion;
}

const failAs = (reason) => (cause) => {
  throw new UnusableDatabase(reason, cause);
};

// Checks the file before anything is written to it, then migrates it in one transaction, or not at all.
export async function bringUpToDate(db, migrations) {
  const version = await readVersion(db).catch(failAs("damaged"));
  if (version > migrations.length) throw new UnusableDatabase("newer");
  if (version === migrations.length) return;

  await db
    .withTransactionAsync(async () => {
      for (const statement of migrations.slice(version).flat()) await db.execAsync(statement);
      if (version === 0) await seedPresets(db);
      await db.runAsync("UPDATE settings SET schemaVersion = ?", migrations.length);
    })
    .catch(failAs("migration"));
}
