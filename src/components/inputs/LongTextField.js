import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Hint } from "@/components/base/Text";
import { firstCharacters } from "@/entities/text/shorten";
import { countOf, excessMessage, formatCount, lengthOf } from "@/entities/text/text";
import { confirm } from "@/stores/dialog";
import { TextArea } from "./TextArea";

const COUNTER_FROM = 0.9;
const HUGE_FROM = 2;

// Belongs in a pinned footer, where it stays in view however long the text has grown.
export function LengthCounter({ text, limit: { most } }) {
  const length = lengthOf(text);
  if (length < most * COUNTER_FROM) return null;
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
  // A huge paste scrolls inside the field, so that its message stays in sight.
  const isHuge = length > limit.most * HUGE_FROM;

  async function shorten() {
    const kept = firstCharacters(value, limit.most);
    const message = `The last ${countOf(length - lengthOf(kept), "character")} will be removed. This cannot be undone.`;
    if (await confirm({ title: "Shorten the text?", message, confirmLabel: "Shorten" })) onChangeText(kept);
  }

  return (
    <View className="gap-2">
      <TextArea
        value={value}
        hasProblem={Boolean(problem)}
        minHeight={76}
        height={isHuge ? 200 : undefined}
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
