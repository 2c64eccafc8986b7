import * as fc from "fast-check";
import { USER_CODES, type Installation } from "@/dev/simulator";
import type { ReplyFault } from "@/dev/simulator/omnilink/MemoryNetwork";
import type { DeviceCommand } from "@/lib/controller/ControllerCommand";

/** `tag` makes each command of a scenario unique, so that a repeated or misrouted one is recognized. */
export const DEVICE_COMMANDS: ((tag: number) => DeviceCommand)[] = [
  (tag) => ({ type: "setUnitLevel", number: 1 + (tag % 2), value: tag }),
  (tag) => ({ type: "setUnitPower", number: 6, value: tag % 2 === 0, durationSeconds: tag }),
  (tag) => ({ type: "setAudioVolume", number: 1, value: tag }),
  (tag) => ({ type: "setLocked", number: 1, value: false, durationSeconds: tag }),
  (tag) => ({ type: "setHumidifySetpoint", number: 1, value: tag }),
];

export const PROPERTY_CHANGES: ((installation: Installation, tag: number) => void)[] = [
  (installation) => installation.openZone(3),
  (installation) => installation.closeZone(3),
  (installation, tag) => installation.updateObject("unit", 3, { state: 100 + tag }),
  (installation, tag) => installation.updateObject("thermostat", 2, { currentTemp: tag / 2 }),
  (installation) => installation.tripAlarm(1, "water", 6),
  (installation) => installation.presentCard(2, 1),
  (installation, tag) => installation.setTrouble("acPower", tag % 2 === 0),
];

export const CONTROLLER_FAULTS: ((installation: Installation) => void)[] = [
  (installation) => installation.dropSessions({ isAnnounced: true }),
  (installation) => installation.configure({ isSilent: true }),
  (installation) => installation.configure({ isSilent: false }),
  (installation) => installation.configure({ notificationFormat: "none" }),
  (installation) => installation.configure({ notificationFormat: "basic", notificationOrder: "beforeReply" }),
  (installation) => installation.configure({ streamWrites: "coalesced", interleavesNotifications: true }),
  (installation) => installation.configure({ executesCommands: false }),
  (installation) => installation.configure({ refusedRequestTypes: ["requestStatus"] }),
  (installation) =>
    installation.configure({ refusedRequestTypes: ["requestNotReadyZones", "enableNotifications"] }),
  (installation) => installation.configure({ refusedObjectTypes: ["area", "accessPoint"] }),
  (installation) => installation.configure({ refusedObjectTypes: ["zone", "thermostat"] }),
  (installation) => installation.configure({ refusedObjectTypes: [], refusedRequestTypes: [] }),
  (installation) => installation.configure({ maximumStatusRangeSize: 3 }),
];

function createIndexArbitrary(items: unknown[]) {
  return fc.nat({ max: items.length - 1 });
}

const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant("command" as const),
      index: createIndexArbitrary(DEVICE_COMMANDS),
      isDebounced: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant("setAreaMode" as const),
      mode: fc.constantFrom("off" as const, "away" as const, "night" as const),
      userCode: fc.constantFrom(
        USER_CODES.owner,
        USER_CODES.leadingZero,
        USER_CODES.duress,
        USER_CODES.invalid,
      ),
      bypassZoneNumbers: fc.subarray([3, 6]),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant("propertyChange" as const),
      index: createIndexArbitrary(PROPERTY_CHANGES),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant("controllerFault" as const),
      index: createIndexArbitrary(CONTROLLER_FAULTS),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant("replyFault" as const),
      fault: fc.constantFrom<ReplyFault>(
        "lose",
        "duplicate",
        "corrupt",
        { delayMs: 3_000 },
        { delayMs: 6_000 },
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom(
        "reset" as const,
        "background" as const,
        "foreground" as const,
        "switchProperty" as const,
      ),
    }),
  },
);

export const stepsArbitrary = fc.array(
  fc.record({
    action: actionArbitrary,
    waitMs: fc.constantFrom(0, 1, 40, 80, 200, 700, 3_000, 6_000, 16_000),
  }),
  { minLength: 1, maxLength: 40, size: "max" },
);

export type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
