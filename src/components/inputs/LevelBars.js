import { View } from "react-native";
import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { LEVELS, outOfTen } from "@/entities/episode/intensity";
import { useTheme } from "@/hooks/useTheme";
import { intensityRamp } from "@/styles/palette";

function Bar({ level, isLit, isChosen, testID, name, onChoose }) {
  const { colors } = useTheme();
  const tint = intensityRamp[level - 1];
  return (
    <Touchable
      role="radio"
      testID={testID}
      aria-label={[outOfTen(level), name].filter(Boolean).join(", ")}
      aria-checked={isChosen}
      className="h-18 flex-1 items-center justify-end gap-0.5 px-0.5"
      onPress={() => onChoose(level)}
    >
      <View
        className="w-full rounded-mark border-2"
        style={{ height: 10 + level * 3.4, borderColor: tint, backgroundColor: isLit ? tint : colors.card }}
      />
      <FixedText
        fontSize={16}
        tone={isChosen ? "onAction" : "ink"}
        className={`w-full overflow-hidden rounded-mark text-center ${isChosen ? "bg-action" : "bg-transparent"}`}
      >
        {level}
      </FixedText>
    </Touchable>
  );
}

// The scale from 1 to 10, as rising bars that fill up to `value`.
export const LevelBars = ({ label, testIDPrefix, value, onChange, nameLevel }) => (
  <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row">
    {LEVELS.map((level) => (
      <Bar
        key={level}
        level={level}
        isLit={level <= value}
        isChosen={level === value}
        testID={`${testIDPrefix}-${level}`}
        name={nameLevel(level)}
        onChoose={onChange}
      />
    ))}
  </View>
);
