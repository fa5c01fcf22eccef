import { RECORD_SHAPES } from "@/entities/backup/records";
import { StorageFault } from "@/entities/errors/fault";
import { refuseIf } from "@/entities/errors/refusal";
import { sessionProblem } from "@/entities/exercise/session";
import { findTechnique } from "@/entities/exercise/technique";
import { fromIso, isAmong, momentFrom, toIso } from "./columns";
import { upsertRows } from "./insertRows";

export const SESSION_COLUMNS = [
  "id",
  "techniqueId",
  "startedAt",
  "utcOffsetMinutes",
  "endedAt",
  "completed",
  "feelingAfter",
];

export const sessionRecordFrom = (row) => Object.assign(row, { completed: row.completed === 1 });

export const writeSessionRecords = (db, records) => upsertRows(db, "sessions", SESSION_COLUMNS, records);

function sessionFrom({ startedAt, utcOffsetMinutes, endedAt, ...shared }) {
  if (!findTechnique(shared.techniqueId)) throw new StorageFault("damaged");
  return { ...shared, started: momentFrom(startedAt, utcOffsetMinutes), endedAt: fromIso(endedAt) };
}

export const sessionsByIdFrom = (records) => new Map(records.map((record) => [record.id, sessionFrom(record)]));

// Resolves to a map by id.
export async function findSessions(db, ids) {
  const rows = await db.getAllAsync(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id ${isAmong("?")}`,
    JSON.stringify(ids),
  );
  return sessionsByIdFrom(rows.map(sessionRecordFrom));
}

export async function saveSessions(db, sessions) {
  sessions.forEach((session) => refuseIf(sessionProblem(session)));
  const records = sessions.map(({ started, endedAt, ...shared }) => ({
    ...shared,
    startedAt: toIso(started.at),
    utcOffsetMinutes: started.offset,
    endedAt: toIso(endedAt),
  }));
  await writeSessionRecords(db, records);
}

// Home no longer offers to log these.
export async function dismissSessions(db, sessions) {
  if (sessions.length === 0) return;
  await db.runAsync(
    `UPDATE sessions SET isDismissed = 1 WHERE id ${isAmong("?")}`,
    JSON.stringify(sessions.map(({ id }) => id)),
  );
}

// The test of localDate lets SQLite use its index, so years of exercises cost nothing.
const UNLOGGED = `SELECT ${SESSION_COLUMNS}, coalesce(visitId, id) AS visitId FROM sessions
  WHERE localDate >= date(?1, '-1 day') AND startedAt BETWEEN ?1 AND ?2 AND NOT isDismissed
    AND NOT EXISTS (SELECT 1 FROM episodes WHERE exerciseSessionId = sessions.id)
    AND NOT EXISTS (SELECT 1 FROM episodeEarlierSessions WHERE sessionId = sessions.id)
    AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(body -> 'sessions', json_quote(sessions.id)))
  ORDER BY startedAt`;

async function listUnlogged(db, since) {
  const rows = await db.getAllAsync(UNLOGGED, [toIso(since), toIso(Date.now())]);
  // A garbled row is passed over, because an offer is not worth the error screen.
  return rows
    .map(({ visitId, ...row }) => ({ visitId, record: sessionRecordFrom(row) }))
    .filter(({ record }) => RECORD_SHAPES.sessions.safeParse(record).success)
    .map(({ visitId, record }) => ({ visitId, session: sessionFrom(record), answers: {} }));
}

export const createSessions = ({ read, write }) => ({
  // The exercises that follow one press of SOS share a `visitId`.
  save: (session, visitId = null) =>
    write(["sessions"], async (db) => {
      await saveSessions(db, [session]);
      await db.runAsync("UPDATE sessions SET visitId = ? WHERE id = ?", [visitId, session.id]);
    }),
  // Resolves to the exercises that belong to no episode or draft, oldest first, each `{ visitId, session, answers }`.
  unlogged: (since) => read((db) => listUnlogged(db, since)),
  dismiss: (sessions) => write(["sessions"], (db) => dismissSessions(db, sessions)),
});
