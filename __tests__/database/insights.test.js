import * as fc from "fast-check";
import { TAG_KINDS } from "@/entities/episode/tag";
import { techniques } from "@/entities/exercise/technique";
import { buildInsights } from "@/entities/insights/insights";
import { rangeOf } from "@/entities/insights/range";
import { DAY_MS } from "@/entities/time/moment";
import { openMemoryRepository } from "@/services/database/repository";
import { insertEpisode, insertSession, insertTag } from "../support/rows";
import { disk } from "../support/sqliteNative";

const TECHNIQUE_IDS = techniques.map(({ id }) => id);
const PRESET_NAMES = TAG_KINDS.triggers.presets;
const SIGN_NAMES = TAG_KINDS.signs.presets;
const REACTION_NAMES = TAG_KINDS.reactions.presets;
const STRATEGY_IDS = ["Time-out", "Walk"];
const WEDNESDAY = Date.UTC(2027, 0, 6);
const toDay = (at) => new Date(at).toISOString().slice(0, 10);

async function insightsFor({ episodes, sessions = [], weekCount = 4, today = WEDNESDAY }) {
  disk.wipe();
  const repository = await openMemoryRepository();
  disk.db.run("BEGIN");
  STRATEGY_IDS.forEach((name) => insertTag(disk.db, "strategies", { id: name, name }));
  episodes.forEach((episode) => insertEpisode(disk.db, { at: today, ...episode }));
  sessions.forEach((session) => insertSession(disk.db, session));
  disk.db.run("COMMIT");
  const range = rangeOf(String(weekCount ?? "all"), toDay(today));
  return buildInsights(await repository.tally(range), range);
}

