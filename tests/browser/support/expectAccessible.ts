import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { waitForAnimations } from "./waitForAnimations";

// These rules check the Tab key order of a web page. A phone's screen reader skips hidden views and
// scrolls without focus.
const KEYBOARD_ONLY_RULES = ["aria-hidden-focus", "scrollable-region-focusable"];

/** Fails on any serious or critical axe finding on the current screen. */
export async function expectAccessible(page: Page) {
  await waitForAnimations(page);
  const { violations } = await new AxeBuilder({ page }).disableRules(KEYBOARD_ONLY_RULES).analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect(findings).toEqual([]);
}
