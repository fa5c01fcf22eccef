const { fillHistory, seededRandom } = require("../../support/sampleHistory");
const { expect } = require("./test");

const NOW = Date.parse("2027-01-06T18:40:00+01:00");
const TEXTS = ["ERASE", "work ", "Queues", " ", "😤 'x' <b>", "y".repeat(320), "z".repeat(2001), ""];

// Runs in the page before the app. Takes away what could differ between two runs: chance, and the machine's speed.
function tame(seed) {
  let state = seed;
  Math.random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;

  // A smooth scroll runs on the browser's own time.
  const { scroll } = Element.prototype;
  Element.prototype.scroll = function jump(options) {
    scroll.call(this, { ...options, behavior: "instant" });
  };

  // Nobody can close a headless browser's print dialog, and it can stop the page's frames for good.
  window.print = () => {};

  let unanswered = 0;
  let activity = 0;
  window.Worker = class extends Worker {
    constructor(...details) {
      super(...details);
      this.addEventListener("message", () => unanswered--);
    }
    postMessage(...details) {
      unanswered++;
      activity++;
      super.postMessage(...details);
    }
  };
  // React asks for each slice of its work through a message port.
  const { postMessage } = MessagePort.prototype;
  MessagePort.prototype.postMessage = function countedPost(...details) {
    activity++;
    postMessage.apply(this, details);
  };

  // The stopped clock holds requestAnimationFrame, but an observer still reports in the next real frame.
  const nextFrame = () =>
    new Promise((resolve) =>
      new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.documentElement),
    );
  const queuedTasks = () => scheduler.postTask(() => {}, { priority: "background" });

  // Resolves after a whole frame in which neither the database nor React had anything to do.
  window.settle = async () => {
    for (let seen; seen !== activity || unanswered > 0; await nextFrame().then(queuedTasks)) seen = activity;
  };
  addEventListener("click", (event) => (window.didLand ||= window.target?.contains(event.target)), true);
}

// Runs in the page: picks a control that is on offer, by its role alone, scrolls to it, and says where it is.
async function aim([groupChance, controlChance]) {
  await window.settle();
  const roles = ["button", "link", "radio", "checkbox", "switch", "tab", "slider", "menuitem", "option"];
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const controls = [
    ...root.querySelectorAll(`button, input, textarea, ${roles.map((role) => `[role=${role}]`)}`),
  ].filter(
    (control) =>
      control.type !== "datetime-local" &&
      (control.dataset.testid !== "sos" || controlChance < 0.3) &&
      !control.closest('[inert], [aria-hidden="true"], [aria-disabled="true"]') &&
      control.checkVisibility({ visibilityProperty: true }),
  );
  const nameOf = (control) => control.ariaLabel ?? control.textContent;
  // Thirty rows or ten numbers count as one choice, and SOS is picked less often, so the walk gets everywhere.
  const kindOf = (control) =>
    control.dataset.testid?.replace(/-(\d+|\w+\d+)$/, "") ?? (control.role === "checkbox" || nameOf(control));
  const groups = [...Map.groupBy(controls, kindOf).values()];
  const group = groups[Math.floor(groupChance * groups.length)];
  if (!group) return null;
  const target = group[Math.floor(controlChance * group.length)];
  Object.assign(window, { target, didLand: false });
  target.scrollIntoView({ block: "center", behavior: "instant" });
  await window.settle();
  const { x, y, width, height } = target.getBoundingClientRect();
  return {
    spot: [x + width / 2, y + height / 2],
    testID: target.dataset.testid,
    name: nameOf(target),
    isField: target.matches("input, textarea"),
  };
}

// The page's clock stands still from before launch, and moves only between taps.
async function launchTamed(app, seed) {
  await app.prepare({ rows: (db) => fillHistory(db, { count: 20, now: NOW }) });
  await app.page.addInitScript(tame, seed);
  await app.page.clock.install({ time: NOW - 3_600_000 });
  await app.page.clock.pauseAt(NOW);
  await app.page.goto(app.url);
  await app.button("Log an episode").waitFor();
  await app.page.evaluate(() => document.fonts.ready);
}

// Taps at random until `count` taps have reached the control they were aimed at, and fails on an error or a dead end.
// Resolves to every tap made, as `{ testID, name, spot, didLand }`.
async function walk(app, { seed, count }) {
  const { page } = app;
  const { next, pick } = seededRandom(seed);
  const taps = [];
  // React logs an error that a boundary has caught.
  const errors = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  await launchTamed(app, seed);

  for (let landed = 0; landed < count;) {
    const target = await page.evaluate(aim, [next(), next()]);
    const recent = taps.slice(-30);
    const isStuck = target === null || (recent.length === 30 && !recent.some((tap) => tap.didLand));
    const trail = recent.map((tap) => tap.testID ?? tap.name);
    expect({ errors, isStuck }, `tap ${taps.length}, after ${trail}`).toEqual({ errors: [], isStuck: false });

    await page.mouse.click(...target.spot);
    const didLand = await page.evaluate(() => window.settle().then(() => window.didLand));
    taps.push({ ...target, didLand });
    if (didLand) {
      landed++;
      await follow(page, target, pick(TEXTS));
    }
    await page.clock.fastForward(next() < 0.03 ? 45_000 : pick([400, 1000, 1000]));
  }

  expect(errors).toEqual([]);
  await page.clock.resume();
  return taps;
}

// What a tap alone does not do: filling a field, and the hold.
async function follow(page, { testID, isField }, text) {
  if (isField) await page.keyboard.press("ControlOrMeta+a").then(() => page.keyboard.insertText(text));
  else if (testID === "leave-eyes-closed") await page.keyboard.press("Enter");
  else return;
  await page.evaluate(() => window.settle());
}

module.exports = { walk };
