// Runs Expo's command line with no network and no telemetry, on any operating system.
process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";
require("expo/bin/cli");
