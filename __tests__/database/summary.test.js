import { buildInsights } from "@/entities/insights/insights";
import { rangeOf } from "@/entities/insights/range";
import { formatSummary } from "@/entities/reports/summary";
import { DAY_MS, timeOfDay } from "@/entities/time/moment";
import { openMemoryRepository } from "@/services/database/repository";
import { insertEpisode, insertSession, insertTrigger } from "../support/rows";
import { disk } from "../support/sqliteNative";

const NOON = Date.parse("2027-01-06T12:00+01:00");
const AWKWARD_NAME = "<img src=x>&";

async function summaryOf(value, isPrivateIncluded, today = "2027-01-06") {
  const repository = await openMemoryRepository();
  insertTrigger(disk.db, AWKWARD_NAME);
  insertSession(disk.db, { at: NOON, techniqueId: "pmr" });
  for (const [daysAgo, intensity] of [
    [13, 5],
    [3, 2],
    [0, 3],
  ])
    insertEpisode(disk.db, { at: NOON - daysAgo * DAY_MS, intensity });
  insertEpisode(disk.db, {
    at: NOON - DAY_MS,
    intensity: 10,
    triggers: ["Money", AWKWARD_NAME],
    signs: ["Pacing"],
    reactions: ["Shouted"],
    techniques: { box: "used" },
    notes: "<script>A mug",
  });
  const range = rangeOf(value, today);
  return formatSummary({
    ...(await repository.backups.episodesIn(range)),
    insights: buildInsights(await repository.tally(range), range),
    plan: "<u>Walk out",
    isPrivateIncluded,
    formatTime: timeOfDay,
  });
}

test("page one has the dates, the figures, both charts, the highest episode and the exercises", async () => {
  const [pageOne] = (await summaryOf("7d", false)).match(/<section[^]*<\/section>/);
  const words = pageOne.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
  for (const part of [
    "31 December 2026 to 6 January 2027, compared with 24 December 2026 to 30 December 2026 Name",
    "Episodes 3 1 before Average 5.0 5.0 before Highest 10 5 before",
    "Episodes per day 0 0 0 1 0 1 1",
    "2 2.0 10 10.0 3 3.0",
    "10 of 10 , on Tuesday 5 January 2027 at 12:00. What set it off: Money",
    "Early signs: Pacing Tried: Box breathing",
    "1 exercise: Muscle relaxation (1).",
  ]) {
    expect(words).toContain(part);
  }
});

test.each(["7d", "4", "all"])(
  "the range %s keeps the user's text as text, and private details out unless asked",
  async (value) => {
    const [plain, full] = [await summaryOf(value, false), await summaryOf(value, true)];
    expect(full).not.toMatch(/<img|<script|<u>|NaN|undefined|null|false/);
    expect(full).toMatch(/Shouted[^]*&#60;u&#62;Walk out[^]*&#60;script&#62;A mug/);
    expect(plain).not.toMatch(/Shouted|Walk out|A mug/);
  },
);

test("a week with no episodes has a first page too", async () => {
  const html = await summaryOf("7d", false, "2027-01-13");
  expect(html).toContain("Episodes<b>0</b>3 before");
  expect(html).not.toMatch(/highest episode|NaN|null/);
});
