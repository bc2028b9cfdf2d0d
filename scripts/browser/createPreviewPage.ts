import type { Browser, BrowserContextOptions } from 'playwright-core';

const ACTION_TIMEOUT_MS = 30_000;
/** The first request waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 600_000;

/** Returns a page with its own empty storage, and the list of its console errors and warnings. */
export async function createPreviewPage(browser: Browser, options: BrowserContextOptions) {
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's sockets connect to nothing, so a file that is saved during the run reloads no page.
  await context.routeWebSocket(/./, () => undefined);

  const consoleProblems: string[] = [];
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });
  context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
  context.on('response', async (response) => {
    const isBundleError = response.status() === 500;
    if (isBundleError) consoleProblems.push(await response.text());
  });
  return { page: await context.newPage(), consoleProblems };
}
