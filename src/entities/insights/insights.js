import { compareNames } from "../episode/tag";
import { techniques } from "../exercise/technique";
import { countOf } from "../text/text";
import { ALL_TIME, mondayOf, shiftDay } from "../time/calendar";
import { averageOf, formatAverage, percentOf } from "./figures";
import { rankByHelpfulness } from "./helpfulness";

export const MIN_EPISODES = 3;
const TOP_TRIGGER_COUNT = 5;

// By week count, narrowest first. No week count means all time.
export const RANGES = [
  { value: 4, label: "4 weeks" },
  { value: 12, label: "12 weeks" },
  { value: null, label: "All time" },
];

// Each is six hours, from midnight.
export const DAY_PARTS = ["Night", "Morning", "Afternoon", "Evening"];

// The first and last day of the present week and those before it. `before` is the same stretch, one range earlier:
// it stops on today's weekday, because the present week is unfinished.
export function rangeOf(weekCount, today) {
  if (!weekCount) return ALL_TIME;
  const from = shiftDay(mondayOf(today), -7 * (weekCount - 1));
  const before = { from: shiftDay(from, -7 * weekCount), to: shiftDay(today, -7 * weekCount) };
  return { from, to: shiftDay(mondayOf(today), 6), isOpen: false, before };
}

function totalOf(days) {
  const count = days.reduce((sum, day) => sum + day.count, 0);
  return {
    count,
    average: averageOf(
      days.reduce((sum, day) => sum + day.intensitySum, 0),
      count,
    ),
  };
}

// All time begins in the week of the first of the `days` with an episode.
function weeksOf(days, range, today) {
  if (range.isOpen && days.length === 0) return [];
  const lastDay = [today, days.at(-1)?.day ?? today].sort().at(-1);
  const weeks = [];
  let index = 0;
  for (let monday = range.isOpen ? mondayOf(days[0].day) : range.from; monday <= lastDay;) {
    const [first, nextMonday] = [index, shiftDay(monday, 7)];
    while (days[index]?.day < nextMonday) index++;
    weeks.push({ monday, ...totalOf(days.slice(first, index)) });
    monday = nextMonday;
  }
  return weeks;
}

function comparisonOf(days, daysBefore, today) {
  const [now, before] = [days.filter(({ day }) => day <= today), daysBefore].map(totalOf);
  return Math.min(now.count, before.count) >= MIN_EPISODES ? { now, before } : null;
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

// The early signs and what helped, which the plan shares with Insights.
export const rankHabits = ({ episodeCount, signs, strategies, uses, feelings }) => ({
  signs: rankByCount(signs, episodeCount),
  effects: rankByHelpfulness(
    [...techniques, ...[...strategies].sort(compareNames)],
    [...uses, ...strategies],
    feelings,
  ),
});

// Turns the repository's tallies for a range into the figures on the screen.
export function buildInsights(tallies, range, today) {
  const { days, daysBefore, times, triggers, enoughSince } = tallies;
  const episodeCount = totalOf(days).count;
  return {
    episodeCount,
    weeks: weeksOf(days, range, today),
    comparison: comparisonOf(days, daysBefore, today),
    when: gridOf(times),
    topTriggers: rankByCount(triggers, episodeCount).slice(0, TOP_TRIGGER_COUNT),
    ...rankHabits({ ...tallies, episodeCount }),
    // The narrowest range that has enough episodes.
    fullRange: RANGES.find(({ value }) => enoughSince && rangeOf(value, today).from <= enoughSince),
  };
}

export const describeWeek = ({ count, average }) =>
  count > 0 ? `${countOf(count, "episode")}, average ${formatAverage(average)}` : countOf(0, "episode");

export const describeComparison = ({ now, before }, weekCount) =>
  `These ${weekCount} weeks so far: ${describeWeek(now)}; the ${weekCount} before, to the same day: ${describeWeek(before)}.`;
