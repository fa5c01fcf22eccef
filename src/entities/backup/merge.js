// Works out what restoring a backup changes. It adds and updates, and never removes an episode, an exercise or a tag.
import { KINDS } from "../episode/tag";
import { byId } from "../list";
import { withChange } from "../settings";
import { LINKS, relink } from "./links";
import { mergeTags } from "./mergeTags";

const TAG_LINKS = LINKS.filter(({ list }) => KINDS.includes(list));

function withTagsOf(tags, episode) {
  const relinked = { ...episode };
  for (const link of TAG_LINKS) relinked[link.field] = relink(episode, link, (id) => tags[link.list].ids.get(id));
  return relinked;
}

// Two versions of one edit differ only by what a repair or a deleted tag took away. So the episode gets what either
// has, and where they conflict, the backup's.
function combine(here, backedUp) {
  const links = LINKS.map(({ field, hasUses }) => [
    field,
    hasUses ? { ...here[field], ...backedUp[field] } : [...new Set([...here[field], ...backedUp[field]])],
  ]);
  const values = Object.entries(backedUp).map(([field, value]) => [field, value ?? here[field]]);
  return Object.fromEntries([...values, ...links]);
}

// The note has its own edit time, so that an edit of anything else never replaces it, and the other way round.
function mergeEpisode(here, backedUp) {
  const latestBy = (time) => {
    if (here[time] === backedUp[time]) return combine(here, backedUp);
    return (here[time] ?? "") > (backedUp[time] ?? "") ? here : backedUp;
  };
  const { notes, notesEditedAt } = latestBy("notesEditedAt");
  return { ...latestBy("updatedAt"), notes, notesEditedAt };
}

const inAnyOrder = (links) => String((Array.isArray(links) ? [...links] : Object.entries(links)).sort());

const isSameValue = (a, b) => (a && b && typeof a === "object" ? inAnyOrder(a) === inAnyOrder(b) : a === b);

const isSameRecord = (a, b) => Object.keys(a).every((field) => isSameValue(a[field], b[field]));

// An exercise that was backed up while it ran lacks its end and its rating.
const knownFacts = ({ endedAt, feelingAfter }) => Number(endedAt !== null) + Number(feelingAfter !== null);

const mergeSession = (here, backedUp) => (knownFacts(backedUp) > knownFacts(here) ? backedUp : here);

// The records to be `added`, and those that are here and come out of `merge` `updated`.
function changesTo(present, backedUp, merge) {
  const here = byId(present);
  return {
    here,
    added: backedUp.filter(({ id }) => !here.has(id)),
    updated: backedUp
      .filter((record) => here.has(record.id) && !isSameRecord(here.get(record.id), record))
      .map((record) => merge(here.get(record.id), record))
      .filter((merged) => !isSameRecord(here.get(merged.id), merged)),
  };
}

// Someone may skip the holds for their health, so that choice comes to any phone, and a backup never turns it off.
// The plan goes by its own edit time, like a note.
function preferenceChanges(present, { noHolds, plan = null, planEditedAt, ...others }, isNewPhone) {
  const isPlanLater = plan !== present.plan && Boolean(planEditedAt) && planEditedAt >= (present.planEditedAt ?? "");
  const wanted = withChange(present, {
    ...(isNewPhone && others),
    ...(noHolds && { noHolds }),
    ...(isPlanLater && { plan, planEditedAt }),
  });
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(present[name]);
  return Object.fromEntries(Object.entries(wanted).filter(isChanged));
}

// Both are histories. A phone with no episodes also takes the backup's preferences, and what it had archived.
export function planMerge(backup, present) {
  const isNewPhone = present.episodes.length === 0;
  const mergeKind = (kind) => ({ ...mergeTags(backup[kind], present[kind]), ...(!isNewPhone && { archived: [] }) });
  const tags = Object.fromEntries(KINDS.map((kind) => [kind, mergeKind(kind)]));
  const withLocalTags = backup.episodes.map((episode) => withTagsOf(tags, episode));
  const episodes = changesTo(present.episodes, withLocalTags, mergeEpisode);
  const sessions = changesTo(present.sessions, backup.sessions, mergeSession);
  const settings = preferenceChanges(present.settings, backup.settings, isNewPhone);
  const countTags = (change) => KINDS.reduce((sum, kind) => sum + tags[kind][change].length, 0);
  const replacesNote = ({ id, notes }) => ![null, notes].includes(episodes.here.get(id).notes);
  return {
    tags,
    settings,
    hadPlan: present.settings.plan !== null,
    sessions: [...sessions.added, ...sessions.updated],
    episodes: [...episodes.added, ...episodes.updated],
    counts: {
      addedEpisodes: episodes.added.length,
      updatedEpisodes: episodes.updated.length,
      replacedNotes: episodes.updated.filter(replacesNote).length,
      addedSessions: sessions.added.length,
      updatedSessions: sessions.updated.length,
      addedTags: countTags("added"),
      renamedTags: countTags("renamed"),
      archivedTags: countTags("archived"),
    },
  };
}
