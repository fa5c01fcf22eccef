// Reads and writes a sql.js database directly, for tests and benchmarks that need rows without the app.
const { randomUUID } = require("node:crypto");

function select(db, sql, params) {
  const [{ columns, values } = { values: [] }] = db.exec(sql, params);
  return values.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
}

function insert(db, table, row) {
  const columns = Object.keys(row);
  db.run(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => "?")})`, Object.values(row));
}

function insertTrigger(db, name, archived = 0) {
  const [{ count }] = select(db, "SELECT count(*) AS count FROM triggers");
  insert(db, "triggers", {
    id: randomUUID(),
    name,
    nameKey: name.toLowerCase(),
    isPreset: 0,
    archived,
    sortOrder: count,
  });
}

function insertEpisode(
  db,
  { at, offset = 60, intensity = 5, triggers = [], techniques = {}, notes = null, id = randomUUID() },
) {
  const occurredAt = new Date(at).toISOString();
  const stamps = { occurredAt, loggedAt: occurredAt, createdAt: occurredAt, updatedAt: occurredAt };
  insert(db, "episodes", { id, ...stamps, utcOffsetMinutes: offset, timing: "after", intensity, notes });
  for (const name of triggers)
    db.run("INSERT INTO episodeTriggers SELECT ?, id FROM triggers WHERE name = ?", [id, name]);
  for (const [techniqueId, use] of Object.entries(techniques)) {
    insert(db, "episodeTechniques", { episodeId: id, techniqueId, helped: Number(use === "helped") });
  }
}

function insertSession(db, { at, techniqueId, feelingAfter = null, completed = 1 }) {
  const startedAt = new Date(at).toISOString();
  insert(db, "sessions", { id: randomUUID(), techniqueId, startedAt, utcOffsetMinutes: 60, completed, feelingAfter });
}

const TABLES = ["settings", "triggers", "sessions", "episodes", "episodeTriggers", "episodeTechniques", "drafts"];

const dumpTables = (db) => Object.fromEntries(TABLES.map((table) => [table, select(db, `SELECT * FROM ${table}`)]));

// An empty list for a sound file.
const inconsistenciesIn = (db) => [
  ...select(db, "PRAGMA integrity_check").filter((row) => row.integrity_check !== "ok"),
  ...select(db, "PRAGMA foreign_key_check"),
];

module.exports = { dumpTables, inconsistenciesIn, insertEpisode, insertSession, insertTrigger, select };
