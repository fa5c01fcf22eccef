import { formatDay } from "@/entities/time/calendar";

export const CHART = { top: 20, baseline: 132, height: 170, edge: 10 };

// Wide enough for a finger, and for a figure over each column. Weeks that do not fit scroll sideways.
const NARROWEST_COLUMN = 24;
const LABEL_SPACING = 52;

export function layOutWeeks(weekCount, viewWidth) {
  const columnWidth = Math.max(NARROWEST_COLUMN, (viewWidth - 2 * CHART.edge) / weekCount);
  const labelEvery = Math.ceil(LABEL_SPACING / columnWidth);
  return {
    columnWidth,
    width: columnWidth * weekCount + 2 * CHART.edge,
    x: (index) => CHART.edge + (index + 0.5) * columnWidth,
    // Counted back from the present week, which always has one.
    hasLabel: (index) => (weekCount - 1 - index) % labelEvery === 0,
  };
}

export const heightAt = (value, maxValue) => CHART.baseline - (value / maxValue) * (CHART.baseline - CHART.top);

export const nameWeek = (week) => `Week of ${formatDay(week.monday, "d MMMM yyyy")}`;
