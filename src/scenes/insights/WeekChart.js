import { memo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";
import { Button } from "@/components/base/Button";
import { scrollerProps } from "@/components/base/keyboardProps";
import { LiveText } from "@/components/base/LiveText";
import { Hint } from "@/components/base/Text";
import { describeWeek } from "@/entities/insights/insights";
import { formatDay, shiftDay } from "@/entities/time/calendar";
import { useTheme } from "@/hooks/useTheme";
import { CHART, layOutWeeks, nameWeek } from "./chartScale";
import { WeekColumn } from "./WeekColumn";

// Android draws an SVG into one bitmap, so ten years are cut into tiles, and only those near the view are drawn.
const WEEKS_PER_TILE = 16;

export function ChartLabel({ tone = "ink", ...props }) {
  const { colors, fonts } = useTheme();
  return <SvgText fontSize={12} textAnchor="middle" fill={colors[tone]} {...fonts.regular} {...props} />;
}

// It also draws a week to each side, whose label or line may reach into it.
function Tile({ weeks, first, scale, selected, draw }) {
  const { colors } = useTheme();
  const end = Math.min(first + WEEKS_PER_TILE, weeks.length);
  const left = first === 0 ? 0 : CHART.edge + first * scale.columnWidth;
  const width = (end === weeks.length ? scale.width : CHART.edge + end * scale.columnWidth) - left;
  const near = weeks.map((week, index) => ({ ...week, index })).slice(Math.max(0, first - 1), end + 1);
  return (
    <Svg
      style={{ position: "absolute", left }}
      width={width}
      height={CHART.height}
      viewBox={`${left} 0 ${width} ${CHART.height}`}
    >
      {selected !== null && (
        <Rect
          x={scale.x(selected) - scale.columnWidth / 2}
          width={scale.columnWidth}
          height={CHART.baseline}
          rx={6}
          fill={colors.tint}
        />
      )}
      <Path d={`M0 ${CHART.baseline}H${scale.width}`} stroke={colors.outline} />
      {draw(near, scale)}
      {near
        .filter(({ index }) => scale.hasLabel(index))
        .flatMap(({ index, monday }) =>
          ["d MMM", "yyyy"].slice(0, weeks.length > 12 ? 2 : 1).map((pattern, line) => (
            <ChartLabel key={monday + pattern} x={scale.x(index)} y={CHART.baseline + 17 + line * 17} tone="muted">
              {formatDay(monday, pattern)}
            </ChartLabel>
          )),
        )}
    </Svg>
  );
}

const Columns = memo(function Columns({ weeks, from, to, columnWidth, isSpoken, onSelect }) {
  return weeks
    .slice(from, to)
    .map((week, order) => (
      <WeekColumn
        key={week.monday}
        testID={isSpoken ? `week-${week.monday}` : undefined}
        name={isSpoken ? `${nameWeek(week)}: ${describeWeek(week)}` : undefined}
        left={CHART.edge + (from + order) * columnWidth}
        width={columnWidth}
        onPress={() => onSelect(week.monday)}
      />
    ));
});

function Plot({ weeks, viewWidth, maxValue, isSpoken, onSelect, ...tileProps }) {
  const scroller = useRef(null);
  const scale = layOutWeeks(weeks.length, viewWidth, maxValue);
  const tileAt = (x) => Math.floor(x / (WEEKS_PER_TILE * scale.columnWidth));
  const [middleTile, setMiddleTile] = useState(tileAt(scale.width - viewWidth / 2));
  const firsts = [-1, 0, 1].map((side) => (middleTile + side) * WEEKS_PER_TILE).filter((first) => weeks[first]);
  const [from, to] = isSpoken ? [0, weeks.length] : [firsts[0], firsts.at(-1) + WEEKS_PER_TILE];
  return (
    <ScrollView
      ref={scroller}
      horizontal
      scrollEventThrottle={32}
      onScroll={(event) => setMiddleTile(tileAt(event.nativeEvent.contentOffset.x + viewWidth / 2))}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      {...scrollerProps}
    >
      <View aria-hidden style={{ width: scale.width, height: CHART.height }}>
        {firsts.map((first) => (
          <Tile key={first} weeks={weeks} first={first} scale={scale} {...tileProps} />
        ))}
      </View>
      <Columns
        weeks={weeks}
        from={from}
        to={to}
        columnWidth={scale.columnWidth}
        isSpoken={isSpoken}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}

// What both charts share. `draw(someWeeks, scale)` gives the SVG marks. A screen reader reads the one that `isSpoken`.
export function WeekChart({ weeks, onOpen, ...props }) {
  const [width, setWidth] = useState(0);
  const [monday, setMonday] = useState(null);
  const index = weeks.findIndex((other) => other.monday === monday);
  const week = weeks[index];
  const doesScroll = layOutWeeks(weeks.length, width, 1).width > width + 1;
  return (
    <View className="-mt-2 gap-1">
      <View className="min-h-11 flex-row items-center gap-1">
        {week ? (
          <LiveText
            testID="chosen-week"
            size="compact"
            isStrong
            className="flex-1"
          >{`${nameWeek(week)}\n${describeWeek(week)}`}</LiveText>
        ) : (
          <Hint>{`Tap a week${doesScroll ? ", or scroll sideways for earlier ones" : " for its episodes"}. Weeks begin on Monday.`}</Hint>
        )}
        {week?.count > 0 && (
          <Button
            label="See"
            aria-label="See its episodes"
            variant="outline"
            isSmall
            onPress={() => onOpen({ from: monday, to: shiftDay(monday, 6) })}
          />
        )}
      </View>
      <View
        className="-mx-2"
        style={{ height: CHART.height }}
        onLayout={({ nativeEvent: { layout } }) => setWidth(Math.floor(layout.width))}
      >
        {width > 0 && (
          <Plot
            key={width}
            weeks={weeks}
            viewWidth={width}
            selected={week ? index : null}
            onSelect={setMonday}
            {...props}
          />
        )}
      </View>
    </View>
  );
}
