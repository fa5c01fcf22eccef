import { useCellStyle } from "@/hooks/useCellStyle";
import { choiceFrame, ChipRow } from "./Chip";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

// A few short choices side by side, of which one is on. An option is `{ value, label, caption, spokenLabel, testID }`.
export function Segments({ label, options, value, onChange, isLarge = false }) {
  const cell = useCellStyle(72);
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          testID={option.testID}
          aria-label={option.spokenLabel ?? option.label}
          aria-checked={option.value === value}
          className={`items-center justify-center px-1 py-0.5 ${isLarge ? "min-h-14" : "min-h-12"} ${choiceFrame(option.value === value ? "on" : "off")}`}
          style={cell}
          onPress={() => onChange(option.value)}
        >
          <Text size={option.caption ? "compact" : "body"} isStrong={option.value === value}>
            {option.label}
          </Text>
          {option.caption && <Hint className="text-center">{option.caption}</Hint>}
        </Touchable>
      ))}
    </ChipRow>
  );
}
