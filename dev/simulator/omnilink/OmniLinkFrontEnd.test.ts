import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { createNobleCipher } from "@/dev/bridge/nobleCipher";
import vectors from "@/lib/omnilink/fixtures/vectors.json";
import { decodeMessage, encodeMessage } from "@/lib/omnilink/message";
import { encodePacket } from "@/lib/omnilink/packet";
import { Installation, SMALL_FIXTURE } from "..";
import { decodeRequest } from "./decodeRequest";
import { encodeNotification, encodeReply } from "./encodeMessages";
import { OmniLinkFrontEnd } from "./OmniLinkFrontEnd";
import { decodeHumidity, decodeTemperature, encodeHumidity, encodeTemperature } from "./wireValues";

const PACKET_VECTORS = [...vectors.handshake, ...vectors.session_termination, ...vectors.messages];
const BASIC = 0x22;
const EXTENDED = 0x3a;
const NOW = new Date(2026, 8, 8, 20, 52, 41).getTime();

const findVector = (name) => PACKET_VECTORS.find((vector) => vector.name === name);
const getPacket = (name) => findVector(name).packet;
const getCapture = (name) => vectors.hardware_captures.find((capture) => capture.name === name).message;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe("packets", () => {
  function connect(options = {}) {
    const installation = new Installation(SMALL_FIXTURE, { keyHex: vectors.session.private_key, ...options });
    const packets = [];
    const transport = { writePacket: (bytes) => packets.push(bytesToHex(bytes)), close: jest.fn() };
    const frontEnd = new OmniLinkFrontEnd(installation, transport, hexToBytes(vectors.session.session_id));
    async function send(packetHex) {
      frontEnd.receive(hexToBytes(packetHex));
      await jest.advanceTimersByTimeAsync(0);
      return packets.splice(0);
    }
    return { installation, packets, send };
  }

  async function logIn(options = {}) {
    const connection = connect(options);
    for (const name of ["request_new_session", "request_secure_connection", "request_system_information"]) {
      await connection.send(getPacket(name));
    }
    return connection;
  }

  function encryptRequest(frame) {
    const cipher = createNobleCipher(hexToBytes(vectors.session.session_key));
    return bytesToHex(encodePacket({ sequenceNumber: 9, type: 32, payload: frame }, cipher));
  }

  test("completes the handshake", async () => {
    const { send } = connect();

    expect(await send(getPacket("request_new_session"))).toEqual([getPacket("acknowledge_new_session")]);
    expect(await send(getPacket("request_secure_connection"))).toEqual([
      getPacket("acknowledge_secure_connection"),
    ]);
  });

  test("terminates the session for a wrong key", async () => {
    const { send } = connect();
    await send(getPacket("request_new_session"));

    const replies = await send(getPacket("request_secure_connection_with_wrong_key"));

    expect(replies).toEqual([getPacket("session_terminated_after_wrong_key")]);
  });

  test("starts no session beyond the limit", async () => {
    const { send } = connect({ sessionLimit: 0 });

    expect(await send(getPacket("request_new_session"))).toEqual([getPacket("cannot_start_new_session")]);
  });

  test("confirms the client's termination and frees the session", async () => {
    const { send, installation } = await logIn();

    expect(await send(getPacket("client_session_terminated"))).toEqual([
      getPacket("controller_session_terminated"),
    ]);
    expect(installation.openSessionCount).toBe(0);
  });

  test.each(["extended", "basic"])(
    "sends a zone notification in the %s format",
    async (notificationFormat) => {
      const { send, installation, packets } = await logIn({ notificationFormat });
      expect(await send(getPacket("enable_notifications"))).toEqual([getPacket("acknowledge")]);

      installation.openZone(3);

      expect(packets).toEqual([getPacket(`zone_notification_${notificationFormat}`)]);
    },
  );

  test("drops a second request before the first reply, and records a violation", async () => {
    const { send, installation } = await logIn();

    const replies = await send(getPacket("enable_notifications") + getPacket("request_area_extended_status"));

    expect(replies).toEqual([getPacket("acknowledge")]);
    expect(installation.violations).toEqual([expect.stringContaining("before the previous reply")]);
  });

  test.each([
    ["an incorrect CRC", hexToBytes("210116805f")],
    ["the message that erases all names", hexToBytes("21010b4057")],
    ["a command for all doors", encodeMessage({ type: 0x14, data: Uint8Array.of(106, 0, 0, 0) })],
  ])("refuses %s", async (_, frame) => {
    const { send } = await logIn();

    expect(await send(encryptRequest(frame))).toEqual([getPacket("negative_acknowledge")]);
  });

  test("can ignore a malformed message", async () => {
    const { send } = await logIn({ malformedMessage: "ignore" });

    expect(await send(encryptRequest(hexToBytes("210116805f")))).toEqual([]);
  });
});

