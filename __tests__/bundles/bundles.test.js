const fs = require("node:fs");
const path = require("node:path");
const { makeTemporaryFolder, runExpo } = require("../support/project");

const HERMES_MAGIC = "c61fbc03c103191f";
const SIZE_LIMIT = 5_500_000;

let output;

beforeAll(async () => {
  output = makeTemporaryFolder();
  await runExpo(["export", "--platform", "ios", "--platform", "android", "--output-dir", output]);
}, 1_800_000);

test.each(["ios", "android"])("the %s bundle is Hermes bytecode under 5.5 MB, with its styles compiled", (platform) => {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, "metadata.json")));
  const bundle = fs.readFileSync(path.join(output, fileMetadata[platform].bundle));
  expect(bundle.toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  expect(bundle.length).toBeLessThan(SIZE_LIMIT);
  // Only Tailwind's output has a variable's name with its dashes.
  expect(bundle.includes("--cautionTint")).toBe(true);
});
