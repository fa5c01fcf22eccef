const { noDatabase } = require("../support/damage");
const { fixture } = require("../support/fixtures");
const { inconsistenciesIn, insertEpisode } = require("../support/rows");
const { App } = require("./support/app");
const { expect, test } = require("./support/test");
const { openCopy } = require("./support/storage");

const oneEpisode = (db) => insertEpisode(db, { at: Date.now(), notes: "Already stored" });

const edited = (sql) => async (bytes) => (await openCopy(bytes, (db) => db.run(sql))).bytes;

for (const [name, file, cause] of [
  ["no database", noDatabase, "is damaged"],
  ["truncated", (bytes) => bytes.subarray(0, bytes.length / 2), "is damaged"],
  ["from a newer version", edited("UPDATE settings SET schemaVersion = 99"), "newer version"],
  ["impossible to migrate", edited("UPDATE settings SET schemaVersion = 0"), "The update couldn't open"],
]) {
  test(`a file that is ${name} gets the error screen, stays as it was, and SOS still works`, async ({ app }) => {
    let original;
    await app.launch({ rows: oneEpisode, file: async (bytes) => (original = await file(bytes)) });
    await expect(app.alert()).toContainText(cause);
    await app.startExercise("countdown10");
    await app.press("End");
    await expect(app.button("Log this episode")).toHaveCount(0);
    await app.press("Close");
    await Promise.all([app.page.waitForEvent("load"), app.press("Retry")]);
    await expect(app.alert()).toContainText(cause);
    expect((await app.file()).equals(original)).toBe(true);
  });
}

test("a second tab says so, has SOS, and opens the logs once the first is closed", async ({ app, context }) => {
  await app.launch({ rows: oneEpisode });
  const second = new App(await context.newPage());
  await second.page.goto(app.url);
  await expect(second.alert()).toContainText("another tab");
  await expect(second.id("sos")).toBeVisible();
  await app.page.close();
  await expect(async () => {
    await second.press("Retry");
    await expect(second.id("episode-row")).toHaveCount(1, { timeout: 5000 });
  }).toPass();
});

const COUNTS = "SELECT count(*) AS episodes, (SELECT count(*) FROM episodeTriggers) AS links FROM episodes";

test("Repair brings back all 101 logs behind a damaged index, without a question", async ({ app }) => {
  await app.launch({ file: () => fixture("101-logs-damaged-index.db") });
  await app.tap("repair");
  await expect(app.role("status")).toHaveText("Repaired, with 101 episodes.");
  await app.relaunch();
  await expect(app.id("episode-row")).toHaveCount(3);
  await app.expectRows(COUNTS, [{ episodes: 101, links: 200 }]);
  expect(await app.inspect(inconsistenciesIn)).toEqual([]);
});

test("Repair of a file that was cut short asks first, and Cancel leaves it as it was", async ({ app }) => {
  const cut = fixture("101-logs-damaged-index.db").subarray(0, 34 * 4096);
  await app.launch({ file: () => cut });
  await app.tap("repair");
  await expect(app.role("dialog")).toContainText(/Repair keeps \d+ episodes/);
  const kept = Number((await app.role("dialog").textContent()).match(/\d+/)[0]);
  await app.tap("cancel");
  await expect(app.id("repair")).toBeEnabled();
  expect((await app.file()).equals(cut)).toBe(true);

  await app.tap("repair", "confirm");
  await expect(app.id("episode-row")).toHaveCount(3);
  expect(await app.rows(COUNTS)).toMatchObject([{ episodes: kept }]);
  expect(await app.inspect(inconsistenciesIn)).toEqual([]);
});

test("a file beyond repair says so, and Start fresh, behind ERASE, makes logging work", async ({ app }) => {
  await app.launch({ file: noDatabase });
  await app.tap("repair");
  await expect(app.alert().last()).toContainText("Repair can't help");
  await app.tap("start-again");
  await expect(app.id("confirm")).toBeDisabled();
  await app.id("erase-word").fill("erase");
  await app.tap("confirm");
  await app.press("Continue", "Log an episode");
  await app.tap("intensity-4");
  await app.press("Save");
  await expect(app.id("episode-row")).toHaveCount(1);
  expect(await app.storedText()).not.toContain("Dear diary");
});

const READ_ONLY_HEADER = Buffer.from(fixture("101-logs-damaged-index.db")).fill(9, 18, 19);

for (const [name, bytes] of [
  ["cut short", fixture("101-logs-damaged-index.db").subarray(0, 34 * 4096 + 100)],
  ["no database", noDatabase()],
  ["marked as not writable", READ_ONLY_HEADER],
]) {
  test(`a backup replaces a file that is ${name}, and no second file stays`, async ({ app }) => {
    await app.launch({ file: () => bytes });
    await app.restoreOverFile(fixture("copy-1.json"));
    await expect(app.role("status")).toHaveText("Your backup has been restored.");
    await app.expectRows(COUNTS, [{ episodes: 4, links: 4 }]);
    await expect.poll(app.storedText).not.toMatch(/Dear diary|replacement\.db/);
  });
}
