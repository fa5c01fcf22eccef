// The one move behind Repair, Restore over a broken file, and Start fresh: build a new database, check it, and only
// then put it in the old one's place. A kill or a failed write leaves the old file as it was, or the new one whole.
import { backupDatabaseAsync } from "expo-sqlite";
import { reasonFor, StorageFault } from "@/entities/errors/fault";
import { deleteDatabaseFile, IN_MEMORY, MAIN_FILE, SPARE_FILE, withDatabase } from "../databaseFiles";

const isEmpty = async (db) => (await db.getFirstAsync("PRAGMA page_count")).page_count === 0;

// SQLite does this in one transaction.
const copyOver = (sourceDatabase, destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase });

// Without this pragma, SQLite neither reads nor writes a file that was cut short.
export const withBrokenFile = (name, task) =>
  withDatabase(name, async (file) => {
    await file.execAsync("PRAGMA writable_schema = ON");
    return task(file);
  });

const writeFile = (name, built) => withBrokenFile(name, (file) => copyOver(built, file));

async function check(built) {
  const { integrity_check: verdict } = await built.getFirstAsync("PRAGMA integrity_check(1)");
  if (verdict !== "ok" || (await built.getFirstAsync("PRAGMA foreign_key_check"))) throw new StorageFault("damaged");
}

// expo-sqlite cannot rename a file, so the spare is a safe copy for the time in which there is no main file.
async function swapThroughSpare(built) {
  await writeFile(SPARE_FILE, built);
  await deleteDatabaseFile(MAIN_FILE);
  await writeFile(MAIN_FILE, built).catch((error) => {
    throw new StorageFault("unfinished", error);
  });
}

// `build(db)` fills an empty database in memory. Its result is passed on, and false calls the replacement off.
// The repository must be closed.
export const replaceDatabase = (build) =>
  withDatabase(IN_MEMORY, async (built) => {
    const result = await build(built);
    if (result === false) return false;
    await check(built);
    await writeFile(MAIN_FILE, built).catch((error) => {
      if (reasonFor(error) === "full") throw error;
      return swapThroughSpare(built);
    });
    return result;
  });

// At launch. An empty main file beside a spare that holds something is a swap that was interrupted.
export async function finishSwap(mainFile) {
  if (!(await isEmpty(mainFile))) return;
  await withDatabase(SPARE_FILE, async (spare) => {
    if (await isEmpty(spare)) return;
    await copyOver(spare, mainFile).catch((error) => {
      throw new StorageFault("unfinished", error);
    });
  });
}

// Only once the main file has opened. A spare that stayed would keep text that the user later deletes.
export const removeSpare = () => deleteDatabaseFile(SPARE_FILE);
