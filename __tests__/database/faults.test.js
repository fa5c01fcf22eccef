import { explainFailure } from "@/entities/errors/fault";
import { newSession } from "@/entities/exercise/session";
import { anEpisode, triggerIdsByName } from "../support/episodes";
import { dumpTables, inconsistenciesIn, select } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { openRepository } from "../support/storage";

const fullEpisode = (id, ids) =>
  anEpisode({
    id,
    triggerIds: [ids.Work, ids.Queues],
    techniques: { box: "helped" },
    notes: `Notes of ${id}`,
    sessions: [newSession(`session of ${id}`, "box", Date.now())],
  });

async function openWithRows() {
  const repository = await openRepository();
  await repository.triggers.add("Queues");
  const ids = await triggerIdsByName(repository);
  await repository.episodes.save(fullEpisode("stored", ids));
  await repository.drafts.save(anEpisode({ id: "stored" }));
  await repository.drafts.save(anEpisode({ id: "new" }));
  return { ...repository, ids };
}

const WRITES = {
  "saving a new episode": ({ episodes, ids }) => episodes.save(fullEpisode("new", ids)),
  "editing an episode": ({ episodes, ids }) => episodes.save(anEpisode({ id: "stored", triggerIds: [ids.Money] })),
  "deleting an episode": ({ episodes }) => episodes.remove("stored"),
  "adding a trigger": ({ triggers }) => triggers.add("Noise"),
  "renaming a trigger": ({ triggers, ids }) => triggers.rename(ids.Queues, "Waiting"),
  "archiving a trigger": ({ triggers, ids }) => triggers.setArchived(ids.Work, true),
  "deleting a trigger": ({ triggers, ids }) => triggers.remove(ids.Queues),
  "saving a session": ({ sessions }) => sessions.save(newSession("another", "pmr", Date.now())),
  "saving a draft": ({ drafts }) => drafts.save(anEpisode({ id: "new", notes: "More" })),
  "discarding a draft": ({ drafts }) => drafts.remove("new"),
  "changing a setting": ({ settings }) => settings.update({ theme: "dark" }),
};

test.each(Object.entries(WRITES))(
  "%s changes nothing when any statement fails, and then succeeds",
  async (_, write) => {
    const repository = await openWithRows();
    const before = dumpTables(disk.db);

    let failures = 0;
    for (; ; failures++) {
      const didFail = disk.failStatement(failures);
      const [{ status }] = await Promise.allSettled([write(repository)]);
      if (status === "fulfilled") break;
      expect(didFail()).toBe(true);
      expect(dumpTables(disk.db)).toEqual(before);
    }

    expect(failures).toBeGreaterThanOrEqual(3);
    expect(dumpTables(disk.db)).not.toEqual(before);
    expect(inconsistenciesIn(disk.db)).toEqual([]);
  },
);

test("on a full disk a save is refused whole, what was stored stays, and it works once there is room", async () => {
  const { episodes, ids } = await openWithRows();
  const [{ page_count: pages }] = select(disk.db, "PRAGMA page_count");
  disk.db.run(`PRAGMA max_page_count = ${pages}`);
  const large = { ...fullEpisode("new", ids), notes: "😤".repeat(2000) };
  const before = dumpTables(disk.db);

  expect(await episodes.save(large).catch(explainFailure)).toBe(
    "Couldn't save. Please try again. There's no free space left on this device.",
  );
  expect(dumpTables(disk.db)).toEqual(before);

  disk.db.run("PRAGMA max_page_count = 100000");
  await episodes.save(large);
  expect((await episodes.find("new")).notes).toBe(large.notes);
});

test("Erase removes all or nothing when any statement fails, and puts the safeguards back", async () => {
  const outcomes = new Set();
  for (let index = 0, didFail = () => true; didFail(); index++) {
    disk.wipe();
    const repository = await openWithRows();
    const before = dumpTables(disk.db);
    didFail = disk.failStatement(index);
    const outcome = await repository.eraseAll().then(
      (traces) => (traces ? "traces" : "erased"),
      () => "refused",
    );
    outcomes.add(outcome);
    const { episodes, drafts, sessions, settings } = dumpTables(disk.db);
    if (outcome === "refused") expect(dumpTables(disk.db)).toEqual(before);
    else expect([episodes, drafts, sessions, settings[0].needsScrub]).toEqual([[], [], [], +(outcome === "traces")]);

    disk.intercept(null);
    await repository.triggers.add("Next");
    expect(select(disk.db, "SELECT * FROM pragma_foreign_keys, pragma_secure_delete")).toEqual([
      { foreign_keys: 1, secure_delete: 1 },
    ]);
  }
  expect(outcomes).toEqual(new Set(["refused", "traces", "erased"]));
});
