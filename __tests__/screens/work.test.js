// Speed, counted as work and never timed, so that the results hold for a phone too.
import { rendersDuring } from "../support/renders";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { LATE_TAP_MS } from "@/stores/tapGuard";
import { launch, NOW, press, settle, stallDisk, start, tap, type, wait } from "../support/phone";
import { insertEpisode } from "../support/rows";
import { fillHistory } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";

const WEEK_MS = 7 * 86_400_000;

const mockLoaded = [];
const mockLibrary = (name) => mockLoaded.push(name) && {};
jest.mock("expo-audio", () => mockLibrary("expo-audio"));
jest.mock("expo-document-picker", () => mockLibrary("expo-document-picker"));
jest.mock("expo-file-system", () => mockLibrary("expo-file-system"));
jest.mock("expo-print", () => mockLibrary("expo-print"));
jest.mock("expo-sharing", () => mockLibrary("expo-sharing"));
jest.mock("expo-speech", () => mockLibrary("expo-speech"));

// First in the file, because a library stays loaded.
test("no file, print or sound library is loaded before the first screen", async () => {
  const release = stallDisk();
  await start();
  expect([screen.getByTestId("sos") !== null, mockLoaded]).toEqual([true, []]);
  release();
  await settle();
  expect([screen.getByText("Continue") !== null, mockLoaded]).toEqual([true, []]);
  await press("Continue");
  await tap("open-settings", "sound-tones");
  expect(mockLoaded).toContain("expo-audio");
});

test("a keystroke renders only its field", async () => {
  await launch();
  await press("Log an episode");
  await type("notes", "A");
  await wait(LATE_TAP_MS);
  const commits = await rendersDuring(async () => {
    await type("notes", "Ag");
    await settle();
  });
  expect(commits.map(({ roots }) => roots)).toEqual([["NotesText"]]);
});

test("a second of breathing is at most one commit", async () => {
  await launch();
  await tap("sos", "technique-breath478");
  await wait(LATE_TAP_MS);
  for (let second = 0; second < 25; second++) {
    // In short waits, because React joins all the updates of one wait into a single commit.
    const commits = await rendersDuring(async () => {
      for (let tenth = 0; tenth < 10; tenth++) await wait(100);
    });
    expect(commits).toHaveLength(1);
  }
});

async function inFreshApp(prepare, measure) {
  await launch(prepare);
  const result = await measure();
  screen.unmount();
  disk.wipe();
  return result;
}

test("Insights mounts no more for ten years than for two", async () => {
  const viewsFor = (weekCount) =>
    inFreshApp(
      () => Array.from({ length: weekCount }, (_, week) => insertEpisode(disk.db, { at: NOW - week * WEEK_MS })),
      async () => {
        await tap("tab-insights", "range-all");
        const [chart] = screen.getAllByTestId("chart");
        await act(async () => fireEvent(chart, "layout", { nativeEvent: { layout: { width: 340 } } }));
        expect(screen.getByTestId("week-2027-01-04")).toBeOnTheScreen();
        return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string").length;
      },
    );
  expect(await viewsFor(521)).toBeLessThanOrEqual(await viewsFor(104));
});

test("Save runs as many statements at 10,000 episodes as at 100", async () => {
  const statementsFor = (count) =>
    inFreshApp(
      () => fillHistory(disk.db, { count, now: NOW }),
      async () => {
        await press("Log an episode");
        await tap("intensity-7");
        const statements = [];
        disk.intercept((sql) => statements.push(sql));
        await press("Save");
        expect(statements).toContain("COMMIT");
        return statements;
      },
    );
  expect(await statementsFor(10_000)).toEqual(await statementsFor(100));
});
