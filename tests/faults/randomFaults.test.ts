import { minBy } from "es-toolkit/array";
import { isMatch } from "es-toolkit/compat";
import * as fc from "fast-check";
import { SMALL_FIXTURE } from "@/dev/simulator";
import { describeStatus } from "@/dev/simulator/json/domainValues";
import { findCodeNumber } from "@/dev/simulator/rules/security";
import { COMMAND_TIMEOUT_MS } from "@/lib/controller/commands/commandOutcome";
import { getPropertyOptions } from "@/tests/support/propertyOptions";
import { runScenario, type Property } from "./scenario";
import { stepsArbitrary } from "./scenarioSteps";

const STATUS_OBJECT_TYPES = ["area", "zone", "unit", "thermostat", "accessPoint", "audioZone"] as const;

function checkEveryScenario(check: (result: Awaited<ReturnType<typeof runScenario>>) => void) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => check(await runScenario(steps))),
    getPropertyOptions(25),
  );
}

function listReceivedCommands({ received }: Property) {
  return received.flatMap(({ request, receivedAt }) =>
    request.type === "command" ? [{ command: request.command, receivedAt }] : [],
  );
}

test("the displayed state converges on the controller's", () =>
  checkEveryScenario(({ finalState, openProperty: { installation } }) => {
    for (const objectType of STATUS_OBJECT_TYPES) {
      const collection = finalState.collections[objectType];
      const numbers = (SMALL_FIXTURE.objects[objectType] ?? []).map(({ number }) => number);
      expect(collection).toMatchObject({ isCurrent: true, loadState: "complete", numbers });
      expect(numbers.map((number) => collection.byNumber[number])).toMatchObject(
        numbers.map((number) => describeStatus(installation.state, objectType, number, true)),
      );
    }
    expect(finalState).toMatchObject({ troubles: installation.state.troubles });
    expect(finalState.pendingCommands).toEqual({});
  }));

test("a device command reaches only its own controller, at most once and within its time limit", () =>
  checkEveryScenario(({ properties }) => {
    for (const property of properties) {
      const unsentActions = new Set(property.actions);
      for (const { command, receivedAt } of listReceivedCommands(property)) {
        if ("codeNumber" in command) continue;
        const action = [...unsentActions].find((candidate) => isMatch(command, candidate.command));
        expect(action).toBeDefined();
        expect(receivedAt - action!.startedAt).toBeLessThanOrEqual(COMMAND_TIMEOUT_MS);
        unsentActions.delete(action!);
      }
    }
  }));

test("a mode command reaches only its own controller, at most once and before its action ends", () =>
  checkEveryScenario(({ properties }) => {
    for (const property of properties) {
      const unsentActions = new Set(property.actions);
      for (const { command, receivedAt } of listReceivedCommands(property)) {
        if (command.type !== "setAreaMode") continue;
        const matchingActions = [...unsentActions].filter(
          (action) =>
            isMatch(command, action.command) &&
            action.startedAt <= receivedAt &&
            receivedAt <= action.finishedAt!,
        );
        expect(matchingActions).not.toEqual([]);
        unsentActions.delete(minBy(matchingActions, (action) => action.finishedAt!)!);
      }
    }
  }));

test("nothing is current or pending without a connection", () =>
  checkEveryScenario(({ states }) => {
    for (const state of states.filter(({ connection }) => connection.status !== "connected")) {
      expect(Object.values(state.collections).filter(({ isCurrent }) => isCurrent)).toEqual([]);
      expect([state.troubles, state.pendingCommands]).toEqual([null, {}]);
    }
  }));

test("no connection is open or being opened in the background", () =>
  checkEveryScenario(({ states }) => {
    for (const { connection } of states.filter(({ isInForeground }) => !isInForeground)) {
      expect(connection).toMatchObject({ status: expect.stringMatching(/closed|failed/), nextRetryAt: null });
    }
  }));

test("every security command follows a validation of its code in the same session", () =>
  checkEveryScenario(({ properties }) => {
    for (const { installation, received } of properties) {
      let validatedCodeNumbers: (number | null)[] = [];
      let modeCommandCount = 0;
      for (const { request } of received) {
        if (request.type === "openSession") [validatedCodeNumbers, modeCommandCount] = [[], 0];
        if (request.type === "validateUserCode") {
          validatedCodeNumbers.push(findCodeNumber(installation.state, request.areaNumber, request.userCode));
        }
        if (request.type !== "command" || !("codeNumber" in request.command)) continue;

        if (request.command.type === "setAreaMode") modeCommandCount += 1;
        expect(validatedCodeNumbers).toContain(request.command.codeNumber);
        expect(modeCommandCount).toBeLessThanOrEqual(validatedCodeNumbers.filter(Boolean).length);
      }
    }
  }));

test("an action is confirmed only if the controller received it and, where a status confirms it, applied it", () =>
  checkEveryScenario(({ properties }) => {
    for (const property of properties) {
      const commands = listReceivedCommands(property).map(({ command }) => command);
      for (const action of property.actions.filter(({ outcome }) => outcome === "confirmed")) {
        expect(commands).toContainEqual(expect.objectContaining(action.command));
        if (action.readTarget) expect(action.heldValues).toContain(action.command.value);
      }
    }
  }));

test("every action ends with an outcome", () =>
  checkEveryScenario(({ properties }) => {
    expect(properties.flatMap(({ actions }) => actions).filter(({ outcome }) => !outcome)).toEqual([]);
  }));

test("the client violates no protocol rule and reports no defect", () =>
  checkEveryScenario(({ properties, reportError }) => {
    expect(properties.flatMap(({ installation }) => installation.violations)).toEqual([]);
    expect(reportError).not.toHaveBeenCalled();
  }));

test("closing the property leaves no socket and no timer", () =>
  checkEveryScenario(({ remainingConnectionCount, remainingTimerCount }) => {
    expect({ remainingConnectionCount, remainingTimerCount }).toEqual({
      remainingConnectionCount: 0,
      remainingTimerCount: 0,
    });
  }));
