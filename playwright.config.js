const { availableParallelism } = require("node:os");
const { launchOptions } = require("./scripts/chromium");
const { PHONE } = require("./__tests__/browser/support/site");

module.exports = {
  testDir: "__tests__/browser",
  globalSetup: "./__tests__/browser/support/globalSetup.js",
  outputDir: "test-results/browser",
  reporter: [["list"], ["json", { outputFile: "test-results/browser.json" }]],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  // Generous, because Jest runs beside these tests, and a repair takes seconds even on an idle machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000 },
};
