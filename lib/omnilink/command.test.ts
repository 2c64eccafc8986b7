import { convertToCelsius } from "@/lib/domain/climate/temperature";
import {
  ACKNOWLEDGE,
  createLoggedInLink,
  exchangeRequest,
  getVectorFrame,
  NEVER_ABORTED,
} from "@/tests/support/scriptedController";
import { MessageType } from "./message";

const OMNI_PRO_II = 16;
const LUMINA = 36;

function exchangeCommand(command, model) {
  return exchangeRequest((link) => link.sendCommand(command, NEVER_ABORTED), ACKNOWLEDGE, { model });
}

async function expectRejectedUnsent(command, model) {
  const { link, controller } = await createLoggedInLink({ model });
  await expect(link.sendCommand(command, NEVER_ABORTED)).rejects.toThrow(RangeError);
  expect(controller.writes).toEqual([]);
}

test.each([
  ["set_unit_level", { type: "setUnitLevel", number: 258, value: 40 }],
  ["arm_area_away", { type: "setAreaMode", number: 1, value: "away", codeNumber: 5 }],
  ["lock_door", { type: "setLocked", number: 2, value: true }],
  ["unlock_door", { type: "setLocked", number: 2, value: false }],
  [
    "set_cool_setpoint_74_fahrenheit",
    { type: "setCoolSetpoint", number: 1, value: convertToCelsius(74, "F") },
  ],
])("reproduces %s", async (name, command) => {
  expect((await exchangeCommand(command)).requestFrame).toEqual(getVectorFrame(name));
});

test.each([
  ["setZoneBypass", true, 4, 251],
  ["setZoneBypass", false, 5, 251],
  ["setUnitPower", true, 1, 0],
  ["setUnitPower", false, 0, 0],
  ["setUnitLevel", 0, 9, 0],
  ["setUnitLevel", 100, 9, 100],
  ["runScene", null, 7, 0],
  ["setHeatSetpoint", 4, 66, 88],
  ["setCoolSetpoint", 35, 67, 150],
  ["setHumidifySetpoint", 20, 73, 67],
  ["setDehumidifySetpoint", 80, 74, 133],
  ["setThermostatMode", "off", 68, 0],
  ["setThermostatMode", "heat", 68, 1],
  ["setThermostatMode", "cool", 68, 2],
  ["setThermostatMode", "auto", 68, 3],
  ["setFanMode", "auto", 69, 0],
  ["setFanMode", "on", 69, 1],
  ["setHold", true, 70, 255],
  ["setHold", false, 70, 0],
  ["setAudioPower", false, 112, 0],
  ["setAudioPower", true, 112, 1],
  ["setAudioMute", false, 112, 2],
  ["setAudioMute", true, 112, 3],
  ["setAudioVolume", 35, 113, 35],
  ["setAudioSource", 6, 114, 6],
])("encodes %s %p as command %i with parameter %i", async (type, value, commandCode, parameter) => {
  const { request } = await exchangeCommand({ type, number: 3, value, codeNumber: 251 });

  expect(request).toEqual([MessageType.command, commandCode, parameter, 0, 3]);
});

test.each([
  [OMNI_PRO_II, "off", 48],
  [OMNI_PRO_II, "day", 49],
  [OMNI_PRO_II, "night", 50],
  [OMNI_PRO_II, "away", 51],
  [OMNI_PRO_II, "vacation", 52],
  [OMNI_PRO_II, "dayInstant", 53],
  [OMNI_PRO_II, "nightDelayed", 54],
  [LUMINA, "home", 49],
  [LUMINA, "sleep", 50],
  [LUMINA, "away", 51],
  [LUMINA, "vacation", 52],
  [LUMINA, "party", 53],
  [LUMINA, "special", 54],
])("model %i sets mode %s with command %i", async (model, value, commandCode) => {
  const { request } = await exchangeCommand({ type: "setAreaMode", number: 1, value, codeNumber: 5 }, model);

  expect(request[1]).toBe(commandCode);
});

test.each([
  [OMNI_PRO_II, "home"],
  [LUMINA, "off"],
  [LUMINA, "night"],
])("model %i rejects mode %s of the other family", (model, value) =>
  expectRejectedUnsent({ type: "setAreaMode", number: 1, value, codeNumber: 5 }, model),
);

test.each([
  [1, 1],
  [99, 99],
  [120, 102],
  [99 * 60, 199],
  [2 * 3600, 202],
  [18 * 3600, 218],
])("encodes %i seconds as %i", async (durationSeconds, parameter) => {
  const { request } = await exchangeCommand({ type: "setLocked", number: 1, value: false, durationSeconds });

  expect(request[2]).toBe(parameter);
});

test("O8: arming area 2 addresses area 2", async () => {
  const { request } = await exchangeCommand({ type: "setAreaMode", number: 2, value: "away", codeNumber: 5 });

  expect(request.slice(3)).toEqual([0, 2]);
});

describe.each([
  { type: "setAreaMode", value: "off", codeNumber: 5 },
  { type: "setLocked", value: false },
  { type: "setThermostatMode", value: "off" },
  { type: "setAudioPower", value: true },
])("O8: $type", (command) => {
  test.each([undefined, null, 0, -1, 0.5, NaN, 65536])("rejects number %p before sending", (number) =>
    expectRejectedUnsent({ ...command, number }),
  );
});

test.each([
  { type: "setUnitLevel", value: 101 },
  { type: "setUnitLevel", value: 40.5 },
  { type: "setAudioVolume", value: -1 },
  { type: "setAudioSource", value: 0 },
  { type: "setHeatSetpoint", value: 72 },
  { type: "setHeatSetpoint", value: null },
  { type: "setCoolSetpoint", value: NaN },
  { type: "setHumidifySetpoint", value: 101 },
  { type: "setFanMode", value: "unknown" },
  { type: "setAreaMode", value: "off", codeNumber: 0 },
  { type: "setZoneBypass", value: true, codeNumber: 1234 },
  { type: "setLocked", value: true, durationSeconds: 5 },
  { type: "setLocked", value: false, durationSeconds: 0 },
  { type: "setUnitPower", value: true, durationSeconds: 100 },
  { type: "setUnitPower", value: true, durationSeconds: 19 * 3600 },
])("rejects %j before sending", (command) => expectRejectedUnsent({ ...command, number: 1 }));
