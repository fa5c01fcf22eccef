const { recordedTones, recordTones } = require("./support/recorders");
const { expect, test } = require("./support/test");
const { centreOf, doubleTap, fingerOn, freezeClock } = require("./support/fingers");

const NOW = "2027-01-06T18:40:00+01:00";

const guideScale = (app) =>
  app.id("breath-guide").evaluate((view) => new DOMMatrix(getComputedStyle(view).transform).a);

test.beforeEach(({ app }) => app.launch({ now: NOW }));

test("the sheet lists seven large tiles with their durations", async ({ app, page }) => {
  await app.tap("sos");
  const tiles = page.locator('[data-testid^="technique-"]');
  await expect(tiles).toContainText(["5 min", "3 min", "5 min", "5 min", "10 sec", "1 min", "30 sec"]);
  for (const tile of await tiles.all()) expect((await tile.boundingBox()).height).toBeGreaterThanOrEqual(56);
});

test("the guide grows, holds and shrinks, and stops at once when reduce-motion is switched on", async ({
  app,
  page,
}) => {
  await app.startExercise("box");
  await app.id("skip-intro").click({ trial: true });
  await freezeClock(page);
  await app.tap("skip-intro");
  const scaleAfter = async (ms) => (await page.clock.runFor(ms), guideScale(app));
  const [early, late, held, stillHeld, falling] = [
    await scaleAfter(500),
    await scaleAfter(2500),
    await scaleAfter(1500),
    await scaleAfter(3000),
    await scaleAfter(3000),
  ];
  expect([early < late, held, stillHeld, falling < held]).toEqual([true, 1, 1, true]);
  await expect(app.id("phase-seconds")).toHaveText("2");
  await expect(app.id("time-left")).toHaveText("4:38");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await expect.poll(() => scaleAfter(32)).toBeCloseTo(0.856);
  expect(await scaleAfter(7000)).toBeCloseTo(0.856);
  await expect(app.id("phase-label")).toHaveText("Breathe in");
});

test("the length changes without a restart", async ({ app, page }) => {
  await app.startExercise("box");
  await page.clock.fastForward(61_000);
  await app.press("Pause");
  await app.role("radio", "10 min").click();
  await expect(app.id("time-left")).toHaveText(/8:5\d/);
});

test("a hidden tab pauses, and coming back does not resume", async ({ app, page }) => {
  await app.startExercise("calmBreath");
  await app.setVisibility("hidden");
  const [timeLeft, pulses] = [await app.id("time-left").textContent(), await app.vibrations()];
  await page.clock.fastForward(60_000);
  await app.setVisibility("visible");
  await expect(app.button("Resume")).toBeVisible();
  expect([await app.id("time-left").textContent(), await app.vibrations()]).toEqual([timeLeft, pulses]);
});

test("Eyes closed ignores taps and a short press, and a long hold leaves it", async ({ app, page }) => {
  await app.startExercise("box");
  const endSpot = await centreOf(app.button("End"));
  await app.press("Eyes closed");
  const leaveSpot = await centreOf(app.button("Press and hold to go back"));
  for (const spot of [endSpot, leaveSpot, leaveSpot, [100, 200]]) await page.touchscreen.tap(...spot);
  await expect(app.id("eyes-closed")).toBeVisible();

  const finger = await fingerOn(page, leaveSpot);
  await finger.moveBy(12, -14);
  await expect(app.text("Keep pressing")).toBeVisible();
  await expect(app.id("eyes-closed")).toHaveCount(0);
  await finger.lift();
  await expect(app.button("Pause")).toBeVisible();
});

test("the lift after a long hold presses nothing on Done", async ({ app, page }) => {
  await app.startExercise("calmBreath");
  await app.press("Eyes closed");
  await page.clock.fastForward(30_000);
  const finger = await fingerOn(page, await centreOf(app.button("Press and hold to go back")));
  await app.button("Close").click({ trial: true });
  await finger.lift();
  await page.waitForTimeout(300);
  await expect(app.id("done")).toBeVisible();
});

// Runs in the page: what an eye can see.
function wordsAndControls() {
  const isSeen = (node) =>
    !node.closest("[inert]") && node.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const walker = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
  let words = 0;
  while (walker.nextNode())
    if (isSeen(walker.currentNode.parentElement)) words += walker.currentNode.data.split(" ").length;
  const controls = [...document.querySelectorAll("button, [role=radio], [role=switch]")].filter(isSeen);
  return { words, controls: controls.map((control) => control.ariaLabel) };
}

for (const [techniqueId, quietFromMs, stepsMs, skips] of [
  ["box", 28_000, [4000, 4000, 4000], []],
  ["pmr", 50_000, Array(7).fill(30_000), ["Skip this part"]],
]) {
  test(`${techniqueId} goes quiet without moving its guide, and its options return on Pause`, async ({ app, page }) => {
    await app.startExercise(techniqueId);
    await expect(app.id("receding")).toHaveCSS("opacity", "1");
    await app.id("skip-intro").click({ trial: true });
    const ring = await app.id("time-ring").boundingBox();
    await page.clock.fastForward(quietFromMs);
    await expect(app.id("receding")).toHaveCSS("opacity", "0");
    for (const ms of stepsMs) {
      const { words, controls } = await page.evaluate(wordsAndControls);
      expect([words <= 27, controls]).toEqual([true, [...skips, "End", "Pause", "Eyes closed"]]);
      expect(await app.id("time-ring").boundingBox()).toEqual(ring);
      await page.clock.fastForward(ms);
    }
    await expect(app.id("caution")).not.toHaveAttribute("aria-hidden");
    await app.press("Pause");
    await expect(app.id("phase-label")).toHaveText("Paused");
    await expect(app.id("options")).toBeVisible();
  });
}

