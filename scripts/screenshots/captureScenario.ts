import { rm } from 'node:fs/promises';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import { createPreviewPage } from '../browser/createPreviewPage';
import { waitUntilIdle } from '../browser/waitUntilIdle';
import { prepareScenario } from './prepareScenario';
import type { Scenario } from './Scenario';

const MAX_HEIGHT = 3_000;

interface CaptureOptions {
  baseUrl: string;
  viewport: ViewportSize;
  fontScale: number;
  isFullHeight: boolean;
  /** The output path, without the color scheme and the extension. */
  pathPrefix: string;
}

async function extendViewport(page: Page, { width, height }: ViewportSize): Promise<void> {
  const overflowHeights = await page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight),
  );
  const fullHeight = height + Math.max(0, ...overflowHeights);
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_HEIGHT) });
  await waitUntilIdle(page);
}

/** Writes `scenario` in light and dark, and resolves to a description of each of its failures. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  options: CaptureOptions,
): Promise<string[]> {
  const { baseUrl, viewport, fontScale, pathPrefix } = options;
  const { page, consoleProblems } = await createPreviewPage(browser, {
    baseURL: baseUrl,
    viewport,
    deviceScaleFactor: 2,
    colorScheme: 'light',
  });
  const failures: string[] = [];
  await rm(`${pathPrefix}-failed.png`, { force: true });
  try {
    await prepareScenario(page, scenario, fontScale);
    if (options.isFullHeight || scenario.isFullHeight) await extendViewport(page, viewport);
    await page.screenshot({ path: `${pathPrefix}-light.png` });
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitUntilIdle(page);
    await page.screenshot({ path: `${pathPrefix}-dark.png` });
  } catch (error) {
    failures.push(String(error));
    await page.screenshot({ path: `${pathPrefix}-failed.png` });
  } finally {
    await page.context().close();
  }
  const unexpectedProblems = consoleProblems.filter(
    (text) => !scenario.expectedErrorPattern?.test(text),
  );
  return [...failures, ...new Set(unexpectedProblems)];
}
