import { ALL_TIME, mondayOf, shiftDay } from "../time/calendar";
import { DAY_MS } from "../time/moment";

// Insights' ranges, narrowest first.
export const RANGES = [
  { value: "4", label: "4 weeks" },
  { value: "12", label: "12 weeks" },
  { value: "all", label: "All time" },
];

export const LAST_7_DAYS = { value: "7d", label: "Last 7 days" };

// The days whose episodes count, `from` and `to`. Weeks are whole ones, from Monday. The seven days take in tomorrow
// too, which is where an episode stands after a flight east over the date line.
export function rangeOf(value, today) {
  if (value === "all") return { ...ALL_TIME, value, today };
  if (value === LAST_7_DAYS.value) {
    return { value, today, dayCount: 7, from: shiftDay(today, -6), to: shiftDay(today, 1), isOpen: false };
  }
  const dayCount = 7 * Number(value);
  const to = shiftDay(mondayOf(today), 6);
  return { value, today, dayCount, from: shiftDay(to, 1 - dayCount), to, isOpen: false };
}

// The dates that a range is shown with. They run to today, and cover the `first` and `last` day that has an episode.
export function datesOf({ from, today, isOpen }, { first, last }) {
  const days = [today, first, last, !isOpen && from].filter(Boolean).sort();
  return { from: days[0], to: days.at(-1) };
}

// As many days, one range earlier. Null if the user had not begun to log by then, since a count would look like a rise.
export function datesBefore({ dayCount }, dates, firstDayEver) {
  if (!dayCount || !firstDayEver) return null;
  const daysBack = Math.max(dayCount, (Date.parse(dates.to) - Date.parse(dates.from)) / DAY_MS + 1);
  const [from, to] = [dates.from, dates.to].map((day) => shiftDay(day, -daysBack));
  return firstDayEver <= from ? { from, to } : null;
}
