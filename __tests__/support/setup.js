require("./lessOverhead");
require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();
require("fast-check").configureGlobal({ seed: 20270106 });

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-audio", () => require("./speaker").audioModule);
jest.mock("expo-speech", () => require("./speaker").speechModule);
jest.mock("expo-navigation-bar", () => ({ NavigationBar: "NavigationBar" }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
  getLocales: () => [{ languageTag: "en-GB", decimalSeparator: "." }],
}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("../../node_modules/expo-haptics/src/ExpoHaptics", () => ({
  __esModule: true,
  default: { impactAsync: jest.fn(), selectionAsync: jest.fn() },
}));
jest.mock("../../node_modules/expo-keep-awake/src/ExpoKeepAwake", () => ({
  __esModule: true,
  default: { activate: jest.fn(), deactivate: jest.fn() },
}));
jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./sqliteNative").nativeModule);
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");

// SQLite loads in real time, which fake timers would not wait for.
beforeAll(() => require("./sqliteNative").sqlite);

afterEach(() => {
  require("./sqliteNative").disk.wipe();
  require("./timeZone").leaveTimeZone();
});
