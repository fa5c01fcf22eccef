// Works out what restoring a copy changes. It adds and updates, and never deletes.
import { KINDS, nameKey, TAG_KINDS } from "./tag";

// A tag of the copy is one that is already here if it has its id, which a rename keeps, or else its name.
function mergeTags(copied, present) {
  const presentIds = new Set(present.map(({ id }) => id));
  const idsByName = new Map(present.map(({ id, name }) => [nameKey(name), id]));
  const ids = new Map();
  const added = [];
  for (const tag of copied) {
    const key = nameKey(tag.name);
    if (!presentIds.has(tag.id) && !idsByName.has(key)) {
      idsByName.set(key, tag.id);
      added.push({ ...tag, isPreset: false });
    }
    ids.set(tag.id, presentIds.has(tag.id) ? tag.id : idsByName.get(key));
  }
  return { ids, added, archivedIds: copied.filter(({ archived }) => archived).map(({ id }) => ids.get(id)) };
}

function withTagsOf(tags, episode) {
  const fields = KINDS.map((kind) => {
    const { field, hasUses } = TAG_KINDS[kind];
    const idOf = (id) => tags[kind].ids.get(id);
    const chosen = episode[field];
    return [
      field,
      hasUses ? Object.fromEntries(Object.entries(chosen).map(([id, use]) => [idOf(id), use])) : chosen.map(idOf),
    ];
  });
  return { ...episode, ...Object.fromEntries(fields) };
}

// How much a record knows of its exercise. One that was copied while it ran lacks its end and its rating.
export const detailOf = ({ endedAt, feelingAfter }) => Number(endedAt !== null) + Number(feelingAfter !== null);

// `present` is `{ tags, editedAt, sessionDetail }`, where the last two are maps by id.
// A phone with no episodes yet also takes the copy's preferences, and what it had archived.
export function planMerge(copy, present) {
  const tags = Object.fromEntries(KINDS.map((kind) => [kind, mergeTags(copy[kind], present.tags[kind])]));
  const episodes = copy.episodes.filter(({ id, updatedAt }) => updatedAt > (present.editedAt.get(id) ?? ""));
  const sessions = copy.sessions.filter((session) => detailOf(session) > (present.sessionDetail.get(session.id) ?? -1));
  const updated = episodes.filter(({ id }) => present.editedAt.has(id)).length;
  const names = KINDS.reduce((sum, kind) => sum + tags[kind].added.length, 0);
  return {
    tags,
    sessions,
    episodes: episodes.map((episode) => withTagsOf(tags, episode)),
    counts: { added: episodes.length - updated, updated, sessions: sessions.length, names },
    takesPreferences: present.editedAt.size === 0,
  };
}
