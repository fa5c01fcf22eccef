import { NavigationContainer } from "@react-navigation/native";
import { getCalendars } from "expo-localization";
import { screen } from "@testing-library/react-native";
import { Appearance, Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { themes } from "@/styles/palette";
import appConfig from "../../app.config";
import { feltPulses } from "../support/exercise";
import { anEpisode } from "../support/episodes";
import {
  button,
  emit,
  failWrites,
  killAndRestart,
  launch,
  NOW,
  press,
  rows,
  settle,
  stallDisk,
  start,
  tap,
  type,
} from "../support/phone";
import { dumpTables } from "../support/rows";
import { fillHistory } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

test("the notice has no SOS, and never returns after Continue", async () => {
  await start();
  expect(screen.queryByTestId("sos")).toBeNull();
  for (const line of [/^Sage helps/, /SOS .* won't call anyone/]) expect(screen.getByText(line)).toBeOnTheScreen();
  await press("Continue");
  await killAndRestart();
  expect(button("Log an episode")).toBeOnTheScreen();
});

test("the notice shows while a new file is being set up, and a Continue from then is kept", async () => {
  let finishSetUp;
  disk.intercept((sql) => sql.startsWith("CREATE TABLE drafts") && new Promise((resolve) => (finishSetUp = resolve)));
  await start();
  await press("Continue");
  expect(screen.queryByRole("alert")).toBeNull();

  finishSetUp();
  await settle();
  expect(button("Log an episode")).toBeOnTheScreen();
  expect(rows("SELECT disclaimerAcknowledged FROM settings")).toEqual([{ disclaimerAcknowledged: 1 }]);
});

test("SOS works while the database is opening, without vibrating, and its session is stored after", async () => {
  const release = stallDisk();
  await start();
  await tap("sos", "technique-calmBreath");
  expect(screen.getByTestId("phase-label")).toHaveTextContent("Breathe in");
  expect(feltPulses()).toEqual([]);
  await press("End");
  await tap("feeling-4");

  release();
  await settle();
  expect(button("Log this episode")).toBeOnTheScreen();
  expect(rows("SELECT techniqueId, feelingAfter FROM sessions")).toEqual([
    { techniqueId: "calmBreath", feelingAfter: 4 },
  ]);
});

test("after a failed migration SOS works, Done offers no log, and Retry opens the app", async () => {
  disk.intercept((sql) => {
    if (sql.startsWith("CREATE INDEX")) throw new Error("CHECK constraint failed");
  });
  await start();
  expect(screen.getByRole("alert")).toHaveTextContent(/The update couldn't open/);
  await tap("sos", "technique-countdown10");
  await press("End");
  expect(screen.queryByRole("button", { name: "Log this episode" })).toBeNull();
  disk.intercept(null);
  await press("Close", "Retry");
  expect(button("Continue")).toBeOnTheScreen();
});

test("an error in one screen leaves SOS and the logs reachable", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await launch(({ episodes }) => episodes.save(anEpisode()));
  disk.intercept((sql) => {
    if (sql.includes("intensitySum")) throw new Error("Insights is broken");
  });
  await tap("tab-insights");
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't show this screen/);
  await tap("sos");
  await press("Close");
  await tap("tab-history");
  expect(screen.getAllByTestId("episode-row")).toHaveLength(1);

  disk.intercept(null);
  await tap("tab-insights");
  await press("Try again");
  expect(screen.getByText("Log a few more episodes to see patterns.")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("leaving on Sunday and returning on Monday gives Monday's greeting and day names", async () => {
  jest.setSystemTime(Date.parse("2027-01-10T21:00+01:00"));
  await launch(({ episodes }) => episodes.save(anEpisode()));
  expect(screen.getByText("Today, 9:00 PM")).toBeOnTheScreen();
  await emit("change", "background");
  jest.setSystemTime(Date.parse("2027-01-11T08:00+01:00"));
  await emit("change", "active");
  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(screen.getByText("Yesterday, 9:00 PM")).toBeOnTheScreen();
});

test("a change to 24 hours shows on coming back", async () => {
  await launch(({ episodes }) => episodes.save(anEpisode()));
  await tap("tab-history");
  const usual = getCalendars.getMockImplementation();
  getCalendars.mockImplementation(() => [{ uses24hourClock: true }]);
  await emit("change", "active");
  getCalendars.mockImplementation(usual);
  expect(screen.getByText("18:40")).toBeOnTheScreen();
});

test("an autosave reruns no query of a tab that is out of sight", async () => {
  await launch();
  await tap("tab-insights", "tab-history", "tab-home");
  await press("Log an episode");
  const statements = [];
  disk.intercept((sql) => statements.push(sql.split(" ")[0]));
  await type("notes", "Typing");
  await settle();
  expect(statements).toEqual(["BEGIN", "REPLACE", "COMMIT"]);
});

test("the file is rebuilt once after a deletion, when the app is left and not before", async () => {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Private" })));
  let rebuilds = 0;
  disk.intercept((sql) => sql.startsWith("VACUUM") && rebuilds++);
  const rebuildsAfterLeaving = async () => {
    await emit("change", "background");
    await emit("change", "active");
    await settle();
    return rebuilds;
  };
  expect(await rebuildsAfterLeaving()).toBe(0);
  await tap("episode-row");
  await press("Delete");
  await tap("confirm");
  expect([rebuilds, await rebuildsAfterLeaving(), await rebuildsAfterLeaving()]).toEqual([0, 1, 1]);
});

test("iOS covers the screen while the app is inactive", async () => {
  await launch();
  await emit("change", "inactive");
  expect(screen.queryAllByTestId("privacy-cover")).toHaveLength(Platform.OS === "ios" ? 1 : 0);
  expect(KeyboardController.dismiss.mock.calls).toEqual(Platform.OS === "ios" ? [[{ animated: false }]] : []);
  await emit("change", "active");
  expect(screen.queryByTestId("privacy-cover")).toBeNull();
});

test("with Dark chosen no light page shows at launch, and the system's own parts follow the choice", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await launch(({ settings }) => settings.update({ theme: "dark" }));
  disk.shutDown();
  screen.unmount();
  const release = stallDisk();
  await start();
  await tap("sos");
  const page = () => screen.UNSAFE_getByType(NavigationContainer).props.theme.colors.background;
  expect(page()).toBe(appConfig.backgroundColor);
  release();
  await settle();
  expect([page(), setColorScheme.mock.lastCall]).toEqual([themes.dark.page, ["dark"]]);
  await press("Close");
  await tap("open-settings", "theme-system");
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("an article that teaches an exercise starts it, and Close returns there", async () => {
  await launch();
  await tap("tab-learn");
  await press("When to seek professional help, 5 min read");
  expect(screen.queryByTestId("start-exercise")).toBeNull();
  await press("Back", "Why counting to 10 works, 30 sec read", "Try the countdown");
  expect(screen.getByTestId("phase-label")).toHaveTextContent("10");
  await press("End", "Close");
  expect(screen.getByTestId("article")).toBeOnTheScreen();
});

test("every tab and an article render on this platform", async () => {
  await launch(() => fillHistory(disk.db, { count: 40, now: NOW }));
  await tap("tab-history");
  expect(screen.getAllByTestId("day-heading").length).toBeGreaterThan(3);
  await tap("tab-insights");
  expect(screen.getAllByTestId("top-trigger")).toHaveLength(5);
  await tap("tab-learn");
  await press("The anger cycle, 5 min read");
  expect(screen.getByRole("heading", { name: "Where to step in" })).toBeOnTheScreen();
});

const LISTS = "Triggers and other lists";

test.each([
  ["haptics", () => tap("haptics")],
  ["the sound", () => tap("sound-tones")],
  ["the theme", () => tap("theme-dark")],
  ["archiving", () => press(LISTS, "Archive Work")],
  ["renaming", () => press(LISTS, "Rename Queues", "Save")],
  ["deleting", () => press(LISTS, "Delete Queues").then(() => tap("confirm"))],
  [
    "erasing",
    () =>
      press("Erase all data")
        .then(() => type("erase-word", "ERASE"))
        .then(() => tap("confirm")),
  ],
])("in Settings a failed write of %s says so and changes nothing", async (_, change) => {
  await launch(({ triggers }) => triggers.add("Queues"));
  await tap("open-settings");
  const before = dumpTables(disk.db);
  failWrites(true);
  await change();
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save. Please try again.");
  expect(dumpTables(disk.db)).toEqual(before);
  if (screen.queryByTestId("lists")) await tap("back");
  expect(screen.getByTestId("haptics")).toBeChecked();
  expect(screen.getByTestId("theme-system")).toBeChecked();
});

test("a name can be added to a list, and an old error goes with the next change", async () => {
  await launch();
  await tap("open-settings", "open-lists");
  failWrites(true);
  await press("Archive Work");
  failWrites(false);
  await tap("add-reaction");
  await type("reaction-name", " Sulked ");
  await tap("confirm-reaction");
  expect([button("Rename Sulked") !== null, screen.queryByRole("alert")]).toEqual([true, null]);
});

test("adding a name that is archived offers to restore it", async () => {
  await launch();
  await tap("open-settings", "open-lists", "add-trigger");
  await type("trigger-name", " WORK ");
  await tap("confirm-trigger");
  expect(screen.queryByText("Restore “Work”")).toBeNull();
  await press("Archive Work");
  await tap("confirm-trigger");
  await press("Restore “Work”");
  expect([button("Archive Work") !== null, screen.queryByTestId("trigger-name")]).toEqual([true, null]);
});
