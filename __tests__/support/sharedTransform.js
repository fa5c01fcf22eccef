// babel-jest, with one cache for both phones. Jest's own is for a single project, and compiling React Native costs
// about as much as running the tests.
const fs = require("node:fs");
const path = require("node:path");
const { createTransformer } = require("babel-jest").default;

exports.createTransformer = ({ caller }) => {
  const own = createTransformer({ caller });
  const common = createTransformer({ caller: { ...caller, platform: "ios" } });

  function compile(source, file, options) {
    // Outside production, process.env.EXPO_OS is all that Babel fills in by platform.
    const babel = source.includes("EXPO_OS") ? own : common;
    const key = babel.getCacheKey(source, file, { ...options, configString: "" });
    const cached = path.join(options.config.cacheDirectory, `compiled-${key}.json`);
    if (fs.existsSync(cached)) return JSON.parse(fs.readFileSync(cached));

    const result = babel.process(source, file, options);
    // Another worker must never read half a file.
    fs.writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${cached}.${process.pid}`, cached);
    return result;
  }

  return { canInstrument: true, getCacheKey: own.getCacheKey, process: compile };
};
