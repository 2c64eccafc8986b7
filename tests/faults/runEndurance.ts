// Usage: tsx --expose-gc runEndurance.ts reconnects|requests COUNT
// It runs in its own process, because a Jest worker's heap also holds the remains of other test files.
import { setImmediate } from "node:timers/promises";
import { measureRetainedMegabytes } from "@/benchmarks/support/measurement";
import { createNodeCipher } from "@/dev/node/nodeCipher";
import { waitForState } from "@/dev/node/nodeSession";
import { DEFAULT_KEY_HEX, Installation, SMALL_FIXTURE } from "@/dev/simulator";
import { MemoryNetwork } from "@/dev/simulator/omnilink/MemoryNetwork";
import { ControllerSession } from "@/lib/controller/ControllerSession";
import { isFullyLoaded } from "@/lib/controller/loadProgress";
import { createOmniLinkFactory } from "@/lib/omnilink/createOmniLinkFactory";

const installation = new Installation(SMALL_FIXTURE);
const network = new MemoryNetwork({ "127.0.0.1:4369": installation });
const session = new ControllerSession({
  createLink: createOmniLinkFactory({ connectSocket: network.connectSocket, createCipher: createNodeCipher }),
  target: { address: { host: "127.0.0.1", port: 4369 }, homeAddress: null, keyHex: DEFAULT_KEY_HEX },
  reportError: (error) => {
    throw error;
  },
});

async function reconnect() {
  network.resetConnections();
  session.disconnect();
  session.connect();
  await waitForState(session, ({ collections }) =>
    Object.values(collections).every(({ isCurrent }) => isCurrent),
  );
}

async function sendRequest() {
  const outcome = await session.sendCommand({ type: "setAudioVolume", number: 1, value: 35 });
  if (outcome !== "confirmed") throw new Error(`outcome=${outcome}; expected confirmed`);
}

async function measureAfterSteps(step: () => Promise<void>, stepCount: number) {
  for (let index = 0; index < stepCount; index += 1) {
    await step();
    // Without latency everything runs in microtasks, which would keep timers and finalizers from running.
    await setImmediate();
  }
  installation.requests.length = 0;
  return measureRetainedMegabytes();
}

/** Prints the growth in megabytes after the first tenth of the steps, which warms the JIT compiler. */
async function printHeapGrowth(step: () => Promise<void>, stepCount: number) {
  session.connect();
  await waitForState(session, ({ collections }) => isFullyLoaded(collections));
  const initialMegabytes = await measureAfterSteps(step, stepCount * 0.1);
  console.log((await measureAfterSteps(step, stepCount * 0.9)) - initialMegabytes);
  session.disconnect();
  installation.dispose();
}

const [scenarioName, stepCount] = process.argv.slice(2);
void printHeapGrowth(scenarioName === "reconnects" ? reconnect : sendRequest, Number(stepCount));
