// Stands in for expo-audio and expo-speech, and keeps what a listener would hear.
const { Platform } = require("react-native");

// `players` are those that have not been released, and `listed` those that the module has not been told to remove.
const speaker = {
  heard: [],
  players: new Set(),
  listed: new Set(),
  playing: new Set(),
  isSilenced: false,
  voices: [],
  mode: null,
};

function createAudioPlayer(source) {
  const listeners = [];
  const player = {
    addListener: (_event, listener) => listeners.push(listener),
    remove() {
      if (!speaker.players.has(player)) throw new Error("The player was released");
      speaker.listed.delete(player);
    },
    release: () => speaker.players.delete(player),
    seekTo: async () => {},
    pause: () => speaker.playing.delete(player),
    play() {
      if (!speaker.players.has(player)) throw new Error("The player was released");
      if (speaker.isSilenced && !speaker.mode.playsInSilentMode) return;
      speaker.playing.add(player);
      if (!player.muted) speaker.heard.push(source);
      listeners.forEach((listener) => listener({ playing: true }));
    },
  };
  speaker.players.add(player);
  speaker.listed.add(player);
  return player;
}

const audioModule = {
  createAudioPlayer: jest.fn(createAudioPlayer),
  setAudioModeAsync: jest.fn(async (mode) => (speaker.mode = mode)),
};

// Like both phones' engines, it queues a line behind any that it has not been told to stop.
const speechModule = {
  getAvailableVoicesAsync: jest.fn(async () => speaker.voices),
  stop: async () => speaker.playing.delete("voice"),
  speak: jest.fn((line, { voice, volume, onDone, onError }) => {
    if (speaker.voices.find(({ identifier }) => identifier === voice).isMissing) return onError(new Error("No voice"));
    if (volume === 0) return onDone();
    if (speaker.isSilenced && Platform.OS === "ios") return;
    speaker.heard.push(speaker.playing.has("voice") ? `queued: ${line}` : line);
    speaker.playing.add("voice");
  }),
};

module.exports = { audioModule, speaker, speechModule };
