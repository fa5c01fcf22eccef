const fs = require("node:fs");
const { chromium } = require("@playwright/test");
const which = require("which");

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () =>
  [
    process.env.CHROMIUM_PATH,
    ...NAMES.map((name) => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ].find((path) => path && fs.existsSync(path));

const launchOptions = () => ({
  executablePath: findChromium(),
  args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
});

module.exports = { findChromium, launchOptions };
