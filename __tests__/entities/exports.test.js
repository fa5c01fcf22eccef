import * as fc from "fast-check";
import { parse } from "papaparse";
import { formatSpreadsheet } from "@/entities/reports/spreadsheet";
import { anEpisode } from "../support/episodes";

const tagsWith = (name) => ({
  triggers: [{ id: "t", name }],
  strategies: [{ id: "s", name: "Walk" }],
  signs: [],
  reactions: [{ id: "r", name: "Shouted" }],
});
const episodeWith = (notes) =>
  anEpisode({
    moment: { at: Date.parse("2027-01-06T02:10Z"), offset: -210 },
    notes,
    triggerIds: ["t"],
    reactionIds: ["r"],
    techniques: { box: "used" },
    strategies: { s: "helped" },
  });

const rowsIn = (text, delimiter) => parse(text.slice(1), { header: true, delimiter }).data;

test("a spreadsheet is marked as UTF-8, and has one episode a row on its own wall clock", () => {
  const text = formatSpreadsheet([episodeWith('Two, "lines"\nhere')], tagsWith("École"), ".");
  expect(text[0]).toBe("\uFEFF");
  expect(rowsIn(text, ",")).toMatchObject([
    {
      Date: "2027-01-05",
      Time: "22:40",
      Zone: "UTC-03:30",
      Intensity: "5",
      Triggers: "École",
      Used: "Box breathing | Walk",
      Helped: "Walk",
      Reactions: "Shouted",
      Notes: 'Two, "lines"\nhere',
    },
  ]);
});

test("every cell is quoted, so that no program splits one at a mark of its own choosing", () => {
  const [, row] = formatSpreadsheet([episodeWith("Missed the bus; walked home")], tagsWith("Work"), ".").split("\r\n");
  expect(row).toMatch(/^("[^"]*",)+"Missed the bus; walked home","Shouted"$/);
});

test("any text comes back as it was, and no cell can run as a formula", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."=+-@ \t\n,;\"'aé😤") });
  fc.assert(
    fc.property(texts, fc.constantFrom([".", ","], [",", ";"]), (text, [decimalMark, delimiter]) => {
      const [row] = rowsIn(formatSpreadsheet([episodeWith(text)], tagsWith(text), decimalMark), delimiter);
      expect([text, `'${text}`]).toContain(row.Notes);
      for (const cell of Object.values(row)) expect(cell).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
