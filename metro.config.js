const fs = require("node:fs");
const { availableParallelism } = require("node:os");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// By default Metro leaves one of two cores idle.
config.maxWorkers = Math.min(8, availableParallelism());

// SQLite on web is a WebAssembly file.
config.resolver.assetExts.push("wasm");

// markdown-it uses only the decoder of `entities`, and the encoder's tables would add 58 KB of bytecode.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === "entities" ? "entities/lib/decode.js" : name, platform);

// These load whole, because navigation/afterLaunch.js asks for them before anybody is waiting.
const PRELOADED = [
  "src/scenes/sos",
  "src/scenes/player",
  "src/scenes/editor",
  "node_modules/@react-native-community/slider/dist",
]
  .map((folder) => path.join(__dirname, folder))
  .flatMap((folder) => fs.readdirSync(folder, { recursive: true }).map((file) => [path.join(folder, file), true]));

// On web any other module runs when it is first used, so launch pays only for what SOS needs. In Hermes bytecode the
// same would add 70 KB, so phones put off whole scenes instead, through getComponent.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === "web" && { blockList: Object.fromEntries(PRELOADED) },
  },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16, disableTypeScriptGeneration: true });
