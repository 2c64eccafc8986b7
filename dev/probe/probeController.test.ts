import { execFile } from "node:child_process";
import { DEFAULT_KEY_HEX, Installation, MEDIUM_FIXTURE, type InstallationOptions } from "@/dev/simulator";
import { startSimulatorServer } from "@/dev/simulator/omnilink/tcpServer";

async function runProbe(options: Partial<InstallationOptions> = {}, keyText = DEFAULT_KEY_HEX) {
  const installation = new Installation(MEDIUM_FIXTURE, options);
  const server = await startSimulatorServer(installation);
  const probeArguments = [
    "run",
    "--silent",
    "probe:controller",
    "--",
    "--host",
    server.host,
    "--port",
    String(server.port),
  ];
  const { exitCode, output } = await new Promise<{ exitCode: unknown; output: string }>((resolve) =>
    execFile("npm", probeArguments, { env: { ...process.env, CONTROLLER_KEY: keyText } }, (error, stdout) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout }),
    ),
  );
  installation.dispose();
  await server.close();
  return { exitCode, report: JSON.parse(output), installation };
}

describe("a successful probe", () => {
  let result: Awaited<ReturnType<typeof runProbe>>;
  beforeAll(async () => {
    result = await runProbe({}, "00-11-22-33-44-55-66-77 88-99-AA-BB-CC-DD-EE-FF");
  });

  test.each([
    ["areas", 2],
    ["zones", 48],
    ["units", 96],
    ["scenes", 12],
    ["thermostats", 4],
    ["accessPoints", 4],
    ["audioZones", 8],
    ["events", 50],
  ])("lists the %s", (field, count) => {
    expect(result.report[field]).toHaveLength(count);
  });

  test("prints temperatures in Fahrenheit", () => {
    expect(result.report.thermostats[0]).toMatchObject({
      currentTemp: 68,
      heatSetpoint: 70,
      coolSetpoint: 76,
    });
  });

  test("prints a time for each milestone", () => {
    expect(Object.keys(result.report.timingsMs)).toEqual([
      "securityStateLoaded",
      "dashboardLoaded",
      "allObjectsLoaded",
    ]);
  });

  test("sends no command", () => {
    expect(result.installation.commands).toEqual([]);
  });
});

test.each([
  ["keyRejected", { keyHex: "f".repeat(32) }],
  ["firmwareUnsupported", { firmwareVersion: "3.1" }],
  ["controllerBusy", { sessionLimit: 0 }],
])("exits 1 with errorCode %s", async (errorCode, options) => {
  expect(await runProbe(options)).toMatchObject({ exitCode: 1, report: { errorCode } });
});

test("names the cause of an invalid key", async () => {
  const { report } = await runProbe({}, "0011");

  expect(report.message).toContain("The key needs 32 characters. This one has 4.");
});
