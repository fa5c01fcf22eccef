import { StorageFault } from "@/entities/errors/fault";
import { MIN_EPISODES } from "@/entities/insights/insights";
import { ALL_TIME, isPlausibleDay } from "@/entities/time/calendar";
import { LINK_TABLES } from "./links";

const DAYS = `SELECT localDate AS day, count(*) AS count, sum(intensity) AS intensitySum
  FROM episodes WHERE localDate BETWEEN ? AND ? GROUP BY localDate ORDER BY localDate`;

// CROSS JOIN makes SQLite start from the episodes in range, so older ones cost nothing. All time needs no episodes.
const linksIn = (range, links) =>
  range.isOpen
    ? `${links} WHERE ?1 < ?2`
    : `episodes CROSS JOIN ${links} ON episodeId = episodes.id WHERE localDate BETWEEN ?1 AND ?2`;

const USE_SUMS = "count(*) AS used, sum(helped) AS helped";

function tagTally(range, kind, sums) {
  const { links, column } = LINK_TABLES[kind];
  return `SELECT name, tally.* FROM (SELECT ${column} AS id, ${sums} FROM ${linksIn(range, links)} GROUP BY ${column})
    AS tally CROSS JOIN ${kind} ON ${kind}.id = tally.id`;
}

const techniqueTally = (range) =>
  `SELECT techniqueId AS id, ${USE_SUMS} FROM ${linksIn(range, "episodeTechniques")} GROUP BY techniqueId`;

const queriesFor = (range) => ({
  days: DAYS,
  // In quarters of a day since a Monday that is earlier than any episode, because SQL's % is wrong below zero.
  times: `SELECT quarter / 4 % 7 AS weekday, quarter % 4 AS part, count(*) AS count FROM (
      SELECT (unixepoch(occurredAt) - unixepoch('0001-01-01') + utcOffsetMinutes * 60) / 21600 AS quarter
      FROM episodes WHERE localDate BETWEEN ? AND ?
    ) GROUP BY 1, 2`,
  triggers: tagTally(range, "triggers", "count(*) AS count"),
  signs: tagTally(range, "signs", "count(*) AS count"),
  strategies: tagTally(range, "strategies", USE_SUMS),
  uses: techniqueTally(range),
  feelings: `SELECT techniqueId AS id, count(feelingAfter) AS count, sum(feelingAfter) AS sum
    FROM sessions WHERE localDate BETWEEN ? AND ? AND completed GROUP BY techniqueId`,
});

async function runAll(db, queries, { from, to }) {
  const tallies = {};
  for (const [name, sql] of Object.entries(queries)) tallies[name] = await db.getAllAsync(sql, [from, to]);
  return tallies;
}

const hasGarbledTime = ({ days, times }) =>
  !days.every(({ day }) => isPlausibleDay(day)) || times.some(({ weekday }) => weekday === null);

// `enoughSince` is the latest day from which there are enough episodes for Insights.
export async function tallyRange(db, range) {
  const tallies = await runAll(db, queriesFor(range), range);
  if (hasGarbledTime(tallies)) throw new StorageFault("damaged");
  const daysBefore = range.before ? await db.getAllAsync(DAYS, [range.before.from, range.before.to]) : [];
  const enough = await db.getFirstAsync(
    "SELECT localDate FROM episodes ORDER BY localDate DESC LIMIT 1 OFFSET ?",
    MIN_EPISODES - 1,
  );
  return { ...tallies, daysBefore, enoughSince: enough?.localDate };
}

// All time, without the rest of Insights.
export const tallyTechniques = (db) => db.getAllAsync(techniqueTally(ALL_TIME), [ALL_TIME.from, ALL_TIME.to]);

// All time, with only what `rankHabits` needs.
export async function tallyHabits(db) {
  const { signs, strategies, uses } = queriesFor(ALL_TIME);
  const total = await db.getFirstAsync("SELECT count(*) AS episodeCount FROM episodes");
  return { ...total, ...(await runAll(db, { signs, strategies, uses }, ALL_TIME)) };
}
