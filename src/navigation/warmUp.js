import { logFault } from "@/services/logFault";

const AFTER_LAUNCH_MS = 700;

// The main job, in the order in which it is needed.
const SCENES = [
  () => require("@/scenes/sos/SosSheet"),
  () => require("@/scenes/player/Player"),
  () => require("@/entities/episode"),
  () => require("@/scenes/editor/Editor"),
];

// Runs those scenes' code while nobody is waiting, one at a time so that a tap can come between.
export function warmUpScenes() {
  const timers = SCENES.map((load, index) =>
    setTimeout(() => Promise.resolve().then(load).catch(logFault), AFTER_LAUNCH_MS + index * 100),
  );
  return () => timers.forEach(clearTimeout);
}
