const { insertEpisode, insertSession, insertTrigger } = require("../support/rows");
const { fillHistory } = require("../support/sampleHistory");
const { doubleTap } = require("./support/fingers");
const { expect, test } = require("./support/test");

const NOW = "2027-01-10T21:00:00+01:00";
const hoursAgo = (hours) => Date.parse(NOW) - hours * 3_600_000;

function aFewEpisodes(db) {
  insertTrigger(db, "Queues");
  insertTrigger(db, "Old flat", 1);
  insertEpisode(db, { at: hoursAgo(1), intensity: 9, triggers: ["Queues", "Old flat"], techniques: { box: "used" } });
  insertEpisode(db, { at: hoursAgo(2), intensity: 2, triggers: ["Old flat"], techniques: { box: "helped" } });
  insertEpisode(db, { at: hoursAgo(24), intensity: 9, triggers: ["Queues", "Work"] });
  insertEpisode(db, { at: hoursAgo(72), intensity: 5 });
  for (const feelingAfter of [2, 5]) insertSession(db, { at: hoursAgo(2), techniqueId: "box", feelingAfter });
}

test.describe("with a few episodes", () => {
  test.beforeEach(({ app }) => app.launch({ now: NOW, rows: aFewEpisodes }));

  test("Home shows the last three and a quick tip", async ({ app }) => {
    await expect(app.id("episode-row")).toHaveText([
      "9Today, 20:00Queues, Old flat",
      "2Today, 19:00Old flat",
      "9Yesterday, 21:00Work, Queues",
    ]);
    await app.tap("quick-tip");
    await expect(app.role("heading", "Quick tip")).toBeVisible();
  });

  test("History groups by day, and its filters combine, archived triggers included", async ({ app }) => {
    await app.tap("tab-history");
    await expect(app.id("day-heading")).toHaveText(["Today", "Yesterday", "Thursday 7 January"]);
    await app.press("Filter");
    await app.role("checkbox", "Old flat").click();
    await expect(app.id("episode-row")).toHaveText([/^9/, /^2/]);
    await app.tap("lowest-3");
    await expect(app.id("episode-row")).toHaveText([/^9/]);
    await app.tap("highest-8");
    await expect(app.text("No episodes match.")).toBeVisible();
    await app.press("Clear filters");
    await expect(app.id("episode-row")).toHaveCount(4);
  });

  test("History takes several triggers, and its search combines with them", async ({ app }) => {
    await app.tap("tab-history");
    await app.press("Filter");
    for (const name of ["Work", "Old flat"]) await app.role("checkbox", name).tap();
    await expect(app.id("episode-row")).toHaveText([/Old flat, Queues$/, /Old flat$/, /Work, Queues$/]);
    await app.id("search").fill(" QUEUE");
    await expect(app.id("match-count")).toHaveText("2 episodes");
    await expect(app.id("episode-row")).toContainText(["Queues", "Queues"]);
  });

  test("a week and a top trigger lead to their episodes", async ({ app }) => {
    await app.tap("tab-insights", "week-2027-01-04");
    await expect(app.id("chosen-week")).toHaveText("Week of 4 January 2027 4 episodes, average 6.3, highest 9");
    await doubleTap(app, app.button("See its episodes"));
    await expect(app.text("4 Jan to 10 Jan 2027")).toBeVisible();
    await expect(app.id("match-count")).toHaveText("4 episodes");
    await app.tap("tab-insights");
    await app.id("top-trigger").last().tap();
    await expect(app.id("episode-row")).toHaveText([/^9.*Work/]);
  });

  test("Insights ranks triggers, shows the feeling after, and moves on with the week", async ({ app, page }) => {
    await app.tap("tab-insights");
    await expect(app.id("top-trigger")).toHaveText([
      "Old flat2 episodes, 50%Average 5.5, highest 9",
      "Queues2 episodes, 50%Average 9.0, highest 9",
      "Work1 episode, 25%Average 9.0, highest 9",
    ]);
    await expect(app.id("effect-box")).toContainText("Anger afterwards: 3.5 out of 10");
    await app.setVisibility("hidden");
    await page.clock.setSystemTime(new Date("2027-01-11T08:00+01:00"));
    await app.setVisibility("visible");
    await expect(app.id("week-2027-01-11")).toHaveAccessibleName(/: 0 episodes$/);
    await expect(app.id("week-2026-12-14")).toHaveCount(0);
  });

  test("a trigger can be renamed, archived, restored and deleted", async ({ app }) => {
    await app.tap("open-settings", "open-lists");
    await expect(app.button("Delete Work")).toHaveCount(0);
    await app.press("Rename Queues");
    await app.role("textbox").fill("FAMILY");
    await app.press("Save");
    await expect(app.alert()).toHaveText("“Family” already exists.");
    await app.role("textbox").fill("Waiting");
    await app.press("Save", "Archive Work", "Restore Old flat", "Delete Waiting");
    await expect(app.role("dialog")).toContainText("removed from 2 episodes");
    await app.tap("confirm", "back", "back");
    await expect(app.id("episode-row")).toContainText(["Old flat", "Old flat", "Work"]);
    await app.press("Log an episode");
    await expect(app.role("checkbox")).toHaveText([
      "Family",
      "Traffic",
      "Money",
      "Health",
      "Relationships",
      "Old flat",
    ]);
  });

  test("the theme follows the system, or the choice, which outlasts a restart", async ({ app, page }) => {
    const [light, dark] = ["rgb(246, 249, 244)", "rgb(17, 26, 20)"];
    await app.tap("open-settings");
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(app.id("settings")).toHaveCSS("background-color", dark);
    await app.tap("theme-light");
    await expect(app.id("settings")).toHaveCSS("background-color", light);
    await app.relaunch();
    await app.tap("open-settings");
    await expect(app.id("settings")).toHaveCSS("background-color", light);
    await app.tap("open-disclaimer");
    await expect(app.text("not therapy, and not crisis care")).toBeVisible();
  });
});

