import { execFile } from "node:child_process";
import { promisify } from "node:util";

const MAX_GROWTH_MEGABYTES = 2;

async function measureHeapGrowth(scenarioName: "reconnects" | "requests", stepCount: number) {
  const scriptArguments = ["--expose-gc", require.resolve("./runEndurance"), scenarioName, String(stepCount)];
  const { stdout } = await promisify(execFile)("npx", ["tsx", ...scriptArguments]);
  return Number.parseFloat(stdout);
}

test("memory stays flat over 1,000 reconnects", async () => {
  expect(await measureHeapGrowth("reconnects", 1_000)).toBeLessThan(MAX_GROWTH_MEGABYTES);
});

test("memory stays flat over 70,000 requests on one connection, past the sequence rollover", async () => {
  expect(await measureHeapGrowth("requests", 70_000)).toBeLessThan(MAX_GROWTH_MEGABYTES);
});
