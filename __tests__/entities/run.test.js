import * as fc from "fast-check";
import {
  beginRun,
  catchUp,
  currentStep,
  dueCue,
  endRun,
  isOver,
  moveBySteps,
  pauseRun,
  positionAt,
  readRun,
  replan,
  resumeRun,
  skipIntro,
  skipPart,
  prepareRun,
} from "@/entities/exercise/run";
import { findTechnique, isTimed, lengthsOf, planFor, techniques } from "@/entities/exercise/technique";
import { buildTimeline, fullnessAt } from "@/entities/exercise/timeline";

const timed = techniques.filter(isTimed);
const startRun = (technique, now, settings = {}) => beginRun(prepareRun(technique, planFor(technique, settings)), now);
const changeLength = (run, now, length) => replan(run, now, { length });
const toggleHolds = (run, now) => replan(run, now, { hasHolds: !run.plan.hasHolds });
const start = (id) => startRun(findTechnique(id), 0);
const secondsOf = (id, hasHolds = true) =>
  lengthsOf(findTechnique(id)).map(
    (length) => buildTimeline(findTechnique(id), { length, hasHolds, isFirstUse: true }).total / 1000,
  );

describe("timelines", () => {
  test.each([
    ["countdown10", [10]],
    ["calmBreath", [30]],
    ["box", [108, 300, 600]],
    ["breath478", [76, 152, 314]],
    ["pmr", [300]],
  ])("%s lasts %j seconds", (id, seconds) => {
    expect(secondsOf(id)).toEqual(seconds);
  });

  test("with no holds a length in minutes keeps its minutes, and one in breaths its breaths", () => {
    expect([secondsOf("box", false), secondsOf("breath478", false)]).toEqual([
      [108, 300, 600],
      [48, 96, 202],
    ]);
  });

  test.each(timed)("the sheet's length for $id is its real one", (technique) => {
    expect(startRun(technique, 0).timeline.total).toBe(technique.durationSec * 1000);
  });

  test("muscle relaxation has eight groups of 10 s, 5 s and 15 s", () => {
    const steps = start("pmr").timeline.steps.filter((step) => step.part);
    expect(new Set(steps.map((step) => step.part)).size).toBe(8);
    expect(steps.map((step) => `${step.phase} ${step.seconds}`).join()).toBe(
      Array(8).fill("ready 10,tense 5,release 15").join(),
    );
  });

  test("the guide eases out as it fills, stays through a hold, and eases in as it empties", () => {
    const at = (seconds) => fullnessAt(start("box").timeline, 12_000 + seconds * 1000);
    expect([at(0), at(4), at(6), at(8), at(12), at(14)]).toEqual([0, 1, 1, 1, 0, 0]);
    expect(at(1) - at(0)).toBeGreaterThan(at(4) - at(3));
    expect(at(8) - at(9)).toBeLessThan(at(11) - at(12));
  });
});

describe("steering", () => {
  test("Resume takes a breath again from its inhale", () => {
    const resumed = resumeRun(pauseRun(start("box"), 37_000), 97_000);
    expect(positionAt(resumed, 97_000)).toBe(28_000);
    expect(dueCue(resumed, 97_000).step.phase).toBe("in");
  });

  test("muscle relaxation takes its step again, and the countdown resumes where it was with no cue", () => {
    expect(dueCue(resumeRun(pauseRun(start("pmr"), 32_100), 97_000), 97_000).step.phase).toBe("tense");
    const resumed = resumeRun(pauseRun(start("countdown10"), 2100), 97_000);
    expect([positionAt(resumed, 97_000), dueCue(resumed, 97_000)]).toEqual([2100, null]);
  });

  test("a shorter length chosen in the rest after it finishes at once", () => {
    const inRest = pauseRun(
      startRun(findTechnique("breath478"), 0, { routines: { breath478: { rounds: 2 } } }),
      155_000,
    );
    const shortened = changeLength(inRest, 155_000, findTechnique("breath478").lengths[1]);
    expect(shortened.status).toBe("finished");
  });

  test("a length that has already passed lets the present breath finish", () => {
    const shortened = changeLength(start("box"), 130_000, findTechnique("box").lengths[0]);
    expect(readRun(shortened, 130_000).secondsLeft).toBe(10);
    expect(catchUp(shortened, 140_000).status).toBe("finished");
  });

  test("No holds ends the present hold at once, with the next phase's cue", () => {
    const run = toggleHolds(start("breath478"), 6000);
    expect([dueCue(run, 6000).step.phase, readRun(run, 6000).stepSecondsLeft]).toEqual(["out", 8]);
  });

  test("skipping a part goes to the next group's start, and skipping the last to the rest", () => {
    expect([33_000, 250_000].map((now) => skipPart(start("pmr"), now).position)).toEqual([50_000, 260_000]);
  });

  test("a cue that was missed is dropped", () => {
    expect(dueCue(start("box"), 16_200).step.phase).toBe("hold");
    expect(dueCue(start("box"), 17_000)).toBeNull();
    expect(dueCue(catchUp(start("box"), 360_000), 360_000)).toBeNull();
  });

  test("an untimed exercise moves only by Next and Back", () => {
    let run = catchUp(start("reframe"), 3_600_000);
    const visited = [-1, 1, 1, -1, 1, 1, 1].map((count) => currentStep((run = moveBySteps(run, 0, count)), 0).index);
    expect(visited).toEqual([0, 1, 2, 1, 2, 3, 4]);
    expect(moveBySteps(run, 0, 1).status).toBe("finished");
  });
});

