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
export const minutesLeft = ({ started, until }, now) =>
  Math.max(0, Math.ceil((until - Math.max(now, nextWholeMinute(started.at))) / MINUTE_MS));

export const isForgotten = ({ until }, now) => now >= until + FORGOTTEN_AFTER_MS;
