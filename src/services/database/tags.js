// Each kind of tag has a table of its own name, and a table of links.
import { v4 as newId } from "react-native-uuid/dist/v4";
import { KINDS, nameKey, nameProblem, TAG_KINDS } from "@/entities/episode/tag";
import { refuseIf } from "@/entities/errors/refusal";
import { tidy } from "@/entities/text/text";
import { isAmong } from "./columns";
import { LINK_TABLES } from "./links";
import { noteDeletedText } from "./scrub";

const ALL_TAGS = `${KINDS.map((kind) => `SELECT '${kind}' AS kind, id, name, isPreset, archived, sortOrder FROM ${kind}`).join(" UNION ALL ")} ORDER BY sortOrder`;

// Resolves to a list of tags for each kind.
export async function listAllTags(db) {
  const tags = Object.fromEntries(KINDS.map((kind) => [kind, []]));
  for (const { kind, id, name, isPreset, archived } of await db.getAllAsync(ALL_TAGS)) {
    tags[kind].push({ id, name, isPreset: isPreset === 1, archived: archived === 1 });
  }
  return tags;
}

const listTags = async (db, kind) => (await listAllTags(db))[kind];

// Renames those that are there, and adds the others in order at the end. The caller has made sure that no two tags
// end up with one name, so a row that still has one of these keys only has it from an earlier or a garbled name.
export async function writeTags(db, kind, tags, { isPreset = false } = {}) {
  if (tags.length === 0) return;
  const rows = JSON.stringify(
    tags.map(({ id = newId(), name, archived = false }) => [id, tidy(name), nameKey(name), archived]),
  );
  await db.runAsync(`UPDATE ${kind} SET nameKey = id WHERE nameKey IN (SELECT value ->> 2 FROM json_each(?))`, rows);
  await db.runAsync(
    `INSERT INTO ${kind} (id, name, nameKey, archived, isPreset, sortOrder)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?2, key + (SELECT coalesce(max(sortOrder) + 1, 0) FROM ${kind})
     FROM json_each(?1) WHERE true
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey, isPreset = excluded.isPreset`,
    [rows, isPreset],
  );
}

export const setArchived = (db, kind, ids, archived) =>
  db.runAsync(`UPDATE ${kind} SET archived = ? WHERE id ${isAmong("?")}`, [archived, JSON.stringify(ids)]);

// Adds each preset that is not there. An own tag that has its name becomes that preset.
export async function seedPresets(db) {
  const tags = await listAllTags(db);
  for (const kind of KINDS) {
    const byKey = new Map(tags[kind].map((tag) => [nameKey(tag.name), tag]));
    const presetKeys = new Set(tags[kind].filter(({ isPreset }) => isPreset).map(({ name }) => nameKey(name)));
    const missing = TAG_KINDS[kind].presets.filter((name) => !presetKeys.has(nameKey(name)));
    await writeTags(
      db,
      kind,
      missing.map((name) => ({ ...byKey.get(nameKey(name)), name })),
      { isPreset: true },
    );
  }
}

export function createTags({ read, write }, kind) {
  const { links, column } = LINK_TABLES[kind];

  async function refuseBadName(db, name, ownId) {
    const tags = await listTags(db, kind);
    // A name from before a rule was added may stay as it is.
    if (tags.some((tag) => tag.id === ownId && tag.name === tidy(name))) return;
    const others = tags.filter((tag) => tag.id !== ownId);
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
        await writeTags(db, kind, [{ id, name }]);
        return id;
      }),

    rename: (id, name) =>
      write([kind], async (db) => {
        await refusePreset(db, id);
        await refuseBadName(db, name, id);
        await writeTags(db, kind, [{ id, name }]);
        await noteDeletedText(db);
      }),

    setArchived: (id, archived) => write([kind], (db) => setArchived(db, kind, [id], archived)),

    remove: (id) =>
      write([kind, "episodes"], async (db) => {
        await refusePreset(db, id);
        await db.runAsync(`DELETE FROM ${kind} WHERE id = ?`, id);
        await noteDeletedText(db);
      }),
  };
}
