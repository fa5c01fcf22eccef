const { expect } = require("@playwright/test");
const { fixture } = require("../../support/fixtures");
const { insertDraft, insertEpisode, insertTrigger } = require("../../support/rows");
const { fillHistory } = require("../../support/sampleHistory");

const LONGEST_NAME = "W".repeat(30);
const NOW = "2027-01-06T18:40:00+01:00";

function richHistory(db) {
  fillHistory(db, { count: 130, now: Date.parse(NOW) - 3_600_000 });
  insertTrigger(db, "Being interrupted in meetings");
  insertTrigger(db, LONGEST_NAME);
  for (let count = 0; count < 20; count++)
    insertEpisode(db, { at: Date.parse(NOW) - 600_000 - count * 86_400_000, triggers: [LONGEST_NAME] });
  insertEpisode(db, {
    at: Date.parse(NOW) - 60_000,
    intensity: 7,
    triggers: ["Work", "Being interrupted in meetings", LONGEST_NAME],
    techniques: { box: "helped", countdown10: "used" },
    notes: "Cut off twice in the review. Went outside before I answered.",
  });
}

// Each leg starts at launch and calls `visit(name)` on every screen and state that it reaches.
const LEGS = {
  async launch(app, visit) {
    await app.page.goto(app.url);
    await app.button("Continue").waitFor();
    await visit("notice");
    await app.press("Continue");
    await app.button("Log an episode").waitFor();
    await visit("home-empty");
    await app.tap("tab-history");
    await app.text("Nothing here yet").waitFor();
    await visit("history-empty");
    await app.tap("tab-insights");
    await app.text("Log a few more").waitFor();
    await visit("insights-empty");
  },

  async failure(app, visit) {
    await app.launch({ file: () => fixture("101-logs-damaged-index.db").subarray(0, 34 * 4096) });
    await app.button("Retry").waitFor();
    await visit("database-failure");
    await app.tap("repair");
    await app.id("confirm").waitFor();
    await visit("repair-dialog");
  },

  async exercises(app, visit) {
    const open = async (techniqueId) => {
      await app.press("End", "Try another");
      await app.tap(`technique-${techniqueId}`);
    };
    await app.launch({ now: NOW, rows: richHistory });
    await app.tap("sos");
    await app.id("helps-most").waitFor();
    await visit("sheet");
    await app.tap("technique-box");
    await app.press("Pause");
    await visit("box-paused");
    await app.tap("sound-tones");
    await app.press("Resume");
    await visit("box-start");
    await app.page.clock.fastForward(30_000);
    await expect(app.id("receding")).toHaveCSS("opacity", "0");
    await visit("box-quiet");
    await app.press("Pause");
    await app.tap("sound-off");
    await open("countdown10");
    await visit("countdown");
    await app.page.clock.fastForward(10_000);
    await app.id("done").waitFor();
    await visit("done");
    await app.tap("feeling-8");
    await visit("done-rated");
    await app.press("Try another");
    await app.tap("technique-breath478");
    await visit("breath478");
  },

  async otherGuides(app, visit) {
    await app.launch({ now: NOW, rows: (db) => db.run("UPDATE settings SET hapticsEnabled = 0") });
    await app.startExercise("pmr");
    await visit("muscles-start");
    await app.page.clock.fastForward(90_000);
    await expect(app.id("receding")).toHaveCSS("opacity", "0");
    await visit("muscles-tense");
    await app.press("Pause");
    await visit("muscles-paused");
    await app.press("Eyes closed");
    await visit("eyes-closed-no-cue");
    await app.press("Turn on vibration");
    await visit("eyes-closed");
    await app.button("Press and hold to go back").press("Enter");
    await app.press("End", "Close");
    await app.startExercise("grounding54321");
    await app.tap("mark-1", "mark-2");
    await visit("grounding");
    await app.press("End", "Close");
    await app.startExercise("reframe");
    await app.id("answer").fill("He closed the laptop while I was still talking.");
    await visit("reframing");
    await app.press("Pause");
    await visit("reframing-paused");
  },

  async breakAndPlan(app, visit) {
    await app.launch({ now: NOW, rows: richHistory });
    await app.tap("open-plan");
    await app.id("plan-suggestion").first().click();
    await visit("plan");
    await app.tap("sos", "take-break", "show-plan");
    await visit("break");
    await app.tap("end-break");
    await visit("break-dialog");
  },

  async editor(app, visit) {
    await app.launch({ now: NOW });
    await app.press("Log an episode");
    await visit("editor-empty");
    await app.tap("add-trigger");
    await app.id("trigger-name").fill("work ");
    await app.tap("confirm-trigger");
    await app.tap("change-time");
    await app.id("occurred-at").fill("2027-01-06T23:30");
    await app.id("notes").fill("Too long. ".repeat(201));
    await app.press("Save");
    await visit("editor-errors");
    await app.press("Select “Work”", "Use yesterday, 23:30");
    await app.id("notes").fill("Cut off twice in the review.");
    await app.tap("use-box", "use-box", "use-countdown10", "intensity-7");
    await app.tap("change-time", "add-strategy");
    await app.id("strategy-name").fill(LONGEST_NAME);
    await app.tap("confirm-strategy", "open-signs", "open-reactions");
    await app.role("checkbox", "Hurt someone").click();
    await app.role("checkbox", "Tight jaw").click();
    await visit("editor-full");
    await app.tap("back");
    await visit("leave-dialog");
    await app.press("Keep as a draft");
    await app.id("draft-row").waitFor();
    await visit("home-draft");
    await app.tap("draft-row");
    await app.press("Save");
    await app.id("episode-row").waitFor();
    await visit("home-saved");
    await app.tap("episode-row");
    await app.press("Edit");
    await app.tap("intensity-2", "back");
    await app.press("Keep as a draft");
    await app.id("has-draft").waitFor();
    await visit("detail-draft");
    await app.press("Edit");
    await app.id("confirm").waitFor();
    await visit("draft-dialog");
  },

  async logAfterExercise(app, visit) {
    await app.launch({
      now: NOW,
      rows: (db) => [3, null, 8].forEach((intensity) => insertDraft(db, { at: Date.parse(NOW), intensity })),
    });
    await visit("home-drafts");
    await app.tap("all-drafts");
    await app.id("drafts").waitFor();
    await visit("drafts");
    await app.tap("back");
    await app.startExercise("box");
    await app.press("End", "Close");
    await app.id("unlogged-exercise").waitFor();
    await visit("home-unlogged");
    await app.tap("unlogged-exercise");
    await app.id("use-box").waitFor();
    await visit("editor-after-exercise");
  },

  async records(app, visit) {
    await app.launch({ now: NOW, rows: richHistory });
    await visit("home");
    await app.id("episode-row").first().click();
    await app.button("Delete").waitFor();
    await visit("detail");
    await app.tap("back", "tab-history");
    await app.id("day-heading").first().waitFor();
    await visit("history");
    await app.press("Filter");
    await app.role("checkbox", "Work").click();
    await visit("history-filter");
    await app.press("Filter");
    await app.id("search").fill("outside");
    await expect(app.id("match-count")).toHaveText("1 episode");
    await visit("history-search");
    await app.tap("tab-insights", "range-12");
    await app.id("week-2027-01-04").waitFor();
    await visit("insights");
    await app.tap("range-4", "week-2027-01-04");
    await visit("insights-week");
    await app.id("when").scrollIntoViewIfNeeded();
    await visit("insights-when");
    await app.tap("range-all");
    await app.id("top-trigger").first().waitFor();
    await visit("insights-all");
    await app.tap("tab-learn");
    await visit("learn");
    await app.id("article-row").nth(4).click();
    await visit("article");
    await app.tap("back", "tab-home", "open-settings");
    await app.button("Erase all data").waitFor();
    await visit("settings");
    for (const page of ["lists", "summary", "disclaimer", "backup"]) {
      await app.tap(`open-${page}`);
      await visit(page);
      await app.tap("back");
    }
    await app.tap("export-csv");
    await visit("export-dialog");
    await app.tap("cancel");
    await app.press("Erase all data");
    await visit("erase-dialog");
  },
};

module.exports = { LEGS };
