import { createPlayer, releasePlayer, setUpAudio } from "./session";

const FILES = {
  rise: require("../../../assets/tones/rise.wav"),
  fall: require("../../../assets/tones/fall.wav"),
  level: require("../../../assets/tones/level.wav"),
  finish: require("../../../assets/tones/finish.wav"),
};

const TONE_OF_PHASE = { in: "rise", tense: "rise", out: "fall", release: "fall", finish: "finish" };

export async function openTones() {
  await setUpAudio();
  // Each is made when its tone is first played, and again after a release.
  let players = {};
  let current = null;

  function stop() {
    current?.pause();
    current = null;
  }

  async function play(step) {
    stop();
    const tone = TONE_OF_PHASE[step.phase] ?? "level";
    const player = (players[tone] ??= createPlayer(FILES[tone]));
    current = player;
    await player.seekTo(0);
    if (current === player) player.play();
  }

  function release() {
    Object.values(players).forEach(releasePlayer);
    players = {};
  }

  return { play, stop, release };
}
