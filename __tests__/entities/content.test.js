import { lineFor, secondsToSay } from "@/entities/exercise/script";
import { articlesOfKind, findArticle } from "@/entities/article";
import { describeRhythms, rhythmOf } from "@/entities/exercise/rhythm";
import { findTechnique, techniques } from "@/entities/exercise/technique";

const articles = [...articlesOfKind("tip"), ...articlesOfKind("deep")];
const textOf = ({ body, footnote = "" }) => `${body} ${footnote}`;
const wordsIn = (article) => textOf(article).match(/[\p{L}\d]\S*/gu).length;
const WORDS_PER_MINUTE = 200;

test("there are four tips and four deep dives", () => {
  expect(articles.map((article) => article.kind).join()).toBe("tip,tip,tip,tip,deep,deep,deep,deep");
});

test.each(articles)("$id takes its stated time to read, and names a source", (article) => {
  expect(Math.abs(wordsIn(article) / WORDS_PER_MINUTE / article.readMinutes - 1)).toBeLessThanOrEqual(0.1);
  expect(textOf(article)).toMatch(/\([^)]+, (19|20)\d\d\)/);
});

test.each(articlesOfKind("tip"))("$id keeps its studies at the foot", ({ body, footnote }) => {
  expect([body, footnote].map((text) => /20\d\d/.test(text))).toEqual([false, true]);
});

test("the article on seeking help ends with local emergency services", () => {
  expect(findArticle("seek-help").body).toMatch(/contact your local emergency services now\.\*\*$/);
});

test("no health text makes an unsupported claim or exclaims", () => {
  expect(JSON.stringify([articles, techniques])).not.toMatch(
    /vagus|cortisol|tranquil|goes offline|proven|76%|blood sugar|!/i,
  );
});

test("every technique with a hold or tensing has a caution", () => {
  const needsOne = ({ steps }) => steps.some(({ phase }) => phase === "hold" || phase === "tense");
  expect(techniques.filter((technique) => technique.caution)).toEqual(techniques.filter(needsOne));
});

test("the six cues differ in rhythm, and Eyes closed explains those that it plays", () => {
  const rhythms = ["in", "hold", "out", "tense", "release", "finish"].map((phase) => String(rhythmOf(phase).gaps));
  expect(new Set(rhythms).size).toBe(6);
  expect(describeRhythms(findTechnique("calmBreath"))).toBe(
    "You'll feel 2 buzzes to breathe in and 3 to breathe out. At the end, you'll feel 3 double buzzes.",
  );
});

test("the voice has a line for every step, which fits it, and says what to do with each muscle group", () => {
  for (const technique of techniques) {
    for (const step of [...(technique.intro ?? []), ...technique.steps]) {
      expect(secondsToSay(lineFor(step))).toBeLessThanOrEqual(step.seconds ?? Infinity);
      if (["ready", "notice"].includes(step.phase)) expect(lineFor(step)).toBe(`${step.label}. ${step.detail}`);
    }
  }
  expect(lineFor({ label: "Far too many words for this", seconds: 1 })).toBeNull();
});

test("a motor has a tenth of a second to stop between any two pulses", () => {
  const gaps = [...techniques.flatMap(({ steps }) => steps), { phase: "finish" }].flatMap(
    ({ phase }) => rhythmOf(phase).gaps,
  );
  expect(Math.min(...gaps) - 70).toBeGreaterThanOrEqual(100);
});
