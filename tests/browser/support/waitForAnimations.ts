import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 8;

/** Resolves once the finite CSS animations have ended and the heading of an open sheet has stopped moving. */
export async function waitForAnimations(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    let previousTop;
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const top = document.querySelector("[role=dialog] [role=heading]")?.getBoundingClientRect().top;
      const isMoving = top !== previousTop || (top ?? 0) >= innerHeight;
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === "running" && effect?.getTiming().iterations !== Infinity,
        );
      stableFrameCount = isMoving || isAnimating ? 0 : stableFrameCount + 1;
      previousTop = top;
    }
  }, STABLE_FRAME_COUNT);
}
