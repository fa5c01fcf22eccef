import * as fc from "fast-check";
import { matchingWords } from "@/entities/episode/search";
import { openMemoryRepository } from "@/services/database/repository";
import { anEpisode, triggerIdsByName } from "../support/episodes";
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
  "it’s": "its",
  "😤": "😤",
};
const phrases = (most) => fc.array(fc.constantFrom(...Object.keys(WORDS)), { minLength: 1, maxLength: most });
const plainly = (words) => words.map((word) => WORDS[word]).join(" ");

test("a search finds what a plain reading finds, whatever the order, case, accents and spacing", () =>
  fc.assert(
    fc.asyncProperty(fc.array(phrases(5), { maxLength: 8 }), phrases(2), async (notes, sought) => {
      disk.wipe();
      const { episodes } = await openMemoryRepository();
      for (const [index, words] of notes.entries())
        await episodes.save(anEpisode({ id: `${index}`, notes: words.join(" \n") }));
      const search = ` ${sought.join("  ").toUpperCase()}`;
      const expected = notes.flatMap((words, index) =>
        sought.every((word) => plainly(words).includes(WORDS[word])) ? `${index}` : [],
      );
      const rows = await episodes.list({ limit: 10, search });
      expect([rows.map(({ id }) => id).sort(), await episodes.count({ search })]).toEqual([expected, expected.length]);
      for (const { matches } of rows) expect(matches.join(" ").split(" ").length).toBeLessThanOrEqual(sought.length);
    }),
    { numRuns: 60 },
  ));

test("% and _ are ordinary characters, names are searched, and an edit is searched as it now is", async () => {
  const { episodes, strategies, signs } = await openMemoryRepository();
  const found = async (search) => (await episodes.list({ limit: 9, search })).flatMap(({ matches }) => matches);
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

test.each([
  ["boiler landlord", ["boiler", "landlord"]],
  ["money boiler", ["Money", "boiler"]],
  ["money kettle", undefined],
  ["mother in law", ["mother-in-law"]],
  ["didnt", ["didn’t"]],
  ["soeur", ["sœur"]],
  ['"', ["“fine"]],
  ['"broken boiler"', ["broken boiler"]],
  ["boiler, landlord.", ["boiler", "landlord"]],
  ["motherinlaw", ["mother-in-law"]],
  ["call i ma", ["call", "ma"]],
  ["and", ["and"]],
  [Array.from({ length: 100 }, (_, index) => index).join(" "), undefined],
])("searching for %j finds %j", async (search, matches) => {
  const repository = await openMemoryRepository();
  const notes = "The landlord ignored the broken boiler. My mother-in-law didn’t call, and ma sœur said “fine”.";
  await repository.episodes.save(anEpisode({ notes, triggerIds: [(await triggerIdsByName(repository)).Money] }));
  expect((await repository.episodes.list({ limit: 9, search }))[0]?.matches).toEqual(matches);
});
