import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { LiveText } from "@/components/base/LiveText";
import { Problem } from "@/components/base/Problem";
import { ChipRow } from "@/components/inputs/Chip";
import { probablyMeant, timeProblem } from "@/entities/episode/episode";
import { storedMomentOf } from "@/entities/episode/form";
import { HOUR_MS, momentAt, momentFromWallTime, wallTimeOf, yesterdayAt } from "@/entities/time/moment";
import { readClock, useNow, useTimeWords } from "@/stores/device";
import { FieldRow } from "./FieldRow";
import { useField, useFormValue } from "./useField";
import { WallTimePicker } from "./WallTimePicker";

const SHORTCUTS = {
  Now: momentAt,
  "1 hour ago": (now) => momentAt(now - HOUR_MS),
  "Last night": (now) => yesterdayAt("21:00", now),
};

export function TimeField() {
  const [moment, setMoment] = useField("moment");
  const storedMoment = useFormValue(storedMomentOf);
  const [isOpen, setIsOpen] = useState(false);
  const { formatTime, nameMoment } = useTimeWords();
  const now = useNow();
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
    <View className="-mb-1 pt-1">
      <FieldRow
        button={
          <Button
            testID="change-time"
            label={isOpen ? "Hide" : "Change"}
            accessibilityHint="The date and time"
            aria-expanded={isOpen}
            variant="text"
            isSmall
            onPress={() => setIsOpen(!isOpen)}
          />
        }
      >
        <LiveText testID="occurred-in-words" isStrong>
          {moment ? nameMoment(moment) : "No time set"}
        </LiveText>
      </FieldRow>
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
