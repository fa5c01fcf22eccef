import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import nativeKeepAwake from "../../node_modules/expo-keep-awake/src/ExpoKeepAwake";
import {
  button,
  emit,
  failWrites,
  killAndRestart,
  launch,
  NOW,
  press,
  pressBack,
  rows,
  settle,
  tap,
  tapAtOnce,
  type,
  wait,
} from "../support/phone";
import { begin, breakMotor, feltPulses, forgetPulses, label, restartStopwatch, waitUntil } from "../support/exercise";

beforeEach(() => {
  nativeKeepAwake.activate.mockResolvedValue();
  nativeKeepAwake.deactivate.mockResolvedValue();
});

const isAwake = () => nativeKeepAwake.activate.mock.calls.length > nativeKeepAwake.deactivate.mock.calls.length;
const sessions = () =>
  rows("SELECT techniqueId, completed, endedAt IS NOT NULL AS hasEnded, feelingAfter FROM sessions");

// Pulses less than 600 ms apart are one cue: `[when it began, how many pulses]`.
const cues = () =>
  feltPulses().reduce((found, at, index, pulses) => {
    if (index === 0 || at - pulses[index - 1] > 600) return [...found, [at, 1]];
    found.at(-1)[1]++;
    return found;
  }, []);

describe("haptics", () => {
  test("box breathing gives one cue every 4 s, each with its phase's rhythm", async () => {
    await launch();
    await begin("box");
    await waitUntil(29_000);
    expect(cues()).toEqual([1, 1, 1, 2, 1, 3, 1, 2].map((count, index) => [index * 4000, count]));
  });

  test("the calming breath ends on time with the finish rhythm", async () => {
    await launch();
    await begin("calmBreath");
    await waitUntil(32_000);
    expect(cues().slice(-3)).toEqual([
      [24_000, 2],
      [26_500, 3],
      [30_000, 6],
    ]);
    expect(sessions()).toEqual([{ techniqueId: "calmBreath", completed: 1, hasEnded: 1, feelingAfter: null }]);
  });

  test("tense and release feel different", async () => {
    await launch();
    await begin("pmr");
    await wait(1000);
    restartStopwatch();
    await tap("skip-intro");
    await waitUntil(16_000);
    expect(cues()).toEqual([
      [0, 1],
      [10_000, 4],
      [15_000, 2],
    ]);
  });

  test("there are none when they are switched off", async () => {
    await launch(({ settings }) => settings.update({ hapticsEnabled: false }));
    await begin("countdown10");
    await waitUntil(12_000);
    expect([feltPulses(), screen.queryByTestId("done") !== null]).toEqual([[], true]);
  });

  test.each(["Pause", "End"])("%s stops a rhythm in the middle, and none follows", async (control) => {
    await launch();
    await begin("calmBreath");
    await waitUntil(2600);
    await press(control);
    await wait(10_000);
    expect(feltPulses()).toEqual([0, 200, 2500]);
  });

  test("the exercise goes on when haptics, keep-awake and the session write all fail", async () => {
    await launch();
    breakMotor();
    for (const call of Object.values(nativeKeepAwake)) call.mockRejectedValue(new Error("No"));
    failWrites(true);
    await begin("countdown10");
    await waitUntil(9500);
    expect(label()).toBe("1");
    await wait(1000);
    expect([screen.queryByTestId("done") !== null, screen.queryByRole("alert")]).toEqual([true, null]);
  });
});

describe("interruptions", () => {
  const waysToLeave = [["change", "background"], Platform.OS === "ios" ? ["change", "inactive"] : ["blur", undefined]];

  test.each(waysToLeave)(
    "%s %s pauses, with no late pulses, until Resume restarts the breath",
    async (event, state) => {
      await launch();
      await begin("calmBreath");
      await waitUntil(9500);
      expect(isAwake()).toBe(true);
      await emit(event, state);
      forgetPulses();
      await wait(60_000);
      await emit("change", "active");
      await wait(2000);
      expect([feltPulses(), isAwake(), label()]).toEqual([[], false, "Paused"]);

      await press("Resume");
      expect([feltPulses().length, isAwake(), label()]).toEqual([2, true, "Breathe in"]);
      expect(screen.getByTestId("time-left")).toHaveTextContent("0:24");
    },
  );

  test("a changed system clock disturbs nothing", async () => {
    await launch();
    await begin("countdown10");
    jest.setSystemTime(NOW - 3_600_000);
    await waitUntil(4500);
    expect(label()).toBe("6");
    await wait(6000);
    expect(sessions()).toMatchObject([{ completed: 1, hasEnded: 1 }]);
  });

  test("a killed app leaves a session that is not completed", async () => {
    await launch();
    await begin("box");
    await killAndRestart();
    expect(sessions()).toEqual([{ techniqueId: "box", completed: 0, hasEnded: 0, feelingAfter: null }]);
  });

  test("the back button is End, and lets the screen sleep", async () => {
    await launch();
    await begin("box");
    await pressBack();
    expect(screen.getByTestId("done")).not.toHaveTextContent(/early/);
    expect([sessions(), isAwake()]).toMatchObject([[{ completed: 0, hasEnded: 1 }], false]);
  });
});

