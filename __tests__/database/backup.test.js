import * as fc from "fast-check";
import { parseBackup, refuseTooLarge } from "@/entities/backup/backupFile";
import { KINDS, TAG_KINDS, withTag } from "@/entities/episode/tag";
import { explainFailure } from "@/entities/errors/fault";
import { closeSession, newSession } from "@/entities/exercise/session";
import { techniques } from "@/entities/exercise/technique";
import { buildInsights } from "@/entities/insights/insights";
import { rangeOf } from "@/entities/insights/range";
import { DAY_MS } from "@/entities/time/moment";
import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import { dumpTables, inconsistenciesIn, insertEpisode } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { backUp, historyOf, restore, unwatched, withNames } from "../support/storage";
import { travelTo, ZONES } from "../support/timeZone";

const BACKUP_1 = fixture("copy-1.json").toString();

const contentsOf = async (repository) => withNames(await historyOf(repository));

const techniqueId = fc.constantFrom(...techniques.map(({ id }) => id));
const histories = fc.record({
  tags: fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.string({ unit: "grapheme", maxLength: 6 }))),
  archived: fc.array(fc.nat(20), { maxLength: 3 }),
  episodes: fc.array(
    fc.record({
      age: fc.nat(3000 * DAY_MS),
      offset: fc.constantFrom(-660, 0, 345, 840),
      intensity: fc.integer({ min: 1, max: 10 }),
      notes: fc.oneof(fc.string({ unit: "grapheme" }), fc.constant('\uFFFD "a"\r\n\\ \u2028')),
      techniques: fc.dictionary(techniqueId, fc.constantFrom("used", "helped")),
      tags: fc.array(fc.nat(20), { maxLength: 4 }),
      rating: fc.option(fc.integer({ min: 1, max: 10 })),
    }),
  ),
  zone: fc.constantFrom(...ZONES),
});

test("back up, erase, restore gives back the same history in any zone, and a second restore adds nothing", () =>
  fc.assert(
    fc.asyncProperty(histories, async ({ tags, archived, episodes, zone }) => {
      disk.wipe();
      const repository = await openMemoryRepository();
      for (const [kind, name] of tags) await repository[kind].add(name).catch(explainFailure);
      const lists = await repository.listTags();
      const all = KINDS.flatMap((kind) => lists[kind].map(({ id }) => [kind, id])).reverse();
      for (const [kind, id] of archived.map((index) => all[index % all.length]))
        await repository[kind].setArchived(id, true);
      for (const [index, { age, offset, tags: chosen, rating, ...fields }] of episodes.entries()) {
        const at = Date.now() - age;
        const session = rating && {
          ...closeSession(newSession(`s${index}`, "box", at), true, at + 9),
          feelingAfter: rating,
        };
        const episode = anEpisode({
          ...fields,
          id: `e${index}`,
          moment: { at, offset },
          sessions: session ? [session] : [],
        });
        for (const pick of chosen) Object.assign(episode, withTag(episode, ...all[pick % all.length]));
        await repository.episodes.save(episode);
      }

      const [before, text] = [await contentsOf(repository), await backUp(repository)];
      await repository.eraseAll();
      travelTo(zone);
      await restore(repository, text);
      expect(await contentsOf(repository)).toEqual(before);
      const once = dumpTables(disk.db);
      await restore(repository, text);
      expect([dumpTables(disk.db), inconsistenciesIn(disk.db)]).toEqual([once, []]);
    }),
    { numRuns: 40 },
  ));

// Every later release must pass this with the fixture unchanged.
test.each([
  ["as saved", BACKUP_1],
  ["with a byte-order mark and Windows line ends", `\uFEFF${BACKUP_1.replaceAll("\n", "\r\n")}`],
  ["with +00:00 for Z", BACKUP_1.replaceAll('Z"', '+00:00"')],
  [
    "with times in another zone and whole seconds",
    BACKUP_1.replace("2026-10-25T01:30:00.000Z", "2026-10-25T03:30:00+02:00"),
  ],
  ["laid out afresh", JSON.stringify(JSON.parse(BACKUP_1), null, 2)],
])("a format 1 backup is restored whole, %s", async (_, text) => {
  const repository = await openMemoryRepository();
  await restore(repository, text);
  const { app: _app, format: _format, madeAt: _madeAt, ...held } = JSON.parse(BACKUP_1);
  const episodes = held.episodes.map((episode) => ({
    ...episode,
    earlierSessionIds: [],
    reactionIds: [],
    notesEditedAt: episode.notes && episode.updatedAt,
  }));
  expect(await contentsOf(repository)).toMatchObject(
    withNames({
      ...held,
      episodes,
      strategies: [{ name: "Taking a break" }, ...held.strategies],
      reactions: TAG_KINDS.reactions.presets.map((name) => ({ name })),
    }),
  );
  expect(await repository.episodes.count({ search: "outside" })).toBe(1);
});

test("a format 2 backup is restored whole", async () => {
  const repository = await openMemoryRepository();
  await restore(repository, fixture("copy-2.json").toString());
  const { settings, sessions, episodes, reactions } = withNames(JSON.parse(fixture("copy-2.json")));
  expect(await contentsOf(repository)).toMatchObject({ settings, sessions, episodes, reactions });
});

