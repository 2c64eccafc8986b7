import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import type { CameraError } from "@/lib/camera/CameraError";
import { describeCameraError } from "@/lib/camera/cameraErrorText";
import type { CameraFeed } from "@/lib/camera/CameraFeed";
import { CameraFeedRegistry } from "@/lib/camera/CameraFeedRegistry";
import { resolveCameraSource } from "@/lib/camera/cameraFormSchema";
import { createCameraFormValues, MIN_REFRESH_SEC } from "@/lib/camera/cameraFormValues";
import { nodeCameraTransport } from "./nodeCameraTransport";

const USAGE = "Usage: probe:camera -- --url URL [--frame-count N] --output-directory DIRECTORY";
/** The other codes are printed as "noVideo", with the code in `cause`. */
const PRINTED_CODES = ["loginFailed", "unreachable", "certificateRejected", "frameTooLarge"];

/** Resolves with `frameCount` frames once the mode is known, or with fewer at the first error. */
function collectFrames(
  feed: CameraFeed,
  frameCount: number,
): Promise<{ frames: Uint8Array[]; error: CameraError | null }> {
  return new Promise((resolve) => {
    const frames: Uint8Array[] = [];
    const unsubscribe = feed.store.subscribe(({ frame, mode, error }, previous) => {
      if (frame !== null && frame !== previous.frame && frames.length < frameCount) frames.push(frame.jpeg);
      const isComplete = frames.length === frameCount && (mode !== null || error !== null);
      if (!isComplete && error === null) return;
      unsubscribe();
      feed.setSuspended(true);
      resolve({ frames, error: isComplete ? null : error });
    });
    feed.addViewer();
  });
}

async function probeCamera(): Promise<object> {
  const { values } = parseArgs({
    options: {
      url: { type: "string" },
      "frame-count": { type: "string", default: "1" },
      "output-directory": { type: "string" },
    },
  });
  const { url, "output-directory": outputDirectory } = values;
  const frameCount = Number(values["frame-count"]);
  if (url === undefined || outputDirectory === undefined || !Number.isInteger(frameCount) || frameCount < 1) {
    return { errorCode: "invalidArguments", message: USAGE };
  }
  const source = resolveCameraSource({
    ...createCameraFormValues(),
    url,
    username: process.env.CAMERA_USERNAME ?? "",
    password: process.env.CAMERA_PASSWORD ?? "",
    refreshSec: MIN_REFRESH_SEC,
  });
  if ("problem" in source) return { errorCode: "invalidArguments", message: source.problem };

  await mkdir(outputDirectory, { recursive: true });
  const feed = new CameraFeedRegistry(nodeCameraTransport).getFeed(source);
  const { frames, error } = await collectFrames(feed, frameCount);
  for (const [index, jpeg] of frames.entries())
    await writeFile(path.join(outputDirectory, `${index + 1}.jpg`), jpeg);
  if (error === null) return { mode: feed.store.getState().mode, frameCount };

  const errorCode = PRINTED_CODES.includes(error.code) ? error.code : "noVideo";
  return { errorCode, cause: error.code, message: describeCameraError(error.code, source).cause };
}

void probeCamera()
  // parseArgs quotes a stray argument, which can be a URL with its password.
  .catch((error: NodeJS.ErrnoException) =>
    error.code?.startsWith("ERR_PARSE_ARGS")
      ? { errorCode: "invalidArguments", message: USAGE }
      : { errorCode: "writeFailed", message: error.message },
  )
  .then((result) => {
    console.log(JSON.stringify(result));
    process.exitCode = "errorCode" in result ? 1 : 0;
  });
