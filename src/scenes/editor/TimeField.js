import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { LiveText } from "@/components/base/LiveText";
import { Problem } from "@/components/base/Problem";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { ChipRow } from "@/components/inputs/Chip";
import { probablyMeant, timeProblem } from "@/entities/episode/episode";
import { storedMomentOf } from "@/entities/episode/form";
import { HOUR_MS, momentAt, momentFromWallTime, wallTimeOf, yesterdayAt } from "@/entities/time/moment";
import { useCellStyle } from "@/hooks/useCellStyle";
import { readClock, useNow, useTimeWords } from "@/stores/device";
import { useField, useFormValue } from "./useField";
import { WallTimePicker } from "./WallTimePicker";

const SHORTCUTS = {
  Now: momentAt,
  "1 hour ago": (now) => momentAt(now - HOUR_MS),
  "Last night": (now) => yesterdayAt("21:00", now),
};

// The time in words, which unfolds its shortcuts and its picker. `beside` shares its line.
export function TimeField({ beside }) {
  const [moment, setMoment] = useField("moment");
  const storedMoment = useFormValue(storedMomentOf);
  const [isOpen, setIsOpen] = useState(false);
  const { formatTime, nameMoment } = useTimeWords();
  const now = useNow();
  const inWords = moment ? nameMoment(moment) : "No time set";
  // Folded, the time follows the clock, which a screen reader should not say each minute.
  const Words = isOpen ? LiveText : Text;
  const meant = probablyMeant(moment, now);
  const problem = timeProblem(moment, storedMoment, now);
  // Once a shortcut has moved an episode from abroad into this zone, the picker stays in this zone.
  const zoneKeeper = !moment || moment.offset === storedMoment?.offset ? storedMoment : null;

  function choose(chosen) {
    readClock();
    setMoment(chosen);
    setIsOpen(true);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-start gap-x-2">
        <Touchable
          testID="change-time"
          aria-label={inWords}
          accessibilityHint="Changes the date and time"
          aria-expanded={isOpen}
          className="min-h-12 max-w-full shrink flex-row items-center gap-1"
          style={useCellStyle(144)}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Words testID="occurred-in-words" isStrong className="shrink">
            {inWords}
          </Words>
          <Icon name={isOpen ? "up" : "down"} size={16} />
        </Touchable>
        {beside}
      </View>
      {(isOpen || problem) && (
        <View className="gap-2 pb-2">
          <ChipRow>
            {Object.entries(SHORTCUTS).map(([label, momentFrom]) => (
              <Button
                key={label}
                label={label}
                variant="outline"
                className="grow"
                onPress={() => choose(momentFrom(Date.now()))}
              />
            ))}
          </ChipRow>
          <WallTimePicker
            value={moment ? wallTimeOf(moment) : ""}
            onChange={(wallTime) => choose(momentFromWallTime(wallTime, zoneKeeper))}
          />
          <Problem message={problem} />
          {problem && meant && (
            <Button
              label={`Use yesterday, ${formatTime(meant)}`}
              shouldGuardNextTap
              variant="outline"
              onPress={() => choose(meant)}
            />
          )}
        </View>
      )}
    </View>
  );
}
