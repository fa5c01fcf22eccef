import * as fc from "fast-check";
import { notesProblem } from "@/entities/episode/episode";
import { matchesSearch, nameKey, nameProblem } from "@/entities/episode/tag";
import { firstCharacters } from "@/entities/text/shorten";
import { lengthOf, namesThatFit, tidy } from "@/entities/text/text";

const anyText = fc.string({ unit: "binary" });

test("length counts the code points that are stored", () =>
  fc.assert(fc.property(anyText, (text) => expect(lengthOf(text)).toBe([...text.replaceAll("\0", "")].length))));

test("shortening keeps as many whole characters as fit", () => {
  const characters = fc.array(fc.constantFrom("a", "e\u0301", "😤", "👨‍👩‍👧", "🇩🇪", "👍🏽", "\r\n"));
  fc.assert(
    fc.property(characters, fc.nat(20), (parts, most) => {
      const starts = parts.map((_, index) => parts.slice(0, index + 1).join(""));
      expect(firstCharacters(parts.join(""), most)).toBe(starts.findLast((start) => [...start].length <= most) ?? "");
    }),
  );
});

test("1,999 characters and an emoji fit in the notes, and one more does not", () => {
  expect(notesProblem(`${"a".repeat(1999)}😤`)).toBeNull();
  expect(notesProblem(`${"a".repeat(2000)}😤`)).toBe("Your note is 1 character over the limit of 2,000.");
});

test("a name and its stored form have the same key", () =>
  fc.assert(
    fc.property(anyText, (name) => expect(nameKey(tidy(name))).toBe(nameKey(name))),
    { numRuns: 2000 },
  ));

test.each([
  ["work ", "Work"],
  ["  GROUP \t chat", "Group chat"],
  ["ÉCOLE", "école"],
  ["e\u0301cole", "école"],
  ["Ｗork", "Work"],
  ["Wo\u200Brk\u00A0", "Work"],
  ["Mum’s calls", "Mum's calls"],
  ["İş", "iş"],
  ["IŞIK", "ışık"],
  ["STRASSE", "Straße"],
  ["ΟΔΟΣ", "οδοσ"],
  ["❤\uFE0F", "❤"],
])("%j is a duplicate of %j", (typed, existing) => {
  expect(nameProblem(typed, [{ name: existing }]).duplicate).toEqual({ name: existing });
});

test.each([
  ["", "Type a name for the trigger."],
  [" \u200B\n", "Type a name for the trigger."],
  ["x".repeat(33), "That name is 3 characters over the limit of 30."],
  ["old", "“Old” already exists, but it's archived."],
  [` ${"😤".repeat(30)} `, undefined],
])("the name %j gives %j", (name, message) => {
  expect(nameProblem(name, [{ name: "Old", archived: true }], "triggers")?.message).toBe(message);
});

test("a search ignores case, spaces and accents", () => {
  expect(["ecol", " ÉCO ", "x"].map((search) => matchesSearch({ name: "École" }, search))).toEqual([true, true, false]);
  expect(["İŞ", "is"].map((search) => matchesSearch({ name: "iş" }, search))).toEqual([true, true]);
});

test.each([
  [[], ""],
  [["Work", "Family"], "Work, Family"],
  [["Work", "Family", "Relationships"], "Work, Family and 1 more"],
  [["Being interrupted in meetings", "Work"], "Being interrupted in meetings and 1 more"],
])("of %j, 24 characters hold %j", (names, text) => {
  expect(namesThatFit(names, 24)).toBe(text);
});
