import {
  createFrame,
  createLoggedInLink,
  END_OF_DATA,
  exchangeRequest,
  getCaptureFrame,
  getVectorFrame,
  NEGATIVE_ACKNOWLEDGE,
} from "@/tests/support/scriptedController";
import { MessageType } from "./message";

const { basicStatus, extendedStatus } = MessageType;

async function collectUpdates(...frames) {
  const { controller, listener } = await createLoggedInLink();
  frames.forEach(controller.notify);
  expect(listener.onDisconnect).not.toHaveBeenCalled();
  return listener.onStatus.mock.calls.map(([update]) => update);
}

describe("notifications", () => {
  test.each([
    ["zone_notification_extended", "zone", [{ number: 3, status: "notReady" }]],
    ["zone_notification_basic", "zone", [{ number: 3, status: "notReady" }]],
    [
      "thermostat_notification_two_blocks",
      "thermostat",
      [{ number: 2, isResponding: false, currentTemp: null }],
    ],
    [
      "unit_status_exactly_one_block",
      "unit",
      [
        { number: 1, isOn: true },
        { number: 2, isOn: false },
      ],
    ],
    [
      "unit_extended_status_record_length_7",
      "unit",
      [
        { number: 1, level: 100 },
        { number: 2, level: 40 },
      ],
    ],
    [
      "lock_extended_status_one_byte_over_one_block",
      "accessPoint",
      [{ locked: true }, { locked: false, remainingSeconds: 300 }],
    ],
  ])("decodes %s", async (name, objectType, statuses) => {
    expect(await collectUpdates(getVectorFrame(name))).toMatchObject([
      { objectType, statuses, isUnsolicited: true },
    ]);
  });

  test("decodes the 7-byte unit record of a real controller", async () => {
    const [update] = await collectUpdates(getCaptureFrame("unit_extended_status_record_length_7"));

    expect(update.statuses).toMatchObject([{ number: 18, isOn: true, remainingSeconds: 0 }]);
  });

  test("a real thermostat with status 4 and humidity 0 is responding, without humidity", async () => {
    const [update] = await collectUpdates(getCaptureFrame("thermostat_extended_status"));

    expect(update.statuses).toMatchObject([
      {
        number: 3,
        isResponding: true,
        currentTemp: 23.5,
        mode: "cool",
        humidity: null,
        humidifySetpoint: 25,
      },
    ]);
  });

  test("O14: lock status 1 is unlocked and status 0 is locked", async () => {
    const updates = await collectUpdates(
      getCaptureFrame("lock_extended_status_unlocked"),
      getCaptureFrame("lock_extended_status_locked"),
    );

    expect(updates).toMatchObject([
      { objectType: "accessPoint", statuses: [{ number: 2, locked: false }] },
      { objectType: "accessPoint", statuses: [{ number: 2, locked: true }] },
    ]);
  });

  test.each([
    ["a reader status", createFrame(extendedStatus, 14, 4, 0, 2, 1, 5)],
    ["an unknown object type", createFrame(basicStatus, 99, 1)],
    ["an unknown message type", getCaptureFrame("system_formats")],
    ["a status without records", createFrame(extendedStatus, 1, 4)],
  ])("ignores %s", async (_, frame) => {
    expect(await collectUpdates(frame)).toEqual([]);
  });
});

