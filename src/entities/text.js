const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// In code points, as SQLite counts what it is given.
export const lengthOf = (text) => withoutNul(text).replace(SURROGATE_PAIRS, "_").length;

export const firstCharacters = (text, count) => [...text.slice(0, count * 2)].slice(0, count).join("");

// By the first letter: Hebrew, Arabic and their neighbours.
export const isRightToLeft = (text) => /^\P{L}*[\u0590-\u08FF]/u.test(text.slice(0, 100));

// SQLite's drivers drop everything after a NUL, which is invisible and can only be pasted.
export const withoutNul = (text) => text.replaceAll("\0", "");

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;

// A limit is `{ subject, most }`: how its message begins, and the most characters that it allows.
export function excessMessage({ subject, most }, length) {
  const excess = length - most;
  return excess > 0 ? `${subject} ${countOf(excess, "character")} over the limit of ${formatCount(most)}.` : null;
}
