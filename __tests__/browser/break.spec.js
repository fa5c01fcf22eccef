const { noDatabase } = require("../support/damage");
const { expect, test } = require("./support/test");

const PLAN = "Say that I need a break.\nWalk round the block 🚶";

test("a break and its plan outlast a killed browser, and the plan moves in a backup", async ({ startBrowser }) => {
  test.skip(process.platform === "win32", "Windows has no process groups to kill");
  const killed = await startBrowser();
  await killed.app.launch();
  await killed.app.tap("open-plan");
  await killed.app.id("plan-text").fill(PLAN);
  await killed.app.tap("sos", "take-break", "extend-break", "show-plan");
  const promised = await killed.app.id("break-until").textContent();
  await killed.kill();

  const { app } = await startBrowser();
  await app.page.goto(app.url);
  await expect(app.id("break-until")).toHaveText(promised);
  await app.tap("show-plan");
  await expect(app.id("break")).toContainText("Walk round the block 🚶");
  await app.press("I'm back", "Log this episode");
  await expect(app.button("Taking a break, used")).toBeVisible();
  await app.tap("intensity-8");
  await app.press("Save", "Settings");
  await app.tap("open-backup");
  const { text } = await app.download("save-copy");

  const { app: next } = await startBrowser("new");
  await next.launch();
  await next.tap("open-settings", "open-backup");
  await next.pickBackup(text);
  await next.tap("confirm");
  await expect(next.role("status")).toHaveText("Your backup has been restored.");
  await next.relaunch();
  await next.tap("open-plan");
  await expect(next.id("plan-text")).toHaveValue(PLAN);
  await next.press("Done", "Settings");
  await next.eraseAll();
  await expect(next.role("status")).toHaveText("All data has been erased.");
  expect(await next.storedText()).not.toContain("round the block");
});

test("with a broken database a break runs on the clock, and ends without a log", async ({ app, page }) => {
  await app.launch({ now: "2027-01-06T23:50:00+01:00", file: noDatabase });
  await app.button("Retry").waitFor();
  await app.tap("sos", "take-break");
  await expect(app.id("break-until")).toHaveText("00:11");
  await page.clock.fastForward("21:00");
  await expect(app.id("break")).toContainText("Time to go back.");
  await app.tap("end-break");
  await expect(app.role("dialog").getByRole("button")).toHaveText(["Close", "Not yet"]);
  await app.press("Close");
  await expect(app.button("Retry")).toBeVisible();
});
