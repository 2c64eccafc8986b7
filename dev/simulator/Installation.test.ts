import { Installation, MAXIMUM_FIXTURE, MEDIUM_FIXTURE, SMALL_FIXTURE } from ".";
import { connectJsonClient } from "./json/jsonFrontEnd";
import { DEFAULT_KEY_HEX } from "./options";

const DISARM = { type: "setAreaMode", number: 1, value: "off", codeNumber: 1 };
let installation;

beforeEach(() => {
  jest.useFakeTimers();
  installation = new Installation(SMALL_FIXTURE);
});
afterEach(() => jest.useRealTimers());

/** Returns the JSON messages that the client receives after its login. */
async function connectClient() {
  const messages = [];
  const socket = connectJsonClient(installation, {
    send: (text) => messages.push(JSON.parse(text)),
    close() {},
  });
  async function send(request) {
    socket.send(JSON.stringify(request));
    await jest.advanceTimersByTimeAsync(0);
  }
  await send({ type: "openSession" });
  await send({ type: "login", keyHex: DEFAULT_KEY_HEX });
  await send({ type: "enableNotifications", isEnabled: true });
  messages.length = 0;
  return { messages, send };
}

test("sends a statusChanged message, and only when a value changes", async () => {
  const { messages } = await connectClient();

  installation.openZone(3);
  installation.openZone(3);

  expect(messages).toMatchObject([{ type: "statusChanged", object: "zone", number: 3, status: "notReady" }]);
});

test.each([
  ["afterReply", ["acknowledged", "statusChanged"]],
  ["beforeReply", ["statusChanged", "acknowledged"]],
])("orders a command's messages for notificationOrder=%s", async (notificationOrder, expectedTypes) => {
  installation.configure({ notificationOrder });
  const { messages, send } = await connectClient();

  await send({ type: "command", command: { type: "setUnitLevel", number: 1, value: 40 } });

  expect(messages.map(({ type }) => type)).toEqual(expectedTypes);
});

test("an entry delay that expires trips the burglary alarm", () => {
  installation.startEntryDelay(1);

  jest.advanceTimersByTime(30_000);

  expect(installation.getObject("area", 1)).toMatchObject({ alarms: ["burglary"], entryDelayEndsAt: null });
});

test("disarming cancels the entry delay", () => {
  installation.startEntryDelay(1);

  installation.executeCommand(DISARM);
  jest.advanceTimersByTime(30_000);

  expect(installation.getObject("area", 1).alarms).toEqual([]);
});

test("the log records an alarm and its reset", () => {
  installation.tripAlarm(1, "water", 6);
  installation.executeCommand(DISARM);

  const kinds = installation.state.events.slice(-4).map(({ details }) => details.kind);
  expect(kinds).toEqual(["zoneTripped", "alarmActivated", "areaModeSet", "alarmReset"]);
});

test("a bypassed zone does not prevent arming", () => {
  installation.openZone(3);
  installation.executeCommand({ type: "setZoneBypass", number: 3, value: true, codeNumber: 1 });

  installation.executeCommand({ ...DISARM, value: "away" });

  expect(installation.getObject("area", 1).mode).toBe("away");
});

test("a timed unit switches off when its time ends", () => {
  installation.executeCommand({ type: "setUnitPower", number: 7, value: true, durationSeconds: 60 });

  jest.advanceTimersByTime(60_000);

  expect(installation.getObject("unit", 7)).toMatchObject({ state: 0, timerEndsAt: null });
});

test("a full log overwrites its oldest record", () => {
  const { state } = new Installation(MAXIMUM_FIXTURE);

  state.addEvent({ kind: "systemReset" });

  expect([state.events.length, state.events[0].number]).toEqual([250, 65_301]);
});

test("dispose leaves no timer running", async () => {
  await connectClient();
  installation.executeCommand({ ...DISARM, value: "away" });

  installation.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

test("the medium fixture has the size that the benchmarks assume", () => {
  const { objects, events } = MEDIUM_FIXTURE;
  const counts = Object.fromEntries(Object.entries(objects).map(([type, list]) => [type, list.length]));

  expect(counts).toMatchObject({ area: 2, zone: 48, unit: 96, thermostat: 4, scene: 12 });
  expect(counts).toMatchObject({ audioZone: 8, audioSource: 6, accessPoint: 4 });
  expect(events).toHaveLength(250);
});
