// A rhythm is the pause, in ms, before each tap after the first. Strength alone is hard to feel on Android.
const STAY = { gaps: [], name: "One tap", meaning: "hold, or stay as you are" };

const RHYTHMS = {
  in: { gaps: [140], name: "Two quick taps", meaning: "breathe in" },
  out: { gaps: [300, 300], name: "Three slow taps", meaning: "breathe out" },
  tense: { gaps: [100, 100, 100], name: "Four fast taps", meaning: "tense" },
  release: { gaps: [480], name: "Two slow taps", meaning: "release" },
  finish: { gaps: [110, 260, 110, 260, 110], name: "Three double taps", meaning: "finished" },
  count: { ...STAY, meaning: "one second" },
  ready: { ...STAY, meaning: "get ready, or rest" },
};

export const rhythmOf = (phase) => RHYTHMS[phase] ?? STAY;

// Each rhythm that a technique plays, once.
export const rhythmsIn = (technique) => [
  ...new Set([...technique.steps.map((step) => step.phase), "finish"].map(rhythmOf)),
];
