import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { useCellStyle } from "@/hooks/useCellStyle";
import { choiceFrame, ChipRow } from "./Chip";

// A few short choices side by side, of which one is on. An option is `{ value, label, caption, spokenLabel, testID }`.
// `isPinned` keeps them on one line at any text size, for a footer.
export function Segments({ label, options, value, onChange, isLarge = false, isPinned = false }) {
  const growingCell = useCellStyle(72);
  const cell = isPinned ? { flex: 1 } : growingCell;
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          testID={option.testID}
          aria-label={option.spokenLabel ?? option.label}
          aria-checked={option.value === value}
          className={`items-center justify-center py-0.5 ${isPinned ? "px-0" : "px-1"} ${isLarge ? "min-h-14" : "min-h-12"} ${choiceFrame(option.value === value ? "on" : "off")}`}
          style={cell}
          onPress={() => onChange(option.value)}
        >
          <Text
            size={(isPinned && "caption") || (option.caption ? "compact" : "body")}
            maxFontSizeMultiplier={isPinned ? 1.15 : undefined}
            isStrong={option.value === value}
            className="text-center"
          >
            {option.label}
          </Text>
          {option.caption && <Hint className="text-center">{option.caption}</Hint>}
        </Touchable>
      ))}
    </ChipRow>
  );
}
