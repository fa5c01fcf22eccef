// Runs one plan of checks, even after one has failed, and ends with one line of totals.
const fs = require("node:fs");
const { availableParallelism } = require("node:os");
const { jest, lint, playwright, prepareBrowser, RESULTS, totals, warmJest } = require("./stages");

// With other stages running, more workers would only repeat each other's warming up.
const HALF_THE_CORES = Math.max(2, Math.floor(availableParallelism() / 2));

// The phone exports wait for the web's, since NativeWind writes each one's styles into the same folder.
// They also wait for the browser tests, which could time out while the exports take every core.
async function testBuilds() {
  if (await prepareBrowser(HALF_THE_CORES)) await playwright("--grep-invert @soak");
  await jest(["bundles"], 1);
}

const PLANS = {
  full: () =>
    Promise.all([
      testBuilds(),
      warmJest().then(() => jest(["ios", "android"], HALF_THE_CORES)),
      lint().then(() => jest(["release"], 1)),
    ]),
  quick: () => Promise.all([jest(["ios"]), lint()]),
  soak: async () => (await prepareBrowser()) && playwright("--grep @soak"),
};

fs.rmSync(RESULTS, { recursive: true, force: true });
fs.mkdirSync(RESULTS);

PLANS[process.argv[2] ?? "full"]().then(() => {
  console.log(`${totals.passed} passed, ${totals.failed} failed`);
  process.exitCode = totals.failed > 0 ? 1 : 0;
});