test("a restore merges: the newer edit wins, equal names become one, and nothing is deleted", async () => {
  const repository = await openMemoryRepository();
  const [first, second] = JSON.parse(BACKUP_1).episodes;
  await repository.triggers.add("  queues 🛒");
  await repository.settings.update({ theme: "light" });
  insertEpisode(disk.db, { id: first.id, at: 0, notes: "Older edit" });
  insertEpisode(disk.db, { id: second.id, at: Date.UTC(2099, 0), notes: "Newer edit" });
  insertEpisode(disk.db, { id: "own", at: Date.UTC(2001, 0), notes: "Only here" });
  const { counts } = await restore(repository, BACKUP_1);
  expect(counts).toMatchObject({ addedEpisodes: 2, updatedEpisodes: 1, addedSessions: 3, addedTags: 3 });
  expect((await repository.episodes.find(first.id)).intensity).toBe(first.intensity);
  // In format 1 a missing note has no edit time, so it replaces none.
  const notesOf = async (id) => (await repository.episodes.find(id)).notes;
  expect(await Promise.all([first.id, second.id, "own"].map(notesOf))).toEqual([
    "Older edit",
    "Newer edit",
    "Only here",
  ]);
  expect((await repository.triggers.list()).slice(6).map(({ name }) => name)).toEqual(["queues 🛒", "École"]);
  expect((await repository.settings.get()).theme).toBe("light");

  // The episode from 2001 is past the form's ten years, and still makes the trip.
  const text = await backUp(repository);
  await repository.eraseAll();
  await restore(repository, text);
  expect(await notesOf("own")).toBe("Only here");
});

test("a tag that was deleted comes back to its episodes", async () => {
  const repository = await openMemoryRepository();
  await restore(repository, BACKUP_1);
  const before = await contentsOf(repository);
  await repository.strategies.remove((await repository.strategies.list()).at(-1).id);
  await restore(repository, BACKUP_1);
  expect(await contentsOf(repository)).toEqual(before);
});

test("two names that become one stay on the form if either was", async () => {
  const repository = await openMemoryRepository();
  await restore(
    repository,
    edited((copy) => copy.triggers.push({ id: "twin", name: "ÉCOLE", isPreset: false, archived: false })),
  );
  expect((await repository.triggers.list()).at(-1)).toMatchObject({ name: "École", archived: false });
});

test("an episode dated 1900 restores, and All time counts it on its own weekday", async () => {
  const repository = await openMemoryRepository();
  await restore(
    repository,
    edited((copy) => (copy.episodes = [{ ...copy.episodes[0], occurredAt: "1900-01-03T19:00:00.000Z" }])),
  );
  const range = rangeOf("all", "2027-01-06");
  const { weeks, when } = buildInsights(await repository.tally(range), range);
  expect([weeks[0], when[2]]).toMatchObject([{ start: "1900-01-01", count: 1 }, [0, 0, 0, 1]]);
});

const edited = (change) => {
  const copy = JSON.parse(BACKUP_1);
  change(copy);
  return JSON.stringify(copy);
};

test.each([
  ["", "This file is empty."],
  [BACKUP_1.slice(0, 900), "cut off"],
  ["Dear diary", "sage-copy-"],
  ['{"exportDate":"2026-01-01","data":{}}', "sage-copy-"],
  ['\uFEFF"Date","Time"\r\n"2027-01-05","22:40"', "Look for a file named like sage-copy-"],
  ["%PDF-1.4 \uFFFD", "Look for a file named like sage-copy-"],
  [
    edited((copy) => (copy.episodes[2].occurredAt = "0001-01-01T00:00:00Z")),
    "episode 3: occurredAt: is not between 1900 and 2199",
  ],
  ["null", "sage-copy-"],
  [edited((copy) => (copy.format = 99)), "newer version"],
  [edited((copy) => (copy.format = "one")), "format is not known"],
  [BACKUP_1.replace("É", "\uFFFD"), "no longer in UTF-8"],
  [edited((copy) => delete copy.sessions), "sessions: is not a list"],
  [edited((copy) => (copy.episodes[1].intensity = 11)), "episode 2: intensity"],
  [edited((copy) => (copy.episodes[0].occurredAt = "2026-02-30T10:00:00.000Z")), "occurredAt: is not a date"],
  [edited((copy) => (copy.episodes[0].notes = "x".repeat(2001))), "notes: are too long"],
  [edited((copy) => copy.episodes.push(copy.episodes[0])), "id is used twice"],
  [edited((copy) => (copy.episodes[0].triggerIds = ["nobody"])), "one of the triggers that is not in the file"],
  [edited((copy) => (copy.triggers[6].name = " ")), "trigger 7: name"],
])("bad file %# is refused with its cause", async (text, cause) => {
  expect(await parseBackup(text, unwatched).catch(explainFailure)).toContain(cause);
});

test("a file over 200 MB is refused by its size", () => {
  expect(() => refuseTooLarge(200_000_001)).toThrow("over the limit of 200 MB");
  expect(() => refuseTooLarge(200_000_000)).not.toThrow();
});

test("a restore that fails at any statement changes nothing", async () => {
  const repository = await openMemoryRepository();
  const before = dumpTables(disk.db);
  let failures = 0;
  for (; ; failures++) {
    disk.failStatement(failures);
    const [{ status }] = await Promise.allSettled([restore(repository, BACKUP_1)]);
    if (status === "fulfilled") break;
    expect(dumpTables(disk.db)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(20);
});
