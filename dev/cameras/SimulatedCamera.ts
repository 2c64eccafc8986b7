import { delay } from "es-toolkit/promise";
import type { CameraMode } from "@/lib/domain/camera";
import { LoginGuard, type LoginOptions } from "./LoginGuard";

const FRAMES_BEFORE_FAULT = 3;
const OVERSIZED_FRAME_PADDING_BYTE_COUNT = 17 * 1024 * 1024;

export const CAMERA_FAULTS = [
  /** Never sends a response header. */
  "noResponse",
  "noBody",
  /** Sends three frames and then nothing, with the connection open. */
  "stall",
  /** Closes the connection after three frames. */
  "disconnect",
  /** Cuts every second frame short. */
  "truncatedFrames",
  "oversizedFrame",
  /** Sends concatenated JPEGs as "image/jpeg", as iOS delivers a stream. */
  "noBoundaries",
  "loginPage",
  "notFound",
  "serverError",
  /** Answers 503 while another stream is open. */
  "singleStream",
] as const;

export interface SimulatedCameraOptions {
  mode: CameraMode;
  renderFrame(): Promise<Uint8Array>;
  frameIntervalMs?: number;
  login?: LoginOptions;
  fault?: (typeof CAMERA_FAULTS)[number];
}

interface SimulatedRequest {
  url: URL;
  authorization: string | undefined;
  /** Aborts when the client closes the connection. */
  signal: AbortSignal;
}

export interface SimulatedResponse {
  status: number;
  headers: Record<string, string>;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

export type RequestHandler = (request: SimulatedRequest) => Promise<SimulatedResponse>;

export function createTextResponse(status: number, text: string): SimulatedResponse {
  return { status, headers: { "Content-Type": "text/html" }, chunks: [Buffer.from(text)] };
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    if (signal.aborted) reject(new Error("aborted"));
    signal.addEventListener("abort", () => reject(new Error("aborted")));
  });
}

/** A camera's behavior without a transport: the camera server and the tests' fetch both call it. */
export class SimulatedCamera {
  requestCount = 0;
  openStreamCount = 0;
  maxOpenStreamCount = 0;
  private readonly guard: LoginGuard | undefined;

  constructor(readonly options: SimulatedCameraOptions) {
    this.guard = options.login && new LoginGuard(options.login);
  }

  get failedLoginCount(): number {
    return this.guard?.failureTimes.length ?? 0;
  }

  readonly handleRequest: RequestHandler = async ({ url, authorization, signal }) => {
    this.requestCount += 1;
    const { mode, fault, login } = this.options;
    if (fault === "noResponse") return waitForAbort(signal);

    const challenge = this.guard?.checkRequest(url, authorization) ?? null;
    if (challenge !== null) {
      return login?.scheme === "query"
        ? createTextResponse(200, '[{"code":1,"error":{"detail":"login required","rspCode":-6}}]')
        : { status: 401, headers: { "WWW-Authenticate": challenge }, chunks: [] };
    }
    if (fault === "loginPage") return createTextResponse(200, '<form><input type="password"></form>');
    if (fault === "notFound") return createTextResponse(404, "Not found");
    if (fault === "serverError" || (fault === "singleStream" && this.openStreamCount > 0)) {
      return createTextResponse(503, "Unavailable");
    }
    if (mode === "snapshot") {
      return { status: 200, headers: { "Content-Type": "image/jpeg" }, chunks: [await this.createFrame(0)] };
    }

    this.openStreamCount += 1;
    this.maxOpenStreamCount = Math.max(this.maxOpenStreamCount, this.openStreamCount);
    waitForAbort(signal).catch(() => (this.openStreamCount -= 1));
    const contentType = fault === "noBoundaries" ? "image/jpeg" : "multipart/x-mixed-replace; boundary=frame";
    return { status: 200, headers: { "Content-Type": contentType }, chunks: this.generateStream(signal) };
  };

  private async *generateStream(signal: AbortSignal): AsyncGenerator<Uint8Array> {
    const { fault, frameIntervalMs = 100 } = this.options;
    for (let frameIndex = 0; ; frameIndex += 1) {
      const isFaultDue = frameIndex === FRAMES_BEFORE_FAULT;
      if (fault === "noBody" || (fault === "stall" && isFaultDue)) await waitForAbort(signal);
      if (fault === "disconnect" && isFaultDue) return;

      const frame = await this.createFrame(frameIndex);
      const header = `\r\n--frame\r\nContent-Type: image/jpeg\r\nContent-Length: ${frame.length}\r\n\r\n`;
      yield fault === "noBoundaries" ? frame : Buffer.concat([Buffer.from(header), frame]);
      await delay(frameIntervalMs, { signal });
    }
  }

  private async createFrame(frameIndex: number): Promise<Uint8Array> {
    const { fault, renderFrame } = this.options;
    const jpeg = await renderFrame();
    if (fault === "truncatedFrames" && frameIndex % 2 === 1) return jpeg.subarray(0, jpeg.length / 2);
    if (fault !== "oversizedFrame") return jpeg;
    const padding = Buffer.alloc(OVERSIZED_FRAME_PADDING_BYTE_COUNT);
    return Buffer.concat([jpeg.subarray(0, -2), padding, jpeg.subarray(-2)]);
  }
}
