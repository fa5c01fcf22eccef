const isOwnCode = (file) => Boolean(file) && !file.includes("node_modules");

const withJsxFrom = (jsxImportSource) => ["babel-preset-expo", { jsxImportSource }];

module.exports = (api) =>
  api.caller((caller) => caller?.platform === "web")
    ? { presets: [withJsxFrom("react")], overrides: [{ test: isOwnCode, presets: [withJsxFrom("@/styles/web")] }] }
    : { presets: [withJsxFrom("nativewind"), "nativewind/babel"] };