describe("requestStatus", () => {
  test("reproduces the area status vectors", async () => {
    const { requestFrame, updates } = await exchangeRequest(
      (link) => link.requestStatus("area", 1, 2),
      getVectorFrame("area_extended_status"),
    );

    expect(requestFrame).toEqual(getVectorFrame("request_area_extended_status"));
    expect(updates[0].statuses).toMatchObject([
      { number: 1, armState: "arming", mode: "away", remainingExitSeconds: 45 },
      { number: 2, armState: "alarm", mode: "night", alarms: ["burglary"] },
    ]);
  });

  test("reproduces the thermostat status vectors", async () => {
    const { requestFrame, updates } = await exchangeRequest(
      (link) => link.requestStatus("thermostat", 1, 1),
      getVectorFrame("thermostat_extended_status_sequence_65535"),
    );

    expect(requestFrame).toEqual(getVectorFrame("request_thermostat_extended_status_sequence_65535"));
    expect(updates[0].statuses).toEqual([
      {
        number: 1,
        isResponding: true,
        hasFreezeAlarm: false,
        currentTemp: 21.5,
        heatSetpoint: 20,
        coolSetpoint: 23.5,
        mode: "auto",
        fan: "cycle",
        hold: "on",
        humidity: 45,
        humidifySetpoint: 35,
        dehumidifySetpoint: 60,
        outdoorTemp: 10,
        activities: ["heating"],
      },
    ]);
  });

  test("covers as many zones as the longest reply holds", async () => {
    const { result, updates } = await exchangeRequest(
      (link) => link.requestStatus("zone", 1, 176),
      getVectorFrame("zone_extended_status_maximum_length"),
    );

    expect(result).toBe(63);
    expect(updates[0].statuses.filter(({ status }) => status !== "secure")).toMatchObject([{ number: 3 }]);
  });

  test.each([
    ["zone", 0x3a, 1, 63],
    ["unit", 0x22, 2, 50],
    ["area", 0x3a, 5, 42],
    ["thermostat", 0x3a, 6, 18],
    ["sensor", 0x3a, 8, 42],
    ["audioZone", 0x3a, 10, 42],
    ["accessPoint", 0x3a, 15, 50],
  ])(
    "requests %s with message %i, type %i and at most %i objects",
    async (objectType, messageType, typeCode, count) => {
      const { link, controller } = await createLoggedInLink();

      const refusal = link.requestStatus(objectType, 1, 511).catch(() => undefined);
      controller.reply(NEGATIVE_ACKNOWLEDGE);
      await refusal;

      expect(controller.getLastRequest()).toEqual([messageType, typeCode, 0, 1, 0, count]);
    },
  );

  test("resolves with the last number of a truncated reply", async () => {
    const { result } = await exchangeRequest(
      (link) => link.requestStatus("unit", 1, 50),
      getVectorFrame("unit_status_exactly_one_block"),
    );

    expect(result).toBe(2);
  });

  test.each([
    ["a negative acknowledgement", NEGATIVE_ACKNOWLEDGE],
    ["end of data", END_OF_DATA],
    ["a reply without records", createFrame(basicStatus, 2)],
  ])("%s is a refusal", async (_, frame) => {
    await expect(exchangeRequest((link) => link.requestStatus("unit", 5, 511), frame)).rejects.toMatchObject({
      code: "requestRefused",
    });
  });

  test.each([
    ["another object type", createFrame(extendedStatus, 11, 4, 0, 5, 0, 0)],
    ["a number below the range", createFrame(extendedStatus, 1, 4, 0, 4, 0, 0)],
    ["a number above the range", createFrame(extendedStatus, 1, 4, 0, 5, 0, 0, 0, 7, 0, 0)],
    ["a record size of 0", createFrame(extendedStatus, 1, 0, 0, 5, 0, 0)],
    ["a partial record", createFrame(extendedStatus, 1, 4, 0, 5, 0, 0, 0, 6)],
  ])("a reply with %s is a violation and reports no status", async (_, frame) => {
    const { link, controller, listener } = await createLoggedInLink();

    const request = link.requestStatus("zone", 5, 6);
    controller.reply(frame);

    await expect(request).rejects.toMatchObject({ code: "protocolViolation" });
    expect(listener.onStatus).not.toHaveBeenCalled();
  });

  test.each([
    [0, 5],
    [5, 4],
    [1, NaN],
  ])("rejects the range %p to %p", async (firstNumber, lastNumber) => {
    const { link } = await createLoggedInLink();

    await expect(link.requestStatus("zone", firstNumber, lastNumber)).rejects.toThrow(RangeError);
  });
});