test("History reaches its oldest episode a page at a time, and SOS does not cover it", async ({ app, page }) => {
  await app.launch({
    now: NOW,
    rows(db) {
      fillHistory(db, { count: 100, now: Date.parse(NOW) });
      insertEpisode(db, { at: Date.parse("2026-01-05T09:00+01:00") });
    },
  });
  await app.tap("tab-history");
  await app.id("episode-row").first().hover();
  expect(await app.id("episode-row").count()).toBeLessThanOrEqual(60);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.id("day-heading").last()).toHaveText("Monday 5 January 2026", { timeout: 100 });
    const [row, sos] = [await app.id("episode-row").last().boundingBox(), await app.id("sos").boundingBox()];
    expect(row.y + row.height).toBeLessThanOrEqual(sos.y);
  }).toPass({ intervals: [50] });

  // It keeps its place through a visit to an episode and to another tab.
  const place = await app.id("day-heading").last().boundingBox();
  await app.id("episode-row").last().click();
  await app.tap("back", "tab-learn", "tab-history");
  await expect(app.id("day-heading").last()).toHaveText("Monday 5 January 2026");
  expect(await app.id("day-heading").last().boundingBox()).toEqual(place);
  await app.tap("tab-history");
  await expect(app.id("day-heading").first()).toHaveText("Today");
  await expect(app.id("day-heading").first()).toBeInViewport();
});

test("All time covers ten years, opens on this week whatever a wrong clock has left, and its two charts scroll as one", async ({
  app,
  page,
}) => {
  await app.launch({
    now: NOW,
    rows(db) {
      fillHistory(db, { count: 1000, now: Date.parse(NOW) });
      insertEpisode(db, { at: Date.parse("2017-01-11T09:00+01:00"), intensity: 4 });
      insertEpisode(db, { at: Date.parse("2028-01-11T09:00+01:00") });
    },
  });
  await app.tap("tab-insights", "range-all");
  await expect(app.id("week-2027-01-04")).toBeInViewport();
  const charts = app.id("chart-scroller");
  const positions = () => charts.evaluateAll((nodes) => nodes.map((node) => node.scrollLeft));
  await charts.first().evaluate((node) => (node.scrollLeft = 5000));
  await expect.poll(positions).toEqual([5000, 5000]);
  expect(await page.locator('[data-testid^="week-"]').count()).toBeLessThan(50);
  await charts.last().evaluate((node) => (node.scrollLeft = 0));
  await expect(app.id("week-2017-01-09")).toHaveAccessibleName(/1 episode, average 4\.0, highest 4$/);
  await expect(app.id("week-2017-01-09")).toBeInViewport();
});

test("at 320 px every range shows its figures, no two labels touch, and SOS covers none", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ now: NOW, rows: (db) => fillHistory(db, { count: 160, now: Date.parse(NOW) }) });
  await app.tap("tab-insights");
  for (const range of ["range-4", "range-12", "range-all"]) {
    await app.tap(range);
    await app.id("chart").first().scrollIntoViewIfNeeded();
    await expect(app.id("week-2027-01-04")).toBeInViewport();
    await expect(app.text(/^4 Jan$/).first()).toBeVisible();
    const touching = await page.evaluate(() =>
      [...document.querySelectorAll("svg")].flatMap((tile) => {
        const labels = [...tile.querySelectorAll("text")].map((text) => [text.textContent, text.getBBox()]);
        const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && Math.abs(a.y - b.y) < 12;
        return labels.filter(([, box], index) => labels.slice(0, index).some(([, other]) => overlap(box, other)));
      }),
    );
    expect(touching).toEqual([]);
  }
  const [ranges, sos] = [await app.role("radiogroup", "Range").boundingBox(), await app.id("sos").boundingBox()];
  expect(sos.y + sos.height / 2).toBeCloseTo(ranges.y + ranges.height / 2);
});

test("a change of range keeps the place on the page", async ({ app }) => {
  await app.launch({ now: NOW, rows: (db) => fillHistory(db, { count: 160, now: Date.parse(NOW) }) });
  await app.tap("tab-insights");
  // A phone does not anchor its scrolling.
  await app.page.addStyleTag({ content: "* { overflow-anchor: none }" });
  const heading = app.role("heading", "What helped");
  await heading.evaluate((node) => node.scrollIntoView({ block: "center" }));
  const { y } = await heading.boundingBox();
  for (const range of ["range-12", "range-all"]) {
    await app.tap(range);
    await expect.poll(async () => (await heading.boundingBox())?.y).toBe(y);
  }
});

test("with the filters left open far above, a search and Clear both show the newest first", async ({ app, page }) => {
  await app.launch({ now: NOW, rows: (db) => fillHistory(db, { count: 160, now: Date.parse(NOW) }) });
  await app.tap("tab-history");
  for (const change of [() => app.id("search").fill("wanted longer"), () => app.press("Clear filters")]) {
    await app.press("Filter");
    await app.id("lowest-1").hover();
    await page.mouse.wheel(0, 3000);
    await expect(app.id("lowest-1")).not.toBeInViewport();
    await change();
    await expect(app.id("day-heading").first()).toHaveText(/Today|Yesterday|January/);
    await expect(app.id("day-heading").first()).toBeInViewport();
  }
});
