import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { momentAt } from "@/entities/time/moment";
import nativeHaptics from "../../node_modules/expo-haptics/src/ExpoHaptics";
import { anEpisode, triggerIdsByName } from "../support/episodes";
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
  tapAtOnce,
  type,
  wait,
} from "../support/phone";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

beforeEach(() => travelTo("Europe/Berlin"));

const notes = () => screen.getByTestId("notes").props.value;
const trigger = (name) => screen.getByRole("checkbox", { name });
const track = () => screen.getByTestId("intensity-track", { includeHiddenElements: true });

async function openNewLog() {
  await launch();
  await press("Log an episode");
}

async function openStoredEpisode(fields) {
  await launch(async (repository) => {
    const ids = await triggerIdsByName(repository);
    await repository.episodes.save(anEpisode({ intensity: 7, notes: "Stored", triggerIds: [ids.Money], ...fields }));
    await repository.triggers.setArchived(ids.Money, true);
  });
  await tap("episode-row");
}

// Opens the platform's picker, and returns a function that makes a choice in it.
async function openPicker() {
  if (!screen.queryByTestId("occurred-at")) await tap("change-time");
  if (Platform.OS === "android") await press("Change date");
  const { onValueChange, timeZoneName } =
    Platform.OS === "android" ? DateTimePickerAndroid.open.mock.calls[0][0] : screen.getByTestId("occurred-at").props;
  expect(timeZoneName).toBe("UTC");
  return (wallTime) => act(async () => onValueChange({}, new Date(`${wallTime}Z`)));
}

test("a log takes two taps, and Save without an intensity says so", async () => {
  await openNewLog();
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Choose how angry you were, from 1 to 10.");
  await tap("intensity-7");
  await press("Save");
  expect(rows("SELECT intensity, timing, notes FROM episodes")).toEqual([
    { intensity: 7, timing: "after", notes: null },
  ]);
  expect(button("Intensity 7, Today, 6:40 PM")).toBeOnTheScreen();
});

describe("the slider", () => {
  test("sets the same value as the numbers, with a tick a step", async () => {
    await openNewLog();
    fireEvent(track(), "slidingStart", 1);
    for (const value of [2, 3, 3, 4]) fireEvent(track(), "valueChange", value);
    fireEvent(track(), "slidingComplete", 4);
    expect(screen.getByTestId("intensity-4")).toBeChecked();
    expect(nativeHaptics.selectionAsync).toHaveBeenCalledTimes(3);
  });

  test("cannot change an episode by reporting on mount, and is spoken as 7 of 10", async () => {
    await openStoredEpisode();
    await press("Edit");
    fireEvent(track(), "valueChange", 1);
    const slider = screen.getByTestId("intensity-slider");
    expect(slider).toHaveAccessibilityValue({ text: "7 of 10" });
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    expect(screen.getByTestId("intensity-8")).toBeChecked();
  });
});

describe("time", () => {
  test("the picker's choice survives a render of the form, and a back-dated save says where it went", async () => {
    await openNewLog();
    const choose = await openPicker();
    await tap("intensity-5", "timing-before");
    await choose("2026-07-27T21:15");
    await press("Save");
    expect(rows("SELECT occurredAt, utcOffsetMinutes FROM episodes")).toEqual([
      { occurredAt: "2026-07-27T19:15:00.000Z", utcOffsetMinutes: 120 },
    ]);
    expect(screen.getByText("Saved for Monday 27 July 2026, 9:15 PM.")).toBeOnTheScreen();
  });

  test("after a shortcut, an episode from another zone takes the picker's time as local", async () => {
    await openStoredEpisode({ moment: { at: Date.parse("2027-01-01T12:00Z"), offset: -300 } });
    await press("Edit");
    await tap("change-time");
    await press("1 hour ago");
    await (
      await openPicker()
    )("2027-01-06T17:30");
    await press("Save");
    expect(rows("SELECT occurredAt FROM episodes")).toEqual([{ occurredAt: "2027-01-06T16:30:00.000Z" }]);
  });

  test("editing only the notes, abroad, leaves an hour that occurs twice unchanged", async () => {
    await openStoredEpisode({ moment: momentAt(Date.parse("2026-10-25T01:30Z")) });
    travelTo("America/Los_Angeles");
    await press("Edit");
    await type("notes", "Changed");
    await press("Save");
    expect(rows("SELECT occurredAt, utcOffsetMinutes, notes FROM episodes")).toEqual([
      { occurredAt: "2026-10-25T01:30:00.000Z", utcOffsetMinutes: 60, notes: "Changed" },
    ]);
  });
});

describe("editing", () => {
  test("there is no Save until a slow read has finished", async () => {
    await openStoredEpisode();
    const release = stallDisk();
    await press("Edit");
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
    release();
    await settle();
    await settle();
    expect(notes()).toBe("Stored");
  });

  test("an archived trigger shows as selected and survives the save", async () => {
    await openStoredEpisode();
    await press("Edit");
    expect(trigger("Money")).toBeChecked();
    await tap("intensity-3");
    await press("Save");
    expect(screen.getByText("Irritated, 3 of 10 at the worst")).toBeOnTheScreen();
    expect(rows("SELECT * FROM episodeTriggers")).toHaveLength(1);
  });

  test("Save with no change writes nothing", async () => {
    await openStoredEpisode();
    const before = rows("SELECT * FROM episodes");
    await press("Edit", "Save");
    expect([screen.queryByTestId("editor"), rows("SELECT * FROM episodes")]).toEqual([null, before]);
  });

  test("Delete removes the episode and its draft, and returns past the detail view", async () => {
    await openStoredEpisode();
    await press("Edit");
    await type("notes", "Changed");
    await press("Delete");
    await tap("confirm");
    expect(screen.getByText("No episodes yet. Log one whenever you're ready.")).toBeOnTheScreen();
    expect(rows("SELECT * FROM drafts")).toEqual([]);
  });
});

