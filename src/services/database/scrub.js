// secure_delete zeroes a row, but not the copies that SQLite leaves when it moves rows between pages.
// Only a rebuild removes those. It takes longer as the file grows, so a deletion just notes that one is owed.

export const noteDeletedText = (db) => db.runAsync("UPDATE settings SET needsScrub = 1");

export const scrub = (db) => db.execAsync("VACUUM; UPDATE settings SET needsScrub = 0");

export async function scrubIfOwed({ read, inTurn }) {
  // The check and the rebuild queue separately. A draft that is stored as the app is left then gets in between them.
  const { needsScrub } = await read((db) => db.getFirstAsync("SELECT needsScrub FROM settings"));
  if (needsScrub) await inTurn(scrub);
}
