import type { ConnectionTarget } from "./connectionTarget";
import { ControllerError, isPermanentError, type ControllerErrorCode } from "./ControllerError";
import type { ControllerLinkFactory, ControllerLinkListener } from "./ControllerLink";
import { openLink, type OpenedLink } from "./openLink";
import type { Connection } from "./sessionState";

const FIRST_RETRY_DELAYS_MS = [2_000, 4_000, 8_000];
const LATER_RETRY_DELAY_MS = 30_000;

export interface ConnectionOptions {
  createLink: ControllerLinkFactory;
  target: ConnectionTarget;
  /** Receives errors that indicate a defect in the app. */
  reportError(error: unknown): void;
}

interface ConnectionListener extends Omit<ControllerLinkListener, "onDisconnect"> {
  onConnectionChange(connection: Connection): void;
  onOpen(opened: OpenedLink): void;
  /** Follows each `onOpen` exactly once. */
  onClose(): void;
}

/** Keeps one link open: connects, and retries with backoff after a failure. */
export class ConnectionManager {
  private connection: Connection = { status: "closed", errorCode: null, nextRetryAt: null };
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly options: ConnectionOptions,
    private readonly listener: ConnectionListener,
  ) {}

  connect(): void {
    if (this.abortController !== null) return;
    clearTimeout(this.retryTimer);
    this.abortController = new AbortController();
    this.setConnection({ status: "connecting", errorCode: this.connection.errorCode, nextRetryAt: null });
    void this.login(this.abortController.signal);
  }

  /** A permanent failure stays in place, so that callers know not to connect automatically. */
  disconnect(): void {
    this.closeLink();
    this.failureCount = 0;
    const { status, errorCode } = this.connection;
    if (status === "failed" && isPermanentError(errorCode)) return;
    this.setConnection({ status: "closed", errorCode: null, nextRetryAt: null });
  }

  /** Reconnects, because the state of the connection can no longer be trusted. */
  handleUnexpectedError(error: unknown): void {
    this.options.reportError(error);
    this.handleFailure("connectionLost");
  }

  private async login(signal: AbortSignal): Promise<void> {
    const linkListener: ControllerLinkListener = {
      onStatus: this.listener.onStatus,
      onTroublesChanged: this.listener.onTroublesChanged,
      onDisconnect: () => this.handleFailure("connectionLost"),
    };
    try {
      const opened = await openLink(this.options.createLink, this.options.target, linkListener, signal);
      if (signal.aborted) return;
      this.failureCount = 0;
      signal.addEventListener("abort", () => this.listener.onClose());
      this.listener.onOpen(opened);
      this.setConnection({ status: "connected", errorCode: null, nextRetryAt: null });
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof ControllerError) this.handleFailure(error.code);
      else this.handleUnexpectedError(error);
    }
  }

  private handleFailure(errorCode: ControllerErrorCode): void {
    this.closeLink();
    if (isPermanentError(errorCode)) {
      return this.setConnection({ status: "failed", errorCode, nextRetryAt: null });
    }

    const delayMs = FIRST_RETRY_DELAYS_MS[this.failureCount] ?? LATER_RETRY_DELAY_MS;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.connect(), delayMs);
    this.setConnection({ status: "failed", errorCode, nextRetryAt: Date.now() + delayMs });
  }

  private closeLink(): void {
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
    this.abortController = null;
  }

  private setConnection(connection: Connection): void {
    this.connection = connection;
    this.listener.onConnectionChange(connection);
  }
}
