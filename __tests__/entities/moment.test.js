import * as fc from "fast-check";
import { mondayOf, nameDay } from "@/entities/time/calendar";
import { probablyMeant, timeProblem } from "@/entities/episode/episode";
import { dayOf, MINUTE_MS, momentAt, momentFromWallTime, wallTimeOf } from "@/entities/time/moment";
import { travelTo, wallClockIn, ZONES } from "../support/timeZone";

const zones = fc.constantFrom(...ZONES);
const instants = fc
  .integer({ min: Date.UTC(2017, 0) / MINUTE_MS, max: Date.UTC(2037, 0) / MINUTE_MS })
  .map((n) => n * MINUTE_MS);
const isoOf = ({ at }) => new Date(at).toISOString();

test("a moment keeps the wall clock of where it happened, wherever it is read", () =>
  fc.assert(
    fc.property(zones, zones, instants, fc.constantFrom("h12", "h23", "h24"), (home, abroad, at, hourCycle) => {
      travelTo(home, { hourCycle });
      const moment = momentAt(at);
      travelTo(abroad);
      expect(wallTimeOf(moment)).toBe(wallClockIn(home, at).slice(0, 16));
    }),
  ));

test("a time that is entered stays as entered, at an instant when the wall showed it", () =>
  fc.assert(
    fc.property(zones, instants, (zone, at) => {
      travelTo(zone);
      const wallTime = wallClockIn(zone, at).slice(0, 16);
      const moment = momentFromWallTime(wallTime);
      expect([wallTimeOf(moment), wallClockIn(zone, moment.at).slice(0, 16)]).toEqual([wallTime, wallTime]);
    }),
  ));

describe("in Berlin", () => {
  beforeEach(() => travelTo("Europe/Berlin"));

  test("a winter time entered over a summer one takes winter's offset", () => {
    const moment = momentFromWallTime("2026-03-27T21:15", momentAt(Date.parse("2026-04-10T10:00Z")));
    expect([isoOf(moment), moment.offset]).toEqual(["2026-03-27T20:15:00.000Z", 60]);
  });

  test("an hour that occurs twice is not moved by entering it again", () => {
    const second = momentAt(Date.parse("2026-10-25T01:30Z"));
    expect(momentFromWallTime("2026-10-25T02:30", second)).toEqual(second);
  });

  test("an hour that was skipped is kept as typed", () => {
    expect(wallTimeOf(momentFromWallTime("2026-03-29T02:30"))).toBe("2026-03-29T02:30");
  });

  test("Monday 01:30 is Monday, and the new week", () => {
    const day = dayOf(momentAt(Date.parse("2027-01-04T00:30+01:00") + 60 * MINUTE_MS));
    expect([day, mondayOf(day), mondayOf("2027-01-03")]).toEqual(["2027-01-04", "2027-01-04", "2026-12-28"]);
  });

  test("changing the time from abroad keeps the episode's own zone", () => {
    const original = momentAt(Date.parse("2026-07-01T23:15+02:00"));
    travelTo("America/Los_Angeles");
    expect(isoOf(momentFromWallTime("2026-07-01T23:45", original))).toBe("2026-07-01T21:45:00.000Z");
  });

  test("23:30 chosen just after midnight is probably yesterday, and next week is not", () => {
    const now = Date.parse("2027-01-06T00:10+01:00");
    expect(wallTimeOf(probablyMeant(momentFromWallTime("2027-01-06T23:30"), now))).toBe("2027-01-05T23:30");
    expect(probablyMeant(momentFromWallTime("2027-01-13T23:30"), now)).toBeNull();
  });
});

describe("the time rule", () => {
  const now = Date.parse("2027-01-06T12:00Z");
  const at = (iso) => ({ at: Date.parse(iso), offset: 0 });

  test.each([
    ["2027-01-06T12:05:00Z", null],
    ["2027-01-06T12:05:01Z", "That's in the future. Choose a time that has already passed."],
    ["2017-01-06T12:00:00Z", null],
    ["2017-01-06T11:59:00Z", "That's more than ten years ago. Check the year."],
  ])("%s gives %s", (iso, message) => {
    expect(timeProblem(at(iso), null, now)).toBe(message);
  });

  test("passes a stored time that is unchanged, though the clock was set back", () => {
    expect(timeProblem(at("2027-02-01T00:00Z"), at("2027-02-01T00:00Z"), now)).toBeNull();
  });

  test("asks for the rest of a half-entered time", () => {
    expect(timeProblem(momentFromWallTime(""), null, now)).toBe("Enter a complete date and time.");
  });
});

test.each([
  ["2027-01-06", "Today"],
  ["2027-01-05", "Yesterday"],
  ["2027-01-04", "Monday 4 January"],
  ["2026-12-31", "Thursday 31 December 2026"],
])("%s is called %s", (day, name) => {
  expect(nameDay(day, "2027-01-06")).toBe(name);
});
