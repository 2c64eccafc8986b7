import { utf8ToBytes } from "@noble/hashes/utils.js";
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

function exchangeProperties(objectType, number, frame) {
  return exchangeRequest((link) => link.requestProperties(objectType, number), frame);
}

function createPropertiesFrame(typeCode, fields, name, nameSize) {
  return createFrame(
    MessageType.properties,
    typeCode,
    0,
    2,
    ...fields,
    ...utf8ToBytes(name.padEnd(nameSize, "\0")),
  );
}

test("reproduces the unit properties vectors", async () => {
  const { requestFrame, result, updates } = await exchangeRequest(
    (link) => link.requestNextNamedProperties("unit", 0),
    getVectorFrame("unit_properties"),
  );

  expect(requestFrame).toEqual(getVectorFrame("request_next_named_unit_properties"));
  expect(result).toEqual({ number: 258, name: "Porch Light", kind: "dimmer" });
  expect(updates).toMatchObject([
    {
      objectType: "unit",
      isUnsolicited: false,
      statuses: [{ number: 258, level: 40, remainingSeconds: 90 }],
    },
  ]);
});

test.each([
  [
    "area_properties_unnamed",
    "area",
    { number: 1, name: "", isEnabled: true, exitDelaySeconds: 60, entryDelaySeconds: 30 },
    { armState: "night", alarms: [] },
  ],
  [
    "zone_properties_armed",
    "zone",
    { number: 6, name: "FRONT DOOR", areaNumber: 1, category: "entry" },
    { status: "secure" },
  ],
  [
    "zone_properties_auxiliary_not_ready",
    "zone",
    { number: 2, name: "KITCHEN SMOKE", areaNumber: 1, category: "automation" },
    { status: "notReady" },
  ],
  ["unit_properties_room", "unit", { number: 33, name: "Theater", kind: "room" }, { isOn: false }],
  [
    "thermostat_properties_communication_failure",
    "thermostat",
    { number: 1, name: "Front Door", type: "heatOnly" },
    { isResponding: false, currentTemp: null },
  ],
])("decodes the capture %s", async (name, objectType, properties, status) => {
  const { result, updates } = await exchangeProperties(objectType, properties.number, getCaptureFrame(name));

  expect(result).toEqual(properties);
  expect(updates).toMatchObject([{ objectType, statuses: [{ number: properties.number, ...status }] }]);
});

test("O16: a byte after a unit's name field is not part of the name", async () => {
  const { result } = await exchangeProperties("unit", 34, getCaptureFrame("unit_properties_load"));

  expect(result).toEqual({ number: 34, name: "Theater Wall", kind: "dimmer" });
});

test("O16: the 255 after a thermostat's name field is not reported as humidity", async () => {
  const { result, updates } = await exchangeProperties(
    "thermostat",
    2,
    getCaptureFrame("thermostat_properties_communicating"),
  );

  expect(result.name).toBe("Master Bath");
  expect(updates[0].statuses).toStrictEqual([
    {
      number: 2,
      isResponding: true,
      hasFreezeAlarm: false,
      currentTemp: 23,
      heatSetpoint: 23,
      coolSetpoint: 34.5,
      mode: "heat",
      fan: "auto",
      hold: "off",
    },
  ]);
});

test.each([
  ["accessPoint", 14, [1, 0, 9, 0, 5], 16, { locked: false, remainingSeconds: 9 }],
  ["audioZone", 10, [1, 3, 40, 0], 13, { on: true, source: 3, volume: 40, mute: false }],
  ["sensor", 8, [0, 100, 0, 0, 84], 16, { temperature: 10, humidity: 50 }],
])("%s properties report their status", async (objectType, typeCode, fields, nameSize, status) => {
  const { result, updates } = await exchangeProperties(
    objectType,
    2,
    createPropertiesFrame(typeCode, fields, "Patio", nameSize),
  );

  expect(result).toMatchObject({ number: 2, name: "Patio" });
  expect(updates).toEqual([{ objectType, statuses: [{ number: 2, ...status }], isUnsolicited: false }]);
});

test.each([
  ["scene", 3, 13],
  ["user", 4, 13],
  ["message", 7, 16],
  ["audioSource", 9, 13],
])("%s properties have a name and no status", async (objectType, typeCode, nameSize) => {
  const name = "N".repeat(nameSize - 1);

  const { request, result, updates } = await exchangeProperties(
    objectType,
    2,
    createPropertiesFrame(typeCode, [], name, nameSize),
  );

  expect(request).toEqual([MessageType.requestProperties, typeCode, 0, 2, 0, 0, 0, 0]);
  expect(result).toEqual({ number: 2, name });
  expect(updates).toEqual([]);
});

test("end of data is null", async () => {
  expect((await exchangeProperties("zone", 1, END_OF_DATA)).result).toBeNull();
});

test("a refusal is an error, not a missing object", async () => {
  await expect(exchangeProperties("zone", 1, NEGATIVE_ACKNOWLEDGE)).rejects.toMatchObject({
    code: "requestRefused",
  });
});

test.each([
  ["another number", (link) => link.requestProperties("zone", 5), getCaptureFrame("zone_properties_armed")],
  [
    "another object type",
    (link) => link.requestProperties("unit", 6),
    getCaptureFrame("zone_properties_armed"),
  ],
  [
    "a number that does not advance",
    (link) => link.requestNextNamedProperties("zone", 6),
    getCaptureFrame("zone_properties_armed"),
  ],
  [
    "a truncated name",
    (link) => link.requestProperties("scene", 2),
    createPropertiesFrame(3, [], "Movie", 12),
  ],
])("a reply with %s is a violation", async (_, sendRequest, frame) => {
  await expect(exchangeRequest(sendRequest, frame)).rejects.toMatchObject({ code: "protocolViolation" });
});

test.each([
  [16, [8, 176, 511, 64]],
  [30, [2, 48, 128, 4]],
  [36, [1, 48, 128, 4]],
  [37, [1, 176, 511, 64]],
])("model %i has the capacities %j without a request", async (model, capacities) => {
  const { link } = await createLoggedInLink({ model });

  expect(
    await Promise.all(["area", "zone", "unit", "thermostat"].map((type) => link.getCapacity(type))),
  ).toEqual(capacities);
});

test("requests the capacity of an unknown model once", async () => {
  const { link, controller } = await createLoggedInLink({ model: 99 });

  const capacities = Promise.all([link.getCapacity("unit"), link.getCapacity("unit")]);
  controller.reply(createFrame(MessageType.capacity, 2, 1, 0));

  expect(await capacities).toEqual([256, 256]);
  expect(controller.writes).toHaveLength(1);
});
