const { fixture } = require("../support/fixtures");
const { expect, test } = require("./support/test");

test("SOS, the countdown and a log, which is still there after the browser restarts", async ({ startBrowser }) => {
  const first = await startBrowser();
  const { app } = first;
  await app.page.goto(app.url);
  await app.press("Continue");
  await app.startExercise("countdown10");
  await app.id("done").waitFor();
  await app.press("Log this episode");
  await app.tap("intensity-7");
  for (const name of ["Work", "Traffic"]) await app.role("checkbox", name).click();
  await app.id("notes").fill("Stuck for an hour");
  await app.press("Save");
  await expect(app.id("episode-row")).toHaveAccessibleName(
    /^Intensity 7, (Today|Yesterday), \d\d:\d\d, Work, Traffic, has a note$/,
  );
  await first.close();

  const { app: restarted } = await startBrowser();
  await restarted.page.goto(restarted.url);
  await restarted.tap("episode-row");
  for (const text of ["Angry, 7 of 10", "Work", "Traffic", "TriedCountdown", "Stuck for an hour"]) {
    await expect(restarted.id("episode-detail")).toContainText(text);
  }
});

test("the same job runs on a format 1 file, and keeps what it held", async ({ startBrowser }) => {
  const { app, close } = await startBrowser();
  await app.launch({ file: () => fixture("format-1.db"), now: "2027-01-06T18:40:00+01:00" });
  await app.startExercise("calmBreath");
  await app.press("End", "Log this episode");
  await app.tap("intensity-6");
  await app.press("Save");
  await expect(app.id("episode-row").first()).toHaveAccessibleName(/^Intensity 6, Today/);
  await close();

  const { app: restarted } = await startBrowser();
  await restarted.page.goto(restarted.url);
  await expect(restarted.id("draft-row")).toHaveCount(2);
  await restarted.tap("tab-history");
  await expect(restarted.id("episode-row")).toHaveText([/^6/, /^7/, /^10/, /^1/]);
});
