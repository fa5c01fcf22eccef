import * as fc from "fast-check";
import { canExtend, extend, minutesLeft, newBreak } from "@/entities/break/break";
import { withLine } from "@/entities/break/plan";
import { MINUTE_MS } from "@/entities/time/moment";

const instants = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2030-01-01") });

test("a break lasts 20 minutes, rounded up to a whole minute", () =>
  fc.assert(
    fc.property(instants, (now) => {
      const taken = newBreak(now);
      expect([taken.until % MINUTE_MS, Math.floor((taken.until - now) / MINUTE_MS), minutesLeft(taken, now)]).toEqual([
        0, 20, 20,
      ]);
      expect([minutesLeft(taken, taken.until - 1), minutesLeft(taken, taken.until)]).toEqual([1, 0]);
    }),
  ));

test("each extension gives a later whole minute that is still to come, within two hours of the start", () =>
  fc.assert(
    fc.property(instants, fc.array(fc.nat(25 * MINUTE_MS), { minLength: 12, maxLength: 12 }), (start, waits) => {
      let [taken, now] = [newBreak(start), start];
      for (const wait of waits) {
        now += wait;
        if (!canExtend(taken, now)) continue;
        const longer = extend(taken, now);
        expect([longer.until > Math.max(now, taken.until), longer.until % MINUTE_MS]).toEqual([true, 0]);
        taken = longer;
      }
      expect([canExtend(taken, now), taken.until - start < 121 * MINUTE_MS]).toEqual([false, true]);
    }),
  ));

test("a suggestion goes on a line of its own, once, and keeps the text", () =>
  fc.assert(
    fc.property(fc.string(), (text) => {
      const once = withLine(text, "What helps me: Walk");
      expect([once.startsWith(text.trimEnd()), once.split("\n").at(-1)]).toEqual([true, "What helps me: Walk"]);
      expect(withLine(once, "What helps me: Walk")).toBe(once);
    }),
  ));
