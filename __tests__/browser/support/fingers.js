// From here the page's clock moves only when told to, so a test measures the app and not the machine.
async function freezeClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
}

async function centreOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

// Two taps on one spot, 150 ms apart on the page's clock.
async function doubleTap({ page }, locator) {
  const spot = await centreOf(locator);
  await freezeClock(page);
  await page.touchscreen.tap(...spot);
  await page.clock.runFor(150);
  await page.touchscreen.tap(...spot);
  await page.clock.resume();
}

// Puts a finger down, and leaves it there.
async function fingerOn(page, [startX, startY]) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: startX, y: startY });
  return {
    async moveBy(right, down) {
      for (let step = 1; step <= 12; step++) {
        await touch("touchMove", { x: startX + (right * step) / 12, y: startY + (down * step) / 12 });
      }
    },
    lift: () => touch("touchEnd"),
  };
}

module.exports = { centreOf, doubleTap, fingerOn, freezeClock };
