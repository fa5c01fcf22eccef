// A rhythm is the time, in ms, from each tap to the next. Strength alone is hard to feel on Android, and a cheap
// motor runs two taps together unless it has about a tenth of a second to stop.
const STAY = { gaps: [], name: "One tap", meaning: "hold, or stay as you are" };

const RHYTHMS = {
  in: { gaps: [200], name: "Two quick taps", meaning: "breathe in" },
  out: { gaps: [400, 400], name: "Three slow taps", meaning: "breathe out" },
  tense: { gaps: [180, 180, 180], name: "Four fast taps", meaning: "tense" },
  release: { gaps: [560], name: "Two slow taps", meaning: "release" },
  finish: { gaps: [180, 400, 180, 400, 180], name: "Three double taps", meaning: "finished" },
  count: { ...STAY, meaning: "one second" },
  ready: { ...STAY, meaning: "get ready, or rest" },
};

export const rhythmOf = (phase) => RHYTHMS[phase] ?? STAY;

// Each rhythm that a timeline's cycles play, once.
export const rhythmsIn = ({ steps }) => [
  ...new Set([...steps.filter((step) => step.cycleStart !== null).map((step) => step.phase), "finish"].map(rhythmOf)),
];
