const techniques = require("../../src/content/techniques.json");
const { insertEpisode, insertSession, insertTrigger, select } = require("./rows");

const DAY_MS = 86_400_000;
const RECENT_COUNT = 100;
const RECENT_DAYS = 76;
const OLDER_DAYS = [85, 3640];

// Park and Miller's generator: the same numbers for the same seed.
function seededRandom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (bound) => Math.floor(next() * bound);
  return { next, below, pick: (items) => items[below(items.length)] };
}

// The first hundred episodes fall within twelve weeks, and are the same at any `count`. The rest go back ten years.
function fillHistory(db, { count, now = Date.now(), seed = 1 }) {
  const { next, below, pick } = seededRandom(seed);
  db.run("BEGIN");
  for (const name of ["Neighbours", "Queues", "Group chat"]) insertTrigger(db, name);
  const names = select(db, "SELECT name FROM triggers ORDER BY sortOrder").map((row) => row.name);
  for (let index = 0; index < count; index++) {
    const daysAgo =
      index < RECENT_COUNT ? next() * RECENT_DAYS : OLDER_DAYS[0] + next() * (OLDER_DAYS[1] - OLDER_DAYS[0]);
    const at = now - Math.round(daysAgo * DAY_MS);
    const used = Array.from({ length: below(3) }, () => pick(techniques).id);
    insertEpisode(db, {
      at,
      intensity: 1 + below(10),
      triggers: new Set(Array.from({ length: below(4) }, () => names[below(1 + below(names.length))])),
      techniques: Object.fromEntries(used.map((id) => [id, pick(["used", "helped", "helped"])])),
      notes: "It went on for longer than I wanted. ".repeat(below(8)) || null,
    });
    for (const techniqueId of used) insertSession(db, { at, techniqueId, feelingAfter: 1 + below(7) });
  }
  db.run("COMMIT");
}

module.exports = { fillHistory, seededRandom };
