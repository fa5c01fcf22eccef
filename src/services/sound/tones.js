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

  function stop() {
    current?.pause();
    current = null;
  }

  async function play(step) {
    stop();
    const player = players[TONE_OF_PHASE[step.phase] ?? "level"];
    current = player;
    await player.seekTo(0);
    if (current === player) player.play();
  }

  return { play, stop };
}
