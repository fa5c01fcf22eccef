// Each leg starts at launch and calls `visit(name)` on every screen and state that it reaches.
import { act, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { create } from "zustand";
import { fixture } from "../../support/fixtures";
import { failWrites, launch, NOW, settle, stallDisk, start, tap, tapElement, type, wait } from "../../support/phone";
import { insertDraft, insertEpisode, insertTrigger } from "../../support/rows";
import { fillHistory } from "../../support/sampleHistory";
import { disk } from "../../support/sqliteNative";

const DAY_MS = 86_400_000;
const LONGEST_NAME = "W".repeat(30);

function richHistory() {
  fillHistory(disk.db, { count: 40, now: NOW - 3_600_000 });
  insertEpisode(disk.db, { at: NOW - 140 * DAY_MS });
  const triggers = ["Being interrupted in meetings", LONGEST_NAME];
  for (const name of triggers) insertTrigger(disk.db, name);
  for (let day = 0; day < 20; day++) {
    insertEpisode(disk.db, {
      at: NOW - 60_000 - day * DAY_MS,
      intensity: 10,
      triggers,
      signs: ["Tight jaw"],
      techniques: { box: "helped", countdown10: "used" },
      notes: "Cut off twice in the review. Went outside before I answered.",
    });
  }
}

// By label, which costs far less than by role.
async function press(...names) {
  for (const name of names) await tapElement(screen.getAllByLabelText(name).at(-1));
}

// The keyboard's own height is not modelled, only what a screen does about it.
const useKeyboard = create(() => ({ isVisible: false }));
useKeyboardState.mockImplementation(useKeyboard);
const setIsTyping = (isVisible) => act(async () => useKeyboard.setState({ isVisible }));

const switchTo = async (techniqueId) => {
  await press("End", "Try another");
  await tap(`technique-${techniqueId}`);
};

export const SOS_LEGS = {
  async breathing(visit) {
    await launch(richHistory);
    await tap("sos");
    await visit("sheet");
    await tap("technique-box");
    await visit("box-start");
    await press("Pause");
    await tap("sound-tones");
    await visit("box-paused");
    await switchTo("breath478");
    await visit("breath478");
    await switchTo("countdown10");
    await visit("countdown");
    await wait(10_000);
    await visit("done");
    await tap("feeling-10");
    await visit("done-rated");
  },

  async otherGuides(visit) {
    await launch(({ settings }) => settings.update({ hapticsEnabled: false }));
    await tap("sos", "technique-pmr");
    await visit("muscles-start");
    await tap("skip-intro");
    await visit("muscles-ready");
    await wait(10_000);
    expect(screen.getByTestId("phase-label")).toHaveTextContent(/^Tense/);
    await visit("muscles-tense");
    await wait(5000);
    expect(screen.getByTestId("phase-label")).toHaveTextContent(/^Release/);
    await visit("muscles-release");
    await press("Pause");
    await visit("muscles-paused");
    await press("Eyes closed");
    await visit("eyes-closed-no-cue");
    await press("Turn on vibration");
    await visit("eyes-closed");
  },

  async eyesClosedToTheEnd(visit) {
    await launch();
    await tap("sos", "technique-calmBreath");
    await press("Eyes closed");
    await wait(30_000);
    expect(screen.getByTestId("phase-label")).toHaveTextContent("Finished");
    await visit("eyes-closed-finished");
  },

  async aBreak(visit) {
    await launch(({ settings }) => settings.update({ plan: "Say that I need a break, and walk round the block." }));
    await tap("sos", "take-break");
    await visit("break");
    await tap("show-plan");
    await wait(22 * 60_000);
    await visit("break-over");
    await tap("end-break");
    await visit("break-dialog");
  },

  async untimed(visit) {
    await launch();
    await tap("sos", "technique-grounding54321", "mark-1");
    await visit("grounding");
    await switchTo("reframe");
    await type("answer", "Too long. ".repeat(31));
    await visit("reframing");
    await type("answer", "He closed the laptop.");
    await setIsTyping(true);
    await visit("reframing-typing");
    await setIsTyping(false);
    await press("Pause");
    await visit("reframing-paused");
    await press("End");
    failWrites(true);
    await tap("feeling-3");
    await visit("done-unsaved");
    await press("Close");
    await visit("answers-dialog");
  },
};

export const OTHER_LEGS = {
  async firstLaunch(visit) {
    await start();
    await visit("notice");
    await press("Continue");
    await visit("home-empty");
    await tap("tab-history");
    await visit("history-empty");
    await tap("tab-insights");
    await visit("insights-empty");
  },

  async opening(visit) {
    const release = stallDisk();
    await start();
    await visit("opening");
    release();
    await settle();
  },

  async failure(visit) {
    disk.putFile(fixture("101-logs-damaged-index.db").subarray(0, 34 * 4096));
    await start();
    await visit("database-failure");
    await tap("repair");
    await settle();
    await visit("repair-dialog");
  },

  async brokenScreen(visit) {
    await launch();
    // React logs what an error boundary catches.
    const log = jest.spyOn(console, "error").mockImplementation(() => {});
    disk.intercept(() => Promise.reject(new Error("disk I/O error")));
    await tap("tab-insights");
    log.mockRestore();
    await visit("broken-screen");
  },

  async editor(visit) {
    await launch();
    await press("Log an episode");
    await visit("editor-empty");
    await tap("add-trigger");
    await type("trigger-name", "work ");
    await tap("confirm-trigger", "change-time");
    await type("notes", "Too long. ".repeat(201));
    await press("Save");
    await visit("editor-errors");
    await press("Select “Work”");
    await type("notes", "Cut off twice in the review.");
    await tap("use-box", "use-box", "use-countdown10", "intensity-10", "add-strategy");
    await type("strategy-name", LONGEST_NAME);
    await tap("confirm-strategy", "open-signs", "open-reactions");
    await press("Hurt someone");
    failWrites(true);
    await press("Save");
    await visit("editor-unsaved");
    failWrites(false);
    await tap("back");
    await visit("leave-dialog");
    await press("Keep as a draft");
    await tap("draft-row");
    await press("Save");
    await visit("home-saved");
    await tap("episode-row");
    await press("Edit");
    await tap("intensity-2", "back");
    await press("Keep as a draft");
    await visit("detail-draft");
    await press("Edit");
    await visit("draft-dialog");
  },

  async manyTriggers(visit) {
    await launch(() => [..."ABCDEFG"].forEach((letter) => insertTrigger(disk.db, `Meeting ${letter}`)));
    await press("Log an episode", "Search all 13");
    await visit("editor-all-triggers");
  },

  async drafts(visit) {
    await launch(() => [3, null, 10].forEach((intensity) => insertDraft(disk.db, { at: NOW, intensity })));
    await visit("home-drafts");
    await tap("all-drafts");
    await visit("drafts");
    await tap("back", "sos", "technique-box");
    await press("End");
    await tap("feeling-9");
    await press("Close");
    await visit("home-unlogged");
    await tap("unlogged-exercise");
    await visit("editor-after-exercise");
  },

  async history(visit) {
    await launch(richHistory);
    await visit("home");
    await tapElement(screen.getAllByTestId("episode-row")[0]);
    await visit("detail");
    await tap("back", "tab-history");
    await visit("history");
    await type("search", "outside");
    await settle();
    await visit("history-search");
    await press("Filter", "Work");
    await visit("history-filter");
  },

  async insights(visit) {
    await launch(richHistory);
    await tap("tab-insights", "range-12");
    await visit("insights");
    await tap("week-2027-01-04");
    await visit("insights-week");
    await tap("range-all");
    await visit("insights-all");
  },

  async plan(visit) {
    await launch(richHistory);
    await tap("open-plan");
    await type("plan-text", "Too long. ".repeat(101));
    await visit("plan");
  },

  async learn(visit) {
    await launch();
    await tap("tab-learn");
    await visit("learn");
    for (const [index, row] of screen.getAllByTestId("article-row").entries()) {
      await tapElement(row);
      await visit(`article-${index + 1}`);
      await tap("back");
    }
  },

  async settings(visit) {
    await launch(richHistory);
    await tap("open-settings");
    await visit("settings");
    for (const page of ["summary", "disclaimer", "backup"]) {
      await tap(`open-${page}`);
      await visit(page);
      await tap("back");
    }
    await tap("open-lists");
    await visit("lists");
    await press(`Rename ${LONGEST_NAME}`);
    await type("new-name", `${LONGEST_NAME}W`);
    await press("Save");
    await visit("settings-rename");
    await tap("back", "confirm", "export-csv");
    await visit("export-dialog");
    await tap("cancel");
    await press("Erase all data");
    await visit("erase-dialog");
  },
};
