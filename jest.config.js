const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/__tests__/(entities|database|screens)/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["./__tests__/support/setup.js"],
  transformIgnorePatterns: ["/node_modules/(?!(@?react-native|@?expo|@react-navigation|nativewind))"],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  projects: [
    phone("ios"),
    phone("android"),
    { displayName: "release", testMatch: ["<rootDir>/__tests__/release/*.test.js"], transform: {} },
  ],
};