test("a double tap starts one exercise, and does not land on its controls", async () => {
  await launch();
  await tap("sos");
  const tile = screen.getByTestId("technique-box");
  await tapAtOnce(tile);
  await tapAtOnce(tile);
  await tapAtOnce(button("End"));
  await settle();
  expect(sessions()).toMatchObject([{ hasEnded: 0 }]);
});

test("under reduce-motion the countdown still takes ten seconds", async () => {
  await launch();
  await emit("reduceMotionChanged", true);
  await begin("countdown10");
  await waitUntil(9990);
  expect([label(), feltPulses().length]).toEqual(["1", 10]);
  await wait(20);
  expect(screen.getByTestId("done")).toBeOnTheScreen();
});

test("a screen reader hears each phase once", async () => {
  await launch();
  await begin("calmBreath");
  await waitUntil(8000);
  const announced = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announced).toEqual(Platform.OS === "ios" ? ["Breathe in", "Breathe out", "Breathe in"] : []);
  expect(screen.queryByTestId("phase-seconds")).toBeNull();
});

test("Eyes closed stays awake, ignores taps, and a screen reader can leave it", async () => {
  await launch();
  await begin("box");
  await press("Eyes closed", "Press and hold to go back");
  expect([screen.queryByRole("button", { name: "End" }), isAwake()]).toEqual([null, true]);
  expect(screen.getByText(/^You'll feel 2 buzzes to breathe in, 1 to hold and 3 to breathe out\./)).toBeOnTheScreen();

  fireEvent(button("Press and hold to go back"), "accessibilityAction", { nativeEvent: { actionName: "activate" } });
  expect(button("Pause")).toBeOnTheScreen();
});

test("with the eyes closed the end is felt, the screen may sleep, and Done waits for the hold", async () => {
  await launch();
  await begin("calmBreath");
  await press("Eyes closed");
  await waitUntil(32_000);
  expect([label(), feltPulses().length, isAwake(), screen.queryByTestId("done")]).toEqual([
    "Finished",
    31,
    false,
    null,
  ]);
  fireEvent(button("Press and hold to go back"), "pressIn");
  await wait(1200);
  await settle();
  expect(screen.getByTestId("done")).toBeOnTheScreen();
});

describe("Done", () => {
  test("stores a feeling on the tap, and never copies it into the intensity", async () => {
    await launch();
    await begin("box");
    await press("End");
    await tap("feeling-3");
    expect(sessions()).toMatchObject([{ feelingAfter: 3 }]);
    await press("Log this episode");
    expect(screen.getByTestId("intensity-slider")).toHaveAccessibilityValue({ text: "Not set" });
    expect(screen.getByTestId("timing-during")).toBeChecked();
  });

  test("takes no tap in its first second", async () => {
    await launch();
    await begin("countdown10");
    await waitUntil(10_001);
    await wait(900);
    await tapAtOnce(button("Close"));
    await wait(200);
    await tapAtOnce(screen.getByTestId("feeling-3"));
    expect(sessions()).toMatchObject([{ feelingAfter: 3 }]);
  });

  test("can be reached again from the sheet, to log answers", async () => {
    await launch();
    await begin("reframe");
    await type("answer", "A private thought");
    await press("End", "Try another", "Close", "Log this episode");
    expect(screen.getByTestId("notes").props.value).toContain("A private thought");
  });

  test("asks before the back button discards reframing answers, which never reach the database", async () => {
    await launch();
    await begin("reframe");
    await type("answer", "A private thought");
    await press("End");
    await pressBack();
    await tap("cancel");
    expect(screen.getByTestId("done")).toBeOnTheScreen();
    await press("Close");
    await tap("confirm");
    expect([screen.queryByTestId("done"), rows("SELECT * FROM drafts")]).toEqual([null, []]);
  });
});
