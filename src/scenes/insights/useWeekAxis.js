import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { layOutWeeks } from "./chartScale";

// The drawn weeks move on in steps of this many, and reach two steps beyond the view on each side.
const WEEKS_PER_STEP = 6;

// What the two charts share, so that they scroll as one: the scale and the scroll position.
// Only the weeks near the view are drawn. Ten years would be 521 buttons, and on Android one enormous bitmap.
export function useWeekAxis(weeks) {
  const [viewWidth, setViewWidth] = useState(0);
  const [stepsBack, setStepsBack] = useState(0);
  const scrollX = useSharedValue(null);
  const scale = layOutWeeks(weeks.length, viewWidth);
  const viewEnd = weeks.length - stepsBack * WEEKS_PER_STEP;
  const from = Math.max(0, viewEnd - Math.ceil(viewWidth / scale.columnWidth) - 2 * WEEKS_PER_STEP);
  return {
    ...scale,
    weekCount: weeks.length,
    nearWeeks: weeks.slice(from, viewEnd + 2 * WEEKS_PER_STEP).map((week, order) => ({ ...week, index: from + order })),
    stepWidth: WEEKS_PER_STEP * scale.columnWidth,
    viewWidth,
    setViewWidth,
    stepsBack,
    setStepsBack,
    scrollX,
  };
}
