const DAY_MS = 86_400_000;
const WIDEST_OFFSET = 14 * 60;

// Hermes on iOS names each part by its place in the pattern, so the pattern must have no words in it.
const FIELDS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  hourCycle: "h23",
};

// A phone's own setting can overrule `hourCycle`.
const hourOfDay = ({ hour, dayPeriod }) => (dayPeriod ? (hour % 12) + { AM: 0, PM: 12 }[dayPeriod] : hour % 24);

// Null unless the parts add up to an offset that a zone can have today.
function offsetFrom(parts, at) {
  const wall = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  const utc = new Date(at);
  const daysAhead = [0, 1, -1].find((days) => new Date(at + days * DAY_MS).getUTCDate() === Number(wall.day));
  const offset =
    (daysAhead * 24 + hourOfDay(wall) - utc.getUTCHours()) * 60 + Number(wall.minute) - utc.getUTCMinutes();
  return offset % 15 === 0 && Math.abs(offset) <= WIDEST_OFFSET ? offset : null;
}

// The offsets, in minutes, that the phone's present zone has at some instants. Null for one that Intl cannot give.
export function presentZoneOffsets(instants) {
  try {
    // A formatter keeps the zone it was made in, so none is kept. It is the costly part, so the instants share it.
    const formatter = new Intl.DateTimeFormat("en-US", FIELDS);
    return instants.map((at) => offsetFrom(formatter.formatToParts(at), at));
  } catch {
    return instants.map(() => null);
  }
}

// Hermes answers this for the zone it started in, however far the phone has travelled since.
export const launchZoneOffset = (at) => 0 - Math.round(new Date(at).getTimezoneOffset());
