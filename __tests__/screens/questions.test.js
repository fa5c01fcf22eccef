// Every question that comes before something is deleted, replaced or sent out of the app.
import { createHash } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import picker from "../../node_modules/expo-document-picker/build/ExpoDocumentPicker";
import sharer from "../../node_modules/expo-sharing/build/SharingNativeModule";
import { anEpisode } from "../support/episodes";
import { fixture } from "../support/fixtures";
import { launch, press, settle, start, tap, type } from "../support/phone";
import { dumpTables } from "../support/rows";
import { disk } from "../support/sqliteNative";

jest.mock("../../node_modules/expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("../../node_modules/expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));

const withEpisode = ({ episodes }) => episodes.save(anEpisode({ notes: "Saved" }));

const withDraftOfEdit = (fields) => async (repository) => {
  await withEpisode(repository);
  await repository.drafts.save(anEpisode({ notes: "Drafted", ...fields }));
};

const opening =
  (prepare, ...testIDs) =>
  () =>
    launch(prepare).then(() => tap(...testIDs));

const openEpisode = opening(withEpisode, "episode-row");

// `row` leads to a page of Settings. A control that is on the first page has none.
const inSettings = (row) => async () => {
  await launch((repository) => Promise.all([withEpisode(repository), repository.triggers.add("Boss")]));
  await tap("open-settings");
  if (row) await tap(row);
};

const writingNotes = (text) => async () => {
  await launch();
  await press("Log an episode");
  await type("notes", text);
};

const answering = (text) => async () => {
  await launch();
  await tap("sos", "technique-reframe");
  await type("answer", text);
};

// One page of episodes is blank, so a repair would lose some.
function openDamagedFile() {
  disk.putFile(fixture("101-logs-damaged-index.db").fill(0, 20 * 4096, 21 * 4096));
  return start();
}

function pickBackup() {
  const file = new File(Paths.cache, "picked.json");
  const text = fixture("copy-1.json").toString();
  file.write(text);
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size: text.length }] });
  return tap("restore-copy");
}

const storedRows = () => dumpTables(disk.db);
const storedFile = () => createHash("sha256").update(disk.shutDown()).digest("hex");
const shareCount = () => sharer.shareAsync.mock.calls.length;

// `arrive` opens the screen, `ask` raises the question, and `atStake` reads what going ahead changes.
const QUESTIONS = [
  { name: "deleting an episode", arrive: openEpisode, ask: () => press("Delete") },
  {
    name: "deleting it in the editor",
    arrive: () => openEpisode().then(() => press("Edit")),
    ask: () => press("Delete"),
  },
  { name: "discarding a draft on Home", arrive: opening(withDraftOfEdit()), ask: () => tap("discard-draft") },
  { name: "discarding a draft at Edit", arrive: opening(withDraftOfEdit(), "episode-row"), ask: () => press("Edit") },
  { name: "leaving a changed form", arrive: writingNotes("Half a thought"), ask: () => tap("back") },
  { name: "shortening a note", arrive: writingNotes("On and on. ".repeat(400)), ask: () => press(/^Shorten to 2,000/) },
  {
    name: "saving over a restored episode",
    arrive: opening(withDraftOfEdit({ isOutdated: true }), "draft-row"),
    ask: () => press("Save"),
  },
  {
    name: "shortening an answer",
    arrive: answering("On and on. ".repeat(30)),
    ask: () => press("End"),
    atStake: () => screen.queryByTestId("answer")?.props.value,
  },
  {
    name: "discarding answers",
    arrive: () => answering("A private thought")().then(() => press("End")),
    ask: () => press("Close"),
    // Answers are never stored. They last for as long as Done is open.
    atStake: () => screen.queryAllByTestId("done").length,
  },
  { name: "deleting a tag", arrive: inSettings("open-lists"), ask: () => press("Delete Boss") },
  {
    name: "leaving a typed rename",
    arrive: () =>
      inSettings("open-lists")()
        .then(() => press("Rename Boss"))
        .then(() => type("new-name", "Old boss")),
    ask: () => tap("back"),
    atStake: () => screen.queryByTestId("new-name")?.props.value,
  },
  { name: "erasing all data", arrive: inSettings(), ask: () => press("Erase all data") },
  { name: "restoring a backup", arrive: inSettings("open-backup"), ask: pickBackup },
  { name: "sharing a backup", arrive: inSettings("open-backup"), ask: () => tap("save-copy"), atStake: shareCount },
  {
    name: "sharing a spreadsheet",
    arrive: inSettings(),
    ask: () => tap("export-csv"),
    atStake: shareCount,
  },
  { name: "a repair that loses episodes", arrive: openDamagedFile, ask: () => tap("repair"), atStake: storedFile },
  { name: "restoring over a damaged file", arrive: openDamagedFile, ask: pickBackup, atStake: storedFile },
  { name: "erasing a damaged file", arrive: openDamagedFile, ask: () => tap("start-again"), atStake: storedFile },
];

// While a Modal is open, Android gives its back button to that Modal, and BackHandler hears nothing.
const pressBackInDialog = () => act(async () => void fireEvent(screen.getByTestId("cancel"), "requestClose"));

const WAYS_OUT = { Cancel: () => tap("cancel"), ...(Platform.OS === "android" && { back: pressBackInDialog }) };

test.each(QUESTIONS)("$name goes ahead only when it is confirmed", async ({ arrive, ask, atStake = storedRows }) => {
  async function askAnd(answer) {
    await ask();
    await settle();
    // With the word typed, nothing but the answer stands in the way.
    if (screen.queryByTestId("erase-word")) await type("erase-word", "ERASE");
    await answer();
    await settle();
    expect(screen.queryByTestId("confirm")).toBeNull();
    return atStake();
  }

  await arrive();
  await settle();
  const before = atStake();
  for (const [way, answer] of Object.entries(WAYS_OUT)) {
    expect({ [way]: await askAnd(answer) }).toEqual({ [way]: before });
  }
  expect(await askAnd(() => tap("confirm"))).not.toEqual(before);
});
