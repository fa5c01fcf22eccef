import { View } from "react-native";
import { excessMessage, firstCharacters, formatCount, isRightToLeft, lengthOf } from "@/entities/text";
import { Button } from "./Button";
import { PasteArea } from "./PasteArea";
import { Problem } from "./Problem";
import { Hint } from "./Text";
import { TextField } from "./TextField";

const COUNTER_FROM = 0.9;
const HUGE_FROM = 2;

// Grows with its text, and has no maxLength: that would cut a paste, or an emoji in half, without a word.
export function LongTextField({ value, limit, ...props }) {
  const { most } = limit;
  const length = lengthOf(value);
  const problem = excessMessage(limit, length);
  // A huge paste scrolls inside the field, so that its message stays in sight.
  const isHuge = length > most * HUGE_FROM;
  return (
    <View className="gap-2">
      <PasteArea onChangeText={props.onChangeText}>
        <TextField
          multiline
          // Left to work out the direction itself, a browser freezes for many seconds on a huge paste.
          dir={isRightToLeft(value) ? "rtl" : "ltr"}
          value={value}
          hasProblem={Boolean(problem)}
          scrollEnabled={isHuge}
          spellCheck={!isHuge}
          style={{ minHeight: 104, height: isHuge ? 200 : undefined }}
          {...props}
        />
      </PasteArea>
      {length >= most * COUNTER_FROM && (
        <Hint className="text-right">{`${formatCount(length)} / ${formatCount(most)}`}</Hint>
      )}
      <Problem message={problem} />
      {isHuge && (
        <Button
          label={`Keep only the first ${formatCount(most)}`}
          variant="outline"
          shouldGuardNextTap
          onPress={() => props.onChangeText(firstCharacters(value, most))}
        />
      )}
    </View>
  );
}
