const { insertEpisode, insertSession, insertTrigger } = require("../support/rows");
const { expect, test } = require("./support/test");
const { freezeClock } = require("./support/fingers");
const { cuesIn, recordedLabels, recordLabels } = require("./support/recorders");

const NOW = "2027-01-06T18:40:00+01:00";
const FEW_EPISODES = "Log a few more episodes to see patterns.";

const withEpisodes = (episodes) => ({
  now: NOW,
  rows: (db) =>
    episodes.forEach((fields, index) =>
      insertEpisode(db, { at: Date.parse(NOW) - (index + 1) * 3_600_000, ...fields }),
    ),
});

async function startOnFrozenClock(app, techniqueId) {
  await app.tap("sos");
  await freezeClock(app.page);
  await recordLabels(app.page);
  await app.tap(`technique-${techniqueId}`);
}

test("1. Continue leads to an empty Home with SOS", async ({ app, page }) => {
  await page.goto(app.url);
  await expect(app.text("not therapy, and not crisis care")).toBeVisible();
  await expect(app.id("sos")).toHaveCount(0);
  await app.press("Continue");
  await expect(app.text("No episodes yet. Log one whenever you're ready.")).toBeVisible();
  await expect(app.id("sos")).toBeVisible();
});

test("2. From any tab, the countdown runs 10 to 1 over 10 s with a fade, then Done", async ({ app, page }) => {
  await app.launch({ now: NOW });
  for (const tab of ["history", "insights", "learn"]) {
    await app.tap(`tab-${tab}`);
    await expect(app.id("sos")).toBeVisible();
  }
  await startOnFrozenClock(app, "countdown10");
  await expect(app.id("sos")).toHaveCount(0);

  const warmth = [];
  for (let second = 0; second < 10; second++) {
    await expect(app.id("phase-label")).toHaveText(String(10 - second));
    await page.clock.runFor(990);
    const [red, green] = await app
      .id("countdown-fade")
      .evaluate((view) => getComputedStyle(view).backgroundColor.match(/\d+/g));
    warmth.push(red - green);
    await expect(app.id("phase-label")).toHaveText(String(10 - second));
    await page.clock.runFor(10);
  }
  await expect(app.id("done")).toBeVisible();
  expect(warmth).toEqual([...new Set(warmth)].sort((a, b) => b - a));
  expect([warmth[0] > 0, warmth[9] < 0]).toEqual([true, true]);
});

test("3. Box breathing changes phase every 4 s with a pulse, and with haptics off there is none", async ({
  app,
  page,
}) => {
  await app.launch({ now: NOW });
  await startOnFrozenClock(app, "box");
  for (let step = 0; step < 7; step++) await page.clock.runFor(4000);
  const labels = await recordedLabels(page);
  const fromStart = (times) => times.map((at) => Math.round((at - times[0]) / 100) / 10);
  expect(labels.slice(3).map(({ text }) => text)).toEqual(["Breathe in", "Hold", "Breathe out", "Hold", "Breathe in"]);
  expect(fromStart(labels.map(({ at }) => at))).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);
  expect(fromStart(cuesIn(await app.vibrations()))).toEqual([0, 4, 8, 12, 16, 20, 24, 28]);

  await page.clock.resume();
  await app.press("End", "Close");
  await app.tap("open-settings", "haptics");
  await expect(app.id("haptics")).not.toBeChecked();
  const pulseCount = (await app.vibrations()).length;
  await startOnFrozenClock(app, "box");
  await page.clock.runFor(17_000);
  await expect(app.id("phase-label")).toHaveText("Hold");
  expect(await app.vibrations()).toHaveLength(pulseCount);
});

test("4. Log this episode marks box breathing as used and links the session", async ({ app }) => {
  await app.launch();
  await app.startExercise("box");
  await app.press("End", "Log this episode");
  await expect(app.id("use-box")).toHaveAccessibleName("Box breathing, used");
  await expect(app.id("exercise-card")).toContainText("Box breathing");
  await app.tap("intensity-5");
  await app.press("Save");
  await app.expectRows("SELECT techniqueId FROM episodes JOIN sessions ON sessions.id = exerciseSessionId", [
    { techniqueId: "box" },
  ]);
});

test("5. A saved episode is at the top of Home and History", async ({ app }) => {
  await app.launch(withEpisodes([{ intensity: 2 }]));
  await app.press("Log an episode");
  await app.tap("intensity-7");
  for (const name of ["Traffic", "Work"]) await app.role("checkbox", name).click();
  await app.id("notes").fill("A private note");
  await app.press("Save");
  for (const tab of ["tab-home", "tab-history"]) {
    await app.tap(tab);
    await expect(app.id("episode-row")).toHaveText([/^7.*18:4\dWork, Traffic$/, /^2.*17:40$/]);
  }
});

