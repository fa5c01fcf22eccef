// Stands in for expo-audio and expo-speech, and keeps what a listener would hear.
const { Platform } = require("react-native");

const speaker = { heard: [], playing: new Set(), isSilenced: false, voices: [], mode: null };

function createAudioPlayer(source) {
  const listeners = [];
  const player = {
    addListener: (_event, listener) => listeners.push(listener),
    release: jest.fn(),
    seekTo: async () => {},
    pause: () => speaker.playing.delete(player),
    play() {
      if (speaker.isSilenced && !speaker.mode.playsInSilentMode) return;
      speaker.playing.add(player);
      if (!player.muted) speaker.heard.push(source);
      listeners.forEach((listener) => listener({ playing: true }));
    },
  };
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
  speak: jest.fn((line) => {
    if (speaker.isSilenced && Platform.OS === "ios") return;
    speaker.heard.push(speaker.playing.has("voice") ? `queued: ${line}` : line);
    speaker.playing.add("voice");
  }),
};

module.exports = { audioModule, speaker, speechModule };
