import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { LiveText } from "@/components/base/LiveText";
import { Hint } from "@/components/base/Text";
import { describeWeek } from "@/entities/insights/insights";
import { shiftDay } from "@/entities/time/calendar";
import { CHART, nameWeek } from "./chartScale";
import { WeekPlot } from "./WeekPlot";

// A chart of weeks, under a line that describes the one that was tapped.
export function WeekChart({ weeks, axis, onOpen, ...props }) {
  const [monday, setMonday] = useState(null);
  const week = weeks.find((other) => other.start === monday);
  const doesScroll = axis.width > axis.viewWidth + 1;
  return (
    <View className="-mt-3">
      <View className="min-h-16 flex-row items-center gap-1">
        {week ? (
          <LiveText
            testID="chosen-week"
            size="small"
            isStrong
            className="flex-1"
          >{`${nameWeek(week)}\n${describeWeek(week)}`}</LiveText>
        ) : (
          <Hint>{`Tap a week to see its episodes.${doesScroll ? " Swipe for earlier weeks." : ""}`}</Hint>
        )}
        {week?.count > 0 && (
          <Button
            label="See"
            aria-label="See its episodes"
            variant="outline"
            isSmall
            shouldGuardNextTap
            onPress={() => onOpen({ from: monday, to: shiftDay(monday, 6) })}
          />
        )}
      </View>
      <View
        testID="chart"
        className="-mx-2"
        style={{ height: CHART.height }}
        onLayout={({ nativeEvent: { layout } }) => axis.setViewWidth(Math.floor(layout.width))}
      >
        {axis.viewWidth > 0 && <WeekPlot axis={axis} chosenMonday={monday} onChoose={setMonday} {...props} />}
      </View>
    </View>
  );
}
