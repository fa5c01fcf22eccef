// Bookkeeping that no test reads, and that would take a good part of their time.
const { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE: internals } = require("react");
const reactNative = require("react-native");

// In development React records a call stack for each element, until it has counted 10,000 in a second.
Object.defineProperty(internals, "recentlyCreatedOwnerStacks", { get: () => 10_000, set() {} });

// The preset's clock is a mock, which would keep every one of React's calls.
performance.now = Date.now;

// Each read of one of React Native's exports would go through Jest's resolver again.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
