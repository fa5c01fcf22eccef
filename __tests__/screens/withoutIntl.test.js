import { screen } from "@testing-library/react-native";
import { emit, launch, press, rows, tap } from "../support/phone";
import { removeIntl, travelTo } from "../support/timeZone";

const ADVICE = /time zone has changed/;

const setPhoneZone = (timeZone) =>
  jest.spyOn(require("expo-localization"), "getCalendars").mockReturnValue([{ uses24hourClock: true, timeZone }]);

async function returnIn(timeZone) {
  setPhoneZone(timeZone);
  await emit("change", "active");
}

beforeEach(() => {
  setPhoneZone("Europe/Berlin");
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-60);
});

test("without Intl, SOS leads to a log at the right time", async () => {
  removeIntl();
  await launch();
  await tap("sos", "technique-calmBreath");
  expect(screen.getByTestId("phase-label")).toHaveTextContent("Breathe in");
  await press("End", "Log this episode");
  await tap("intensity-6");
  await press("Save");
  expect(screen.getByTestId("episode-row")).toHaveAccessibleName(/Today, 18:40/);
  expect(rows("SELECT techniqueId FROM sessions")).toEqual([{ techniqueId: "calmBreath" }]);
});

test("without Intl, the app says so when travel has left its clock behind", async () => {
  removeIntl();
  await launch();
  await returnIn("Europe/Berlin");
  expect(screen.queryByText(ADVICE)).toBeNull();
  await returnIn("Asia/Tokyo");
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
});

test("with Intl, the clock follows travel and nothing is said", async () => {
  travelTo("Europe/Berlin");
  await launch();
  travelTo("America/Los_Angeles");
  await returnIn("America/Los_Angeles");
  expect(screen.getByText("Good morning")).toBeOnTheScreen();
  expect(screen.queryByText(ADVICE)).toBeNull();
});
