import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode } from "../support/episodes";
import { seededRandom } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";
import { backUp, openRepository, restore } from "../support/storage";

const secretsInFile = () =>
  new Set(
    disk
      .shutDown()
      .toString("latin1")
      .match(/secret-\d+-/g),
  );

// Enough rows, of uneven size, that SQLite splits pages and moves text between them.
async function churn(repository, seed) {
  const { below } = seededRandom(seed);
  const notesById = new Map();
  for (let count = 0; count < 1200; count++) {
    const id = `episode-${below(150)}`;
    if (below(4) === 0) {
      await repository.episodes.remove(id);
      notesById.delete(id);
      continue;
    }
    const secret = `secret-${count}-`;
    const episode = anEpisode({ id, notes: secret.repeat(1 + below(below(2) ? 10 : 150)) });
    await repository.drafts.save({ ...episode, notes: `secret-9999${count}-`.repeat(1 + below(80)) });
    await repository.episodes.save(episode);
    notesById.set(id, secret);
  }
  return new Set(notesById.values());
}

// With secure_delete alone, these seeds leave text behind. The restart shows that a scrub stays owed.
test.each([16, 20, 26])(
  "text that was deleted, replaced or only drafted is gone from the file (seed %i)",
  async (seed) => {
    const living = await churn(await openRepository(), seed);
    disk.shutDown();
    await (await openRepository()).scrub();
    expect(secretsInFile()).toEqual(living);
  },
);

const replaceNote = async ({ episodes }) => episodes.save({ ...(await episodes.find("episode")), notes: "secret-2-" });

async function restoreReplacedNote(repository) {
  const otherPhone = await openMemoryRepository();
  await restore(otherPhone, await backUp(repository));
  await replaceNote(otherPhone);
  await restore(repository, await backUp(otherPhone));
}

// Nothing is deleted here, since a deletion would ask for the scrub by itself.
test.each([
  ["an edit", replaceNote],
  ["a restore", restoreReplacedNote],
])("a note that %s replaced is gone from the file", async (_, replace) => {
  const repository = await openRepository();
  await repository.episodes.save(anEpisode({ notes: "secret-1-".repeat(200) }));
  // This leaves a stray copy for certain, as moving rows between pages does only now and then.
  disk.db.run("PRAGMA secure_delete = false");
  await replace(repository);
  expect(secretsInFile()).toContain("secret-1-");
  await (await openRepository()).scrub();
  expect(secretsInFile()).toEqual(new Set(["secret-2-"]));
});

test("a deleted or renamed trigger's name is gone from the file", async () => {
  const { triggers, scrub } = await openRepository();
  const ids = [];
  for (let count = 0; count < 200; count++) ids.push(await triggers.add(`secret-${count * 7919}-`));
  for (const [index, id] of ids.entries())
    await (index % 2 ? triggers.remove(id) : triggers.rename(id, `Plain ${index}`));
  await scrub();
  expect(secretsInFile()).toEqual(new Set());
});

test("after Erase all data no text is left in the file", async () => {
  const repository = await openRepository();
  await churn(repository, 4);
  await repository.triggers.add("secret-1-");
  await repository.drafts.save(anEpisode({ notes: "secret-2-" }));
  await repository.eraseAll();
  expect(secretsInFile()).toEqual(new Set());
});
