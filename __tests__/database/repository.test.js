import * as fc from "fast-check";
import { KINDS, TAG_KINDS, withTag } from "@/entities/episode/tag";
import { explainFailure } from "@/entities/errors/fault";
import { newSession } from "@/entities/exercise/session";
import { DAY_MS, momentAt } from "@/entities/time/moment";
import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode, triggerIdsByName } from "../support/episodes";
import { dumpTables, insertTag, select } from "../support/rows";
import { disk } from "../support/sqliteNative";

let repository;
let ids;

beforeEach(async () => {
  repository = await openMemoryRepository();
  ids = await triggerIdsByName(repository);
});

const listedIds = async (page) => (await repository.episodes.list({ limit: 100, ...page })).map((row) => row.id);

test("a new database has the six presets and safe defaults", async () => {
  expect(Object.keys(ids)).toEqual(["Work", "Family", "Traffic", "Money", "Health", "Relationships"]);
  expect(await repository.settings.get()).toEqual({
    hapticsEnabled: true,
    theme: "system",
    sound: "off",
    noHolds: false,
    routines: {},
    lastCopyAt: null,
    plan: null,
    planEditedAt: null,
    planDraft: null,
    currentBreak: null,
    disclaimerAcknowledged: false,
  });
});

test("the in-memory version throws on write when set to, and works again after", async () => {
  await repository.setShouldFailWrites(true);
  expect(await repository.episodes.save(anEpisode()).catch(explainFailure)).toBe("Couldn't save. Please try again.");
  expect(await listedIds()).toEqual([]);
  await repository.setShouldFailWrites(false);
  await repository.episodes.save(anEpisode());
  expect(await listedIds()).toEqual(["episode"]);
});

