// Inserts objects that have the same keys, in one statement. On web each statement is three trips to a worker.
export function insertRows(db, table, rows, onConflict = "") {
  const columns = Object.keys(rows[0]);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, index) => `value ->> ${index}`)}
     FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  );
}
