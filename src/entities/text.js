const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// In code points, as SQLite counts.
export const lengthOf = (text) => text.replace(SURROGATE_PAIRS, "_").length;

// SQLite's drivers drop everything after a NUL, which is invisible and can only be pasted.
export const withoutNul = (text) => text.replaceAll("\0", "");

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;

export function excessMessage(subject, text, limit) {
  const excess = lengthOf(text) - limit;
  return excess > 0 ? `${subject} ${countOf(excess, "character")} over the limit of ${formatCount(limit)}.` : null;
}
