import { refuseIf } from "@/entities/refusal";
import { sessionProblem } from "@/entities/session";
import { fromIso, momentFrom, toIso } from "./columns";

export async function findSession(db, id) {
  const row = await db.getFirstAsync("SELECT * FROM sessions WHERE id = ?", id);
  return (
    row && {
      id,
      techniqueId: row.techniqueId,
      started: momentFrom(row.startedAt, row.utcOffsetMinutes),
      endedAt: fromIso(row.endedAt),
      completed: row.completed === 1,
      feelingAfter: row.feelingAfter,
    }
  );
}

export async function upsertSession(db, session) {
  refuseIf(sessionProblem(session));
  const { id, techniqueId, started, endedAt, completed, feelingAfter } = session;
  await db.runAsync(
    `INSERT INTO sessions (id, techniqueId, startedAt, utcOffsetMinutes, endedAt, completed, feelingAfter)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       endedAt = excluded.endedAt, completed = excluded.completed, feelingAfter = excluded.feelingAfter`,
    [id, techniqueId, toIso(started.at), started.offset, toIso(endedAt), completed, feelingAfter],
  );
}

export const createSessions = ({ write }) => ({
  save: (session) => write(["sessions"], (db) => upsertSession(db, session)),
});
