// Measures and wraps text with the app's own font files.
import fs from "node:fs";
import { parse } from "opentype.js";
import { Platform, StyleSheet } from "react-native";

const { flatten } = StyleSheet;
const IS_ANDROID = Platform.OS === "android";

function loadFont(weight) {
  const file = require.resolve("@expo-google-fonts/source-sans-3/package.json");
  const bytes = fs.readFileSync(file.replace("package.json", `${weight}/SourceSans3_${weight}.ttf`));
  const font = parse(new Uint8Array(bytes).buffer, { lowMemory: true });
  const widths = new Map();
  return {
    lineHeight: (font.ascender - font.descender) / font.unitsPerEm,
    widthOf: (word) => widths.get(word) ?? widths.set(word, font.getAdvanceWidth(word, 1)).get(word),
  };
}

const REGULAR = loadFont("400Regular");
const STRONG = loadFont("600SemiBold");

// A line may end after white space, a hyphen or a dash.
const PIECES = /\n|[^\S\n]+|[^\s–-]+[–-]?|[–-]/g;

function typeOf({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontFamily, fontWeight, fontSize = 14, lineHeight } = flatten(style) ?? {};
  const font = fontWeight === "600" || fontFamily?.includes("600") ? STRONG : REGULAR;
  const uncapped = allowFontScaling ? fontScale : 1;
  const growth = Math.min(uncapped, maxFontSizeMultiplier || Infinity);
  const size = fontSize * growth;
  // Android caps the letters but not their line (TextAttributeProps.kt).
  const lineGrowth = IS_ANDROID ? uncapped : growth;
  return { font, size, lineHeight: lineHeight ? lineHeight * lineGrowth : size * font.lineHeight };
}

// The words and spaces of a Text and of those nested in it, each with its width.
export function piecesOf({ props, children }, fontScale) {
  const { font, size, lineHeight } = typeOf(props, fontScale);
  const isLow = lineHeight < size * font.lineHeight - 0.01;
  const measure = (text) => ({ text, width: text === "\n" ? 0 : font.widthOf(text) * size, lineHeight, isLow });
  const parts = children ?? [];
  if (parts.every((part) => typeof part === "string")) return (parts.join("").match(PIECES) ?? []).map(measure);
  return parts.flatMap((part) => piecesOf(typeof part === "string" ? { props, children: [part] } : part, fontScale));
}

// Fills lines of at most `room` points. `split` holds the words that are too wide for a line of their own.
export function wrap(pieces, room, mostLines = Infinity) {
  const lines = [0];
  const split = [];
  let space = 0;
  for (const { text, width } of pieces) {
    if (text === "\n") lines.push((space = 0));
    else if (!text.trim()) space += width;
    else {
      if (lines.at(-1) > 0 && lines.at(-1) + space + width > room) lines.push((space = 0));
      let length = lines.pop() + space + width;
      if (width > room) split.push(text);
      for (; length > room && room >= 1; length -= room) lines.push(room);
      lines.push(length);
      space = 0;
    }
  }
  const lineHeight = Math.max(0, ...pieces.map((piece) => piece.lineHeight));
  const height = Math.min(lines.length, mostLines) * lineHeight;
  return { width: Math.max(...lines), height, split, isCut: lines.length > mostLines };
}
