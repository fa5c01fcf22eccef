import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { layOutWeeks } from "./chartScale";

// The drawn weeks move on in steps of this many, and reach two steps beyond the view on each side.
const WEEKS_PER_STEP = 6;

// What the two charts share, so that they scroll as one: the scale and the scroll position.
// Only the weeks near the view are drawn. Ten years would be 521 buttons, and on Android one enormous bitmap.
export function useWeekAxis(weeks, today) {
  const [viewWidth, setViewWidth] = useState(0);
  const [stepsBack, setStepsBack] = useState(0);
  const scrollX = useSharedValue(null);
  // A wrong clock can have left later weeks. The charts still open on this one.
  const presentIndex = weeks.findLastIndex(({ start }) => start <= today);
  const scale = layOutWeeks(weeks.length, presentIndex, viewWidth);
  const weeksInView = Math.ceil(viewWidth / scale.columnWidth);
  const viewEnd = Math.max(presentIndex + 1, weeksInView) - stepsBack * WEEKS_PER_STEP;
  const from = Math.max(0, viewEnd - weeksInView - 2 * WEEKS_PER_STEP);
  return {
    ...scale,
    weekCount: weeks.length,
    nearWeeks: weeks.slice(from, viewEnd + 2 * WEEKS_PER_STEP).map((week, order) => ({ ...week, index: from + order })),
    stepWidth: WEEKS_PER_STEP * scale.columnWidth,
    openingX: Math.max(0, scale.width - viewWidth - (weeks.length - 1 - presentIndex) * scale.columnWidth),
    viewWidth,
    setViewWidth,
    stepsBack,
    setStepsBack,
    scrollX,
  };
}
