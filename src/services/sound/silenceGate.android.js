import { createPlayer, releasePlayer } from "./session";

// Android's speech ignores silent and vibrate mode, but expo-audio refuses to play in either. So `pass(say)` plays a
// muted tone, and calls `say` only if that tone starts. `close()` drops a line that is still waiting.
export function createSilenceGate() {
  let probe = null;
  let waiting = null;

  function close() {
    waiting = null;
    probe?.pause();
  }

  function createProbe() {
    const player = createPlayer(require("../../../assets/tones/level.wav"));
    player.muted = true;
    player.addListener("playbackStatusUpdate", ({ playing }) => {
      if (!playing || !waiting) return;
      waiting();
      close();
    });
    return player;
  }

  async function pass(say) {
    waiting = say;
    probe ??= createProbe();
    await probe.seekTo(0);
    if (waiting === say) probe.play();
  }

  function release() {
    if (probe) releasePlayer(probe);
    probe = null;
  }

  return { pass, close, release };
}
