// The summary's two charts, as SVG. A column is `{ label, count, average, highest }`.
import { MAX_LEVEL } from "../episode/intensity";
import { formatAverage } from "../insights/figures";
import { markup } from "./markup";

const [WIDTH, HEIGHT, BASELINE, TOP, EDGE] = [660, 150, 132, 16, 30];

// With more columns than this there is no room for a figure on each, and the table of weeks has them.
const MOST_WITH_FIGURES = 26;
const MOST_LABELS = 7;

const text = (x, y, words, className = "") => markup`<text x="${x}" y="${y}" class="${className}">${words}</text>`;

// `draw({ x, width, hasFigures })` gives the marks. `scale` is `[y, figure]` pairs, for a chart with no figures.
function chart(columns, scale, draw) {
  const width = (WIDTH - 2 * EDGE) / columns.length;
  const x = (index) => (EDGE + (index + 0.5) * width).toFixed(1);
  const hasFigures = columns.length <= MOST_WITH_FIGURES;
  const labelEvery = Math.ceil(columns.length / MOST_LABELS);
  const labels = columns.map(({ label }, index) =>
    (columns.length - 1 - index) % labelEvery === 0 ? text(x(index), HEIGHT - 3, label) : "",
  );
  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}"><path class="thin" d="M0 ${BASELINE}H${WIDTH}" />
    ${draw({ x, width, hasFigures })}${labels}${hasFigures ? "" : scale.map(([y, figure]) => text(10, y + 4, figure))}</svg>`;
}

export function countChart(columns) {
  const most = columns.reduce((highest, { count }) => Math.max(highest, count), 1);
  const y = (count) => BASELINE - (count / most) * (BASELINE - TOP);
  return chart(columns, [[TOP, most]], ({ x, width, hasFigures }) =>
    columns.map(
      ({ count }, index) =>
        markup`<path class="bar" d="M${x(index)} ${BASELINE}V${y(count)}" stroke-width="${Math.min(44, width * 0.7)}" />
          ${hasFigures ? text(x(index), y(count) - 4, count) : ""}`,
    ),
  );
}

export function intensityChart(columns) {
  const y = (level) => 10 + (MAX_LEVEL - level) * 10.5;
  const scale = [1, 5, 10].map((level) => [y(level), level]);
  return chart(columns, scale, ({ x, hasFigures }) => {
    const points = columns.flatMap((column, index) => (column.count > 0 ? { ...column, at: x(index) } : []));
    const marks = points.map(({ at, average, highest }) =>
      hasFigures
        ? markup`<path class="thin" d="M${at} ${y(average)}V${y(highest)}" />
            <circle class="average" cx="${at}" cy="${y(average)}" r="3.5" /><circle class="ring" cx="${at}" cy="${y(highest)}" r="8.5" />
            ${text(at, y(highest) + 4, highest)}${text(at, BASELINE - 5, formatAverage(average), "average")}`
        : markup`<circle class="ring" cx="${at}" cy="${y(highest)}" r="1.5" />`,
    );
    return markup`<path class="line" d="M${points.map(({ at, average }) => `${at} ${y(average)}`).join("L")}" />${marks}`;
  });
}
