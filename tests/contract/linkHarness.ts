import { range } from "es-toolkit/math";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { connectNodeSocket } from "@/dev/node/nodeSocket";
import {
  createFakeLinkFactory,
  DEFAULT_KEY_HEX,
  Installation,
  MemoryNetwork,
  SMALL_FIXTURE,
} from "@/dev/simulator";
import { startSimulatorServer } from "@/dev/simulator/omnilink/tcpServer";
import { runToCompletion } from "@/lib/controller/loading/LoadScheduler";
import { readStatuses } from "@/lib/controller/loading/statusTasks";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";

const ADDRESS = { host: "controller.test", port: 4369 };
const ADDRESS_KEY = `${ADDRESS.host}:${ADDRESS.port}`;

export const NEVER_ABORTED = new AbortController().signal;

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  jest.useRealTimers();
});

function serveJson(installation) {
  return { address: ADDRESS, createLink: createFakeLinkFactory({ [ADDRESS_KEY]: installation }) };
}

async function serveTcp(installation) {
  const { host, port, close } = await startSimulatorServer(installation);
  cleanups.push(close);
  const createLink = createOmniLinkFactory({
    connectSocket: connectNodeSocket,
    createCipher: createNodeCipher,
  });
  return { address: { host, port }, createLink };
}

export function serveMemory(installation) {
  const network = new MemoryNetwork({ [ADDRESS_KEY]: installation });
  const createLink = createOmniLinkFactory({
    connectSocket: network.connectSocket,
    createCipher: createNodeCipher,
  });
  return { address: ADDRESS, createLink, network };
}

export const LINKS = [
  ["JSON fake", serveJson],
  ["Omni-Link II over TCP", serveTcp],
];

/** The links that fake timers can drive. */
export const IN_MEMORY_LINKS = [
  ["JSON fake", serveJson],
  ["Omni-Link II in memory", serveMemory],
];

/** `clientOptions` overrides the address or the key that the link uses. */
export async function createHarness(serve, { fixture = SMALL_FIXTURE, clientOptions = {}, ...options } = {}) {
  const installation = new Installation(fixture, options);
  cleanups.push(() => installation.dispose());
  const { address, createLink, network } = await serve(installation);

  const updates = [];
  const listener = {
    onStatus: (update) => updates.push(update),
    onTroublesChanged: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const disconnection = new Promise((resolve) => listener.onDisconnect.mockImplementation(resolve));
  const link = createLink({ ...address, keyHex: DEFAULT_KEY_HEX, listener, ...clientOptions });
  cleanups.push(() => link.close());

  function getLastStatus(objectType, number) {
    return updates
      .filter((update) => update.objectType === objectType)
      .flatMap((update) => update.statuses)
      .findLast((status) => status.number === number);
  }

  return {
    installation,
    network,
    link,
    listener,
    updates,
    disconnection,
    getLastStatus,
    sendCommand: (command) => link.sendCommand(command, NEVER_ABORTED),
    /** A reply follows every notification that was sent before its request. */
    flushNotifications: () => link.requestTroubles(),
    async readStatus(objectType, number) {
      await link.requestStatus(objectType, number, number);
      return getLastStatus(objectType, number);
    },
  };
}

export async function connectHarness(serve, options = {}) {
  const harness = await createHarness(serve, options);
  await harness.link.login();
  await harness.link.enableNotifications();
  return harness;
}

export async function readNamedObjects(link, objectType) {
  const objects = [];
  let object = await link.requestNextNamedProperties(objectType, 0);
  while (object !== null) {
    objects.push(object);
    object = await link.requestNextNamedProperties(objectType, object.number);
  }
  return objects;
}

export async function requestStatusRange(link, objectType, lastNumber) {
  await runToCompletion(readStatuses(link, objectType, range(1, lastNumber + 1)));
}

export async function readEventLog(link) {
  const records = [];
  let record = await link.requestEventRecord({ direction: "newest" });
  while (record !== null) {
    records.push(record);
    record = await link.requestEventRecord({ direction: "older", eventNumber: record.number });
  }
  return records;
}
