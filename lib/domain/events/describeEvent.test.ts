import { describeEvent, listNamedObjects, type EventType } from "./describeEvent";
import type { EventActor, EventDetails } from "./eventRecord";

const NAME_BY_TYPE = {
  area: "House",
  zone: "Hall",
  accessPoint: "Side Gate",
  user: "Dana",
  message: "Filter due",
};
const NAMES = {
  isLumina: false,
  getName: (objectType: string) => NAME_BY_TYPE[objectType as keyof typeof NAME_BY_TYPE],
};
const actor: EventActor = { kind: "user", userNumber: 1 };

// The key type makes a new kind fail to compile until it has a row.
const CASE_BY_KIND: Record<EventDetails["kind"], [fields: object, type: EventType, text: string]> = {
  areaModeSet: [{ mode: "away", areaNumber: 1, actor }, "arm", "House armed Away by Dana"],
  zoneBypassed: [{ zoneNumber: 3, actor }, "security", "Hall bypassed by Dana"],
  zoneRestored: [{ zoneNumber: 3, actor }, "security", "Hall restored by Dana"],
  allZonesRestored: [{ areaNumber: 1, actor }, "security", "All zones in House restored by Dana"],
  zoneTripped: [{ zoneNumber: 3 }, "security", "Hall tripped"],
  zoneTrouble: [{ zoneNumber: 3 }, "security", "Hall reported trouble"],
  zoneTroubleCleared: [{ zoneNumber: 3 }, "security", "Hall trouble cleared"],
  zoneAutoBypassed: [{ zoneNumber: 3 }, "security", "Hall bypassed automatically"],
  zoneShutDown: [{ zoneNumber: 3 }, "security", "Hall shut down after repeated alarms"],
  alarmActivated: [{ alarmType: "fire", areaNumber: 1 }, "security", "Fire alarm in House"],
  alarmReset: [{ alarmType: "water", areaNumber: 1 }, "security", "Water alarm reset in House"],
  accessGranted: [{ accessPointNumber: 2, actor }, "access", "Access granted to Dana at Side Gate"],
  accessDenied: [{ accessPointNumber: 2, actor }, "access", "Access denied to Dana at Side Gate"],
  remotePhoneAccess: [{ actor }, "other", "Phone sign-in by Dana"],
  remotePhoneLockout: [{}, "security", "Phone access locked after wrong codes"],
  pcAccessLogin: [{ actor }, "other", "PC Access sign-in by Dana"],
  messageLogged: [{ messageNumber: 4 }, "other", "Message: Filter due"],
  systemReset: [{}, "other", "Controller restarted"],
  undisclosed: [{}, "other", "System event"],
  unknown: [{ typeNumber: 200 }, "other", "Event type 200"],
};

test.each(Object.entries(CASE_BY_KIND))("words a record of kind %s", (kind, [fields, type, text]) => {
  expect(describeEvent({ kind, ...fields } as EventDetails, NAMES)).toMatchObject({ type, text });
});

test.each<[EventDetails, string]>([
  [{ kind: "areaModeSet", mode: "off", areaNumber: 1, actor }, "House disarmed"],
  [{ kind: "areaModeSet", mode: "nightDelayed", areaNumber: null, actor }, "All areas armed Night delayed"],
  [{ kind: "allZonesRestored", areaNumber: null, actor }, "All zones restored"],
  [{ kind: "alarmActivated", alarmType: "unknown", areaNumber: 1 }, "Alarm"],
])("gives %j the title %j", (details, title) => {
  expect(describeEvent(details, NAMES).title).toBe(title);
});

test.each([
  ["keyswitch", "Key switch"],
  ["quickArm", "Quick arm"],
  ["pcAccess", "PC Access"],
  ["program", "Automation"],
  ["unspecified", "User code"],
] as const)("names the actor %s", (kind, subtitle) => {
  const details: EventDetails = { kind: "areaModeSet", mode: "day", areaNumber: 1, actor: { kind } };

  expect(describeEvent(details, NAMES).subtitle).toBe(subtitle);
});

test("never says that a Lumina controller was armed", () => {
  const details: EventDetails = { kind: "areaModeSet", mode: "away", areaNumber: 1, actor };

  expect(describeEvent(details, { ...NAMES, isLumina: true }).title).toBe("House set to Away");
});

test("lists the objects whose names a record needs", () => {
  expect(listNamedObjects({ kind: "accessDenied", accessPointNumber: 2, actor })).toEqual([
    { objectType: "accessPoint", number: 2 },
    { objectType: "user", number: 1 },
  ]);
});
