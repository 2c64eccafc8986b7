import { test as baseTest, expect } from "@playwright/test";
import { PreviewApp } from "./PreviewApp";

// Messages that the browser or a library prints regardless of the app's code.
const IGNORED_MESSAGES = [
  // Chromium logs each refused request, which tests of unreachable cameras cause on purpose.
  /^Failed to load resource/,
  // Chromium logs a bridge socket that is closed while connecting or written to while closing.
  /WebSocket is (closed before the connection is established|already in CLOSING or CLOSED state)/,
  // react-native-web's development build, about props that React Navigation passes.
  /^props\.pointerEvents is deprecated/,
];

/** Playwright's `test` with an `app` fixture. A console error or warning fails the test. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provideFixture) => {
    const consoleProblems: string[] = [];
    page.on("pageerror", (error) => consoleProblems.push(error.stack ?? error.message));
    page.on("console", (message) => {
      const isProblem = message.type() === "error" || message.type() === "warning";
      if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
        consoleProblems.push(message.text());
      }
    });

    const app = new PreviewApp(page);
    await provideFixture(app);

    const problemsDuringTest = [...consoleProblems];
    await app.closeServers();
    expect(problemsDuringTest).toEqual([]);
  },
});

export { expect };
