// Insights, and History as it is reached from there.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { TAG_KINDS } from "@/entities/episode/tag";
import { DAY_MS } from "@/entities/time/moment";
import { button, launch, NOW, press, tap, tapAtOnce, wait } from "../support/phone";
import { insertEpisode, insertSession } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

// Each episode is its age in days, and its other fields.
async function openInsights(episodes) {
  await launch(() => {
    for (const [days, fields] of episodes) insertEpisode(disk.db, { at: NOW - days * DAY_MS, ...fields });
    insertSession(disk.db, { at: NOW - DAY_MS, techniqueId: "pmr" });
  });
  await tap("tab-insights");
}

const layOutCharts = () =>
  act(async () => fireEvent(screen.getAllByTestId("chart")[0], "layout", { nativeEvent: { layout: { width: 340 } } }));

test("the worst week, the trigger behind it and a reaction that stopped can all be seen", async () => {
  const mild = { intensity: 2, triggers: TAG_KINDS.triggers.presets.slice(0, 5), techniques: { box: "helped" } };
  const worst = { intensity: 10, triggers: ["Relationships"], techniques: { box: "used" } };
  await openInsights([[60], [30, { reactions: ["Shouted"] }], ...Array(3).fill([1, mild]), [0, worst], [0, worst]]);
  expect(screen.getByTestId("totals")).toHaveTextContent(
    "Episodes51 beforeAverage5.25.0 beforeHighest105 before14 Dec to 6 Jan, compared with 16 Nov to 9 Dec",
  );
  expect(screen.getByTestId("effect-box")).toHaveTextContent(/Helped 3 of 5 times. At 7 or more: 0 of 2/);
  expect(screen.getByTestId("reaction-row")).toHaveTextContent("Shouted0 times, 1 before");
  expect(screen.getByTestId("finished-count")).toHaveTextContent(/ 1 exercise,/);
  await press("Show all 6 triggers");
  expect(screen.getAllByTestId("top-trigger")[5]).toHaveTextContent(/^Relationships.*Average 10.0, highest 10$/);
});

test.each([
  [
    [1, 2],
    [1, 1],
  ],
  [
    [1, 2, 3, 6],
    [1, 1, 2, 3],
  ],
])("counts of %j are shaded %j", async (counts, shades) => {
  await openInsights(counts.flatMap((count, index) => Array(count).fill([9 - index])));
  expect(screen.getAllByTestId(/^shade-[1-3]/).map(({ props }) => Number(props.testID.at(-1)))).toEqual(shades);
});

test("All time opens on this week, even with an episode dated next year", async () => {
  await openInsights([[-365], [0], [400]]);
  await tap("range-all");
  await layOutCharts();
  expect(screen.getByTestId("week-2027-01-04")).toHaveAccessibleName(/: 1 episode, average 5.0, highest 5$/);
  expect(screen.queryByTestId("week-2028-01-03")).toBeNull();
});

test("a week's dates survive a late second tap, and can be removed alone", async () => {
  await openInsights([[8, { intensity: 9 }], [9], [0, { intensity: 8 }]]);
  await layOutCharts();
  await tap("week-2026-12-28");
  await press("See its episodes");
  await wait(400);
  await tapAtOnce(button("Clear filters"));
  await press("Filter");
  await tap("lowest-8");
  expect(screen.getByTestId("match-count")).toHaveTextContent("1 episode");
  await press("Remove the filter: only these dates, 28 Dec to 3 Jan 2027");
  expect(screen.getByTestId("match-count")).toHaveTextContent("2 episodes");
});

test("the summary opens from Insights on its range, and shows its dates first", async () => {
  await openInsights([[0], [1], [2]]);
  await tap("range-12", "open-summary");
  expect(screen.getByTestId("summary-dates")).toHaveTextContent("19 Oct 2026 to 6 Jan 2027");
  await tap("summary-7d");
  expect(screen.getByTestId("summary-dates")).toHaveTextContent("31 Dec 2026 to 6 Jan 2027");
});
