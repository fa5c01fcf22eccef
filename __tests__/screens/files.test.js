// The libraries' own JavaScript runs here, over expo-file-system's own stand-in for the disk.
import { act, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Modal, Platform } from "react-native";
import picker from "../../node_modules/expo-document-picker/build/ExpoDocumentPicker";
import printer from "../../node_modules/expo-print/build/ExponentPrint";
import sharer from "../../node_modules/expo-sharing/build/SharingNativeModule";
import { noDatabase } from "../support/damage";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import {
  button,
  killAndRestart,
  launch,
  press,
  rows,
  settle,
  stallDisk,
  start,
  tap,
  type,
  wait,
} from "../support/phone";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

jest.mock("../../node_modules/expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("../../node_modules/expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("../../node_modules/expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

const localization = jest.requireMock("expo-localization");
const BACKUP_1 = fixture("copy-1.json").toString();
let shared;

function put(folder, name, text) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, name);
  file.write(text);
  return file;
}

function offer(text, size = text.length) {
  const file = put("Picked", "renamed.txt", text);
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
  return file;
}

const leftBehind = () => ["Outgoing", "Print"].filter((name) => new Directory(Paths.cache, name).exists);

async function openSettings(page = "open-backup") {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Private" })));
  await tap("open-settings", page);
}

beforeEach(() => {
  travelTo("Europe/Berlin");
  shared = [];
  sharer.shareAsync.mockImplementation(async (uri, { mimeType }) =>
    shared.push({ name: new File(uri).name, mimeType, text: new File(uri).textSync() }),
  );
  printer.printToFileAsync.mockImplementation(async ({ html }) => ({ uri: put("Print", "random.pdf", html).uri }));
});

// These come first: once the app has made a file of its own, it leaves the clearing to that file's timer.
test.each([
  ["opens", () => launch()],
  ["does not open", () => Promise.resolve(disk.putFile(noDatabase())).then(start)],
])("what a killed app left is removed after the first screen, when the database %s", async (_, open) => {
  put("Outgoing", "sage-copy.json", "Private");
  await open();
  expect(leftBehind()).toEqual(["Outgoing"]);
  await wait(2000);
  expect(leftBehind()).toEqual([]);
});

test("the clearing after a launch spares a file that is being shared", async () => {
  sharer.shareAsync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 9000)));
  await openSettings("open-summary");
  await tap("share-summary");
  await wait(10_000);
  expect(new File(sharer.shareAsync.mock.lastCall[0]).exists).toBe(true);
  await wait(300_000);
  expect(leftBehind()).toEqual([]);
});

test("a backup warns first, goes to the share sheet under a neutral name, and is kept for five minutes", async () => {
  await openSettings();
  await tap("save-copy");
  expect([screen.getByText(/Whoever has it can read/) !== null, shared]).toEqual([true, []]);
  await tap("confirm");
  expect(shared).toMatchObject([{ name: "sage-copy-2027-01-06.json", mimeType: "application/json" }]);
  expect([JSON.parse(shared[0].text).episodes[0].notes, leftBehind()]).toEqual(["Private", ["Outgoing"]]);
  expect(screen.getByText(/Last backup: today, 6:40 PM/)).toBeOnTheScreen();
  await wait(300_000);
  expect(leftBehind()).toEqual([]);
});

test("the summary and the spreadsheet are shared as what they are", async () => {
  await openSettings("open-summary");
  await tap("share-summary", "summary-notes", "share-summary", "back", "export-csv", "confirm");
  expect(shared.map(({ name, mimeType, text }) => [name, mimeType, text.includes("Private")])).toEqual([
    ["sage-summary-2027-01-06.pdf", "application/pdf", false],
    ["sage-summary-2027-01-06.pdf", "application/pdf", true],
    ["sage-table-2027-01-06.csv", "text/csv", true],
  ]);
  await wait(300_000);
  expect(leftBehind()).toEqual([]);
});

test("on iOS the share sheet waits until the dialog has left the screen", async () => {
  await openSettings();
  await tap("save-copy");
  await act(async () => screen.UNSAFE_getByType(Modal).props.onShow());
  await tap("confirm");
  if (Platform.OS === "ios") {
    const { visible, onDismiss } = screen.UNSAFE_getByType(Modal).props;
    expect([visible, shared]).toEqual([false, []]);
    await act(async () => onDismiss());
    await settle();
  }
  expect([shared.length, screen.UNSAFE_queryByType(Modal)]).toEqual([1, null]);
  expect(screen.getByTestId("save-copy")).not.toBeBusy();
});

