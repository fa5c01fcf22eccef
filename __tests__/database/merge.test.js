// Two phones that began with the same episode.
import { describeMerge } from "@/entities/backup/describeMerge";
import { newBreak } from "@/entities/break/break";
import { closeSession, newSession } from "@/entities/exercise/session";
import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode, triggerIdsByName } from "../support/episodes";
import { backUp, historyOf, restore, withNames } from "../support/storage";

let one;
let other;

beforeEach(async () => {
  let now = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => ++now);
  [one, other] = [await openMemoryRepository(), await openMemoryRepository()];
  const triggerIds = [await one.triggers.add("Boss"), await one.triggers.add("Noise")];
  await one.episodes.save(anEpisode({ triggerIds }));
  await restore(other, await backUp(one));
});

afterEach(() => Date.now.mockRestore());

const episodesOn = async (phone) => withNames(await historyOf(phone)).episodes;
const ownTriggersOn = async (phone) => (await phone.triggers.list()).slice(6).map(({ name }) => name);
const edit = async ({ episodes }, change) => episodes.save({ ...(await episodes.find("episode")), ...change });
const remove = async (phone, name) => phone.triggers.remove((await triggerIdsByName(phone))[name]);
const rename = async (phone, name, newName) => phone.triggers.rename((await triggerIdsByName(phone))[name], newName);

test("a trigger that was deleted and typed again is back on its episodes", async () => {
  const backup = await backUp(one);
  await remove(one, "Boss");
  await one.triggers.add("boss");
  expect(describeMerge(await restore(one, backup))).toBe("1 episode will be updated.");
  expect(await episodesOn(one)).toMatchObject([{ triggerIds: ["Noise", "boss"] }]);
});

test("when each phone has deleted another trigger, the episode gets both", async () => {
  await remove(one, "Boss");
  await remove(other, "Noise");
  await restore(one, await backUp(other));
  expect(await episodesOn(one)).toMatchObject([{ triggerIds: ["Boss", "Noise"] }]);
});

test("a renamed trigger is matched by its id, and keeps the name that it has here", async () => {
  await rename(one, "Boss", "Manager");
  expect(describeMerge(await restore(one, await backUp(other)))).toBe("");
  expect(await ownTriggersOn(one)).toEqual(["Manager", "Noise"]);
});

describe("after Boss became Old boss, and a new Boss was added", () => {
  beforeEach(async () => {
    await rename(one, "Boss", "Old boss");
    await one.episodes.save(anEpisode({ id: "later", triggerIds: [await one.triggers.add("Boss")] }));
  });

  test("the other phone gets two triggers, each on its own episodes", async () => {
    const question = describeMerge(await restore(other, await backUp(one)));
    expect(question).toBe("Adds 1 episode and 1 custom tag. 1 tag will be renamed.");
    expect(await episodesOn(other)).toMatchObject([{ triggerIds: ["Noise", "Old boss"] }, { triggerIds: ["Boss"] }]);
  });

  test("an Old boss of the other phone's own stays apart from both", async () => {
    await other.triggers.add("Old boss");
    await restore(other, await backUp(one));
    expect(await ownTriggersOn(other)).toEqual(["Old boss 2", "Noise", "Old boss", "Boss"]);
  });
});

test.each([
  ["the note, then the intensity", { notes: "A note" }, { intensity: 9 }],
  ["the intensity, then the note", { intensity: 9 }, { notes: "A note" }],
])("changing %s on the other phone gives both changes, either way round", async (_, first, second) => {
  await edit(one, first);
  await edit(other, second);
  const backups = [await backUp(other), await backUp(one)];
  for (const [index, phone] of [one, other].entries()) {
    await restore(phone, backups[index]);
    expect(await episodesOn(phone)).toMatchObject([{ notes: "A note", intensity: 9 }]);
  }
});

test("the later note is kept, a cleared one too, and the question says that one is replaced", async () => {
  await edit(one, { notes: "Earlier" });
  await edit(other, { notes: "Later" });
  const backup = await backUp(other);
  expect(describeMerge(await restore(one, backup))).toBe("1 episode will be updated. 1 note will be replaced.");
  await edit(one, { notes: "" });
  await restore(one, backup);
  expect(await episodesOn(one)).toMatchObject([{ notes: null }]);
});

test("an older backup leaves a rated exercise as it is, and a later one completes it", async () => {
  const running = newSession("session", "box", Date.now());
  await one.sessions.save(running);
  const older = await backUp(one);
  await one.sessions.save({ ...closeSession(running, true, Date.now()), feelingAfter: 3 });
  for (const backup of [older, await backUp(one), older]) await restore(other, backup);
  expect((await historyOf(other)).sessions).toMatchObject([{ completed: true, feelingAfter: 3 }]);
});

test("skipping the holds comes to a phone that has episodes, and no backup turns it off", async () => {
  const withHolds = await backUp(one);
  await one.settings.update({ noHolds: true, theme: "dark" });
  expect(describeMerge(await restore(other, await backUp(one)))).toBe("“Skip breath holds” will be turned on.");
  expect(await other.settings.get()).toMatchObject({ noHolds: true, theme: "system" });
  await other.eraseAll();
  await restore(other, withHolds);
  expect(await other.settings.get()).toMatchObject({ noHolds: true });
});

test("what is logged while the question waits is part of the restore", async () => {
  await one.triggers.add("Queues");
  const { backup } = await restore(await openMemoryRepository(), await backUp(one));
  const plan = await other.backups.plan(backup);
  await other.triggers.add("queues");
  await other.backups.restore(plan, () => {});
  expect(await ownTriggersOn(other)).toEqual(["Boss", "Noise", "queues"]);
});

test("the later plan is kept on any phone, and a break stays on its own", async () => {
  await one.settings.update({ plan: "First", currentBreak: newBreak(Date.now()) });
  const first = await backUp(one);
  expect(describeMerge(await restore(other, first))).toBe("Your plan will be added.");
  await other.settings.update({ plan: "Second" });
  await one.settings.update({ theme: "dark" });
  expect(describeMerge(await restore(other, await backUp(one)))).toBe("");
  expect(describeMerge(await restore(one, await backUp(other)))).toBe("Your plan will be replaced by a later one.");
  expect([(await one.settings.get()).plan, (await other.settings.get()).currentBreak]).toEqual(["Second", null]);

  await one.eraseAll();
  await restore(one, first);
  expect((await one.settings.get()).plan).toBe("First");
});
