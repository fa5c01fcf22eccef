import { listInWords } from "../text/text";

// A rhythm is the time, in ms, from each pulse to the next. Strength alone is hard to feel on Android, and a cheap
// motor runs two pulses together unless it has about a tenth of a second to stop.
const ONE_PULSE = { gaps: [] };

const RHYTHMS = {
  in: { gaps: [200], meaning: "breathe in" },
  hold: { ...ONE_PULSE, meaning: "hold" },
  out: { gaps: [400, 400], meaning: "breathe out" },
  ready: { ...ONE_PULSE, meaning: "get ready" },
  tense: { gaps: [180, 180, 180], meaning: "tense" },
  release: { gaps: [560], meaning: "release" },
  finish: { gaps: [180, 400, 180, 400, 180] },
};

export const rhythmOf = (phase) => RHYTHMS[phase] ?? ONE_PULSE;

// "You'll feel 2 buzzes to breathe in and 3 to breathe out. …"
export function describeRhythms({ steps }) {
  const rhythms = new Set(steps.filter((step) => step.cycleStart !== null).map((step) => rhythmOf(step.phase)));
  const phrases = [...rhythms].map(({ gaps, meaning }, index) => {
    const noun = gaps.length > 0 ? " buzzes" : " buzz";
    return `${gaps.length + 1}${index === 0 ? noun : ""} to ${meaning}`;
  });
  return `You'll feel ${listInWords(phrases)}. At the end, you'll feel 3 double buzzes.`;
}
