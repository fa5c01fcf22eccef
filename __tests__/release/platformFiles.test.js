const fs = require("node:fs");
const path = require("node:path");
const { ROOT } = require("../support/project");

// jest.config.js runs their tests on the iOS preset alone.
test.each(["src/entities", "src/services/database"])("%s is the same code on both phones", (folder) => {
  const files = fs.readdirSync(path.join(ROOT, folder), { recursive: true }).filter((name) => name.endsWith(".js"));
  const differs = (name) =>
    /\.(ios|android)\.js$/.test(name) || /\bPlatform\.|EXPO_OS/.test(fs.readFileSync(path.join(ROOT, folder, name)));
  expect(files).not.toEqual([]);
  expect(files.filter(differs)).toEqual([]);
});
