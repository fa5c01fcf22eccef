import { View } from "react-native";
import { LEVELS, outOfTen } from "@/entities/intensity";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROWS = [LEVELS.slice(0, 5), LEVELS.slice(5)];

// Two rows of five, because ten in a row are too small for a thumb.
export function LevelPicker({ label, testIDPrefix, value, onChange, nameLevel }) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-1 gap-1">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-1">
          {row.map((level) => (
            <Touchable
              key={level}
              role="radio"
              testID={`${testIDPrefix}-${level}`}
              aria-label={[outOfTen(level), nameLevel(level)].filter(Boolean).join(", ")}
              aria-checked={level === value}
              className={`min-h-14 flex-1 items-center justify-center rounded-control border-2 ${level === value ? "border-action bg-action" : "border-line bg-card"}`}
              onPress={() => onChange(level)}
            >
              <Text size="lead" isStrong tone={level === value ? "onAction" : "ink"}>
                {level}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
