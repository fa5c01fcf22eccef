import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { matchingWords, searchKey } from "@/entities/episode/search";
import { KINDS } from "@/entities/episode/tag";
import { findTechnique, techniques } from "@/entities/exercise/technique";
import { ALL_TIME } from "@/entities/time/calendar";
import { isAmong, momentFrom } from "./columns";
import { LINK_TABLES } from "./links";
import { listAllTags } from "./tags";

const NEWEST_FIRST = "localDate DESC, occurredAt DESC, loggedAt DESC, id DESC";

const linkedTo = (kind, parameter) =>
  `SELECT episodeId FROM ${LINK_TABLES[kind].links} WHERE ${LINK_TABLES[kind].column} ${isAmong(parameter)}`;

// instr is used because LIKE would take a typed % or _ as a wildcard. "+id" stops SQLite from looking rows up by id, so
// it walks the index that is already in order and can stop after one page.
const MATCHES = `FROM episodes WHERE localDate BETWEEN ?1 AND ?2 AND intensity BETWEEN ?3 AND ?4
  AND (?5 = '[]' OR +id IN (${linkedTo("triggers", "?5")}))
  AND (?6 = '' OR +id IN (SELECT episodeId FROM noteKeys WHERE instr(key, ?6)
    UNION ALL ${KINDS.map((kind) => linkedTo(kind, "?7")).join(" UNION ALL ")}
    UNION ALL SELECT episodeId FROM episodeTechniques WHERE techniqueId ${isAmong("?7")}))`;

const FOUND_NAME = `coalesce(${KINDS.map((kind) => {
  const { links, column } = LINK_TABLES[kind];
  return `(SELECT name FROM ${links} CROSS JOIN ${kind} ON ${kind}.id = ${column}
    WHERE episodeId = episodes.id AND ${column} ${isAmong("?7")} ORDER BY sortOrder)`;
})})`;

// Those of a row's triggers that the filter or the search asks for come first.
const ROW = `id, occurredAt, utcOffsetMinutes, intensity, notes NOT NULL AS hasNote, iif(?6 = '', NULL, notes) AS notes,
  (SELECT json_group_array(name ORDER BY triggerId ${isAmong("?5")} DESC, triggerId ${isAmong("?7")} DESC, sortOrder)
   FROM episodeTriggers CROSS JOIN triggers ON triggers.id = triggerId WHERE episodeId = episodes.id) AS triggers,
  (SELECT techniqueId FROM episodeTechniques WHERE episodeId = episodes.id AND techniqueId ${isAmong("?7")}) AS foundUse,
  ${FOUND_NAME} AS foundName`;

// A filter is any of `{ from, to, minIntensity, maxIntensity, triggerIds, search }`. Any one of its triggers will do.
async function parametersOf(db, filter) {
  const {
    from = ALL_TIME.from,
    to = ALL_TIME.to,
    minIntensity = MIN_LEVEL,
    maxIntensity = MAX_LEVEL,
    triggerIds = [],
  } = filter;
  const key = searchKey(filter.search ?? "");
  const tags = key === "" ? [] : [...Object.values(await listAllTags(db)).flat(), ...techniques];
  const foundIds = tags.filter(({ name }) => searchKey(name).includes(key)).map(({ id }) => id);
  return [from, to, minIntensity, maxIntensity, JSON.stringify(triggerIds), key, JSON.stringify(foundIds)];
}

// Newest first, and of two at the same time the one that was logged later. A row's `match` is what a search found in it.
export async function listEpisodes(db, { limit, ...filter }) {
  const parameters = await parametersOf(db, filter);
  const rows = await db.getAllAsync(`SELECT ${ROW} ${MATCHES} ORDER BY ${NEWEST_FIRST} LIMIT ?8`, [
    ...parameters,
    limit,
  ]);
  return rows.map(({ occurredAt, utcOffsetMinutes, hasNote, notes, foundName, foundUse, ...row }) => ({
    ...row,
    triggers: JSON.parse(row.triggers),
    moment: momentFrom(occurredAt, utcOffsetMinutes),
    hasNote: hasNote === 1,
    match: (notes && matchingWords(notes, parameters[5])) ?? foundName ?? findTechnique(foundUse)?.name ?? null,
  }));
}

export const countEpisodes = async (db, filter) =>
  (await db.getFirstAsync(`SELECT count(*) AS count ${MATCHES}`, await parametersOf(db, filter))).count;
