// Breaks a database's bytes in the ways that a failing disk does.
const { select } = require("./rows");

const PAGE_SIZE = 4096;

const noDatabase = () => Buffer.from("Dear diary ".repeat(900));

// The index of each table's and each index's first page, by name.
const rootPagesIn = (db) =>
  Object.fromEntries(
    select(db, "SELECT name, rootpage FROM sqlite_master").map(({ name, rootpage }) => [name, rootpage - 1]),
  );

function withoutPages(bytes, pages, filler = 0) {
  const damaged = Buffer.from(bytes);
  for (const page of pages) damaged.fill(filler, page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
  return damaged;
}

module.exports = { noDatabase, PAGE_SIZE, rootPagesIn, withoutPages };
