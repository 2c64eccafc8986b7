import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";
import { pick } from "es-toolkit/object/pick";
import { Platform } from "react-native";

const BUNDLE_FILE_NAMES = ["app:///main.jsbundle", "app:///index.android.bundle"];
const ERROR_TYPES = [
  "AggregateError",
  "CameraError",
  "ControllerError",
  "Invariant Violation",
  "RangeError",
  "ReferenceError",
  "SyntaxError",
  "TypeError",
  "URIError",
  "ZodError",
];

/**
 * The stack parser also turns lines of a multi-line message into frames. Hermes bytecode is always at line 1,
 * and the source map restores the function name from the column.
 */
function buildFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = "", lineno }) => BUNDLE_FILE_NAMES.includes(filename) && lineno === 1)
    .map((frame) => pick(frame, ["filename", "lineno", "colno", "in_app"]));
}

function buildException({ type = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPES.includes(type) ? type : "Error",
    mechanism: mechanism && pick(mechanism, ["type", "handled"]),
    stacktrace: { frames: buildFrames(stacktrace?.frames ?? []) },
  };
}

/** Copies only the fields that cannot hold user data. Any message can, because libraries quote hosts and URLs. */
export function buildCrashEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values ?? [];
  if (exceptions.length === 0) return null;

  const images = event.debug_meta?.images?.filter(({ code_file = "" }) =>
    BUNDLE_FILE_NAMES.includes(code_file),
  );
  return {
    ...pick(event, ["event_id", "timestamp", "level", "platform", "release", "dist", "environment", "sdk"]),
    type: undefined,
    exception: { values: exceptions.map(buildException) },
    debug_meta: { images },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}
