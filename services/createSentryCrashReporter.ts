import * as Sentry from "@sentry/react-native";
import pLimit from "p-limit";
import { buildCrashEvent } from "./buildCrashEvent";
import type { CrashReporter } from "./Services";

// Native crash events bypass beforeSend, so the native SDKs must not collect anything private.
const NATIVE_OPTIONS = {
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAppHangTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableCaptureFailedRequests: false,
  enableWatchdogTerminationTracking: false,
  // Drops a native crash whose message has a URL, an IPv4 address or a key. Android matches the whole message.
  ignoreErrors: [/[\s\S]*(:\/\/|\d+\.\d+\.\d+\.\d+|[0-9a-fA-F]{32})[\s\S]*/],
  // Options of the iOS SDK, which receives this object whole.
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkTracking: false,
};

function startSentry(dsn: string): void {
  Sentry.init({
    ...NATIVE_OPTIONS,
    dsn,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.nativeReleaseIntegration(),
      Sentry.sdkInfoIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeBreadcrumb: () => null,
    beforeSend: buildCrashEvent,
  });
}

/** Sentry, with its native SDK, runs only between `setEnabled(true)` and `setEnabled(false)`. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  const runExclusive = pLimit(1);
  let isRunning = false;

  return {
    isConfigured: Boolean(dsn),

    setEnabled: (isEnabled) =>
      runExclusive(async () => {
        if (!dsn || isEnabled === isRunning) return;
        isRunning = isEnabled;
        if (isEnabled) startSentry(dsn);
        else await Sentry.close();
      }),

    reportError(error) {
      if (isRunning) Sentry.captureException(error);
    },
  };
}
