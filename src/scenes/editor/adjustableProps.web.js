// A browser has no "adjustable" role and no accessibility actions. Its slider takes a range and the arrow keys.
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";

const KEY_STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, Home: -MAX_LEVEL, End: MAX_LEVEL };

export const adjustableProps = (level, stepBy) => ({
  role: "slider",
  tabIndex: 0,
  "aria-valuemin": MIN_LEVEL,
  "aria-valuemax": MAX_LEVEL,
  "aria-valuenow": level ?? undefined,
  onKeyDown(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    stepBy(KEY_STEPS[event.key]);
  },
});
