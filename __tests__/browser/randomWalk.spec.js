const { inconsistenciesIn } = require("../support/rows");
const { fillHistory, seededRandom } = require("../support/sampleHistory");
const { expect, test } = require("./support/test");

const NOW = "2027-01-06T18:40:00+01:00";
const TAPS = 2000;
const SEED = Number(process.env.WALK_SEED ?? 1);

const TEXTS = ["ERASE", "work ", "Queues", " ", "😤 'x' <b>", "y".repeat(320), "z".repeat(2001), ""];

// Runs in the page: picks a control that a finger could reach, scrolls to it, and says where it is.
function aim([groupChance, controlChance]) {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const controls = [
    ...root.querySelectorAll(
      'button, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], input, textarea',
    ),
  ].filter(
    (control) =>
      control.type !== "datetime-local" &&
      (control.dataset.testid !== "sos" || controlChance < 0.3) &&
      !control.closest('[inert], [aria-hidden="true"], [aria-disabled="true"]') &&
      control.checkVisibility({ visibilityProperty: true }),
  );
  // Thirty rows or ten numbers count as one choice, and SOS is picked less often, so the walk gets everywhere.
  const kindOf = (control) =>
    control.dataset.testid?.replace(/-(\d+|\w+\d+)$/, "") ?? (control.role === "checkbox" || control.ariaLabel);
  const groups = [...Map.groupBy(controls, kindOf).values()];
  const group = groups[Math.floor(groupChance * groups.length)];
  if (!group) return null;
  const control = group[Math.floor(controlChance * group.length)];
  control.scrollIntoView({ block: "center", behavior: "instant" });
  const { x, y, width, height } = control.getBoundingClientRect();
  return {
    spot: [x + width / 2, y + height / 2],
    name: control.dataset.testid ?? control.ariaLabel,
    isField: control.matches("input, textarea"),
  };
}

test(`${TAPS} random taps end with no error, no dead end and a consistent database`, async ({ app, page }) => {
  test.setTimeout(480_000);
  const { next, pick } = seededRandom(SEED);
  const tapped = [];
  // React logs an error that a boundary has caught.
  const errors = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  await app.launch({ now: NOW, rows: (db) => fillHistory(db, { count: 20, now: Date.parse(NOW) }) });

  for (let tap = 0; tap < TAPS; tap++) {
    const target = await page.evaluate(aim, [next(), next()]);
    expect({ errors, hasTarget: target !== null }, `after ${tapped.slice(-12)}`).toEqual({
      errors: [],
      hasTarget: true,
    });
    tapped.push(target.name);
    await page.mouse.click(...target.spot);
    if (target.name === "leave-eyes-closed") await page.keyboard.press("Enter");
    if (target.isField) await page.keyboard.press("ControlOrMeta+a").then(() => page.keyboard.insertText(pick(TEXTS)));
    await page.clock.fastForward(next() < 0.03 ? 45_000 : 400);
  }

  expect(tapped).toEqual(
    expect.arrayContaining(["Save", "Edit", "Pause", "Log this episode", "confirm", "haptics", "range-all"]),
  );

  // From wherever the walk ended, the ordinary ways out lead home.
  const waysOut = ["Hold to leave", "Discard", "Cancel", "End", "Close", "Back"].map((name) => app.button(name));
  await expect(async () => {
    for (const way of waysOut) {
      if (await way.first().isVisible()) await way.first().press("Enter");
    }
    await app.id("tab-home").click({ timeout: 500 });
  }).toPass();
  await expect(app.button("Log an episode")).toBeVisible();
  await app.relaunch();
  await expect(app.button("Log an episode")).toBeVisible();
  expect(await app.inspect(inconsistenciesIn)).toEqual([]);
});
