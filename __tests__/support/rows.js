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

function insertTag(db, kind, { name, id = randomUUID(), archived = 0 }) {
  const [{ count }] = select(db, `SELECT count(*) AS count FROM ${kind}`);
  insert(db, kind, { id, name, nameKey: name.toLowerCase(), isPreset: 0, archived, sortOrder: count });
}

const insertTrigger = (db, name, archived = 0) => insertTag(db, "triggers", { name, archived });

function insertEpisode(
  db,
  {
    at,
    offset = 60,
    intensity = 5,
    triggers = [],
    signs = [],
    reactions = [],
    techniques = {},
    strategies = {},
    notes = null,
    id = randomUUID(),
  },
) {
  const occurredAt = new Date(at).toISOString();
  const stamps = { occurredAt, loggedAt: occurredAt, createdAt: occurredAt, updatedAt: occurredAt };
  insert(db, "episodes", {
    id,
    ...stamps,
    utcOffsetMinutes: offset,
    timing: "after",
    intensity,
    notes,
    notesEditedAt: notes && occurredAt,
  });
  if (notes) insert(db, "noteKeys", { episodeId: id, key: notes.toLowerCase().trim() });
  for (const name of triggers)
    db.run("INSERT INTO episodeTriggers SELECT ?, id FROM triggers WHERE name = ?", [id, name]);
  for (const name of signs) db.run("INSERT INTO episodeSigns SELECT ?, id FROM signs WHERE name = ?", [id, name]);
  for (const name of reactions)
    db.run("INSERT INTO episodeReactions SELECT ?, id FROM reactions WHERE name = ?", [id, name]);
  for (const [strategyId, use] of Object.entries(strategies)) {
    insert(db, "episodeStrategies", { episodeId: id, strategyId, helped: Number(use === "helped") });
  }
  for (const [techniqueId, use] of Object.entries(techniques)) {
    insert(db, "episodeTechniques", { episodeId: id, techniqueId, helped: Number(use === "helped") });
  }
}

function insertSession(db, { at, techniqueId, feelingAfter = null, completed = 1 }) {
  const startedAt = new Date(at).toISOString();
  insert(db, "sessions", { id: randomUUID(), techniqueId, startedAt, utcOffsetMinutes: 60, completed, feelingAfter });
}

function insertDraft(db, { at, id = randomUUID(), ...fields }) {
  const choices = {
    intensity: null,
    triggerIds: [],
    signIds: [],
    reactionIds: [],
    techniques: {},
    strategies: {},
    sessions: [],
  };
  const texts = { notes: "Half a thought", triggerName: "", strategyName: "", signName: "", reactionName: "" };
  const body = JSON.stringify({ id, moment: { at, offset: 60 }, timing: "after", ...choices, ...texts, ...fields });
  insert(db, "drafts", { id, updatedAt: new Date(at).toISOString(), body });
}

const tablesIn = (db) => select(db, "SELECT name FROM sqlite_master WHERE type = 'table'").map(({ name }) => name);

const dumpTables = (db) =>
  Object.fromEntries(tablesIn(db).map((table) => [table, select(db, `SELECT * FROM ${table}`)]));

// An empty list for a sound file.
const inconsistenciesIn = (db) => [
  ...select(db, "PRAGMA integrity_check").filter((row) => row.integrity_check !== "ok"),
  ...select(db, "PRAGMA foreign_key_check"),
];

module.exports = {
  dumpTables,
  inconsistenciesIn,
  insertDraft,
  insertEpisode,
  insertSession,
  insertTag,
  insertTrigger,
  select,
};
