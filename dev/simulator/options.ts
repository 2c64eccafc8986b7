import type { ObjectType } from "@/lib/domain/system/controllerObjects";
import type { ControllerRequest } from "./messages";
import type { ModelName } from "./models";

export const DEFAULT_KEY_HEX = "00112233445566778899aabbccddeeff";

/** `Installation.configure` changes any of these while the installation runs. */
export interface InstallationOptions {
  keyHex: string;
  model: ModelName;
  /** "major.minor" with an optional revision letter, such as "3.4" or "4.0b". */
  firmwareVersion: string;
  /** The controller's clock minus the local clock. Null is a clock that was never set. */
  clockOffsetMs: number | null;

  /** The round-trip time of every request, handshake included. At 0, replies need no timer. */
  latencyMs: number;
  /** Adds `delayMs` to every `interval`th request. */
  delayedReplies: { interval: number; delayMs: number } | null;
  /** Accepts connections, but sends neither replies nor notifications. */
  isSilent: boolean;
  /** Records commands, but neither executes nor answers them. */
  ignoresCommands: boolean;
  /** When false, commands are acknowledged and have no effect. */
  executesCommands: boolean;
  /** Requests about these object types get no reply. */
  ignoredObjectTypes: ObjectType[];
  refusedObjectTypes: ObjectType[];
  refusedRequestTypes: ControllerRequest["type"][];

  // The remaining options select among behaviors on which real hardware is undocumented.
  streamWrites: "perPacket" | "perByte" | "coalesced";
  /** Sends the status of area 1 between every request and its reply, once notifications are enabled. */
  interleavesNotifications: boolean;
  notificationFormat: "extended" | "basic" | "none";
  notificationOrder: "afterReply" | "beforeReply";
  /** "hardware" has the undocumented trailing bytes, and 0xFF after the terminator of a name. */
  recordLayout: "hardware" | "vendor";
  /** Limits a status range further than the size of a message does. */
  maximumStatusRangeSize: number;
  oversizedRange: "refuse" | "truncate";
  setsExitDelayModeBit: boolean;
  armingWhenNotReady: "refuse" | "acknowledgeOnly" | "bypass";
  ignoresSetpointsOnHold: boolean;
  /** Whether an audio metadata request names the previous position or the requested one. */
  audioMetadataPosition: "previous" | "requested";
  sessionLimit: number;
  /** What ends a session after 5 idle minutes. */
  idleSession: "terminate" | "close" | "stopReplying";
  malformedMessage: "refuse" | "ignore";
}

export const DEFAULT_OPTIONS: InstallationOptions = {
  keyHex: DEFAULT_KEY_HEX,
  model: "OmniPro II",
  firmwareVersion: "4.0b",
  clockOffsetMs: 0,
  latencyMs: 0,
  delayedReplies: null,
  isSilent: false,
  ignoresCommands: false,
  executesCommands: true,
  ignoredObjectTypes: [],
  refusedObjectTypes: [],
  refusedRequestTypes: [],
  streamWrites: "perPacket",
  interleavesNotifications: false,
  notificationFormat: "extended",
  notificationOrder: "afterReply",
  recordLayout: "hardware",
  maximumStatusRangeSize: Infinity,
  oversizedRange: "refuse",
  setsExitDelayModeBit: false,
  armingWhenNotReady: "refuse",
  ignoresSetpointsOnHold: false,
  audioMetadataPosition: "previous",
  sessionLimit: 8,
  idleSession: "terminate",
  malformedMessage: "refuse",
};

/** `revision` is 0 for none, 1 for "a", 2 for "b" and so on. */
export function parseFirmwareVersion(version: string): { major: number; minor: number; revision: number } {
  const match = /^(\d+)\.(\d+)([a-z]?)$/.exec(version);
  if (match === null) throw new RangeError(`firmwareVersion=${version}; expected a form such as 3.4 or 4.0b`);
  const revision = match[3] ? match[3].charCodeAt(0) - "a".charCodeAt(0) + 1 : 0;
  return { major: Number(match[1]), minor: Number(match[2]), revision };
}
