// The break lives in the settings, so it takes effect at once and is stored when the database allows.
import { extend, isForgotten, newBreak, renew } from "@/entities/break/break";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";
import { remember, useSettings } from "./settings";
import { clearVisit, useVisit } from "./visit";

export function currentBreak({ currentBreak: taken } = useSettings.getState()) {
  return taken && !isForgotten(taken, Date.now()) ? taken : null;
}

export function takeBreak() {
  const [taken, now] = [currentBreak(), Date.now()];
  const [first] = useVisit.getState().exercises;
  remember({ currentBreak: taken ? renew(taken, now) : newBreak(now, first?.session.started.at) });
}

export const extendBreak = () => remember({ currentBreak: extend(currentBreak(), Date.now()) });

export function endBreak() {
  remember({ currentBreak: null });
  clearVisit();
}

// Resolves to what the editor takes. Only the database has the exercises from before a kill, and only memory has the
// answers, or an exercise that could not be written.
export async function visitOfBreak({ started, visitStartedAt }) {
  const stored = (await repository.sessions.unlogged(visitStartedAt).catch(logFault)) ?? [];
  const byId = new Map(
    [...stored, ...useVisit.getState().exercises].map((exercise) => [exercise.session.id, exercise]),
  );
  return { exercises: [...byId.values()], breakStarted: started };
}
