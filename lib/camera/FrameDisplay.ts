import { createStore } from "zustand/vanilla";
import type { CameraFeed, CameraFrame } from "./CameraFeed";
import type { CameraTransport } from "./CameraTransport";
import { formatFrameAge } from "./frameAge";
import { FramePacer } from "./FramePacer";
import { createFrameUri } from "./frameUri";

const AGE_UPDATE_INTERVAL_MS = 500;
const PAUSED_LABEL = "Paused";

export interface FrameDisplayState {
  /** The image source to load. */
  uri: string | null;
  /** Describes the frame on screen, not the newest one received. Null until a frame has loaded. */
  ageLabel: string | null;
  /** The last frame failed to decode and none has ever loaded. */
  isUndecodable: boolean;
}

/** One viewer of a feed: selects the frames for an image view and tracks the age of what it shows. */
export class FrameDisplay {
  readonly store = createStore<FrameDisplayState>(() => ({
    uri: null,
    ageLabel: null,
    isUndecodable: false,
  }));
  /** The frame on screen. */
  loadedFrame: CameraFrame | null = null;

  private readonly pacer: FramePacer;
  private requestedFrame: CameraFrame | null = null;
  private wasLastFrameLoaded = false;
  private isStarted = false;

  constructor(
    readonly feed: CameraFeed,
    private readonly encodeBase64: CameraTransport["encodeBase64"],
    minIntervalMs: number,
  ) {
    this.pacer = new FramePacer(minIntervalMs, (frame) => this.requestFrame(frame));
  }

  /** Watches the feed until the returned function is called. */
  start(): () => void {
    this.isStarted = true;
    const removeViewer = this.feed.addViewer();
    const ageInterval = setInterval(() => this.updateAgeLabel(), AGE_UPDATE_INTERVAL_MS);
    const unsubscribe = this.feed.store.subscribe(() => this.handleFeedChange());
    this.handleFeedChange();
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearInterval(ageInterval);
      removeViewer();
      this.pacer.dropWaitingFrame();
      this.updateAgeLabel();
    };
  }

  /** Call when the image view has finished with `uri`. */
  handleLoadEnd(isLoaded: boolean): void {
    this.wasLastFrameLoaded = isLoaded;
    if (isLoaded) this.loadedFrame = this.requestedFrame;
    this.store.setState({ isUndecodable: this.loadedFrame === null });
    this.updateAgeLabel();
    this.pacer.markDisplayIdle();
  }

  retry(): void {
    this.store.setState({ isUndecodable: false });
    this.feed.retry();
  }

  private handleFeedChange(): void {
    const { frame } = this.feed.store.getState();
    if (frame !== null && frame !== this.requestedFrame) this.pacer.offerFrame(frame);
    this.updateAgeLabel();
  }

  private requestFrame(frame: CameraFrame): void {
    this.requestedFrame = frame;
    const uri = createFrameUri(frame.jpeg, this.encodeBase64);
    // An image view reports nothing for an unchanged source.
    if (uri === this.store.getState().uri) this.handleLoadEnd(this.wasLastFrameLoaded);
    else this.store.setState({ uri });
  }

  private updateAgeLabel(): void {
    if (this.loadedFrame === null) return;
    const { mode, isOpen, error } = this.feed.store.getState();
    const ageMs = Date.now() - this.loadedFrame.receivedAt;
    // An age would go out of date while nothing updates it.
    const isUpdating = this.isStarted && isOpen;
    this.store.setState({
      ageLabel: isUpdating ? formatFrameAge(ageMs, mode === "mjpeg" && error === null) : PAUSED_LABEL,
    });
  }
}
