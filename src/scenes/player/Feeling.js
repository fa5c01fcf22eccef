import { useRef } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Heading, Hint, Text } from "@/components/base/Text";
import { LevelBars } from "@/components/inputs/LevelBars";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SCALE_ENDS = { [MIN_LEVEL]: "calm", [MAX_LEVEL]: "very angry" };
const STILL_HIGH_FROM = 7;
const TAKE_A_BREAK = "If you can, take a break before you reply to anyone or drive.";

// `onAdvice(view)` is given the line for a high feeling, which large text can push out of sight.
export function Feeling({ level, onChange, onAdvice }) {
  const isStillHigh = level >= STILL_HIGH_FROM;
  useAnnouncement(isStillHigh && TAKE_A_BREAK);
  const advice = useRef(null);

  function choose(chosen) {
    onChange(chosen);
    if (chosen >= STILL_HIGH_FROM) onAdvice(advice.current);
  }

  return (
    <View className="gap-1">
      <View className="min-h-14 flex-row items-center justify-between gap-2">
        <Heading size="pinned" className="flex-1">
          How do you feel?
        </Heading>
        {/* On the button, the margin would narrow this view, and with it the most that the button may take. */}
        <View className={level === null ? "mr-0" : "-mr-3"}>
          {level === null ? (
            <Hint>Optional</Hint>
          ) : (
            <Button label="Clear" variant="text" isLarge onPress={() => onChange(null)} />
          )}
        </View>
      </View>
      <LevelBars
        label="How do you feel?"
        testIDPrefix="feeling"
        value={level}
        onChange={choose}
        nameLevel={(other) => SCALE_ENDS[other]}
      />
      <View className="flex-row justify-between gap-3">
        <Hint>Calm</Hint>
        <Hint>Very angry</Hint>
      </View>
      {/* The line always takes its room, so that nothing moves when it appears. */}
      <View ref={advice} aria-live="polite" collapsable={false}>
        <Text
          testID="take-a-break"
          size="compact"
          aria-hidden={!isStillHigh}
          className={`text-center ${isStillHigh ? "opacity-100" : "opacity-0 web:invisible"}`}
        >
          {TAKE_A_BREAK}
        </Text>
      </View>
    </View>
  );
}