// A second calculation that shares nothing with the app's: plain filters, and rounding by long division.
function naiveInsights({ episodes, sessions, weekCount, today }) {
  const divide = (top, bottom) => Math.floor(top / bottom) + ((top % bottom) * 2 >= bottom ? 1 : 0);
  const mean = (values) => (values.length ? divide(10 * values.reduce((a, b) => a + b), values.length) / 10 : null);
  const figures = (some) => {
    const levels = some.map(({ intensity }) => intensity);
    return { count: levels.length, average: mean(levels), highest: levels.sort((a, b) => b - a)[0] ?? null };
  };
  const weekOf = ({ at, offset = 60 }) => Math.floor((at + offset * 60_000 - 4 * DAY_MS) / (7 * DAY_MS));

  const thisWeek = weekOf({ at: today, offset: 0 });
  const first = weekCount ? thisWeek - weekCount + 1 : Math.min(thisWeek, ...episodes.map(weekOf));
  const last = weekCount ? thisWeek : Math.max(thisWeek, ...episodes.map(weekOf));
  const isInRange = (item) => !weekCount || (weekOf(item) >= first && weekOf(item) <= last);
  const inRange = episodes.filter(isInRange);

  const weeks = Array.from({ length: last - first + 1 }, (_, index) => {
    const inWeek = inRange.filter((episode) => weekOf(episode) === first + index);
    return { start: toDay(((first + index) * 7 + 4) * DAY_MS), ...figures(inWeek) };
  });
  const ranked = (names, field) =>
    [...names]
      .sort()
      .map((name) => ({ name, count: inRange.filter((episode) => episode[field].includes(name)).length }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count)
      .map((row) => ({ ...row, percent: divide(100 * row.count, inRange.length) }));
  const triggers = ranked(PRESET_NAMES, "triggers").map((row) => ({
    ...row,
    ...figures(inRange.filter((episode) => episode.triggers.includes(row.name))),
  }));
  const helpfulness = [...TECHNIQUE_IDS, ...STRATEGY_IDS]
    .map((id) => {
      const usesIn = (some) => some.map((episode) => episode.techniques[id] ?? episode.strategies[id]).filter(Boolean);
      const [uses, high] = [usesIn(inRange), usesIn(inRange.filter(({ intensity }) => intensity > 6))];
      const whenHigh =
        high.length > 1 ? { used: high.length, helped: high.filter((use) => use !== "used").length } : null;
      const helped = uses.filter((value) => value === "helped").length;
      const rated = sessions.filter(
        (item) => item.techniqueId === id && item.completed && item.feelingAfter && isInRange(item),
      );
      const feelingAfter = mean(rated.map((session) => session.feelingAfter));
      return { id, used: uses.length, helped, percent: divide(100 * helped, uses.length), feelingAfter, whenHigh };
    })
    .filter(({ used }) => used >= 2)
    .sort((a, b) => b.helped / b.used - a.helped / a.used || b.used - a.used);

  const wallClockOf = ({ at, offset }) => new Date(at + offset * 60_000);
  const when = [1, 2, 3, 4, 5, 6, 0].map((weekday) =>
    [0, 6, 12, 18].map(
      (hour) =>
        inRange
          .map(wallClockOf)
          .filter((wall) => wall.getUTCDay() === weekday && wall.getUTCHours() >= hour && wall.getUTCHours() < hour + 6)
          .length,
    ),
  );
  const dayOf = (episode) => toDay(wallClockOf(episode));
  const days = [toDay(today), ...inRange.map(dayOf)].sort();
  const dates = { from: weekCount ? weeks[0].start : days[0], to: days.at(-1) };
  const [from, to] = [dates.from, dates.to].map((day) => toDay(Date.parse(day) - weekCount * 7 * DAY_MS));
  const isCompared = weekCount && episodes.some((episode) => dayOf(episode) <= from);
  const earlier = isCompared ? episodes.filter((episode) => dayOf(episode) >= from && dayOf(episode) <= to) : null;

  const countIn = (some, name) => some && some.filter((episode) => episode.reactions.includes(name)).length;
  const reactions = [...REACTION_NAMES]
    .sort()
    .map((name) => ({ name, count: countIn(inRange, name), countBefore: countIn(earlier, name) }))
    .filter(({ count, countBefore }) => count + countBefore > 0)
    .sort((a, b) => b.count - a.count);

  return {
    dates,
    totals: figures(inRange),
    before: earlier && { dates: { from, to }, ...figures(earlier) },
    when,
    weeks,
    triggers,
    reactions,
    finishedCount: sessions.filter((session) => session.completed && isInRange(session)).length,
    helpfulness,
    signs: ranked(SIGN_NAMES, "signs"),
  };
}

test("every figure equals a naive calculation", () => {
  const at = fc.integer({ min: -170 * 24, max: 6 * 24 }).map((hours) => WEDNESDAY + hours * 3_600_000);
  const level = fc.integer({ min: 1, max: 10 });
  const techniqueId = fc.constantFrom(...TECHNIQUE_IDS);
  const episode = fc.record({
    at,
    offset: fc.constantFrom(-660, -480, 0, 60, 345, 840),
    intensity: level,
    triggers: fc.subarray(PRESET_NAMES),
    signs: fc.subarray(SIGN_NAMES),
    reactions: fc.subarray(REACTION_NAMES, { maxLength: 2 }),
    strategies: fc.dictionary(fc.constantFrom(...STRATEGY_IDS), fc.constantFrom("used", "helped")),
    techniques: fc.dictionary(techniqueId, fc.constantFrom("used", "helped")),
  });
  const session = fc.record({ at, techniqueId, completed: fc.nat(1), feelingAfter: fc.option(level) });
  const histories = fc.record({
    episodes: fc.array(episode, { minLength: 1, maxLength: 60, size: "max" }),
    sessions: fc.array(session, { maxLength: 40, size: "max" }),
    weekCount: fc.constantFrom(4, 12, null),
    today: fc.nat(6).map((days) => WEDNESDAY + days * DAY_MS),
  });
  return fc.assert(
    fc.asyncProperty(histories, async (history) => {
      expect(await insightsFor(history)).toMatchObject(naiveInsights(history));
    }),
    { numRuns: 150 },
  );
});

test("87 over 20 rounds up to 4.4", async () => {
  const episodes = Array.from({ length: 20 }, (_, index) => ({ intensity: index < 7 ? 5 : 4 }));
  expect((await insightsFor({ episodes })).weeks.at(-1)).toEqual({
    start: "2027-01-04",
    count: 20,
    average: 4.4,
    highest: 5,
  });
});

test.each([4, 12, null])("ratings from before the first episode count in the range %s", async (weekCount) => {
  const episodes = [1, 2, 3].map(() => ({ techniques: { box: "used" } }));
  const sessions = [9, 9, 3].map((feelingAfter) => ({
    at: WEDNESDAY - (feelingAfter === 9) * 7 * DAY_MS,
    techniqueId: "box",
    feelingAfter,
  }));
  expect((await insightsFor({ episodes, sessions, weekCount })).helpfulness).toMatchObject([{ feelingAfter: 7 }]);
});

test.each([
  [[0, 40, 50], "12 weeks"],
  [[0, 40, 100], "All time"],
  [[0, 100], undefined],
])("with episodes %j days ago, the range with enough is %s", async (ages, label) => {
  const episodes = ages.map((days) => ({ at: WEDNESDAY - days * DAY_MS }));
  expect((await insightsFor({ episodes })).fullRange?.label).toBe(label);
});

test("a rated technique that was used once is not listed", async () => {
  const sessions = [{ at: WEDNESDAY, techniqueId: "box", feelingAfter: 2 }];
  expect((await insightsFor({ episodes: [{ techniques: { box: "helped" } }], sessions })).helpfulness).toEqual([]);
});

test.each([
  ["a new user's 30 days in a row", Array.from({ length: 30 }, (_, day) => day), null],
  ["an older user's rise from 2 to 20", [90, 40, 41, ...Array(20).fill(3)], 2],
])("the comparison is true for %s", async (_, ages, count) => {
  const { before } = await insightsFor({ episodes: ages.map((days) => ({ at: WEDNESDAY - days * DAY_MS })) });
  expect(before && before.count).toBe(count);
});

test("the last 7 days take in an episode from across the date line, and so do their dates", async () => {
  const episodes = [-1, 6, 7].map((days) => ({ at: WEDNESDAY - days * DAY_MS }));
  expect(await insightsFor({ episodes, weekCount: "7d" })).toMatchObject({
    totals: { count: 2 },
    dates: { from: "2026-12-31", to: "2027-01-07" },
  });
});
