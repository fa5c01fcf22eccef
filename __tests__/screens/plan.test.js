import { screen } from "@testing-library/react-native";
import {
  failWrites,
  killAndRestart,
  launch,
  NOW,
  press,
  pressBack,
  rows,
  settle,
  tap,
  type,
  wait,
} from "../support/phone";
import { insertEpisode } from "../support/rows";
import { disk } from "../support/sqliteNative";

const typed = () => screen.getByTestId("plan-text").props.value;
const stored = () => rows("SELECT plan FROM settings")[0].plan;

async function write(text) {
  await launch(({ settings }) => settings.update({ plan: "The old plan" }));
  await tap("open-plan");
  await type("plan-text", text);
}

test("it is kept as it is typed, through a kill", async () => {
  await write("Leave the room 😤");
  await settle();
  await killAndRestart();
  await tap("open-plan");
  expect(typed()).toBe("Leave the room 😤");
});

test("leaving at once stores it without a question", async () => {
  await write("Quick");
  await pressBack();
  await settle();
  expect([stored(), screen.queryByTestId("plan")]).toEqual(["Quick", null]);
});

test("a write that fails says so, keeps the text, asks before leaving, and is tried again", async () => {
  await write("Not yet stored");
  failWrites(true);
  await press("Done", "Keep editing");
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save your plan/);
  failWrites(false);
  await wait(2000);
  expect([typed(), stored(), screen.queryByRole("alert")]).toEqual(["Not yet stored", "Not yet stored", null]);
});

test("too long a plan is explained and outlasts a kill, and only Discard gives it up", async () => {
  await write("x".repeat(1003));
  expect(screen.getByRole("alert")).toHaveTextContent("Your plan is 3 characters over the limit of 1,000.");
  await press("Done", "Keep editing");
  await killAndRestart();
  await tap("open-plan");
  expect(typed()).toHaveLength(1003);
  await press("Done", "Discard them");
  await settle();
  expect([stored(), screen.queryByTestId("plan")]).toEqual(["The old plan", null]);
  expect(rows("SELECT planDraft FROM settings")).toEqual([{ planDraft: null }]);
});

test.each([
  [2, []],
  [3, ["Pacing, In 3 episodes", "Box breathing, Helped 2 of 3 times"]],
])("with %i episodes it suggests %j", async (count, names) => {
  await launch(() => {
    for (const use of ["helped", "helped", "used"].slice(0, count)) {
      insertEpisode(disk.db, { at: NOW, signs: ["Pacing"], techniques: { box: use, pmr: "used" } });
    }
  });
  await tap("open-plan");
  expect(screen.queryAllByTestId("plan-suggestion").map(({ props }) => props.accessibilityLabel)).toEqual(names);
  expect(screen.queryAllByText("An example")).toHaveLength(names.length > 0 ? 0 : 1);
  await press(...names);
  expect(stored()).toBe(names.length > 0 ? "My early sign: Pacing\nWhat helps me: Box breathing" : null);
});

test("Erase removes it, from the file too, and the article on the anger cycle leads to it", async () => {
  await write("Nobody may read this");
  await press("Done", "Settings", "Erase all data");
  await type("erase-word", "ERASE");
  await tap("confirm", "back", "tab-learn");
  await press(/^The anger cycle/, "Write my plan");
  expect(typed()).toBe("");
  expect(disk.shutDown().toString("latin1")).not.toMatch(/Nobody may|old plan/);
});
