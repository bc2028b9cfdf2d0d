import type { FileChooser, Page } from 'playwright-core';
import { buildSampleTrip } from '../../../dev/sample/buildSampleTrip';
import type { Scenario } from '../Scenario';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup');
  await (await fileChooser).setFiles(file);
}

/** Starts on the Backup screen. Makes a backup, adds two trips, and chooses the backup. */
async function previewBackup(page: Page): Promise<void> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  const backupPath = await (await download).path();
  await pressButton(page, 'Yes, it’s saved');
  const trips = [
    buildSampleTrip({ date: '2026-11-09', startTime: '06:00', stops: ['home', 'gym'] }).trip,
    buildSampleTrip({ date: '2026-11-10', startTime: '16:00', stops: ['office', 'home'] }).trip,
  ];
  await page.evaluate((data) => preview.storeData(data), { trips });
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, backupPath);
  await page.getByText('In this backup').waitFor();
}

async function restoreBackup(page: Page): Promise<void> {
  await previewBackup(page);
  await pressButton(page, 'Restore this backup');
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
      await pressButton(page, 'Back up now');
      await page.getByRole('progressbar', { name: 'Backup progress' }).waitFor();
    },
  },
  {
    name: 'confirmation',
    route: { name: 'Backup' },
    async preparePage(page) {
      await pressButton(page, 'Back up now');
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
      await pressButton(page, 'Restore this backup');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'restore-done',
    hasSampleYear: true,
    route: { name: 'Backup' },
    preparePage: restoreBackup,
  },
  {
    name: 'restore-undo',
    route: { name: 'Backup' },
    async preparePage(page) {
      await restoreBackup(page);
      await pressButton(page, 'Done');
      await pressButton(page, 'Restore from a backup');
    },
  },
  {
    name: 'restore-undone',
    route: { name: 'Backup' },
    async preparePage(page) {
      await restoreBackup(page);
      await pressButton(page, 'Undo restore');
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
      await pressButton(page, 'Delete all data');
      await page.getByText('All data deleted').waitFor();
    },
  },
];
