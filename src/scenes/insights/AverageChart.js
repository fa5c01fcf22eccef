import { View } from "react-native";
import { Path } from "react-native-svg";
import { Card } from "@/components/Card";
import { formatAverage } from "@/entities/figures";
import { MAX_LEVEL } from "@/entities/intensity";
import { useTheme } from "@/hooks/useTheme";
import { nameWeek } from "./chartScale";
import { ChartLabel, WeekChart } from "./WeekChart";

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

export function AverageChart({ weeks }) {
  const { colors } = useTheme();
  const points = weeks.map((week, index) => ({ ...week, index })).filter((week) => week.count > 0);

  function drawLine({ x, y, hasRoomForValues }) {
    const corners = points.map((point) => `${x(point.index)} ${y(point.average)}`);
    const pen = { fill: "none", stroke: colors.warm, strokeLinecap: "round", strokeLinejoin: "round" };
    return (
      <>
        <Path {...pen} d={`M${corners.join("L")}`} strokeWidth={hasRoomForValues ? 2 : 1.5} />
        <Path
          {...pen}
          d={corners.map((corner) => `M${corner}h.01`).join("")}
          strokeWidth={hasRoomForValues ? 8 : 3.5}
        />
        {hasRoomForValues &&
          points.map((point, order) => (
            <ChartLabel
              key={point.monday}
              x={x(point.index)}
              y={y(point.average) + (isDip(points, order) ? 17 : -8)}
              tone="ink"
              fontSize={11}
            >
              {formatAverage(point.average)}
            </ChartLabel>
          ))}
      </>
    );
  }

  const spokenSummary = () => (
    <View accessible role="img" aria-label={describeLine(points)} className="absolute inset-0" />
  );

  return (
    <Card title="Average intensity" hint="Out of 10, for each week that has an episode.">
      <WeekChart weeks={weeks} ticks={[0, MAX_LEVEL / 2, MAX_LEVEL]} draw={drawLine} overlay={spokenSummary} />
    </Card>
  );
}
