// What damage has cost. `rows` has a count for each table, which is Infinity when nothing tells how many there were.
// `links` has, for each list, the ids of the episodes whose links to it could not all be read.
import { KINDS, TAG_KINDS } from "../episode/tag";
import { countOf } from "../text/text";

export const noLosses = () => ({ rows: {}, links: {} });

export function addLostRows({ rows }, table, count) {
  if (count > 0) rows[table] = (rows[table] ?? 0) + count;
}

export function addLostLinks({ links }, list, episodeIds) {
  for (const id of episodeIds) (links[list] ??= new Set()).add(id);
}

// In the order in which losses are told.
const NOUNS = {
  episodes: "episode",
  drafts: "draft",
  sessions: "exercise",
  techniques: "technique",
  ...Object.fromEntries(KINDS.map((kind) => [kind, TAG_KINDS[kind].noun])),
  strategies: "custom technique",
  details: "episode detail",
};

// One phrase for each kind of loss, and none if nothing is lost.
export function describeLosses({ rows, links }) {
  const nouns = Object.entries(NOUNS);
  return [
    ...nouns.map(
      ([name, noun]) =>
        rows[name] && (rows[name] === Infinity ? `an unknown number of ${noun}s` : countOf(rows[name], noun)),
    ),
    ...nouns.map(([name, noun]) => links[name] && `${noun}s logged with ${countOf(links[name].size, "episode")}`),
    rows.settings && "your plan and your settings, including “Skip breath holds”",
  ].filter(Boolean);
}
