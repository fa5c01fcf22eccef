const { inconsistenciesIn, insertEpisode } = require("../support/rows");
const { App } = require("./support/app");
const { expect, test } = require("./support/test");
const { openCopy } = require("./support/storage");

const oneEpisode = (db) => insertEpisode(db, { at: Date.now(), notes: "Already stored" });

const edited = (sql) => async (bytes) => (await openCopy(bytes, (db) => db.run(sql))).bytes;

for (const [name, file, cause] of [
  ["no database", () => Buffer.from("Dear diary ".repeat(900)), "may be damaged"],
  ["truncated", (bytes) => bytes.subarray(0, bytes.length / 2), "may be damaged"],
  ["from a newer version", edited("UPDATE settings SET schemaVersion = 99"), "newer version"],
  ["impossible to migrate", edited("UPDATE settings SET schemaVersion = 0"), "could not be prepared"],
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

test("on a full disk Save says so and keeps the form, and succeeds once there is room", async ({ startBrowser }) => {
  const { app } = await startBrowser();
  await app.launch({ rows: oneEpisode });
  const session = await app.page.context().newCDPSession(app.page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: app.url, quotaSize: 1 });
  // A file that is already open has room set aside.
  await app.relaunch();
  await app.press("Log an episode");
  await app.tap("intensity-8");
  await app.id("notes").fill("Typed with no room left");
  await app.press("Save");
  await expect(app.alert()).toHaveText("Couldn't save. Please try again.");
  await expect(app.id("notes")).toHaveValue("Typed with no room left");

  await session.send("Storage.overrideQuotaForOrigin", { origin: app.url });
  await app.press("Save");
  await expect(app.id("episode-row")).toHaveCount(2);
  expect(await app.inspect(inconsistenciesIn)).toEqual([]);
});
