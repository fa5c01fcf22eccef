// Stands in for expo-sqlite's native module. expo-sqlite's own JavaScript runs on top, and SQLite itself is sql.js.
const sqlite = require("sql.js/dist/sql-wasm.js")();

const JOURNAL_PATH = "/db/journal.db";

const PAGE_SIZE = 4096;

const files = new Map();
const connections = new Set();
let beforeStatement = null;

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }

  async initAsync() {
    // Given a Buffer, sql.js uses it as the file itself, for as long as its size stays the same.
    this.bytes = Buffer.from(files.get(this.path) ?? []);
    this.db = new (await sqlite).Database(this.bytes);
    connections.add(this);
  }

  hasChangedSize() {
    try {
      return this.db.exec("PRAGMA page_count")[0].values[0][0] !== Math.ceil(this.bytes.length / PAGE_SIZE);
    } catch {
      return false;
    }
  }

  close() {
    if (this.path !== ":memory:")
      files.set(this.path, this.hasChangedSize() ? Buffer.from(this.db.export()) : this.bytes);
    this.db.close();
    connections.delete(this);
  }

  async closeAsync() {
    if (connections.has(this)) this.close();
  }

  async execAsync(sql) {
    // One at a time, so that a test can fail any statement of a script.
    for (const statement of sql.split(";\n")) {
      await beforeStatement?.(statement);
      this.db.exec(statement);
    }
  }

  async prepareAsync(statement, sql) {
    await beforeStatement?.(sql);
    statement.prepared = this.db.prepare(sql);
  }
}

class NativeStatement {
  nextRow() {
    this.hasRow &&= this.prepared.step();
    return this.hasRow ? this.prepared.get() : null;
  }

  async runAsync({ db }, params, _blobs, isPositional) {
    this.prepared.bind(isPositional ? Object.values(params) : params);
    this.hasRow = true;
    return { firstRowValues: this.nextRow() ?? [], changes: db.getRowsModified(), lastInsertRowId: 0 };
  }

  async stepAsync() {
    return this.nextRow();
  }

  async getAllAsync() {
    const rows = [];
    for (let row = this.nextRow(); row; row = this.nextRow()) rows.push(row);
    return rows;
  }

  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }

  async finalizeAsync() {
    this.prepared.free();
  }
}

const disk = {
  // The newest open connection, for looking at rows directly.
  get db() {
    return [...connections].at(-1).db;
  },

  // As when the process ends. Returns the file's bytes.
  shutDown() {
    connections.forEach((connection) => connection.close());
    return files.get(JOURNAL_PATH);
  },

  putFile: (bytes) => files.set(JOURNAL_PATH, bytes),

  fileNames: () => [...files.keys()].map((path) => path.split("/").at(-1)),

  // `hook(sql)` runs before every statement, and as "FILE: …" before a file is copied over or deleted. It may throw or wait.
  intercept(hook) {
    beforeStatement = hook;
  },

  // Fails the statement with this index, counted from now. Returns a function that tells whether it was reached.
  failStatement(index) {
    let count = 0;
    disk.intercept(() => {
      if (count++ === index) throw new Error("disk I/O error");
    });
    return () => count > index;
  },

  wipe() {
    disk.shutDown();
    disk.intercept(null);
    files.clear();
  },
};

const nativeModule = {
  __esModule: true,
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/db",
    ensureDatabasePathExistsAsync: async () => {},
    async deleteDatabaseAsync(path) {
      if ([...connections].some((connection) => connection.path === path)) throw new Error("The database is open");
      if (!files.has(path)) throw new Error(`Database ${path} not found`);
      await beforeStatement?.(`FILE: delete ${path}`);
      files.delete(path);
    },
    // sql.js has no backup call. The browser tests run the real one.
    async backupDatabaseAsync(destination, _name, source) {
      await beforeStatement?.(`FILE: copy over ${destination.path}`);
      // Like the real call, this throws for a file that is no database.
      destination.db.exec("PRAGMA page_count");
      files.set(destination.path, Buffer.from(source.db.export()));
      destination.db.close();
      await destination.initAsync();
    },
  },
};

module.exports = { disk, nativeModule, sqlite };
