const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// By default Metro leaves one of two cores idle.
config.maxWorkers = Math.min(8, availableParallelism());

// SQLite on web is a WebAssembly file.
config.resolver.assetExts.push("wasm");

// On web a module runs when it is first used, so launch pays only for what SOS needs. In Hermes bytecode the same
// would add 70 KB, so phones put off whole scenes instead, through getComponent.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16, disableTypeScriptGeneration: true });
