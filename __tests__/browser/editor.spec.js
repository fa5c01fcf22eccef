const { insertEpisode, insertTrigger } = require("../support/rows");
const { expect, test } = require("./support/test");
const { centreOf, doubleTap, fingerOn } = require("./support/fingers");

const NOW = "2026-04-10T00:10:00+02:00";

async function openNewLog(app, rows) {
  await app.launch({ now: NOW, rows });
  await app.press("Log an episode");
}

test("Save without an intensity brings it into view", async ({ app }) => {
  await openNewLog(app);
  await app.id("notes").fill("No number yet");
  await app.press("Save");
  await expect(app.alert()).toHaveText("Choose how angry you were, from 1 to 10.");
  for (const locator of [app.alert(), app.id("intensity-1")]) await expect(locator).toBeInViewport({ ratio: 1 });
});

test("the quick log fits a small phone without scrolling, and the notes a usual one", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.launch({ now: NOW });
  await app.startExercise("pmr");
  await app.press("End", "Log this episode");
  await expect(app.role("checkbox")).toHaveCount(7);
  const inView = ["it-helped", "intensity-10", "timing-before", "occurred-in-words"].map(app.id);
  for (const part of [...inView, ...(await app.role("checkbox").all())])
    await expect(part).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.id("notes")).toBeInViewport({ ratio: 1 });
});

test("on a small phone, a name's error comes into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openNewLog(app);
  await app.tap("add-trigger");
  await app.id("trigger-name").fill("work ");
  await app.tap("confirm-trigger");
  for (const part of [app.alert(), app.button("Select “Work”")]) await expect(part).toBeInViewport({ ratio: 1 });
});

test("no choice moves any other", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 2000 });
  await openNewLog(app);
  await app.tap("open-signs", "open-reactions");
  const choices = app.id("editor").locator('[role=checkbox], [role=radio], [data-testid^="use-"]');
  const places = () =>
    choices.evaluateAll((all) => all.map((choice) => JSON.stringify(choice.getBoundingClientRect())));
  const before = await places();
  for (const choice of await choices.all()) {
    await choice.click();
    expect(await places()).toEqual(before);
  }
});

test("the count stays in view while typing past the limit, and each line runs its own way", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openNewLog(app);
  await app.id("notes").fill("שלום\n".padEnd(1999, "a "));
  await page.keyboard.type("bcd");
  await expect(app.text("2,002 / 2,000")).toBeInViewport({ ratio: 1 });
  await expect(app.id("notes")).toHaveCSS("unicode-bidi", "plaintext");
});

test("a finger that drags the slider from its left end sets the numbers", async ({ app, page }) => {
  await openNewLog(app);
  const [, y] = await centreOf(app.id("intensity-track"));
  const { x, width } = await app.id("intensity-track").boundingBox();
  const finger = await fingerOn(page, [x + 10, y]);
  await finger.moveBy(width / 3, 4);
  await expect(app.id("intensity-4")).toBeChecked();
  await finger.moveBy((width * 2) / 3 - 10, 6);
  await finger.lift();
  await expect(app.id("intensity-7")).toBeChecked();
  await expect(app.role("slider", "Intensity")).toHaveAttribute("aria-valuetext", "7 of 10");
});

test("scrolling with a finger that lands on the slider leaves the intensity alone", async ({ app, page }) => {
  await openNewLog(app);
  await app.tap("intensity-9");
  await page.setViewportSize({ width: 390, height: 600 });
  const [x, y] = await centreOf(app.id("intensity-track"));
  const finger = await fingerOn(page, [x, y]);
  await finger.moveBy(0, -120);
  await finger.lift();
  await expect.poll(async () => (await app.id("intensity-track").boundingBox()).y).toBeLessThan(y - 60);
  await expect(app.id("intensity-9")).toBeChecked();
});

test("Save with long notes shows the message at their end", async ({ app }) => {
  await openNewLog(app);
  await app.id("notes").fill("Too long. ".repeat(201));
  await app.tap("intensity-4");
  await app.press("Save");
  await expect(app.alert()).toBeInViewport({ ratio: 1 });
});

test("a double tap on a button that then goes away chooses nothing else", async ({ app }) => {
  await openNewLog(app);
  await app.tap("change-time");
  await app.id("occurred-at").fill("2026-04-10T23:30");
  await doubleTap(app, app.button("Use yesterday, 23:30"));
  await app.tap("add-trigger");
  await app.id("trigger-name").fill("work");
  await app.tap("confirm-trigger");
  await doubleTap(app, app.button("Select “Work”"));
  await app.tap("intensity-4");
  await app.press("Save");
  await app.expectRows(
    "SELECT (SELECT count(*) FROM episodeTriggers) AS triggers, (SELECT count(*) FROM episodeTechniques) AS techniques",
    [{ triggers: 1, techniques: 0 }],
  );
});

