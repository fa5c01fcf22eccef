const { execFile } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");

const ROOT = path.resolve(__dirname, "../..");

const folders = [];

function makeTemporaryFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), "release-")));
  return folders.at(-1);
}

afterAll(() => folders.forEach((folder) => fs.rmSync(folder, { recursive: true })));

const runExpo = (args, { cwd = ROOT, ...env } = {}) =>
  promisify(execFile)(process.execPath, [path.join(ROOT, "scripts/expo.js"), ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: "production", APP_VARIANT: "", ...env },
  });

module.exports = { makeTemporaryFolder, ROOT, runExpo };
