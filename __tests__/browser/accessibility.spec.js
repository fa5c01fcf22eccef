const axe = require("axe-core");
const { themes } = require("../../src/styles/palette");
const { expect, test } = require("./support/test");
const { LEGS } = require("./support/tour");

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function switchTheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('#root [style*="--page:"]')).toHaveCSS("--page", themes[colorScheme].page);
  // An animated colour follows in the next frames.
  await page.evaluate(() => new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)));
}

async function axeViolations(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ["violations"] }),
    WCAG_22_AA,
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

// Runs in the page: names each word that is cut off or broken, and each control that is too small or cannot be reached.
function layoutFaults() {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (node) => !node.closest("[inert], svg") && node.checkVisibility({ visibilityProperty: true });
  const faults = [];

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    if (!isShown(text.parentElement) || text.parentElement.matches("textarea")) continue;
    const frame = (
      text.parentElement.closest("button, [role=radio], [role=checkbox]") ?? document.body
    ).getBoundingClientRect();
    for (const word of text.data.matchAll(/\w+/g)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const [box, ...overflow] = range.getClientRects();
      // No screen is wide enough for the longest name in one piece.
      const isBroken = overflow.length > 0 && word[0].length < 30;
      if (isBroken || box.left < frame.left || box.right > frame.right) faults.push(`clipped: ${word[0]}`);
    }
  }

  for (const control of root.querySelectorAll(
    "button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]",
  )) {
    if (
      !isShown(control) ||
      control.ariaDisabled === "true" ||
      control.ariaHidden === "true" ||
      !control.checkVisibility({ opacityProperty: true })
    )
      continue;
    control.scrollIntoView({ block: "center", behavior: "instant" });
    const { x, y, width, height } = control.getBoundingClientRect();
    // A bar of a gauge or a chart may be narrow, if it is tall.
    const isBar = /^(intensity|feeling|week|lowest|highest)-/.test(control.dataset.testid);
    if (isBar ? width < 24 || height < 56 : Math.min(width, height) < 44) faults.push(`small: ${control.ariaLabel}`);
    if (!control.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
      faults.push(`covered: ${control.ariaLabel}`);
  }
  return faults;
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [leg, walk] of Object.entries(LEGS)) {
  test(`axe finds no violation in ${leg}, light or dark`, async ({ app, page }) => {
    const schemes = ["light", "dark"];
    await walk(app, async (screen) => {
      for (const scheme of schemes) {
        await switchTheme(page, scheme);
        expect.soft(await axeViolations(page), `${screen}, ${scheme}`).toEqual([]);
      }
      // The next screen begins in the theme where this one ended, which saves a render.
      schemes.reverse();
    });
  });

  test(`nothing is clipped or covered in ${leg} at 200% text`, async ({ app, page }) => {
    await page.addInitScript(() =>
      addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "200%")),
    );
    await walk(app, (screen) =>
      expect.soft.poll(() => page.evaluate(layoutFaults), { message: screen, timeout: 3000 }).toEqual([]),
    );
  });
}
