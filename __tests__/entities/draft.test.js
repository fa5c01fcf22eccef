import * as fc from "fast-check";
import { blankDraft, cycleUse, isChanged, withExercises } from "@/entities/episode/draft";
import { toggleId } from "@/entities/list";
import { closeSession, newSession } from "@/entities/exercise/session";
import { findTechnique } from "@/entities/exercise/technique";

const blank = blankDraft("id", { at: 0, offset: 0 });
const exercise = (techniqueId, answers = {}) => ({ session: newSession(techniqueId, techniqueId, 0), answers });

test("a chain of exercises ticks each as used, keeps a helped one, and links them all", () => {
  const draft = withExercises(
    { ...blank, techniques: { box: "helped" } },
    ["box", "pmr", "countdown10"].map((id) => exercise(id)),
  );
  expect(draft.techniques).toEqual({ box: "helped", pmr: "used", countdown10: "used" });
  expect([draft.sessions.map(({ id }) => id), draft.intensity]).toEqual([["box", "pmr", "countdown10"], null]);
});

test("an exercise that is handed over twice is linked once", () => {
  const draft = withExercises(withExercises(blank, [exercise("box")]), [exercise("box"), exercise("pmr")]);
  expect(draft.sessions.map(({ id }) => id)).toEqual(["box", "pmr"]);
});

test("answers go under their prompts, after what the notes already hold", () => {
  const { steps } = findTechnique("reframe");
  const { notes } = withExercises({ ...blank, notes: "Mine" }, [
    exercise("reframe", { 0: "A door", 1: "  ", 4: "Sleep" }),
  ]);
  expect(notes).toBe(`Mine\n\n${steps[0].label}\nA door\n\n${steps[4].label}\nSleep`);
});

test("a form is changed exactly when its taps do not cancel out", () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom("box", "pmr")),
      fc.array(fc.constantFrom("a", "b")),
      (useTaps, triggerTaps) => {
        const draft = {
          ...blank,
          techniques: useTaps.reduce(cycleUse, {}),
          triggerIds: triggerTaps.reduce(toggleId, []),
        };
        const isLeftOver = (taps, cycle) => taps.some((id) => taps.filter((tap) => tap === id).length % cycle !== 0);
        expect(isChanged(draft, blank)).toBe(isLeftOver(useTaps, 3) || isLeftOver(triggerTaps, 2));
      },
    ),
  ));

test("a session does not end before it began when the clock is set back", () => {
  expect(closeSession(newSession("id", "box", 5000), true, 1000).endedAt).toBe(5000);
});
