import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const PROJECT_DIRECTORY = path.join(__dirname, "..");

function runExpoCommand(executable, commandArguments, environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(executable), ...commandArguments, "--json"],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...environment },
    },
  );
  return JSON.parse(output.toString());
}

function introspectConfig(environment) {
  return runExpoCommand("expo/bin/cli", ["config", "--type", "introspect"], environment);
}

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  config = introspectConfig({ SENTRY_AUTH_TOKEN: "" });
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

function getPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

test("has its own name and identifiers", () => {
  expect(infoPlist.CFBundleDisplayName).toBe("Porchlight");
  expect(config.ios.bundleIdentifier).toBe("app.porchlight.mobile");
  expect(config.android.package).toBe("app.porchlight.mobile");
});

test("has an icon, an adaptive icon and a splash image", () => {
  const [, splashOptions] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const { foregroundImage, backgroundImage } = config.android.adaptiveIcon;

  const imagePaths = [config.icon, foregroundImage, backgroundImage, splashOptions.image];

  expect(imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_DIRECTORY, imagePath)))).toEqual([]);
});

test("asks iOS only for the local network and Face ID, in its own words", () => {
  const descriptions = Object.entries(infoPlist).filter(([name]) => name.endsWith("UsageDescription"));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining("App lock"),
    NSLocalNetworkUsageDescription: expect.stringContaining("controller and cameras"),
  });
  expect(config._internal.modResults.ios.entitlements).toEqual({});
});

test("asks Android only for the network, haptics and biometrics", () => {
  expect(getPermissions({ isRemoved: false })).toEqual([
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
});

// expo-screen-capture's DETECT_SCREEN_CAPTURE must stay: the module registers its callback at launch on Android 14.
test("removes the unused permissions of the template and libraries", () => {
  expect(getPermissions({ isRemoved: true })).toEqual([
    "CHANGE_NETWORK_STATE",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("allows cleartext HTTP for cameras", () => {
  // iOS ignores NSAllowsArbitraryLoads when NSAllowsLocalNetworking is also present.
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("true");
});

test("keeps stored data out of backups and device transfers", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  // From Android 12, only the extraction rules apply to a transfer between devices.
  expect(manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  });
});

test("links the iOS module that disables the URL cache and the backup of snapshots", () => {
  const { modules } = runExpoCommand("expo/bin/autolinking", ["resolve", "--platform", "apple"]);

  expect(modules.find(({ packageName }) => packageName === "private-storage")).toMatchObject({
    pods: [{ podName: "PrivateStorage" }],
    appDelegateSubscribers: ["PrivateStorageAppDelegateSubscriber"],
  });
});

// On Android the inspector withholds a response until it has read 1 MB, which times out a slow MJPEG stream.
test("development builds have no network inspector", () => {
  const { android, ios } = config._internal.modResults;

  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: "EX_DEV_CLIENT_NETWORK_INSPECTOR", value: "false" }),
  );
  expect(ios.podfileProperties.EX_DEV_CLIENT_NETWORK_INSPECTOR).toBe("false");
});

test("starts in portrait, which expo-screen-orientation can override", () => {
  expect(infoPlist.EXDefaultScreenOrientationMask).toBe("UIInterfaceOrientationMaskPortrait");
  expect(manifest.application[0].activity[0].$["android:screenOrientation"]).toBe("portrait");
});

test("delivers the Android back button to the app", () => {
  expect(manifest.application[0].$["android:enableOnBackInvokedCallback"]).toBe("false");
});

test("has no Sentry upload step without credentials", () => {
  expect(Object.keys(config._internal.pluginHistory)).not.toContain("@sentry/react-native");
});

test("uploads to Sentry with credentials, and keeps the token out of the configuration", () => {
  const sentryConfig = introspectConfig({
    SENTRY_AUTH_TOKEN: "test-token",
    SENTRY_ORG: "org",
    SENTRY_PROJECT: "app",
  });

  expect(Object.keys(sentryConfig._internal.pluginHistory)).toContain("@sentry/react-native");
  expect(JSON.stringify(sentryConfig)).not.toContain("test-token");
});
