import { HOUR_MS, MINUTE_MS, momentAt } from "../time/moment";

// A break is `{ started, until, visitStartedAt }`: a moment and two instants. It follows the clock, and never pauses.
// Its log takes the exercises from `visitStartedAt` on, which include those that led to it.

export const BREAK_STRATEGY = "Taking a break";
const FIRST_LENGTH_MS = 20 * MINUTE_MS;
const EXTENSION_MS = 10 * MINUTE_MS;
const LONGEST_MS = 2 * HOUR_MS;
const FORGOTTEN_AFTER_MS = 2 * HOUR_MS;

const nextWholeMinute = (at) => Math.ceil(at / MINUTE_MS) * MINUTE_MS;

export const newBreak = (now, visitStartedAt = now) => ({
  started: momentAt(now),
  until: nextWholeMinute(now) + FIRST_LENGTH_MS,
  visitStartedAt,
});

const latestReturn = ({ started }) => nextWholeMinute(started.at) + LONGEST_MS;

export const canExtend = (taken, now) => Math.max(taken.until, now) < latestReturn(taken);

// Once the time is up, the ten minutes count from now. Otherwise the new time could have passed already.
export const extend = (taken, now) => ({
  ...taken,
  until: Math.min(Math.max(taken.until, nextWholeMinute(now)) + EXTENSION_MS, latestReturn(taken)),
});

// The part of a minute that the rounding added is not counted, so a new break has 20 minutes left.
export function minutesLeft({ started, until }, now) {
  const isInFirstMinute = Math.floor(now / MINUTE_MS) === Math.floor(started.at / MINUTE_MS);
  return Math.max(0, Math.ceil((until - (isInFirstMinute ? nextWholeMinute(started.at) : now)) / MINUTE_MS));
}

// "Take a break" during a break. A promised time that is still to come stays. Once it has passed, the same break gets
// another 20 minutes, unless that would take it past its two hours.
export function renew(taken, now) {
  if (now < taken.until) return taken;
  const fresh = newBreak(now, taken.visitStartedAt);
  return fresh.until <= latestReturn(taken) ? { ...taken, until: fresh.until } : fresh;
}

export const isForgotten = ({ until }, now) => now >= until + FORGOTTEN_AFTER_MS;
