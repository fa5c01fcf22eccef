import { parseBackup } from "@/entities/backup/backupFile";
import { replaceDatabase } from "@/services/database/recovery/replace";
import { buildEmpty, buildFromBackup } from "@/services/database/recovery/sources";
import { noDatabase } from "../support/damage";
import { fixture } from "../support/fixtures";
import { inconsistenciesIn } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { openRepository, repairFile, unwatched } from "../support/storage";

const REPAIRABLE = fixture("101-logs-damaged-index.db");
// SQLite cannot write into this one, so it goes through the spare file.
const NO_DATABASE = noDatabase();

async function restoreOverFile() {
  const backup = await parseBackup(fixture("copy-1.json").toString(), unwatched);
  await replaceDatabase((db) => buildFromBackup(db, backup, unwatched));
}

// Each says what the disk does at a step, given the step at which it first fails. After a kill nothing more happens.
const FAULTS = {
  "one failure": (step, first) => step === first && "disk I/O error",
  "a full disk": (step, first) => step >= first && "database or disk is full",
  "a kill": (step, first) => step >= first && "killed",
};

const CASES = [
  ["Repair", REPAIRABLE, repairFile, 101],
  ["Restore over a damaged file", REPAIRABLE, restoreOverFile, 4],
  ["Restore over a file that is no database", NO_DATABASE, restoreOverFile, 4],
  ["Start fresh", NO_DATABASE, () => replaceDatabase(buildEmpty), 0],
];

async function stepsOf(oldFile, replace) {
  const steps = [];
  disk.putFile(oldFile);
  disk.intercept((sql) => steps.push(sql));
  await replace();
  return steps;
}

describe.each(CASES)(
  "%s leaves the old file byte for byte, or the new one whole",
  (_, oldFile, replace, episodeCount) => {
    test.each(Object.entries(FAULTS))("after %s at any write to a file", async (_name, faultAt) => {
      const steps = [...(await stepsOf(oldFile, replace)), "FILE: none fails"];
      const outcomes = new Set();
      // The other steps only read the old file or write to memory, so one in ten of them is enough.
      for (const first of [...steps.keys()].filter((index) => steps[index].startsWith("FILE") || index % 10 === 0)) {
        disk.wipe();
        disk.putFile(oldFile);
        let step = 0;
        disk.intercept(() => {
          const message = faultAt(step++, first);
          if (message) throw new Error(message);
        });
        const [{ status }] = await Promise.allSettled([replace()]);
        disk.intercept(null);

        const isOld = disk.shutDown()?.equals(oldFile) ?? false;
        outcomes.add(isOld);
        if (isOld) expect(status).toBe("rejected");
        else
          expect([await (await openRepository()).episodes.count({}), inconsistenciesIn(disk.db)]).toEqual([
            episodeCount,
            [],
          ]);
      }
      expect(outcomes).toEqual(new Set([true, false]));
    });
  },
);

test("a read that fails during a repair is never counted as a loss", async () => {
  const steps = await stepsOf(REPAIRABLE, repairFile);
  for (const index of [...steps.keys()].filter((other) => /^SELECT (rowid|count|episode)/.test(steps[other]))) {
    disk.wipe();
    disk.putFile(REPAIRABLE);
    disk.failStatement(index);
    await expect(repairFile()).rejects.toThrow("disk I/O error");
  }
});