test("the sheet dims the tab beneath it, and at large text says that it holds more", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.addStyleTag({ content: "html { font-size: 135% }" });
  await app.tap("sos");
  await expect(page.getByText("Recent episodes")).toBeVisible();
  await app.press("More below");
  await expect(app.id("technique-grounding54321")).toBeInViewport({ ratio: 1 });
  await expect(app.button("More below")).toHaveCount(0);
});

test("tones are fetched only once chosen, rise and fall with the breath, and stop on Pause", async ({ app, page }) => {
  const fetched = [];
  page.on("request", (request) => request.url().endsWith(".wav") && fetched.push(request.url()));
  await recordTones(page);
  await app.startExercise("calmBreath");
  await app.press("Pause");
  expect(fetched).toEqual([]);
  await app.tap("sound-tones");
  await expect(app.id("sound-tones")).toBeChecked();
  await app.press("Resume");
  await expect(app.id("mute")).toBeVisible();
  await expect.poll(async () => (await recordedTones(page)).map(({ name }) => name)).toEqual(["rise", "fall"]);
  await app.press("Pause");
  expect(await page.evaluate(() => window.tones.every(({ media }) => media.paused))).toBe(true);
});

test("a browser with no voice of its own says so, and keeps the sound as it was", async ({ app, page }) => {
  await page.evaluate(
    () => (speechSynthesis.getVoices = () => [{ lang: "en-GB", voiceURI: "Cloud", localService: false }]),
  );
  await app.tap("open-settings", "sound-voice");
  await expect(app.alert()).toContainText("add an English voice");
  await expect(app.id("sound-off")).toBeChecked();
});

test("grounding has a mark for each thing, and Back finds the marks as they were", async ({ app, page }) => {
  await app.startExercise("grounding54321");
  await app.tap("mark-2");
  await page.clock.fastForward(600_000);
  await app.press("Next");
  await expect(app.role("checkbox")).toHaveCount(4);
  await app.press("Back");
  await expect(app.id("mark-2")).toBeChecked();
  await expect(app.id("mark-1")).not.toBeChecked();
});

test("a chain of exercises gives one log, with the answers under their prompts and the last session linked", async ({
  app,
}) => {
  await app.startExercise("reframe");
  await app.id("answer").fill("x".repeat(301));
  await expect(app.alert()).toHaveText("This answer is 1 character over the limit of 300.");
  await expect(app.button("Next")).toBeDisabled();
  await app.id("answer").fill("He left the room");
  await app.press("Next", "Back");
  await expect(app.id("answer")).toHaveValue("He left the room");
  await app.press("End");
  expect(await app.storedText()).not.toContain("He left the room");
  await app.press("Try another");
  await app.tap("technique-calmBreath");
  await app.press("End", "Log this episode");

  await expect(app.id("notes")).toHaveValue("What would a camera have seen and heard?\nHe left the room");
  for (const id of ["reframe", "calmBreath"]) await expect(app.id(`use-${id}`)).toHaveAccessibleName(/, used$/);
  await expect(app.id("exercise-card")).toContainText("Calming breath");
});

test("closing Done without a rating stores none, and returns to where SOS was pressed", async ({ app }) => {
  await app.tap("tab-learn");
  await app.id("article-row").first().click();
  await app.startExercise("countdown10");
  await app.press("End", "Close");
  await expect(app.id("article")).toBeVisible();
  await app.expectRows("SELECT completed, feelingAfter FROM sessions", [{ completed: 0, feelingAfter: null }]);
});

test("on a small phone at 200% text, the second half of a double tap lands on nothing", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await app.tap("sos");
  await doubleTap(app, app.id("technique-grounding54321"));
  await doubleTap(app, app.button("Next"));
  await expect(app.id("phase-label")).toHaveText("Name 4 things you can touch");
  await doubleTap(app, app.button("Pause"));
  await expect(app.button("Resume")).toBeVisible();
  await doubleTap(app, app.button("End"));
  await doubleTap(app, app.button("Close"));
  await expect(app.button("Log an episode")).toBeVisible();
  await app.expectRows("SELECT techniqueId FROM sessions", [{ techniqueId: "grounding54321" }]);
});

test("Done draws its plant only where there is room for it", async ({ app, page }) => {
  await app.launch();
  await app.startExercise("countdown10");
  await app.press("End");
  const drawing = app.id("done").getByTestId("plant").locator("svg");
  await expect(drawing).toBeVisible();
  await page.setViewportSize({ width: 320, height: 500 });
  await expect(drawing).toHaveCount(0);
});
