import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { waitForState } from "@/dev/node/nodeSession";
import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { MemoryNetwork } from "@/dev/simulator/omnilink/MemoryNetwork";
import { ControllerSession } from "@/lib/controller/ControllerSession";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";

const MAX_HEAP_GROWTH_BYTES = 2_000_000;

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

let installation: Installation;
let network: MemoryNetwork;
let session: ControllerSession;

beforeEach(async () => {
  installation = new Installation(SMALL_FIXTURE);
  network = new MemoryNetwork({ "127.0.0.1:4369": installation });
  session = new ControllerSession({
    createLink: createOmniLinkFactory({
      connectSocket: network.connectSocket,
      createCipher: createNodeCipher,
    }),
    target: { address: { host: "127.0.0.1", port: 4369 }, homeAddress: null, keyHex: DEFAULT_KEY_HEX },
    reportError: (error) => {
      throw error;
    },
  });
  session.connect();
  await waitForState(session, ({ collections }) => isFullyLoaded(collections));
});

afterEach(() => {
  session.disconnect();
  installation.dispose();
});

/** Runs `step` `count` times, and returns the growth of the heap after the first tenth, which warms the JIT. */
async function measureHeapGrowth(count: number, step: () => Promise<unknown>) {
  const measureHeap = async () => {
    installation.requests.length = 0;
    // The first collection only schedules the finalizers of the cipher's buffers.
    for (let pass = 0; pass < 2; pass += 1) {
      await new Promise(setImmediate);
      collectGarbage();
    }
    return process.memoryUsage().heapUsed;
  };
  for (let index = 0; index < count / 10; index += 1) await step();
  const initialBytes = await measureHeap();
  for (let index = count / 10; index < count; index += 1) await step();
  return (await measureHeap()) - initialBytes;
}

test("memory stays flat over 1,000 reconnects", async () => {
  const growthBytes = await measureHeapGrowth(1_000, async () => {
    network.resetConnections();
    session.disconnect();
    session.connect();
    await waitForState(session, ({ collections }) =>
      Object.values(collections).every(({ isCurrent }) => isCurrent),
    );
  });

  expect(growthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});

test("memory stays flat over 70,000 requests on one connection, past the sequence rollover", async () => {
  const outcomes = new Set<string>();

  const growthBytes = await measureHeapGrowth(70_000, async () =>
    outcomes.add(await session.sendCommand({ type: "setAudioVolume", number: 1, value: 35 })),
  );

  expect([...outcomes]).toEqual(["confirmed"]);
  expect(growthBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
