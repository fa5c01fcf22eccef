const { inconsistenciesIn, select } = require("../support/rows");
const { seededRandom } = require("../support/sampleHistory");
const { expect, test } = require("./support/test");

const SERIES = 2;
const KILLS_PER_SERIES = 25;

// Runs in the page: fills in and saves one log after another, without waiting for a finger, and reports each step.
async function saveForever(round) {
  const find = (selector) => [...document.querySelectorAll(selector)].find((control) => !control.closest("[inert]"));
  const until = async (condition) => {
    while (!condition()) await new Promise((resolve) => setTimeout(resolve));
    return condition();
  };
  const click = async (selector) => (await until(() => find(selector))).click();

  for (let count = 0; ; count++) {
    const notes = `${round}-${count} `.padEnd(1500, ".");
    for (const label of ["Log an episode", "7 of 10, Angry", "Work", "Traffic", "Countdown, not used"]) {
      await click(`[aria-label="${label}"]`);
    }
    find("textarea").focus();
    document.execCommand("insertText", false, notes);
    console.log("saving", notes);
    await click('[aria-label="Save"]');
    await until(() => !find('[data-testid="editor"]'));
    console.log("acknowledged", notes);
  }
}

const EPISODES = `SELECT notes, intensity,
  (SELECT count(*) FROM episodeTriggers WHERE episodeId = id) AS triggers,
  (SELECT count(*) FROM episodeTechniques WHERE episodeId = id) AS techniques FROM episodes`;

for (let series = 1; series <= SERIES; series++) {
  test(`${KILLS_PER_SERIES} kills during saves lose nothing acknowledged and half write nothing (${series})`, async ({
    startBrowser,
  }) => {
    test.skip(process.platform === "win32", "Windows has no process groups to kill");
    test.setTimeout(300_000);
    const { below } = seededRandom(series);
    const acknowledged = [];

    for (let round = 0; round <= KILLS_PER_SERIES; round++) {
      const { app, kill } = await startBrowser();
      await (round === 0 ? app.launch() : app.page.goto(app.url));
      await expect(app.button("Log an episode").or(app.alert())).toHaveText("Log an episode");

      const [episodes, inconsistencies] = await app.inspect((db) => [select(db, EPISODES), inconsistenciesIn(db)]);
      expect(inconsistencies).toEqual([]);
      expect(episodes.map(({ notes }) => notes)).toEqual(expect.arrayContaining(acknowledged));
      for (const episode of episodes) expect(episode).toMatchObject({ intensity: 7, triggers: 2, techniques: 1 });

      app.page.on("console", (message) => {
        if (message.text().startsWith("acknowledged ")) acknowledged.push(message.text().replace("acknowledged ", ""));
      });
      const secondSave = app.page.waitForEvent("console", (message) => message.text().startsWith(`saving ${round}-1 `));
      app.page.evaluate(saveForever, round).catch(() => {});
      await secondSave;
      await new Promise((resolve) => setTimeout(resolve, below(40)));
      await kill();
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS_PER_SERIES);
  });
}
