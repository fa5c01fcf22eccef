// The pages for a counsellor, as HTML to be printed.
import { TIMINGS } from "../episode/episode";
import { HIGH_LEVEL } from "../episode/intensity";
import { chosenTags, usesIn } from "../episode/tag";
import { formatAverage } from "../insights/figures";
import { formatDay } from "../time/calendar";
import { dayOf } from "../time/moment";
import { checkIn, isShownByDay } from "./checkIn";
import { markup } from "./markup";

// Chromium prints the page numbers. An engine that lacks `@bottom-center` leaves them out.
const STYLE = markup`
  @page { margin: 16mm; @bottom-center { content: "Page " counter(page) " of " counter(pages); font: 9pt system-ui, sans-serif } }
  body { margin: 0; color: #1a291f; background: white; font: 10pt/1.4 system-ui, sans-serif }
  h1 { margin: 0; font-size: 18pt }
  h2 { margin: 13pt 0 3pt; font-size: 12pt; break-after: avoid }
  p { margin: 2pt 0; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tbody { break-inside: avoid; border-top: 0.5pt solid #b9c7b6 }
  th, td { padding: 2.5pt 6pt 2.5pt 0; text-align: start; vertical-align: top; overflow-wrap: anywhere }
  th, .aside { color: #42564a; font-size: 9pt; break-after: avoid }
  .notes { padding-bottom: 5pt; white-space: pre-wrap; unicode-bidi: plaintext }
  .first { break-after: page }
  .name { width: 60%; margin: 12pt 0; border-bottom: 0.5pt solid }
  .figures { display: flex; gap: 40pt; margin-bottom: 4pt }
  .figures b { display: block; font-size: 20pt; line-height: 1.15 }
  svg { display: block; width: 100%; font-size: 11px; text-anchor: middle; fill: #1a291f }
  .thin { stroke: #748c77 }
  .bar { stroke: #38573f }
  .line { fill: none; stroke: #a4552e; stroke-width: 1.5 }
  .ring { fill: white; stroke: #a4552e }
  .average { fill: #80401f }`;

// `widths` are the columns' shares in per cent, by heading. `notesOf(item)` is a text to go under a row.
function table({ title, hint, widths, items, cellsOf, notesOf }) {
  if (items.length === 0) return "";
  const headings = Object.entries(widths).map(([name, width]) => markup`<th style="width: ${width}%">${name}</th>`);
  const body = items.map((item) => {
    const [cells, notes] = [cellsOf(item), notesOf?.(item)];
    const notesRow = notes && markup`<tr><td></td><td class="notes" colspan="${cells.length - 1}">${notes}</td></tr>`;
    return markup`<tbody><tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>${notesRow}</tbody>`;
  });
  return markup`<h2>${title}</h2>${hint && markup`<p class="aside">${hint}</p>`}
    <table><thead><tr>${headings}</tr></thead>${body}</table>`;
}

const average = (value) => value && formatAverage(value);
const asList = (texts) => texts.map((text) => markup`<div dir="auto">${text}</div>`);

function patterns({ totals, triggers, signs, helpfulness }) {
  const shareOf = ({ count, percent }) => `${count} of ${totals.count}, ${percent}%`;
  const helpedOf = (uses) => uses && `${uses.helped} of ${uses.used}`;
  return [
    table({
      title: "Triggers",
      widths: { Trigger: 37, Episodes: 21, Average: 21, Highest: 21 },
      items: triggers,
      cellsOf: (row) => [row.name, shareOf(row), average(row.average), row.highest],
    }),
    table({
      title: "Early signs",
      widths: { Sign: 37, Episodes: 63 },
      items: signs,
      cellsOf: (row) => [row.name, shareOf(row)],
    }),
    table({
      title: "What helped",
      hint: "Techniques ticked in two or more episodes. Anger afterwards is the average rating after a finished exercise. Lower is calmer.",
      widths: { Technique: 37, Helped: 21, [`At ${HIGH_LEVEL} or more`]: 21, "Anger afterwards": 21 },
      items: helpfulness,
      cellsOf: (row) => [
        row.name,
        `${helpedOf(row)}, ${row.percent}%`,
        helpedOf(row.whenHigh),
        average(row.feelingAfter),
      ],
    }),
  ];
}

const reactionsAndPlan = ({ insights: { reactions, before }, plan }) => [
  table({
    title: "Reactions",
    widths: { Reaction: 37, Episodes: 21, [before ? "In the earlier dates" : ""]: 42 },
    items: reactions,
    cellsOf: ({ name, count, countBefore }) => [name, count, countBefore],
  }),
  plan ? markup`<h2>Personal plan</h2><p class="notes">${plan}</p>` : "",
];

function weekTable({ range, weeks }) {
  return table({
    title: "Week by week",
    widths: { "Week from Monday": 37, Episodes: 21, Average: 21, Highest: 21 },
    items: isShownByDay(range) ? [] : weeks,
    cellsOf: (week) => [formatDay(week.start, "d MMMM yyyy"), week.count, average(week.average), week.highest],
  });
}

function episodeTable({ episodes, tags, isPrivateIncluded, formatTime }) {
  const namesIn = (episode, kind) => chosenTags(episode, tags, kind).map(({ name }) => name);
  function privateDetails(episode) {
    const reactions = namesIn(episode, "reactions").join(", ");
    return [reactions && `Reactions: ${reactions}`, episode.notes].filter(Boolean).join("\n");
  }
  return table({
    title: "Episodes",
    hint: `“Logged” says when it was written down: before the anger peaked, during it, or after it had passed.${isPrivateIncluded ? "" : " Notes and reactions are left out."}`,
    widths: { When: 20, Intensity: 11, Logged: 10, Triggers: 17, "Early signs": 16, "What was tried": 26 },
    items: episodes,
    cellsOf: (episode) => [
      asList([formatDay(dayOf(episode.moment), "EEE d MMM yyyy"), formatTime(episode.moment)]),
      episode.intensity,
      TIMINGS[episode.timing].name,
      asList(namesIn(episode, "triggers")),
      asList(namesIn(episode, "signs")),
      asList(usesIn(episode, tags).map(({ name, use }) => (use === "helped" ? `${name} (helped)` : name))),
    ],
    notesOf: isPrivateIncluded ? privateDetails : null,
  });
}

// `summary` is `{ insights, episodes, tags, plan, isPrivateIncluded, formatTime }`.
export const formatSummary = (summary) =>
  markup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Summary</title><style>${STYLE}</style></head>
      <body>
        ${checkIn(summary)}${patterns(summary.insights)}${summary.isPrivateIncluded ? reactionsAndPlan(summary) : ""}
        ${weekTable(summary.insights)}${episodeTable(summary)}
      </body>
    </html>`.html;