describe("requests", () => {
  test.each([
    ["set_unit_level", { command: { type: "setUnitLevel", number: 258, value: 40 } }],
    ["arm_area_away", { command: { type: "setAreaMode", number: 1, value: "away", codeNumber: 5 } }],
    ["lock_door", { command: { type: "setLocked", number: 2, value: true } }],
    ["unlock_door", { command: { type: "setLocked", number: 2, value: false } }],
    ["set_cool_setpoint_74_fahrenheit", { command: { type: "setCoolSetpoint", number: 1, value: 23.5 } }],
    ["request_code_validation", { type: "validateUserCode", areaNumber: 1, userCode: "1234" }],
    ["read_newest_event", { type: "eventLogPage", eventNumber: 0, direction: -1 }],
    ["request_area_extended_status", { objectType: "area", firstNumber: 1, lastNumber: 2, recordLimit: 42 }],
    [
      "request_next_named_unit_properties",
      { objectType: "unit", number: 0, direction: 1, nameFilter: "named" },
    ],
  ])("decodes %s", (name, expectedRequest) => {
    const message = decodeMessage(hexToBytes(findVector(name).plaintext));

    expect(decodeRequest(new Installation(SMALL_FIXTURE).state, message)).toMatchObject(expectedRequest);
  });
});

