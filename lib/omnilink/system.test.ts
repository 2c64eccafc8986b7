import {
  ACKNOWLEDGE,
  createFrame,
  createLoggedInLink,
  exchangeRequest,
  getCaptureFrame,
  getVectorFrame,
} from "@/tests/support/scriptedController";
import { MessageType } from "./message";

test("reproduces the vector that enables notifications", async () => {
  const { requestFrame } = await exchangeRequest((link) => link.enableNotifications(), ACKNOWLEDGE);

  expect(requestFrame).toEqual(getVectorFrame("enable_notifications"));
});

test("decodes the clock of a real controller", async () => {
  const { result } = await exchangeRequest((link) => link.requestClock(), getCaptureFrame("system_status"));

  expect(result).toEqual({ year: 2026, month: 9, day: 8, hour: 20, minute: 52, second: 41 });
});

test.each([
  ["was never set", [0, 26, 9, 8, 2, 20, 52]],
  ["has month 0", [1, 26, 0, 8, 2, 20, 52]],
])("a clock that %s is null", async (_, data) => {
  const { result } = await exchangeRequest(
    (link) => link.requestClock(),
    createFrame(MessageType.systemStatus, ...data),
  );

  expect(result).toBeNull();
});

test.each([
  [[], []],
  [
    [1, 2, 3, 4, 5, 6],
    ["freeze", "batteryLow", "acPower", "phoneLine", "communicator", "fuse"],
  ],
  [
    [7, 1, 8, 2, 99],
    ["freeze", "batteryLow", "unknown"],
  ],
])("troubles %j are %j", async (codes, troubles) => {
  const { result } = await exchangeRequest(
    (link) => link.requestTroubles(),
    createFrame(MessageType.troubles, ...codes),
  );

  expect(result).toEqual(troubles);
});

test("zone 1 is the most significant bit of the ready status", async () => {
  const { result } = await exchangeRequest(
    (link) => link.requestNotReadyZoneNumbers(),
    createFrame(MessageType.zoneReadyStatus, 0b1000_0001, 0, 0b0100_0000),
  );

  expect(result).toEqual([1, 8, 18]);
});

test.each([
  ["a button and an AC power failure", 1, getVectorFrame("other_event_notification")],
  ["two troubles", 1, createFrame(MessageType.otherEvents, 3, 5, 3, 7)],
  ["a button and a ringing phone", 0, createFrame(MessageType.otherEvents, 0, 7, 3, 1)],
])("a notification of %s reports %i trouble changes", async (_, expectedCallCount, frame) => {
  const { controller, listener } = await createLoggedInLink();

  controller.notify(frame);

  expect(listener.onTroublesChanged).toHaveBeenCalledTimes(expectedCallCount);
});
