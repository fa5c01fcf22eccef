import { screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { anEpisode } from "../support/episodes";
import { button, launch, NOW, press, rows, settle, tap, tapAtOnce, type } from "../support/phone";
import { insertDraft } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

async function logAfterBox() {
  await launch();
  await tap("sos", "technique-box");
  await press("End", "Log this episode");
  await tap("intensity-6");
}

const links = () =>
  rows("SELECT exerciseSessionId NOT NULL AS isLinked, helped FROM episodes LEFT JOIN episodeTechniques");

test.each([
  ["one tap says that it helped", ["use-box"], { isLinked: 1, helped: 1 }],
  ["Unlink keeps the technique", ["unlink"], { isLinked: 0, helped: 0 }],
  ["not used unlinks it", ["use-box", "use-box"], { isLinked: 0, helped: null }],
])("after an exercise, %s", async (_, taps, expected) => {
  await logAfterBox();
  await tap(...taps);
  await press("Save");
  expect(links()).toEqual([expected]);
});

test("a strategy and a sign are added in place, and reach the detail view, Insights and Settings", async () => {
  await launch();
  for (const isFirst of [true, false, false]) {
    await press("Log an episode");
    await tap("intensity-5", "open-signs");
    if (isFirst) {
      await tap("add-strategy");
      await type("strategy-name", " Walk ");
      await tap("confirm-strategy", "add-sign");
      await type("sign-name", "Cold hands");
    } else {
      await press("Walk, not used", "Walk, used");
    }
    await tapAtOnce(screen.getByRole("checkbox", { name: "Tight jaw" }));
    await press("Save");
    expect(screen.getByText("Saved.")).toBeOnTheScreen();
  }
  await tapAtOnce(screen.getAllByTestId("episode-row").at(-1));
  await settle();
  expect(screen.getByTestId("episode-detail")).toHaveTextContent(/Tight jawCold hands.*Walk, used/);

  await tap("back", "tab-insights");
  expect(screen.getByTestId(/^effect-/)).toHaveTextContent("Walk2 of 3, 67%");
  expect(
    screen.getAllByTestId("early-sign").map((row) => row.findAllByType("Text").map(({ props }) => props.children)),
  ).toEqual([
    ["Tight jaw", "3 times"],
    ["Cold hands", "1 time"],
  ]);

  await tap("tab-home", "open-settings");
  await press("Archive Tight jaw", "Delete Walk");
  expect(screen.getByText(/removed from 3 episodes/)).toBeOnTheScreen();
});

test("Home shows two of fifty drafts, told apart, and any can be discarded", async () => {
  await launch(() =>
    Array.from({ length: 50 }, (_, index) =>
      insertDraft(disk.db, { at: NOW - index * 3_600_000, intensity: 1 + (index % 10) }),
    ),
  );
  expect(screen.getAllByTestId("draft-row").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Intensity 1, Unfinished log, Today, 6:40 PM",
    "Intensity 2, Unfinished log, Today, 5:40 PM",
  ]);
  await press("See all 50 drafts", "Discard: Intensity 3, Unfinished log, Today, 4:40 PM");
  await tap("confirm");
  expect([screen.getAllByTestId("draft-row").length, rows("SELECT id FROM drafts").length]).toEqual([49, 49]);
});

test("a refused Save waits for the keyboard to close before it shows its message", async () => {
  await launch();
  await press("Log an episode");
  let finishClosing;
  KeyboardController.dismiss.mockReturnValueOnce(new Promise((resolve) => (finishClosing = resolve)));
  await press("Save");
  expect(screen.queryByRole("alert")).toBeNull();
  finishClosing();
  await settle();
  expect(screen.getByRole("alert")).toHaveTextContent(/Choose an intensity/);
});

test("the tap guard never turns off a view that holds the focused field", async () => {
  await launch();
  await press("Log an episode");
  await tap("add-trigger");
  await type("trigger-name", "Noise");
  await tapAtOnce(button("Add"));
  const settings = [];
  for (let view = screen.getByTestId("trigger-name"); view; view = view.parent) settings.push(view.props.pointerEvents);
  expect([settings.includes("box-only"), settings.includes("none")]).toEqual([true, false]);
});

test("each line of a note runs its own way", async () => {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Hello\nשלום" })));
  await tap("episode-row");
  expect(screen.getByText("שלום")).toHaveStyle({ textAlign: "right" });
  expect(screen.getByText("Hello")).not.toHaveStyle({ textAlign: "right" });
});

test("a rename's error clears as it is mended, and a delete counts the drafts", async () => {
  await launch(async ({ triggers, drafts }) => drafts.save(anEpisode({ triggerIds: [await triggers.add("Queues")] })));
  await tap("open-settings");
  await press("Rename Queues");
  await type("new-name", "x".repeat(31));
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit/);
  await type("new-name", "Waiting");
  expect(screen.queryByRole("alert")).toBeNull();
  await press("Save", "Delete Waiting");
  expect(screen.getByText(/removed from 1 draft\./)).toBeOnTheScreen();
});
