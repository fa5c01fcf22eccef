import * as fc from "fast-check";
import { DAY_MS, momentAt } from "@/entities/time/moment";
import { newSession } from "@/entities/exercise/session";
import { techniques } from "@/entities/exercise/technique";
import { openMemoryRepository } from "@/services/database/repository";
import { inconsistenciesIn } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { travelTo, wallClockIn, ZONES } from "../support/timeZone";

const NOW = Date.now();
const techniqueIds = fc.constantFrom(...techniques.map(({ id }) => id));

const operations = fc.record({
  kind: fc.constantFrom("save", "save", "editNotes", "remove"),
  id: fc.constantFrom("a", "b", "c", "d", "e"),
  zone: fc.constantFrom(...ZONES),
  failingStatement: fc.option(fc.nat(16), { freq: 2 }),
  at: fc.oneof(fc.nat(2 * DAY_MS), fc.nat(400 * DAY_MS)).map((age) => NOW - age),
  timing: fc.constantFrom("before", "during", "after"),
  intensity: fc.integer({ min: 1, max: 10 }),
  triggerIndexes: fc.uniqueArray(fc.nat(5)),
  uses: fc.dictionary(techniqueIds, fc.constantFrom("used", "helped"), { noNullPrototype: true }),
  notes: fc.string({ unit: "grapheme" }).map((text) => text.trim()),
  sessionTechnique: fc.option(techniqueIds),
});

// The model is a Map from id to `{ episode, day }`, where the day comes from Intl.
function plan(operation, index, model, triggers) {
  const { kind, id, zone, at, timing, intensity, triggerIndexes, uses, notes, sessionTechnique } = operation;
  if (kind === "remove") return null;
  if (kind === "editNotes" && model.has(id)) return { ...model.get(id), episode: { ...model.get(id).episode, notes } };
  const triggerIds = triggerIndexes.map((position) => triggers[position].id).sort();
  const sessions = sessionTechnique ? [newSession(`session-${index}`, sessionTechnique, at)] : [];
  const episode = {
    id,
    moment: momentAt(at),
    timing,
    intensity,
    triggerIds,
    signIds: [],
    reactionIds: [],
    techniques: uses,
    strategies: {},
    notes,
    sessions,
  };
  return { episode, day: wallClockIn(zone, at).slice(0, 10), loggedAt: model.get(id)?.loggedAt ?? Date.now() };
}

async function expectToEqualModel({ episodes }, model) {
  const sortKey = ({ day, episode, loggedAt }) => `${day} ${episode.moment.at} ${loggedAt}`;
  const expected = [...model.values()]
    .sort((a, b) => (sortKey(a) < sortKey(b) ? 1 : -1))
    .map(({ episode }) => ({
      ...episode,
      sessions: episode.sessions.filter(({ techniqueId }) => techniqueId in episode.techniques),
    }));
  const stored = await Promise.all((await episodes.list({ limit: 10 })).map(({ id }) => episodes.find(id)));
  expect(stored.map((episode) => ({ ...episode, triggerIds: episode.triggerIds.sort() }))).toEqual(expected);
  expect(inconsistenciesIn(disk.db)).toEqual([]);
}

test("saves, edits and deletes across time zones, with writes failing at random, always match a simple model", () =>
  fc.assert(
    fc.asyncProperty(fc.array(operations, { minLength: 5, maxLength: 25, size: "max" }), async (sequence) => {
      disk.wipe();
      const repository = await openMemoryRepository();
      const triggers = await repository.triggers.list();
      const model = new Map();

      for (const [index, operation] of sequence.entries()) {
        travelTo(operation.zone);
        jest.spyOn(Date, "now").mockReturnValue(NOW + index);
        const entry = plan(operation, index, model, triggers);
        const didFail = disk.failStatement(operation.failingStatement ?? Infinity);
        const write = entry ? repository.episodes.save(entry.episode) : repository.episodes.remove(operation.id);
        const [{ status }] = await Promise.allSettled([write]);
        expect(status).toBe(didFail() ? "rejected" : "fulfilled");
        disk.intercept(null);

        if (status === "fulfilled" && entry) model.set(operation.id, entry);
        if (status === "fulfilled" && !entry) model.delete(operation.id);
        await expectToEqualModel(repository, model);
      }
    }),
    { numRuns: 50 },
  ));
