import { openDatabaseAsync } from "expo-sqlite";
import { draftOf, isChanged } from "@/entities/episode/draft";
import { reasonFor } from "@/entities/errors/fault";
import { migrations } from "@/services/database/migrations";
import { bringUpToDate } from "@/services/database/upgrade";
import expected from "../fixtures/format-1.json";
import { noDatabase, PAGE_SIZE } from "../support/damage";
import { fixture } from "../support/fixtures";
import { dumpTables, inconsistenciesIn, select } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { historyOf, openRepository } from "../support/storage";

const FORMAT_1 = fixture("format-1.db");

async function editedFixture(sql) {
  disk.putFile(FORMAT_1);
  await (await openDatabaseAsync("journal.db")).execAsync(sql);
  return disk.shutDown();
}

const withSessionList = ({ session, ...episode }) => ({ ...episode, sessions: session ? [session] : [] });

// Every later release must pass this with both fixture files unchanged.
test("a format 1 database opens whole", async () => {
  disk.putFile(FORMAT_1);
  const { settings, triggers, episodes, drafts } = await openRepository();
  const findAll = async (source, page) => Promise.all((await source.list(page)).map(({ id }) => source.find(id)));

  expect(await settings.get()).toMatchObject(expected.settings);
  expect(await triggers.list()).toMatchObject(expected.triggers);
  expect(await findAll(episodes, { limit: 100 })).toMatchObject(expected.episodes.map(withSessionList));
  expect(await findAll(drafts)).toMatchObject(expected.drafts.map(withSessionList));
  expect(await episodes.list({ limit: 9, search: "OUTSIDE" })).toMatchObject([{ matches: ["outside"] }]);
  expect(select(disk.db, "SELECT * FROM sessions ORDER BY startedAt")).toMatchObject(expected.sessions);
  expect(inconsistenciesIn(disk.db)).toEqual([]);
});

test("a format 2 database opens whole", async () => {
  disk.putFile(fixture("format-2.db"));
  const repository = await openRepository();
  const { app: _app, format: _format, madeAt: _madeAt, ...held } = JSON.parse(fixture("copy-1.json"));
  expect(await historyOf(repository)).toMatchObject({
    ...held,
    strategies: [...held.strategies, { name: "Taking a break", isPreset: true }],
  });
  expect(await repository.drafts.find("format-2-draft")).toMatchObject({
    notes: "Half a thought",
    strategyName: "Time-o",
  });
  expect(inconsistenciesIn(disk.db)).toEqual([]);
});

test("a format 3 database opens whole", async () => {
  disk.putFile(fixture("format-3.db"));
  const repository = await openRepository();
  const { app: _app, format: _format, madeAt: _madeAt, ...held } = JSON.parse(fixture("copy-2.json"));
  expect(await historyOf(repository)).toMatchObject(held);
  expect(await repository.drafts.find("format-3-draft")).toMatchObject({
    reactionName: "Slam",
    sessions: [{ feelingAfter: 3 }],
  });
  expect((await repository.settings.get()).currentBreak.started.at).toBe(Date.parse("2027-01-06T17:40Z"));
});

test("an upgrade makes an own Taking a break the preset, keeps a technique's name, and searches by the new rules", async () => {
  disk.putFile(fixture("format-2.db"));
  await (
    await openDatabaseAsync("journal.db")
  ).execAsync(`UPDATE episodes SET notes = 'She didn’t call';
    INSERT INTO strategies VALUES ('own', 'taking a BREAK', 'taking a break', 0, 0, 7), ('same', 'Box breathing', 'box breathing', 0, 0, 8)`);
  disk.shutDown();
  const { strategies, episodes, drafts } = await openRepository();
  expect((await strategies.list()).slice(-2)).toMatchObject([
    { id: "own", name: "Taking a break", isPreset: true },
    { id: "same", name: "Box breathing" },
  ]);
  expect(await episodes.count({ search: "didnt" })).toBe(4);
  expect(await drafts.find("format-2-draft")).toMatchObject({ reactionIds: [], reactionName: "" });
});

test("a format 1 file keeps two names that are now the same, and its drafts can be saved", async () => {
  disk.putFile(
    await editedFixture(`INSERT INTO triggers VALUES ('upper', 'İş', 'i̇ş', 0, 0, 20), ('lower', 'iş', 'iş', 0, 0, 21);
      INSERT INTO episodeTriggers SELECT episodes.id, triggers.id FROM episodes, triggers WHERE sortOrder >= 20`),
  );
  const { triggers, signs, episodes, drafts, settings } = await openRepository();
  expect((await triggers.list()).slice(-2)).toMatchObject([{ name: "İş" }, { name: "iş" }]);
  expect((await episodes.find(expected.episodes[2].id)).triggerIds.sort()).toEqual(["lower", "upper"]);
  await expect(triggers.add("İŞ")).rejects.toThrow("already exists");
  expect([(await signs.list()).length, (await settings.get()).routines]).toEqual([8, { box: { isIntroKnown: true } }]);

  const draft = await drafts.find(expected.drafts[1].id);
  expect(
    isChanged(draft, {
      ...draftOf(await episodes.find(draft.id)),
      intensity: 6,
      notes: draft.notes,
      triggerIds: draft.triggerIds,
    }),
  ).toBe(false);
  await episodes.save(draft);
  expect((await episodes.find(draft.id)).notes).toBe(expected.drafts[1].notes);
});

