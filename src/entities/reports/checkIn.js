// The summary's first page, which stands alone as the weekly check-in of a course.
import { outOfTen } from "../episode/intensity";
import { detailsOf } from "../episode/tag";
import { describeDates, headlineFigures, periodsOf } from "../insights/insights";
import { LAST_7_DAYS } from "../insights/range";
import { countOf, formatCount } from "../text/text";
import { formatDay } from "../time/calendar";
import { dayOf } from "../time/moment";
import { markup } from "./markup";
import { countChart, intensityChart } from "./summaryCharts";

// Seven days are shown day by day, and anything longer by the week.
export const isShownByDay = (range) => range.value === LAST_7_DAYS.value;

function columnsOf({ range, dates, days, weeks }) {
  const isByDay = isShownByDay(range);
  const pattern = (isByDay && "EEE d MMM") || (range.isOpen ? "d MMM yyyy" : "d MMM");
  const periods = isByDay ? periodsOf(days, dates, 1) : weeks;
  return {
    unit: isByDay ? "day" : "week",
    columns: periods.map((period) => ({ ...period, label: formatDay(period.start, pattern) })),
  };
}

const figure = ({ label, now, before }) =>
  markup`<div>${label}<b>${now ?? "–"}</b>${before && `${before} before`}</div>`;

const intensities = (unit, columns) => markup`<h2>Intensity per ${unit}</h2>
  <p class="aside">A ring marks the highest. The line shows the average.</p>${intensityChart(columns)}`;

function highestEpisode({ episodes, tags, isPrivateIncluded, formatTime }) {
  const episode = episodes.reduce((highest, other) => (other.intensity >= highest.intensity ? other : highest));
  const equalCount = episodes.filter(({ intensity }) => intensity === episode.intensity).length;
  const details = detailsOf(isPrivateIncluded ? episode : { ...episode, reactionIds: [] }, tags);
  return markup`<h2>The highest episode</h2>
    <p><b>${outOfTen(episode.intensity)}</b>, on ${formatDay(dayOf(episode.moment), "EEEE d MMMM yyyy")} at
      ${formatTime(episode.moment)}. ${equalCount > 1 ? `It is the latest of ${formatCount(equalCount)} at this level.` : ""}</p>
    ${details.map(({ label, names }) => markup`<p>${label}: <bdi>${names}</bdi></p>`)}`;
}

function exercisesDone({ finished, finishedCount }) {
  const counts = finished.map(({ name, count }) => `${name} (${formatCount(count)})`).join(", ");
  return markup`<h2>Exercises finished</h2><p>${finishedCount > 0 ? `${countOf(finishedCount, "exercise")}: ${counts}.` : "None."}</p>`;
}

export function checkIn(summary) {
  const { insights } = summary;
  const { unit, columns } = columnsOf(insights);
  return markup`<section class="first">
    <h1>Summary of logged episodes</h1>
    <p>${describeDates(insights, "d MMMM yyyy")}</p>
    <p class="name">Name</p>
    <div class="figures">${headlineFigures(insights).map(figure)}</div>
    <p class="aside">Self-reported. Intensity is the anger at its worst, from 1 (calm) to 10 (very angry).</p>
    <h2>Episodes per ${unit}</h2>${countChart(columns)}
    ${summary.episodes.length > 0 ? [intensities(unit, columns), highestEpisode(summary)] : ""}${exercisesDone(insights)}
  </section>`;
}
