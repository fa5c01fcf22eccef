import { nameDay, shiftDay } from "./calendar";

// A moment is an instant `at`, in ms, with the UTC `offset`, in minutes, of the clock on the wall at the time.
// Its wall time is "YYYY-MM-DDTHH:mm", and never depends on where the phone is now.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const deviceOffsetAt = (at) => 0 - Math.round(new Date(at).getTimezoneOffset());

export const momentAt = (at) => ({ at, offset: deviceOffsetAt(at) });

export const isSameMoment = (a, b) => a?.at === b?.at && a?.offset === b?.offset;

export const wallTimeOf = ({ at, offset }) => new Date(at + offset * MINUTE_MS).toISOString().slice(0, 16);

export const dayOf = (moment) => wallTimeOf(moment).slice(0, 10);

export const timeOfDay = (moment) => wallTimeOf(moment).slice(11);

// Reads a wall time in the phone's zone, or in the zone of `original` if that happened somewhere else.
export function momentFromWallTime(wallTime, original) {
  if (original && wallTime === wallTimeOf(original)) return original;
  const asUtc = Date.parse(`${wallTime}:00Z`);
  if (Number.isNaN(asUtc)) return null;
  const withOffset = (offset) => ({ at: asUtc - offset * MINUTE_MS, offset });
  if (original && original.offset !== deviceOffsetAt(original.at)) return withOffset(original.offset);

  // The two readings differ only around a clock change.
  const readings = [asUtc - DAY_MS, asUtc + DAY_MS].map(deviceOffsetAt).map(withOffset);
  return readings.find(({ at, offset }) => deviceOffsetAt(at) === offset) ?? readings[0];
}

export const yesterdayAt = (time, now) => momentFromWallTime(`${shiftDay(dayOf(momentAt(now)), -1)}T${time}`);

let isLocaleOn24Hours;

export function uses24Hours() {
  isLocaleOn24Hours ??= new Date(13 * HOUR_MS)
    .toLocaleTimeString(undefined, { timeZone: "UTC", numberingSystem: "latn" })
    .includes("13");
  return isLocaleOn24Hours;
}

export function formatTime(moment) {
  const time = timeOfDay(moment);
  if (uses24Hours()) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export const nameMoment = (moment, today) => `${nameDay(dayOf(moment), today)}, ${formatTime(moment)}`;