test("an upgrade gives each note its episode's edit time, and marks a draft that a restore has overtaken", async () => {
  disk.putFile(await editedFixture("UPDATE episodes SET updatedAt = '2099-01-01T00:00:00.000Z'"));
  const { drafts } = await openRepository();
  expect(select(disk.db, "SELECT DISTINCT notes NOT NULL AS hasNote, notesEditedAt FROM episodes ORDER BY 1")).toEqual([
    { hasNote: 0, notesEditedAt: null },
    { hasNote: 1, notesEditedAt: "2099-01-01T00:00:00.000Z" },
  ]);
  const found = await Promise.all(expected.drafts.map(({ id }) => drafts.find(id)));
  expect(found.map(({ isOutdated }) => isOutdated)).toEqual([undefined, true]);
});

test("a new database and an upgraded one have the same schema", async () => {
  const schemaAfterOpening = async () => {
    await openRepository();
    const schema = select(disk.db, "SELECT name, sql FROM sqlite_master ORDER BY name");
    disk.wipe();
    return schema.map(({ name, sql }) => `${name} ${sql?.replace(/\s+/g, " ")}`);
  };
  const fresh = await schemaAfterOpening();
  disk.putFile(FORMAT_1);
  expect(await schemaAfterOpening()).toEqual(fresh);
});

test.each([
  ["no database", "damaged", noDatabase],
  ["cut in half", "damaged", () => FORMAT_1.subarray(0, FORMAT_1.length / 2)],
  ["cut inside its header", "damaged", () => FORMAT_1.subarray(0, 60)],
  ["cut inside its last page", "damaged", () => FORMAT_1.subarray(0, FORMAT_1.length - 200)],
  ["overwritten in the middle", "damaged", () => Buffer.from(FORMAT_1).fill(0xff, 7 * PAGE_SIZE, 8 * PAGE_SIZE)],
  ["some other app's", "damaged", () => editedFixture("DROP TABLE settings")],
  ["without its settings row", "damaged", () => editedFixture("DELETE FROM settings")],
  [
    "from a newer version",
    "newer",
    () => editedFixture(`UPDATE settings SET schemaVersion = ${migrations.length + 1}`),
  ],
])("a file that is %s is refused as %s, and left as it was", async (_, reason, makeFile) => {
  const bytes = await makeFile();
  disk.putFile(bytes);
  expect(await openRepository().catch(reasonFor)).toBe(reason);
  expect(disk.shutDown().equals(bytes)).toBe(true);
});

test("a read that fails once at launch is never called damage", async () => {
  const reasons = new Set();
  for (let index = 0; index < 4; index++) {
    disk.putFile(FORMAT_1);
    disk.failStatement(index);
    reasons.add(await openRepository().catch(reasonFor));
    disk.wipe();
  }
  expect(reasons).toEqual(new Set(["unreadable"]));
});

describe("a migration that fails at any statement leaves the file as it was, and a retry succeeds", () => {
  const LATER_MIGRATION = [
    "ALTER TABLE episodes ADD COLUMN place TEXT",
    "UPDATE episodes SET place = 'unknown'",
    "CREATE INDEX episodesByPlace ON episodes (place)",
  ];

  test.each([
    ["on first launch", Buffer.alloc(0), migrations],
    ["from format 1", FORMAT_1, migrations],
    ["on a later upgrade", FORMAT_1, [...migrations, LATER_MIGRATION]],
  ])("%s", async (_, bytes, steps) => {
    disk.putFile(bytes);
    let failures = 0;
    for (; ; failures++) {
      const db = await openDatabaseAsync("journal.db");
      disk.failStatement(failures);
      const [{ status }] = await Promise.allSettled([bringUpToDate(db, steps)]);
      if (status === "fulfilled") break;
      expect(disk.shutDown().equals(bytes)).toBe(true);
    }

    expect(failures).toBeGreaterThan(steps.at(-1).length);
    const { settings, episodes } = dumpTables(disk.db);
    expect(settings[0].schemaVersion).toBe(steps.length);
    expect(episodes).toHaveLength(bytes.length ? expected.episodes.length : 0);
  });
});
