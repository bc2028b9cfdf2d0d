import { truncateSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { pressButton } from '../helpers/formControls';
import { openRoute, pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { failNextStatement } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { createBackupFile, LATER_DATE } from './backupHelpers';

const backupTrips = [buildTrip(), buildTrip(), buildTrip({ status: 'business', miles: '12.4' })];
const phoneTrips = [buildTrip({ date: '2026-03-02' }), buildTrip({ date: LATER_DATE })];

async function renderWithBackup(options = { route: 'Restore', trips: phoneTrips }) {
  const path = await createBackupFile({ trips: backupTrips, settings: { onboarded: true } });
  const app = await renderApp(options);
  app.services.files.pickedPath = path;
  return app;
}

async function completeRestore(user) {
  await pressButton(user, 'Choose a backup');
  await pressButton(user, 'Restore this backup');
}

test('shows the backup and its effect before it changes anything', async () => {
  const { core, user } = await renderWithBackup();

  await pressButton(user, 'Choose a backup');

  expect(await screen.findByRole('heading', { name: '3 trips' })).toBeVisible();
  expect(screen.getByText('Made Mar 10, 2026 at 3:00 PM')).toBeVisible();
  expect(screen.getByText('1 trip will be removed')).toBeVisible();
  expect(screen.getByLabelText('Replaced, −1')).toBeVisible();
  expect(screen.getByLabelText('In your log afterward, 4')).toBeVisible();
  expect(await readTrips(core)).toEqual(phoneTrips);
});

test('the Inbox shows the restored log', async () => {
  const { user } = await renderWithBackup();

  await completeRestore(user);
  await pressButton(user, 'Done');

  expect(await screen.findByText('$8.99')).toBeVisible();
});

test('Undo is still offered when the screen is opened again', async () => {
  const { core, services, user } = await renderWithBackup();
  await completeRestore(user);
  await pressButton(user, 'Done');
  await openRoute('Restore');

  await pressButton(user, 'Undo restore');
  await pressDialogButton(services, 'Undo restore');

  await screen.findByText('Restore undone');
  expect(await readTrips(core)).toEqual(phoneTrips);
  expect(screen.queryByRole('button', { name: 'Undo restore' })).toBeNull();
});

test('a restore from onboarding goes on to the step after the welcome', async () => {
  const { core, user } = await renderWithBackup({ settings: { onboarded: false } });
  await pressButton(user, 'Restore from a backup');

  await completeRestore(user);
  await pressButton(user, 'Continue');

  expect(await screen.findByRole('heading', { name: /Your log stays/ })).toBeVisible();
  expect(await readTrips(core)).toHaveLength(3);
});

test('names the cause of a refusal and offers another file', async () => {
  const { services, user } = await renderWithBackup();
  truncateSync(services.files.pickedPath, 10_000);

  await pressButton(user, 'Choose a backup');

  expect(await screen.findByText(/This backup is incomplete/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeVisible();
});

test('keeps the preview after a full disk, so that the restore can be retried', async () => {
  const { services, user } = await renderWithBackup();
  mockErrorLog(services);
  failNextStatement(services, /^COMMIT/);
  await completeRestore(user);
  expect((await pressDialogButton(services, 'OK')).message).toContain('out of storage');

  await pressButton(user, 'Restore this backup');

  expect(await screen.findByText('Your log is restored')).toBeVisible();
});
