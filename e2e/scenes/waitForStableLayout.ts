import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 4;

/** Waits until images are loaded and no element appears, fades or is translated. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let previousState = "";
    let frameCount = 0;
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const animatedElements = document.querySelectorAll<HTMLElement>(
        "[style*=opacity], [style*=translate]",
      );
      const state = JSON.stringify([
        document.querySelectorAll("*").length,
        [...animatedElements].map(
          ({ style }) => style.opacity + style.transform,
        ),
      ]);
      // An image outside the viewport loads lazily, so perhaps never.
      const isLoaded = [...document.images].every((image) => {
        const { top, bottom } = image.getBoundingClientRect();
        return image.complete || top >= innerHeight || bottom <= 0;
      });
      frameCount = isLoaded && state === previousState ? frameCount + 1 : 0;
      previousState = state;
    }
  }, STABLE_FRAME_COUNT);
}
