const { fixture } = require("../support/fixtures");
const { inconsistenciesIn } = require("../support/rows");
const { fillHistory } = require("../support/sampleHistory");
const { expect, test } = require("./support/test");

const EPISODE_COUNT = "SELECT count(*) AS count FROM episodes";

async function detailText(app) {
  await app.tap("episode-row");
  await app.button("Delete").waitFor();
  return app.id("episode-detail").innerText();
}

test("a history made through the screens moves whole to another browser in another zone", async ({ startBrowser }) => {
  const { app } = await startBrowser("old");
  await app.launch();
  await app.startExercise("box");
  await app.press("End");
  await app.tap("feeling-3");
  await app.press("Log this episode");
  await app.tap("use-box", "intensity-7", "change-time", "open-signs", "open-reactions");
  await app.id("occurred-at").fill("2026-03-27T00:15");
  for (const name of ["Work", "Pacing", "Shouted"]) await app.role("checkbox", name).tap();
  for (const [noun, name] of [
    ["trigger", "École"],
    ["strategy", "Walk"],
  ]) {
    await app.tap(`add-${noun}`);
    await app.id(`${noun}-name`).fill(name);
  }
  await app.id("notes").fill("Two lines,\nשלום 😤");
  await app.press("Save");
  const before = await detailText(app);
  expect(before).toMatch(
    /27 March 2026, 00:15[^]*7, then 3 after Box[^]*😤[^]*École[^]*Pacing[^]*Shouted\sTried\sWalk\sHelped\sBox breathing/,
  );
  await app.tap("back", "open-settings", "open-backup");
  const { name, text } = await app.download("save-copy");
  expect(name).toMatch(/^sage-copy-[\d-]+\.json$/);

  const { app: next } = await startBrowser("new", { timezoneId: "America/Los_Angeles" });
  await next.launch();
  await next.tap("open-settings", "open-backup");
  await next.pickBackup("%PDF-1.7", "summary.pdf");
  await expect(next.alert()).toContainText("isn't a Sage backup");
  await next.pickBackup(text.slice(0, -40));
  await expect(next.alert()).toContainText("cut off");
  await next.pickBackup(`\uFEFF${text.replaceAll("\n", "\r\n")}`, "renamed (1).txt");
  await next.tap("confirm");
  await expect(next.role("status")).toHaveText("Your backup has been restored.");
  await next.tap("back", "back");
  expect(await detailText(next)).toBe(before);
});

test("a kill during a restore leaves all of it or none", async ({ app, startBrowser }) => {
  test.skip(process.platform === "win32", "Windows has no process groups to kill");
  await app.launch({ rows: (db) => fillHistory(db, { count: 4000 }) });
  await app.tap("open-settings", "open-backup");
  const { text } = await app.download("save-copy");

  const killed = await startBrowser();
  await killed.app.launch();
  await killed.app.tap("open-settings", "open-backup");
  await killed.app.pickBackup(text);
  await killed.app.tap("confirm");
  await killed.app.page.waitForFunction(() =>
    /Restoring… ([5-9]\d|100)%|been restored/.test(document.body.textContent),
  );
  await killed.kill();

  const { app: next } = await startBrowser();
  await next.page.goto(next.url);
  await next.button("Log an episode").waitFor();
  expect([0, 4000]).toContain((await next.rows(EPISODE_COUNT))[0].count);
  expect(await next.inspect(inconsistenciesIn)).toEqual([]);
});

test("the summary goes to the print dialog as a page of its own, and the spreadsheet is a download", async ({
  app,
  page,
  context,
}) => {
  await context.addInitScript(
    () => (window.print = () => (window.top.printed = document.body.innerText || document.body.textContent)),
  );
  await app.launch({ file: () => fixture("format-2.db"), now: "2027-01-06T18:40:00+01:00" });
  await app.tap("open-settings", "open-summary", "summary-all", "summary-notes", "share-summary");
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toMatch(/The highest episode[^]*Triggers[^]*Week by week[^]*<b>markup<\/b>/);

  await app.tap("back");
  const { name, text } = await app.download("export-csv");
  expect([name, text.match(/^"\d{4}-\d\d-\d\d",/gm).length]).toEqual(["sage-table-2027-01-06.csv", 4]);
});
