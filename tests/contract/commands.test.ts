import { USER_CODES } from "@/dev/simulator";
import { connectHarness, LINKS, NEVER_ABORTED } from "./linkHarness";

const ARM_AWAY = { type: "setAreaMode", number: 1, value: "away", codeNumber: 1 };

describe.each(LINKS)("%s", (_, serve) => {
  test.each([
    [{ type: "setUnitPower", value: false }, "unit", { isOn: false }],
    [{ type: "setUnitPower", value: true, durationSeconds: 90 }, "unit", { isOn: true }],
    [{ type: "setUnitPower", value: true, durationSeconds: 1800 }, "unit", { isOn: true }],
    [{ type: "setUnitPower", value: true, durationSeconds: 64_800 }, "unit", { isOn: true }],
    [{ type: "setUnitLevel", value: 40 }, "unit", { level: 40 }],
    [{ type: "runScene", value: null }, "unit", { isOn: false }],
    [{ type: "setLocked", value: false }, "accessPoint", { locked: false, remainingSeconds: 0 }],
    [{ type: "setHeatSetpoint", value: 19.5 }, "thermostat", { heatSetpoint: 19.5 }],
    [{ type: "setCoolSetpoint", value: 26 }, "thermostat", { coolSetpoint: 26 }],
    [{ type: "setHumidifySetpoint", value: 45 }, "thermostat", { activities: ["heating", "humidifying"] }],
    [{ type: "setDehumidifySetpoint", value: 73 }, "thermostat", { dehumidifySetpoint: 73 }],
    [{ type: "setThermostatMode", value: "off" }, "thermostat", { mode: "off", activities: [] }],
    [{ type: "setFanMode", value: "on" }, "thermostat", { fan: "on" }],
    [{ type: "setHold", value: true }, "thermostat", { hold: "on" }],
    [{ type: "setAudioPower", value: false }, "audioZone", { on: false }],
    [{ type: "setAudioMute", value: true }, "audioZone", { mute: true }],
    [{ type: "setAudioVolume", value: 62 }, "audioZone", { volume: 62 }],
    [{ type: "setAudioSource", value: 2 }, "audioZone", { source: 2 }],
    [{ type: "setZoneBypass", value: true, codeNumber: 2 }, "zone", { status: "bypassed" }],
    [{ type: "setAreaMode", value: "night", codeNumber: 2 }, "area", { armState: "arming", mode: "night" }],
  ])("delivers %j and notifies its result", async (fields, objectType, expectedStatus) => {
    const { installation, sendCommand, flushNotifications, getLastStatus } = await connectHarness(serve);
    const command = { ...fields, number: 1 };

    await sendCommand(command);
    await flushNotifications();

    expect(installation.commands).toEqual([command]);
    expect(getLastStatus(objectType, 1)).toMatchObject(expectedStatus);
  });

  test("sets a house mode on a Lumina", async () => {
    const { sendCommand, readStatus } = await connectHarness(serve, { model: "Lumina" });

    await sendCommand({ ...ARM_AWAY, value: "party" });

    expect(await readStatus("area", 1)).toMatchObject({ armState: "houseMode", mode: "party" });
  });

  test.each([
    [USER_CODES.owner, 1, 1],
    [USER_CODES.leadingZero, 1, 2],
    [USER_CODES.areaOneOnly, 1, 3],
    [USER_CODES.areaOneOnly, 2, null],
    [USER_CODES.duress, 1, 251],
    [USER_CODES.invalid, 1, null],
  ])("validates code %s in area %d as code number %s", async (userCode, areaNumber, codeNumber) => {
    const { link } = await connectHarness(serve);

    expect(await link.validateUserCode(areaNumber, userCode, NEVER_ABORTED)).toBe(codeNumber);
  });

  test("does not report the duress alarm", async () => {
    const { installation, sendCommand, readStatus } = await connectHarness(serve);

    await sendCommand({ ...ARM_AWAY, value: "off", codeNumber: 251 });

    expect(installation.getObject("area", 1).alarms).toEqual(["duress"]);
    expect(await readStatus("area", 1)).toMatchObject({ armState: "off", alarms: [] });
  });

  test("rejects when arming with a zone that is not ready is refused", async () => {
    const { installation, sendCommand } = await connectHarness(serve);
    installation.openZone(3);

    await expect(sendCommand(ARM_AWAY)).rejects.toMatchObject({ code: "requestRefused" });
  });

  test.each([
    ["acknowledgeOnly", "off", "notReady"],
    ["bypass", "arming", "bypassed"],
  ])("reports the true state when armingWhenNotReady=%s", async (armingWhenNotReady, armState, status) => {
    const { installation, sendCommand, readStatus } = await connectHarness(serve, { armingWhenNotReady });
    installation.openZone(3);

    await sendCommand(ARM_AWAY);

    expect([await readStatus("area", 1), await readStatus("zone", 3)]).toMatchObject([
      { armState },
      { status },
    ]);
  });

  test("reports the old setpoint when the hold makes the thermostat ignore the new one", async () => {
    const { sendCommand, readStatus } = await connectHarness(serve, { ignoresSetpointsOnHold: true });
    await sendCommand({ type: "setHold", number: 1, value: true });

    await sendCommand({ type: "setHeatSetpoint", number: 1, value: 18 });

    expect(await readStatus("thermostat", 1)).toMatchObject({ heatSetpoint: 21 });
  });
});
