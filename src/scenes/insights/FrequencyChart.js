import { Fragment } from "react";
import { Path } from "react-native-svg";
import { Card } from "@/components/base/Card";
import { useTheme } from "@/hooks/useTheme";
import { ChartLabel, WeekChart } from "./WeekChart";

const WIDEST_BAR = 36;

export function FrequencyChart({ weeks, onOpen }) {
  const { colors } = useTheme();
  const drawBars = (someWeeks, { x, y, columnWidth }) =>
    someWeeks.map(({ index, count }) => (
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
      <WeekChart
        weeks={weeks}
        maxValue={Math.max(...weeks.map((week) => week.count))}
        draw={drawBars}
        isSpoken
        onOpen={onOpen}
      />
    </Card>
  );
}
