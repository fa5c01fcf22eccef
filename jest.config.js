const SOURCES = "\\.[jt]sx?$";

// Reading a global is slow in Jest's sandbox, so each module is handed these as arguments.
const BUSY_GLOBALS = "Array Boolean JSON Map Math Number Object Reflect Set String Symbol Uint8Array WeakMap";

const babelOptionsOf = (platform) => require(`jest-expo/${platform}/jest-preset`).transform[SOURCES][1];

const phone = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/*.test.js`),
  sandboxInjectedGlobals: BUSY_GLOBALS.split(" "),
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["./__tests__/support/setup.js"],
  transform: { [SOURCES]: ["<rootDir>/__tests__/support/sharedTransform.js", babelOptionsOf(platform)] },
  transformIgnorePatterns: ["/node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind|yoga-layout))"],
});

module.exports = {
  // On a cold cache, a file's first test also compiles each scene that it opens.
  testTimeout: 180_000,
  maxWorkers: "100%",
  projects: [
    phone("ios", ["entities", "database", "screens", "layout"]),
    // The rules and the repository have no platform files, so once is enough for them.
    phone("android", ["screens", "layout"]),
    { displayName: "release", testMatch: ["<rootDir>/__tests__/release/*.test.js"], transform: {} },
    { displayName: "bundles", testMatch: ["<rootDir>/__tests__/bundles/*.test.js"], transform: {} },
  ],
};
