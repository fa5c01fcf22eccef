// An untimed exercise has a timeline too, on which the clock never runs. Its steps need some length, so that Next can
// simply move to the start of the following one.
const UNTIMED_STEP_MS = 1000;

const FULLNESS_AFTER = { in: 1, out: 0 };

// A plan is `{ length, hasHolds, isFirstUse }`: the user's choices for one technique.

const isKept = (step, plan) => plan.hasHolds || step.phase !== "hold";

const cycleSeconds = (technique, plan) =>
  technique.steps.reduce((sum, step) => sum + (isKept(step, plan) ? step.seconds : 0), 0);

// Breaths without holds are shorter, so a length in minutes needs more of them. This is how many times more.
export const breathsPerCycle = (technique, plan) =>
  plan.length.isInMinutes ? cycleSeconds(technique, { hasHolds: true }) / cycleSeconds(technique, plan) : 1;

// The first step of each muscle group.
export const muscleGroupsIn = (steps) => steps.filter((step) => step.phase === "ready");

// Lays a technique's steps end to end, in ms. `cyclesBegun` keeps a shorter length from cutting a breath.
// A step's `cycle` and `slot` say where it stands in the script, whichever other steps the plan leaves out.
export function buildTimeline(technique, plan, cyclesBegun = 0) {
  const { intro = [], betweenRounds = [], cyclesPerRound = 1 } = technique;
  const plannedCycles = Math.round(plan.length.rounds * cyclesPerRound * breathsPerCycle(technique, plan));
  const cycleCount = Math.max(plannedCycles, cyclesBegun);
  const steps = [];
  let end = 0;
  let fullness = 0;

  const append = (script, cycle, isInCycle = false) => {
    const cycleStart = isInCycle ? end : null;
    script.forEach((step, order) => {
      if (!isKept(step, plan)) return;
      const place = { index: steps.length, cycle, slot: order + (isInCycle ? 0 : technique.steps.length), cycleStart };
      const [start, fullnessFrom] = [end, fullness];
      end += step.seconds === undefined ? UNTIMED_STEP_MS : step.seconds * 1000;
      fullness = FULLNESS_AFTER[step.phase] ?? fullness;
      steps.push({ ...step, ...place, start, end, fullnessFrom, fullnessTo: fullness });
    });
  };

  if (plan.isFirstUse) append(intro, 0);
  const introEnd = end;
  for (let done = 0; done < cycleCount; done++) {
    if (done > 0 && done % cyclesPerRound === 0) append(betweenRounds, done);
    append(technique.steps, done + 1, true);
  }
  append(plan.length.close ?? [], cycleCount);

  // With the eyes closed, the voice is the only way to learn of the caution before tensing.
  const [firstGroup] = muscleGroupsIn(steps);
  if (firstGroup && plan.isFirstUse) firstGroup.caution = technique.caution;

  // The opening, during which a caution shows, ends at the second breath or muscle group.
  const second = steps.find((step) => step.cycle > 1) ?? muscleGroupsIn(steps)[1];
  return { steps, introEnd, openingEnd: second?.start ?? end, cycleCount, total: end };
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
