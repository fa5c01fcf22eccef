const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// By default Metro leaves one of two cores idle.
config.maxWorkers = Math.min(8, availableParallelism());

// SQLite on web is a WebAssembly file.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used and not when it is imported, so a launch runs only what its first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16, disableTypeScriptGeneration: true });