test("a share that fails says so, leaves nothing, and is not counted as a backup", async () => {
  await openSettings();
  sharer.shareAsync.mockRejectedValue(new Error("No space left on device"));
  await tap("save-copy", "confirm");
  expect(screen.getByRole("alert")).toHaveTextContent(/no free space/);
  await wait(300_000);
  expect([leftBehind(), rows("SELECT lastCopyAt FROM settings")]).toEqual([[], [{ lastCopyAt: null }]]);
});

test("Erase removes the files that were exported", async () => {
  await openSettings("open-summary");
  await tap("share-summary", "back", "open-backup", "save-copy", "confirm", "back");
  expect(new Directory(Paths.cache, "Outgoing").list()).toHaveLength(2);
  await press("Erase all data");
  await type("erase-word", "ERASE");
  await tap("confirm");
  expect(leftBehind()).toEqual([]);
});

test.each([
  ["DE", { width: 595, height: 842 }],
  ["US", { width: 612, height: 792 }],
])("the PDF has the paper size of region %s, whatever the phone's text size", async (regionCode, paper) => {
  const locales = [{ ...localization.getLocales()[0], regionCode }];
  const getLocales = jest.spyOn(localization, "getLocales").mockReturnValue(locales);
  await openSettings("open-summary");
  await tap("share-summary");
  getLocales.mockRestore();
  expect(printer.printToFileAsync.mock.lastCall[0]).toMatchObject({ ...paper, textZoom: 100 });
});

test("a slow backup shows its progress, and its share sheet waits for an exercise to end", async () => {
  await openSettings();
  await tap("save-copy");
  const release = stallDisk();
  await tap("confirm");
  expect(button("Backing up… 0%")).toBeBusy();
  await tap("sos", "technique-box");
  release();
  await settle();
  expect(shared).toEqual([]);
  await press("End", "Close");
  expect(shared).toHaveLength(1);
});

test("a restore says what it adds, asks, and removes only the copy that iOS made", async () => {
  await openSettings();
  const file = offer(BACKUP_1);
  await tap("restore-copy");
  expect(
    screen.getByText("Adds 4 episodes, 3 exercises and 4 custom tags. “Skip breath holds” will be turned on."),
  ).toBeOnTheScreen();
  expect([rows("SELECT id FROM episodes").length, file.exists]).toEqual([1, Platform.OS === "android"]);
  await settle();
  await tap("confirm");
  expect(rows("SELECT id FROM episodes")).toHaveLength(5);
  expect(picker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ["*/*"], copyToCacheDirectory: false }),
  );

  offer(BACKUP_1);
  await tap("restore-copy");
  expect(screen.getByText("Everything in this backup is already here.")).toBeOnTheScreen();
});

test("a file that is too large is refused unread, and a cancelled picker says nothing", async () => {
  await openSettings();
  offer(BACKUP_1, 3e9);
  await tap("restore-copy");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit of 200 MB/);
  picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap("restore-copy");
  expect(screen.queryByRole("alert")).toBeNull();
});

// Offers a file of unknown size that begins with `start` and never ends. Returns its handle.
function offerEndless(start) {
  offer("", null);
  const handle = { readBytes: jest.fn((length) => Buffer.alloc(length, start)), close: jest.fn() };
  jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle);
  return handle;
}

test.each([
  ["a video", "\0\0\0 ftypisom"],
  ["a PDF", "%PDF-1.7"],
  ["a spreadsheet", '\uFEFF"Date","Time"'],
])("%s is refused from its first bytes", async (_, start) => {
  await openSettings();
  const { readBytes, close } = offerEndless(start);
  await tap("restore-copy");
  expect(screen.getByRole("alert")).toHaveTextContent(/This isn't a Sage backup/);
  expect([readBytes.mock.calls.length, close.mock.calls.length]).toEqual([1, 1]);
  expect(new File(Paths.cache, "Outgoing", "picked").exists).toBe(false);
});

test("a file of unknown size is refused once it passes the limit", async () => {
  await openSettings();
  const { readBytes } = offerEndless('{"');
  readBytes.mockReturnValueOnce(Buffer.from('{"')).mockReturnValueOnce(new Uint8Array(199_999_999));
  await tap("restore-copy");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit of 200 MB/);
  expect(readBytes).toHaveBeenCalledTimes(2);
});

