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

const DISABLED_FEATURES = [
  // Each window would load these parts of the address bar as web pages, at a large share of a test's cost.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Each context would also start a second renderer, and never use it.
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's, so it repeats those that bear on input, storage and the network.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-quic",
    `--disable-features=${DISABLED_FEATURES}`,
  ],
});

module.exports = { findChromium, launchOptions };
