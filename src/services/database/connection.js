// One connection and one queue: expo-sqlite lets overlapping transactions spoil each other.
export function createConnection(db) {
  const listeners = new Set();
  let queue = Promise.resolve();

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

  return { read, write, subscribe };
}
