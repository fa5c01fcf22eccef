// The editor's fields where they differ from a browser's, so that the browser tests cannot vouch for them.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, press, rows, tap, type } from "../support/phone";
import { travelTo } from "../support/timeZone";

async function startLog() {
  travelTo("Europe/Berlin");
  await launch();
  await press("Log an episode");
  await tap("intensity-6");
}

// Resolves to the options of the system's picker. iOS has one for both parts, and Android a dialog for each.
async function openPicker(part) {
  await tap("change-time");
  if (Platform.OS === "ios") return screen.getByTestId("occurred-at").props;
  await press(`Change ${part}`);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("the notes field takes several lines, and they are stored", async () => {
  await startLog();
  expect(screen.getByTestId("notes")).toHaveProp("multiline", true);
  await type("notes", "One line\nand another");
  await press("Save");
  expect(rows("SELECT notes FROM episodes")).toEqual([{ notes: "One line\nand another" }]);
});

// The picker runs in UTC, so the dates that it takes and gives spell out the wall time in Berlin.
test.each([
  ["time", "2027-01-06T09:15Z", "2027-01-06T08:15:00.000Z"],
  ["date", "2027-01-03T18:40Z", "2027-01-03T17:40:00.000Z"],
])("the picker for the %s opens at the log's moment, and its choice is stored", async (part, chosen, occurredAt) => {
  await startLog();
  const { mode, value, onValueChange } = await openPicker(part);
  expect([mode, value.toISOString()]).toEqual([Platform.OS === "ios" ? "datetime" : part, "2027-01-06T18:40:00.000Z"]);
  await act(async () => onValueChange({}, new Date(chosen)));
  await press("Save");
  expect(rows("SELECT occurredAt, utcOffsetMinutes FROM episodes")).toEqual([{ occurredAt, utcOffsetMinutes: 60 }]);
});
