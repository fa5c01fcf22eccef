import { mondayOf, shiftDay } from "./calendar";
import { effectsOf } from "./effects";
import { averageOf, formatAverage, percentOf } from "./figures";
import { compareNames } from "./tag";
import { techniques } from "./technique";
import { countOf } from "./text";

export const MIN_EPISODES = 3;
const TOP_TRIGGER_COUNT = 5;

// The first and last day of the present week and those before it. No week count means all time.
export function rangeOf(weekCount, today) {
  if (!weekCount) return { from: "0000-01-01", to: "9999-12-31", isOpen: true };
  const monday = mondayOf(today);
  return { from: shiftDay(monday, -7 * (weekCount - 1)), to: shiftDay(monday, 6), isOpen: false };
}

// The Monday on which a range begins. All time begins in the week of the first of the `days` with an episode.
export const startOf = (range, days) => (range.isOpen && days.length > 0 ? mondayOf(days[0].day) : range.from);

function weeksOf(days, range, today) {
  if (range.isOpen && days.length === 0) return [];
  const lastDay = [today, days.at(-1)?.day ?? today].sort().at(-1);
  const weeks = [];
  let index = 0;
  for (let monday = startOf(range, days); monday <= lastDay;) {
    const nextMonday = shiftDay(monday, 7);
    let count = 0;
    let sum = 0;
    for (; index < days.length && days[index].day < nextMonday; index++) {
      count += days[index].count;
      sum += days[index].intensitySum;
    }
    weeks.push({ monday, count, average: averageOf(sum, count) });
    monday = nextMonday;
  }
  return weeks;
}

// Turns the repository's tallies for a range into the figures on the screen.
export function buildInsights({ days, triggers, signs, strategies, uses, feelings }, range, today) {
  const episodeCount = days.reduce((sum, day) => sum + day.count, 0);
  const ranked = (tags) =>
    [...tags]
      .sort((a, b) => b.count - a.count || compareNames(a, b))
      .map((tag) => ({ ...tag, percent: percentOf(tag.count, episodeCount) }));
  return {
    episodeCount,
    weeks: weeksOf(days, range, today),
    topTriggers: ranked(triggers).slice(0, TOP_TRIGGER_COUNT),
    signs: ranked(signs),
    effects: effectsOf([...techniques, ...[...strategies].sort(compareNames)], [...uses, ...strategies], feelings),
  };
}

export const describeWeek = ({ count, average }) =>
  count > 0 ? `${countOf(count, "episode")}, average ${formatAverage(average)}` : countOf(0, "episode");
