// The whole history on its way out of the database, or into it.
import { planMerge } from "@/entities/backup/merge";
import { KINDS } from "@/entities/episode/tag";
import { inChunks } from "@/entities/list";
import { dayOf } from "@/entities/time/moment";
import { markDraftsOutdated } from "./drafts";
import { episodeFrom, writeEpisodeRecords } from "./episodeRecords";
import { readHistory } from "./readHistory";
import { noteDeletedText } from "./scrub";
import { sessionsByIdFrom, writeSessionRecords } from "./sessions";
import { updateSettings } from "./settings";
import { seedPresets, setArchived, writeTags } from "./tags";

const BATCH_SIZE = 500;

// Resolves to `{ episodes, tags, losses }`, with the episodes oldest first.
async function readEpisodes(db, range, onProgress) {
  const { history, losses } = await readHistory(db, { range, onProgress });
  const sessions = sessionsByIdFrom(history.sessions);
  const episodes = history.episodes
    .map((record) => {
      const episode = episodeFrom(record, sessions);
      return { episode, order: dayOf(episode.moment) + record.occurredAt + record.loggedAt };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ episode }) => episode);
  return { episodes, tags: Object.fromEntries(KINDS.map((kind) => [kind, history[kind]])), losses };
}

const countWrites = async (db) => (await db.getFirstAsync("SELECT total_changes() AS count")).count;

export async function planRestore(db, backup, onProgress) {
  const { history } = await readHistory(db, { onProgress });
  return { ...planMerge(backup, history), backup, writeCount: await countWrites(db) };
}

export async function applyRestore(db, askedPlan, onProgress) {
  // While the question waited, the user may have pressed SOS and logged an episode.
  const isCurrent = askedPlan.writeCount === (await countWrites(db));
  const { tags, settings, sessions, episodes, counts } = isCurrent
    ? askedPlan
    : await planRestore(db, askedPlan.backup);

  for (const kind of KINDS) {
    const { renamed, added, archived } = tags[kind];
    await writeTags(db, kind, [...renamed, ...added]);
    await setArchived(
      db,
      kind,
      archived.map(({ id }) => id),
      true,
    );
  }
  await seedPresets(db);
  await updateSettings(db, settings);
  for (const batch of inChunks(sessions, BATCH_SIZE)) await writeSessionRecords(db, batch);

  // In the order of their ids, which is that of most indexes, so that each page is written once.
  const batches = inChunks(
    [...episodes].sort((a, b) => (a.id < b.id ? -1 : 1)),
    BATCH_SIZE,
  );
  for (const [index, batch] of batches.entries()) {
    await writeEpisodeRecords(db, batch);
    await markDraftsOutdated(
      db,
      batch.map(({ id }) => id),
    );
    onProgress((index + 1) / batches.length);
  }
  if (counts.replacedNotes + counts.renamedTags > 0) await noteDeletedText(db);
}

export const createBackups = ({ read, write }, topics) => ({
  read: (onProgress) => read((db) => readHistory(db, { onProgress })),

  episodesIn: (range, onProgress) => read((db) => readEpisodes(db, range, onProgress)),

  plan: (backup, onProgress) => read((db) => planRestore(db, backup, onProgress)),

  restore: (plan, onProgress) => write(topics, (db) => applyRestore(db, plan, onProgress)),
});
