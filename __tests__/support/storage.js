// The database's jobs as the screens put them together, without the screens.
import { formatBackup, parseBackup } from "@/entities/backup/backupFile";
import { LINKS, relink } from "@/entities/backup/links";
import { describeLosses } from "@/entities/backup/losses";
import { KINDS } from "@/entities/episode/tag";
import { buildFromDamagedFile } from "@/services/database/recovery/repair";
import { replaceDatabase } from "@/services/database/recovery/replace";
import { createFileRepository } from "@/services/database/repository";

export const unwatched = () => {};

export async function openRepository() {
  const repository = createFileRepository();
  await repository.open();
  return repository;
}

export const historyOf = async ({ backups }) => (await backups.read(unwatched)).history;

export const backUp = async (repository) =>
  formatBackup(await historyOf(repository), new Date().toISOString(), unwatched);

// Resolves to the plan that the question would have shown.
export async function restore({ backups }, text) {
  const plan = await backups.plan(await parseBackup(text, unwatched), unwatched);
  await backups.restore(plan, unwatched);
  return plan;
}

// Resolves to how many episodes were kept, and the phrases for what was lost.
export const repairFile = () =>
  replaceDatabase(async (db) => {
    const { episodeCount, losses } = await buildFromDamagedFile(db, unwatched);
    return { episodeCount, lost: describeLosses(losses) };
  });

// Each phone gives its presets ids of its own, so histories are compared with names in the place of tags' ids.
export function withNames(history) {
  const names = new Map(KINDS.flatMap((kind) => history[kind].map(({ id, name }) => [id, name])));
  const inOrder = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));
  function named(episode, link) {
    const links = relink(episode, link, (id) => names.get(id) ?? id);
    return [link.field, link.hasUses ? links : links.sort()];
  }
  return {
    ...history,
    ...Object.fromEntries(KINDS.map((kind) => [kind, history[kind].map(({ id: _id, ...tag }) => tag)])),
    sessions: inOrder(history.sessions),
    episodes: inOrder(history.episodes).map((episode) => ({
      ...episode,
      ...Object.fromEntries(LINKS.map((link) => named(episode, link))),
    })),
  };
}
