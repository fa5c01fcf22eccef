const { inconsistenciesIn, select } = require("../support/rows");
const { seededRandom } = require("../support/sampleHistory");
const { expect, test } = require("./support/test");

const SERIES = [
  { seed: 1, kills: 25, tag: "@soak" },
  { seed: 2, kills: 25, tag: "@soak" },
  { seed: 3, kills: 2, tag: [] },
];

// Runs in the page: fills in and saves one log after another, without waiting for a finger, and reports each step.
async function saveForever(round) {
  // A handle is a testID or a spoken name.
  const find = (handle) =>
    [...document.querySelectorAll("[data-testid], [role], button")].find(
      (node) => [node.dataset.testid, node.ariaLabel].includes(handle) && !node.closest("[inert]"),
    );
  const until = async (condition) => {
    while (!condition()) await new Promise((resolve) => setTimeout(resolve));
    return condition();
  };
  const click = async (handle) => (await until(() => find(handle))).click();

  for (let count = 0; ; count++) {
    const notes = `${round}-${count} `.padEnd(1500, ".");
    for (const handle of ["Log an episode", "intensity-7", "Work", "Traffic", "use-countdown10"]) await click(handle);
    (await until(() => find("notes"))).focus();
    document.execCommand("insertText", false, notes);
    console.log("saving", notes);
    await click("Save");
    await until(() => !find("editor"));
    console.log("acknowledged", notes);
  }
}

const EPISODES = `SELECT notes, intensity,
  (SELECT count(*) FROM episodeTriggers WHERE episodeId = id) AS triggers,
  (SELECT count(*) FROM episodeTechniques WHERE episodeId = id) AS techniques FROM episodes`;

for (const { seed, kills, tag } of SERIES) {
  test(
    `${kills} kills during saves lose nothing acknowledged and half write nothing (${seed})`,
    { tag },
    async ({ startBrowser }) => {
      test.skip(process.platform === "win32", "Windows has no process groups to kill");
      test.setTimeout(300_000);
      const { below } = seededRandom(seed);
      const acknowledged = [];

      for (let round = 0; round <= kills; round++) {
        const { app, kill } = await startBrowser();
        await (round === 0 ? app.launch() : app.page.goto(app.url));
        await expect(app.button("Log an episode").or(app.alert())).toHaveText("Log an episode");

        const [episodes, inconsistencies] = await app.inspect((db) => [select(db, EPISODES), inconsistenciesIn(db)]);
        expect(inconsistencies).toEqual([]);
        expect(episodes.map(({ notes }) => notes)).toEqual(expect.arrayContaining(acknowledged));
        for (const episode of episodes) expect(episode).toMatchObject({ intensity: 7, triggers: 2, techniques: 1 });

        app.page.on("console", (message) => {
          if (message.text().startsWith("acknowledged "))
            acknowledged.push(message.text().replace("acknowledged ", ""));
        });
        const secondSave = app.page.waitForEvent("console", (message) =>
          message.text().startsWith(`saving ${round}-1 `),
        );
        app.page.evaluate(saveForever, round).catch(() => {});
        await secondSave;
        await new Promise((resolve) => setTimeout(resolve, below(40)));
        await kill();
      }
      expect(acknowledged.length).toBeGreaterThanOrEqual(kills);
    },
  );
}
