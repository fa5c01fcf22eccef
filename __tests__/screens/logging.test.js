import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { anEpisode } from "../support/episodes";
import { launch, NOW, press, rows, settle, tap, tapAtOnce, tapElement, type, wait } from "../support/phone";
import { insertDraft, insertTrigger } from "../support/rows";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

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
  expect(screen.getByTestId("episode-detail")).toHaveTextContent(/Tight jaw, Cold hands.*TriedWalk/);

  await tap("back", "tab-insights");
  expect(screen.getByTestId(/^effect-/)).toHaveTextContent("Walk67%Helped 2 of 3 times");
  const [first, second] = screen.getAllByTestId("early-sign");
  expect(first).toHaveTextContent("Tight jaw3 times");
  expect(second).toHaveTextContent("Cold hands1 time");

  await tap("tab-home", "open-settings", "open-lists");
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
    "Intensity 1, Unfinished episode, Today, 6:40 PM",
    "Intensity 2, Unfinished episode, Today, 5:40 PM",
  ]);
  await press("See all 50 drafts", "Discard: Intensity 3, Unfinished episode, Today, 4:40 PM");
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
  expect(screen.getByRole("alert")).toHaveTextContent(/Choose how angry/);
});

test("the tap guard never turns off a view that holds the focused field", async () => {
  await launch();
  await press("Log an episode");
  await tap("add-trigger");
  await type("trigger-name", "Noise");
  await tapAtOnce(screen.getByTestId("confirm-trigger"));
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
  await tap("open-settings", "open-lists");
  await press("Rename Queues");
  await type("new-name", "x".repeat(31));
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit/);
  await type("new-name", "Waiting");
  expect(screen.queryByRole("alert")).toBeNull();
  await press("Save", "Delete Waiting");
  expect(screen.getByText(/removed from 1 draft\./)).toBeOnTheScreen();
});

const tick = (name) => tapElement(screen.getByRole("checkbox", { name }));

test("a reaction reaches the detail view and search but no row, and a harmful one leads to the article on help", async () => {
  await launch();
  await press("Log an episode");
  await tap("intensity-9", "open-reactions");
  await tick("Shouted");
  expect(screen.queryByTestId("seek-help")).toBeNull();
  await tick("Hurt someone");
  await tick("Threw or broke something");
  await tap("seek-help");
  expect(screen.getByTestId("article")).toHaveTextContent(/When to seek professional help/);
  await tap("back");
  await press("Save");
  expect(screen.getByTestId("episode-row")).not.toHaveTextContent(/Shouted/);

  await tap("tab-history");
  await type("search", "shout");
  await tap("episode-row");
  expect(screen.getByText("Shouted, Threw or broke something, Hurt someone")).toBeOnTheScreen();
});

test("an own technique cannot take a built-in one's name, and the built-in one is offered", async () => {
  await launch();
  await press("Log an episode");
  await tap("add-strategy");
  await type("strategy-name", "box  BREATHING");
  await tap("confirm-strategy");
  await press("Select “Box breathing”");
  expect(screen.getByTestId("use-box")).toHaveAccessibleName("Box breathing, used");
  expect(rows("SELECT name FROM strategies WHERE NOT isPreset")).toEqual([]);
});

test("what was searched for comes along to + Custom", async () => {
  await launch(() => [..."ABCDEFG"].forEach((letter) => insertTrigger(disk.db, letter)));
  await press("Log an episode", "Search all 13");
  fireEvent.changeText(screen.getByLabelText("Search triggers"), "Gym");
  await tap("add-trigger");
  expect(screen.getByTestId("trigger-name")).toHaveDisplayValue("Gym");
});

test("drafts for the same time can be told apart, without a word of their notes", async () => {
  await launch();
  for (const [notes, pause] of [
    ["One secret", 0],
    ["Two secrets", 60_000],
    ["Three secrets", 0],
  ]) {
    await press("Log an episode");
    await tap("change-time");
    await press("Last night");
    await type("notes", notes);
    await press("Back", "Keep as a draft");
    await wait(pause);
  }
  await tap("all-drafts");
  const names = screen.getAllByTestId("draft-row").map(({ props }) => props.accessibilityLabel);
  expect([new Set(names).size, /secret/.test(names)]).toEqual([3, false]);
});

test.each([
  ["goes once it is emptied", { notes: "Half a thought" }, 0],
  ["stays if it only ever held a time", { notes: "" }, 1],
])("a reopened draft %s", async (_, fields, count) => {
  await launch(() => insertDraft(disk.db, { at: NOW - 86_400_000, timing: "before", ...fields }));
  await tap("draft-row");
  await type("notes", " ");
  await settle();
  expect(rows("SELECT id FROM drafts")).toHaveLength(count);
});

test("an untouched form keeps up with the clock, and a touched one keeps its time", async () => {
  await launch();
  await press("Log an episode");
  await wait(120_000);
  expect([screen.getByTestId("occurred-in-words").props.children, rows("SELECT id FROM drafts")]).toEqual([
    "Today, 6:42 PM",
    [],
  ]);
  await tap("intensity-4");
  await wait(120_000);
  expect(screen.getByTestId("occurred-in-words")).toHaveTextContent("Today, 6:42 PM");
});

test("at night, Home does not say that it is evening", async () => {
  jest.setSystemTime(Date.parse("2027-01-07T02:47+01:00"));
  await launch();
  expect(screen.getByRole("heading", { name: "Hello" })).toBeOnTheScreen();
});