describe("episodes", () => {
  test.each([
    [{ intensity: null }, "Choose how angry"],
    ...[0, 11, 5.5, "7", NaN].map((intensity) => [{ intensity }, "Intensity must be a whole number from 1 to 10"]),
    [{ timing: "later" }, "Timing must be"],
    [{ moment: momentAt(Date.now() + DAY_MS) }, "in the future"],
    [{ moment: momentAt(0) }, "more than ten years ago"],
    [{ moment: { at: NaN, offset: 0 } }, "complete date and time"],
    [{ techniques: { yelling: "used" } }, "technique does not exist"],
    [{ notes: "x".repeat(2001) }, "1 character over the limit of 2,000"],
    [{ sessions: [{ ...newSession("s", "box", 0), feelingAfter: 11 }] }, "feeling must be from 1 to 10"],
  ])("refusal %# names its cause", async (fields, cause) => {
    expect(await repository.episodes.save(anEpisode(fields)).catch(explainFailure)).toContain(cause);
    expect(await listedIds()).toEqual([]);
  });

  test("notes come back exactly as typed", () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: "grapheme" }), async (notes) => {
        fc.pre(notes.trim() !== "");
        await repository.episodes.save(anEpisode({ notes }));
        expect((await repository.episodes.find("episode")).notes).toBe(notes);
      }),
      {
        examples: [
          ["'); DROP TABLE episodes;--"],
          ['<b>"x"</b> **y** ?1 $a'],
          ["\u202Bשלום\u202C\r\n\n مرحبا "],
          ["👨‍👩‍👧 e\u0301"],
        ],
      },
    ));

  test("a note of only white space is no note", async () => {
    await repository.episodes.save(anEpisode({ notes: " \n\t\u00A0" }));
    expect(select(disk.db, "SELECT notes FROM episodes")).toEqual([{ notes: null }]);
  });

  test("of two logs for the same time, the later one comes first", async () => {
    const moment = momentAt(Date.now() - DAY_MS);
    const clock = jest.spyOn(Date, "now");
    for (const [index, id] of ["b", "c", "a"].entries()) {
      clock.mockReturnValue(moment.at + index);
      await repository.episodes.save(anEpisode({ id, moment }));
    }
    clock.mockRestore();
    expect(await listedIds()).toEqual(["a", "c", "b"]);
  });

  test("deleting an episode deletes its exercises, and no other", async () => {
    await repository.sessions.save(newSession("other", "box", 0));
    await repository.episodes.save(
      anEpisode({
        sessions: [newSession("earlier", "pmr", 0), newSession("last", "box", 9)],
        techniques: { pmr: "used", box: "used" },
      }),
    );
    await repository.episodes.remove("episode");
    expect(select(disk.db, "SELECT id FROM sessions")).toEqual([{ id: "other" }]);
  });

  test("a pasted NUL does not cut the notes short", async () => {
    await repository.episodes.save(anEpisode({ notes: "before\0after" }));
    expect((await repository.episodes.find("episode")).notes).toBe("beforeafter");
  });

  test("overlapping saves of one episode give one episode", async () => {
    const episode = anEpisode({ triggerIds: [ids.Work], techniques: { box: "helped" } });
    await Promise.all([1, 2, 3].map(() => repository.episodes.save(episode)));
    const { episodes, episodeTriggers, episodeTechniques } = dumpTables(disk.db);
    expect([episodes, episodeTriggers, episodeTechniques].map((rows) => rows.length)).toEqual([1, 1, 1]);
  });

  test("a save stores a session that never was, and passes over a deleted trigger", async () => {
    const gone = await repository.triggers.add("Gone");
    await repository.triggers.remove(gone);
    const session = newSession("session", "box", Date.now());
    await repository.episodes.save(
      anEpisode({ sessions: [session], techniques: { box: "used" }, triggerIds: [gone, ids.Work] }),
    );
    expect(await repository.episodes.find("episode")).toMatchObject({ sessions: [session], triggerIds: [ids.Work] });
  });

  test("an edit keeps when it was logged, and works with the clock set back", async () => {
    const episode = anEpisode();
    await repository.episodes.save(episode);
    const [before] = dumpTables(disk.db).episodes;
    const clock = jest.spyOn(Date, "now").mockReturnValue(episode.moment.at - DAY_MS);
    await repository.episodes.save({ ...episode, intensity: 3 });
    clock.mockRestore();
    const updatedAt = new Date(Date.parse(before.updatedAt) + 1).toISOString();
    expect(dumpTables(disk.db).episodes).toEqual([{ ...before, intensity: 3, updatedAt }]);
  });

  test("the first trigger is the first by sort order", async () => {
    await repository.episodes.save(anEpisode({ triggerIds: [ids.Health, ids.Family, ids.Money] }));
    expect(await repository.episodes.list({ limit: 1 })).toMatchObject([{ triggers: ["Family", "Money", "Health"] }]);
  });

  test("under a filter, a row names the trigger that matched first", async () => {
    await repository.episodes.save(anEpisode({ triggerIds: [ids.Work, ids.Traffic], notes: "Private" }));
    await repository.episodes.save(anEpisode({ id: "other", triggerIds: [ids.Family] }));
    expect(await repository.episodes.list({ limit: 9, triggerIds: [ids.Traffic, ids.Money] })).toMatchObject([
      { triggers: ["Traffic", "Work"], hasNote: true, matches: [] },
    ]);
    expect(await repository.episodes.count({ triggerIds: [ids.Traffic, ids.Family] })).toBe(2);
  });

  test("filters combine, and pages neither repeat nor skip episodes at the same instant", async () => {
    const moment = momentAt(Date.now());
    for (let index = 0; index < 10; index++) {
      const triggerIds = index % 2 ? [ids.Work] : [];
      await repository.episodes.save(anEpisode({ id: `e${index}`, moment, intensity: index + 1, triggerIds }));
    }
    expect(await listedIds({ triggerIds: [ids.Work], minIntensity: 4, maxIntensity: 8 })).toEqual(["e7", "e5", "e3"]);
    expect(await listedIds({ limit: 4 })).toEqual(["e9", "e8", "e7", "e6"]);
    expect((await listedIds({ limit: 20 })).slice(4)).toEqual(["e5", "e4", "e3", "e2", "e1", "e0"]);
  });

  test("saving or deleting an episode removes its draft, and leaves no links", async () => {
    const episode = anEpisode({ triggerIds: [ids.Work], techniques: { box: "used" } });
    await repository.drafts.save(episode);
    await repository.episodes.save(episode);
    expect(await repository.drafts.list()).toEqual([]);
    await repository.drafts.save(episode);
    await repository.episodes.remove(episode.id);
    expect(dumpTables(disk.db)).toMatchObject({ episodes: [], episodeTriggers: [], episodeTechniques: [], drafts: [] });
  });
});

