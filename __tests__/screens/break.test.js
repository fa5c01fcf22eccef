import { rendersDuring } from "../support/renders";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { MINUTE_MS } from "@/entities/time/moment";
import nativeKeepAwake from "../../node_modules/expo-keep-awake/src/ExpoKeepAwake";
import { noDatabase } from "../support/damage";
import {
  button,
  comeBackAt,
  failWrites,
  killAndRestart,
  launch,
  NOW,
  press,
  pressBack,
  rows,
  settle,
  stallDisk,
  start,
  tap,
  type,
  wait,
} from "../support/phone";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

const returnTime = () => screen.queryByTestId("break-until")?.props.children;
const after = (minutes) => NOW + minutes * MINUTE_MS;

async function takeBreak(prepare) {
  await launch(prepare);
  await tap("sos", "take-break");
}

test("the promised time holds through a kill, a locked phone and a second Take a break", async () => {
  await takeBreak();
  expect(screen.getByTestId("break")).toHaveTextContent(/20 min leftI need a break.I'll be back at7:01 PM/);
  await tap("extend-break");
  await killAndRestart();
  await comeBackAt(after(21));
  await tap("sos", "take-break");
  expect([returnTime(), screen.getByRole("timer").props.children]).toEqual(["7:11 PM", "10 min left"]);
  expect(nativeKeepAwake.activate).not.toHaveBeenCalled();
});

test.each([
  ["midnight", "2027-01-06T23:50+01:00", "12:11 AM"],
  ["the clocks going forward", "2027-03-28T01:50+01:00", "3:11 AM"],
  ["the clocks going back", "2027-10-31T02:50+02:00", "2:11 AM"],
])("across %s, the time is what the wall clock will show", async (_, at, time) => {
  jest.setSystemTime(Date.parse(at));
  await takeBreak();
  const promised = returnTime();
  await comeBackAt(Date.parse(at) + 16 * MINUTE_MS);
  expect([promised, returnTime(), screen.getByRole("timer").props.children]).toEqual([time, time, "5 min left"]);
});

test("when the time is up it says so, and more time counts from now", async () => {
  await takeBreak();
  await comeBackAt(after(50));
  expect(screen.getByText("Go back now, or tell them that you need longer.")).toBeOnTheScreen();
  await tap("extend-break");
  expect(returnTime()).toBe("7:41 PM");
});

test.each([
  ["a return to the app", comeBackAt],
  ["a launch", (at) => Promise.resolve(jest.setSystemTime(at)).then(killAndRestart)],
])("two hours after its time, %s finds no break", async (_, openAt) => {
  await takeBreak();
  await openAt(after(140));
  expect(returnTime()).toBe("7:01 PM");
  await openAt(after(141));
  await settle();
  expect([returnTime(), button("Log an episode") !== null]).toEqual([undefined, true]);
});

test("Android's back asks, and only an answer ends the break", async () => {
  await takeBreak();
  await pressBack();
  await tap("cancel");
  expect(returnTime()).toBe("7:01 PM");
  await press("I'm back", "Close");
  await killAndRestart();
  expect(returnTime()).toBeUndefined();
});

test("its log has its start, its strategy, and the exercises from before and after a kill", async () => {
  await launch();
  await tap("sos", "technique-box");
  await press("End");
  await tap("feeling-6");
  expect(screen.queryByTestId("take-break")).toBeNull();
  await tap("feeling-9");
  await comeBackAt(after(2));
  await tap("take-break");
  await killAndRestart();
  await comeBackAt(after(9));
  await tap("sos", "technique-reframe");
  await type("answer", "He left");
  await press("End", "Close");
  expect(screen.getByText(/answers aren't saved until/)).toBeOnTheScreen();
  await press("I'm back", "Log this episode");
  await tap("intensity-9");
  await press("Save");
  await tap("episode-row");
  expect(screen.getByTestId("episode-detail")).toHaveTextContent(
    /6:42 PM.*9 after Box breathing.*He left.*TriedBox breathing, Reframing, Taking a break/,
  );
});

test("Done's log is the break's, and does not end it", async () => {
  await takeBreak();
  await tap("sos", "technique-box");
  await press("End", "Log this episode");
  await tap("intensity-5");
  await press("Save");
  expect([returnTime(), rows("SELECT * FROM episodeStrategies").length]).toEqual(["7:01 PM", 1]);
});

test("a log that was begun before the break takes its exercises, and Save returns to the break", async () => {
  await launch();
  await press("Log an episode");
  await tap("intensity-8", "sos", "take-break", "sos", "technique-box");
  await press("End", "Log this episode");
  expect(button("Taking a break, used")).toBeOnTheScreen();
  await press("Save");
  expect(returnTime()).toBe("7:01 PM");
  await press("I'm back", "Close");
  await settle();
  expect([screen.queryByTestId("intensity-8"), screen.getAllByTestId("episode-row").length]).toEqual([null, 1]);
  expect(rows("SELECT intensity FROM episodes WHERE exerciseSessionId NOT NULL")).toEqual([{ intensity: 8 }]);
});

test("it waits beneath an exercise that was started before the database opened", async () => {
  await takeBreak();
  disk.shutDown();
  screen.unmount();
  const release = stallDisk();
  await start();
  await tap("sos", "technique-box");
  release();
  await settle();
  await press("End", "Close");
  expect(returnTime()).toBe("7:01 PM");
});

test.each([
  ["a broken database", () => Promise.resolve(disk.putFile(noDatabase())).then(start)],
  ["a disk that takes no writes", () => launch().then(() => failWrites(true))],
])("with %s it starts, grows and ends", async (_, open) => {
  await open();
  await tap("sos", "take-break", "extend-break");
  expect([returnTime(), screen.queryByRole("alert")]).toEqual(["7:11 PM", null]);
  await press("I'm back", "Close");
  await settle();
  expect(returnTime()).toBeUndefined();
});

test("it renders once a minute, and a screen reader hears the sentence once", async () => {
  await takeBreak();
  await wait(1000);
  const commits = await rendersDuring(async () => {
    for (let step = 0; step < 36; step++) await wait(5000);
  });
  expect(commits.filter(({ roots }) => roots.includes("Break"))).toHaveLength(3);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    Platform.OS === "ios" ? ["I need a break. I'll be back at 7:01 PM."] : [],
  );
});

test("the plan is folded until it is asked for, and again after the phone was locked", async () => {
  await takeBreak(({ settings }) => settings.update({ plan: "Walk the dog" }));
  expect(screen.queryByText("Walk the dog")).toBeNull();
  await tap("show-plan");
  expect(screen.getByText("Walk the dog")).toBeOnTheScreen();
  await comeBackAt(after(1));
  expect(screen.queryByText("Walk the dog")).toBeNull();
});

test.each([
  ["taking it again after its time", 30, () => tap("sos", "take-break"), "21 min left", "6:40 PM"],
  ["setting the clock back", -60, () => {}, "81 min left", "5:40 PM"],
])("after %s, the time left is true and the log can be saved", async (_, minutes, act, left, logTime) => {
  await takeBreak();
  await comeBackAt(after(minutes));
  await act();
  expect(screen.getByRole("timer")).toHaveTextContent(left);
  await press("I'm back", "Log this episode");
  expect([screen.getByTestId("occurred-in-words").props.children, screen.queryByRole("alert")]).toEqual([
    `Today, ${logTime}`,
    null,
  ]);
});

test("its question still leads to the log after three hours", async () => {
  await takeBreak();
  await tap("end-break");
  await comeBackAt(after(180));
  await press("Log this episode");
  expect(screen.getByTestId("occurred-in-words")).toHaveTextContent("Today, 6:40 PM");
});

test.each([
  ["I'm back", () => tap("end-break")],
  ["Android's back", pressBack],
])("while its log waits for a slow disk, %s asks nothing more", async (_, tryAgain) => {
  await takeBreak();
  const release = stallDisk();
  await press("I'm back", "Log this episode");
  await tryAgain();
  release();
  await settle();
  expect(screen.queryByText("Back from your break?")).toBeNull();
  expect(button("Taking a break, used")).toBeOnTheScreen();
});
