import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../../src/domain/limits';
import { pressButton } from '../pageActions';
import type { Scenario } from '../Scenario';

const route = { name: 'Import' } as const;

const REFUSED_FILES = {
  encoding: Buffer.from('Date,Miles,To\n3/4/26,5,Café\n', 'latin1'),
  empty: Buffer.from(''),
  'no-trips': Buffer.from('Date,Miles\n'),
  quote: Buffer.from('Date,Miles,To\n3/4/26,5,"Bank\n'),
  size: Buffer.alloc(MAX_IMPORT_BYTES + 1),
  'row-count': Buffer.from(`Date,Miles\n${'3/4/26,5\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`),
};

async function chooseFile(
  page: Page,
  name: string,
  buffer: Buffer = readFileSync(`test/import/fixtures/${name}`),
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a CSV file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer });
}

async function importMileIqFile(page: Page): Promise<void> {
  await chooseFile(page, 'mileiq.csv');
  await pressButton(page, 'Import 5 trips');
}

export const scenarios: Scenario[] = [
  { name: 'intro', route },
  { name: 'mapping', route, preparePage: (page) => chooseFile(page, 'unknownColumns.csv') },
  {
    name: 'mapping-columns',
    route,
    async preparePage(page) {
      await chooseFile(page, 'mileiq.csv');
      await pressButton(page, 'Columns');
      await page.getByRole('button', { name: /^Miles,/ }).click();
    },
  },
  { name: 'year-question', route, preparePage: (page) => chooseFile(page, 'ambiguous.csv') },
  {
    name: 'round-trip-question',
    route,
    async preparePage(page) {
      await chooseFile(page, 'ambiguous.csv');
      await pressButton(page, '2025');
    },
  },
  {
    name: 'preview',
    route,
    trips: [{}],
    isFullHeight: true,
    preparePage: (page) => chooseFile(page, 'mileiq.csv'),
  },
  {
    name: 'classification-question',
    route,
    preparePage: (page) => chooseFile(page, 'spreadsheet.csv'),
  },
  {
    name: 'skipped-rows',
    route,
    async preparePage(page) {
      await chooseFile(page, 'skippedRows.csv');
      await pressButton(page, 'skipped rows');
    },
  },
  {
    name: 'progress',
    route,
    async preparePage(page) {
      await page.evaluate(() => {
        preview.services.sqlite.onStatement = (sql) =>
          sql.startsWith('INSERT') ? new Promise(() => undefined) : undefined;
      });
      await chooseFile(
        page,
        'log.csv',
        Buffer.from(`Date,Miles,Type\n${'3/4/26,5,Business\n'.repeat(2_500)}`),
      );
      await pressButton(page, 'Import 2,500 trips');
    },
  },
  { name: 'result', route, preparePage: importMileIqFile },
  {
    name: 'all-duplicates',
    route,
    async preparePage(page) {
      await importMileIqFile(page);
      await pressButton(page, 'Done');
      await page.evaluate(() => {
        preview.navigation.navigate('Import');
      });
      await chooseFile(page, 'mileiq.csv');
    },
  },
  ...Object.entries(REFUSED_FILES).map(([cause, buffer]) => ({
    name: `refused-${cause}`,
    route,
    async preparePage(page: Page) {
      await chooseFile(page, 'Mileage 2026.csv', buffer);
      await page.getByText('Can’t import this file').waitFor();
    },
  })),
];
