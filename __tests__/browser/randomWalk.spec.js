const { inconsistenciesIn } = require("../support/rows");
const { App } = require("./support/app");
const { PHONE } = require("./support/site");
const { expect, test } = require("./support/test");
const { walk } = require("./support/walk");

const SEED = Number(process.env.WALK_SEED ?? 1);
const LONG_WALK = 2000;

// From wherever a walk ended, the ordinary ways out lead home, and the file is sound.
async function expectSoundEnd(app) {
  const waysOut = [
    "Press and hold to go back",
    "Discard",
    "Discard them",
    "Shorten it and end",
    "Cancel",
    "End",
    "Close",
    "I'm back",
    "Back",
  ].map((name) => app.button(name));
  await expect(async () => {
    for (const way of waysOut) {
      if (await way.first().isVisible()) await way.first().press("Enter", { timeout: 500 });
    }
    await app.id("tab-home").click({ timeout: 500 });
  }).toPass({ timeout: 45_000 });
  await expect(app.button("Log an episode")).toBeVisible();
  await app.relaunch();
  await expect(app.button("Log an episode")).toBeVisible();
  expect(await app.inspect(inconsistenciesIn)).toEqual([]);
}

for (const [count, tag] of [
  [40, []],
  [200, "@soak"],
]) {
  test(
    `a walk of ${count} taps repeats exactly from its seed on a slower machine`,
    { tag },
    async ({ app, browser, watch }) => {
      test.setTimeout(480_000);
      const context = await browser.newContext(PHONE);
      watch(context);
      const slowApp = new App(await context.newPage());
      await (await context.newCDPSession(slowApp.page)).send("Emulation.setCPUThrottlingRate", { rate: 2 });

      const [first, second] = await Promise.all([app, slowApp].map((one) => walk(one, { seed: SEED, count })));
      await context.close();
      // Tap by tap, so that a failure shows where the two part.
      for (const [index, tap] of first.entries()) {
        expect(second[index], `tap ${index}, after ${first[index - 1]?.name}`).toEqual(tap);
      }
      await expectSoundEnd(app);
    },
  );
}

test(`${LONG_WALK} random taps land with no error, no dead end and a consistent database @soak`, async ({ app }) => {
  test.setTimeout(1_200_000);
  const taps = await walk(app, { seed: SEED, count: LONG_WALK });
  const landed = taps.filter((tap) => tap.didLand);
  console.log(`Seed ${SEED}: ${landed.length} of ${taps.length} taps landed`);

  expect(landed.flatMap(({ testID, name }) => [testID, name])).toEqual(
    expect.arrayContaining(["Save", "Edit", "Pause", "Log this episode", "confirm", "haptics", "range-all"]),
  );
  await expectSoundEnd(app);
});
