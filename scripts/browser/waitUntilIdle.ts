import type { Frame, Page } from 'playwright-core';

/** Waits until the app has run no SQL and changed no element for 300 ms, or for at most 6 s. */
export async function waitUntilIdle(page: Page | Frame): Promise<void> {
  await page.evaluate(async () => {
    const POLL_INTERVAL_MS = 50;
    const IDLE_POLL_COUNT = 6;
    const MAX_POLL_COUNT = 120;
    let idlePollCount = 0;
    const observer = new MutationObserver(() => (idlePollCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (let index = 0; index < MAX_POLL_COUNT && idlePollCount < IDLE_POLL_COUNT; index += 1) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      idlePollCount = preview.services.sqlite.runningStatementCount > 0 ? 0 : idlePollCount + 1;
    }
    observer.disconnect();
  });
}
