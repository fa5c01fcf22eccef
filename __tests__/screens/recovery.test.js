import { screen } from "@testing-library/react-native";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import {
  button,
  launch,
  NOW,
  press,
  pressBack,
  emit,
  killAndRestart,
  rows,
  settle,
  stallDisk,
  start,
  tap,
  tapAtOnce,
  type,
  wait,
} from "../support/phone";
import { fillHistory } from "../support/sampleHistory";
import { disk } from "../support/sqliteNative";

const DAMAGED = fixture("101-logs-damaged-index.db");
const anywhere = { includeHiddenElements: true };

async function typeErase() {
  await type("erase-word", "ERASE");
  await tap("confirm");
}

test("Repair opens a damaged file with every log", async () => {
  disk.putFile(DAMAGED);
  await start();
  expect(screen.getByRole("alert")).toHaveTextContent(/is damaged/);
  await tap("repair");
  expect(screen.getByText("Repaired, with 101 episodes.")).toBeOnTheScreen();
  expect(screen.getAllByTestId("episode-row")).toHaveLength(3);
});

test("Repair says how many logs would be lost before it replaces anything", async () => {
  const bytes = Buffer.from(DAMAGED).fill(0, 20 * 4096, 21 * 4096);
  disk.putFile(bytes);
  await start();
  await tap("repair");
  await settle();
  const [kept, lost] = screen
    .getByText(/Repair keeps/)
    .props.children.match(/\d+/g)
    .map(Number);
  expect([kept + lost, lost > 0]).toEqual([101, true]);
  await tap("confirm");
  expect(rows("SELECT id FROM episodes")).toHaveLength(kept);
});

test("Repair's question waits for an exercise to end, and nothing else can replace the file meanwhile", async () => {
  disk.putFile(DAMAGED.subarray(0, 34 * 4096));
  await start();
  const release = stallDisk();
  await tap("repair");
  expect(screen.getByTestId("start-again")).toBeDisabled();
  await tap("sos", "technique-box");
  release();
  await settle();
  expect(screen.queryByTestId("confirm")).toBeNull();
  await press("End", "Close");
  expect(screen.getByText("Part of the file can't be read")).toBeOnTheScreen();
});

test("damage that is found under an open form stops every write, and the form can be saved after a repair", async () => {
  await launch();
  await press("Log an episode");
  disk.intercept((sql) => {
    if (sql.includes("INTO drafts")) throw new Error("database disk image is malformed");
  });
  await tap("intensity-8");
  const statements = [];
  disk.intercept((sql) => statements.push(sql));
  await type("notes", "Not stored anywhere");
  await wait(5000);
  await press("Save");
  expect([statements, screen.getByTestId("notes").props.value]).toEqual([[], "Not stored anywhere"]);
  expect(screen.getByRole("alert")).toHaveTextContent(/is damaged/);
  await tap("repair");
  await press("Save");
  expect(rows("SELECT intensity, notes FROM episodes")).toEqual([{ intensity: 8, notes: "Not stored anywhere" }]);
});

test("skipping the holds while the file is broken outlasts the repair", async () => {
  disk.putFile(DAMAGED);
  await start();
  await tap("sos", "technique-box", "no-holds");
  await press("End", "Close");
  await tap("repair");
  expect(rows("SELECT noHolds FROM settings")).toEqual([{ noHolds: 1 }]);
});

test("Start fresh waits for ERASE, and then the app is as new", async () => {
  disk.putFile(DAMAGED);
  await start();
  await tap("start-again");
  expect(screen.getByTestId("confirm")).toBeDisabled();
  await typeErase();
  await press("Continue");
  expect([button("Log an episode") !== null, rows("SELECT id FROM episodes")]).toEqual([true, []]);
});

test("a read that fails once at launch is not called damage, and Retry opens the logs", async () => {
  disk.putFile(fixture("50-logs.db"));
  disk.failStatement(1);
  await start();
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't open your episodes/);
  expect(screen.queryByTestId("repair")).toBeNull();
  await press("Retry");
  expect(screen.getAllByTestId("episode-row")).toHaveLength(3);
});

test("damage that shows only at a write leads to Repair", async () => {
  await launch(({ episodes }) => episodes.save(anEpisode()));
  await tap("open-settings");
  disk.intercept((sql) => {
    if (sql.startsWith("UPDATE")) throw new Error("Error code 11: database disk image is malformed");
  });
  await tap("theme-dark");
  expect(screen.getByRole("alert")).toHaveTextContent(/is damaged/);
  const statements = [];
  disk.intercept((sql) => statements.push(sql));
  await tap("back", "sos", "technique-box", "no-holds");
  await press("End", "Close");
  await emit("change", "background");
  await emit("change", "active");
  expect(statements).toEqual([]);
  await tap("repair");
  expect(screen.getByTestId("episode-row")).toBeOnTheScreen();
});

test("Erase shows that it is working, and leaves no row, figure or filter on a covered tab", async () => {
  await launch(() => fillHistory(disk.db, { count: 30, now: NOW }));
  await tap("tab-insights", "tab-history");
  await press("Filter");
  await tapAtOnce(screen.getByRole("checkbox", { name: "Work" }));
  await tap("tab-home", "open-settings");
  await press("Erase all data");
  const release = stallDisk();
  await typeErase();
  await pressBack();
  expect(button("Erasing…")).toBeBusy();
  expect(screen.getAllByTestId(/^(episode-row|top-trigger)$/, anywhere).length).toBeGreaterThan(8);

  release();
  await settle();
  expect(screen.queryAllByTestId(/^(episode-row|top-trigger)$/, anywhere)).toEqual([]);
  await tap("back", "tab-history");
  expect(screen.getByText(/^Nothing here yet/)).toBeOnTheScreen();
});

test("Erase does not claim success while traces are left in the file", async () => {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Private".repeat(280) })));
  disk.intercept((sql) => {
    if (sql.startsWith("VACUUM")) throw new Error("database or disk is full");
  });
  await tap("open-settings");
  await press("Erase all data");
  await typeErase();
  expect(screen.getByRole("alert")).toHaveTextContent(/Erasing didn't finish.*no free space/);

  disk.intercept(null);
  await killAndRestart();
  expect(disk.shutDown().includes("Private")).toBe(false);
});
