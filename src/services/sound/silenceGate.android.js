import { createPlayer } from "./session";

// Android's speech ignores silent mode, and expo-audio obeys it. So a line is said only once a muted tone has started.
export function createSilenceGate() {
  const probe = createPlayer(require("../../../assets/tones/level.wav"));
  probe.muted = true;
  let waiting = null;

  function close() {
    waiting = null;
    probe.pause();
  }

  probe.addListener("playbackStatusUpdate", ({ playing }) => {
    if (!playing || !waiting) return;
    waiting();
    close();
  });

  async function pass(say) {
    waiting = say;
    await probe.seekTo(0);
    if (waiting === say) probe.play();
  }

  return { pass, close, release: () => probe.release() };
}
