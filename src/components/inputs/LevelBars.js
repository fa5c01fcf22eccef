import { View } from "react-native";
import { FixedText, Heading, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { LEVELS, outOfTen, wordFor } from "@/entities/episode/intensity";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useTheme } from "@/hooks/useTheme";
import { intensityRamp, onIntensity } from "@/styles/palette";

// Fits "5, Frustrated". The room is there before a level is chosen, so that choosing one moves nothing.
const ANSWER_WIDTH = 88;

function Bar({ level, isLit, isChosen, testID, onChoose }) {
  const { colors } = useTheme();
  const fill = isLit ? intensityRamp[level - 1] : colors.tint;
  return (
    <Touchable
      role="radio"
      testID={testID}
      aria-label={`${outOfTen(level)}, ${wordFor(level)}`}
      aria-checked={isChosen}
      className="h-18 flex-1 justify-end px-0.5"
      onPress={() => onChoose(level)}
    >
      <View className="justify-end rounded-bar pb-0.5" style={{ height: 27 + level * 4.5, backgroundColor: fill }}>
        {!isLit && <View className="absolute inset-0 rounded-bar border border-outline" />}
        {isChosen && <View className="absolute -inset-0.5 rounded-bar border-[3px] border-ink" />}
        <FixedText fontSize={16} className="text-center" style={isLit && { color: onIntensity(level) }}>
          {level}
        </FixedText>
      </View>
    </Touchable>
  );
}

// A question, its answer in words, and the scale from 1 to 10 as rising bars that fill up to `value`.
export const LevelBars = ({ question, testIDPrefix, value, onChange }) => (
  <View className="gap-1">
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Heading size="question">{question}</Heading>
      <Text
        testID={`${testIDPrefix}-word`}
        size="compact"
        tone="muted"
        className="text-right"
        style={useCellStyle(ANSWER_WIDTH)}
      >
        {value ? `${value}, ${wordFor(value)}` : " "}
      </Text>
    </View>
    <View role="radiogroup" aria-label={question} className="-mx-0.5 flex-row">
      {LEVELS.map((level) => (
        <Bar
          key={level}
          level={level}
          isLit={level <= value}
          isChosen={level === value}
          testID={`${testIDPrefix}-${level}`}
          onChoose={onChange}
        />
      ))}
    </View>
  </View>
);
