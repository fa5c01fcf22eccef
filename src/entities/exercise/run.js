import { isTimed } from "./technique";
import { breathsPerCycle, buildTimeline, stepAt } from "./timeline";

// A run stood at `position` when the monotonic clock read `since`, and has had its `status` from then on.
// These functions are pure: the caller reads that clock and passes it as `now`.

const CUE_EXPIRES_AFTER_MS = 500;

const FINISH = { phase: "finish", label: "Finished" };

export function prepareRun(technique, plan) {
  return { technique, plan, timeline: buildTimeline(technique, plan), status: "ready", position: 0, since: 0 };
}

export const beginRun = (run, now) => ({ ...run, status: "running", since: now });

export const isOver = (run) => run.status === "finished" || run.status === "ended";

export const isAdvancing = (run) => run.status === "running" && isTimed(run.technique);

export const positionAt = (run, now) =>
  isAdvancing(run) ? Math.min(run.position + (now - run.since), run.timeline.total) : run.position;

export const currentStep = (run, now) => stepAt(run.timeline, positionAt(run, now));

const timeOf = (run, position) => run.since + (position - run.position);

const finish = (run, at) => ({ ...run, status: "finished", position: run.timeline.total, since: at });

const seek = (run, position, now) =>
  position >= run.timeline.total ? finish(run, now) : { ...run, position, since: now };

// Finishes a run whose time is up, as of the moment when it was up.
export const catchUp = (run, now) =>
  isAdvancing(run) && positionAt(run, now) >= run.timeline.total ? finish(run, timeOf(run, run.timeline.total)) : run;

const whileUnderway =
  (change) =>
  (run, now, ...details) => {
    const present = catchUp(run, now);
    return isOver(present) ? present : change(present, now, ...details);
  };

const stopAs = (status) =>
  whileUnderway((run, now) => ({ ...run, status, position: positionAt(run, now), since: now }));

export const pauseRun = stopAs("paused");

export const endRun = stopAs("ended");

// A breath that was interrupted is taken again from its start, and so is a muscle group's step, with its cue.
function resumingPosition(run, now) {
  const { cycleStart, start } = currentStep(run, now);
  return { breath: cycleStart, muscles: start }[run.technique.guide] ?? run.position;
}

export const resumeRun = whileUnderway((run, now) =>
  run.status === "paused" ? seek({ ...run, status: "running" }, resumingPosition(run, now), now) : run,
);

export const skipIntro = whileUnderway((run, now) =>
  positionAt(run, now) < run.timeline.introEnd ? seek(run, run.timeline.introEnd, now) : run,
);

// Passes over what is left of the present muscle group.
export const skipPart = whileUnderway((run, now) => {
  const { part } = currentStep(run, now);
  return part ? seek(run, run.timeline.steps.findLast((step) => step.part === part).end, now) : run;
});

// Next and Back in an untimed exercise. Either one also lifts a pause.
export const moveBySteps = whileUnderway((run, now, count) => {
  const target = run.timeline.steps[Math.max(0, currentStep(run, now).index + count)];
  return seek({ ...run, status: "running" }, target?.start ?? run.timeline.total, now);
});

// The cycle that `step` belongs to once the breaths are `ratio` times as many.
const scaleCycle = (step, ratio) =>
  step.cycleStart === null ? Math.round(step.cycle * ratio) : Math.floor((step.cycle - 1) * ratio) + 1;

// Changes the length or the holds. The run stays in its step, or goes on to the next if that step is no more.
export const replan = whileUnderway((run, now, change) => {
  const { technique } = run;
  const plan = { ...run.plan, ...change };
  const isRetaken = run.status === "paused" && plan.hasHolds !== run.plan.hasHolds;
  const position = isRetaken ? resumingPosition(run, now) : positionAt(run, now);
  const step = stepAt(run.timeline, position);
  const withNewHolds = { ...run.plan, hasHolds: plan.hasHolds };
  const cycle = scaleCycle(step, breathsPerCycle(technique, withNewHolds) / breathsPerCycle(technique, run.plan));
  const timeline = buildTimeline(technique, plan, cycle);

  const next = timeline.steps.find((other) => (other.cycle - cycle || other.slot - step.slot) >= 0);
  const elapsed = next?.cycle === cycle && next.slot === step.slot ? position - step.start : 0;
  return seek({ ...run, plan, timeline }, next ? next.start + elapsed : timeline.total, now);
});

// The cue that has just fallen due, if any. One that was missed is gone for good.
export function dueCue(run, now) {
  const step = currentStep(run, now);
  let cue = null;
  if (run.status === "finished") cue = { step: FINISH, at: run.since };
  if (run.status === "running" && step.start >= run.position) cue = { step, at: timeOf(run, step.start) };
  return cue && now - cue.at < CUE_EXPIRES_AFTER_MS ? cue : null;
}

export function readRun(run, now) {
  const position = positionAt(run, now);
  const step = stepAt(run.timeline, position);
  const msLeft = run.timeline.total - position;
  const stepMsLeft = step.end - position;
  return {
    step,
    secondsLeft: Math.ceil(msLeft / 1000),
    stepSecondsLeft: Math.ceil(stepMsLeft / 1000),
    msToNextReading: Math.min(msLeft % 1000 || 1000, stepMsLeft % 1000 || 1000),
  };
}
