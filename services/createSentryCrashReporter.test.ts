import { Buffer } from "node:buffer";
import * as Sentry from "@sentry/react-native";
import { NativeModules, Platform } from "react-native";
import { createSentryCrashReporter } from "./createSentryCrashReporter";

// The real JavaScript client runs. Only the native module, which would send each envelope, is replaced.
jest.mock("react-native", () => {
  const reactNative = jest.requireActual("react-native");
  reactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    closeNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: "app.porchlight", version: "1.0.0", build: "1" }),
    fetchNativeSdkInfo: async () => null,
    addBreadcrumb: jest.fn(),
    setUser: jest.fn(),
    setTag: jest.fn(),
    setExtra: jest.fn(),
  };
  return reactNative;
});

const DSN = "http://public@127.0.0.1:9/1";
const SECRETS = ["maple.example", "00112233445566778899aabbccddeeff", "code 7391", "Maple Street", "hunter2"];
const PRIVATE_TEXT = `${SECRETS.join(" ")} http://viewer:hunter2@maple.example/snapshot.jpg`;
const { RNSentry } = NativeModules;

// React Native's own handler, which Sentry calls after its own, would rethrow.
ErrorUtils.setGlobalHandler(() => {});

let reporter;

beforeEach(() => {
  jest.clearAllMocks();
  reporter = createSentryCrashReporter(DSN);
});
afterEach(() => reporter.setEnabled(false));

async function getSentEnvelopes() {
  await Sentry.flush();
  return RNSentry.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, "base64").toString());
}

async function getSentEvent() {
  const [envelope] = await getSentEnvelopes();
  return JSON.parse(envelope.split("\n")[2]);
}

function createHermesError(message) {
  const bundleName = Platform.OS === "ios" ? "main.jsbundle" : "index.android.bundle";
  const error = new TypeError(message, { cause: new Error(message) });
  error.stack = `TypeError: ${message}\n    at renderTile (address at ${bundleName}:1:52340)`;
  return error;
}

test("starts nothing without a DSN", async () => {
  await createSentryCrashReporter(undefined).setEnabled(true);

  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("starts nothing until it is enabled", async () => {
  await reporter.setEnabled(false);
  reporter.reportError(new Error("early"));

  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
  expect(RNSentry.captureEnvelope).not.toHaveBeenCalled();
});

test("sends the type, the position in the bundle and the release", async () => {
  await reporter.setEnabled(true);

  reporter.reportError(createHermesError("message"));

  expect(await getSentEvent()).toMatchObject({
    release: "app.porchlight@1.0.0+1",
    exception: { values: [{ type: "TypeError", stacktrace: { frames: [{ lineno: 1, colno: 52340 }] } }] },
  });
});

test("sends the debug id that selects the source map", async () => {
  const error = createHermesError("message");
  // Sentry's Metro serializer adds this global to the bundle.
  globalThis._sentryDebugIds = { [error.stack]: "5f1c3e9a-0000-4000-8000-000000000001" };
  await reporter.setEnabled(true);

  reporter.reportError(error);

  expect((await getSentEvent()).debug_meta.images).toMatchObject([
    { debug_id: "5f1c3e9a-0000-4000-8000-000000000001" },
  ]);
});

test("sends no secret planted in a message, cause, name, breadcrumb or scope", async () => {
  await reporter.setEnabled(true);
  Sentry.addBreadcrumb({ type: "http", message: PRIVATE_TEXT, data: { url: PRIVATE_TEXT } });
  Sentry.setUser({ username: PRIVATE_TEXT });
  Sentry.setTag("host", PRIVATE_TEXT);
  Sentry.setExtra("profile", PRIVATE_TEXT);

  reporter.reportError(createHermesError(PRIVATE_TEXT));
  reporter.reportError(Object.assign(new Error("named"), { name: PRIVATE_TEXT }));
  reporter.reportError({ [PRIVATE_TEXT]: PRIVATE_TEXT });
  reporter.reportError(PRIVATE_TEXT);
  Sentry.captureMessage(PRIVATE_TEXT);

  const envelopes = await getSentEnvelopes();
  expect(envelopes).toHaveLength(5);
  for (const secret of SECRETS) expect(envelopes.join()).not.toContain(secret);
  expect(RNSentry.addBreadcrumb).not.toHaveBeenCalled();
});

test("drops a line of the message that parses as a stack frame", async () => {
  await reporter.setEnabled(true);

  reporter.reportError(createHermesError("failed\n    at Maple Street (http://maple.example/cam:4369:7391)"));

  const { frames } = (await getSentEvent()).exception.values[0].stacktrace;
  expect(frames.map(({ colno }) => colno)).toEqual([52340]);
});

test("reports an uncaught error without its message", async () => {
  await reporter.setEnabled(true);

  await ErrorUtils.getGlobalHandler()(createHermesError(PRIVATE_TEXT), true);

  const event = await getSentEvent();
  expect(event.level).toBe("fatal");
  expect(JSON.stringify(event)).not.toContain("maple.example");
});

test("starts the native SDK without breadcrumbs, failed requests, screenshots, tracing or sessions", async () => {
  await reporter.setEnabled(true);

  const [options] = RNSentry.initNativeSdk.mock.calls[0];
  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
  });
  expect(options).not.toHaveProperty("tracesSampleRate");
});

test.each([
  ["bad URL\nhttp://maple.example/cam", true],
  ["failed to connect to /127.0.0.1 (port 4369)", true],
  ["key 00112233445566778899AABBCCDDEEFF", true],
  ["index 3 beyond bounds [0 .. 2]", false],
])("tells the native SDK whether to drop the message %j: %s", async (message, expected) => {
  await reporter.setEnabled(true);

  const [pattern] = RNSentry.initNativeSdk.mock.calls[0][0].ignoreErrorsRegex;
  expect(new RegExp(`^${pattern}$`).test(message)).toBe(expected);
});

test("switching off closes the native SDK and sends nothing more", async () => {
  await reporter.setEnabled(true);

  await reporter.setEnabled(false);
  await ErrorUtils.getGlobalHandler()(createHermesError("after closing"), false);

  expect(RNSentry.closeNativeSdk).toHaveBeenCalledTimes(1);
  expect(await getSentEnvelopes()).toEqual([]);
});

test("reports again after being switched off and on", async () => {
  await Promise.all([reporter.setEnabled(true), reporter.setEnabled(false), reporter.setEnabled(true)]);

  reporter.reportError(createHermesError("after restarting"));

  expect(await getSentEnvelopes()).toHaveLength(1);
});
