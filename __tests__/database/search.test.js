import * as fc from "fast-check";
import { matchingWords } from "@/entities/episode/search";
import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode } from "../support/episodes";
import { disk } from "../support/sqliteNative";

const WORDS = {
  Café: "cafe",
  "cafe\u0301s": "cafes",
  Łódź: "lodz",
  שָׁלוֹם: "שלום",
  İŞ: "is",
  "100%": "100%",
  a_b: "a_b",
  axb: "axb",
  "it’s": "it's",
  "😤": "😤",
};
const phrases = (most) => fc.array(fc.constantFrom(...Object.keys(WORDS)), { minLength: 1, maxLength: most });
const plainly = (words) => words.map((word) => WORDS[word]).join(" ");

test("a search finds what a plain reading finds, whatever the case, accents and spacing", () =>
  fc.assert(
    fc.asyncProperty(fc.array(phrases(5), { maxLength: 8 }), phrases(2), async (notes, sought) => {
      disk.wipe();
      const { episodes } = await openMemoryRepository();
      for (const [index, words] of notes.entries())
        await episodes.save(anEpisode({ id: `${index}`, notes: words.join(" \n") }));
      const search = ` ${sought.join("  ").toUpperCase()}`;
      const expected = notes.flatMap((words, index) => (plainly(words).includes(plainly(sought)) ? `${index}` : []));
      const rows = await episodes.list({ limit: 10, search });
      expect([rows.map(({ id }) => id).sort(), await episodes.count({ search })]).toEqual([expected, expected.length]);
      for (const { match } of rows) expect(match.split(" ")).toHaveLength(sought.length);
    }),
    { numRuns: 60 },
  ));

test("% and _ are ordinary characters, names are searched, and an edit is searched as it now is", async () => {
  const { episodes, strategies, signs } = await openMemoryRepository();
  const found = async (search) => (await episodes.list({ limit: 9, search })).map(({ match }) => match);
  const chosen = {
    techniques: { box: "used" },
    strategies: { [await strategies.add("Long walk")]: "used" },
    signIds: [await signs.add("Cold hands")],
  };
  await episodes.save(anEpisode({ notes: "Said too much", ...chosen }));
  await episodes.save(anEpisode({ notes: "Gave 110% today", ...chosen }));
  expect(await Promise.all(["%", "_", "WALK", "cold h", "too much", "box"].map(found))).toEqual([
    ["110%"],
    [],
    ["Long walk"],
    ["Cold hands"],
    [],
    ["Box breathing"],
  ]);
});

test.each([
  ["He shouted at the Café staff", "cafe", "Café"],
  ["He shouted at the staff", "hout", "shouted"],
  ["今日は上司に怒鳴られた", "上司", "上司"],
])("in %j, %j shows only %j", (text, key, words) => {
  expect(matchingWords(text, key)).toBe(words);
});
