import * as fc from "fast-check";
import { buildInsights, rangeOf } from "@/entities/insights/insights";
import { DAY_MS } from "@/entities/time/moment";
import { techniques } from "@/entities/exercise/technique";
import { TAG_KINDS } from "@/entities/episode/tag";
import { openMemoryRepository } from "@/services/database/repository";
import { insertEpisode, insertSession, insertTag } from "../support/rows";
import { disk } from "../support/sqliteNative";

const TECHNIQUE_IDS = techniques.map(({ id }) => id);
const PRESET_NAMES = TAG_KINDS.triggers.presets;
const SIGN_NAMES = TAG_KINDS.signs.presets;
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
  const range = rangeOf(weekCount, toDay(today));
  return buildInsights(await repository.tally(range), range, toDay(today));
}

// A second calculation that shares nothing with the app's: plain filters, and rounding by long division.
function naiveInsights({ episodes, sessions, weekCount, today }) {
  const divide = (top, bottom) => Math.floor(top / bottom) + ((top % bottom) * 2 >= bottom ? 1 : 0);
  const mean = (values) => (values.length ? divide(10 * values.reduce((a, b) => a + b), values.length) / 10 : null);
  const weekOf = ({ at, offset = 60 }) => Math.floor((at + offset * 60_000 - 4 * DAY_MS) / (7 * DAY_MS));

  const thisWeek = weekOf({ at: today, offset: 0 });
  const first = weekCount ? thisWeek - weekCount + 1 : Math.min(...episodes.map(weekOf));
  const last = weekCount ? thisWeek : Math.max(thisWeek, ...episodes.map(weekOf));
  const isInRange = (item) => !weekCount || (weekOf(item) >= first && weekOf(item) <= last);
  const inRange = episodes.filter(isInRange);

  const weeks = Array.from({ length: last - first + 1 }, (_, index) => {
    const levels = inRange.filter((episode) => weekOf(episode) === first + index).map(({ intensity }) => intensity);
    return { monday: toDay(((first + index) * 7 + 4) * DAY_MS), count: levels.length, average: mean(levels) };
  });
  const ranked = (names, field) =>
    [...names]
      .sort()
      .map((name) => ({ name, count: inRange.filter((episode) => episode[field].includes(name)).length }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count)
      .map((row) => ({ ...row, percent: divide(100 * row.count, inRange.length) }));
  const topTriggers = ranked(PRESET_NAMES, "triggers").slice(0, 5);
  const effects = [...TECHNIQUE_IDS, ...STRATEGY_IDS]
    .map((id) => {
      const uses = inRange.map((episode) => episode.techniques[id] ?? episode.strategies[id]).filter(Boolean);
      const helped = uses.filter((value) => value === "helped").length;
      const rated = sessions.filter(
        (item) => item.techniqueId === id && item.completed && item.feelingAfter && isInRange(item),
      );
      const feelingAfter = mean(rated.map((session) => session.feelingAfter));
      return { id, used: uses.length, helped, percent: divide(100 * helped, uses.length), feelingAfter };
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
  const [now, before] = [0, weekCount].map((weeksBack) => {
    const levels = episodes
      .filter(
        (episode) =>
          weekOf(episode) >= first - weeksBack && toDay(wallClockOf(episode)) <= toDay(today - weeksBack * 7 * DAY_MS),
      )
      .map(({ intensity }) => intensity);
    return { count: levels.length, average: mean(levels) };
  });
  const comparison = weekCount && now.count > 2 && before.count > 2 ? { now, before } : null;

  return {
    when,
    comparison,
    episodeCount: inRange.length,
    weeks,
    topTriggers,
    effects,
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
  expect((await insightsFor({ episodes })).weeks.at(-1)).toEqual({ monday: "2027-01-04", count: 20, average: 4.4 });
});

test.each([4, 12, null])("ratings from before the first episode count in the range %s", async (weekCount) => {
  const episodes = [1, 2, 3].map(() => ({ techniques: { box: "used" } }));
  const sessions = [9, 9, 3].map((feelingAfter) => ({
    at: WEDNESDAY - (feelingAfter === 9) * 7 * DAY_MS,
    techniqueId: "box",
    feelingAfter,
  }));
  expect((await insightsFor({ episodes, sessions, weekCount })).effects).toMatchObject([{ feelingAfter: 7 }]);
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
  expect((await insightsFor({ episodes: [{ techniques: { box: "helped" } }], sessions })).effects).toEqual([]);
});
