// From an exercise to its episode: at once, or later from Home.
import { screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS } from "@/entities/time/moment";
import { comeBackAt, killAndRestart, launch, NOW, press, rows, tap } from "../support/phone";
import { travelTo } from "../support/timeZone";

beforeEach(() => {
  travelTo("Europe/Berlin");
  return launch();
});

async function exercise(techniqueId, feeling) {
  await (screen.queryByTestId("done") ? press("Try another") : tap("sos"));
  await tap(`technique-${techniqueId}`);
  await press("End");
  await tap(`feeling-${feeling}`);
}

async function save() {
  await tap("intensity-8");
  await press("Save");
}

const links = () =>
  rows("SELECT exerciseSessionId NOT NULL AS isLinked, helped FROM episodes LEFT JOIN episodeTechniques");
const offer = () => screen.queryByTestId("unlogged-exercise");

test.each([
  ["one tap says that it helped", ["it-helped"], { isLinked: 1, helped: 1 }],
  ["a second tap goes back to used", ["it-helped", "it-helped"], { isLinked: 1, helped: 0 }],
  ["not used lets it go", ["use-box", "use-box"], { isLinked: 0, helped: null }],
])("in the log, %s, and Home does not offer it again", async (_, taps, expected) => {
  await exercise("box", 4);
  await press("Log this episode");
  await tap(...taps);
  await save();
  expect([links(), offer()]).toEqual([[expected], null]);
});

test("an edit that passes through not used keeps the exercise and its rating", async () => {
  await exercise("box", 4);
  await press("Log this episode");
  await tap("it-helped");
  await save();
  await tap("episode-row");
  await press("Edit");
  await tap("use-box", "use-box");
  await press("Save");
  expect(links()).toEqual([{ isLinked: 1, helped: 0 }]);
  expect(screen.getByText("8, then 4 after Box breathing")).toBeOnTheScreen();
});

test("after a chain the card asks about the last, and deleting the episode takes every rating", async () => {
  await exercise("calmBreath", 10);
  await exercise("box", 8);
  await press("Log this episode");
  expect(screen.getByTestId("exercise-card")).toHaveTextContent(/Did Box breathing help\?You were at 8 afterwards/);
  await save();
  await tap("episode-row");
  await press("Delete");
  await tap("confirm");
  expect(rows("SELECT id FROM sessions")).toEqual([]);
});

test("a log that was left empty for two days takes the exercise's time", async () => {
  await press("Log an episode");
  await comeBackAt(NOW + 2 * DAY_MS);
  await exercise("box", 4);
  await press("Log this episode");
  await save();
  expect(
    rows("SELECT episodes.localDate, timing, occurredAt = startedAt AS isAtStart FROM episodes, sessions"),
  ).toEqual([{ localDate: "2027-01-08", timing: "during", isAtStart: 1 }]);
});

describe("Home's offer", () => {
  beforeEach(async () => {
    await exercise("pmr", 3);
    await press("Close");
    await exercise("calmBreath", 10);
    await exercise("box", 9);
    await press("Close");
  });

  test("opens the log of the latest chain, also after a kill", async () => {
    await killAndRestart();
    expect(offer()).toHaveTextContent(/Calming breath and Box breathing, today/);
    await tap("unlogged-exercise");
    expect(screen.getByTestId("timing-during")).toBeChecked();
    await save();
    await tap("episode-row");
    expect(screen.getByText("8, then 10 after Calming breath, then 9 after Box breathing")).toBeOnTheScreen();
  });

  test("passes over exercises that are in a draft", async () => {
    await tap("unlogged-exercise");
    await press("Back", "Keep as a draft");
    expect(offer()).toHaveTextContent(/Muscle relaxation/);
  });

  test("can be dismissed for good, which keeps the ratings", async () => {
    await tap("dismiss-exercise");
    await killAndRestart();
    expect([offer(), rows("SELECT id FROM sessions WHERE feelingAfter").length]).toEqual([null, 3]);
  });

  test("lasts twelve hours", async () => {
    await comeBackAt(NOW + 11.9 * HOUR_MS);
    expect(offer()).toBeOnTheScreen();
    await comeBackAt(NOW + 12.1 * HOUR_MS);
    expect(offer()).toBeNull();
  });
});
