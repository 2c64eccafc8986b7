import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { forEachColorScheme } from "./colorSchemes";

// These rules check the Tab key order of a web page. A phone's screen reader skips hidden views and
// scrolls without focus.
const KEYBOARD_ONLY_RULES = ["aria-hidden-focus", "scrollable-region-focusable"];
const CONTROL_SELECTOR = "input, [role=button], [role=radio], [role=slider], [role=switch], [role=tab]";
const MIN_TARGET_SIZE = 44;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .disableRules(KEYBOARD_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Fails on a serious or critical axe finding in either color scheme, and on a target under 44 points. */
export async function expectAccessible(page: Page) {
  await forEachColorScheme(page, async (colorScheme) => {
    expect.soft(await findAxeViolations(page), `axe findings, ${colorScheme}`).toEqual([]);
  });
  expect.soft(await findSmallTargets(page), "small targets").toEqual([]);
}
