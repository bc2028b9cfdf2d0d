// Prints the exports with Chromium, checks their layout and totals, and keeps the PDFs for reading.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { launchChromium } from './browser/launchChromium';
import { DOCUMENTS } from './printedPdf/documents';
import { findOverflows, sumLogColumns } from './printedPdf/pageInspection';

const OUTPUT_DIRECTORY = join('.cache', 'pdf');
/** Wider than the system fonts of iOS and Android. */
const WIDE_FONT_RULE = "body { font-family: 'DejaVu Sans', Verdana; }";

async function checkLayout(page: Page, fileName: string): Promise<void> {
  assert.deepEqual(await page.evaluate(findOverflows), [], `${fileName} overflows`);
  const expectedPageCount = await page.locator('.page').count();
  const path = join(OUTPUT_DIRECTORY, fileName);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
  assert.equal(pageCount, expectedPageCount, `${fileName} has the wrong page count`);
  console.log(`${path}: ${expectedPageCount} pages, no overflow`);
}

async function checkTotals(page: Page, expectedTripCount: number): Promise<void> {
  assert.equal(await page.locator('tr.trip').count(), expectedTripCount);
  const columns = await page.evaluate(sumLogColumns);
  assert.ok(columns.length >= 2, 'the total row lacks the miles or the deduction');
  for (const column of columns) assert.equal(column.rowSumHundredths, column.totalHundredths);
}

await using browser = await launchChromium();
const page = await browser.newPage();
await page.emulateMedia({ media: 'print' });
for (const { name, expectedTripCount, renderHtml } of DOCUMENTS) {
  await page.setContent(await renderHtml());
  await checkTotals(page, expectedTripCount);
  await checkLayout(page, `${name}.pdf`);
  await page.addStyleTag({ content: WIDE_FONT_RULE });
  await checkLayout(page, `${name}-wide-font.pdf`);
}
