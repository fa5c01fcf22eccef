// The fields of an episode that are kept as rows in a table of links.
import { LINKS } from "@/entities/backup/links";
import { linkedIds } from "@/entities/episode/tag";
import { isAmong } from "./columns";

// By the list that they link to.
export const LINK_TABLES = {
  triggers: { links: "episodeTriggers", column: "triggerId" },
  strategies: { links: "episodeStrategies", column: "strategyId" },
  signs: { links: "episodeSigns", column: "signId" },
  reactions: { links: "episodeReactions", column: "reactionId" },
  techniques: { links: "episodeTechniques", column: "techniqueId" },
  sessions: { links: "episodeEarlierSessions", column: "sessionId" },
};

// Result columns for a query on `episodes`, which `readLinks` turns into those fields.
// The second test drops a row with a garbled key, which a search of the index would take for its neighbour's.
export const LINKED_FIELDS = LINKS.map(({ field, hasUses, list }) => {
  const { links, column } = LINK_TABLES[list];
  return `(SELECT group_concat(${hasUses ? "helped || " : ""}${column}) FROM ${links}
    WHERE episodeId = episodes.id AND +episodeId = episodes.id) AS ${field}`;
}).join();

// Not JSON, which one garbled byte would make unreadable as a whole. No id has a comma.
function readField(text, hasUses) {
  const items = text?.split(",") ?? [];
  return hasUses
    ? Object.fromEntries(items.map((item) => [item.slice(1), item[0] === "1" ? "helped" : "used"]))
    : items;
}

export const readLinks = (row) =>
  Object.fromEntries(LINKS.map(({ field, hasUses }) => [field, readField(row[field], hasUses)]));

// The links that these episodes, which are all that there are, do not account for. Their episode's id is garbled.
export async function countStrayLinks(db, episodes) {
  const counts = Object.values(LINK_TABLES).map(({ links }) => `(SELECT count(*) FROM ${links})`);
  let { count } = await db.getFirstAsync(`SELECT ${counts.join(" + ")} AS count`);
  for (const episode of episodes) for (const link of LINKS) count -= linkedIds(episode, link).length;
  return count;
}

// Replaces the links of these episodes. A tag that was deleted after it was chosen is passed over.
export async function writeLinks(db, episodes) {
  const episodeIds = JSON.stringify(episodes.map(({ id }) => id));
  for (const link of LINKS) {
    const { field, hasUses, list } = link;
    const { links } = LINK_TABLES[list];
    await db.runAsync(`DELETE FROM ${links} WHERE episodeId ${isAmong("?")}`, episodeIds);
    const rows = episodes.flatMap((episode) =>
      linkedIds(episode, link).map((id) => [episode.id, id, episode[field][id]]),
    );
    if (rows.length === 0) continue;
    await db.runAsync(
      `INSERT OR IGNORE INTO ${links} SELECT value ->> 0, value ->> 1 ${hasUses ? ", value ->> 2 = 'helped'" : ""}
       FROM json_each(?) ${list === "techniques" ? "" : `WHERE value ->> 1 IN (SELECT id FROM ${list})`}`,
      JSON.stringify(rows),
    );
  }
}
