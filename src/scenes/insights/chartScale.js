import { formatDay } from "@/entities/calendar";

export const CHART = { height: 164, top: 18, baseline: 140, axisWidth: 26, edge: 16 };

export const WEEKS_PER_SCREEN = 53;
const LABEL_SPACING = 62;
const NARROWEST_WITH_VALUES = 17;

// Up to a year of weeks fills the width. More than that scrolls sideways, a year to a screen.
export function layOutWeeks(weeks, viewWidth, maxValue) {
  const columnWidth = (viewWidth - CHART.edge) / Math.min(weeks.length, WEEKS_PER_SCREEN);
  const x = (index) => CHART.edge / 2 + (index + 0.5) * columnWidth;
  const labelEvery = Math.ceil(LABEL_SPACING / columnWidth);
  const labelPattern = weeks.length > 26 ? "MMM yyyy" : "d MMM";
  // The first label stands far enough in to be whole.
  const firstLabelled = Math.max(0, Math.ceil((labelPattern.length * 3 - x(0)) / columnWidth));
  const width = columnWidth * weeks.length + CHART.edge;

  const labels = [];
  for (let index = firstLabelled; index < weeks.length; index += labelEvery) {
    if (width - x(index) < labelPattern.length * 3) break;
    labels.push({ x: x(index), text: formatDay(weeks[index].monday, labelPattern) });
  }

  return {
    x,
    y: (value) => CHART.baseline - (value / maxValue) * (CHART.baseline - CHART.top),
    width,
    columnWidth,
    labels,
    hasRoomForValues: columnWidth >= NARROWEST_WITH_VALUES,
  };
}

export const nameWeek = (week) => `Week of ${formatDay(week.monday, "d MMMM yyyy")}`;
