const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// SQLite on web is a WebAssembly file.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used, so launch pays only for what SOS needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16, disableTypeScriptGeneration: true });
