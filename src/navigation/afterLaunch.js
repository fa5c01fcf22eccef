import { logFault } from "@/services/logFault";

const AFTER_LAUNCH_MS = 300;

// The main job's code, in the order in which it is needed, and then the tidying.
const CHORES = [
  () => require("./RootStack"),
  () => require("@/scenes/sos/SosSheet"),
  () => require("@/scenes/player/Player"),
  () => require("@/entities/episode/episode"),
  () => require("@/scenes/editor/Editor"),
  () => require("@/services/files").removeTemporaryFiles(),
];

// Does the chores while nobody is waiting, one at a time so that a tap can come between.
export function afterLaunch() {
  const timers = CHORES.map((chore, index) =>
    setTimeout(() => Promise.resolve().then(chore).catch(logFault), AFTER_LAUNCH_MS + index * 100),
  );
  return () => timers.forEach(clearTimeout);
}
