// Two phones go through everything that a person in trouble might do, in any order.
import * as fc from "fast-check";
import { isDeepStrictEqual } from "node:util";
import { describeMerge } from "@/entities/backup/describeMerge";
import { LINKS } from "@/entities/backup/links";
import { byId } from "@/entities/list";
import { KINDS, linkedIds, nameKey, withTag } from "@/entities/episode/tag";
import { Refusal } from "@/entities/errors/refusal";
import { closeSession, newSession } from "@/entities/exercise/session";
import { PAGE_SIZE, rootPagesIn, withoutPages } from "../support/damage";
import { anEpisode } from "../support/episodes";
import { dumpTables, inconsistenciesIn } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { backUp, historyOf, openRepository, repairFile, restore } from "../support/storage";

const pickFrom = (items, pick) => items[pick % items.length];

// A name that is taken, or a file that is beyond repair, changes nothing, and the story goes on.
function allowRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

async function withNamedTag(repository, episode, { kind, name }) {
  const present = (await repository[kind].list()).find((tag) => nameKey(tag.name) === nameKey(name));
  return { ...episode, ...withTag(episode, kind, present?.id ?? (await repository[kind].add(name))) };
}

const onEpisode = (change) => async (repository, step, phone) => {
  const row = pickFrom(await repository.episodes.list({ limit: 99 }), step.pick);
  if (!row) return;
  phone.editedSinceBackup.add(row.id);
  await change(repository, await repository.episodes.find(row.id), step);
};

const onOwnTag = (change) => async (repository, step) => {
  const tag = pickFrom(
    (await repository[step.kind].list()).filter(({ isPreset }) => !isPreset),
    step.pick,
  );
  if (tag) await change(repository[step.kind], tag.id, step).catch(allowRefusal);
};

// Worked out from the histories alone, and not by the code that makes the plan.
function changesBetween(before, after) {
  const pairsIn = (list) => after[list].map((record) => [byId(before[list]).get(record.id), record]);
  const count = (lists, isCounted) => lists.flatMap(pairsIn).filter((pair) => isCounted(...pair)).length;
  const isUpdated = (old, record) => old && !isDeepStrictEqual(old, record);
  return {
    addedEpisodes: count(["episodes"], (old) => !old),
    updatedEpisodes: count(["episodes"], isUpdated),
    replacedNotes: count(["episodes"], (old, { notes }) => old?.notes && old.notes !== notes),
    addedSessions: count(["sessions"], (old) => !old),
    updatedSessions: count(["sessions"], isUpdated),
    addedTags: count(KINDS, (old) => !old),
    renamedTags: count(KINDS, (old, { name }) => old && old.name !== name),
    archivedTags: count(KINDS, (old, { archived }) => old && old.archived !== archived),
  };
}

const seen = new Set();

async function restoreAndCheck(repository, text, phone) {
  const before = await historyOf(repository);
  const plan = await restore(repository, text);
  const after = await historyOf(repository);
  expect(plan.counts).toEqual(changesBetween(before, after));
  for (const list of [...KINDS, "sessions", "episodes"]) {
    expect([...byId(after[list]).keys()]).toEqual(expect.arrayContaining([...byId(before[list]).keys()]));
  }
  for (const kind of KINDS) {
    expect(new Set(plan.tags[kind].ids.values()).size).toBe(plan.backup[kind].length);
    expect(new Set(after[kind].map(({ name }) => nameKey(name))).size).toBe(after[kind].length);
  }

  const once = dumpTables(disk.db);
  expect(describeMerge(await restore(repository, text))).toBe("");
  expect([dumpTables(disk.db), inconsistenciesIn(disk.db)]).toEqual([once, []]);

  for (const [name, count] of Object.entries(plan.counts)) if (count > 0) seen.add(name);
  if (text !== phone.lastBackup) plan.episodes.forEach(({ id }) => phone.editedSinceBackup.add(id));
  return { backup: plan.backup, after };
}

