const fs = require("node:fs");
const path = require("node:path");
const { AndroidConfig } = require("expo/config-plugins");
const { build } = require("../../eas.json");
const { dependencies } = require("../../package.json");
const { themes } = require("../../src/styles/palette");
const { makeTemporaryFolder, ROOT, runExpo } = require("../support/project");

const ANDROID_MAIN = "android/app/src/main";

const ALLOWED = ["VIBRATE"];

let project;
let manifest;

const read = (file) => fs.readFileSync(path.join(project, file), "utf8");

const permissionsIn = ({ manifest: root }, isBlocked) =>
  root["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

beforeAll(async () => {
  project = makeTemporaryFolder();
  for (const entry of ["app.config.js", "package.json", "plugins", "assets", "src/styles"]) {
    fs.cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  await runExpo(["prebuild", "--no-install"], { cwd: project });
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project, ANDROID_MAIN, "AndroidManifest.xml"),
  );
}, 240_000);

describe("Android", () => {
  test("asks only to vibrate, and blocks INTERNET, the microphone and the speakerphone", () => {
    expect(permissionsIn(manifest, false).sort()).toEqual(ALLOWED);
    expect(permissionsIn(manifest, true)).toEqual(
      expect.arrayContaining(["INTERNET", "RECORD_AUDIO", "MODIFY_AUDIO_SETTINGS"]),
    );
    expect(manifest.manifest.application[0].service).toBeUndefined();
  });

  test("blocks every other permission that a linked library would merge in", () => {
    const { dependencies: ofExpo } = require("expo/package.json");
    const requested = Object.keys({ ...dependencies, ...ofExpo })
      .flatMap((name) => [name, `expo/node_modules/${name}`])
      .map((name) => path.join(ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"))
      .filter((file) => fs.existsSync(file))
      .flatMap((file) => fs.readFileSync(file, "utf8").match(/(?<=android\.permission\.)\w+/g) ?? []);
    expect(requested.filter((name) => !permissionsIn(manifest, true).includes(name)).sort()).toEqual(ALLOWED);
  });

  test("keeps the database out of backup and device transfer", () => {
    expect(manifest.manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = read(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    for (const route of ["cloud-backup", "device-transfer"]) {
      expect(rules.split(route)[1]).toContain('<exclude domain="file" path="."/>');
    }
  });

  test("has no over-the-air updates", () => {
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, "expo.modules.updates.ENABLED")).toBe(
      "false",
    );
    expect(dependencies).not.toHaveProperty("expo-updates");
  });

  test("gives the system's pickers and cursors the app's accent, in both themes", () => {
    expect(read(`${ANDROID_MAIN}/res/values/styles.xml`)).toContain('"colorAccent">@color/colorAccent');
    expect(read(`${ANDROID_MAIN}/res/values/colors.xml`)).toContain(`"colorAccent">${themes.light.action}`);
    expect(read(`${ANDROID_MAIN}/res/values-night/colors.xml`)).toContain(`"colorAccent">${themes.dark.action}`);
  });

  test("hides its preview in the app switcher", () => {
    expect(read(`${ANDROID_MAIN}/java/app/sagepause/journal/MainActivity.kt`)).toContain(
      "setRecentsScreenshotEnabled(false)",
    );
  });

  test("only the development profile may use the network", async () => {
    const { stdout } = await runExpo(["config", "--json"], build.development.env);
    expect(JSON.parse(stdout).android.blockedPermissions).not.toContain("android.permission.INTERNET");
    expect([build.preview.env, build.production.env]).toEqual([undefined, undefined]);
  });
});

describe("iOS", () => {
  test("has no usage descriptions, background modes or entitlements", () => {
    expect(read("ios/Sage/Info.plist")).not.toMatch(/UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
    expect(read("ios/Sage/Sage.entitlements")).not.toContain("<key>");
  });

  test("has no over-the-air updates", () => {
    expect(read("ios/Sage/Supporting/Expo.plist")).toMatch(/<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
  });

  test("starts from a scene, as a build with Xcode 27 must", () => {
    expect(read("ios/Sage/Info.plist")).toMatch(
      /UIApplicationSceneManifest[^]*<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    const appDelegate = read("ios/Sage/AppDelegate.swift");
    expect(appDelegate).toContain("class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toMatch(/UIWindow\(frame|startReactNative/);
  });

  test("keeps the database's folder out of iCloud before the app starts", () => {
    expect(read("ios/Sage/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*ReactNativeDelegate\(\)/,
    );
  });
});

test("the lockfile names no registry", () => {
  expect(fs.readFileSync(path.join(ROOT, "package-lock.json"), "utf8")).not.toContain('"resolved"');
});
