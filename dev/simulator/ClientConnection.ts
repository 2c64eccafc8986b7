import type { InstallationState } from "./InstallationState";
import type { ControllerNotification, ControllerReply, ControllerRequest } from "./messages";
import { answerRequest } from "./rules/requests";

const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface FrontEnd {
  sendNotification(notification: ControllerNotification): void;
  /** Closes the transport, after a "session terminated" message if `isAnnounced`. */
  disconnect(isAnnounced: boolean): void;
}

/** The part of an installation that its connections share. */
export interface ConnectionHost {
  readonly state: InstallationState;
  readonly connections: Set<ClientConnection>;
  readonly requests: ControllerRequest[];
  readonly violations: string[];
  readonly openSessionCount: number;
}

/** The controller's side of one connection, whatever its encoding: session, latency and message order. */
export class ClientConnection {
  private phase: "noSession" | "awaitingLogin" | "loggedIn" = "noSession";
  private isUnresponsive = false;
  private hasNotificationsEnabled = false;
  private isRequestInFlight = false;
  /** Non-null while a request executes. */
  private deferredNotifications: ControllerNotification[] | null = null;
  private replyTimer: ReturnType<typeof setTimeout> | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly host: ConnectionHost,
    private readonly frontEnd: FrontEnd,
  ) {
    host.connections.add(this);
  }

  get hasSession(): boolean {
    return this.phase !== "noSession";
  }

  private get isResponsive(): boolean {
    return this.host.connections.has(this) && !this.isUnresponsive && !this.host.state.options.isSilent;
  }

  /** The request executes when its latency has elapsed, so a reply is never older than a notification before it. */
  receiveRequest(request: ControllerRequest, sendReply: (reply: ControllerReply) => void): void {
    const { requests, violations, state } = this.host;
    requests.push(request);
    if (request.type === "malformed") violations.push(request.description);
    if (this.isRequestInFlight) {
      violations.push(`Request type=${request.type} arrived before the previous reply`);
      return;
    }
    if (!this.isResponsive) return;

    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.handleIdleTimeout(), IDLE_TIMEOUT_MS);

    const { latencyMs, delayedReplies } = state.options;
    const isDelayed = delayedReplies !== null && requests.length % delayedReplies.interval === 0;
    const delayMs = latencyMs + (isDelayed ? delayedReplies.delayMs : 0);
    const complete = (): void => this.completeRequest(request, sendReply);
    this.isRequestInFlight = true;
    if (delayMs === 0) void Promise.resolve().then(complete);
    else this.replyTimer = setTimeout(complete, delayMs);
  }

  notify(notification: ControllerNotification): void {
    const isEnabled = this.hasNotificationsEnabled && this.host.state.options.notificationFormat !== "none";
    if (!isEnabled || !this.isResponsive) return;
    if (this.deferredNotifications === null) this.frontEnd.sendNotification(notification);
    else this.deferredNotifications.push(notification);
  }

  endSession(): void {
    this.phase = "noSession";
    this.hasNotificationsEnabled = false;
    this.isRequestInFlight = false;
    clearTimeout(this.replyTimer);
    clearTimeout(this.idleTimer);
  }

  /** The client closed the transport. */
  release(): void {
    this.endSession();
    this.host.connections.delete(this);
  }

  disconnect(isAnnounced: boolean): void {
    this.release();
    this.frontEnd.disconnect(isAnnounced);
  }

  private handleIdleTimeout(): void {
    const { idleSession } = this.host.state.options;
    if (idleSession !== "stopReplying") return this.disconnect(idleSession === "terminate");
    this.endSession();
    this.isUnresponsive = true;
  }

  private completeRequest(request: ControllerRequest, sendReply: (reply: ControllerReply) => void): void {
    this.isRequestInFlight = false;
    if (!this.isResponsive) return;
    const { interleavesNotifications, notificationOrder } = this.host.state.options;
    if (interleavesNotifications) this.notify({ type: "statusChanged", objectType: "area", number: 1 });

    const notifications: ControllerNotification[] = [];
    this.deferredNotifications = notificationOrder === "afterReply" ? notifications : null;
    const reply = this.executeRequest(request);
    this.deferredNotifications = null;
    if (reply !== null) sendReply(reply);
    notifications.forEach((notification) => this.notify(notification));
  }

  private executeRequest(request: ControllerRequest): ControllerReply | null {
    const { state } = this.host;
    if (request.type === "openSession") {
      this.phase = "noSession";
      this.hasNotificationsEnabled = false;
      if (this.host.openSessionCount >= state.options.sessionLimit) return { type: "busy" };
      this.phase = "awaitingLogin";
      return { type: "sessionOpened" };
    }
    if (request.type === "login") {
      const isAccepted = this.hasSession && request.keyHex === state.options.keyHex;
      this.phase = isAccepted ? "loggedIn" : "noSession";
      return { type: isAccepted ? "loggedIn" : "sessionTerminated" };
    }
    if (this.phase !== "loggedIn") return { type: "sessionTerminated" };
    if (state.options.refusedRequestTypes.includes(request.type)) return { type: "refused" };
    if (request.type === "enableNotifications") {
      this.hasNotificationsEnabled = request.isEnabled;
      return { type: "acknowledged" };
    }
    return answerRequest(state, request);
  }
}
