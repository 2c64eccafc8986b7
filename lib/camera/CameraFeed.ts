import { noop } from "es-toolkit/function/noop";
import { clamp } from "es-toolkit/math/clamp";
import { delay } from "es-toolkit/promise/delay";
import { createStore } from "zustand/vanilla";
import type { CameraMode } from "@/lib/domain/camera";
import { CameraClient } from "./CameraClient";
import { CameraError } from "./CameraError";
import type { CameraSource } from "./CameraSource";
import type { CameraTransport } from "./CameraTransport";
import type { SharedLogin } from "./SharedLogin";

/** Keeps the stream open while the user moves from one viewer to another. */
const CLOSE_DELAY_MS = 400;
/** A camera that serves one stream at a time needs to notice the closed connection. */
const REOPEN_DELAY_MS = 250;
const RETRY_DELAYS_MS = [1_000, 2_000, 5_000];
const MAX_RETRY_DELAY_MS = 15_000;

export interface CameraFrame {
  jpeg: Uint8Array;
  /** Milliseconds since the epoch. */
  receivedAt: number;
}

export interface CameraFeedState {
  /** The newest frame. It outlives the stream, so a viewer must show its age. */
  frame: CameraFrame | null;
  /** Detected from the responses. */
  mode: CameraMode | null;
  error: CameraError | null;
  /** False without viewers and while suspended. */
  isOpen: boolean;
}

/**
 * The single connection to one camera, open while it has viewers. A transient error is retried with
 * backoff. Any other error, and any error that may hide a rejected login, halts all requests until
 * `retry`, because cameras lock an account after a few failed logins.
 */
export class CameraFeed {
  readonly store = createStore<CameraFeedState>(() => ({
    frame: null,
    mode: null,
    error: null,
    isOpen: false,
  }));
  /** Settles when no closed connection of this feed can still occupy the camera. */
  closing: Promise<void> = Promise.resolve();

  private client: CameraClient;
  private isHalted = false;
  private isSuspended = false;
  private viewerCount = 0;
  private failureCount = 0;
  private session: { controller: AbortController; completion: Promise<void> } | null = null;
  private closeTimeout: ReturnType<typeof setTimeout> | undefined;

  /** `waitUntilCameraIsFree` precedes the first request of each session. */
  constructor(
    readonly source: CameraSource,
    private readonly transport: CameraTransport,
    readonly sharedLogin: SharedLogin,
    private readonly waitUntilCameraIsFree: () => Promise<unknown>,
  ) {
    this.client = new CameraClient(source, transport, sharedLogin);
  }

  get isWatched(): boolean {
    return this.viewerCount > 0;
  }

  /** Returns the function that removes the viewer. */
  addViewer(): () => void {
    this.viewerCount += 1;
    clearTimeout(this.closeTimeout);
    this.openSession();
    return () => {
      this.viewerCount -= 1;
      if (!this.isWatched) this.closeTimeout = setTimeout(() => this.closeSession(), CLOSE_DELAY_MS);
    };
  }

  /** Call only for a user action: it permits one more login attempt. */
  retry(): void {
    this.sharedLogin.clearRejection();
    if (this.store.getState().error === null) return;
    this.closeSession();
    if (this.isHalted) this.client = new CameraClient(this.source, this.transport, this.sharedLogin);
    this.isHalted = false;
    this.store.setState({ error: null });
    this.openSession();
  }

  closeIfUnwatched(): void {
    if (!this.isWatched) this.closeSession();
  }

  /** Closes at once, without CLOSE_DELAY_MS, because timers stop in the background. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (isSuspended) this.closeSession();
    else this.openSession();
  }

  private openSession(): void {
    if (this.session !== null || this.isSuspended || !this.isWatched) return;
    const controller = new AbortController();
    this.failureCount = 0;
    this.session = { controller, completion: this.runSession(controller.signal) };
    this.store.setState({ isOpen: true });
  }

  private closeSession(): void {
    clearTimeout(this.closeTimeout);
    if (this.session === null) return;
    this.session.controller.abort();
    this.closing = this.session.completion.then(() => delay(REOPEN_DELAY_MS));
    this.session = null;
    this.store.setState({ isOpen: false });
  }

  private async runSession(signal: AbortSignal): Promise<void> {
    await this.waitUntilCameraIsFree();
    while (!signal.aborted && !this.isHalted) {
      const delayMs = await this.readResponse(signal);
      // `delay` rejects only on abort, which the loop condition handles.
      await delay(delayMs, { signal }).catch(noop);
    }
  }

  /** Returns the delay before the next request, in milliseconds. */
  private async readResponse(signal: AbortSignal): Promise<number> {
    const startedAt = Date.now();
    try {
      await this.client.readFrames(signal, (jpeg, mode) => {
        this.failureCount = 0;
        this.store.setState({ frame: { jpeg, receivedAt: Date.now() }, error: null, ...(mode && { mode }) });
      });
      if (!signal.aborted) this.store.setState({ mode: "snapshot" });
      const intervalMs = this.source.refreshSec * 1_000;
      return clamp(startedAt + intervalMs - Date.now(), 0, intervalMs);
    } catch (cause) {
      const error =
        cause instanceof CameraError
          ? cause
          : new CameraError("requestRefused", "request could not be built");
      const isLoginUnanswered = error.code === "unreachable" && this.client.hasUnconfirmedLogin;
      const isCausedByAbort = signal.aborted && error.isTransient && !isLoginUnanswered;
      return isCausedByAbort ? 0 : this.recordFailure(error);
    }
  }

  private recordFailure(error: CameraError): number {
    this.isHalted = !error.isTransient || this.client.hasUnconfirmedLogin;
    // Cameras end streams routinely, so the first reconnection shows only the frame's age.
    const isRoutine =
      error.code === "interrupted" && this.failureCount === 0 && this.store.getState().frame !== null;
    if (this.isHalted || !isRoutine) this.store.setState({ error });
    this.failureCount += 1;
    return this.isHalted ? 0 : (RETRY_DELAYS_MS[this.failureCount - 1] ?? MAX_RETRY_DELAY_MS);
  }
}
