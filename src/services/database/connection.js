// Long enough for the next screen to have read what it needs.
const SCRUB_DELAY_MS = 2000;

// One connection and one queue: expo-sqlite lets overlapping transactions spoil each other.
export function createConnection(db) {
  const listeners = new Set();
  let queue = Promise.resolve();
  let nextScrub;

  function read(task) {
    const result = queue.then(() => task(db));
    queue = result.catch(() => {});
    return result;
  }

  async function write(topics, task) {
    const result = await read(async () => {
      let value;
      await db.withTransactionAsync(async () => {
        value = await task(db);
      });
      return value;
    });
    listeners.forEach((listener) => listener(topics));
    return result;
  }

  function subscribe(topics, onChange) {
    const listener = (changed) => changed.some((topic) => topics.includes(topic)) && onChange();
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  // secure_delete zeroes a row, but not the copies left when SQLite moved it between pages. Only a rebuild does.
  // If it fails, as on a full disk, the file is as it was and the next deletion tries again.
  function scrubSoon() {
    clearTimeout(nextScrub);
    nextScrub = setTimeout(() => read(() => db.execAsync("VACUUM")).catch(() => {}), SCRUB_DELAY_MS);
  }

  async function writeAndScrub(topics, task) {
    await write(topics, task);
    scrubSoon();
  }

  return { read, write, writeAndScrub, scrubSoon, subscribe };
}