describe("saving", () => {
  test("taps that overlap give one episode, with the typed trigger added once and no draft", async () => {
    await openNewLog();
    await tap("intensity-5", "add-trigger");
    await type("trigger-name", "  Long   queues ");
    const save = button("Save");
    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(save)));
    await wait(1000);
    expect(rows("SELECT name FROM episodeTriggers JOIN triggers ON id = triggerId")).toEqual([{ name: "Long queues" }]);
    expect([rows("SELECT id FROM episodes").length, rows("SELECT * FROM drafts")]).toEqual([1, []]);
  });

  test("a failed write keeps every field, and a retry stores the session that never was", async () => {
    await launch();
    failWrites(true);
    await tap("sos", "technique-box");
    await press("End", "Log this episode");
    await tap("intensity-9");
    await tapAtOnce(trigger("Work"));
    await type("notes", "Kept");
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save. Please try again.");
    expect(notes()).toBe("Kept");

    failWrites(false);
    await press("Save");
    expect(
      rows("SELECT intensity, notes, techniqueId FROM episodes JOIN sessions ON sessions.id = exerciseSessionId"),
    ).toEqual([{ intensity: 9, notes: "Kept", techniqueId: "box" }]);
  });

  test("back waits for a slow save, so that its failure is seen", async () => {
    await openNewLog();
    await tap("intensity-5");
    const fail = stallDisk();
    await press("Save");
    await pressBack();
    fail(new Error("disk I/O error"));
    await settle();
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save. Please try again.");
    expect(screen.getByTestId("intensity-5")).toBeChecked();
  });

  test("a slow save does not close the SOS sheet that was opened meanwhile", async () => {
    await openNewLog();
    await tap("intensity-5");
    const release = stallDisk();
    await press("Save");
    await tap("sos");
    release();
    await settle();
    await press("Close");
    expect(screen.getAllByTestId("episode-row")).toHaveLength(1);
  });
});

describe("drafts", () => {
  test("a call stores the draft at once, and after a kill Home offers it unopened", async () => {
    await openNewLog();
    await type("notes", "Half a thought");
    await emit("change", "background");
    await killAndRestart();
    expect(screen.queryByTestId("editor")).toBeNull();
    await tap("draft-row");
    expect(notes()).toBe("Half a thought");
  });

  test("an edit's draft survives a kill, and leaves the episode as it was", async () => {
    await openStoredEpisode();
    await press("Edit");
    await type("notes", "Changed");
    await settle();
    await killAndRestart();
    expect(rows("SELECT notes FROM episodes")).toEqual([{ notes: "Stored" }]);
    await tap("draft-row");
    await press("Save");
    expect(rows("SELECT notes FROM episodes")).toEqual([{ notes: "Changed" }]);
  });

  test("back leaves an untouched form at once, and asks about a changed one", async () => {
    await openNewLog();
    await pressBack();
    await press("Log an episode");
    await type("notes", "Typed");
    await pressBack();
    await tap("cancel");
    expect(notes()).toBe("Typed");

    await type("notes", "Typed more");
    await pressBack();
    await tap("confirm");
    expect([screen.queryByTestId("editor"), rows("SELECT * FROM drafts")]).toEqual([null, []]);
  });

  test("a row whose draft has just gone leads back to Home", async () => {
    await launch(({ drafts }) => drafts.save(anEpisode()));
    disk.db.run("DELETE FROM drafts");
    await tap("draft-row");
    expect([screen.queryByRole("alert"), screen.queryByTestId("draft-row")]).toEqual([null, null]);
    expect(button("Log an episode")).toBeOnTheScreen();
  });

  test("Discard lets the user out even when nothing can be written", async () => {
    await openNewLog();
    failWrites(true);
    await type("notes", "Typed");
    await tap("back", "confirm");
    expect(button("Log an episode")).toBeOnTheScreen();
  });

  test("an exercise in the middle of a new log joins it", async () => {
    await openNewLog();
    await type("notes", "Before SOS");
    await tap("sos", "technique-box");
    await press("End", "Log this episode");
    expect([notes(), rows("SELECT id FROM drafts").length]).toEqual(["Before SOS", 1]);
    expect(button("Box breathing, used")).toBeOnTheScreen();
  });

  test("an exercise in the middle of an edit starts a log of its own, and the edit is still there after", async () => {
    await openStoredEpisode();
    await press("Edit");
    await type("notes", "Changed");
    await tap("sos", "technique-box");
    await press("End", "Log this episode");
    expect(notes()).toBe("");
    await tap("intensity-2");
    await press("Save");
    expect([notes(), rows("SELECT id FROM episodes").length]).toEqual(["Changed", 2]);
    expect(screen.getByText(/^The new episode is saved\./)).toBeOnTheScreen();

    // A late second tap lands on the edit's own Save.
    await wait(400);
    await tapAtOnce(button("Save"));
    await settle();
    expect(rows("SELECT notes FROM episodes WHERE notes NOT NULL")).toEqual([{ notes: "Stored" }]);
  });
});
