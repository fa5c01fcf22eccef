import * as fc from "fast-check";
import { explainFailure } from "@/entities/errors/fault";
import { PAGE_SIZE, rootPagesIn, withoutPages } from "../support/damage";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import { dumpTables, inconsistenciesIn, select } from "../support/rows";
import { fillHistory } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";
import { backUp, historyOf, openRepository, repairFile, restore, withNames } from "../support/storage";

const DAMAGED_INDEX = fixture("101-logs-damaged-index.db");
const BEYOND_REPAIR = /^Repair can't help.*restore it instead/;

test("a damaged index costs nothing", async () => {
  disk.putFile(DAMAGED_INDEX);
  expect(await repairFile()).toEqual({ episodeCount: 101, lost: [] });
  const { episodes } = await openRepository();
  expect(await episodes.list({ limit: 200 })).toHaveLength(101);
  expect(select(disk.db, "SELECT 1 FROM noteKeys")).toEqual(
    select(disk.db, "SELECT 1 FROM episodes WHERE notes NOT NULL"),
  );
});

test("a backup gives back every detail that the repair of a file that was cut short lost", async () => {
  disk.putFile(DAMAGED_INDEX);
  await repairFile();
  const whole = await openRepository();
  const [before, backup] = [withNames(await historyOf(whole)), await backUp(whole)];
  disk.wipe();

  disk.putFile(DAMAGED_INDEX.subarray(0, 34 * PAGE_SIZE));
  expect((await repairFile()).lost).not.toEqual([]);
  const repaired = await openRepository();
  await restore(repaired, backup);
  expect(withNames(await historyOf(repaired))).toEqual(before);
});

test.each(["TABLE drafts", "TABLE settings", "TABLE sessions", "INDEX episodesInOrder"])(
  "a garbled CREATE %s costs no episode",
  async (name) => {
    const bytes = Buffer.from(fixture("50-logs.db"));
    bytes[bytes.indexOf(`CREATE ${name}`) + 8] ^= 1;
    disk.putFile(bytes);
    expect(await repairFile()).toMatchObject({ episodeCount: 50 });
  },
);

test.each([
  ["a link's episode id", 163793, 0x58],
  ["another link's episode id", 163024, 0x58],
  ["a page's count of links", 159748, 5],
])("with %s garbled, Repair keeps every episode and says that details are lost", async (_, at, byte) => {
  disk.putFile(Buffer.from(DAMAGED_INDEX).fill(byte, at, at + 1));
  expect(await repairFile()).toEqual({ episodeCount: 101, lost: [expect.stringMatching(/episode details?$/)] });
});

async function loseRootsOf(names) {
  await openRepository();
  fillHistory(disk.db, { count: 20 });
  const roots = { ...rootPagesIn(disk.db), schema: 0 };
  const damaged = withoutPages(
    disk.shutDown(),
    names.map((name) => roots[name]),
  );
  disk.putFile(damaged);
  return damaged;
}

test.each([
  [["drafts"], []],
  [["noteKeys"], []],
  [["episodeSigns"], []],
  [["episodeTriggers"], []],
  [["drafts", "sqlite_autoindex_drafts_1"], ["an unknown number of drafts"]],
  [["episodeTriggers", "episodeTriggersByTrigger"], ["triggers logged with 20 episodes"]],
  [["episodeTechniques"], ["techniques logged with 20 episodes"]],
  [["sessions"], [expect.stringMatching(/^\d+ exercises$/)]],
  [["triggers"], ["9 triggers", expect.stringMatching(/^triggers logged with \d+ episodes$/)]],
  [["settings"], ["your plan and your settings, including “Skip breath holds”"]],
])("with the first page of %j zeroed, the loss is told as %j", async (names, lost) => {
  await loseRootsOf(names);
  expect(await repairFile()).toEqual({ episodeCount: 20, lost });
});

test.each(["episodes", "schema"])("with the root of the %s gone, the file is left alone for a backup", async (name) => {
  const damaged = await loseRootsOf([name]);
  expect(await repairFile().catch(explainFailure)).toMatch(BEYOND_REPAIR);
  expect(disk.shutDown().equals(damaged)).toBe(true);
});

test("whichever pages are lost, what comes back is true and usable, and every loss is owned up to", async () => {
  await (await openRepository()).drafts.save(anEpisode({ notes: "A draft" }));
  fillHistory(disk.db, { count: 150 });
  const { settings: _settings, noteKeys: _keys, ...original } = dumpTables(disk.db);
  const sound = disk.shutDown();
  const pages = fc.integer({ min: 1, max: sound.length / PAGE_SIZE - 1 });
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(pages, { minLength: 1, maxLength: 3 }), async (lostPages) => {
      disk.wipe();
      disk.putFile(withoutPages(sound, lostPages, 0xff));
      const outcome = await repairFile().catch(explainFailure);
      if (typeof outcome === "string") return expect(outcome).toMatch(BEYOND_REPAIR);

      const repository = await openRepository();
      const { settings: _kept, noteKeys: _rebuilt, ...repaired } = dumpTables(disk.db);
      const missing = original.episodes.length - repaired.episodes.length;
      expect(inconsistenciesIn(disk.db)).toEqual([]);
      expect(original.episodes).toEqual(expect.arrayContaining(repaired.episodes));
      expect(outcome.episodeCount).toBe(repaired.episodes.length);
      if (missing > 0) expect(outcome.lost[0]).toMatch(new RegExp(`^(${missing}|an unknown number of) episodes?`));
      if (outcome.lost.length === 0) expect(repaired).toEqual(original);
      // A page holds fewer than twenty episodes.
      expect(missing).toBeLessThanOrEqual(20 * lostPages.length);
      expect((await repository.triggers.list()).length).toBeGreaterThanOrEqual(6);
      await repository.episodes.save(anEpisode());
      outcomes.add(outcome.lost.length === 0);
    }),
    { numRuns: 25 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
