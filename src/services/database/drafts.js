import { isAmong, toIso } from "./columns";
import { noteDeletedText } from "./scrub";

export const deleteDraft = (db, id) => db.runAsync("DELETE FROM drafts WHERE id = ?", id);

// Saving one of these would undo what has just been written to its episode, so the editor asks first.
export const markDraftsOutdated = (db, ids) =>
  db.runAsync(
    `UPDATE drafts SET body = json_set(body, '$.isOutdated', json('true')) WHERE id ${isAmong("?")}`,
    JSON.stringify(ids),
  );

export const createDrafts = ({ read, write }) => ({
  // The one last changed comes first.
  list: () =>
    read(async (db) => {
      const rows = await db.getAllAsync(
        `SELECT id, updatedAt, body ->> 'intensity' AS intensity, body -> 'moment' AS moment,
           body -> 'triggerIds' AS triggerIds, body ->> 'notes' <> '' AS hasNote,
           EXISTS (SELECT 1 FROM episodes WHERE episodes.id = drafts.id) AS isEdit
         FROM drafts ORDER BY updatedAt DESC`,
      );
      return rows.map(({ updatedAt, ...row }) => ({
        ...row,
        changedAt: Date.parse(updatedAt) || null,
        moment: JSON.parse(row.moment),
        triggerIds: JSON.parse(row.triggerIds) ?? [],
        hasNote: row.hasNote === 1,
        isEdit: row.isEdit === 1,
      }));
    }),

  find: (id) =>
    read(async (db) => {
      const row = await db.getFirstAsync("SELECT body FROM drafts WHERE id = ?", id);
      return row && JSON.parse(row.body);
    }),

  // A draft is kept as it is, rules broken or not: nothing typed may be lost.
  save: (draft) =>
    write(["drafts"], (db) =>
      db.runAsync("REPLACE INTO drafts (id, updatedAt, body) VALUES (?, ?, ?)", [
        draft.id,
        toIso(Date.now()),
        JSON.stringify(draft),
      ]),
    ),

  remove: (id) =>
    write(["drafts"], async (db) => {
      const { changes } = await deleteDraft(db, id);
      if (changes > 0) await noteDeletedText(db);
    }),
});
