import { refuseIf } from "@/entities/errors/refusal";
import { settingsProblem, withChange } from "@/entities/settings";

export async function readSettings(db) {
  const row = await db.getFirstAsync("SELECT * FROM settings");
  return {
    hapticsEnabled: row.hapticsEnabled === 1,
    theme: row.theme,
    sound: row.sound,
    noHolds: row.noHolds === 1,
    routines: JSON.parse(row.routines),
    // A garbled time here would crash the screen that makes backups.
    lastCopyAt: Date.parse(row.lastCopyAt) ? row.lastCopyAt : null,
    disclaimerAcknowledged: row.disclaimerAcknowledged === 1,
  };
}

export async function updateSettings(db, change) {
  refuseIf(settingsProblem(change));
  const settings = withChange(await readSettings(db), change);
  const row = { ...settings, routines: JSON.stringify(settings.routines) };
  await db.runAsync(`UPDATE settings SET ${Object.keys(row).map((column) => `${column} = ?`)}`, Object.values(row));
  return settings;
}

export const createSettings = ({ read, write }) => ({
  get: () => read(readSettings),

  update: (change) => write(["settings"], (db) => updateSettings(db, change)),
});
