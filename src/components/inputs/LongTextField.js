import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Hint } from "@/components/base/Text";
import { firstCharacters } from "@/entities/text/shorten";
import { countOf, excessMessage, formatCount, lengthOf } from "@/entities/text/text";
import { confirm } from "@/stores/dialog";
import { TextField } from "./TextField";
import { useLargePaste } from "./useLargePaste";

const COUNTER_FROM = 0.9;
const HUGE_FROM = 2;

const GROWING = { scrollEnabled: false, spellCheck: true, style: { minHeight: 76 } };
// It scrolls inside the field, so that its message stays in sight. Checking the spelling and the direction of each
// of its lines would take many seconds.
const WITH_HUGE_TEXT = { scrollEnabled: true, spellCheck: false, dir: "ltr", style: { height: 200 } };

// Null until a text nears its limit, so that a counter which selects this does not render at each keystroke.
export const lengthWorthShowing = (text, { most }) => (lengthOf(text) >= most * COUNTER_FROM ? lengthOf(text) : null);

// Belongs in a pinned footer, where it stays in view however long the text has grown.
export function LengthCounter({ length, limit: { most } }) {
  if (length === null) return null;
  return (
    <Hint tone={length > most ? "caution" : "muted"} className="text-right">
      {`${formatCount(length)} / ${formatCount(most)}`}
    </Hint>
  );
}

// Grows with its text, and has no maxLength: that would cut a paste, or an emoji in half, without a word.
export function LongTextField({ value, limit, onChangeText, ...props }) {
  const length = lengthOf(value);
  const problem = excessMessage(limit, length);
  const isHuge = length > limit.most * HUGE_FROM;

  async function shorten() {
    const kept = firstCharacters(value, limit.most);
    const message = `The last ${countOf(length - lengthOf(kept), "character")} will be removed. This cannot be undone.`;
    if (await confirm({ title: "Shorten the text?", message, confirmLabel: "Shorten" })) onChangeText(kept);
  }

  return (
    <View className="gap-2">
      <TextField
        ref={useLargePaste(onChangeText)}
        multiline
        value={value}
        hasProblem={Boolean(problem)}
        {...(isHuge ? WITH_HUGE_TEXT : GROWING)}
        onChangeText={onChangeText}
        {...props}
      />
      <Problem message={problem} />
      {isHuge && (
        <Button label={`Keep only the first ${formatCount(limit.most)}`} variant="outline" onPress={shorten} />
      )}
    </View>
  );
}
