import type { DeviceCommand } from "@/lib/controller/ControllerCommand";
import {
  advanceTime,
  advanceUntilSettled,
  createLoadedSession,
  ROUND_TRIP_MS,
} from "@/tests/support/createSession";
import { sendBatch } from "./sendBatch";

const DIM_KITCHEN: DeviceCommand = { type: "setUnitLevel", number: 1, value: 40 };
const UNLOCK_DOOR: DeviceCommand = { type: "setLocked", number: 1, value: false };

function createHeatCommand(value: number): DeviceCommand {
  return { type: "setHeatSetpoint", number: 1, value };
}

test("a command is pending, and the stored state unchanged, until the controller answers", async () => {
  const { session, getState, getEntity } = await createLoadedSession();

  void session.sendCommand(DIM_KITCHEN);
  await advanceTime(ROUND_TRIP_MS - 1);

  expect(Object.values(getState().pendingCommands)).toEqual([DIM_KITCHEN]);
  expect(getEntity("unit", 1)?.level).toBe(80);
});

test("an acknowledgement confirms a light in one round trip", async () => {
  const { session, getState, getEntity } = await createLoadedSession({ notificationFormat: "none" });

  void session.sendCommand(DIM_KITCHEN);
  await advanceTime(ROUND_TRIP_MS);

  expect([getEntity("unit", 1)?.level, getState().pendingCommands]).toEqual([40, {}]);
});

test("an acknowledged light command that had no effect is corrected by a status read", async () => {
  const { session, getEntity } = await createLoadedSession({ executesCommands: false });

  void session.sendCommand(DIM_KITCHEN);
  await advanceTime(1_500);

  expect(getEntity("unit", 1)?.level).toBe(80);
});

test("a command without an acknowledgement times out after 5 seconds", async () => {
  const { session } = await createLoadedSession({ ignoresCommands: true });
  const startedAt = Date.now();

  const outcome = await advanceUntilSettled(session.sendCommand(DIM_KITCHEN));

  expect([outcome, Date.now() - startedAt]).toEqual(["timeout", 5_000]);
});

test("a command that is still unwritten after 5 seconds is never sent", async () => {
  const { session, installation } = await createLoadedSession();
  installation.configure({ latencyMs: 6_000 });

  void session.sendCommand(DIM_KITCHEN);
  void session.sendCommand(UNLOCK_DOOR);
  await advanceTime(60_000);

  expect(installation.commands).toEqual([DIM_KITCHEN]);
});

test("O18: a late acknowledgement times out, is not resent, and the state converges", async () => {
  const { session, installation, getEntity } = await createLoadedSession({ notificationFormat: "none" });
  installation.configure({ delayedReplies: { interval: 1, delayMs: 6_000 } });
  const outcome = session.sendCommand(DIM_KITCHEN);
  await advanceTime(100);
  installation.configure({ delayedReplies: null });

  await advanceTime(7_000);

  expect([await outcome, installation.commands, getEntity("unit", 1)?.level]).toEqual([
    "timeout",
    [DIM_KITCHEN],
    40,
  ]);
});

test("a command while offline is not queued", async () => {
  const { session, installation } = await createLoadedSession();
  installation.dropSessions();
  await advanceTime(100);

  const outcome = await session.sendCommand(DIM_KITCHEN);
  await advanceTime(60_000);

  expect([outcome, installation.commands]).toEqual(["offline", []]);
});

test("a dropped connection ends a pending command", async () => {
  const { session, installation, getState } = await createLoadedSession({ ignoresCommands: true });
  const outcome = session.sendCommand(DIM_KITCHEN);

  installation.stop();
  await advanceTime(100);

  expect([await outcome, getState().pendingCommands]).toEqual(["connectionLost", {}]);
});

test("a negative acknowledgement is a refusal", async () => {
  const { session } = await createLoadedSession({ refusedRequestTypes: ["command"] });

  expect(await advanceUntilSettled(session.sendCommand(DIM_KITCHEN))).toBe("refused");
});

test("an acknowledgement alone does not confirm a lock command", async () => {
  const { session } = await createLoadedSession({ executesCommands: false });

  expect(await advanceUntilSettled(session.sendCommand(UNLOCK_DOOR))).toBe("notApplied");
});

test("a status read confirms a lock command when no notification is sent", async () => {
  const { session } = await createLoadedSession({ notificationFormat: "none" });

  expect(await advanceUntilSettled(session.sendCommand(UNLOCK_DOOR))).toBe("confirmed");
});

test("an outdated stored status does not confirm a lock command", async () => {
  const { session, installation } = await createLoadedSession({
    notificationFormat: "none",
    executesCommands: false,
  });
  installation.updateObject("accessPoint", 1, { locked: false });

  const outcome = await advanceUntilSettled(
    session.sendCommand({ type: "setLocked", number: 1, value: true }),
  );

  expect(outcome).toBe("notApplied");
});

test("O12: a setpoint that returns to its old value under hold did not apply", async () => {
  const { session, installation } = await createLoadedSession();
  installation.updateObject("thermostat", 1, { hold: "on", heatSetpoint: 16.5 });
  await advanceTime(100);
  const outcome = session.sendCommand(createHeatCommand(20));
  await advanceTime(1_000);

  installation.updateObject("thermostat", 1, { heatSetpoint: 16.5 });

  expect(await advanceUntilSettled(outcome)).toBe("notApplied");
});

test("rapid debounced commands send only the last value", async () => {
  const { session, installation } = await createLoadedSession();

  for (const value of [18, 18.5, 19]) {
    void session.sendCommand(createHeatCommand(value), { isDebounced: true });
    await advanceTime(200);
  }
  await advanceTime(5_000);

  expect(installation.commands).toEqual([createHeatCommand(19)]);
});

test("debounced commands for two setpoints keep their order", async () => {
  const { session, installation } = await createLoadedSession();

  void session.sendCommand({ type: "setCoolSetpoint", number: 1, value: 26 }, { isDebounced: true });
  void session.sendCommand(createHeatCommand(24), { isDebounced: true });
  await advanceTime(5_000);

  expect(installation.commands.map(({ type }) => type)).toEqual(["setCoolSetpoint", "setHeatSetpoint"]);
});

test("a batch stops when the connection drops, and reports the rest as failed", async () => {
  const { session, installation } = await createLoadedSession();
  const commands = [1, 2, 4].map((number): DeviceCommand => ({ type: "setUnitPower", number, value: false }));

  const failedNumbers = await advanceUntilSettled(
    sendBatch(
      commands,
      (command) => session.sendCommand(command),
      () => installation.stop(),
    ),
  );

  expect(failedNumbers).toEqual([2, 4]);
});
