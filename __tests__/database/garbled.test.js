// One wrong byte inside a row, which SQLite's own check at launch does not notice.
import * as fc from "fast-check";
import { describeLosses } from "@/entities/backup/losses";
import { ALL_TIME } from "@/entities/time/calendar";
import { reasonFor } from "@/entities/errors/fault";
import { closeSession, newSession } from "@/entities/exercise/session";
import { formatSpreadsheet } from "@/entities/reports/spreadsheet";
import { openMemoryRepository } from "@/services/database/repository";
import { PAGE_SIZE, rootPagesIn } from "../support/damage";
import { anEpisode } from "../support/episodes";
import { disk } from "../support/sqliteNative";
import { backUp, openRepository, repairFile, restore, unwatched } from "../support/storage";

const TABLES = ["episodes", "sessions", "triggers", "episodeTriggers", "episodeTechniques", "settings"];

async function openWithThreeEpisodes() {
  const repository = await openRepository();
  const triggerIds = [await repository.triggers.add("Boss")];
  await repository.settings.update({ routines: { box: { rounds: 6, isIntroKnown: true } } });
  for (const id of ["first", "second", "third"]) {
    const sessions = [closeSession(newSession(`after ${id}`, "box", Date.now()), true, Date.now())];
    await repository.episodes.save(anEpisode({ id, triggerIds, sessions, techniques: { box: "used" }, notes: "Café" }));
  }
  return repository;
}

test("whichever byte is garbled, the backup restores, the spreadsheet is made, and what is left out is counted", async () => {
  await openWithThreeEpisodes();
  const roots = rootPagesIn(disk.db);
  const intact = disk.shutDown();
  const usedBytes = TABLES.flatMap((table) =>
    Array.from({ length: PAGE_SIZE }, (_, index) => roots[table] * PAGE_SIZE + index).filter((at) => intact[at] !== 0),
  );
  let lossCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...usedBytes)),
      fc.constantFrom(0, 0x22, 0x2c, 0x39, 0x58, 0xf8),
      async (at, byte) => {
        disk.wipe();
        disk.putFile(Buffer.from(intact).fill(byte, at, at + 1));
        const repository = await openRepository().catch(() => null);
        fc.pre(repository !== null);

        const { episodes, tags, losses } = await repository.backups.episodesIn(ALL_TIME, unwatched);
        expect(formatSpreadsheet(episodes, tags, ".").split("\r\n")).toHaveLength(episodes.length + 1);
        const { counts } = await restore(await openMemoryRepository(), await backUp(repository));
        expect(counts.addedEpisodes + (losses.rows.episodes ?? 0)).toBe(3);
        expect(counts.addedSessions + (losses.rows.sessions ?? 0)).toBe(3);
        const isWhole = ({ triggerIds, sessions, techniques }) => triggerIds[0] && sessions[0] && techniques.box;
        if (!episodes.every(isWhole)) expect(describeLosses(losses)).not.toEqual([]);
        lossCount += describeLosses(losses).length;
      },
    ),
    { numRuns: 120 },
  );
  expect(lossCount).toBeGreaterThan(10);
});

test("a garbled time that the user never sees costs nothing", async () => {
  const repository = await openWithThreeEpisodes();
  disk.db.run("UPDATE episodes SET updatedAt = '2X27', notesEditedAt = '' WHERE id = 'first'");
  const { history, losses } = await repository.backups.read(unwatched);
  expect([history.episodes.length, describeLosses(losses)]).toEqual([3, []]);
});

test("a row that no screen can show is called damage, and Repair names it and clears it", async () => {
  const repository = await openWithThreeEpisodes();
  disk.db.run("UPDATE sessions SET techniqueId = 'bXx' WHERE id = 'after first'");
  expect(await repository.episodes.find("first").catch(reasonFor)).toBe("damaged");
  await repository.close();
  expect(await repairFile()).toEqual({ episodeCount: 3, lost: ["1 exercise", "exercises logged with 1 episode"] });
  expect(await (await openRepository()).episodes.find("first")).toMatchObject({ notes: "Café", sessions: [] });
});
