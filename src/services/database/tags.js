// Triggers, strategies and signs: each has a table of its own name, and a table of links.
import { v4 as newId } from "react-native-uuid/dist/v4";
import { refuseIf } from "@/entities/refusal";
import { KINDS, nameKey, nameProblem, TAG_KINDS } from "@/entities/tag";
import { tidy } from "@/entities/text";
import { noteDeletedText } from "./scrub";

export const TAG_LINKS = {
  triggers: { links: "episodeTriggers", column: "triggerId" },
  strategies: { links: "episodeStrategies", column: "strategyId" },
  signs: { links: "episodeSigns", column: "signId" },
};

const ALL_TAGS = `${KINDS.map((kind) => `SELECT '${kind}' AS kind, id, name, isPreset, archived, sortOrder FROM ${kind}`).join(" UNION ALL ")} ORDER BY sortOrder`;

// By kind.
export async function listAllTags(db) {
  const tags = Object.fromEntries(KINDS.map((kind) => [kind, []]));
  for (const { kind, id, name, isPreset, archived } of await db.getAllAsync(ALL_TAGS)) {
    tags[kind].push({ id, name, isPreset: isPreset === 1, archived: archived === 1 });
  }
  return tags;
}

const listTags = async (db, kind) => (await listAllTags(db))[kind];

// Adds them in order, after those that are there.
export async function insertTags(db, kind, tags) {
  if (tags.length === 0) return;
  const rows = tags.map(({ id = newId(), name, isPreset = false, archived = false }) => [
    id,
    tidy(name),
    nameKey(name),
    isPreset,
    archived,
  ]);
  await db.runAsync(
    `INSERT INTO ${kind} (id, name, nameKey, isPreset, archived, sortOrder)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       key + (SELECT coalesce(max(sortOrder) + 1, 0) FROM ${kind}) FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

// Adds each preset that is not there.
export async function seedPresets(db) {
  const tags = await listAllTags(db);
  for (const kind of KINDS) {
    const present = new Set(tags[kind].map(({ name }) => nameKey(name)));
    const missing = TAG_KINDS[kind].presets.filter((name) => !present.has(nameKey(name)));
    await insertTags(
      db,
      kind,
      missing.map((name) => ({ name, isPreset: true })),
    );
  }
}

export function createTags({ read, write }, kind) {
  const { links, column } = TAG_LINKS[kind];

  async function refuseBadName(db, name, ownId) {
    const others = (await listTags(db, kind)).filter((tag) => tag.id !== ownId);
    refuseIf(nameProblem(name, others, kind)?.message);
  }

  async function refusePreset(db, id) {
    const preset = await db.getFirstAsync(`SELECT name FROM ${kind} WHERE id = ? AND isPreset`, id);
    refuseIf(preset && `“${preset.name}” is a preset. It can be archived, but not renamed or deleted.`);
  }

  return {
    list: () => read((db) => listTags(db, kind)),

    countUses: (id) =>
      read((db) =>
        db.getFirstAsync(
          `SELECT (SELECT count(*) FROM ${links} WHERE ${column} = ?1) AS episodes,
             (SELECT count(*) FROM drafts WHERE instr(body, ?1)) AS drafts`,
          id,
        ),
      ),

    add: (name) =>
      write([kind], async (db) => {
        await refuseBadName(db, name);
        const id = newId();
        await insertTags(db, kind, [{ id, name }]);
        return id;
      }),

    rename: (id, name) =>
      write([kind], async (db) => {
        await refusePreset(db, id);
        await refuseBadName(db, name, id);
        await db.runAsync(`UPDATE ${kind} SET name = ?, nameKey = ? WHERE id = ?`, [tidy(name), nameKey(name), id]);
        await noteDeletedText(db);
      }),

    setArchived: (id, archived) =>
      write([kind], (db) => db.runAsync(`UPDATE ${kind} SET archived = ? WHERE id = ?`, [archived, id])),

    remove: (id) =>
      write([kind, "episodes"], async (db) => {
        await refusePreset(db, id);
        await db.runAsync(`DELETE FROM ${kind} WHERE id = ?`, id);
        await noteDeletedText(db);
      }),
  };
}
