// Prints the app's classes as Metro compiles them for the platform in NATIVEWIND_OS.
const fs = require("node:fs");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const postcss = require("postcss");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
const tailwind = require("tailwindcss");

postcss([tailwind("tailwind.config.js")])
  .process(fs.readFileSync("global.css"), { from: "global.css" })
  .then(({ css }) => {
    const compiled = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    process.stdout.write(JSON.stringify(compiled));
  });
