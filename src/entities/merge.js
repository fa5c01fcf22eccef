// Works out what restoring a copy changes. It adds and updates, and never deletes.
import { KINDS, nameKey, TAG_KINDS, tagIdsIn } from "./tag";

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
  // Of two that become one, either is enough to keep it on the form.
  const activeIds = new Set(copied.filter(({ archived }) => !archived).map(({ id }) => ids.get(id)));
  return {
    ids,
    added: added.map((tag) => ({ ...tag, archived: !activeIds.has(tag.id) })),
    archivedIds: [...ids.values()].filter((id) => !activeIds.has(id)),
  };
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
  const addedIds = new Set(KINDS.flatMap((kind) => tags[kind].added.map(({ id }) => id)));
  const copied = copy.episodes.map((episode) => withTagsOf(tags, episode));
  const episodes = copied.filter(({ id, updatedAt }) => updatedAt > (present.editedAt.get(id) ?? ""));
  // Deleting a tag takes it from its episodes without counting as an edit, so it comes back to them.
  const retagged = copied.filter(
    (episode) =>
      episode.updatedAt === present.editedAt.get(episode.id) &&
      KINDS.some((kind) => tagIdsIn(episode, kind).some((id) => addedIds.has(id))),
  );
  const sessions = copy.sessions.filter((session) => detailOf(session) > (present.sessionDetail.get(session.id) ?? -1));
  const updated = episodes.filter(({ id }) => present.editedAt.has(id)).length;
  return {
    tags,
    sessions,
    episodes: [...episodes, ...retagged],
    counts: { added: episodes.length - updated, updated, sessions: sessions.length, names: addedIds.size },
    takesPreferences: present.editedAt.size === 0,
  };
}
