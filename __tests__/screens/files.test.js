// The libraries' own JavaScript runs here, over expo-file-system's own stand-in for the disk.
import { screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import picker from "../../node_modules/expo-document-picker/build/ExpoDocumentPicker";
import printer from "../../node_modules/expo-print/build/ExponentPrint";
import sharer from "../../node_modules/expo-sharing/build/SharingNativeModule";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import { button, launch, press, rows, settle, stallDisk, start, tap, type, wait } from "../support/phone";
import { disk } from "../support/sqliteNative";
import { travelTo } from "../support/timeZone";

jest.mock("../../node_modules/expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("../../node_modules/expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("../../node_modules/expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

const COPY_1 = fixture("copy-1.json").toString();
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

async function openSettings() {
  await launch(({ episodes }) => episodes.save(anEpisode({ notes: "Private" })));
  await tap("open-settings");
}

beforeEach(() => {
  travelTo("Europe/Berlin");
  shared = [];
  sharer.shareAsync.mockImplementation(async (uri, { mimeType }) =>
    shared.push({ name: new File(uri).name, mimeType, text: new File(uri).textSync() }),
  );
  printer.printToFileAsync.mockImplementation(async ({ html }) => ({ uri: put("Print", "random.pdf", html).uri }));
});

test("a copy warns first, goes to the share sheet under a neutral name, and leaves nothing behind", async () => {
  await openSettings();
  await tap("save-copy");
  expect([screen.getByText(/Whoever has it can read/) !== null, shared]).toEqual([true, []]);
  await tap("confirm");
  expect(shared).toMatchObject([{ name: "sage-copy-2027-01-06.json", mimeType: "application/json" }]);
  expect([JSON.parse(shared[0].text).episodes[0].notes, leftBehind()]).toEqual([
    "Private",
    Platform.OS === "android" ? ["Outgoing"] : [],
  ]);
  expect(screen.getByText(/Last made: Today, 6:40 PM/)).toBeOnTheScreen();
  await wait(300_000);
  expect(leftBehind()).toEqual([]);
});

test("the summary and the spreadsheet are shared as what they are", async () => {
  await openSettings();
  await tap("share-summary", "summary-notes", "share-summary", "export-csv", "confirm");
  expect(shared.map(({ name, mimeType, text }) => [name, mimeType, text.includes("Private")])).toEqual([
    ["sage-summary-2027-01-06.pdf", "application/pdf", false],
    ["sage-summary-2027-01-06.pdf", "application/pdf", true],
    ["sage-table-2027-01-06.csv", "text/csv", true],
  ]);
  await wait(300_000);
  expect(leftBehind()).toEqual([]);
});

test("a share that fails says so, leaves nothing, and is not counted as a copy", async () => {
  await openSettings();
  sharer.shareAsync.mockRejectedValue(new Error("No space left on device"));
  await tap("save-copy", "confirm");
  expect(screen.getByRole("alert")).toHaveTextContent(/no free space/);
  await wait(300_000);
  expect([leftBehind(), rows("SELECT lastCopyAt FROM settings")]).toEqual([[], [{ lastCopyAt: null }]]);
});

test("what a killed app left is removed after the next launch", async () => {
  put("Outgoing", "sage-copy.json", "Private");
  await launch();
  await wait(1000);
  expect(leftBehind()).toEqual([]);
});

test("a slow copy shows its progress, and its share sheet waits for an exercise to end", async () => {
  await openSettings();
  await tap("save-copy");
  const release = stallDisk();
  await tap("confirm");
  expect(button("Copying… 0%")).toBeBusy();
  await tap("sos", "technique-box");
  release();
  await settle();
  expect(shared).toEqual([]);
  await press("End", "Close");
  expect(shared).toHaveLength(1);
});

test("a restore says what it adds, asks, and removes only the copy that iOS made", async () => {
  await openSettings();
  const file = offer(COPY_1);
  await tap("restore-copy");
  expect(
    screen.getByText("It adds 4 episodes, 3 exercise records, 4 names of your own. Nothing is deleted."),
  ).toBeOnTheScreen();
  expect([rows("SELECT id FROM episodes").length, file.exists]).toEqual([1, Platform.OS === "android"]);
  await settle();
  await tap("confirm");
  expect(rows("SELECT id FROM episodes")).toHaveLength(5);
  expect(picker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ["*/*"], copyToCacheDirectory: false }),
  );

  offer(COPY_1);
  await tap("restore-copy");
  expect(screen.getByText("Everything in this copy is already here.")).toBeOnTheScreen();
});

test("a file that is too large is refused unread, and a cancelled picker says nothing", async () => {
  await openSettings();
  offer(COPY_1, 3e9);
  await tap("restore-copy");
  expect(screen.getByRole("alert")).toHaveTextContent(/over the limit of 200 MB/);
  picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap("restore-copy");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("from the error screen a copy replaces the file, once ERASE is typed", async () => {
  disk.putFile(Buffer.from("Dear diary ".repeat(900)));
  await start();
  offer(COPY_1);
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
  await press("Continue");
  expect(screen.getAllByTestId("episode-row")).toHaveLength(3);
});
