// A shaking hand taps twice, and the second tap lands on whatever has come under it.
const { freezeClock } = require("./support/fingers");
const { expect, test } = require("./support/test");

const PHONES = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 412, height: 915 },
];
// Each delay is tried at another spot of the control, given as shares of its width and height.
const TAPS = [
  { delay: 200, across: 0.7, down: 0.25 },
  { delay: 450, across: 0.5, down: 0.5 },
  { delay: 800, across: 0.25, down: 0.85 },
];
const ANSWER = "A private thought";

const start = (techniqueId) => ["sos", `technique-${techniqueId}`];
const answer = (app) => app.id("answer").fill(ANSWER);
const nearItsEnd = (app) => app.page.clock.fastForward(8900);

// Each path starts at Home, and its last control is tapped twice. A step is a testID, a button's name or a function.
// `shows` is a text of the screen on which the two taps must end, and `lacks` one that it must not have.
const PATHS = [
  { steps: ["sos"], shows: "Calming breath" },
  { steps: ["open-settings", "sos", "Close"], shows: /^SOS$/ },
  ...["countdown10", "calmBreath", "grounding54321", "box", "breath478", "pmr", "reframe"].map((id) => ({
    steps: start(id),
    shows: /^End$/,
  })),
  { steps: [...start("box"), "skip-intro"], shows: "Breathe in" },
  { steps: [...start("pmr"), "skip-intro"], shows: /^Hands$/ },
  { steps: [...start("pmr"), "skip-intro", "skip-part"], shows: /^Upper arms$/ },
  { steps: [...start("box"), "Pause"], shows: /^End$/ },
  { steps: [...start("box"), "Pause", "Resume"], shows: /^End$/ },
  { steps: [...start("box"), "Eyes closed"], shows: "Press and hold" },
  { steps: [...start("countdown10"), nearItsEnd, "End"], shows: "How do you feel?" },
  { steps: [...start("grounding54321"), ...Array(5).fill("Next")], shows: "How do you feel?" },
  { steps: [...start("reframe"), answer, "End"], shows: "How do you feel?" },
  { steps: [...start("reframe"), answer, "End", "Close"], shows: "How do you feel?" },
  { steps: [...start("reframe"), answer, "End", "Log this episode"], shows: ANSWER },
  { steps: [...start("box"), "End", "Again"], shows: "Holds are skipped" },
  { steps: [...start("box"), "End", "Try another"], shows: /^Guided$/ },
  { steps: [...start("box"), "End", "Log this episode"], shows: "How angry", lacks: /^\d+, [A-Z]/ },
  { steps: ["Log an episode", "intensity-4", "sos", "Close"], shows: "4, Annoyed" },
  { steps: [...start("box"), "End", "feeling-8", "take-break"], shows: "I need a break.", lacks: "Back from your" },
  { steps: ["sos", "take-break"], shows: /^(19|20) min left/ },
  { steps: ["sos", "take-break", "end-break"], shows: /^(19|20) min left/ },
  { steps: ["open-settings", ...start("box"), "End", "Close"], shows: /^SOS$/ },
];

const controlFor = (app, name) => (/^[a-z]/.test(name) ? app.id(name) : app.button(name));

async function tapCalmly({ page }, control) {
  await control.dispatchEvent("click");
  await page.clock.fastForward(1000);
}

// A screen can close by itself when the database answers, so a way out is found and tapped in one step.
const tapIfThere = (control) =>
  control.evaluateAll(([found]) => {
    found?.click();
    return Boolean(found);
  });

async function goHome(app) {
  const waysOut = ["confirm", "leave-eyes-closed", "End", "Close", "end-break", "back"].map((name) =>
    controlFor(app, name),
  );
  await app.page.clock.fastForward(1000);
  while (!(await app.id("open-settings").isVisible())) {
    for (const way of waysOut) if (await tapIfThere(way)) await app.page.clock.fastForward(1000);
  }
}

for (const viewport of PHONES) {
  test(`at ${viewport.width} x ${viewport.height}, a late second tap stores no setting and loses nothing`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await app.launch({ now: "2027-01-06T18:40:00+01:00", rows: (db) => db.run("UPDATE settings SET noHolds = 1") });
    const settings = "SELECT hapticsEnabled, theme, sound, noHolds, routines FROM settings";
    const before = await app.rows(settings);
    await freezeClock(page);

    for (const { steps, shows, lacks } of PATHS) {
      for (const { delay, across, down } of TAPS) {
        for (const step of steps.slice(0, -1)) {
          await (typeof step === "function" ? step(app) : tapCalmly(app, controlFor(app, step)));
        }
        const { x, y, width, height } = await controlFor(app, steps.at(-1)).boundingBox();
        const spot = [x + width * across, y + height * down];
        await page.touchscreen.tap(...spot);
        await page.clock.fastForward(delay);
        await page.touchscreen.tap(...spot);
        await expect(app.text(shows).first(), `${steps.join(", ")}, twice in ${delay} ms`).toBeVisible();
        if (lacks) await expect(app.text(lacks)).toHaveCount(0);
        await goHome(app);
      }
    }
    await app.expectRows(settings, before);
    await app.expectRows(
      "SELECT feelingAfter FROM sessions WHERE feelingAfter NOT NULL",
      TAPS.map(() => ({ feelingAfter: 8 })),
    );
  });
}
