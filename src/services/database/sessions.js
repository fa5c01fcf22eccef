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

export const createSessions = ({ write }) => ({
  save: (session) => write(["sessions"], (db) => saveSessions(db, [session])),
});
