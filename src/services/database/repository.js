import { KINDS } from "@/entities/episode/tag";
import { createBackups } from "./backups";
import { createConnection } from "./connection";
import { IN_MEMORY, MAIN_FILE } from "./databaseFiles";
import { createDrafts } from "./drafts";
import { createEpisodes } from "./episodes";
import { eraseAll, finishErasing } from "./erase";
import { migrations } from "./migrations";
import { finishSwap } from "./recovery/replace";
import { scrubIfOwed } from "./scrub";
import { createSessions } from "./sessions";
import { createSettings } from "./settings";
import { createTags, listAllTags } from "./tags";
import { readDates, tallyHabits, tallyRange, tallyTechniques } from "./tallies";
import { bringUpToDate } from "./upgrade";

const ALL_TOPICS = ["episodes", "sessions", "drafts", ...KINDS];

const repositoryOn = (connection) => ({
  episodes: createEpisodes(connection),
  ...Object.fromEntries(KINDS.map((kind) => [kind, createTags(connection, kind)])),
  sessions: createSessions(connection),
  settings: createSettings(connection),
  drafts: createDrafts(connection),
  backups: createBackups(connection, ALL_TOPICS),
  listTags: () => connection.read(listAllTags),
  tally: (range) => connection.read((db) => tallyRange(db, range)),
  datesOf: (range) => connection.read((db) => readDates(db, range)),
  tallyHabits: () => connection.read(tallyHabits),
  tallyTechniques: () => connection.read(tallyTechniques),
  eraseAll: () => eraseAll(connection).finally(() => connection.announce(ALL_TOPICS)),
  finishErasing: () => connection.inTurn(finishErasing),
  scrub: () => scrubIfOwed(connection),
  subscribe: connection.subscribe,
  close: connection.close,
});

export function createFileRepository() {
  const connection = createConnection(MAIN_FILE);
  return {
    ...repositoryOn(connection),
    // `onEmpty()` hears early of a file that has yet to be set up.
    open: (onEmpty) =>
      connection.open(async (db) => {
        await finishSwap(db);
        await bringUpToDate(db, migrations, onEmpty);
      }),
  };
}

// The app's one way to its data. A call waits while the file opens, and rejects while the file cannot be used.
export const repository = createFileRepository();

// The same code on a database in memory, with a switch that makes SQLite refuse every write.
export async function openMemoryRepository() {
  const connection = createConnection(IN_MEMORY);
  await connection.open((db) => bringUpToDate(db, migrations));
  return {
    ...repositoryOn(connection),
    setShouldFailWrites: (shouldFail) => connection.inTurn((db) => db.execAsync(`PRAGMA query_only = ${shouldFail}`)),
  };
}
