import { formatDay } from "@/entities/time/calendar";

export const CHART = { top: 20, baseline: 152, height: 192, edge: 10 };

// Wide enough for a finger, and for a figure over each column. Weeks that do not fit scroll sideways.
const NARROWEST_COLUMN = 24;
const LABEL_SPACING = 52;

export function layOutWeeks(weekCount, presentIndex, viewWidth) {
  const columnWidth = Math.max(NARROWEST_COLUMN, (viewWidth - 2 * CHART.edge) / weekCount);
  const labelEvery = Math.ceil(LABEL_SPACING / columnWidth);
  return {
    columnWidth,
    width: columnWidth * weekCount + 2 * CHART.edge,
    x: (index) => CHART.edge + (index + 0.5) * columnWidth,
    // Labels are spaced from the present week, so that it always has a label.
    hasLabel: (index) => (presentIndex - index) % labelEvery === 0,
  };
}

export const heightAt = (value, maxValue) => CHART.baseline - (value / maxValue) * (CHART.baseline - CHART.top);

export const nameWeek = (week) => `Week of ${formatDay(week.start, "d MMMM yyyy")}`;
