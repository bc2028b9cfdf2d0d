import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { chooseRadio, findButton, pressButton } from '../helpers/formControls';
import { getCurrentRoute, goBack, pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { simulateFullDisk } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { getFixturePath, importCsv, readFixture } from './importHelpers';

async function chooseFixture(fileName, options = {}) {
  const app = await renderApp({ route: 'Import', ...options });
  app.services.files.pickedPath = getFixturePath(fileName);
  await pressButton(app.user, 'Choose a CSV file');
  return app;
}

test('the preview shows the trips, miles, dates and deduction', async () => {
  await chooseFixture('mileiq.csv');

  expect(await screen.findByRole('heading', { name: '5 trips' })).toBeVisible();
  expect(screen.getByText('43.6 mi · Oct 6 – Dec 31, 2025')).toBeVisible();
  expect(screen.getByLabelText('Business · 2 trips, 30.8 mi')).toBeVisible();
  expect(screen.getByLabelText('Deduction, $21.56')).toBeVisible();
});

test('the result opens the imported trips', async () => {
  const { user } = await chooseFixture('mileiq.csv');
  await pressButton(user, 'Import 5 trips');

  await pressButton(user, 'See the trips');

  expect(await screen.findByRole('heading', { name: 'December, 9.5 mi, $6.65' })).toBeVisible();
});

test('Undo removes the imported trips', async () => {
  const { core, user } = await chooseFixture('mileiq.csv');
  await pressButton(user, 'Import 5 trips');

  await pressButton(user, /^Undo import/);

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(await readTrips(core)).toEqual([]);
});

test('the screen shows progress and stays open during the write', async () => {
  const { core, user } = await chooseFixture('mileiq.csv');
  jest.spyOn(core.database, 'saveImport').mockImplementation((_records, onProgress) => {
    onProgress(0.4);
    return new Promise(() => {});
  });
  await pressButton(user, 'Import 5 trips');
  await screen.findByRole('progressbar', { value: { now: 40 } });

  await goBack();

  expect(getCurrentRoute().name).toBe('Import');
});

test('a file without classifications is imported only after the user answers', async () => {
  const { core, user } = await chooseFixture('spreadsheet.csv');
  expect(await findButton('Import 3 trips')).toBeDisabled();

  await chooseRadio(user, 'Business');
  await pressButton(user, 'Import 3 trips');

  await screen.findByText('Import complete');
  expect(await core.database.trips.countTrips({ statuses: ['business'] })).toBe(3);
});

test('the user maps columns that have unknown names', async () => {
  const { user } = await chooseFixture('unknownColumns.csv');

  await pressButton(user, 'Date, None');
  await chooseRadio(user, 'When');
  await screen.findByText('Show us where to find the miles.');
  await pressButton(user, 'Miles, None');
  await chooseRadio(user, 'How far');
  await screen.findByText(/A date and miles are enough/);
  await pressButton(user, 'Preview trips');

  expect(await screen.findByText('18.4 mi · Apr 7 – Apr 19, 2025')).toBeVisible();
});

test('the user switches ambiguous dates to day first', async () => {
  const { user } = await chooseFixture('quickbooks.csv');

  await pressButton(user, /^Dates.*Month first/);
  await chooseRadio(user, 'Day first');

  expect(await screen.findByText('14.0 mi · May 8 – Sep 8, 2025')).toBeVisible();
});

test('each skipped row has its number and reason', async () => {
  const { user } = await chooseFixture('skippedRows.csv');

  await pressButton(user, /^5 skipped rows/);

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Miles: “about 8” isn’t a number.')).toBeOnTheScreen();
  expect(screen.getByText('Rows 5–6')).toBeOnTheScreen();
});

test('a file that was imported before has nothing to import', async () => {
  await chooseFixture('mileiq.csv', {
    prepareCore: (core) => importCsv(core, readFixture('mileiq.csv')),
  });

  expect(await screen.findByText('Nothing new to import')).toBeVisible();
  expect(screen.getByText('5 duplicates')).toBeVisible();
});

test('Leave vehicles out imports the trips and creates no vehicle', async () => {
  const { core, user } = await chooseFixture('quickbooks.csv', { trips: [buildTrip()] });
  await screen.findByText('Hatchback becomes your first vehicle');

  await pressButton(user, 'Leave vehicles out');
  await pressButton(user, 'Import 2 trips');

  await screen.findByText('Import complete');
  expect(core.settingsStore.vehicles).toEqual([]);
});

test('a failed import says why and keeps the preview', async () => {
  const { services, user } = await chooseFixture('quickbooks.csv');
  mockErrorLog(services);
  simulateFullDisk(services);

  await pressButton(user, 'Import 2 trips');

  expect((await pressDialogButton(services, 'OK')).message).toMatch('out of storage');
  expect(await findButton('Import 2 trips')).toBeEnabled();
});

test.each([
  ['not UTF-8', Buffer.from('Date,Miles,To\n3/4/26,5,Café\n', 'latin1'), /Save As > CSV UTF-8/],
  ['over the size limit', Buffer.alloc(MAX_IMPORT_BYTES + 1), /25 MB/],
])('a file that is %s is refused with the cause', async (_description, bytes, expected) => {
  const { services, user } = await renderApp({ route: 'Import' });
  services.files.pickedPath = join(services.files.exportDirectory, '..', 'log.csv');
  writeFileSync(services.files.pickedPath, bytes);

  await pressButton(user, 'Choose a CSV file');

  expect(await screen.findByText(expected)).toBeVisible();
});

test('the screen asks for a missing year and about round trips before the preview', async () => {
  const { user } = await chooseFixture('ambiguous.csv');

  await pressButton(user, '2025');
  await pressButton(user, /^No, they’re one way/);

  expect(await screen.findByText(/^24.0 mi · Jan 6 .* 2025$/)).toBeVisible();
});
