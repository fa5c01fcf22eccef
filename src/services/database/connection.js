import { reasonFor, StorageFault } from "@/entities/errors/fault";
import { openDatabaseFile } from "./databaseFiles";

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
// Opening takes its turn in that queue too, so whatever is asked meanwhile simply waits for it.
export function createConnection(fileName) {
  const listeners = new Set();
  let queue = Promise.resolve();
  let db = null;
  let hasSafeguards = false;
  // While this is set, every task rejects with it. So nothing touches a file that is closed or known to be damaged.
  let fault = new StorageFault("unreadable");

  function enqueue(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function announce(topics) {
    listeners.forEach((listener) => listener(topics));
  }

  async function withSafeguards(task) {
    if (!hasSafeguards) await setSafeguards(db, true);
    hasSafeguards = true;
    return task(db);
  }

  async function release(reason) {
    const closing = db?.closeAsync();
    [db, fault, hasSafeguards] = [null, reason ?? new StorageFault("unreadable"), false];
    await closing;
  }

  // `prepare(db)` checks and migrates the file. If it rejects, the connection stays closed.
  const open = (prepare) =>
    enqueue(async () => {
      try {
        await release();
        db = await openDatabaseFile(fileName);
        await withSafeguards(prepare);
        fault = null;
      } catch (error) {
        await release(error);
        throw error;
      }
    });

  // Gives a task the connection to itself, outside any transaction, as VACUUM and some pragmas need.
  const inTurn = (task) =>
    enqueue(async () => {
      if (fault) throw fault;
      try {
        return await withSafeguards(task);
      } catch (error) {
        if (reasonFor(error) === "damaged") {
          fault = error;
          announce(["damage"]);
        }
        throw error;
      }
    });

  const withoutSafeguards = (task) =>
    inTurn(async () => {
      hasSafeguards = false;
      await setSafeguards(db, false);
      return task(db);
    });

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

  const close = () => enqueue(() => release(fault));

  return { open, close, read: inTurn, write, inTurn, withoutSafeguards, announce, subscribe };
}
