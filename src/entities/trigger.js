import { excessMessage, lengthOf, withoutNul } from "./text";

export const PRESET_NAMES = ["Work", "Family", "Traffic", "Money", "Health", "Relationships"];

const NAME_LIMIT = { subject: "That name is", most: 30 };

// Zero-width marks and emoji style selectors, which change nothing that a reader sees as a letter.
const INVISIBLE = /[\u00AD\u200B-\u200F\u2060\uFE0E\uFE0F]/g;

// iOS curls an apostrophe as it is typed, and Android does not.
const CURLY_APOSTROPHES = /[‘’]/g;

export const tidyName = (name) => withoutNul(name).replace(/\s+/g, " ").trim().normalize("NFC");

// Two names are the same trigger when their keys are equal. SQLite's NOCASE knows only ASCII.
export const nameKey = (name) =>
  tidyName(withoutNul(name).replace(INVISIBLE, "").replace(CURLY_APOSTROPHES, "'").normalize("NFKC").toLowerCase());

// What is wrong with a name, as `{ message, duplicate }`, where `duplicate` is the trigger that has it.
export function nameProblem(name, otherTriggers) {
  const key = nameKey(name);
  if (key === "") return { message: "Type a name for the trigger." };
  const excess = excessMessage(NAME_LIMIT, lengthOf(tidyName(name)));
  if (excess) return { message: excess };
  const duplicate = otherTriggers.find((trigger) => nameKey(trigger.name) === key);
  if (!duplicate) return null;
  return { message: `“${duplicate.name}” already exists${duplicate.archived ? ", and is archived" : ""}.`, duplicate };
}

const withoutAccents = (name) =>
  nameKey(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "");

export const matchesSearch = (trigger, search) => withoutAccents(trigger.name).includes(withoutAccents(search));

export const compareNames = (a, b) => nameKey(a.name).localeCompare(nameKey(b.name));
