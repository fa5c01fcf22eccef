import { View } from "react-native";
import { Path } from "react-native-svg";
import { Card } from "@/components/Card";
import { describeWeek } from "@/entities/insights";
import { useTheme } from "@/hooks/useTheme";
import { CHART, nameWeek } from "./chartScale";
import { ChartLabel, WeekChart } from "./WeekChart";

const WIDEST_BAR = 36;

export function FrequencyChart({ weeks }) {
  const { colors } = useTheme();
  const half = Math.ceil(Math.max(...weeks.map((week) => week.count)) / 2);

  const drawBars = ({ x, y, columnWidth, hasRoomForValues }) => (
    <>
      <Path
        d={weeks.map((week, index) => `M${x(index)} ${y(0)}V${y(week.count)}`).join("")}
        stroke={colors.action}
        strokeWidth={Math.min(WIDEST_BAR, columnWidth * 0.66)}
      />
      {hasRoomForValues &&
        weeks.map((week, index) => (
          <ChartLabel key={week.monday} x={x(index)} y={y(week.count) - 5} tone="ink">
            {String(week.count)}
          </ChartLabel>
        ))}
    </>
  );

  // One column for each week, which is how a screen reader reads both charts.
  const spokenColumns = ({ columnWidth }) => (
    <View className="absolute bottom-0 top-0 flex-row" style={{ left: CHART.edge / 2 }}>
      {weeks.map((week) => (
        <View
          key={week.monday}
          testID={`week-${week.monday}`}
          accessible
          role="img"
          aria-label={`${nameWeek(week)}: ${describeWeek(week)}`}
          style={{ width: columnWidth }}
        />
      ))}
    </View>
  );

  return (
    <Card title="Episodes per week">
      <WeekChart weeks={weeks} ticks={[0, half, half * 2]} draw={drawBars} overlay={spokenColumns} />
    </Card>
  );
}
