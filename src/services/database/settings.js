import { refuseIf } from "@/entities/errors/refusal";
import { breakShape, settingsProblem, withChange } from "@/entities/settings";
import { editTimeAfter } from "./columns";
import { noteDeletedText } from "./scrub";

// A garbled value is dropped, because it would crash a screen or spoil a backup.
const readableTime = (text) => text && new Date(text).toJSON();
const readableBreak = (stored) => stored && (breakShape().safeParse(stored).data ?? null);

export async function readSettings(db) {
  const row = await db.getFirstAsync("SELECT * FROM settings");
  return {
    hapticsEnabled: row.hapticsEnabled === 1,
    theme: row.theme,
    sound: row.sound,
    noHolds: row.noHolds === 1,
    routines: JSON.parse(row.routines),
    plan: row.plan,
    planDraft: row.planDraft,
    planEditedAt: readableTime(row.planEditedAt),
    lastCopyAt: readableTime(row.lastCopyAt),
    currentBreak: readableBreak(JSON.parse(row.currentBreak)),
    disclaimerAcknowledged: row.disclaimerAcknowledged === 1,
  };
}

export async function updateSettings(db, change) {
  refuseIf(settingsProblem(change));
  const before = await readSettings(db);
  const settings = withChange(before, change);
  // Only a restore brings an edit time of its own.
  if (settings.plan !== before.plan)
    settings.planEditedAt = change.planEditedAt ?? editTimeAfter(before.planEditedAt, Date.now());
  const isTextLost = (field) => before[field] && !settings[field]?.includes(before[field]);
  if (["plan", "planDraft"].some(isTextLost)) await noteDeletedText(db);
  const row = {
    ...settings,
    routines: JSON.stringify(settings.routines),
    currentBreak: JSON.stringify(settings.currentBreak),
  };
  await db.runAsync(`UPDATE settings SET ${Object.keys(row).map((column) => `${column} = ?`)}`, Object.values(row));
  return settings;
}

export const createSettings = ({ read, write }) => ({
  get: () => read(readSettings),

  update: (change) => write(["settings"], (db) => updateSettings(db, change)),
});
