import { MEDIUM_FIXTURE, USER_CODES } from "@/dev/simulator";
import type { ControllerSession } from "@/lib/controller/ControllerSession";
import {
  advanceTime,
  advanceUntil,
  advanceUntilSettled,
  createLoadedSession,
} from "@/tests/support/createSession";
import type { AreaModeRequest } from "./SecurityActions";

const ARM_AWAY: AreaModeRequest = {
  areaNumber: 1,
  mode: "away",
  userCode: USER_CODES.owner,
  bypassZoneNumbers: [],
};

function setAreaMode(session: ControllerSession, changes: Partial<AreaModeRequest> = {}) {
  return advanceUntilSettled(session.setAreaMode({ ...ARM_AWAY, ...changes }));
}

test("O3: sends no command after a rejected code", async () => {
  const { session, installation } = await createLoadedSession();

  const { outcome } = await setAreaMode(session, { mode: "off", userCode: "0000" });

  expect([outcome, installation.commands]).toEqual(["codeNotAccepted", []]);
});

test("O3: the command carries the code number of a code with a leading zero", async () => {
  const { session, installation } = await createLoadedSession();

  await setAreaMode(session, { mode: "off", userCode: USER_CODES.leadingZero });

  expect(installation.commands).toEqual([{ type: "setAreaMode", number: 1, value: "off", codeNumber: 2 }]);
});

test("O8: validates the code for, and arms, the chosen area", async () => {
  const { session, installation } = await createLoadedSession({ fixture: MEDIUM_FIXTURE });

  await setAreaMode(session, { areaNumber: 2 });

  expect([installation.codeValidations[0].areaNumber, installation.commands[0].number]).toEqual([2, 2]);
});

test("the duress code disarms like any valid code", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  installation.updateObject("area", 1, { mode: "away" });

  const { outcome } = await setAreaMode(session, { mode: "off", userCode: USER_CODES.duress });

  expect(outcome).toBe("confirmed");
  expect(getEntity("area", 1)).toMatchObject({ armState: "off", alarms: [] });
});

test("O2: an acknowledgement without a mode change fails within 5 seconds", async () => {
  const { session, installation } = await createLoadedSession({ armingWhenNotReady: "acknowledgeOnly" });
  installation.openZone(3);
  const startedAt = Date.now();

  const { outcome } = await setAreaMode(session);

  expect(outcome).toBe("notApplied");
  expect(Date.now() - startedAt).toBeLessThan(5_000);
});

test("bypasses the chosen zones before arming", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  installation.openZone(3);

  await setAreaMode(session, { bypassZoneNumbers: [3] });

  expect([getEntity("zone", 3)?.status, getEntity("area", 1)?.armState]).toEqual(["bypassed", "arming"]);
});

test("restores the zones that it bypassed when the area does not arm", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  [3, 4].forEach((number) => installation.openZone(number));

  const result = await setAreaMode(session, { bypassZoneNumbers: [3] });

  expect(result).toEqual({ outcome: "refused", unrestoredZoneNumbers: [] });
  expect(getEntity("zone", 3)?.status).toBe("notReady");
});

test("leaves a zone bypassed that was bypassed before the attempt", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  installation.openZone(4);
  installation.updateObject("zone", 3, { bypassedBy: "user" });
  await advanceTime(100);

  await setAreaMode(session, { bypassZoneNumbers: [3] });

  expect(getEntity("zone", 3)?.status).toBe("bypassed");
});

test("names the zones left bypassed when the connection drops before arming", async () => {
  const { session, installation, getEntity } = await createLoadedSession();
  installation.openZone(3);
  const result = session.setAreaMode({ ...ARM_AWAY, bypassZoneNumbers: [3] });
  await advanceUntil(() => getEntity("zone", 3)?.status === "bypassed");

  installation.stop();

  expect(await advanceUntilSettled(result)).toMatchObject({
    outcome: "connectionLost",
    unrestoredZoneNumbers: [3],
  });
});

test("does not bypass a zone after a rejected code", async () => {
  const { session, installation } = await createLoadedSession();

  const outcome = await advanceUntilSettled(
    session.setZoneBypass({ zoneNumber: 3, isBypassed: true, userCode: USER_CODES.invalid }),
  );

  expect([outcome, installation.commands]).toEqual(["codeNotAccepted", []]);
});

test("sends no command when the code's validation arrives after the time limit", async () => {
  const { session, installation } = await createLoadedSession();
  installation.configure({ latencyMs: 6_000 });

  const { outcome } = await setAreaMode(session);
  await advanceTime(30_000);

  expect([outcome, installation.commands]).toEqual(["timeout", []]);
});

describe("after the bypass, the controller acknowledges the arming without arming", () => {
  async function startArming() {
    const context = await createLoadedSession({ armingWhenNotReady: "acknowledgeOnly" });
    [3, 4].forEach((number) => context.installation.openZone(number));
    const result = context.session.setAreaMode({ ...ARM_AWAY, bypassZoneNumbers: [3] });
    await advanceTime(200);
    return { ...context, result };
  }

  test("the result is unknown when the controller then stops answering", async () => {
    const { installation, result } = await startArming();

    installation.configure({ isSilent: true });

    expect(await advanceUntilSettled(result)).toEqual({ outcome: "timeout", unrestoredZoneNumbers: [3] });
  });

  test("the open zone stays bypassed when someone else has armed the area meanwhile", async () => {
    const { installation, result, getEntity } = await startArming();

    installation.updateObject("area", 1, { mode: "night" });
    await advanceUntilSettled(result);

    expect(getEntity("zone", 3)?.status).toBe("bypassed");
  });
});
