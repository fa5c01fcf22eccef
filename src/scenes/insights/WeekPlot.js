import { Pressable, View } from "react-native";
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { scrollerProps } from "@/components/base/keyboardProps";
import { describeWeek } from "@/entities/insights/insights";
import { formatDay } from "@/entities/time/calendar";
import { useTheme } from "@/hooks/useTheme";
import { CHART, nameWeek } from "./chartScale";

export function ChartLabel({ tone = "ink", ...props }) {
  const { colors, fonts } = useTheme();
  return <SvgText fontSize={12} textAnchor="middle" fill={colors[tone]} {...fonts.regular} {...props} />;
}

function Drawing({ axis, chosenMonday, children }) {
  const { colors } = useTheme();
  const { nearWeeks, columnWidth, x } = axis;
  const left = nearWeeks[0].index * columnWidth;
  const width = nearWeeks.length * columnWidth + 2 * CHART.edge;
  const chosen = nearWeeks.find(({ start }) => start === chosenMonday);
  const patterns = axis.weekCount > 12 ? ["d MMM", "yyyy"] : ["d MMM"];
  return (
    <Svg
      style={{ position: "absolute", left }}
      width={width}
      height={CHART.height}
      viewBox={`${left} 0 ${width} ${CHART.height}`}
    >
      {chosen && (
        <Rect
          x={x(chosen.index) - columnWidth / 2}
          width={columnWidth}
          height={CHART.baseline}
          rx={6}
          fill={colors.tint}
        />
      )}
      <Path d={`M${left} ${CHART.baseline}h${width}`} stroke={colors.outline} />
      {children}
      {nearWeeks
        .filter(({ index }) => axis.hasLabel(index))
        .flatMap(({ index, start }) =>
          patterns.map((pattern, line) => (
            <ChartLabel key={start + pattern} x={x(index)} y={CHART.baseline + 17 + line * 17} tone="muted">
              {formatDay(start, pattern)}
            </ChartLabel>
          )),
        )}
    </Svg>
  );
}

// Keeps this scroller at the axis's position, and moves that position when it is scrolled itself.
function useSharedScroll({ openingX, stepWidth, stepsBack, setStepsBack, scrollX }) {
  const ref = useAnimatedRef();
  const ownX = useSharedValue(null);
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    ownX.set(x);
    scrollX.set(x);
    const steps = Math.round((openingX - x) / stepWidth);
    if (steps !== stepsBack) scheduleOnRN(setStepsBack, steps);
  });
  useAnimatedReaction(
    () => scrollX.get(),
    (x) => x !== ownX.get() && scrollTo(ref, x, 0, false),
  );
  return { ref, onScroll, onContentSizeChange: () => ref.current?.scrollTo({ x: openingX, animated: false }) };
}

// `children` are the SVG marks. Both charts have the same columns, so a screen reader gets only those that `isSpoken`.
export function WeekPlot({ axis, isSpoken, onChoose, ...drawing }) {
  return (
    <Animated.ScrollView
      testID="chart-scroller"
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      {...useSharedScroll(axis)}
      {...scrollerProps}
    >
      <View aria-hidden style={{ width: axis.width, height: CHART.height }}>
        <Drawing axis={axis} {...drawing} />
      </View>
      {axis.nearWeeks.map((week) => (
        <Pressable
          key={week.start}
          role="button"
          {...(isSpoken
            ? { testID: `week-${week.start}`, "aria-label": `${nameWeek(week)}: ${describeWeek(week)}` }
            : { "aria-hidden": true, tabIndex: -1 })}
          className="absolute inset-y-0"
          style={{ left: axis.x(week.index) - axis.columnWidth / 2, width: axis.columnWidth }}
          onPress={() => onChoose(week.start)}
        />
      ))}
    </Animated.ScrollView>
  );
}
