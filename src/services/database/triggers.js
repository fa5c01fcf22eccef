import { v4 as newId } from "react-native-uuid/dist/v4";
import { refuseIf } from "@/entities/refusal";
import { nameKey, nameProblem, PRESET_NAMES, tidyName } from "@/entities/trigger";
import { noteDeletedText } from "./scrub";

async function listTriggers(db) {
  const rows = await db.getAllAsync("SELECT id, name, isPreset, archived FROM triggers ORDER BY sortOrder");
  return rows.map((row) => ({ ...row, isPreset: row.isPreset === 1, archived: row.archived === 1 }));
}

async function insertTrigger(db, name, isPreset) {
  const id = newId();
  await db.runAsync(
    `INSERT INTO triggers (id, name, nameKey, isPreset, sortOrder)
     SELECT ?, ?, ?, ?, coalesce(max(sortOrder) + 1, 0) FROM triggers`,
    [id, tidyName(name), nameKey(name), isPreset],
  );
  return id;
}

// Adds each preset that is not there.
export async function seedPresets(db) {
  const present = await listTriggers(db);
  for (const name of PRESET_NAMES) if (!nameProblem(name, present)) await insertTrigger(db, name, true);
}

async function refuseBadName(db, name, ownId) {
  const others = (await listTriggers(db)).filter((trigger) => trigger.id !== ownId);
  refuseIf(nameProblem(name, others)?.message);
}

async function refusePreset(db, id) {
  const preset = await db.getFirstAsync("SELECT name FROM triggers WHERE id = ? AND isPreset", id);
  refuseIf(preset && `“${preset.name}” is a preset. It can be archived, but not renamed or deleted.`);
}

export const createTriggers = ({ read, write }) => ({
  list: () => read(listTriggers),

  countEpisodes: (id) =>
    read(async (db) => (await db.getFirstAsync("SELECT count(*) AS n FROM episodeTriggers WHERE triggerId = ?", id)).n),

  add: (name) =>
    write(["triggers"], async (db) => {
      await refuseBadName(db, name);
      return insertTrigger(db, name, false);
    }),

  rename: (id, name) =>
    write(["triggers"], async (db) => {
      await refusePreset(db, id);
      await refuseBadName(db, name, id);
      await db.runAsync("UPDATE triggers SET name = ?, nameKey = ? WHERE id = ?", [tidyName(name), nameKey(name), id]);
      await noteDeletedText(db);
    }),

  setArchived: (id, archived) =>
    write(["triggers"], (db) => db.runAsync("UPDATE triggers SET archived = ? WHERE id = ?", [archived, id])),

  remove: (id) =>
    write(["triggers", "episodes"], async (db) => {
      await refusePreset(db, id);
      await db.runAsync("DELETE FROM triggers WHERE id = ?", id);
      await noteDeletedText(db);
    }),
});
