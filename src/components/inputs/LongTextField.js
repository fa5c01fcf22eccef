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

const GROWING = { scrollEnabled: false, spellCheck: true };
// It scrolls inside the field, so that the way to shorten it stays in sight. Checking the spelling and the direction of each
// of its lines would take many seconds.
const WITH_HUGE_TEXT = { scrollEnabled: true, spellCheck: false, dir: "ltr", style: { height: 200 } };

// Null until a text nears its limit, so that a counter which selects this does not render at each keystroke.
export const lengthWorthShowing = (text, { most }) => (lengthOf(text) >= most * COUNTER_FROM ? lengthOf(text) : null);

// Belongs in a pinned footer, where it stays in view however long the text has grown.
export function LengthCounter({ length, limit }) {
  if (length === null) return null;
  return (
    <>
      <Problem message={excessMessage(limit, length)} isPinned />
      <Hint size="caption" tone={length > limit.most ? "caution" : "muted"} className="-mt-1 text-right">
        {`${formatCount(length)} / ${formatCount(limit.most)}`}
      </Hint>
    </>
  );
}

// Grows with its text, and has no maxLength: that would cut a paste, or an emoji in half, without a word.
export function LongTextField({ value, limit, minHeight = 76, onChangeText, ...props }) {
  const length = lengthOf(value);
  const isHuge = length > limit.most * HUGE_FROM;

  async function shorten() {
    const kept = firstCharacters(value, limit.most);
    const message = `The last ${countOf(length - lengthOf(kept), "character")} will be removed. This can't be undone.`;
    if (await confirm({ title: "Shorten the text?", message, confirmLabel: "Shorten" })) onChangeText(kept);
  }

  return (
    <View className="gap-2">
      <TextField
        ref={useLargePaste(onChangeText)}
        multiline
        value={value}
        hasProblem={length > limit.most}
        style={{ minHeight }}
        {...(isHuge ? WITH_HUGE_TEXT : GROWING)}
        onChangeText={onChangeText}
        {...props}
      />
      {isHuge && (
        <Button label={`Shorten to ${formatCount(limit.most)} characters`} variant="outline" onPress={shorten} />
      )}
    </View>
  );
}