test('6. "work " is refused as a duplicate of Work', async ({ app }) => {
  await app.launch();
  await app.press("Log an episode");
  await app.tap("add-trigger");
  await app.id("trigger-name").fill("work ");
  await app.tap("confirm-trigger");
  await expect(app.alert()).toHaveText("“Work” already exists.");
  await app.press("Select “Work”");
  await expect(app.role("checkbox", "Work")).toBeChecked();
  await expect(app.role("checkbox")).toHaveCount(6);
});

test("7. Intensities 4, 6 and 8 in one week show 3 and 6.0", async ({ app }) => {
  await app.launch(withEpisodes([{ intensity: 4 }, { intensity: 6 }, { intensity: 8 }]));
  await app.tap("tab-insights");
  await expect(app.id("week-2027-01-04")).toHaveAccessibleName(/3 episodes, average 6\.0, highest 8$/);
  await expect(app.id("week-2026-12-14")).toHaveAccessibleName(/: 0 episodes$/);
  for (const figure of [/^3$/, /^6\.0$/]) await expect(app.text(figure).first()).toBeVisible();
});

test("8. Helped three times of four shows 75%, and a single use has no row", async ({ app }) => {
  const uses = [{ box: "helped" }, { box: "helped" }, { box: "helped", pmr: "helped" }, { box: "used" }];
  await app.launch(withEpisodes(uses.map((techniques) => ({ techniques }))));
  await app.tap("tab-insights");
  await expect(app.id("effect-box")).toContainText("75%Helped 3 of 4 times");
  await expect(app.id("effect-pmr")).toHaveCount(0);
});

test("9. With two episodes Insights asks for a few more", async ({ app }) => {
  await app.launch(withEpisodes([{}, {}]));
  await app.tap("tab-insights");
  await expect(app.text(FEW_EPISODES)).toBeVisible();
});

test("10. With the network cut, every exercise runs and every article opens", async ({ app, page, context }) => {
  await app.launch({ now: NOW });
  await page.waitForLoadState("networkidle");
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  await context.setOffline(true);

  for (const id of ["countdown10", "calmBreath", "box", "breath478", "pmr", "grounding54321", "reframe"]) {
    await app.startExercise(id);
    if (await app.button("Next").isVisible()) await app.press(...Array(5).fill("Next"));
    while (!(await app.id("done").isVisible())) await page.clock.fastForward(4000);
    await app.press("Close");
  }
  await app.tap("tab-learn");
  for (let index = 0; index < 8; index++) {
    await app.id("article-row").nth(index).click();
    await expect(app.id("article")).toContainText(/\(.+, 20\d\d\)/);
    await app.tap("back");
  }
  await expect(app.alert()).toHaveCount(0);
  expect(requests).toEqual([]);
  await app.expectRows("SELECT count(*) AS count FROM sessions WHERE completed", [{ count: 7 }]);
});

test("11. Typing ERASE empties History and leaves the six presets", async ({ app }) => {
  await app.launch({
    rows(db) {
      insertTrigger(db, "Landlord");
      insertEpisode(db, { at: Date.now(), triggers: ["Landlord"], notes: "Nobody may read this" });
      insertSession(db, { at: Date.now(), techniqueId: "box" });
    },
  });
  await app.tap("open-settings");
  await app.press("Erase all data");
  await app.id("erase-word").fill("ERAS");
  await expect(app.id("confirm")).toBeDisabled();
  await app.id("erase-word").fill("ERASE");
  await app.tap("confirm", "open-lists");
  await expect(app.id("trigger-row")).toContainText(["Work", "Family", "Traffic", "Money", "Health", "Relationships"]);
  await expect(app.id("trigger-row")).toHaveCount(6);
  await app.tap("back", "back", "tab-history");
  await expect(app.text("Nothing here yet")).toBeVisible();
  expect(await app.storedText()).not.toMatch(/landlord|Nobody may read/i);
});

test("12. An edit shows at once, and a deleted episode leaves History and Insights", async ({ app }) => {
  await app.launch(withEpisodes([{ intensity: 9 }, { intensity: 6 }, { intensity: 6 }]));
  await app.tap("tab-history");
  await app.id("episode-row").first().click();
  await app.press("Edit");
  await app.tap("intensity-3");
  await app.press("Save");
  await expect(app.id("episode-detail")).toContainText("3 of 10");
  await app.tap("back", "tab-insights");
  await expect(app.id("week-2027-01-04")).toHaveAccessibleName(/3 episodes, average 5\.0, highest 6$/);

  await app.tap("tab-history");
  await app.id("episode-row").first().click();
  await app.press("Delete");
  await app.tap("confirm");
  await expect(app.id("episode-row")).toHaveText([/^6/, /^6/]);
  await app.tap("tab-insights");
  await expect(app.text(FEW_EPISODES)).toBeVisible();
});
