import { screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { findButton, pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { failNextStatement } from '../helpers/sqlStatements';

const oldTrip = buildTrip({ date: '2026-02-08' });

test('shows the trip count and the contents of the backup file', async () => {
  await renderApp({ route: 'Backup', trips: [buildTrip(), buildTrip()] });

  expect(await screen.findByText('2 trips')).toBeVisible();
  expect(screen.getByText(/holds your locations and clients/)).toBeVisible();
});

test('records the date once the user confirms that the shared file was saved', async () => {
  const { core, services, user } = await renderApp({ route: 'Backup' });

  await pressButton(user, 'Back up now');
  await pressButton(user, 'Yes, it’s saved');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  expect(services.sharer.sharedFiles).toMatchObject([{ fileType: 'backup' }]);
  expect(core.settingsStore.settings.lastBackupAt).toBe('2026-03-10T21:00:00.000Z');
});

test('records no date if the file was not saved', async () => {
  const { user } = await renderApp({ route: 'Backup' });

  await pressButton(user, 'Back up now');
  await pressButton(user, 'No, not now');

  expect(await screen.findByRole('heading', { name: 'None yet' })).toBeVisible();
});

test('reports a full disk and shares nothing', async () => {
  const { services, user } = await renderApp({ route: 'Backup' });
  mockErrorLog(services);
  failNextStatement(services, /^VACUUM/);

  await pressButton(user, 'Back up now');

  expect((await pressDialogButton(services, 'OK')).message).toContain('out of storage');
  expect(services.sharer.sharedFiles).toEqual([]);
});

test('the Inbox reminder appears after 30 days and opens the screen', async () => {
  const { user } = await renderApp({ trips: [oldTrip] });

  await pressButton(user, 'Back up');

  expect(await findButton('Back up now')).toBeVisible();
});

test('the Inbox reminder can be dismissed', async () => {
  const { user } = await renderApp({
    trips: [oldTrip],
    settings: { hasSeenSwipeHint: true, lastBackupAt: '2026-01-20T18:00:00.000Z' },
  });
  await screen.findByText(/Your trips since Jan 20, 2026/);

  await pressButton(user, 'Dismiss');

  await waitFor(() => expect(screen.queryByText('Time to back up')).toBeNull());
});
