// Records each change of the phase label as `{ text, at }`, on the page's own clock.
const recordLabels = (page) =>
  page.evaluate(() => {
    window.labels = [];
    new MutationObserver(() => {
      const at = performance.now();
      const isDone = document.querySelector('[data-testid="done"]');
      const text = isDone ? "Done" : document.querySelector('[data-testid="phase-label"]')?.textContent;
      if (text && text !== window.labels.at(-1)?.text) window.labels.push({ text, at });
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });

const recordedLabels = (page) => page.evaluate(() => window.labels);

// The first pulse of each rhythm.
const cuesIn = (vibrations) => vibrations.filter((at, index) => index === 0 || at - vibrations[index - 1] > 1000);

// Records each tone as `{ name, at }`, when the browser says that it has begun to play.
const recordTones = (page) =>
  page.evaluate(() => {
    window.tones = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recorded() {
      const name = this.src.match(/tones\/(\w+)/)[1];
      return play.call(this).then(() => window.tones.push({ name, at: performance.now(), media: this }));
    };
  });

const recordedTones = (page) => page.evaluate(() => window.tones.map(({ name, at }) => ({ name, at })));

module.exports = { cuesIn, recordedLabels, recordedTones, recordLabels, recordTones };