describe("replies", () => {
  function encodeFrame(objects, reply, { requestType = EXTENDED, ...options } = {}) {
    const { state } = new Installation({ ...SMALL_FIXTURE, objects }, options);
    return bytesToHex(encodeMessage(encodeReply(state, reply, requestType)));
  }

  function encodeStatus(objectType, objects, options = {}) {
    const numbers = objects.map(({ number }) => number);
    return encodeFrame({ [objectType]: objects }, { type: "status", objectType, numbers }, options);
  }

  function encodeProperties(objectType, object, options = {}) {
    const objects = { area: [{ number: 1, mode: "night" }], [objectType]: [object] };
    return encodeFrame(objects, { type: "properties", objectType, number: object.number }, options);
  }

  const EVENT_RECORD = {
    number: 4660,
    time: { month: 12, day: 31, hour: 23, minute: 59 },
    details: { kind: "accessGranted", accessPointNumber: 2, actor: { kind: "user", userNumber: 5 } },
  };
  const VENDOR = { recordLayout: "vendor" };

  test.each(
    Object.entries({
      area_extended_status: () =>
        encodeStatus("area", [
          { number: 1, mode: "away", exitDelayEndsAt: NOW + 45_000 },
          { number: 2, mode: "night", alarms: ["burglary"] },
        ]),
      unit_properties: () =>
        encodeProperties(
          "unit",
          { number: 258, name: "Porch Light", kind: "dimmer", state: 140, timerEndsAt: NOW + 90_000 },
          VENDOR,
        ),
      unit_status_exactly_one_block: () =>
        encodeStatus(
          "unit",
          [
            { number: 1, state: 1 },
            { number: 2, state: 100 },
          ],
          { requestType: BASIC },
        ),
      unit_extended_status_record_length_7: () =>
        encodeStatus("unit", [
          { number: 1, state: 1 },
          { number: 2, state: 140 },
        ]),
      lock_extended_status_one_byte_over_one_block: () =>
        encodeStatus("accessPoint", [
          { number: 1 },
          { number: 2, locked: false, timerEndsAt: NOW + 300_000 },
        ]),
      thermostat_notification_two_blocks: () =>
        encodeStatus("thermostat", [
          { number: 2, isResponding: false, heatSetpoint: 16.5, coolSetpoint: 28 },
        ]),
      code_validation: () => encodeFrame({}, { type: "codeValidation", codeNumber: 5 }),
      event_record_exactly_one_block: () => encodeFrame({}, { type: "eventRecord", record: EVENT_RECORD }),
      end_of_data: () => encodeFrame({}, { type: "endOfData" }),
    }),
  )("encodes the vector %s", (name, encode) => {
    expect(encode()).toBe(findVector(name).plaintext);
  });

  test.each(
    Object.entries({
      system_information: () => encodeFrame({}, { type: "systemInformation" }),
      system_formats: () => encodeFrame({}, { type: "formats" }),
      area_properties_unnamed: () => encodeProperties("area", { number: 1, mode: "night", isEnabled: true }),
      zone_properties_armed: () =>
        encodeProperties("zone", { number: 6, name: "FRONT DOOR", category: "entry" }, VENDOR),
      thermostat_extended_status: () =>
        encodeStatus("thermostat", [
          {
            number: 3,
            hasUndefinedStatusBit: true,
            currentTemp: 23.5,
            heatSetpoint: 20.5,
            coolSetpoint: 24,
            mode: "cool",
            humidifySetpoint: 25,
            dehumidifySetpoint: 55,
            outdoorTemp: 24,
          },
        ]),
      unit_extended_status_record_length_7: () => encodeStatus("unit", [{ number: 18, state: 1 }]),
      lock_extended_status_unlocked: () => encodeStatus("accessPoint", [{ number: 2, locked: false }]),
      lock_extended_status_locked: () => encodeStatus("accessPoint", [{ number: 2, locked: true }]),
    }),
  )("encodes the hardware capture %s", (name, encode) => {
    expect(encode()).toBe(getCapture(name));
  });

  // The bytes after a name's terminator are arbitrary, so the comparison omits them and the CRC.
  test.each([
    ["unit_properties_room", "unit", { number: 33, name: "Theater", kind: "room" }],
    [
      "thermostat_properties_communicating",
      "thermostat",
      {
        number: 2,
        name: "Master Bath",
        type: "heatOnly",
        mode: "heat",
        currentTemp: 23,
        heatSetpoint: 23,
        coolSetpoint: 34.5,
      },
    ],
  ])("encodes the hardware capture %s apart from its name padding", (name, objectType, object) => {
    const nameHex = `${Buffer.from(object.name).toString("hex")}00`;
    const paddedName = new RegExp(`${nameHex}.{${26 - nameHex.length}}`);
    const removePadding = (frameHex) => frameHex.replace(paddedName, nameHex).slice(0, -4);

    expect(removePadding(encodeProperties(objectType, object))).toBe(removePadding(getCapture(name)));
  });

  test("encodes the event codes of a scene and a power outage", () => {
    const { state } = new Installation(SMALL_FIXTURE);
    const notifications = [
      { type: "sceneRun", number: 7 },
      { type: "troubleChanged", trouble: "acPower", isActive: true },
    ];

    const eventCodes = notifications.flatMap((notification) => [
      ...encodeNotification(state, notification).data,
    ]);

    expect(eventCodes).toEqual([
      ...decodeMessage(hexToBytes(findVector("other_event_notification").plaintext)).data,
    ]);
  });
});

test("converts every temperature of the vendor's table", () => {
  const table = vectors.temperature_table;

  expect(table.map(({ raw }) => decodeTemperature(raw))).toEqual(table.map(({ celsius }) => celsius));
  expect(table.map(({ celsius }) => encodeTemperature(celsius))).toEqual(table.map(({ raw }) => raw));
});

test("converts every humidity", () => {
  const table = vectors.fahrenheit_or_humidity_to_raw;

  expect(table.map(({ raw }) => decodeHumidity(raw))).toEqual(table.map(({ value }) => value));
  expect(table.map(({ value }) => encodeHumidity(value))).toEqual(table.map(({ raw }) => raw));
});