test("the whole form works by keyboard", async ({ app, page }) => {
  await openNewLog(app);
  await app.id("editor").waitFor();
  const tabTo = async (locator) => {
    while (!(await locator.evaluate((control) => control === document.activeElement))) await page.keyboard.press("Tab");
  };
  const steps = [
    [app.id("timing-after"), "ArrowRight"],
    [app.role("slider", "Intensity"), "End", "ArrowLeft", "ArrowLeft"],
    [app.role("checkbox", "Family"), "Space"],
    [app.id("add-trigger"), "Enter", "N", "o", "Enter"],
    [app.id("use-pmr"), "Space", "Enter"],
    [app.id("notes"), "O", "k"],
    [app.button("Save"), "Enter"],
  ];
  for (const [control, ...keys] of steps) {
    await tabTo(control);
    for (const key of keys) await page.keyboard.press(key);
  }
  await app.expectRows(
    "SELECT intensity, timing, notes, helped, (SELECT count(*) FROM episodeTriggers) AS triggers FROM episodes, episodeTechniques",
    [{ intensity: 8, timing: "before", notes: "Ok", helped: 1, triggers: 2 }],
  );
});

test("a time across a clock change stays as entered, and the save says where it went", async ({ app }) => {
  await openNewLog(app);
  await app.tap("intensity-4", "change-time");
  await app.id("occurred-at").fill("2026-03-27T21:15");
  await expect(app.id("occurred-in-words")).toHaveText("Friday 27 March, 21:15");
  await app.press("Save");
  await expect(app.role("status")).toHaveText("Saved for Friday 27 March, 21:15.");
  await app.expectRows("SELECT occurredAt FROM episodes", [{ occurredAt: "2026-03-27T20:15:00.000Z" }]);
});

test("each bad time is refused by name, and the one-tap choices resolve in words", async ({ app }) => {
  await openNewLog(app);
  await app.tap("intensity-4", "change-time");
  for (const [wallTime, cause] of [
    ["", "complete date and time"],
    ["0026-04-09T12:00", "more than ten years ago"],
    ["2026-04-10T23:30", "in the future"],
  ]) {
    await app.id("occurred-at").fill(wallTime);
    await app.press("Save");
    await expect(app.alert()).toContainText(cause);
  }
  for (const [choice, words] of [
    ["Use yesterday, 23:30", "Yesterday, 23:30"],
    ["1 hour ago", /Yesterday, 23:1\d/],
    ["Last night", "Yesterday, 21:00"],
    ["Now", /Today, 00:1\d/],
  ]) {
    await app.press(choice);
    await expect(app.id("occurred-in-words")).toHaveText(words);
  }
});

test("a custom trigger is added, selected and ready for the next, and each bad name has its message", async ({
  app,
}) => {
  await openNewLog(app, (db) => insertTrigger(db, "École", 1));
  await app.tap("add-trigger");
  await app.id("trigger-name").fill(" Long  queues ");
  await app.tap("confirm-trigger");
  await expect(app.role("checkbox", "Long queues")).toBeChecked();
  await expect(app.id("trigger-name")).toBeFocused();
  await expect(app.id("trigger-name")).toHaveValue("");

  for (const [name, cause] of [
    ["  ", "Type a name"],
    ["x".repeat(31), "over the limit of 30"],
    ["e\u0301COLE", "it's archived"],
  ]) {
    await app.id("trigger-name").fill(name);
    await app.tap("confirm-trigger");
    await expect(app.alert()).toContainText(cause);
  }
  await app.press("Restore “École”");
  await expect(app.role("checkbox", "École")).toBeChecked();
});

test("200 triggers stay tidy, and any of them can be found", async ({ app }) => {
  await openNewLog(app, (db) => Array.from({ length: 194 }, (_, index) => insertTrigger(db, `Café ${index}`)));
  await expect(app.role("checkbox")).toHaveCount(12);
  await app.press("Search all 200");
  await app.role("textbox", "Search triggers").fill("CAFE 150");
  await app.role("checkbox").click();
  await app.press("Show fewer");
  await expect(app.role("checkbox")).toHaveCount(13);
  await expect(app.role("checkbox", "Café 150")).toBeChecked();

  await app.press("Search all 200");
  await app.role("textbox", "Search triggers").fill("Gym");
  await app.tap("add-trigger");
  await app.id("trigger-name").fill("Workout");
  await app.tap("confirm-trigger");
  await expect(app.role("checkbox", "Workout")).toBeChecked();
});

