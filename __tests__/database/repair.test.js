import * as fc from "fast-check";
import { explainFailure } from "@/entities/fault";
import { repairFile } from "@/services/database/repair";
import { openRepository } from "@/services/database/repository";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import { dumpTables, inconsistenciesIn, select } from "../support/rows";
import { fillHistory } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";

const PAGE_SIZE = 4096;
const DAMAGED_INDEX = fixture("101-logs-damaged-index.db");
const accept = () => true;

test("a damaged index costs nothing", async () => {
  disk.putFile(DAMAGED_INDEX);
  expect(await repairFile(accept)).toEqual({ recovered: 101, lost: 0, isWhole: true });
  const { episodes } = await openRepository();
  expect(await episodes.list({ limit: 200 })).toHaveLength(101);
  expect(select(disk.db, "SELECT 1 FROM noteKeys")).toEqual(
    select(disk.db, "SELECT 1 FROM episodes WHERE notes NOT NULL"),
  );
});

test("a repair that is declined, or that fails at any statement, leaves the file as it was", async () => {
  disk.putFile(DAMAGED_INDEX);
  expect(await repairFile(() => false)).toBeNull();
  let failures = 0;
  for (; ; failures++) {
    expect(disk.shutDown().equals(DAMAGED_INDEX)).toBe(true);
    const didFail = disk.failStatement(failures);
    const outcome = await repairFile(accept).catch(() => null);
    if (!didFail()) break;
    // A read that may pass is never counted as a loss.
    expect(outcome).toBeNull();
  }
  expect(failures).toBeGreaterThan(30);
});

test.each(["TABLE drafts", "TABLE settings", "TABLE sessions", "INDEX episodesInOrder"])(
  "a garbled CREATE %s costs no log",
  async (name) => {
    const bytes = Buffer.from(fixture("50-logs.db"));
    bytes[bytes.indexOf(`CREATE ${name}`) + 8] ^= 1;
    disk.putFile(bytes);
    expect(await repairFile(accept)).toMatchObject({ recovered: 50, lost: 0 });
  },
);

test("a file that is no database is refused by name", async () => {
  disk.putFile(Buffer.from("Dear diary ".repeat(900)));
  expect(await repairFile(accept).catch(explainFailure)).toMatch(/^Nothing in the file could be recovered/);
});

test("whichever pages are lost, what comes back is true and usable, and every loss is owned up to", async () => {
  await (await openRepository()).drafts.save(anEpisode({ notes: "A draft" }));
  fillHistory(disk.db, { count: 150 });
  const { settings: _settings, noteKeys: _keys, ...original } = dumpTables(disk.db);
  const schemaPages = select(disk.db, "SELECT min(rootpage) - 1 AS count FROM sqlite_master WHERE rootpage > 0");
  const sound = disk.shutDown();
  const pages = fc.integer({ min: schemaPages[0].count, max: sound.length / PAGE_SIZE - 1 });
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(pages, { minLength: 1, maxLength: 3 }), async (lostPages) => {
      disk.wipe();
      const bytes = Buffer.from(sound);
      for (const page of lostPages) bytes.fill(0xff, page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
      disk.putFile(bytes);
      const outcome = await repairFile(accept).catch(explainFailure);
      // The list of tables runs over more than one page.
      if (typeof outcome === "string") return expect(outcome).toMatch(/^Nothing in the file/);

      const repository = await openRepository();
      const { settings: _kept, noteKeys: _rebuilt, ...repaired } = dumpTables(disk.db);
      const missing = original.episodes.length - repaired.episodes.length;
      expect(inconsistenciesIn(disk.db)).toEqual([]);
      expect(original.episodes).toEqual(expect.arrayContaining(repaired.episodes));
      expect([outcome.recovered, [0, missing].includes(outcome.lost)]).toEqual([repaired.episodes.length, true]);
      if (outcome.isWhole) expect(repaired).toEqual(original);
      // A page of episodes holds fewer than twenty, unless it is the one that leads to all the others.
      expect(missing <= 20 * lostPages.length || repaired.episodes.length === 0).toBe(true);
      expect((await repository.triggers.list()).length).toBeGreaterThanOrEqual(6);
      await repository.episodes.save(anEpisode());
      outcomes.add(outcome.isWhole);
    }),
    { numRuns: 25 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
