import type { CameraFrame } from "./CameraFeed";

/** Hands a display one frame at a time, always the newest, and drops those that it had no time for. */
export class FramePacer {
  private waitingFrame: CameraFrame | null = null;
  private isDisplayBusy = false;
  private intervalTimeout: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly minIntervalMs: number,
    private readonly showFrame: (frame: CameraFrame) => void,
  ) {}

  offerFrame(frame: CameraFrame): void {
    this.waitingFrame = frame;
    this.showWaitingFrame();
  }

  /** Call when the display has loaded the last frame or failed to. */
  markDisplayIdle(): void {
    this.isDisplayBusy = false;
    this.showWaitingFrame();
  }

  dropWaitingFrame(): void {
    this.waitingFrame = null;
  }

  private showWaitingFrame(): void {
    const frame = this.waitingFrame;
    if (frame === null || this.isDisplayBusy || this.intervalTimeout !== null) return;
    this.waitingFrame = null;
    this.isDisplayBusy = true;
    this.intervalTimeout = setTimeout(() => {
      this.intervalTimeout = null;
      this.showWaitingFrame();
    }, this.minIntervalMs);
    this.showFrame(frame);
  }
}
