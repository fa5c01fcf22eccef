import { refuseIf } from "@/entities/refusal";
import { settingsProblem } from "@/entities/settings";

async function readSettings(db) {
  const row = await db.getFirstAsync("SELECT * FROM settings");
  return {
    hapticsEnabled: row.hapticsEnabled === 1,
    theme: row.theme,
    disclaimerAcknowledged: row.disclaimerAcknowledged === 1,
  };
}

export const createSettings = ({ read, write }) => ({
  get: () => read(readSettings),

  update: (change) =>
    write(["settings"], async (db) => {
      refuseIf(settingsProblem(change));
      const settings = { ...(await readSettings(db)), ...change };
      await db.runAsync("UPDATE settings SET hapticsEnabled = ?, theme = ?, disclaimerAcknowledged = ?", [
        settings.hapticsEnabled,
        settings.theme,
        settings.disclaimerAcknowledged,
      ]);
      return settings;
    }),
});
