// babel-jest, with one cache for both phones. Jest's own is for a single project, and compiling React Native costs
// about as much as running the tests.
const { hash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { createTransformer } = require("babel-jest").default;

// All that decides how a file compiles. babel-jest would load Babel's configuration again for each file's key.
const TOOLS = [__filename, "../../babel.config.js", "../../package-lock.json"]
  .map((file) => hash("sha1", fs.readFileSync(path.resolve(__dirname, file))))
  .join();

// A library's source map is larger than its code, and only slows its loading.
const withoutMap = ({ code }) => ({ code: code.split("\n//# sourceMappingURL=data:")[0] });

// As Metro does for the app: a module runs when it is first used.
const INLINE_REQUIRES = ["@babel/plugin-transform-modules-commonjs", { lazy: () => true }];

const isAppCode = (file) => !/node_modules|__tests__/.test(file);

exports.createTransformer = ({ caller }) => {
  // Outside production, process.env.EXPO_OS is all that Babel fills in by platform.
  const platformFor = (source) => (source.includes("EXPO_OS") ? caller.platform : "ios");

  const getCacheKey = (source, file) => hash("sha1", [TOOLS, platformFor(source), file, source].join());

  function compile(source, file, options) {
    const cached = path.join(options.config.cacheDirectory, `compiled-${getCacheKey(source, file)}.json`);
    if (fs.existsSync(cached)) return JSON.parse(fs.readFileSync(cached));

    const babel = createTransformer({
      plugins: isAppCode(file) ? [INLINE_REQUIRES] : [],
      caller: { ...caller, platform: platformFor(source) },
    });
    const compiled = babel.process(source, file, { ...options, instrument: false });
    const result = file.includes("node_modules") ? withoutMap(compiled) : compiled;
    // Another worker must never read half a file.
    fs.writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${cached}.${process.pid}`, cached);
    return result;
  }

  return { getCacheKey: (source, file, { instrument }) => getCacheKey(source, file) + instrument, process: compile };
};
