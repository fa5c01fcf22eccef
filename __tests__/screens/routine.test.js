import { screen } from "@testing-library/react-native";
import { Platform, Vibration } from "react-native";
import { anEpisode } from "../support/episodes";
import { begin, feltPulses, label, waitUntil } from "../support/exercise";
import {
  button,
  emit,
  failWrites,
  killAndRestart,
  launch,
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

const timeLeft = () => screen.getByTestId("time-left").props.children;
const areOptionsShown = () => screen.getByTestId("options").props.pointerEvents !== "none";

test("the length, No holds and a known intro outlast a restart, and the sheet says what a tap will start", async () => {
  await launch();
  await begin("box");
  await tap("length-1", "no-holds");
  await waitUntil(61_000);
  expect(screen.getByText("Box breathing, finished")).toBeOnTheScreen();
  await killAndRestart();
  await tap("sos");
  await press("Box breathing, 48 sec");
  expect([label(), timeLeft()]).toEqual(["Breathe in", "0:48"]);
  await wait(4000);
  expect(label()).toBe("Breathe out");
});

test("four breaths of 4-7-8 are a finished exercise", async () => {
  await launch();
  await begin("breath478");
  await tap("length-0.5");
  await waitUntil(76_100);
  expect(rows("SELECT completed FROM sessions")).toEqual([{ completed: 1 }]);
});

test("No holds works when nothing can be stored", async () => {
  await launch();
  failWrites(true);
  await begin("breath478");
  await waitUntil(5000);
  expect(label()).toBe("Hold");
  await tap("no-holds");
  expect(label()).toBe("Breathe out");
});

test("a stored No holds reaches an exercise that began before the settings were read", async () => {
  await launch(({ settings }) => settings.update({ noHolds: true }));
  disk.shutDown();
  screen.unmount();
  const release = stallDisk();
  await start();
  await begin("breath478");
  release();
  await waitUntil(4500);
  expect(label()).toBe("Breathe out");
});

test("paused, muscle relaxation gives no order, and an injured part can be skipped", async () => {
  await launch();
  await begin("pmr");
  await waitUntil(31_000);
  await press("Pause");
  expect([label(), screen.queryByText(/fists/)]).toEqual(["Paused", null]);
  await tap("skip-part");
  expect(screen.getByText("Upper arms, part 2 of 8")).toBeOnTheScreen();
  await press("Resume");
  expect([label(), timeLeft()]).toEqual(["Upper arms", "4:10"]);
});

test("the options go at the second breath, but never for a screen reader", async () => {
  await launch();
  await begin("breath478");
  await waitUntil(18_900);
  expect(areOptionsShown()).toBe(true);
  await wait(200);
  expect(areOptionsShown()).toBe(false);
  await emit("screenReaderChanged", true);
  expect(areOptionsShown()).toBe(true);
});

test.each([
  ["the one that has helped most", { pmr: "helped", box: "used" }, ["technique-pmr"]],
  ["none while nothing has helped", { box: "used" }, []],
])("the sheet marks %s", async (_, techniques, marked) => {
  await launch(({ episodes }) => Promise.all(["a", "b"].map((id) => episodes.save(anEpisode({ id, techniques })))));
  await tap("sos");
  expect(screen.queryAllByRole("button", { name: /helps most/ }).map(({ props }) => props.testID)).toEqual(marked);
});

test("Done offers Again, is still there after the sheet, and has a line for 7 or more", async () => {
  await launch();
  await begin("calmBreath");
  await press("End");
  await tap("feeling-6");
  expect(screen.queryByText(/take a break/)).toBeNull();
  await tap("feeling-7");
  await press("Try another exercise", "Close");
  expect(screen.getByText(/take a break/)).toBeOnTheScreen();
  await tap("again");
  await press("End", "Close");
  expect(rows("SELECT techniqueId, feelingAfter FROM sessions")).toEqual(
    [7, null].map((feelingAfter) => ({ techniqueId: "calmBreath", feelingAfter })),
  );
  expect(button("Log an episode")).toBeOnTheScreen();
});

test("the last step says Finish, and End does not let a long answer past its limit", async () => {
  await launch();
  await begin("reframe");
  await press("Next", "Next", "Next", "Next");
  await type("answer", "x".repeat(320));
  expect([button("Finish"), button("Back")].map(({ props }) => props.accessibilityState.disabled)).toEqual([
    true,
    true,
  ]);
  await press("End", "Go back");
  expect(screen.getByTestId("answer").props.value).toHaveLength(320);
  await press("End", "Shorten it and end", "Log this episode");
  expect(screen.getByTestId("notes").props.value).toMatch(/\?\nx{300}$/);
});

test("with a broken database nothing untrue is said, and Eyes closed can still get its cues", async () => {
  disk.putFile(Buffer.from("Dear diary ".repeat(900)));
  await start();
  await begin("reframe");
  expect(screen.getByText("Answers are not kept.")).toBeOnTheScreen();
  await press("End", "Close");
  await begin("pmr");
  await press("Eyes closed");
  expect(screen.getByText(/^Nothing will vibrate or sound/)).toBeOnTheScreen();
  expect(screen.getByText(/^The order: hands, upper arms, .* legs\.$/)).toBeOnTheScreen();
  await press("Turn on haptics");
  await waitUntil(10_100);
  expect(feltPulses()).toEqual([10_000]);
});

test("Eyes closed hides Android's bar, and the back button leaves it without ending", async () => {
  await launch();
  await begin("box");
  await press("Eyes closed");
  const hiddenBars = () => screen.UNSAFE_queryAllByType("NavigationBar").filter(({ props }) => props.hidden);
  expect(hiddenBars()).toHaveLength(Platform.OS === "android" ? 1 : 0);
  await pressBack();
  expect([button("Pause") !== null, hiddenBars()]).toEqual([true, []]);
});

test("no rhythm loses a tap to a stall, and on Android each is one pattern of over a second", async () => {
  await launch();
  await begin("countdown10");
  await waitUntil(10_000);
  const now = performance.now.bind(performance);
  const stall = jest.spyOn(performance, "now").mockImplementation(() => now() + 900);
  await wait(2000);
  await settle();
  expect(feltPulses()).toHaveLength(16);
  stall.mockRestore();
  const lengths = Vibration.vibrate.mock.calls.map(([pattern]) => pattern.reduce((sum, ms) => sum + ms));
  expect(lengths.filter((ms) => ms > 1000)).toHaveLength(Platform.OS === "android" ? 11 : 0);
});
