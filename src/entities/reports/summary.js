// The page for a counsellor, as HTML to be printed.
import { TIMINGS } from "../episode/episode";
import { chosenTags, usesIn } from "../episode/tag";
import { formatAverage } from "../insights/figures";
import { countOf } from "../text/text";
import { formatDay } from "../time/calendar";
import { dayOf } from "../time/moment";

const escapeText = (text) => String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// Everything that is put into this template is escaped, unless it came out of this template itself.
function markup(strings, ...values) {
  const toHtml = (value) => (Array.isArray(value) ? value.map(toHtml).join("") : (value.html ?? escapeText(value)));
  return { html: strings.reduce((html, string, index) => html + toHtml(values[index - 1] ?? "") + string) };
}

const STYLE = markup`
  @page { margin: 16mm }
  body { margin: 0; color: #1a291f; background: white; font: 10pt/1.4 system-ui, sans-serif }
  h1 { margin: 0; font-size: 18pt }
  h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid }
  p { margin: 2pt 0 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tbody { break-inside: avoid; border-top: 0.5pt solid #b9c7b6 }
  th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: start; vertical-align: top; overflow-wrap: anywhere }
  th, .aside { color: #42564a; font-size: 9pt }
  .notes { padding-bottom: 5pt; white-space: pre-wrap; unicode-bidi: plaintext }`;

// `widths` are the columns' shares in per cent, by heading. A row is `{ cells, notes }`.
function table(title, widths, rows) {
  if (rows.length === 0) return "";
  const headings = Object.entries(widths).map(([name, width]) => markup`<th style="width: ${width}%">${name}</th>`);
  const body = rows.map(({ cells, notes }) => {
    const notesRow = notes && markup`<tr><td></td><td class="notes" colspan="${cells.length - 1}">${notes}</td></tr>`;
    return markup`<tbody><tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>${notesRow}</tbody>`;
  });
  return markup`<h2>${title}</h2><table><thead><tr>${headings}</tr></thead>${body}</table>`;
}

const longDay = (day) => formatDay(day, "d MMMM yyyy");
const average = (value) => (value === null ? "" : formatAverage(value));
const asList = (texts) => texts.map((text) => markup`<div dir="auto">${text}</div>`);
const rowsOf = (items, cellsOf) => items.map((item) => ({ cells: cellsOf(item) }));

function episodeRow(episode, { tags, hasNotes, formatTime }) {
  const names = (kind) => asList(chosenTags(episode, tags, kind).map(({ name }) => name));
  const cells = [
    asList([formatDay(dayOf(episode.moment), "EEE d MMM yyyy"), formatTime(episode.moment)]),
    episode.intensity,
    TIMINGS[episode.timing].name,
    names("triggers"),
    names("signs"),
    asList(usesIn(episode, tags).map(({ name, use }) => `${name}, ${use}`)),
  ];
  return { cells, notes: hasNotes ? episode.notes : null };
}

export function formatSummary({ insights, episodes, today, ...options }) {
  const { episodeCount, weeks, topTriggers, signs, effects } = insights;
  const shareOf = (part, whole, percent) => `${part} of ${whole}, ${percent}%`;
  const tagRow = ({ name, count, percent }) => [name, shareOf(count, episodeCount, percent)];
  const sections = [
    table(
      "Week by week",
      { "Week of": 40, Episodes: 30, "Average intensity": 30 },
      rowsOf(weeks, (week) => [longDay(week.monday), week.count, average(week.average)]),
    ),
    table("Top triggers", { Trigger: 40, Episodes: 60 }, rowsOf(topTriggers, tagRow)),
    table("Early signs", { Sign: 40, Episodes: 60 }, rowsOf(signs, tagRow)),
    table(
      "What helped",
      { "Used twice or more": 40, Helped: 30, "Average feeling after": 30 },
      rowsOf(effects, (row) => [row.name, shareOf(row.helped, row.used, row.percent), average(row.feelingAfter)]),
    ),
    table(
      "Episodes",
      { When: 21, Intensity: 10, Logged: 10, Triggers: 17, "Early signs": 16, "What was tried": 26 },
      episodes.map((episode) => episodeRow(episode, options)),
    ),
  ];
  return markup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Summary</title><style>${STYLE}</style></head>
      <body>
        <h1>Summary of logged episodes</h1>
        <p>${longDay(weeks[0].monday)} to ${longDay(today)}: ${countOf(episodeCount, "episode")}.</p>
        <p class="aside">Self-reported. Intensity and feeling run from 1, calm, to 10, very angry. Weeks begin on Monday.
          ${options.hasNotes ? "" : "Notes are left out."}</p>
        ${sections}
      </body>
    </html>`.html;
}
