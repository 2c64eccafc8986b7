import { END_OF_DATA, exchangeRequest, getVectorFrame } from "@/tests/support/scriptedController";
import { createEventRecordQuery } from "./eventLog";
import { MessageType } from "./message";
import { createMessage } from "./query";

const actor = { kind: "user", userNumber: 5 };

function decodeRecord({ type, parameter1 = 5, parameter2 = 2, time = [1, 6, 15, 12, 30], family = "omni" }) {
  const reply = createMessage(MessageType.eventRecord, 0, 1, ...time, type, parameter1, 0, parameter2);
  return createEventRecordQuery({ direction: "newest" }, family).decodeReply(reply);
}

test("reproduces the event record vectors", async () => {
  const { requestFrame, result } = await exchangeRequest(
    (link) => link.requestEventRecord({ direction: "newest" }),
    getVectorFrame("event_record_exactly_one_block"),
  );

  expect(requestFrame).toEqual(getVectorFrame("read_newest_event"));
  expect(result).toEqual({
    number: 4660,
    time: { month: 12, day: 31, hour: 23, minute: 59 },
    details: { kind: "accessGranted", accessPointNumber: 2, actor },
  });
});

test.each([
  ["older", 0xff],
  ["newer", 1],
])("requests the %s record, which is null past the end", async (direction, directionByte) => {
  const { request, result } = await exchangeRequest(
    (link) => link.requestEventRecord({ direction, eventNumber: 258 }),
    END_OF_DATA,
  );

  expect(request).toEqual([MessageType.requestEventRecord, 1, 2, directionByte]);
  expect(result).toBeNull();
});

test.each([
  [4, { kind: "zoneBypassed", zoneNumber: 2, actor }],
  [5, { kind: "zoneRestored", zoneNumber: 2, actor }],
  [6, { kind: "allZonesRestored", areaNumber: 2, actor }],
  [47, { kind: "unknown", typeNumber: 47 }],
  [55, { kind: "unknown", typeNumber: 55 }],
  [128, { kind: "zoneTripped", zoneNumber: 2 }],
  [129, { kind: "zoneTrouble", zoneNumber: 2 }],
  [130, { kind: "remotePhoneAccess", actor }],
  [131, { kind: "remotePhoneLockout" }],
  [132, { kind: "zoneAutoBypassed", zoneNumber: 2 }],
  [133, { kind: "zoneTroubleCleared", zoneNumber: 2 }],
  [134, { kind: "pcAccessLogin", actor }],
  [135, { kind: "alarmActivated", alarmType: "freeze", areaNumber: 2 }],
  [136, { kind: "alarmReset", alarmType: "freeze", areaNumber: 2 }],
  [137, { kind: "systemReset" }],
  [138, { kind: "messageLogged", messageNumber: 2 }],
  [139, { kind: "zoneShutDown", zoneNumber: 2 }],
  [140, { kind: "accessGranted", accessPointNumber: 2, actor }],
  [141, { kind: "accessDenied", accessPointNumber: 2, actor }],
])("decodes event type %i", (type, details) => {
  expect(decodeRecord({ type }).details).toEqual(details);
});

test.each([
  ["omni", ["off", "day", "night", "away", "vacation", "dayInstant", "nightDelayed"]],
  ["lumina", [undefined, "home", "sleep", "away", "vacation", "party", "special"]],
])("decodes the modes of event types 48 to 54 on %s", (family, modes) => {
  expect([48, 49, 50, 51, 52, 53, 54].map((type) => decodeRecord({ type, family }).details.mode)).toEqual(
    modes,
  );
});

test("area 0 is every area", () => {
  expect(decodeRecord({ type: 51, parameter2: 0 }).details).toEqual({
    kind: "areaModeSet",
    mode: "away",
    areaNumber: null,
    actor,
  });
});

test.each([
  [0, "unknown"],
  [1, "burglary"],
  [2, "fire"],
  [3, "gas"],
  [4, "auxiliary"],
  [5, "freeze"],
  [6, "water"],
  [8, "temperature"],
  [9, "unknown"],
])("alarm type %i is %s", (parameter1, alarmType) => {
  expect(decodeRecord({ type: 135, parameter1 }).details.alarmType).toBe(alarmType);
});

test.each([135, 136])("event type %i does not disclose a duress alarm", (type) => {
  expect(decodeRecord({ type, parameter1: 7 }).details).toEqual({ kind: "undisclosed" });
});

test.each([
  [0, "unspecified"],
  [251, "unspecified"],
  [252, "keyswitch"],
  [253, "quickArm"],
  [254, "pcAccess"],
  [255, "program"],
])("code %i is the actor %s", (parameter1, kind) => {
  expect(decodeRecord({ type: 48, parameter1 }).details.actor).toEqual({ kind });
});

test.each([[[0, 6, 15, 12, 30]], [[1, 13, 15, 12, 30]]])("the time bytes %j are no time", (time) => {
  expect(decodeRecord({ type: 137, time }).time).toBeNull();
});
