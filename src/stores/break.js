// The break lives in the settings, so it takes effect at once and is stored when the database allows.
import { extend, isForgotten, newBreak } from "@/entities/break/break";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { remember, useSettings } from "./settings";
import { clearVisit, useVisit } from "./visit";

export function currentBreak({ currentBreak: taken } = useSettings.getState()) {
  return taken && !isForgotten(taken, Date.now()) ? taken : null;
}

// A time that has been promised, and has not yet come, stays as it is.
export function takeBreak() {
  if (currentBreak()?.until > Date.now()) return;
  const visitStartedAt = currentBreak()?.visitStartedAt ?? useVisit.getState().exercises[0]?.session.started.at;
  remember({ currentBreak: newBreak(Date.now(), visitStartedAt) });
}

export const extendBreak = () => remember({ currentBreak: extend(currentBreak(), Date.now()) });

export function endBreak() {
  remember({ currentBreak: null });
  clearVisit();
}

// Only the database has those from before a kill, and only the visit has answers, or what could not be written.
export async function exercisesOfBreak({ visitStartedAt }) {
  const stored = (await repository.sessions.unlogged(visitStartedAt).catch(logFault)) ?? [];
  const byId = new Map(
    [...stored, ...useVisit.getState().exercises].map((exercise) => [exercise.session.id, exercise]),
  );
  return [...byId.values()];
}
