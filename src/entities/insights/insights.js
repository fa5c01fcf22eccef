import { compareNames } from "../episode/tag";
import { techniques } from "../exercise/technique";
import { countOf, formatCount } from "../text/text";
import { mondayOf, nameDates, shiftDay } from "../time/calendar";
import { averageOf, formatAverage, percentOf } from "./figures";
import { rankByHelpfulness } from "./helpfulness";
import { RANGES } from "./range";

export const MIN_EPISODES = 3;

// Each is six hours, from midnight.
export const DAY_PARTS = ["Night", "Morning", "Afternoon", "Evening"];

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

// With no episodes, the average and the highest are null.
const figuresOf = (rows) => ({
  count: sumOf(rows, "count"),
  average: averageOf(sumOf(rows, "intensitySum"), sumOf(rows, "count")),
  highest: rows.reduce((highest, row) => Math.max(highest, row.highest), null),
});

// The figures of each `length` days between two dates, with the `start` of those days. `days` are tallies, in order.
export function periodsOf(days, { from, to }, length) {
  const periods = [];
  let index = 0;
  for (let start = from; start <= to;) {
    const [first, next] = [index, shiftDay(start, length)];
    while (days[index]?.day < next) index++;
    periods.push({ start, ...figuresOf(days.slice(first, index)) });
    start = next;
  }
  return periods;
}

// A row for each weekday from Monday, of a count for each part of the day.
function gridOf(times) {
  const grid = Array.from({ length: 7 }, () => DAY_PARTS.map(() => 0));
  for (const { weekday, part, count } of times) grid[weekday][part] = count;
  return grid;
}

const rankByCount = (tags, episodeCount) =>
  [...tags]
    .sort((a, b) => b.count - a.count || compareNames(a, b))
    .map((tag) => ({ ...tag, percent: percentOf(tag.count, episodeCount) }));

// A reaction that has stopped stays in the list, at 0.
function withCountsBefore(reactions, before) {
  const countIn = (rows, id) => rows.find((row) => row.id === id)?.count ?? 0;
  const stopped = before?.filter(({ id }) => countIn(reactions, id) === 0).map((row) => ({ ...row, count: 0 })) ?? [];
  return [...reactions, ...stopped].map((row) => ({ ...row, countBefore: before ? countIn(before, row.id) : null }));
}

// The early signs and what helped, which the plan shares with Insights.
export const rankHabits = ({ episodeCount, signs, strategies, uses, ...others }) => ({
  signs: rankByCount(signs, episodeCount),
  helpfulness: rankByHelpfulness(
    [...techniques, ...[...strategies].sort(compareNames)],
    [...uses, ...strategies],
    others,
  ),
});

// Turns the repository's tallies for a range into the figures on the screen.
export function buildInsights(tallies, range) {
  const { dates, days, before, times, triggers, reactions, exercises, rangesWithEnough } = tallies;
  const totals = figuresOf(days);
  const finished = techniques.flatMap(({ id, name }) =>
    exercises.filter((row) => row.id === id).map(({ count }) => ({ name, count })),
  );
  return {
    range,
    dates,
    totals,
    before: before && { dates: before.dates, ...figuresOf(before.days) },
    days,
    weeks: periodsOf(days, { ...dates, from: mondayOf(dates.from) }, 7),
    when: gridOf(times),
    triggers: rankByCount(triggers, totals.count).map((trigger) => ({ ...trigger, ...figuresOf([trigger]) })),
    reactions: rankByCount(withCountsBefore(reactions, before?.reactions), totals.count),
    ...rankHabits({ ...tallies, episodeCount: totals.count }),
    finished,
    finishedCount: sumOf(finished, "count"),
    // The narrowest range that has enough episodes.
    fullRange: RANGES.find(({ value }) => rangesWithEnough.includes(value)),
  };
}

export const describeLevels = ({ average, highest }) => `average ${formatAverage(average)}, highest ${highest}`;

export const describeWeek = (week) =>
  [countOf(week.count, "episode"), week.count > 0 && describeLevels(week)].filter(Boolean).join(", ");

const HEADLINE_TEXTS = {
  Episodes: ({ count }) => formatCount(count),
  Average: ({ average }) => (average ? formatAverage(average) : null),
  Highest: ({ highest }) => (highest ? String(highest) : null),
};

// The three figures that open Insights and the summary, each as `{ label, now, before }`. A missing one is null.
export const headlineFigures = ({ totals, before }) =>
  Object.entries(HEADLINE_TEXTS).map(([label, textOf]) => ({
    label,
    now: textOf(totals),
    before: before && textOf(before),
  }));

export const describeDates = ({ dates, before }, pattern) =>
  nameDates(dates, pattern) + (before ? `, compared with ${nameDates(before.dates, pattern)}` : "");
