// What a new database can be built from, besides the old file (repair.js). Each fills an empty database.
import { applyRestore, planRestore } from "../backups";
import { inTransaction } from "../connection";
import { migrations } from "../migrations";
import { updateSettings } from "../settings";
import { bringUpToDate } from "../upgrade";

export const buildEmpty = (db) => bringUpToDate(db, migrations);

export async function buildFromBackup(db, backup, onProgress) {
  await buildEmpty(db);
  await updateSettings(db, { disclaimerAcknowledged: true });
  await inTransaction(db, async () => applyRestore(db, await planRestore(db, backup), onProgress));
}
