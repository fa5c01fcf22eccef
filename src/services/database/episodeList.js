import { LINKS } from "@/entities/backup/links";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { excerptFor, matchingWords, searchKey, searchWords } from "@/entities/episode/search";
import { linkedIds } from "@/entities/episode/tag";
import { techniques } from "@/entities/exercise/technique";
import { ALL_TIME } from "@/entities/time/calendar";
import { isAmong, momentFrom } from "./columns";
import { LINK_TABLES, LINKED_FIELDS, readLinks } from "./links";
import { listAllTags } from "./tags";

const NEWEST_FIRST = "localDate DESC, occurredAt DESC, loggedAt DESC, id DESC";

const NAMED_LINKS = LINKS.filter(({ list }) => list !== "sessions");

const linkedTo = (kind, parameter) =>
  `SELECT episodeId FROM ${LINK_TABLES[kind].links} WHERE ${LINK_TABLES[kind].column} ${isAmong(parameter)}`;

// An episode has a word if its note does, or a name that it is marked with. The word is in parameter `at`, and the ids
// of those names in the next. instr is used because LIKE would take a typed % or _ as a wildcard.
const hasWord = (at) => `AND +id IN (SELECT episodeId FROM noteKeys WHERE instr(key, ?${at})
  ${NAMED_LINKS.map(({ list }) => `UNION ALL ${linkedTo(list, `?${at + 1}`)}`).join(" ")})`;

// Those of a row's triggers that the filter asks for come first.
const ROW = `id, occurredAt, utcOffsetMinutes, intensity, notes NOT NULL AS hasNote,
  (SELECT json_group_array(name ORDER BY triggerId ${isAmong("?5")} DESC, sortOrder)
   FROM episodeTriggers CROSS JOIN triggers ON triggers.id = triggerId WHERE episodeId = episodes.id) AS triggers`;

// A filter is any of `{ from, to, minIntensity, maxIntensity, triggerIds, search }`. Any one of its triggers will do.
// Resolves to the `sql` from FROM on, its `parameters`, and the `terms`: each word, with the tags that have it.
async function queryFor(db, filter) {
  const {
    from = ALL_TIME.from,
    to = ALL_TIME.to,
    minIntensity = MIN_LEVEL,
    maxIntensity = MAX_LEVEL,
    triggerIds = [],
    search = "",
  } = filter;
  const words = searchWords(search);
  const tags = words.length === 0 ? [] : [...Object.values(await listAllTags(db)).flat(), ...techniques];
  const terms = words.map((word) => ({ word, named: tags.filter(({ name }) => searchKey(name).includes(word)) }));
  const fixed = [from, to, minIntensity, maxIntensity, JSON.stringify(triggerIds)];
  return {
    terms,
    // "+id" stops SQLite from looking rows up by id, so it walks the index that is in order, and stops after one page.
    sql: `FROM episodes WHERE localDate BETWEEN ?1 AND ?2 AND intensity BETWEEN ?3 AND ?4
      AND (?5 = '[]' OR +id IN (${linkedTo("triggers", "?5")}))
      ${terms.map((_, index) => hasWord(fixed.length + 1 + 2 * index)).join(" ")}`,
    parameters: [...fixed, ...terms.flatMap(({ word, named }) => [word, JSON.stringify(named.map(({ id }) => id))])],
  };
}

// The words of the note, or the names, in which a search was found. Words that stand together are given as one.
function matchesIn(row, terms) {
  const notes = row.notes ?? "";
  const phrase = terms.length > 1 && matchingWords(notes, terms.map(({ word }) => word).join(" "));
  if (phrase && searchWords(phrase).every((part) => terms.some(({ word }) => word === part))) return [phrase];
  const links = readLinks(row);
  const ids = NAMED_LINKS.flatMap((link) => linkedIds(links, link));
  const matches = terms.map(
    ({ word, named }) => named.find(({ id }) => ids.includes(id))?.name ?? excerptFor(notes, word),
  );
  return [...new Set(matches)].filter(Boolean);
}

// Newest first, and of two at the same time the one that was logged later.
export async function listEpisodes(db, { limit, ...filter }) {
  const { sql, parameters, terms } = await queryFor(db, filter);
  const isSearch = terms.length > 0;
  const rows = await db.getAllAsync(
    `SELECT ${ROW} ${isSearch ? `, notes, ${LINKED_FIELDS}` : ""} ${sql} ORDER BY ${NEWEST_FIRST} LIMIT ?${parameters.length + 1}`,
    [...parameters, limit],
  );
  return rows.map((row) => ({
    id: row.id,
    moment: momentFrom(row.occurredAt, row.utcOffsetMinutes),
    intensity: row.intensity,
    triggers: JSON.parse(row.triggers),
    hasNote: row.hasNote === 1,
    matches: isSearch ? matchesIn(row, terms) : [],
  }));
}

export async function countEpisodes(db, filter) {
  const { sql, parameters } = await queryFor(db, filter);
  return (await db.getFirstAsync(`SELECT count(*) AS count ${sql}`, parameters)).count;
}
