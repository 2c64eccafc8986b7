import { createNodeCipher } from "@/dev/node/nodeCipher";
import { Installation, SMALL_FIXTURE } from "@/dev/simulator";
import type { ControllerRequest } from "@/dev/simulator/messages";
import { MemoryNetwork } from "@/dev/simulator/omnilink/MemoryNetwork";
import type { ControllerCommand } from "@/lib/controller/ControllerCommand";
import { CONNECT_TIMEOUT_MS } from "@/lib/controller/ControllerLink";
import type { SessionState } from "@/lib/controller/sessionState";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";
import { advanceTime } from "@/tests/support/createSession";
import { CABIN, createSeededServices, HOUSE, startStores } from "@/tests/support/startStores";
import { CONTROLLER_FAULTS, DEVICE_COMMANDS, PROPERTY_CHANGES, type Steps } from "./scenarioSteps";

const ROUND_TRIP_MS = 80;

// Longer than an exit delay followed by the longest backoff and one periodic refresh.
const RECOVERY_MS = 150_000;

interface UserAction {
  /** For a security action, the command without its code number. */
  command: Partial<ControllerCommand>;
  startedAt: number;
  finishedAt?: number;
  /** The values of the target, as `readTarget` gives them, that the controller held during the action. */
  heldValues: unknown[];
  readTarget?: () => unknown;
  outcome?: string;
}

function createProperty(profile: typeof HOUSE) {
  const installation = new Installation(SMALL_FIXTURE, { keyHex: profile.keyHex, latencyMs: ROUND_TRIP_MS });
  const received: { request: ControllerRequest; receivedAt: number }[] = [];
  const actions: UserAction[] = [];
  jest
    .spyOn(installation.requests, "push")
    .mockImplementation((request) => received.push({ request, receivedAt: Date.now() }));

  const notify = installation.state.notify;
  jest.spyOn(installation.state, "notify").mockImplementation((notification) => {
    actions
      .filter(({ outcome }) => !outcome)
      .forEach((action) => action.heldValues.push(action.readTarget?.()));
    notify(notification);
  });
  return { profile, installation, received, actions };
}

export type Property = ReturnType<typeof createProperty>;

function recordAction(property: Property, command: UserAction["command"], send: () => Promise<string>) {
  const { installation } = property;
  const readTarget = {
    setAreaMode: () => installation.getObject("area", 1).mode,
    setLocked: () => installation.getObject("accessPoint", 1).locked,
    setHumidifySetpoint: () => installation.getObject("thermostat", 1).humidifySetpoint,
  }[command.type as string];
  const action: UserAction = { command, startedAt: Date.now(), heldValues: [readTarget?.()], readTarget };
  property.actions.push(action);
  void send().then((outcome) => Object.assign(action, { outcome, finishedAt: Date.now() }));
}

/** Runs `steps` on the app's stores and the production link, then removes all faults and lets the app recover. */
export async function runScenario(steps: Steps) {
  const properties = [HOUSE, CABIN].map(createProperty);
  const network = new MemoryNetwork(
    Object.fromEntries(
      properties.map(({ profile, installation }) => [`${profile.host}:${profile.port}`, installation]),
    ),
  );
  const services = {
    ...(await createSeededServices({ profiles: [HOUSE, CABIN] })),
    createControllerLink: createOmniLinkFactory({
      connectSocket: network.connectSocket,
      createCipher: createNodeCipher,
    }),
  };
  const reportError = jest.spyOn(services.crashReporter, "reportError");
  const { sessions, activity } = await startStores(services);
  let openProperty = properties[0];
  const getSession = () => sessions.store.getState().entriesByProfileId[openProperty.profile.id]!.session;
  sessions.openProperty(openProperty.profile.id);
  await advanceTime(ROUND_TRIP_MS * 4);

  const states: (SessionState & { isInForeground: boolean })[] = [];
  for (const [index, { action, waitMs }] of steps.entries()) {
    const tag = index + 21;
    if (action.kind === "command") {
      const command = DEVICE_COMMANDS[action.index](tag);
      recordAction(openProperty, command, () => getSession().sendCommand(command, action));
    } else if (action.kind === "setAreaMode") {
      recordAction(openProperty, { type: "setAreaMode", number: 1, value: action.mode }, async () => {
        const { outcome } = await getSession().setAreaMode({ areaNumber: 1, ...action });
        return outcome;
      });
    } else if (action.kind === "propertyChange")
      PROPERTY_CHANGES[action.index](openProperty.installation, tag);
    else if (action.kind === "controllerFault") CONTROLLER_FAULTS[action.index](openProperty.installation);
    else if (action.kind === "replyFault") network.injectReplyFault(action.fault);
    else if (action.kind === "reset") network.resetConnections();
    else if (action.kind === "background") activity.getState().setInForeground(false);
    else if (action.kind === "foreground") [false, true].forEach(activity.getState().setInForeground);
    else {
      openProperty = properties[1 - properties.indexOf(openProperty)];
      sessions.openProperty(openProperty.profile.id);
    }
    await advanceTime(waitMs);
    states.push({ ...getSession().store.getState(), isInForeground: activity.getState().isInForeground });
  }

  network.clearReplyFaults();
  openProperty.installation.configure({ isSilent: false, refusedObjectTypes: [], refusedRequestTypes: [] });
  activity.getState().setInForeground(true);
  await advanceTime(CONNECT_TIMEOUT_MS);
  // A session that the controller ends during the handshake is, on the wire, a rejected key. That needs Reconnect.
  if (getSession().store.getState().connection.errorCode === "keyRejected") getSession().connect();
  await advanceTime(RECOVERY_MS);
  const finalState = getSession().store.getState();

  sessions.closeProperty(openProperty.profile.id);
  await advanceTime(ROUND_TRIP_MS);
  const remainingConnectionCount = properties.flatMap(({ installation }) => [
    ...installation.connections,
  ]).length;
  properties.forEach(({ installation }) => installation.state.clearTimers());
  const remainingTimerCount = jest.getTimerCount();
  jest.clearAllTimers();

  return {
    properties,
    openProperty,
    states,
    finalState,
    remainingConnectionCount,
    remainingTimerCount,
    reportError,
  };
}
