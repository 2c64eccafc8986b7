import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const VIEWPORTS: Partial<Record<string, { width: number; height: number }>> = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Undefined selects the browser that `playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

const viewportName = process.env.VIEWPORT ?? "phone";
const viewport = VIEWPORTS[viewportName];
if (!viewport)
  throw new Error(`VIEWPORT=${viewportName}; expected one of ${Object.keys(VIEWPORTS).join(", ")}`);

export default defineConfig({
  globalSetup: "./tests/browser/support/servePreview.ts",
  outputDir: "test-results/playwright",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport,
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.*",
      ],
    },
  },
  projects: [
    { name: "browser", testDir: "tests/browser", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      testMatch: "*.spec.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmarks/browser", workers: 1, timeout: 300_000 },
  ],
});
