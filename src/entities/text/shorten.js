import { splitGraphemes } from "unicode-segmenter/grapheme";
import { lengthOf } from "./text";

// The start of a text, within `most` code points. It ends between two characters as a reader sees them.
export function firstCharacters(text, most) {
  let [kept, length] = ["", 0];
  for (const character of splitGraphemes(text)) {
    length += lengthOf(character);
    if (length > most) break;
    kept += character;
  }
  return kept;
}
