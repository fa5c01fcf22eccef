const { chromium } = require("@playwright/test");
const { launchOptions } = require("../../../scripts/chromium");
const { App } = require("./app");
const { PHONE } = require("./site");

// A browser of its own, whose storage is on disk in `folder` and outlives it.
async function openProfile(folder, options) {
  const context = await chromium.launchPersistentContext(folder, { ...launchOptions(), ...PHONE, ...options });
  const app = new App(context.pages()[0]);

  // Ends every process of this browser at once, with no chance to tidy up.
  async function kill() {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    const closed = context.waitForEvent("close");
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
    await closed;
  }

  return { app, kill, close: () => context.close() };
}

module.exports = { openProfile };
