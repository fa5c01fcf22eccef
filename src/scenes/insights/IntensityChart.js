import { Fragment } from "react";
import { View } from "react-native";
import { Circle, Path } from "react-native-svg";
import { Card } from "@/components/base/Card";
import { Hint } from "@/components/base/Text";
import { MAX_LEVEL } from "@/entities/episode/intensity";
import { formatAverage } from "@/entities/insights/figures";
import { useTheme } from "@/hooks/useTheme";
import { CHART } from "./chartScale";
import { WeekChart } from "./WeekChart";
import { ChartLabel } from "./WeekPlot";

const RING_RADIUS = 9.5;
const LEVEL_HEIGHT = 12.5;

// The lowest level stays clear of the row of averages above the axis, so that no line can cross a figure.
const y = (level) => RING_RADIUS + 1 + (MAX_LEVEL - level) * LEVEL_HEIGHT;

const Key = ({ label, className }) => (
  <View className="flex-row items-center gap-1.5">
    <View className={`rounded-full ${className}`} />
    <Hint>{label}</Hint>
  </View>
);

function Marks({ axis: { x, nearWeeks }, weeks }) {
  const { colors } = useTheme();
  const corners = weeks.flatMap(({ count, average }, index) => (count > 0 ? `${x(index)} ${y(average)}` : []));
  return (
    <>
      <Path d={`M${corners.join("L")}`} fill="none" stroke={colors.warm} strokeWidth={2} strokeLinejoin="round" />
      {nearWeeks
        .filter(({ count }) => count > 0)
        .map(({ index, average, highest }) => (
          <Fragment key={index}>
            <Path d={`M${x(index)} ${y(average)}V${y(highest)}`} stroke={colors.outline} />
            <Circle cx={x(index)} cy={y(average)} r={4} fill={colors.warm} />
            <Circle
              cx={x(index)}
              cy={y(highest)}
              r={RING_RADIUS}
              fill={colors.card}
              stroke={colors.warm}
              strokeWidth={1.5}
            />
            <ChartLabel x={x(index)} y={y(highest) + 4}>
              {String(highest)}
            </ChartLabel>
            <ChartLabel x={x(index)} y={CHART.baseline - 6} tone="caution">
              {formatAverage(average)}
            </ChartLabel>
          </Fragment>
        ))}
    </>
  );
}

// A screen reader gets each week's average and highest from the columns of the first chart.
export const IntensityChart = ({ weeks, axis, onOpen }) => (
  <Card title="Intensity per week">
    <WeekChart weeks={weeks} axis={axis} onOpen={onOpen}>
      <Marks weeks={weeks} axis={axis} />
    </WeekChart>
    <View aria-hidden className="-mt-2 flex-row flex-wrap gap-x-4">
      <Key label="Highest" className="h-4 w-4 border-[1.5px] border-warm" />
      <Key label="Average" className="h-2 w-2 bg-warm" />
      <Hint>Out of 10</Hint>
    </View>
  </Card>
);
