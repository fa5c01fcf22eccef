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
  expect(screen.getByText("Repaired, with 101 logs.")).toBeOnTheScreen();
  expect(screen.getAllByTestId("episode-row")).toHaveLength(3);
});

test("Repair says how many logs would be lost before it replaces anything", async () => {
  const bytes = Buffer.from(DAMAGED).fill(0, 20 * 4096, 21 * 4096);
  disk.putFile(bytes);
  await start();
  await tap("repair");
  await settle();
  const [kept, lost] = screen
    .getByText(/can be kept/)
    .props.children.match(/\d+/g)
    .map(Number);
  expect([kept + lost, lost > 0]).toEqual([101, true]);
  await tap("confirm");
  expect(rows("SELECT id FROM episodes")).toHaveLength(kept);
});

test("Start again waits for ERASE, and then the app is as new", async () => {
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
  expect(screen.getByRole("alert")).toHaveTextContent(/could not be read just now/);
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
  expect(screen.getByRole("alert")).toHaveTextContent(/still in the app's file.*no free space/);

  disk.intercept(null);
  await killAndRestart();
  expect(disk.shutDown().includes("Private")).toBe(false);
});