test("a backup restores with a byte-order mark, white space, reordered keys and letters split between chunks", async () => {
  await openSettings();
  offer(`\uFEFF \r\n${JSON.stringify({ filler: "€".repeat(400_000), ...JSON.parse(BACKUP_1) }, null, 1)}`, null);
  await tap("restore-copy");
  expect(screen.getByText(/Adds 4 episodes/)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("a file that is served as a pipe is read from a copy, which is then removed", async () => {
    await openSettings();
    const file = offer(BACKUP_1, null);
    jest.spyOn(File.prototype, "open").mockImplementationOnce(() => {
      throw new Error("Illegal seek");
    });
    // `File.copy` takes a pipe's size, which is 0, for its length.
    const copy = jest.spyOn(File.prototype, "copy").mockImplementation(async (target) => target.write(""));
    copyAsync.mockImplementationOnce(async ({ from, to }) => new File(to).write(await new File(from).text()));
    await tap("restore-copy");
    expect(screen.getByText(/Adds 4 episodes/)).toBeOnTheScreen();
    expect([file.exists, new File(Paths.cache, "Outgoing", "picked").exists]).toEqual([true, false]);
    copy.mockRestore();
  });
}

test("from the error screen a backup replaces the file, once ERASE is typed", async () => {
  disk.putFile(noDatabase());
  await start();
  offer(BACKUP_1);
  await tap("restore-copy");
  await settle();
  expect(screen.getByTestId("confirm")).toBeDisabled();
  await type("erase-word", "ERASE");
  const release = stallDisk();
  await tap("confirm");
  expect([button("Restoring… 0%"), screen.getByTestId("sos")]).not.toContain(null);
  release();
  await settle();
  await settle();
  expect([screen.getAllByTestId("episode-row").length, disk.fileNames()]).toEqual([3, ["journal.db"]]);
});

async function restoreOverFileWhile(bytes, isDiskFullAt) {
  disk.putFile(bytes);
  await start();
  offer(BACKUP_1);
  await tap("restore-copy");
  await settle();
  await type("erase-word", "ERASE");
  disk.intercept((step) => {
    if (isDiskFullAt(step)) throw new Error("database or disk is full");
  });
  await tap("confirm");
  disk.intercept(null);
}

test("a restore over a damaged file that finds no room keeps that file, and says why", async () => {
  const damaged = fixture("101-logs-damaged-index.db");
  await restoreOverFileWhile(damaged, (step) => step.startsWith("FILE: copy"));
  expect(screen.getByText(/nothing was changed.*no free space/)).toBeOnTheScreen();
  expect(disk.shutDown().equals(damaged)).toBe(true);
  await tap("repair");
  expect(screen.getByText("Repaired, with 101 episodes.")).toBeOnTheScreen();
});

test("a swap that runs out of room halfway says so, and the next launch completes it", async () => {
  await restoreOverFileWhile(
    noDatabase(),
    (step) => step.includes("copy over /db/journal") && disk.fileNames().includes("replacement.db"),
  );
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't finish the last step/);
  expect(screen.queryByText(/Nothing has been changed/)).toBeNull();
  await killAndRestart();
  expect([screen.getAllByTestId("episode-row").length, disk.fileNames()]).toEqual([3, ["journal.db"]]);
});

test("saving a draft over an edit that was restored since asks first", async () => {
  const { id, intensity } = JSON.parse(BACKUP_1).episodes[1];
  await launch(async ({ episodes, drafts }) => {
    await episodes.save(anEpisode({ id }));
    disk.db.run("UPDATE episodes SET updatedAt = '2026-01-01T00:00:00.000Z'");
    await drafts.save(anEpisode({ id, intensity: 2 }));
  });
  offer(BACKUP_1);
  await tap("open-settings", "open-backup", "restore-copy");
  await settle();
  await tap("confirm", "back", "back", "draft-row");
  const stored = () => rows(`SELECT intensity FROM episodes WHERE id = '${id}'`);
  await press("Save");
  expect(screen.getByText("This episode has changed")).toBeOnTheScreen();
  await tap("cancel");
  expect(stored()).toEqual([{ intensity }]);
  await press("Save", "Save anyway");
  expect(stored()).toEqual([{ intensity: 2 }]);
});
