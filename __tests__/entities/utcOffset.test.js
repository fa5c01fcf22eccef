import { momentAt, momentFromWallTime } from "@/entities/time/moment";
import { removeIntl, travelTo } from "../support/timeZone";

const AT = Date.parse("2027-01-06T18:40:00+01:00");

const answerWith = (parts) => {
  Intl.DateTimeFormat = class {
    formatToParts = () => Object.entries(parts).map(([type, value]) => ({ type, value }));
  };
};

// The engine started in Berlin.
beforeEach(() => jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-60));
afterEach(() => jest.restoreAllMocks());

test("the offset follows travel, though the engine's own stays behind", () => {
  const offsets = ["Europe/Berlin", "America/St_Johns", "Pacific/Kiritimati"].map((zone) => {
    travelTo(zone);
    return momentAt(AT).offset;
  });
  expect(offsets).toEqual([60, -210, 840]);
});

test("the order and the punctuation of the parts do not matter", () => {
  answerWith({ minute: "25", literal: " 1 ", hour: "23", day: "06" });
  expect(momentAt(AT).offset).toBe(345);
});

test.each([
  ["no Intl", removeIntl],
  ["no formatToParts", () => (Intl.DateTimeFormat = class {})],
  ["a missing part", () => answerWith({ day: "6", hour: "23" })],
  ["other digits", () => travelTo("Asia/Tokyo", { numberingSystem: "arab" })],
  ["another calendar", () => travelTo("Asia/Tokyo", { calendar: "hebrew" })],
  ["an unknown half of the day", () => answerWith({ day: "6", hour: "9", minute: "40", dayPeriod: "at night" })],
  ["an offset that no zone has", () => answerWith({ day: "6", hour: "23", minute: "19" })],
])("with %s, the offset is the engine's own", (_, breakRuntime) => {
  breakRuntime();
  expect(momentAt(AT).offset).toBe(60);
});

test("a mistyped year, from before there were zones, still has an offset in whole minutes", () => {
  travelTo("Europe/Berlin");
  Date.prototype.getTimezoneOffset.mockReturnValue(-53.4666);
  expect(momentFromWallTime("0026-04-09T12:00").offset).toBe(53);
});

test("importing the clock reads no time zone", () => {
  const readers = [jest.spyOn(Intl, "DateTimeFormat"), jest.spyOn(Date.prototype, "toLocaleString")];
  jest.isolateModules(() => require("@/stores/device"));
  for (const reader of [...readers, Date.prototype.getTimezoneOffset]) expect(reader).not.toHaveBeenCalled();
});