test("a technique goes round its three states, and the questions follow the timing", async ({ app }) => {
  await openNewLog(app);
  for (const state of ["used", "helped", "not used"]) {
    await app.tap("use-box");
    await expect(app.id("use-box")).toHaveAccessibleName(`Box breathing, ${state}`);
  }
  await app.tap("timing-before");
  await expect(app.id("editor")).toContainText(/I feel it building.*What's bothering you\?/);
  await app.tap("timing-after");
  await expect(app.id("editor")).toContainText(/Once it has passed.*What happened\?/);
});

test("a long note never pushes its last line or Save out of a short window", async ({ app, page }) => {
  // What is left of a 568 px screen above a keyboard.
  await page.setViewportSize({ width: 320, height: 330 });
  await openNewLog(app);
  await app.id("notes").click();
  await page.keyboard.type(Array(15).fill("line").join("\n"));
  const [notes, save] = [await app.id("notes").boundingBox(), await app.button("Save").boundingBox()];
  expect(notes.height).toBeGreaterThan(15 * 24);
  expect(notes.y + notes.height - 13).toBeLessThanOrEqual(save.y);
  await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
});

test("a 1 MB paste is kept and counted, and awkward text then comes back exactly, as text", async ({
  app,
  page,
  context,
}) => {
  await openNewLog(app);
  await app.tap("intensity-4");
  await context.grantPermissions(["clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText("so angry.\n".repeat(100_000)));
  await app.id("notes").press("ControlOrMeta+v");
  await app.press("Save");
  await expect(app.alert()).toHaveText("Your note is 998,000 characters over the limit of 2,000.");
  expect(await app.id("notes").evaluate((field) => field.value.length)).toBe(1_000_000);
  await app.press("Shorten to 2,000 characters");
  await expect(app.role("dialog")).toContainText("The last 998,000 characters will be removed");
  await app.tap("confirm");
  await expect(app.id("notes")).toHaveValue("so angry.\n".repeat(200));

  const notes = `${`'); DROP TABLE episodes;-- <img src="x"> **b**\n\nשלום `.padEnd(1999, "a")}😤`;
  await app.id("notes").fill(notes);
  await expect(app.text("2,000 / 2,000")).toBeVisible();
  await app.press("Save");
  await app.tap("episode-row");
  await app.text("DROP TABLE").waitFor();
  for (const line of notes.split("\n")) expect(await app.id("episode-detail").textContent()).toContain(line);
  await app.expectRows("SELECT notes FROM episodes", [{ notes }]);
  await expect(app.text("שלום")).toHaveCSS("text-align", "right");
});

test("a draft survives a reload with every field", async ({ app }) => {
  await openNewLog(app);
  await app.tap("intensity-6", "timing-before", "use-box", "add-trigger");
  await app.role("checkbox", "Money").click();
  await app.tap("change-time");
  await app.press("Last night");
  await app.id("trigger-name").fill("Half a na");
  await app.id("notes").fill("Half a note");
  await app.expectRows("SELECT body ->> 'notes' AS notes FROM drafts", [{ notes: "Half a note" }]);

  await app.relaunch();
  await app.tap("draft-row");
  for (const choice of [app.id("intensity-6"), app.id("timing-before"), app.role("checkbox", "Money")]) {
    await expect(choice).toBeChecked();
  }
  await expect(app.id("use-box")).toHaveAccessibleName(/, used$/);
  await expect(app.id("occurred-in-words")).toHaveText("Yesterday, 21:00");
  await expect(app.id("trigger-name")).toHaveValue("Half a na");
  await expect(app.id("notes")).toHaveValue("Half a note");
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles", locale: "en-US" });

  test("an episode from Monday 01:30 in Berlin is still Monday's, also after an edit", async ({ app }) => {
    await app.launch({
      now: NOW,
      rows: (db) => insertEpisode(db, { at: Date.parse("2026-04-06T01:30+02:00"), offset: 120 }),
    });
    await app.tap("episode-row");
    await app.press("Edit");
    await app.tap("change-time");
    await app.id("occurred-at").fill("2026-04-06T01:45");
    await app.press("Save");
    await expect(app.role("heading", "Monday 6 April, 1:45 AM")).toBeVisible();
    await app.expectRows("SELECT occurredAt FROM episodes", [{ occurredAt: "2026-04-05T23:45:00.000Z" }]);
  });
});
