import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import type { EventActor, EventDetails } from "@/lib/domain/events/eventRecord";
import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { Trouble } from "@/lib/domain/system/system";
import { ClientConnection, type ConnectionHost, type FrontEnd } from "./ClientConnection";
import { type InstallationFixture, InstallationState } from "./InstallationState";
import type { ControllerRequest } from "./messages";
import type { SimulatedAlarmType, SimulatedObjectByType } from "./objects";
import type { InstallationOptions } from "./options";
import { setLocked } from "./rules/devices";
import { executeCommand } from "./rules/requests";
import { startEntryDelay, tripAlarm } from "./rules/security";

const CARD_UNLOCK_SECONDS = 5;

/** Keyed by "host:port". */
export type InstallationsByAddress = Partial<Record<string, Installation>>;

/** One simulated controller and its property. Every change reaches connected clients as a notification. */
export class Installation implements ConnectionHost {
  readonly state: InstallationState;
  readonly connections = new Set<ClientConnection>();
  /** Every request in arrival order, the two of each handshake included. */
  readonly requests: ControllerRequest[] = [];
  /** A description of each protocol violation by a client. */
  readonly violations: string[] = [];
  private isRunning = true;

  constructor(fixture: InstallationFixture, options: Partial<InstallationOptions> = {}) {
    this.state = new InstallationState(fixture, options, (notification) =>
      this.connections.forEach((connection) => connection.notify(notification)),
    );
    fixture.initialCommands?.forEach((command) => this.executeCommand(command));
  }

  get commands(): ControllerCommand[] {
    return this.requests.flatMap((request) => (request.type === "command" ? [request.command] : []));
  }

  get codeValidations(): { areaNumber: number; userCode: string }[] {
    return this.requests
      .filter((request) => request.type === "validateUserCode")
      .map(({ areaNumber, userCode }) => ({ areaNumber, userCode }));
  }

  get requestCount(): number {
    return this.requests.length;
  }

  get openSessionCount(): number {
    return [...this.connections].filter((connection) => connection.hasSession).length;
  }

  configure(options: Partial<InstallationOptions>): void {
    this.state.options = { ...this.state.options, ...options };
  }

  /** Null is a refused connection. */
  acceptConnection(frontEnd: FrontEnd): ClientConnection | null {
    return this.isRunning ? new ClientConnection(this, frontEnd) : null;
  }

  /** Closes every connection, after a "session terminated" message if `isAnnounced`. */
  dropSessions({ isAnnounced } = { isAnnounced: false }): void {
    [...this.connections].forEach((connection) => connection.disconnect(isAnnounced));
  }

  /** Drops every session and refuses connections until `start`. */
  stop(): void {
    this.isRunning = false;
    this.dropSessions();
  }

  start(): void {
    this.isRunning = true;
  }

  /** Stops the installation and cancels all of its timers. */
  dispose(): void {
    this.stop();
    this.state.clearTimers();
  }

  getObject<Type extends ObjectType>(objectType: Type, number: number): SimulatedObjectByType[Type] {
    return this.state.getObject(objectType, number);
  }

  /** Sets fields directly: no rule applies and nothing is logged. */
  updateObject<Type extends ObjectType>(
    objectType: Type,
    number: number,
    changes: Partial<SimulatedObjectByType[Type]>,
  ): void {
    this.state.updateObject(objectType, number, changes);
  }

  /** Executes a command as a keypad or wall switch would. It is not added to `commands`. */
  executeCommand(command: ControllerCommand): void {
    if (!executeCommand(this.state, command)) {
      throw new Error(`The installation refused command type=${command.type}, number=${command.number}`);
    }
  }

  /** Changes only the condition, also in an armed area; see `tripAlarm` and `startEntryDelay`. */
  openZone(zoneNumber: number): void {
    this.updateObject("zone", zoneNumber, { condition: "notReady" });
  }

  closeZone(zoneNumber: number): void {
    this.updateObject("zone", zoneNumber, { condition: "secure" });
  }

  /** Works in any mode. With `zoneNumber`, that zone opens and latches first. */
  tripAlarm(areaNumber: number, alarmType: SimulatedAlarmType, zoneNumber?: number): void {
    if (zoneNumber !== undefined) {
      this.updateObject("zone", zoneNumber, { condition: "notReady", latchedAlarm: "tripped" });
      this.addEvent({ kind: "zoneTripped", zoneNumber });
    }
    tripAlarm(this.state, areaNumber, alarmType);
  }

  /** Ends in a burglary alarm unless the area's mode is set first. */
  startEntryDelay(areaNumber: number): void {
    startEntryDelay(this.state, areaNumber);
  }

  /** The protocol has no notification for a freeze or fuse trouble, so only a request reveals those. */
  setTrouble(trouble: Trouble, isActive: boolean): void {
    const { troubles } = this.state;
    if (troubles.includes(trouble) === isActive) return;
    this.state.troubles = isActive ? [...troubles, trouble] : troubles.filter((other) => other !== trouble);
    if (trouble === "freeze" || trouble === "fuse" || trouble === "unknown") return;
    this.state.notify({ type: "troubleChanged", trouble, isActive });
  }

  /** A user who has a code is granted access, and the door unlocks for `CARD_UNLOCK_SECONDS`. */
  presentCard(accessPointNumber: number, userNumber: number): void {
    const isGranted = this.getObject("user", userNumber).code !== null;
    const actor: EventActor = { kind: "user", userNumber };
    this.addEvent({ kind: isGranted ? "accessGranted" : "accessDenied", accessPointNumber, actor });
    if (isGranted) setLocked(this.state, accessPointNumber, false, CARD_UNLOCK_SECONDS);
  }

  setNowPlaying(sourceNumber: number, metadata: string[]): void {
    const metadataRevision = (this.getObject("audioSource", sourceNumber).metadataRevision + 1) % 256;
    this.updateObject("audioSource", sourceNumber, { metadata, metadataRevision });
  }

  /** Appends the newest record. A `minutesAgo` of null gives it an invalid time. */
  addEvent(details: EventDetails, minutesAgo: number | null = 0): void {
    this.state.addEvent(details, minutesAgo);
  }
}
