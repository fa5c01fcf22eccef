import { z } from "zod";
import { LEVELS } from "../episode/intensity";
import { problemWith } from "../errors/refusal";
import { momentAt } from "../time/moment";
import { findTechnique } from "./technique";

export const newSession = (id, techniqueId, now) => ({
  id,
  techniqueId,
  started: momentAt(now),
  endedAt: null,
  completed: false,
  feelingAfter: null,
});

// A clock that was set back must not make a session end before it began.
export const closeSession = (session, completed, now) => ({
  ...session,
  completed,
  endedAt: Math.max(now, session.started.at),
});

export const sessionProblem = (session) =>
  problemWith(
    z.object({
      techniqueId: z.string().refine(findTechnique, "That technique does not exist."),
      feelingAfter: z.custom((level) => level === null || LEVELS.includes(level), "A feeling must be from 1 to 10."),
    }),
    session,
  );

// "8, then 4 after Box breathing", or null if no exercise was rated.
export function describeCourse({ intensity, sessions }) {
  const ratings = sessions
    .filter(({ feelingAfter }) => feelingAfter)
    .map(({ feelingAfter, techniqueId }) => `${feelingAfter} after ${findTechnique(techniqueId).name}`);
  return ratings.length > 0 ? [intensity, ...ratings].join(", then ") : null;
}
