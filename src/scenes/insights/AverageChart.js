import { View } from "react-native";
import { Path } from "react-native-svg";
import { Card } from "@/components/base/Card";
import { MAX_LEVEL } from "@/entities/episode/intensity";
import { formatAverage } from "@/entities/insights/figures";
import { useTheme } from "@/hooks/useTheme";
import { heightAt, nameWeek } from "./chartScale";
import { WeekChart } from "./WeekChart";
import { ChartLabel } from "./WeekPlot";

function describeLine(points) {
  const describe = (week) => `${nameWeek(week)}, ${formatAverage(week.average)}.`;
  if (points.length === 1) return `Average intensity. ${describe(points[0])}`;
  const byAverage = [...points].sort((a, b) => a.average - b.average);
  const landmarks = { First: points[0], Latest: points.at(-1), Lowest: byAverage[0], Highest: byAverage.at(-1) };
  const sentences = Object.entries(landmarks).map(([name, week]) => `${name}: ${describe(week)}`);
  return `Average intensity. ${sentences.join(" ")}`;
}

// A dip's figure goes below it, clear of the line, if there is room above the axis.
const isDip = (points, order) =>
  points[order].average >= 2 && [-1, 1].every((side) => points[order + side]?.average > points[order].average);

export function AverageChart({ weeks, axis, onOpen }) {
  const { colors } = useTheme();
  const points = weeks.map((week, index) => ({ ...week, index })).filter((week) => week.count > 0);

  function drawLine({ nearWeeks, x }) {
    const y = (level) => heightAt(level, MAX_LEVEL);
    const corners = points.map((point) => `${x(point.index)} ${y(point.average)}`);
    const pen = { fill: "none", stroke: colors.warm, strokeLinecap: "round", strokeLinejoin: "round" };
    const isNear = ({ index }) => index >= nearWeeks[0].index && index <= nearWeeks.at(-1).index;
    return (
      <>
        <Path {...pen} d={`M${corners.join("L")}`} strokeWidth={2} />
        <Path {...pen} d={corners.map((corner) => `M${corner}h.01`).join("")} strokeWidth={8} />
        {points.map(
          (point, order) =>
            isNear(point) && (
              <ChartLabel
                key={point.monday}
                x={x(point.index)}
                y={y(point.average) + (isDip(points, order) ? 17 : -8)}
                fontSize={11}
              >
                {formatAverage(point.average)}
              </ChartLabel>
            ),
        )}
      </>
    );
  }

  return (
    <Card title="Average intensity, out of 10">
      <View
        accessible
        role="img"
        aria-label={describeLine(points)}
        pointerEvents="none"
        className="absolute inset-x-0 top-0 h-10"
      />
      <WeekChart weeks={weeks} axis={axis} onOpen={onOpen}>
        {drawLine(axis)}
      </WeekChart>
    </Card>
  );
}
