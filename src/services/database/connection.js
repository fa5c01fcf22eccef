// Not withTransactionAsync: on a full disk SQLite rolls back by itself, and the library then reports only that its
// own ROLLBACK found nothing to undo.
export async function inTransaction(db, task) {
  try {
    await db.execAsync("BEGIN");
    const result = await task(db);
    await db.execAsync("COMMIT");
    return result;
  } catch (error) {
    await db.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

// secure_delete overwrites deleted text with zeros. foreign_keys cannot be changed inside a transaction.
const setSafeguards = (db, isOn) => db.execAsync(`PRAGMA foreign_keys = ${isOn}; PRAGMA secure_delete = ${isOn}`);

// One connection and one queue: expo-sqlite lets overlapping transactions spoil each other.
export function createConnection(db, onFault) {
  const listeners = new Set();
  let queue = Promise.resolve();
  let hasSafeguards = false;

  // Gives a task the connection to itself, outside any transaction, as VACUUM and some pragmas need.
  function inTurn(task) {
    const result = queue.then(async () => {
      if (!hasSafeguards) await setSafeguards(db, true);
      hasSafeguards = true;
      return task(db);
    });
    queue = result.catch(onFault);
    return result;
  }

  const withoutSafeguards = (task) =>
    inTurn(async () => {
      hasSafeguards = false;
      await setSafeguards(db, false);
      return task(db);
    });

  function announce(topics) {
    listeners.forEach((listener) => listener(topics));
  }

  async function write(topics, task) {
    const result = await inTurn(() => inTransaction(db, task));
    announce(topics);
    return result;
  }

  function subscribe(topics, onChange) {
    const listener = (changed) => changed.some((topic) => topics.includes(topic)) && onChange();
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { read: inTurn, write, inTurn, withoutSafeguards, announce, subscribe };
}
