// Many rows go in as one JSON parameter of one statement, because each statement is several trips to another thread.
async function insert(db, table, columns, rows, onConflict = "") {
  if (rows.length === 0) return;
  await db.runAsync(
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, index) => `value ->> ${index}`)}
     FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  );
}

// The rows' keys are the columns.
export const insertRows = (db, table, rows) => insert(db, table, Object.keys(rows[0] ?? {}), rows);

// `columns` start with "id".
export function upsertRows(db, table, columns, rows) {
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return insert(db, table, columns, rows, `ON CONFLICT (id) DO UPDATE SET ${updates}`);
}
