import { createPlayer, setUpAudio } from "./session";

const FILES = {
  rise: require("../../../assets/tones/rise.wav"),
  fall: require("../../../assets/tones/fall.wav"),
  level: require("../../../assets/tones/level.wav"),
  finish: require("../../../assets/tones/finish.wav"),
};

const TONE_OF_PHASE = { in: "rise", tense: "rise", out: "fall", release: "fall", finish: "finish" };

export async function openTones() {
  await setUpAudio();
  const players = Object.fromEntries(Object.entries(FILES).map(([name, file]) => [name, createPlayer(file)]));
  let current = null;

  // Muted too, because Android plays on after a return to the app if it had paused the tone itself.
  function stop() {
    if (current) current.muted = true;
    current?.pause();
    current = null;
  }

  async function play(step) {
    stop();
    const player = players[TONE_OF_PHASE[step.phase] ?? "level"];
    current = player;
    player.muted = false;
    await player.seekTo(0);
    if (current === player) player.play();
  }

  return { play, stop, release: () => Object.values(players).forEach((player) => player.release()) };
}
