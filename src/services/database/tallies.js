import { HIGH_LEVEL } from "@/entities/episode/intensity";
import { StorageFault } from "@/entities/errors/fault";
import { MIN_EPISODES } from "@/entities/insights/insights";
import { datesBefore, datesOf, rangeOf, RANGES } from "@/entities/insights/range";
import { ALL_TIME, isPlausibleDay } from "@/entities/time/calendar";
import { LINK_TABLES } from "./links";

const LEVEL_SUMS = "count(*) AS count, sum(intensity) AS intensitySum, max(intensity) AS highest";
const USE_SUMS = "count(*) AS used, sum(helped) AS helped";

// CROSS JOIN makes SQLite start from the episodes in range, so older ones cost nothing.
const withEpisodes = (links) =>
  `episodes CROSS JOIN ${links} ON episodeId = episodes.id WHERE localDate BETWEEN ?1 AND ?2`;

const withHighEpisodes = (links) => `${withEpisodes(links)} AND intensity >= ${HIGH_LEVEL}`;

// For sums that need no intensity, all time can leave the episodes out.
const linksIn = (range) => (range.isOpen ? (links) => `${links} WHERE ?1 < ?2` : withEpisodes);

function linkTally(list, sums, sourceOf) {
  const { links, column } = LINK_TABLES[list];
  return `SELECT ${column} AS id, ${sums} FROM ${sourceOf(links)} GROUP BY ${column}`;
}

const tagTally = (kind, sums, sourceOf) =>
  `SELECT name, tally.* FROM (${linkTally(kind, sums, sourceOf)}) AS tally CROSS JOIN ${kind} ON ${kind}.id = tally.id`;

const queriesFor = (range) => ({
  days: `SELECT localDate AS day, ${LEVEL_SUMS} FROM episodes WHERE localDate BETWEEN ? AND ? GROUP BY 1 ORDER BY 1`,
  // In quarters of a day since a Monday that is earlier than any episode, because SQL's % is wrong below zero.
  times: `SELECT quarter / 4 % 7 AS weekday, quarter % 4 AS part, count(*) AS count FROM (
      SELECT (unixepoch(occurredAt) - unixepoch('0001-01-01') + utcOffsetMinutes * 60) / 21600 AS quarter
      FROM episodes WHERE localDate BETWEEN ? AND ?
    ) GROUP BY 1, 2`,
  triggers: tagTally("triggers", LEVEL_SUMS, withEpisodes),
  signs: tagTally("signs", "count(*) AS count", linksIn(range)),
  reactions: tagTally("reactions", "count(*) AS count", linksIn(range)),
  strategies: tagTally("strategies", USE_SUMS, linksIn(range)),
  uses: linkTally("techniques", USE_SUMS, linksIn(range)),
  usesWhenHigh: ["techniques", "strategies"]
    .map((list) => linkTally(list, USE_SUMS, withHighEpisodes))
    .join(" UNION ALL "),
  exercises: `SELECT techniqueId AS id, count(*) AS count, count(feelingAfter) AS ratedCount, sum(feelingAfter) AS feelingSum
    FROM sessions WHERE localDate BETWEEN ? AND ? AND completed GROUP BY techniqueId`,
});

async function runAll(db, queries, { from, to }) {
  const tallies = {};
  for (const [name, sql] of Object.entries(queries)) tallies[name] = await db.getAllAsync(sql, [from, to]);
  return tallies;
}

const hasGarbledTime = ({ days, times }) =>
  !days.every(({ day }) => isPlausibleDay(day)) || times.some(({ weekday }) => weekday === null);

const FIRST_AND_LAST = `SELECT (SELECT min(localDate) FROM episodes WHERE localDate BETWEEN ?1 AND ?2) AS first,
  (SELECT max(localDate) FROM episodes WHERE localDate BETWEEN ?1 AND ?2) AS last`;

const firstAndLastIn = (db, { from, to }) => db.getFirstAsync(FIRST_AND_LAST, [from, to]);

export const readDates = async (db, range) => datesOf(range, await firstAndLastIn(db, range));

async function tallyBefore(db, range, presentDates) {
  const dates = datesBefore(range, presentDates, (await firstAndLastIn(db, ALL_TIME)).first);
  if (!dates) return null;
  const { days, reactions } = queriesFor(dates);
  return { dates, ...(await runAll(db, { days, reactions }, dates)) };
}

async function findRangesWithEnough(db, today) {
  const rows = await db.getAllAsync(
    `SELECT value ->> 'value' AS id FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM episodes WHERE localDate BETWEEN value ->> 'from' AND value ->> 'to' LIMIT 1 OFFSET ${MIN_EPISODES - 1})`,
    JSON.stringify(RANGES.map(({ value }) => rangeOf(value, today))),
  );
  return rows.map(({ id }) => id);
}

export async function tallyRange(db, range) {
  const tallies = await runAll(db, queriesFor(range), range);
  if (hasGarbledTime(tallies)) throw new StorageFault("damaged");
  const dates = datesOf(range, { first: tallies.days[0]?.day, last: tallies.days.at(-1)?.day });
  const before = await tallyBefore(db, range, dates);
  return { ...tallies, dates, before, rangesWithEnough: await findRangesWithEnough(db, range.today) };
}

// All time, without the rest of Insights.
export const tallyTechniques = (db) => db.getAllAsync(queriesFor(ALL_TIME).uses, [ALL_TIME.from, ALL_TIME.to]);

// All time, with only what `rankHabits` needs.
export async function tallyHabits(db) {
  const { signs, strategies, uses } = queriesFor(ALL_TIME);
  const total = await db.getFirstAsync("SELECT count(*) AS episodeCount FROM episodes");
  return { ...total, ...(await runAll(db, { signs, strategies, uses }, ALL_TIME)) };
}
