const { noDatabase } = require("../support/damage");
const { fixture } = require("../support/fixtures");
const { inconsistenciesIn } = require("../support/rows");
const { fillHistory } = require("../support/sampleHistory");
const { readPool, writePool } = require("./support/storage");
const { expect, test } = require("./support/test");

const NO_ROOM = "Couldn't save. Please try again. There's no free space left on this device.";

// Chromium grants room to a file a mebibyte at a time.
const ONE_GRANT = 1_100_000;

// With the app closed, since a file that is open has room set aside. Resolves to a function that lifts the limit.
async function leaveRoom({ page, url }, bytes) {
  await page.goto(`${url}/blank`);
  const session = await page.context().newCDPSession(page);
  const usage = await page.evaluate(async () => (await navigator.storage.estimate()).usage);
  await session.send("Storage.overrideQuotaForOrigin", { origin: url, quotaSize: Math.max(1, usage + bytes) });
  await page.goto(url);
  return () => session.send("Storage.overrideQuotaForOrigin", { origin: url });
}

const historyOf = (count) => ({ rows: (db) => fillHistory(db, { count, seed: count }) });
const episodeCount = async (app) => (await app.rows("SELECT count(*) AS count FROM episodes"))[0].count;

async function logSomething(app, notes = "") {
  await app.press("Log an episode");
  await app.id("notes").fill(notes);
  await app.tap("intensity-8");
  await app.press("Save");
}

// With no room the journal cannot be written. With one grant it can, and the write fails in the file itself.
const HISTORIES = [
  [50, { file: () => fixture("50-logs.db") }, 0],
  ...[3, 17, 33, 64, 90, 130, 400].map((count, index) => [count, historyOf(count), (index % 2) * ONE_GRANT]),
];

for (const [count, history, room] of HISTORIES) {
  test(`with ${count} logs and a full disk, Save says why, and the file is sound once there is room`, async ({
    startBrowser,
  }) => {
    const { app } = await startBrowser();
    await app.launch(history);
    await app.button("Log an episode").waitFor();
    const lift = await leaveRoom(app, room);
    await logSomething(app, room ? "😤".repeat(2000) : "");
    await expect(app.alert()).toHaveText(NO_ROOM);
    await expect(app.id("intensity-8")).toBeChecked();

    await lift();
    await app.press("Save");
    await expect(app.id("editor")).toHaveCount(0);
    await app.relaunch();
    await expect(app.id("episode-row")).toHaveCount(3);
    expect([await episodeCount(app), await app.inspect(inconsistenciesIn)]).toEqual([count + 1, []]);
  });
}

test("Delete and Erase say that the disk is full, and work as soon as there is room", async ({ startBrowser }) => {
  const { app } = await startBrowser();
  await app.launch(historyOf(20));
  let lift = await leaveRoom(app, 0);
  await app.id("episode-row").first().click();
  await app.press("Delete");
  await app.tap("confirm");
  await expect(app.alert()).toHaveText(NO_ROOM);
  await lift();
  await app.press("Delete");
  await app.tap("confirm");
  await expect(app.id("episode-detail")).toHaveCount(0);
  expect(await episodeCount(app)).toBe(19);

  lift = await leaveRoom(app, 0);
  await app.tap("open-settings");
  await app.eraseAll();
  await expect(app.alert()).toHaveText(NO_ROOM);
  await lift();
  await app.eraseAll();
  await expect(app.role("status")).toHaveText("All data has been erased.");
});

for (const [name, bytes] of [
  ["can be repaired", fixture("101-logs-damaged-index.db")],
  ["is no database", noDatabase()],
]) {
  test(`with no room, a restore keeps a file that ${name}, says why, and works once there is room`, async ({
    startBrowser,
  }) => {
    const { app } = await startBrowser();
    await app.launch({ file: () => bytes });
    const lift = await leaveRoom(app, 0);
    await app.restoreOverFile(fixture("copy-1.json"));
    await expect(app.alert().last()).toContainText("no free space");
    expect((await app.file()).equals(bytes)).toBe(true);
    await lift();
    await app.restoreOverFile(fixture("copy-1.json"));
    await expect(app.id("episode-row")).toHaveCount(3);
  });
}

test("Erase needs only a small part of the room that the file takes", async ({ startBrowser }) => {
  const { app } = await startBrowser();
  await app.launch(historyOf(10_000));
  expect((await app.file()).length).toBeGreaterThan(5 * ONE_GRANT);
  await leaveRoom(app, ONE_GRANT);
  await app.tap("open-settings");
  await app.eraseAll();
  await expect(app.role("status")).toHaveText("All data has been erased.");
  expect(await app.storedText()).not.toMatch(/It went on|Neighbours/);
});

for (const room of [0, 2 * ONE_GRANT, 4 * ONE_GRANT]) {
  test(`a first launch with ${room} bytes free says so, and Retry works once there is room`, async ({
    startBrowser,
  }) => {
    const { app } = await startBrowser();
    const lift = await leaveRoom(app, room);
    await expect(app.alert()).toContainText("no free space");
    await lift();
    await app.press("Retry", "Continue");
    await logSomething(app);
    await expect(app.id("episode-row")).toHaveCount(1);
  });
}

test("a first launch that was killed while making its files is finished by the next", async ({ app, page }) => {
  await writePool(page, app.url, [{ name: "only", bytes: Buffer.alloc(0) }]);
  await page.goto(app.url);
  await app.press("Continue");
  await logSomething(app);
  await expect(app.id("episode-row")).toHaveCount(1);
  expect(await readPool(page)).toHaveLength(6);
});

test("with a full disk a break still starts, and the plan stays in its field until there is room", async ({
  startBrowser,
}) => {
  const { app } = await startBrowser();
  await app.launch();
  const lift = await leaveRoom(app, 0);
  await app.tap("open-plan");
  await app.id("plan-text").fill("Step outside");
  await expect(app.alert()).toContainText("no free space");
  await app.tap("sos", "take-break", "end-break");
  await app.press("Close");
  await expect(app.id("plan-text")).toHaveValue("Step outside");
  await lift();
  await app.expectRows("SELECT plan FROM settings", [{ plan: "Step outside" }]);
});