function expectToHoldAllOf(episode, { backup, after }) {
  const restored = byId(after.episodes).get(episode.id);
  const linkFields = Object.fromEntries(LINKS.map(({ field }) => [field, expect.anything()]));
  expect(restored).toEqual({ ...episode, ...linkFields });
  for (const link of LINKS) {
    const keyIn = (history, id) => nameKey(byId(history[link.list] ?? []).get(id)?.name ?? id);
    for (const id of linkedIds(episode, link)) {
      const match = linkedIds(restored, link).find(
        (other) => other === id || keyIn(after, other) === keyIn(backup, id),
      );
      expect([match !== undefined, restored[link.field][match]]).toEqual([true, episode[link.field][id]]);
    }
  }
}

const ACTIONS = {
  async add(repository, step) {
    const id = `episode-${Date.now()}`;
    const sessions = ["pmr", "box"]
      .slice(step.pick % 3)
      .map((name) => closeSession(newSession(`${id}-${name}`, name, Date.now()), true, Date.now()));
    const episode = anEpisode({ id, notes: step.notes, sessions, techniques: { box: "helped", pmr: "used" } });
    await repository.episodes.save(await withNamedTag(repository, episode, step));
  },
  edit: onEpisode(async (repository, episode, step) =>
    repository.episodes.save(await withNamedTag(repository, { ...episode, intensity: 1 + (step.pick % 10) }, step)),
  ),
  editNote: onEpisode(({ episodes }, episode, { notes }) => episodes.save({ ...episode, notes })),
  deleteEpisode: onEpisode(({ episodes }, { id }) => episodes.remove(id)),
  deleteTag: onOwnTag((tags, id) => tags.remove(id)),
  renameTag: onOwnTag((tags, id, { name }) => tags.rename(id, name)),

  async backUp(repository, _step, phone, backups) {
    backups.push(await backUp(repository));
    Object.assign(phone, { lastBackup: backups.at(-1), editedSinceBackup: new Set() });
  },

  async restore(repository, { pick }, phone, backups) {
    if (backups.length > 0) await restoreAndCheck(repository, pickFrom([...backups].reverse(), pick % 3), phone);
  },

  async damageAndRepair(repository, { pick, pages }, phone) {
    const roots = Object.values(rootPagesIn(disk.db));
    const intact = disk.shutDown();
    const isCutShort = pick % 5 === 0;
    disk.putFile(
      isCutShort
        ? intact.subarray(0, -pages.length * PAGE_SIZE)
        : withoutPages(
            intact,
            pages.map((page) => pickFrom(roots, page)),
          ),
    );
    const outcome = await repairFile().catch(allowRefusal);
    if (!outcome) disk.putFile(intact);
    await repository.open();
    if (!phone.lastBackup) return;
    if (outcome?.lost.length > 0) seen.add("a repair that lost something");
    const restored = await restoreAndCheck(repository, phone.lastBackup, phone);
    for (const episode of restored.backup.episodes) {
      if (!phone.editedSinceBackup.has(episode.id)) expectToHoldAllOf(episode, restored);
    }
  },
};

const steps = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS), "add", "renameTag", "backUp", "restore"),
  pick: fc.nat(59),
  kind: fc.constantFrom("triggers", "triggers", "triggers", ...KINDS),
  name: fc.constantFrom("Boss", "boss", "Old boss", "Noise", "Work"),
  notes: fc.constantFrom("", "One note", "Another note"),
  pages: fc.array(fc.nat(99), { minLength: 1, maxLength: 6 }),
});

// Stories in which the phones share nothing would have nothing to merge.
const SHARED_START = [
  { phone: 0, action: "add", pick: 0, kind: "triggers", name: "Boss", notes: "One note" },
  { phone: 0, action: "add", pick: 1, kind: "triggers", name: "Noise", notes: "" },
  { phone: 0, action: "backUp" },
  { phone: 1, action: "restore", pick: 0 },
];

test("every backup restores as its question says, a second restore changes nothing, and one undoes a repair", async () => {
  let now = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => ++now);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.array(steps, { minLength: 25, maxLength: 40 })), async (story) => {
      const phones = [0, 1].map(() => ({ file: Buffer.alloc(0), editedSinceBackup: new Set() }));
      const backups = [];
      for (const step of [...SHARED_START, ...story]) {
        const phone = phones[step.phone];
        disk.wipe();
        disk.putFile(phone.file);
        await ACTIONS[step.action](await openRepository(), step, phone, backups);
        phone.file = disk.shutDown();
      }
    }),
    { numRuns: 25, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["updatedEpisodes", "replacedNotes", "renamedTags", "a repair that lost something"]),
  );
});
