// Episodes as records (entities/backup/records.js). Save, Restore and Repair all write through here.
import { momentFrom } from "./columns";
import { upsertRows } from "./insertRows";
import { LINKED_FIELDS, readLinks, writeLinks } from "./links";
import { writeNoteKeys } from "./noteKeys";

const COLUMNS = [
  "id",
  "occurredAt",
  "utcOffsetMinutes",
  "loggedAt",
  "createdAt",
  "updatedAt",
  "timing",
  "intensity",
  "notes",
  "notesEditedAt",
  "exerciseSessionId",
];

// What to select for `episodeRecordFrom`.
export const EPISODE_FIELDS = `${COLUMNS}, ${LINKED_FIELDS}`;

export const episodeRecordFrom = (row) => Object.assign(row, readLinks(row));

export async function writeEpisodeRecords(db, records) {
  await upsertRows(db, "episodes", COLUMNS, records);
  await writeLinks(db, records);
  await writeNoteKeys(db, records);
}

export const sessionIdsIn = (record) => [...record.earlierSessionIds, record.exerciseSessionId].filter(Boolean);

// The episode that screens use. `sessionsById` holds at least its own exercises.
export function episodeFrom(record, sessionsById) {
  const { occurredAt, utcOffsetMinutes, notes, earlierSessionIds, exerciseSessionId, ...rest } = record;
  const { loggedAt, createdAt, updatedAt, notesEditedAt, ...shared } = rest;
  const sessionsOf = (ids) => ids.flatMap((id) => sessionsById.get(id) ?? []);
  const earlier = sessionsOf(earlierSessionIds).sort((a, b) => a.started.at - b.started.at);
  return {
    ...shared,
    moment: momentFrom(occurredAt, utcOffsetMinutes),
    notes: notes ?? "",
    sessions: [...earlier, ...sessionsOf([exerciseSessionId])],
  };
}
