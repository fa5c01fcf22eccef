const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// Counts code points and not UTF-16 units, so that it agrees with the length limits in the schema.
export const lengthOf = (text) => withoutNul(text).replace(SURROGATE_PAIRS, "_").length;

// Whether the first letter is of Hebrew, Arabic or another script that runs from right to left.
export const isRightToLeft = (text) => /^\P{L}*[\u0590-\u08FF]/u.test(text.slice(0, 100));

// SQLite's drivers drop everything after a NUL, which is invisible and can only be pasted.
export const withoutNul = (text) => text.replaceAll("\0", "");

export const tidy = (text) => withoutNul(text).replace(/\s+/g, " ").trim().normalize("NFC");

// Zero-width marks and emoji style selectors, which change nothing that a reader sees as a letter.
const INVISIBLE = /[\u00AD\u200B-\u200F\u2060\uFE0E\uFE0F]/g;

// iOS curls an apostrophe as it is typed, and Android does not.
const CURLY_APOSTROPHES = /[‘’]/g;

// The same for two texts that differ only in case, spacing, Unicode form, invisible marks or an apostrophe's curl.
// Going through upper case joins ß with ss, and ı with i. Lower-casing İ leaves a dot above the i, and Σ has two forms.
export function fold(text) {
  const plain = withoutNul(text).replace(INVISIBLE, "").replace(CURLY_APOSTROPHES, "'").normalize("NFKC");
  return tidy(
    plain
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307+/g, "i")
      .replaceAll("ς", "σ"),
  );
}

// Combining accents, and the vowel marks of Hebrew and Arabic.
const ACCENTS = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u0652]/g;

// Unicode does not split these into plain letters, so they are mapped by hand.
const PLAIN_LETTERS = { ł: "l", ø: "o", đ: "d", ħ: "h", œ: "oe", æ: "ae" };

export const withoutAccents = (text) =>
  fold(text)
    .normalize("NFD")
    .replace(ACCENTS, "")
    .replace(/[łøđħœæ]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize("NFC");

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;

// A limit is `{ subject, most }`: how its message begins, and the most characters that it allows.
export function excessMessage({ subject, most }, length) {
  const excess = length - most;
  return excess > 0 ? `${subject} ${countOf(excess, "character")} over the limit of ${formatCount(most)}.` : null;
}

// "a, b and c"
export const listInWords = (items) => [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");

export const withCapital = (text) => text[0].toUpperCase() + text.slice(1);

// "Work, Family and 2 more": the first name, and as many more as fit in `room` characters.
export function namesThatFit(names, room) {
  const upTo = (count) =>
    names.slice(0, count).join(", ") + (count < names.length ? ` and ${names.length - count} more` : "");
  let count = Math.min(names.length, room);
  while (count > 1 && lengthOf(upTo(count)) > room) count--;
  return upTo(count);
}
