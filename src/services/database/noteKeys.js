// Each note as it is searched. The keys have a table of their own, so that a search reads nothing else.
import { searchKey } from "@/entities/episode/search";
import { isAmong } from "./columns";
import { insertRows } from "./insertRows";

const BATCH_SIZE = 500;

export async function writeNoteKeys(db, episodes) {
  const ids = JSON.stringify(episodes.map(({ id }) => id));
  await db.runAsync(`DELETE FROM noteKeys WHERE episodeId ${isAmong("?")}`, ids);
  const rows = episodes.filter(({ notes }) => notes).map(({ id, notes }) => ({ episodeId: id, key: searchKey(notes) }));
  await insertRows(db, "noteKeys", rows);
}

export async function writeAllNoteKeys(db) {
  const sql = "SELECT id, notes FROM episodes WHERE id > ? ORDER BY id LIMIT ?";
  for (
    let after = "", batch;
    (batch = await db.getAllAsync(sql, [after, BATCH_SIZE])).length > 0;
    after = batch.at(-1).id
  ) {
    await writeNoteKeys(db, batch);
  }
}
