import { Fragment } from "react";
import { Path } from "react-native-svg";
import { Card } from "@/components/base/Card";
import { useTheme } from "@/hooks/useTheme";
import { heightAt } from "./chartScale";
import { WeekChart } from "./WeekChart";
import { ChartLabel } from "./WeekPlot";

const WIDEST_BAR = 36;

export function FrequencyChart({ weeks, axis, onOpen }) {
  const { colors } = useTheme();
  const { nearWeeks, x, columnWidth } = axis;
  const most = Math.max(...weeks.map((week) => week.count));
  const y = (count) => heightAt(count, most);
  const bars = nearWeeks.map(({ index, count }) => (
    <Fragment key={index}>
      <Path
        d={`M${x(index)} ${y(0)}V${y(count)}`}
        stroke={colors.action}
        strokeWidth={Math.min(WIDEST_BAR, columnWidth * 0.66)}
      />
      <ChartLabel x={x(index)} y={y(count) - 5}>
        {String(count)}
      </ChartLabel>
    </Fragment>
  ));

  return (
    <Card title="Episodes per week">
      <WeekChart weeks={weeks} axis={axis} isSpoken onOpen={onOpen}>
        {bars}
      </WeekChart>
    </Card>
  );
}
