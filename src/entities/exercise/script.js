// What the voice says. It reads the bundled steps, and never the user's words.

// A cautious estimate of how long a voice takes, so that a line ends before the next step begins.
const SECONDS_PER_WORD = 0.5;
const SECONDS_TO_START = 0.4;

// The next phase is only seconds away, so these are said by their label alone.
export const isBrief = (step) => ["in", "hold", "out", "count"].includes(step.phase);

export const wordsOf = (step) =>
  isBrief(step) || !step.detail ? step.label : `${step.label.replace(/[^?]$/, "$&.")} ${step.detail}`;

export const secondsToSay = (line) => SECONDS_TO_START + line.split(" ").length * SECONDS_PER_WORD;

// The most that fits the step, and null if not even its label does.
export const lineFor = (step) =>
  [[wordsOf(step), step.caution].join(" ").trim(), step.label].find(
    (line) => secondsToSay(line) <= (step.seconds ?? Infinity),
  ) ?? null;
