// SQLite does not notice a garbled byte inside a row. These are the checks that a restore makes, so whatever passes
// them can be backed up, restored and shown.
import { preferencesShape } from "../settings";
import { relink } from "./links";
import { addLostLinks, addLostRows } from "./losses";
import { brokenLinksIn, historyIn, newIndex } from "./recordIndex";
import { eachRecord, instant, RECORD_SHAPES } from "./records";

const BOOKKEEPING_TIMES = ["loggedAt", "createdAt", "updatedAt", "notesEditedAt"];

const isInstant = (text) => instant.safeParse(text).success;

// The user never sees these times, so a garbled one is not worth an episode. It takes the value of another.
function withReadableTimes(episode) {
  const standIn = [episode.loggedAt, episode.createdAt].find(isInstant);
  const garbled = BOOKKEEPING_TIMES.filter((field) => episode[field] !== null && !isInstant(episode[field]));
  return { ...episode, ...Object.fromEntries(garbled.map((field) => [field, standIn])) };
}

function withoutLinks(episode, brokenLinks, index) {
  const kept = brokenLinks.map((link) => [link.field, relink(episode, link, (id) => index[link.list].get(id)?.id)]);
  const exerciseSessionId = index.sessions.get(episode.exerciseSessionId)?.id ?? null;
  return { ...episode, ...Object.fromEntries(kept), exerciseSessionId };
}

// Resolves to the readable part of a `history`, and the episodes that had to be `mended`. Adds the rest to `losses`.
export async function keepReadable(stored, losses, onProgress) {
  const [index, mended] = [newIndex(), []];

  function readEpisode(record) {
    const asStored = RECORD_SHAPES.episodes.safeParse(record).data;
    const episode = asStored ?? RECORD_SHAPES.episodes.safeParse(withReadableTimes(record)).data;
    if (!episode) return undefined;
    const brokenLinks = brokenLinksIn(episode, index);
    if (asStored && brokenLinks.length === 0) return episode;
    for (const { list } of brokenLinks) addLostLinks(losses, list, [episode.id]);
    mended.push(withoutLinks(episode, brokenLinks, index));
    return mended.at(-1);
  }

  await eachRecord(stored, onProgress, (list, unchecked) => {
    const record = list === "episodes" ? readEpisode(unchecked) : RECORD_SHAPES[list].safeParse(unchecked).data;
    if (record && !index[list].has(record.id)) index[list].set(record.id, record);
    else addLostRows(losses, list, 1);
  });

  return { history: historyIn(index, preferencesShape().parse(stored.settings)), mended };
}
