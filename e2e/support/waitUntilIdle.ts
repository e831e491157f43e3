import type { Page } from '@playwright/test';

/** Resolves once three consecutive frames have left the page's main thread idle. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 3; frameCount++) {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 }));
    }
  });
}
