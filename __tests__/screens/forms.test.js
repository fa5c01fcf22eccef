import { screen } from "@testing-library/react-native";
import { anEpisode } from "../support/episodes";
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
  tap,
  type,
  wait,
} from "../support/phone";
import { disk } from "../support/sqliteNative";

const notes = () => screen.getByTestId("notes").props.value;
const draftNotes = () => rows("SELECT body ->> 'notes' AS notes FROM drafts").map((row) => row.notes);

async function openStoredEpisode() {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Stored" })));
  await tap("episode-row");
}

async function typeInNewLog(text) {
  await launch();
  await press("Log an episode");
  await type("notes", text);
}

describe("an edit that was abandoned with its note cleared", () => {
  beforeEach(async () => {
    await openStoredEpisode();
    expect(screen.queryByTestId("has-draft")).toBeNull();
    await press("Edit");
    await type("notes", "");
    await settle();
    await killAndRestart();
    await tap("episode-row");
    expect(screen.getByTestId("has-draft")).toBeOnTheScreen();
    await press("Edit");
    await settle();
    expect(screen.queryByTestId("notes")).toBeNull();
  });

  test("can be discarded, which keeps the saved note", async () => {
    await press("Discard them");
    await tap("intensity-9");
    await press("Save");
    expect([rows("SELECT intensity, notes FROM episodes"), draftNotes()]).toEqual([
      [{ intensity: 9, notes: "Stored" }],
      [],
    ]);
    expect(screen.queryByTestId("has-draft")).toBeNull();
  });

  test("can be taken up", async () => {
    await press("Continue with them");
    expect(notes()).toBe("");
  });

  test("stays as it is after Cancel", async () => {
    await tap("cancel");
    expect([screen.queryByTestId("editor"), draftNotes()]).toEqual([null, [""]]);
  });
});

test.each([
  ["the disk recovers", () => wait(2000)],
  ["the app is left", () => emit("change", "background")],
])("an autosave that failed is tried again when %s", async (_, happen) => {
  await typeInNewLog("Typed");
  failWrites(true);
  await settle();
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save a draft/);
  failWrites(false);
  await happen();
  expect([draftNotes(), screen.queryByRole("alert")]).toEqual([["Typed"], null]);
});

test("a Discard that fails says so, and never stores the discarded text", async () => {
  await typeInNewLog("Early");
  await settle();
  failWrites(true);
  await type("notes", "Discarded");
  await tap("back", "confirm");
  expect(screen.getByText("Couldn't delete the draft.")).toBeOnTheScreen();
  failWrites(false);
  await wait(5000);
  await emit("change", "background");
  expect(draftNotes()).toEqual(["Early"]);
});

test("text that is typed and deleted during a slow autosave leaves no draft", async () => {
  await typeInNewLog("Typed");
  const release = stallDisk();
  await settle();
  await type("notes", "");
  await pressBack();
  release();
  await settle();
  expect(draftNotes()).toEqual([]);
});

test("a failed read of the triggers leaves the form whole, and is tried again", async () => {
  await typeInNewLog("Unsaved");
  await tap("add-trigger");
  await type("trigger-name", "Noise");
  let isAdded = false;
  disk.intercept((sql) => {
    if (isAdded && sql.includes("UNION")) throw new Error("disk I/O error");
    isAdded ||= sql.startsWith("INSERT INTO triggers");
  });
  await tap("confirm-trigger", "sos");
  await press("Close");
  expect([notes(), screen.getAllByRole("checkbox").length]).toEqual(["Unsaved", 6]);
  disk.intercept(null);
  await wait(2000);
  expect(screen.getByRole("checkbox", { name: "Noise" })).toBeChecked();
});

test("an edit that is left before it has loaded is not there for the next one", async () => {
  await openStoredEpisode();
  const release = stallDisk();
  await press("Edit");
  await pressBack();
  release();
  await settle();
  disk.db.run("UPDATE episodes SET notes = 'Since changed'");
  await press("Edit");
  expect(notes()).toBe("Since changed");
});

test("an exercise joins a draft that is slow to load, once", async () => {
  await launch(({ drafts }) => drafts.save(anEpisode({ notes: "Mine" })));
  const release = stallDisk();
  await tap("draft-row", "sos", "technique-reframe");
  await type("answer", "A thought");
  await press("End", "Log this episode");
  release();
  await settle();
  await settle();
  expect(notes()).toMatch(/^Mine\n\n[^\n]+\nA thought$/);
});

test("a slow Save shows that it is working", async () => {
  await typeInNewLog("Typed");
  await tap("intensity-5");
  const release = stallDisk();
  await press("Save");
  expect(button("Saving…")).toBeBusy();
  release();
  await settle();
  expect(screen.getByTestId("episode-row")).toBeOnTheScreen();
});

test("a slow Delete in the editor does not say that it is saving", async () => {
  await openStoredEpisode();
  await press("Edit", "Delete");
  const release = stallDisk();
  await tap("confirm");
  expect(button("Deleting…")).toBeBusy();
  release();
  await settle();
  expect(rows("SELECT id FROM episodes")).toEqual([]);
});

test("a failed Delete is logged for developers, and its message goes once a later save has succeeded", async () => {
  await openStoredEpisode();
  failWrites(true);
  await press("Delete");
  await tap("confirm");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save. Please try again.");
  expect(console.warn).toHaveBeenCalledWith(expect.objectContaining({ message: expect.stringContaining("readonly") }));
  failWrites(false);
  await press("Edit");
  await tap("intensity-2");
  await press("Save");
  expect(screen.queryByRole("alert")).toBeNull();
});
