import { tidy, withoutAccents } from "../text/text";

// What a text is searched by: no case, accents, apostrophes or hyphens, and one kind of quotation mark.
// Notes are stored in this form too, so a change here needs a migration.
export const searchKey = (text) =>
  tidy(
    withoutAccents(text)
      .replace(/['ʼ‐-]/g, "")
      .replace(/[“”„«»]/g, '"')
      .replace(/[–—]/g, " "),
  );

const PUNCTUATION_AROUND = /^[.,;:!?"()]+|[.,;:!?"()]+$/g;

// Each of these must be found, in any order. Punctuation counts only where it is all that a word has.
export function searchWords(search) {
  const words = searchKey(search.replaceAll("-", " ")).split(" ");
  return [...new Set(words.map((word) => word.replace(PUNCTUATION_AROUND, "") || word))].filter(Boolean);
}

// Up to a word's length of letters, in the scripts that put spaces between their words.
const WORD_PART = "(?:(?![\\u0E00-\\u0EFF\\u2E80-\\uD7FF])[\\p{L}\\p{M}\\p{N}-]){0,24}";
const WORD_END = new RegExp(`${WORD_PART}$`, "u");
const WORD_START = new RegExp(`^${WORD_PART}`, "u");

// The first whole number up to `last` for which `holds` is true, given that it is true from there on.
function firstWhere(last, holds) {
  let [low, high] = [0, last];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

// The words of a text, as they were written, in which a key is first found. Nothing around them is given away.
export function matchingWords(text, key) {
  const hasKey = (start, end) => searchKey(text.slice(start, end)).includes(key);
  if (!hasKey(0, text.length)) return null;
  const end = firstWhere(text.length, (index) => hasKey(0, index));
  const start = firstWhere(end, (index) => !hasKey(index, end)) - 1;
  const before = text.slice(Math.max(0, start - 24), start).match(WORD_END)[0];
  return (before + text.slice(start, end) + text.slice(end).match(WORD_START)[0]).replace(/\s+/g, " ");
}

// What a row may show of a note in which a word was found. The word itself is preferred. One or two letters are in
// many words that nobody searched for, so those are never shown.
export function excerptFor(text, word) {
  const first = matchingWords(text, word);
  if (first === null || searchKey(first) === word) return first;
  const itself = text.split(/\s+/).find((part) => searchWords(part).includes(word));
  if (itself) return matchingWords(itself, word);
  return /^\p{L}{1,2}$/u.test(word) ? null : first;
}
