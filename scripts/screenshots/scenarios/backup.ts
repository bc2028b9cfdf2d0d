import type { FileChooser, Page } from 'playwright-core';
import { buildSampleTrip } from '../../../dev/sample/buildSampleTrip';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons('Choose a backup')(page);
  await (await fileChooser).setFiles(file);
}

/** Starts on the Backup screen. Makes a backup, adds two trips, and chooses the backup. */
async function previewBackup(page: Page): Promise<void> {
  const download = page.waitForEvent('download');
  await pressButtons('Back up now')(page);
  const backupPath = await (await download).path();
  await pressButtons('Yes, it’s saved')(page);
  const trips = [
    buildSampleTrip({ date: '2026-11-09', startTime: '06:00', stops: ['home', 'gym'] }).trip,
    buildSampleTrip({ date: '2026-11-10', startTime: '16:00', stops: ['office', 'home'] }).trip,
  ];
  await page.evaluate((data) => preview.storeData(data), { trips });
  await pressButtons('Restore from a backup')(page);
  await chooseFile(page, backupPath);
  await page.getByText('In this backup').waitFor();
}

async function restoreBackup(page: Page): Promise<void> {
  await previewBackup(page);
  await pressButtons('Restore this backup')(page);
  await page.getByText('Your log is restored').waitFor();
}

/** Makes the first statement that matches `source` wait forever. */
function suspendStatement(page: Page, source: string): Promise<void> {
  return page.evaluate((patternSource) => {
    preview.services.sqlite.onStatement = (sql) =>
      new RegExp(patternSource).test(sql) ? new Promise(() => undefined) : undefined;
  }, source);
}

export const scenarios: Scenario[] = [
  { name: 'first', route: { name: 'Backup' } },
  { name: 'main', hasSampleYear: true, route: { name: 'Backup' } },
  {
    name: 'progress',
    route: { name: 'Backup' },
    async preparePage(page) {
      await suspendStatement(page, 'rowId.*rate_periods');
      await pressButtons('Back up now')(page);
      await page.getByRole('progressbar', { name: 'Backup progress' }).waitFor();
    },
  },
  {
    name: 'confirmation',
    route: { name: 'Backup' },
    async preparePage(page) {
      await pressButtons('Back up now')(page);
      await page.getByText('Did you save the file?').waitFor();
    },
  },
  { name: 'reminder', hasSampleYear: true, settings: { lastBackupAt: '2026-09-28T18:00:00.000Z' } },
  { name: 'restore-start', route: { name: 'Restore' } },
  {
    name: 'restore-refused',
    route: { name: 'Restore' },
    async preparePage(page) {
      await chooseFile(page, {
        name: 'trips.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from('Date,Miles'),
      });
      await page.getByText('Can’t restore this file').waitFor();
    },
  },
  {
    name: 'restore-preview',
    hasSampleYear: true,
    route: { name: 'Backup' },
    preparePage: previewBackup,
  },
  {
    name: 'restore-progress',
    route: { name: 'Backup' },
    async preparePage(page) {
      await previewBackup(page);
      await suspendStatement(page, 'COMMIT');
      await pressButtons('Restore this backup')(page);
      await page.getByText('Restoring your log…').waitFor();
    },
  },
  {
    name: 'restore-done',
    trips: [{ date: '2026-11-06', stops: ['office', 'alderCourt'] }],
    route: { name: 'Backup' },
    preparePage: restoreBackup,
  },
  {
    name: 'restore-undo',
    route: { name: 'Backup' },
    async preparePage(page) {
      await restoreBackup(page);
      await pressButtons('Done')(page);
      await pressButtons('Restore from a backup')(page);
    },
  },
  {
    name: 'restore-undone',
    route: { name: 'Backup' },
    async preparePage(page) {
      await restoreBackup(page);
      await pressButtons('Undo restore')(page);
      await page.getByRole('alertdialog').getByRole('button', { name: 'Undo restore' }).click();
      await page.getByText('Restore undone').waitFor();
    },
  },
  { name: 'delete', hasSampleYear: true, route: { name: 'DeleteAllData' } },
  {
    name: 'delete-done',
    route: { name: 'DeleteAllData' },
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'Type DELETE' }).fill('DELETE');
      await pressButtons('Delete all data')(page);
      await page.getByText('All data deleted').waitFor();
    },
  },
];
