import { z } from "zod";
import { problemWith } from "../errors/refusal";
import { findTechnique } from "../exercise/technique";
import { excessMessage, lengthOf, withoutNul } from "../text/text";
import { dayOf, isSameMoment, MINUTE_MS, momentAt, timeOfDay, yesterdayAt } from "../time/moment";
import { LEVELS } from "./intensity";

export const NOTES_LIMIT = { subject: "Your note is", most: 2000 };
const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;
const YEARS_BACK = 10;

// `meaning` explains the choice in the form, and `told` is how an episode's page puts it.
export const TIMINGS = {
  before: { name: "Before", meaning: "I feel it building", told: "Logged while it was building" },
  during: { name: "During", meaning: "In the middle of it", told: "Logged while it was happening" },
  after: { name: "After", meaning: "Once it has passed", told: "Logged after it had passed" },
};

const shapes = {
  intensity: z
    .any()
    .refine((level) => level != null, "Choose how angry you were, from 1 to 10.")
    .refine((level) => LEVELS.includes(level), "Intensity must be a whole number from 1 to 10."),
  timing: z.enum(Object.keys(TIMINGS), { message: "Timing must be before, during or after." }),
  moment: z.custom(
    (moment) => Number.isInteger(moment?.at) && Number.isInteger(moment.offset),
    "Enter a complete date and time.",
  ),
  techniques: z.record(
    z.string().refine(findTechnique, "That technique does not exist."),
    z.enum(["used", "helped"], { message: "A technique is either used or helped." }),
  ),
  notes: z.string({ message: "Notes must be text." }),
};

const isTooFarAhead = (moment, now) => moment.at > now + FUTURE_ALLOWANCE_MS;

// An untouched stored time always passes, even if the phone's clock has since moved to before it.
export function timeProblem(moment, storedMoment, now) {
  const shapeProblem = problemWith(shapes.moment, moment);
  if (shapeProblem || isSameMoment(moment, storedMoment)) return shapeProblem;
  if (isTooFarAhead(moment, now)) return "That's in the future. Choose a time that has already passed.";
  const earliest = new Date(now);
  earliest.setUTCFullYear(earliest.getUTCFullYear() - YEARS_BACK);
  return moment.at < earliest.getTime() ? "That's more than ten years ago. Check the year." : null;
}

// Someone who picks 23:30 at ten past midnight means yesterday.
export function probablyMeant(moment, now) {
  if (!moment || !isTooFarAhead(moment, now) || dayOf(moment) !== dayOf(momentAt(now))) return null;
  return yesterdayAt(timeOfDay(moment), now);
}

export const intensityProblem = (level) => problemWith(shapes.intensity, level);

export const notesProblem = (notes) => problemWith(shapes.notes, notes) ?? excessMessage(NOTES_LIMIT, lengthOf(notes));

// A note of nothing but white space is no note.
export const storedNotes = (notes) => (withoutNul(notes).trim() === "" ? null : withoutNul(notes));

// The first thing wrong, in the order of the form, as `{ field, message }`.
export function firstProblemIn(episode, storedMoment, now) {
  const problems = {
    intensity: intensityProblem(episode.intensity),
    timing: problemWith(shapes.timing, episode.timing),
    moment: timeProblem(episode.moment, storedMoment, now),
    techniques: problemWith(shapes.techniques, episode.techniques),
    notes: notesProblem(episode.notes),
  };
  const field = Object.keys(problems).find((name) => problems[name]);
  return field ? { field, message: problems[field] } : null;
}
