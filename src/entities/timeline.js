// An untimed step takes one unit of a clock that stands still, so Next is a seek like any other.
const UNTIMED_STEP_MS = 1000;

const FULLNESS_AFTER = { in: 1, out: 0 };

// Lays a technique's steps end to end, in ms. `cyclesBegun` keeps a shorter length from cutting a breath.
export function buildTimeline(technique, length, cyclesBegun = 0) {
  const { intro = [], betweenRounds = [], cyclesPerRound = 1 } = technique;
  const cycleCount = Math.max(length.rounds * cyclesPerRound, cyclesBegun);
  const steps = [];
  let end = 0;
  let fullness = 0;

  const append = (script, cycle, isInCycle = false) => {
    const cycleStart = isInCycle ? end : null;
    for (const step of script) {
      const start = end;
      const fullnessFrom = fullness;
      end += step.seconds === undefined ? UNTIMED_STEP_MS : step.seconds * 1000;
      fullness = FULLNESS_AFTER[step.phase] ?? fullness;
      steps.push({ ...step, index: steps.length, start, end, cycle, cycleStart, fullnessFrom, fullnessTo: fullness });
    }
  };

  append(intro, 0);
  const introEnd = end;
  for (let done = 0; done < cycleCount; done++) {
    if (done > 0 && done % cyclesPerRound === 0) append(betweenRounds, done);
    append(technique.steps, done + 1, true);
  }
  append(length.close ?? [], cycleCount);

  return { steps, introEnd, cycleCount, total: end };
}

export function stepAt(timeline, position) {
  "worklet";
  const { steps } = timeline;
  let index = 0;
  while (index < steps.length - 1 && steps[index].end <= position) index++;
  return steps[index];
}

export function progressThrough(step, position) {
  "worklet";
  return Math.min(1, Math.max(0, (position - step.start) / (step.end - step.start)));
}

// How full the lungs are, from 0 to 1: easing out on the inhale, and in on the exhale.
export function fullnessAt(timeline, position) {
  "worklet";
  const step = stepAt(timeline, position);
  const angle = (progressThrough(step, position) * Math.PI) / 2;
  const eased = step.phase === "in" ? Math.sin(angle) : 1 - Math.cos(angle);
  return step.fullnessFrom + (step.fullnessTo - step.fullnessFrom) * eased;
}
