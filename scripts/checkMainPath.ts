// Usage: npm run check:browser -- [--url URL]
// Follows one drive in Chromium, from a fresh install to the exported log.
// It fails on a console warning, and on a request to any origin but the preview's.
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import type { FrameLocator, Page } from 'playwright-core';
import { SAMPLE_PLACES } from '../dev/fakes/samplePlaces';
import { createPreviewPage } from './browser/createPreviewPage';
import { launchChromium } from './browser/launchChromium';
import { withPreviewServer } from './browser/withPreviewServer';

const DESTINATION = SAMPLE_PLACES.alderCourt.address;
const CLIENT_NAME = '<b>A & B</b>';
const PURPOSE_LABEL = 'Inspection';
const PERMISSION_STEP_TITLES = [/Your location/, /Keep your phone/, /Catch the start/, /Sort each/];

async function clickButton(parent: Page | FrameLocator, name: string): Promise<void> {
  await parent.getByRole('button', { name, exact: true }).click();
}

async function completeOnboarding(phone: FrameLocator): Promise<void> {
  await clickButton(phone, 'Get started');
  await clickButton(phone, 'Continue');
  for (const name of PERMISSION_STEP_TITLES) {
    await phone.getByRole('heading', { name }).waitFor();
    await clickButton(phone, 'Continue');
    await clickButton(phone, 'Allow');
  }
  await clickButton(phone, 'Name stops automatically');
  await phone.getByText('No trips to classify').waitFor();
}

/** Resolves to the deduction that the new trip's card offers, such as `$8.99`. */
async function simulateDrive(page: Page, phone: FrameLocator): Promise<string> {
  await clickButton(page, 'Simulate a drive');
  await page.getByText('Parked.').waitFor();
  return phone
    .getByTestId(/^card-/)
    .getByText(/^\$[1-9]/)
    .innerText();
}

async function swipeCardRight(page: Page, phone: FrameLocator): Promise<void> {
  const box = await phone.getByText(DESTINATION).boundingBox();
  assert.ok(box, 'the trip card has no bounding box');
  await page.mouse.move(box.x, box.y);
  await page.mouse.down();
  await page.mouse.move(box.x + 220, box.y, { steps: 12 });
  await page.mouse.up();
}

async function saveTripDetails(phone: FrameLocator): Promise<void> {
  await phone.getByText(PURPOSE_LABEL, { exact: true }).click();
  await phone.getByRole('textbox', { name: 'Client' }).fill(CLIENT_NAME);
  await clickButton(phone, 'Save');
  await phone.getByRole('heading', { name: 'No trips to classify' }).waitFor();
}

async function assertReportHasTrip(
  page: Page,
  phone: FrameLocator,
  expectedDeduction: string,
): Promise<void> {
  await clickButton(phone, 'Reports');
  await phone.getByText(expectedDeduction).filter({ visible: true }).first().waitFor();
  const [logPage] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(phone, 'Export PDF'),
  ]);
  const rowText = await logPage.getByRole('row').filter({ hasText: DESTINATION }).innerText();
  for (const expectedText of [CLIENT_NAME, PURPOSE_LABEL, expectedDeduction]) {
    assert.ok(rowText.includes(expectedText), `log row "${rowText}" lacks "${expectedText}"`);
  }
}

const { values: options } = parseArgs({ options: { url: { type: 'string' } } });

await withPreviewServer(options.url, async (baseURL) => {
  await using browser = await launchChromium();
  const { page, consoleProblems } = await createPreviewPage(browser, {
    baseURL,
    viewport: { width: 1280, height: 900 },
  });
  const phone = page.frameLocator('iframe');
  const requestedOrigins = new Set<string>();
  page.context().on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  try {
    await page.goto('/preview.html?fixedTime=2026-11-10T15:00:00-06:00');
    await completeOnboarding(phone);
    const deduction = await simulateDrive(page, phone);
    await swipeCardRight(page, phone);
    await saveTripDetails(phone);
    await page.reload();
    await assertReportHasTrip(page, phone, deduction);
  } catch (error) {
    console.error(consoleProblems.join('\n'));
    await page.screenshot({ path: 'screenshots/main-path-failed.png' });
    throw error;
  }

  assert.deepEqual(consoleProblems, []);
  assert.deepEqual([...requestedOrigins], [new URL(baseURL).origin]);
  console.log('A simulated drive reached the report and the exported log.');
});
