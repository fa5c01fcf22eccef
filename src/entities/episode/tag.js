import { BREAK_STRATEGY } from "../break/break";
import { findTechnique, techniques } from "../exercise/technique";
import { excessMessage, fold, lengthOf, tidy } from "../text/text";
import { searchKey, searchWords } from "./search";

const HARMFUL_REACTIONS = ["Threw or broke something", "Hurt someone"];

// A tag is a name that episodes are marked with. `field` is where an episode holds those of a kind: as a list of ids,
// or as a map from id to "used" or "helped". `nameField` is where a draft holds one that is typed but not yet added.
// `noun` and `title` are the words on screen, and `singular` is the word in testIDs.
export const TAG_KINDS = {
  triggers: {
    singular: "trigger",
    noun: "trigger",
    title: "Triggers",
    field: "triggerIds",
    nameField: "triggerName",
    presets: ["Work", "Family", "Traffic", "Money", "Health", "Relationships"],
  },
  strategies: {
    singular: "strategy",
    noun: "technique",
    title: "Your techniques",
    field: "strategies",
    nameField: "strategyName",
    hasUses: true,
    presets: [BREAK_STRATEGY],
  },
  signs: {
    singular: "sign",
    noun: "early sign",
    title: "Early signs",
    field: "signIds",
    nameField: "signName",
    // Two each of the body, of behaviour, of feeling and of thought.
    presets: [
      "Tight jaw",
      "Racing heart",
      "Raised voice",
      "Pacing",
      "Feeling hurt",
      "Feeling ignored",
      "Replaying it",
      "Wanting payback",
    ],
  },
  reactions: {
    singular: "reaction",
    noun: "reaction",
    title: "Reactions",
    field: "reactionIds",
    nameField: "reactionName",
    presets: ["Walked away", "Spoke calmly", "Held it in", "Shouted", "Said something hurtful", ...HARMFUL_REACTIONS],
  },
};

export const KINDS = Object.keys(TAG_KINDS);

export const linkedIds = (episode, { field, hasUses }) => (hasUses ? Object.keys(episode[field]) : episode[field]);

export const tagIdsIn = (episode, kind) => linkedIds(episode, TAG_KINDS[kind]);

// `tags` holds all the tags, by kind.
export const chosenTags = (episode, tags, kind) => tags[kind].filter(({ id }) => tagIdsIn(episode, kind).includes(id));

// The techniques and strategies of an episode, each as `{ id, name, use }`.
export function usesIn(episode, tags) {
  const uses = { ...episode.techniques, ...episode.strategies };
  return [...techniques, ...tags.strategies].flatMap(({ id, name }) => (uses[id] ? { id, name, use: uses[id] } : []));
}

// What an episode is marked with, as `{ label, names }`, in the order in which it is told.
export function detailsOf(episode, tags) {
  const uses = usesIn(episode, tags);
  return Object.entries({
    "What set it off": chosenTags(episode, tags, "triggers"),
    "Early signs": chosenTags(episode, tags, "signs"),
    Reactions: chosenTags(episode, tags, "reactions"),
    Tried: uses.filter(({ use }) => use === "used"),
    Helped: uses.filter(({ use }) => use === "helped"),
  }).flatMap(([label, items]) => (items.length > 0 ? { label, names: items.map(({ name }) => name).join(", ") } : []));
}

export const hasHarmfulReaction = (reactionIds, reactions) =>
  reactions.some(({ id, name }) => HARMFUL_REACTIONS.includes(name) && reactionIds.includes(id));

// The episode's changed field, once the tag `id` is chosen. Among the strategies, `id` may be a built-in technique's.
// A strategy or technique that was not yet chosen starts as "used".
export function withTag(episode, kind, id) {
  const { hasUses } = TAG_KINDS[kind];
  const field = hasUses && findTechnique(id) ? "techniques" : TAG_KINDS[kind].field;
  return { [field]: hasUses ? { [id]: "used", ...episode[field] } : [...new Set([...episode[field], id])] };
}

export const NAME_LIMIT = { subject: "That name is", most: 30 };

// Two names are the same tag when their keys are equal. SQLite's NOCASE knows only ASCII.
export const nameKey = fold;

export const isValidName = (name) => nameKey(name) !== "" && lengthOf(tidy(name)) <= NAME_LIMIT.most;

// What is wrong with a name, as `{ message, duplicate }`, where `duplicate` is the tag or the technique that has it.
export function nameProblem(name, otherTags, kind) {
  const key = nameKey(name);
  if (key === "") return { message: `Type a name for the ${TAG_KINDS[kind].noun}.` };
  const excess = excessMessage(NAME_LIMIT, lengthOf(tidy(name)));
  if (excess) return { message: excess };
  const duplicate = [...(kind === "strategies" ? techniques : []), ...otherTags].find(
    (tag) => nameKey(tag.name) === key,
  );
  if (!duplicate) return null;
  return {
    message: `“${duplicate.name}” already exists${duplicate.archived ? ", but it's archived" : ""}.`,
    duplicate,
  };
}

export const matchesSearch = (tag, search) => searchWords(search).every((word) => searchKey(tag.name).includes(word));

export const compareNames = (a, b) => nameKey(a.name).localeCompare(nameKey(b.name));
