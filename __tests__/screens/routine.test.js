import { screen } from "@testing-library/react-native";
import { Platform, Vibration } from "react-native";
import { noDatabase } from "../support/damage";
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
const isCautionShown = () => screen.getByTestId("receding").props.pointerEvents !== "none";

test("the length, skipped holds and a known intro outlast a restart, and the sheet says what a tap will start", async () => {
  await launch();
  await begin("box");
  await press("Pause");
  await tap("length-1", "no-holds");
  await press("Resume");
  await wait(110_000);
  expect(rows("SELECT completed FROM sessions")).toEqual([{ completed: 1 }]);
  await killAndRestart();
  await tap("sos");
  await press("Box breathing, 2 min");
  expect([label(), timeLeft(), screen.queryByTestId("caution")]).toEqual(["Breathe in", "1:36", null]);
  await wait(4000);
  expect(label()).toBe("Breathe out");
});

test("four breaths of 4-7-8 are a finished exercise", async () => {
  await launch();
  await begin("breath478");
  await press("Pause");
  await tap("length-0.5");
  await press("Resume");
  await wait(76_000);
  expect(rows("SELECT completed FROM sessions")).toEqual([{ completed: 1 }]);
});

test("skipping the holds works when nothing can be stored", async () => {
  await launch();
  failWrites(true);
  await begin("breath478");
  await waitUntil(5000);
  expect(label()).toBe("Hold");
  await tap("no-holds");
  expect(label()).toBe("Breathe out");
});

test("only a paused exercise can bring the holds back", async () => {
  await launch(({ settings }) => settings.update({ noHolds: true }));
  await begin("box");
  expect(screen.queryByTestId("no-holds")).toBeNull();
  await press("Pause");
  await tap("no-holds");
  expect(rows("SELECT noHolds FROM settings")).toEqual([{ noHolds: 0 }]);
});

test("choosing the shorter length in 4-7-8's rest finishes the exercise", async () => {
  await launch(({ settings }) => settings.update({ routines: { breath478: { rounds: 2 } } }));
  await begin("breath478");
  await waitUntil(153_000);
  await press("Pause");
  await tap("length-1");
  expect([screen.queryByTestId("done") !== null, rows("SELECT completed FROM sessions")]).toEqual([
    true,
    [{ completed: 1 }],
  ]);
});

test("every muscle group can be skipped without pausing, also by someone who knows the exercise", async () => {
  await launch(({ settings }) => settings.update({ routines: { pmr: { isIntroKnown: true } } }));
  await begin("pmr");
  const skipped = [];
  while (skipped.length < 8) {
    skipped.push(label());
    await tap("skip-part");
  }
  expect([new Set(skipped).size, timeLeft()]).toEqual([8, "0:40"]);
});

test("a stored choice to skip the holds reaches an exercise that began before the settings were read", async () => {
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
  expect(screen.getByTestId("options")).toHaveTextContent(/Part 2 of 8Upper arms/);
  await press("Resume");
  expect([label(), timeLeft()]).toEqual(["Upper arms", "4:10"]);
});

test("the caution goes at the second breath, but never for a screen reader", async () => {
  await launch();
  await begin("breath478");
  await waitUntil(18_900);
  expect(isCautionShown()).toBe(true);
  await wait(200);
  expect(isCautionShown()).toBe(false);
  await emit("screenReaderChanged", true);
  expect(isCautionShown()).toBe(true);
});

test.each([
  ["the one that has helped most", { pmr: "helped", box: "used" }, ["technique-pmr"]],
  ["none while nothing has helped", { box: "used" }, []],
])("the sheet marks %s", async (_, techniques, marked) => {
  await launch(({ episodes }) => Promise.all(["a", "b"].map((id) => episodes.save(anEpisode({ id, techniques })))));
  await tap("sos");
  expect(screen.queryAllByRole("button", { name: /often helps you/ }).map(({ props }) => props.testID)).toEqual(marked);
});

test("Done offers Again, is still there after the sheet, and has a line for 7 or more", async () => {
  await launch();
  await begin("calmBreath");
  await press("End");
  await tap("feeling-6");
  expect(screen.queryByText(/^Still angry/)).toBeNull();
  await tap("feeling-7");
  await press("Try another", "Close");
  expect(screen.getByText(/^Still angry/)).toBeOnTheScreen();
  await tap("again");
  await press("End", "Close");
  expect(rows("SELECT techniqueId, feelingAfter FROM sessions")).toEqual(
    [7, null].map((feelingAfter) => ({ techniqueId: "calmBreath", feelingAfter })),
  );
  expect(button("Log an episode")).toBeOnTheScreen();
});

test("neither Next nor End lets a long answer past its limit", async () => {
  await launch();
  await begin("reframe");
  await press("Next", "Next", "Next", "Next");
  await type("answer", "x".repeat(320));
  expect([button("Next"), button("Back")].map(({ props }) => props.accessibilityState.disabled)).toEqual([true, true]);
  await press("End", "Go back");
  expect(screen.getByTestId("answer").props.value).toHaveLength(320);
  await press("End", "Shorten it and end", "Log this episode");
  expect(screen.getByTestId("notes").props.value).toMatch(/\?\nx{300}$/);
});

test("with a broken database nothing untrue is said, and Eyes closed can still get its cues", async () => {
  disk.putFile(noDatabase());
  await start();
  await begin("reframe");
  expect(screen.getByText("Your answers won't be saved.")).toBeOnTheScreen();
  await press("End", "Close");
  await begin("pmr");
  await press("Eyes closed");
  expect([screen.queryByTestId("eyes-closed"), feltPulses()]).toEqual([null, []]);
  await press("Turn on vibration");
  expect(screen.getByText(/^You'll go through your hands, upper arms, .* legs\.$/)).toBeOnTheScreen();
  await wait(10_000);
  expect(feltPulses()).toHaveLength(2);
});

test("with the eyes closed the back button does nothing", async () => {
  await launch();
  await begin("box");
  await press("Eyes closed");
  await pressBack();
  expect(screen.getByTestId("eyes-closed")).toBeOnTheScreen();
  expect(rows("SELECT endedAt FROM sessions")).toEqual([{ endedAt: null }]);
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
