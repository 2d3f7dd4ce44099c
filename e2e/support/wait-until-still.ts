import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 150;
const TIMEOUT_MS = 3000;

/** Waits for fonts and for a pause in DOM changes, which is how JavaScript animations end. */
export async function waitUntilStill(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await document.fonts.ready;
      let isChanging = true;
      const observer = new MutationObserver(() => (isChanging = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      const deadline = performance.now() + timeoutMs;
      while (isChanging && performance.now() < deadline) {
        isChanging = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations === 1,
          );
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      }
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, TIMEOUT_MS],
  );
}
