import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { scrollerProps } from "@/components/keyboardProps";
import { Hint } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { CHART, layOutWeeks, WEEKS_PER_SCREEN } from "./chartScale";

export function ChartLabel({ tone = "muted", ...props }) {
  const { colors, fonts } = useTheme();
  return <SvgText fontSize={12} textAnchor="middle" fill={colors[tone]} {...fonts.regular} {...props} />;
}

function Plot({ weeks, ticks, viewWidth, draw, overlay }) {
  const { colors } = useTheme();
  const scroller = useRef(null);
  const scale = layOutWeeks(weeks, viewWidth, ticks.at(-1));
  const drawing = draw(scale);
  const gridLines = ticks.map((tick) => `M0 ${scale.y(tick)}H${scale.width}`).join("");
  // Android draws an SVG into one bitmap, so ten years are cut into tiles a screen wide.
  const tileStarts = Array.from({ length: Math.ceil((scale.width - 1) / viewWidth) }, (_, index) => index * viewWidth);

  return (
    <>
      <View aria-hidden>
        <Svg width={CHART.axisWidth} height={CHART.height}>
          {ticks.map((tick) => (
            <ChartLabel key={tick} x={CHART.axisWidth - 5} y={scale.y(tick) + 4} textAnchor="end">
              {tick}
            </ChartLabel>
          ))}
        </Svg>
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        {...scrollerProps}
      >
        <View aria-hidden className="flex-row">
          {tileStarts.map((start) => {
            const width = Math.min(viewWidth, scale.width - start);
            return (
              <Svg key={start} width={width} height={CHART.height} viewBox={`${start} 0 ${width} ${CHART.height}`}>
                <Path d={gridLines} stroke={colors.line} />
                {drawing}
                {scale.labels
                  .filter(({ x }) => Math.abs(x - start - width / 2) < width / 2 + 30)
                  .map(({ x, text }) => (
                    <ChartLabel key={x} x={x} y={CHART.baseline + 17}>
                      {text}
                    </ChartLabel>
                  ))}
              </Svg>
            );
          })}
        </View>
        {overlay?.(scale)}
      </ScrollView>
    </>
  );
}

// The axes that both charts share. `draw(scale)` gives the SVG marks, and `overlay(scale)` any views over them.
export function WeekChart(props) {
  const [width, setWidth] = useState(0);
  return (
    <View>
      <View
        className="flex-row"
        style={{ height: CHART.height }}
        onLayout={({ nativeEvent: { layout } }) => setWidth(Math.floor(layout.width))}
      >
        {width > 0 && <Plot viewWidth={width - CHART.axisWidth} {...props} />}
      </View>
      <Hint className="text-center">
        {props.weeks.length > WEEKS_PER_SCREEN
          ? "Weeks, from Monday. Scroll sideways for earlier ones."
          : "Weeks, from Monday"}
      </Hint>
    </View>
  );
}
