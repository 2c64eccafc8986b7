// `npm run dev -- [--empty] [--host <this computer's network address>] [--port <first port>]`
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { parseArgs } from "node:util";
import { startBridgeServer } from "./bridge/bridgeServer";
import { prepareScenes } from "./cameras/sampleCameraRouter";
import { CAMERA_LOGIN } from "./cameras/sampleCameras";
import type { DevConfig } from "./DevConfig";
import { startSampleServers, type SampleServers } from "./sampleServers";
import { USER_CODES } from "./simulator";

const LOOPBACK_HOST = "127.0.0.1";
const BRIDGE_PORT_OFFSET = 1;
const SAMPLE_PORT_OFFSET = 10;

function printSummary(previewUrl: string, { seed, cameraServerUrl }: SampleServers): void {
  console.log(`\nPorchlight preview: ${previewUrl}\n\nSimulated controllers`);
  for (const { name, host, port, keyHex } of seed.profiles) {
    console.log(`  ${name.padEnd(14)} ${host}:${port}  key ${keyHex}`);
  }
  console.log(`  User code ${USER_CODES.owner} is accepted; ${USER_CODES.invalid} is rejected.`);
  console.log(`\nSimulated cameras (login ${CAMERA_LOGIN.username}, password ${CAMERA_LOGIN.password})`);
  console.log(`  ${cameraServerUrl}/porch/video.mjpg?auth=digestMd5`);
  console.log(`  ${cameraServerUrl}/pool/snapshot.jpg`);
  console.log("  docs/cameras.md lists the other scenes, logins and faults.");
  console.log("\nCtrl-C stops everything.\n");
}

async function startDevEnvironment(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      empty: { type: "boolean", default: false },
      host: { type: "string", default: LOOPBACK_HOST },
      port: { type: "string", default: "8081" },
    },
  });
  const previewPort = Number(options.port);
  if (!Number.isInteger(previewPort) || previewPort < 1 || previewPort > 65_000) {
    throw new RangeError(`--port=${options.port}; expected an integer from 1 to 65000`);
  }
  const previewUrl = `http://localhost:${previewPort}`;
  const isForPhone = options.host !== LOOPBACK_HOST;

  const samples = await startSampleServers(options.host, previewPort + SAMPLE_PORT_OFFSET);
  const bridge = await startBridgeServer({
    port: previewPort + BRIDGE_PORT_OFFSET,
    allowedOrigins: [previewUrl, `http://${LOOPBACK_HOST}:${previewPort}`],
  });
  const config: DevConfig = {
    bridgeUrl: bridge.url,
    storageId: options.empty ? randomUUID() : `samples-${options.host}`,
    seed: options.empty ? {} : samples.seed,
  };
  printSummary(previewUrl, samples);
  void prepareScenes();

  const targetFlags = isForPhone ? ["--dev-client", "--lan"] : ["--web", "--localhost"];
  const expoArguments = ["start", "dev", "--port", String(previewPort), ...targetFlags];
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_DEV_CONFIG: JSON.stringify(config) },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

  // The servers run in this process and end with it.
  await once(expo, "exit");
  process.exit(expo.exitCode ?? 0);
}

void startDevEnvironment();
