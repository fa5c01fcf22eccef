import { shiftDay } from "./calendar";

// A moment is an instant `at`, in ms, with the UTC `offset`, in minutes, of the clock on the wall at the time.
// Its wall time is "YYYY-MM-DDTHH:mm", and never depends on where the phone is now.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

const CLOCK_FIELDS = { day: "numeric", hour: "numeric", minute: "numeric" };

// Not getTimezoneOffset: Hermes answers that for the zone it started in, however far the phone has travelled since.
function deviceOffsetAt(at) {
  const date = new Date(at);
  const shown = date.toLocaleString("en-US", CLOCK_FIELDS);
  const [day, hour, minute] = shown.match(/\d+/g).map(Number);
  // A phone that is set to 24 hours may leave AM and PM out.
  const hours = /[AP]M/.test(shown) ? (hour % 12) + (shown.includes("PM") ? 12 : 0) : hour % 24;
  const daysAhead = [1, -1].find((days) => new Date(at + days * DAY_MS).getUTCDate() === day) ?? 0;
  return (daysAhead * 24 + hours - date.getUTCHours()) * 60 + minute - date.getUTCMinutes();
}

export const momentAt = (at) => ({ at, offset: deviceOffsetAt(at) });

export const isSameMoment = (a, b) => a?.at === b?.at && a?.offset === b?.offset;

export const wallTimeOf = ({ at, offset }) => new Date(at + offset * MINUTE_MS).toISOString().slice(0, 16);

export const dayOf = (moment) => wallTimeOf(moment).slice(0, 10);

export const timeOfDay = (moment) => wallTimeOf(moment).slice(11);

// Reads a wall time in the phone's zone, or in the zone of `original` if that happened somewhere else.
export function momentFromWallTime(wallTime, original) {
  if (original && wallTime === wallTimeOf(original)) return original;
  const asUtc = Date.parse(`${wallTime}:00Z`);
  if (!WALL_TIME.test(wallTime) || Number.isNaN(asUtc)) return null;
  const withOffset = (offset) => ({ at: asUtc - offset * MINUTE_MS, offset });
  if (original && original.offset !== deviceOffsetAt(original.at)) return withOffset(original.offset);

  // The two readings differ only around a clock change.
  const readings = [asUtc - DAY_MS, asUtc + DAY_MS].map(deviceOffsetAt).map(withOffset);
  return readings.find(({ at, offset }) => deviceOffsetAt(at) === offset) ?? readings[0];
}

export const yesterdayAt = (time, now) => momentFromWallTime(`${shiftDay(dayOf(momentAt(now)), -1)}T${time}`);
