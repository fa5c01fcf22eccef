// A record is a row as both the tables and a backup hold it: with its edit times, and with ids for what it links to.
// Its shape is a released format, so it stays apart from the episode that screens use, which is free to change.
// A history is `{ settings, sessions, episodes }`, and a list of tags for each kind.
import { z } from "zod";
import { NOTES_LIMIT, storedNotes, TIMINGS } from "../episode/episode";
import { MAX_LEVEL, MIN_LEVEL } from "../episode/intensity";
import { isValidName, KINDS } from "../episode/tag";
import { findTechnique } from "../exercise/technique";
import { lengthOf } from "../text/text";
import { CENTURIES } from "../time/calendar";
import { LINKS } from "./links";

// Each list comes after those that it links to.
export const LISTS = [...KINDS, "sessions", "episodes"];

const id = z.string().regex(/^[\w .-]{1,64}$/, "is not an id");
const offset = z.number().int().min(-960).max(960);
const level = z.number().int().min(MIN_LEVEL).max(MAX_LEVEL);
const use = z.enum(["used", "helped"]);

const IN_PLAUSIBLE_YEARS = new RegExp(`^(${CENTURIES.join("|")})`);

// Instants are compared as text, so they have one spelling. zod's `.datetime()` would build its pattern for each value.
export const instant = z
  .string()
  .regex(z.datetimeRegex({ precision: 3 }), "is not a date and time")
  .regex(IN_PLAUSIBLE_YEARS, `is not between ${CENTURIES[0]}00 and ${CENTURIES.at(-1)}99`);

const tag = z.object({
  id,
  name: z.string().refine(isValidName, "is empty or too long"),
  isPreset: z.boolean(),
  archived: z.boolean(),
});

const session = z
  .object({
    id,
    techniqueId: z.string().refine(findTechnique, "is not a technique of this app"),
    startedAt: instant,
    utcOffsetMinutes: offset,
    endedAt: instant.nullable(),
    completed: z.boolean(),
    feelingAfter: level.nullable(),
  })
  .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, "ends before it starts");

const episode = z.object({
  id,
  occurredAt: instant,
  utcOffsetMinutes: offset,
  loggedAt: instant,
  createdAt: instant,
  updatedAt: instant,
  timing: z.enum(Object.keys(TIMINGS)),
  intensity: level,
  notes: z
    .string()
    .refine((notes) => lengthOf(notes) <= NOTES_LIMIT.most, "are too long")
    .transform(storedNotes)
    .nullable(),
  notesEditedAt: instant.nullable(),
  // These are checked against the records that they name.
  exerciseSessionId: z.string().nullable(),
  ...Object.fromEntries(LINKS.map(({ field, hasUses }) => [field, hasUses ? z.record(use) : z.array(z.string())])),
});

export const RECORD_SHAPES = {
  ...Object.fromEntries(KINDS.map((kind) => [kind, tag])),
  sessions: session,
  episodes: episode,
};

const RECORDS_AT_A_TIME = 500;

// Awaits `onProgress(fraction)` between batches, so that the app can go on answering taps.
export async function eachRecord(history, onProgress, visit) {
  const total = LISTS.reduce((sum, list) => sum + history[list].length, 0);
  let done = 0;
  for (const list of LISTS) {
    for (const [index, record] of history[list].entries()) {
      visit(list, record, index);
      if (++done % RECORDS_AT_A_TIME === 0) await onProgress(done / total);
    }
  }
}
