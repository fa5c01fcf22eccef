// NativeWind would start compiling the styles.
jest.mock("nativewind/metro", () => ({ withNativeWind: (config) => config }));

const { transformer } = require("../../metro.config");

// The test of what a launch loads runs on Jest's own inline requires, so it would not notice if Metro had none.
test.each(["ios", "android", "web"])("the %s bundle runs a module only when it is first used", async (platform) => {
  const { transform } = await transformer.getTransformOptions([], { platform, dev: false });
  expect(transform).toEqual({ experimentalImportSupport: true, inlineRequires: true });
});
