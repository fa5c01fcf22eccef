// Drives the whole app on a phone preset, with fake timers and stand-ins for the device.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, BackHandler } from "react-native";
import { DOUBLE_TAP_MS, LATE_TAP_MS, useTapGuard } from "@/stores/tapGuard";
import { openDatabase, useDatabase } from "@/stores/database";
import { useDialog } from "@/stores/dialog";
import { useSettings } from "@/stores/settings";
import { useToast } from "@/stores/toast";
import { clearVisit } from "@/stores/visit";
import { App } from "../../App";
import { select } from "./rows";
import { disk } from "./sqliteNative";
import { openRepository } from "./storage";

export const NOW = Date.parse("2027-01-06T18:40:00+01:00");

// Tests run whole exercises, and most of their time would go on drawing sixty frames a second.
const FRAME_MS = 100;

let listeners = [];

function addListener(type, listener) {
  const entry = { type, listener };
  listeners.push(entry);
  return { remove: () => (listeners = listeners.filter((other) => other !== entry)) };
}

const listenersOf = (wanted) => listeners.filter(({ type }) => type === wanted).map(({ listener }) => listener);

export const emit = (type, value) => act(async () => listenersOf(type).forEach((listener) => listener(value)));

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const settle = () => wait(DOUBLE_TAP_MS);

export async function comeBackAt(instant) {
  await emit("change", "background");
  jest.setSystemTime(instant);
  await emit("change", "active");
  await settle();
}

export async function pressBack() {
  await act(async () =>
    listenersOf("hardwareBackPress")
      .reverse()
      .some((listener) => listener()),
  );
  await settle();
}

export const button = (name) => screen.getByRole("button", { name });

export const tapAtOnce = (element) => act(async () => void fireEvent.press(element));

const isGuarded = (view) => Boolean(view) && (view.props.pointerEvents === "box-only" || isGuarded(view.parent));

// A tap that is meant: it waits until the control takes taps.
export async function tapElement(element) {
  if (isGuarded(element)) await wait(LATE_TAP_MS);
  await tapAtOnce(element);
  await settle();
}

export async function tap(...testIDs) {
  for (const testID of testIDs) await tapElement(screen.getByTestId(testID));
}

export async function press(...names) {
  for (const name of names) await tapElement(button(name));
}

export const type = (testID, text) => act(async () => fireEvent.changeText(screen.getByTestId(testID), text));

export const rows = (sql) => select(disk.db, sql);

export const failWrites = (shouldFail) => disk.db.run(`PRAGMA query_only = ${shouldFail}`);

// Holds every statement until the function that it returns is called: with an error to fail them, or with nothing.
export function stallDisk() {
  let release;
  const stall = new Promise((resolve, reject) => (release = (error) => (error ? reject(error) : resolve())));
  disk.intercept(() => stall);
  return release;
}

export async function start() {
  useDatabase.setState(useDatabase.getInitialState());
  useSettings.setState({}, true);
  openDatabase();
  useTapGuard.setState(useTapGuard.getInitialState());
  useDialog.setState({ question: null });
  useToast.setState({ message: null });
  clearVisit();
  render(<App />);
  await settle();
  await settle();
}

// Starts past the notice. `prepare(repository)` stores what the test needs first.
export async function launch(prepare) {
  const repository = await openRepository();
  await repository.settings.update({ disclaimerAcknowledged: true });
  await prepare?.(repository);
  disk.shutDown();
  await start();
}

// The database goes first, so that nothing can be written on the way out.
export async function killAndRestart() {
  disk.shutDown();
  screen.unmount();
  await start();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ["queueMicrotask", "nextTick", "setImmediate"] });
  globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), FRAME_MS);
  globalThis.cancelAnimationFrame = clearTimeout;
  jest.clearAllMocks();
  // Tests cause faults on purpose, and the app logs each one.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  listeners = [];
  for (const source of [AppState, BackHandler, AccessibilityInfo]) source.addEventListener = addListener;
  AccessibilityInfo.isReduceMotionEnabled = async () => false;
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
