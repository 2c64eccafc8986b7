import type { Installation } from "@/dev/simulator/Installation";
import type { ControllerRequest } from "@/dev/simulator/messages";
import { ControllerError } from "@/lib/controller/ControllerError";
import {
  type ControllerLinkListener,
  REPLY_TIMEOUT_MS,
  type StatusUpdate,
} from "@/lib/controller/ControllerLink";
import { connectJsonClient, type JsonNotification, type JsonReply, type JsonSocket } from "./jsonFrontEnd";

interface PendingRequest {
  request: ControllerRequest;
  resolve(reply: JsonReply): void;
  reject(error: ControllerError): void;
  ignoreAbort(): void;
}

/** The client's side of a JSON connection: one request in flight, and the reply timeout. */
export class JsonSession {
  isLoggedIn = false;
  private hasConnected = false;
  private socket: JsonSocket | null = null;
  private endError: ControllerError | null = null;
  private queue: PendingRequest[] = [];
  private inFlight: PendingRequest | null = null;
  private replyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: ControllerLinkListener) {}

  /** Without an installation, nothing ever answers. */
  connect(installation: Installation | undefined): void {
    this.hasConnected = true;
    if (installation === undefined || this.endError !== null) return;
    const close = (): void => this.fail("The controller closed the connection");
    this.socket = connectJsonClient(installation, { send: (text) => this.receive(text), close });
    if (this.socket === null) close();
  }

  send(request: ControllerRequest, signal?: AbortSignal): Promise<JsonReply> {
    return new Promise((resolve, reject) => {
      if (this.endError !== null) return reject(this.endError);
      if (!this.hasConnected)
        return reject(new ControllerError("connectionLost", "The link is not logged in"));
      const abort = (): void => {
        this.queue = this.queue.filter((other) => other !== pending);
        reject(new ControllerError("requestAborted", `Request type=${request.type} aborted before writing`));
      };
      const pending = {
        request,
        resolve,
        reject,
        ignoreAbort: () => signal?.removeEventListener("abort", abort),
      };
      if (signal?.aborted) return abort();
      signal?.addEventListener("abort", abort);
      this.queue.push(pending);
      this.writeNextRequest();
    });
  }

  /** Ends the session without calling the listener. */
  end(error: ControllerError): void {
    if (this.endError !== null) return;
    this.endError = error;
    clearTimeout(this.replyTimer);
    this.socket?.close();
    for (const pending of [this.inFlight, ...this.queue.splice(0)]) pending?.reject(error);
  }

  fail(message: string, code: "connectionLost" | "replyTimeout" = "connectionLost"): void {
    if (this.endError !== null) return;
    const error = new ControllerError(this.isLoggedIn ? code : "unreachable", message);
    this.end(error);
    if (this.isLoggedIn) this.listener.onDisconnect(error);
  }

  private writeNextRequest(): void {
    if (this.inFlight !== null) return;
    this.inFlight = this.queue.shift() ?? null;
    if (this.inFlight === null) return;
    this.inFlight.ignoreAbort();
    this.replyTimer = setTimeout(
      () => this.fail(`No reply within ${REPLY_TIMEOUT_MS} ms`, "replyTimeout"),
      REPLY_TIMEOUT_MS,
    );
    this.socket?.send(JSON.stringify(this.inFlight.request));
  }

  private receive(text: string): void {
    const message = JSON.parse(text) as JsonReply | JsonNotification;
    if (message.type === "sceneRun") return;
    if (message.type === "troubleChanged") return this.listener.onTroublesChanged();
    if (message.type === "statusChanged") {
      const { type, object, ...status } = message;
      return this.listener.onStatus({
        objectType: object,
        statuses: [status],
        isUnsolicited: true,
      } as StatusUpdate);
    }

    if ("statuses" in message && message.statuses.length > 0) {
      const { object, statuses } = message;
      this.listener.onStatus({ objectType: object, statuses, isUnsolicited: false } as StatusUpdate);
    }
    clearTimeout(this.replyTimer);
    if (message.type === "refused") {
      this.inFlight?.reject(new ControllerError("requestRefused", "The controller refused the request"));
    } else {
      this.inFlight?.resolve(message);
    }
    this.inFlight = null;
    this.writeNextRequest();
  }
}
