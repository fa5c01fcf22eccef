// The four fields of an episode that are kept as rows in a table of links.
import { KINDS, TAG_KINDS } from "@/entities/tag";
import { isAmong } from "./columns";
import { TAG_LINKS } from "./tags";

const LINKS = [
  ...KINDS.map((kind) => ({ ...TAG_KINDS[kind], ...TAG_LINKS[kind], table: kind })),
  { field: "techniques", hasUses: true, links: "episodeTechniques", column: "techniqueId" },
];

// Result columns for a query on `episodes`, which `readLinks` turns into those fields.
export const LINKED_FIELDS = LINKS.map(({ field, hasUses, links, column }) => {
  const value = hasUses ? `json_group_object(${column}, iif(helped, 'helped', 'used'))` : `json_group_array(${column})`;
  return `(SELECT ${value} FROM ${links} WHERE episodeId = episodes.id) AS ${field}`;
}).join();

export const readLinks = (row) => Object.fromEntries(LINKS.map(({ field }) => [field, JSON.parse(row[field])]));

// Replaces the links of these episodes. A tag that was deleted after it was chosen is passed over.
export async function writeLinks(db, episodes) {
  const episodeIds = JSON.stringify(episodes.map(({ id }) => id));
  for (const { field, hasUses, links, table } of LINKS) {
    await db.runAsync(`DELETE FROM ${links} WHERE episodeId ${isAmong("?")}`, episodeIds);
    const rows = episodes.flatMap(({ id, [field]: chosen }) =>
      hasUses ? Object.entries(chosen).map(([linked, use]) => [id, linked, use]) : chosen.map((linked) => [id, linked]),
    );
    if (rows.length === 0) continue;
    await db.runAsync(
      `INSERT OR IGNORE INTO ${links} SELECT value ->> 0, value ->> 1 ${hasUses ? ", value ->> 2 = 'helped'" : ""}
       FROM json_each(?) ${table ? `WHERE value ->> 1 IN (SELECT id FROM ${table})` : ""}`,
      JSON.stringify(rows),
    );
  }
}
