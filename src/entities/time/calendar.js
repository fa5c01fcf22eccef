import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

// A time outside the years 1900 to 2199 can only come from damage or a changed backup.
export const CENTURIES = [19, 20, 21];

// A wall clock can be a day to either side of UTC.
export const isPlausibleDay = (day) =>
  /^\d{4}-\d\d-\d\d$/.test(day) && day >= `${CENTURIES[0] - 1}99-12-31` && day <= `${CENTURIES.at(-1) + 1}00-01-01`;

// As a range of days.
export const ALL_TIME = { from: "0000-01-01", to: "9999-12-31", isOpen: true };

// A day is "YYYY-MM-DD". Noon keeps date-fns clear of clock changes.
function noonOf(day) {
  const [year, month, date] = day.split("-").map(Number);
  const noon = new Date(2000, 0, 1, 12);
  noon.setFullYear(year, month - 1, date);
  return noon;
}

const toDay = (date) => lightFormat(date, "yyyy-MM-dd");

export const shiftDay = (day, days) => toDay(addDays(noonOf(day), days));

export const mondayOf = (day) => toDay(startOfISOWeek(noonOf(day)));

export const formatDay = (day, pattern) => format(noonOf(day), pattern);

// "Today", "Yesterday", "Monday 4 January", and with the year once that differs.
export function nameDay(day, today) {
  if (day === today) return "Today";
  if (day === shiftDay(today, -1)) return "Yesterday";
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "EEEE d MMMM" : "EEEE d MMMM yyyy");
}

export const nameDates = ({ from, to }, pattern) => `${formatDay(from, pattern)} to ${formatDay(to, pattern)}`;
