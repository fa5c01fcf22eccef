import { shiftDay } from "./calendar";
import { launchZoneOffset, presentZoneOffsets } from "./utcOffset";

// A moment is an instant `at`, in ms, with the UTC `offset`, in minutes, of the clock on the wall at the time.
// Its wall time is "YYYY-MM-DDTHH:mm", and never depends on where the phone is now.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

// Starting an exercise needs a moment, so this must not fail where Intl does. It then uses the zone of the launch, and
// stores/device.js asks for a restart if the phone has since moved to another.
const offsetsAt = (instants) =>
  presentZoneOffsets(instants).map((offset, index) => offset ?? launchZoneOffset(instants[index]));

export const momentAt = (at) => ({ at, offset: offsetsAt([at])[0] });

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
  if (original && original.offset !== momentAt(original.at).offset) return withOffset(original.offset);

  // The offsets of the day before and the day after differ only around a clock change. The one that fits is taken.
  const readings = offsetsAt([asUtc - DAY_MS, asUtc + DAY_MS]).map(withOffset);
  return readings.find(({ at, offset }) => momentAt(at).offset === offset) ?? readings[0];
}

export const yesterdayAt = (time, now) => momentFromWallTime(`${shiftDay(dayOf(momentAt(now)), -1)}T${time}`);
