const { version } = require("./package.json");
const { themes } = require("./src/styles/palette");

const IDENTIFIER = "app.sagepause.journal";
const GROUND = themes.launch.page;

// A debug build fetches its code from Metro, so it alone may use the network.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const blockedPermissions = [
  ...(isDevelopmentBuild ? [] : ["INTERNET"]),
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  // Media3, the player inside expo-audio, brings these two for streams.
  "ACCESS_NETWORK_STATE",
  "WAKE_LOCK",
  // expo-audio asks for the microphone, but the app never records.
  "RECORD_AUDIO",
  // With this, expo-audio turns the speakerphone on. Without it, Android logs that call and ignores it.
  "MODIFY_AUDIO_SETTINGS",
].map((name) => `android.permission.${name}`);

module.exports = {
  // The name and the icon say nothing about anger to someone who glances at the phone.
  name: "Sage",
  slug: "anger-management-tracker",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  backgroundColor: GROUND,
  updates: { enabled: false },
  ios: { bundleIdentifier: IDENTIFIER, config: { usesNonExemptEncryption: false } },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    permissions: ["android.permission.VIBRATE"],
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: GROUND,
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: GROUND }],
    // The text is English, so a phone set to Arabic or Hebrew must not mirror the slider and the charts.
    ["expo-localization", { supportsRTL: false }],
    // Built with Xcode 27, an app without the UIScene life cycle crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/withAccent",
    "./plugins/withNoBackup",
    "./plugins/withPrivateRecents",
  ],
};