describe("triggers", () => {
  test.each([
    ["work ", "“Work” already exists."],
    ["  ", "Type a name for the trigger."],
    ["x".repeat(31), "That name is 1 character over the limit of 30."],
  ])("adding or renaming to %j is refused", async (name, message) => {
    const id = await repository.triggers.add("Mine");
    await expect(repository.triggers.add(name)).rejects.toThrow(message);
    await expect(repository.triggers.rename(id, name)).rejects.toThrow(message);
  });

  test.each(["malformed mail", "file is not a database", "disk is full"])(
    "a duplicate of %j is no storage fault",
    async (name) => {
      await repository.triggers.add(name);
      const id = await repository.triggers.add("Mine");
      expect(await repository.triggers.rename(id, name).catch(explainFailure)).toBe(`“${name}” already exists.`);
      await repository.triggers.rename(id, "Still writable");
    },
  );

  test("a trigger can be renamed to another spelling of its own name", async () => {
    await repository.triggers.rename(await repository.triggers.add("queues"), " Queues ");
    expect((await repository.triggers.list()).at(-1).name).toBe("Queues");
  });

  test("a preset can be archived, but not renamed or deleted", async () => {
    await expect(repository.triggers.rename(ids.Work, "Job")).rejects.toThrow("is a preset");
    await expect(repository.triggers.remove(ids.Work)).rejects.toThrow("is a preset");
    await repository.triggers.setArchived(ids.Work, true);
    expect((await repository.triggers.list())[0]).toMatchObject({ name: "Work", archived: true });
  });
});

describe.each(KINDS)("%s", (kind) => {
  test("names are unique within the kind, and only there", async () => {
    for (const other of KINDS) await repository[other].add("İş");
    await expect(repository[kind].add("iş")).rejects.toThrow("“İş” already exists.");
  });

  test("deleting one in use counts episodes and drafts, removes its links, and keeps the episodes", async () => {
    const id = await repository[kind].add("Queues");
    const chosen = withTag(anEpisode(), kind, id);
    await repository.episodes.save(anEpisode(chosen));
    await repository.drafts.save(anEpisode({ ...chosen, id: "draft" }));
    expect(await repository.episodes.find("episode")).toMatchObject(chosen);
    expect(await repository[kind].countUses(id)).toEqual({ episodes: 1, drafts: 1 });
    await repository[kind].remove(id);
    await repository.episodes.save(await repository.drafts.find("draft"));
    expect((await listedIds()).sort()).toEqual(["draft", "episode"]);
    expect(JSON.stringify(dumpTables(disk.db))).not.toContain(id);
  });
});

test("erasing restores the presets and keeps the settings", async () => {
  const settings = await repository.settings.update({
    theme: "dark",
    hapticsEnabled: false,
    disclaimerAcknowledged: true,
  });
  await repository.triggers.setArchived(ids.Work, true);
  const triggerIds = [await repository.triggers.add("Queues")];
  await repository.episodes.save(
    anEpisode({ triggerIds, sessions: [newSession("s", "box", 0)], techniques: { box: "used" } }),
  );
  await repository.drafts.save(anEpisode({ id: "draft" }));
  for (const kind of KINDS) await repository[kind].add("Mine");
  await repository.eraseAll();

  const { settings: _kept, ...tables } = dumpTables(disk.db);
  for (const [table, rows] of Object.entries(tables)) {
    expect(rows).toMatchObject(TAG_KINDS[table]?.presets.map((name) => ({ name, archived: 0, isPreset: 1 })) ?? []);
  }
  expect(await repository.settings.get()).toEqual(settings);
});

test("a reader hears only of its own topics, and only of writes that succeeded", async () => {
  const onChange = jest.fn();
  repository.subscribe(["episodes"], onChange);
  await repository.drafts.save(anEpisode());
  await repository.episodes.save(anEpisode({ intensity: 0 })).catch(() => {});
  expect(onChange).not.toHaveBeenCalled();
  await repository.episodes.save(anEpisode());
  expect(onChange).toHaveBeenCalledTimes(1);
});

test.each([
  "UPDATE episodes SET intensity = 11",
  "UPDATE episodes SET timing = 'later'",
  "UPDATE episodes SET occurredAt = 'yesterday'",
  "UPDATE episodes SET notes = hex(zeroblob(1001))",
  "UPDATE episodes SET exerciseSessionId = 'nobody'",
  "UPDATE triggers SET name = ''",
  "UPDATE triggers SET nameKey = 'same'",
  "INSERT INTO episodeTriggers VALUES ('episode', 'nothing')",
  "INSERT INTO settings (id, schemaVersion) VALUES (2, 1)",
])("the schema itself refuses: %s", async (sql) => {
  await repository.episodes.save(anEpisode());
  expect(() => disk.db.run(sql)).toThrow(/constraint failed/);
});

test("a strategy cannot be given a technique's name, but one that has it keeps it", async () => {
  const { strategies } = repository;
  await expect(strategies.add("box breathing ")).rejects.toThrow("“Box breathing” already exists.");
  await expect(strategies.rename(await strategies.add("Walk"), "Countdown")).rejects.toThrow("already exists");
  insertTag(disk.db, "strategies", { id: "old", name: "Reframing" });
  await strategies.rename("old", "Reframing");
  expect(await strategies.list()).toContainEqual(expect.objectContaining({ id: "old", name: "Reframing" }));
});
