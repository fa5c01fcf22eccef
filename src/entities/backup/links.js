import { KINDS, TAG_KINDS } from "../episode/tag";

// The fields in which an episode's record names rows of another `list`: as ids, or as a map from id to "used" or "helped".
export const LINKS = [
  ...KINDS.map((kind) => ({ field: TAG_KINDS[kind].field, hasUses: TAG_KINDS[kind].hasUses, list: kind })),
  { field: "techniques", hasUses: true, list: "techniques" },
  { field: "earlierSessionIds", list: "sessions" },
];

// A link field with each id replaced by `idFor(id)`, or dropped where that is undefined.
export function relink(episode, { field, hasUses }, idFor) {
  if (!hasUses) return [...new Set(episode[field].map(idFor))].filter((id) => id !== undefined);
  const uses = Object.entries(episode[field]).map(([id, use]) => [idFor(id), use]);
  return Object.fromEntries(uses.filter(([id]) => id !== undefined));
}