describe("any sequence of pause, resume, skip, length change, No holds and end", () => {
  const ACTIONS = {
    wait: catchUp,
    pause: pauseRun,
    resume: resumeRun,
    skip: skipIntro,
    part: skipPart,
    length: changeLength,
    holds: toggleHolds,
    end: endRun,
  };
  const moves = fc.array(
    fc.record({
      action: fc.constantFrom(
        ...Array(3)
          .fill(["wait", "pause", "resume", "resume", "skip", "part", "length", "length", "holds", "holds"])
          .flat(),
        "end",
      ),
      delay: fc.oneof(fc.nat(5000), fc.nat(90_000)),
      choice: fc.nat(5),
    }),
    { maxLength: 30, size: "max" },
  );

  const holdsAtEveryMove = (check) =>
    fc.assert(
      fc.property(fc.constantFrom(...timed), fc.boolean(), moves, (technique, isIntroKnown, sequence) => {
        const lengths = lengthsOf(technique);
        let now = 0;
        let run = startRun(technique, now, { routines: { [technique.id]: { isIntroKnown } } });
        for (const { action, delay, choice } of sequence) {
          now += delay;
          const previous = run;
          run = ACTIONS[action](run, now, lengths[choice % lengths.length]);
          check({ previous, run, now, action, delay });
        }
      }),
      { numRuns: 300 },
    );

  test("stays inside one step of a gapless timeline", () =>
    holdsAtEveryMove(({ run, now }) => {
      const { steps, total } = run.timeline;
      expect(steps.every((step, index) => step.start === (steps[index - 1]?.end ?? 0))).toBe(true);
      expect(positionAt(run, now)).toBeGreaterThanOrEqual(currentStep(run, now).start);
      expect(positionAt(run, now)).toBeLessThanOrEqual(Math.min(total, currentStep(run, now).end));
    }));

  test("advances by exactly the time that passed while running, and not at all otherwise", () =>
    holdsAtEveryMove(({ previous, now, delay }) => {
      const advance = previous.status === "running" ? delay : 0;
      const expected = Math.min(previous.timeline.total, positionAt(previous, now - delay) + advance);
      expect(positionAt(previous, now)).toBe(expected);
    }));

  test("never cuts a breath", () =>
    holdsAtEveryMove(({ previous, run, now, action }) => {
      const { steps } = run.timeline;
      const cycle = run.technique.steps.filter(({ phase }) => run.plan.hasHolds || phase !== "hold");
      expect(steps.filter((step) => step.cycleStart !== null)).toHaveLength(cycle.length * run.timeline.cycleCount);
      expect(steps.at(-1).fullnessTo).toBe(0);
      const before = catchUp(previous, now);
      if (action === "length" && !isOver(before) && currentStep(before, now).cycleStart !== null) {
        expect([run.status, positionAt(run, now)]).toEqual([before.status, positionAt(before, now)]);
        expect(currentStep(run, now)).toEqual(currentStep(before, now));
      }
    }));

  test("has no hold left once No holds is on, and keeps the lungs and the minutes as they were", () =>
    holdsAtEveryMove(({ previous, run, now, action }) => {
      if (!run.plan.hasHolds) expect(run.timeline.steps.some(({ phase }) => phase === "hold")).toBe(false);
      const before = catchUp(previous, now);
      if (action !== "holds" || isOver(before)) return;
      const fullness = (some) => fullnessAt(some.timeline, positionAt(some, now));
      if (before.status === "running") expect(fullness(run)).toBeCloseTo(fullness(before));
      const change = readRun(run, now).secondsLeft - readRun(before, now).secondsLeft;
      const pausedRewind = before.status === "paused" ? 8 : 0;
      if (run.plan.length.isInMinutes) expect(Math.abs(change)).toBeLessThanOrEqual(16 + pausedRewind);
    }));

  test("skips exactly the present part, and nothing outside one", () =>
    holdsAtEveryMove(({ previous, run, now, action }) => {
      const before = catchUp(previous, now);
      if (action !== "part" || isOver(before)) return;
      const [from, to] = [currentStep(before, now), currentStep(run, now)];
      if (!from.part) return expect(run).toBe(before);
      expect([run.timeline.steps[to.index - 1].part, to.part === from.part, run.position]).toEqual([
        from.part,
        false,
        to.start,
      ]);
    }));

  test("never resumes by itself, and stays over once it is over", () =>
    holdsAtEveryMove(({ previous, run, action }) => {
      if (isOver(previous)) expect(run).toBe(previous);
      if (previous.status === "paused" && action !== "resume") expect(run.status).not.toBe("running");
    }));

  test("has no cue while paused or ended", () =>
    holdsAtEveryMove(({ run, now }) => {
      if (run.status === "paused" || run.status === "ended") expect(dueCue(run, now)).toBeNull();
    }));
});
