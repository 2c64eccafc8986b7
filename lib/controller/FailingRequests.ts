import { ControllerError, hasErrorCode } from "./ControllerError";
import type { ControllerLink } from "./ControllerLink";

// One failure can be the network's. A second one without a success in between is the controller's.
const FAILURE_LIMIT = 2;
const SUSPENSION_MS = 10 * 60_000;

interface FailureHistory {
  failureCount: number;
  lastFailedAt: number;
}

/**
 * A controller may ignore a request that it does not support, or answer it with invalid data. Both end the
 * connection, and the next connection would send it again. Such a kind of request is treated as refused
 * for `SUSPENSION_MS`, so that everything else stays usable. An instance outlives each connection.
 */
export class FailingRequests {
  private readonly historyByRequestKind = new Map<string, FailureHistory>();

  /** Commands are always sent, and so is the area status, which is the heartbeat. */
  guardLink(link: ControllerLink): ControllerLink {
    return {
      login: () => link.login(),
      close: () => link.close(),
      getStatusRangeSize: (objectType) => link.getStatusRangeSize(objectType),
      validateUserCode: (areaNumber, userCode, signal) => link.validateUserCode(areaNumber, userCode, signal),
      sendCommand: (command, signal) => link.sendCommand(command, signal),
      enableNotifications: () => this.send("notifications", () => link.enableNotifications()),
      getCapacity: (objectType) => this.send("capacity", () => link.getCapacity(objectType)),
      requestProperties: (objectType, number) =>
        this.send(`properties:${objectType}`, () => link.requestProperties(objectType, number)),
      requestNextNamedProperties: (objectType, number) =>
        this.send(`names:${objectType}`, () => link.requestNextNamedProperties(objectType, number)),
      requestStatus: (objectType, firstNumber, lastNumber) => {
        const request = (): Promise<number> => link.requestStatus(objectType, firstNumber, lastNumber);
        return objectType === "area" ? request() : this.send(`status:${objectType}`, request);
      },
      requestNotReadyZoneNumbers: () => this.send("notReadyZones", () => link.requestNotReadyZoneNumbers()),
      requestTroubles: () => this.send("troubles", () => link.requestTroubles()),
      requestClock: () => this.send("clock", () => link.requestClock()),
      requestEventRecord: (cursor) => this.send("eventRecord", () => link.requestEventRecord(cursor)),
      requestAudioMetadata: (sourceNumber, position) =>
        this.send("audioMetadata", () => link.requestAudioMetadata(sourceNumber, position)),
    };
  }

  private async send<Result>(requestKind: string, request: () => Promise<Result>): Promise<Result> {
    const { failureCount = 0, lastFailedAt = 0 } = this.historyByRequestKind.get(requestKind) ?? {};
    if (failureCount >= FAILURE_LIMIT && Date.now() - lastFailedAt < SUSPENSION_MS) {
      throw new ControllerError("requestRefused", `requestKind=${requestKind} is suspended`);
    }

    try {
      const result = await request();
      this.historyByRequestKind.delete(requestKind);
      return result;
    } catch (error) {
      if (hasErrorCode(error, "replyTimeout") || hasErrorCode(error, "protocolViolation")) {
        const history = { failureCount: failureCount + 1, lastFailedAt: Date.now() };
        this.historyByRequestKind.set(requestKind, history);
      }
      throw error;
    }
  }
}
