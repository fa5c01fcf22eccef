// On web, expo-sqlite keeps a pool of files in the origin's private file system. Each has a header that names the
// SQLite file inside it.
const initSqlJs = require("sql.js");

const HEADER_SIZE = 4096;

const isDatabase = ({ bytes }) => bytes.subarray(0, 512).includes("journal.db\0");

async function readPool(page) {
  const files = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    const found = [];
    for await (const [name, handle] of folder) {
      found.push({ name, base64: new Uint8Array(await (await handle.getFile()).arrayBuffer()).toBase64() });
    }
    return found;
  });
  return files.map(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, "base64") }));
}

async function writePool(page, url, pool) {
  await page.goto(`${url}/blank`);
  const files = pool.map(({ name, bytes }) => ({ name, base64: bytes.toString("base64") }));
  await page.evaluate(async (sent) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true });
    for (const { name, base64 } of sent) {
      const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await writer.write(Uint8Array.fromBase64(base64));
      await writer.close();
    }
  }, files);
}

const databaseIn = (pool) => pool.find(isDatabase).bytes.subarray(HEADER_SIZE);

const withDatabase = (pool, bytes) =>
  pool.map((file) =>
    isDatabase(file) ? { ...file, bytes: Buffer.concat([file.bytes.subarray(0, HEADER_SIZE), bytes]) } : file,
  );

// Opens a copy of a database's bytes. Resolves to `{ result, bytes }` once `visit(db)` has run.
async function openCopy(bytes, visit) {
  const db = new (await initSqlJs()).Database(Uint8Array.from(bytes));
  const result = visit(db);
  const changed = Buffer.from(db.export());
  db.close();
  return { result, bytes: changed };
}

// The files as the app leaves them after its first launch and Continue.
async function captureFirstLaunch(browser, url) {
  const page = await browser.newPage();
  await page.goto(url);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Log an episode" }).waitFor();
  const pool = await readPool(page);
  await page.close();
  return pool;
}

const editPool = async (pool, edit) => withDatabase(pool, (await openCopy(databaseIn(pool), edit)).bytes);

module.exports = { captureFirstLaunch, databaseIn, editPool, openCopy, readPool, withDatabase, writePool };
