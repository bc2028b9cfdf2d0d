import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { failNextStatement } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';

function renderDeleteAllData() {
  return renderApp({ route: 'DeleteAllData', trips: [buildTrip()] });
}

test.each(['DELET', 'delete'])('the Delete button stays disabled after typing %s', async (text) => {
  const { user } = await renderDeleteAllData();

  await fillField(user, 'Type DELETE', text);

  expect(await screen.findByText('Type DELETE in capital letters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

test('deletes the log after DELETE is typed, and returns to onboarding', async () => {
  const { core, user } = await renderDeleteAllData();

  await fillField(user, 'Type DELETE', 'DELETE ');
  await pressButton(user, 'Delete all data');

  await screen.findByText('All data deleted');
  expect(await findButton('Get started')).toBeVisible();
  expect(await readTrips(core)).toEqual([]);
});

test('offers a backup first', async () => {
  const { user } = await renderDeleteAllData();

  await pressButton(user, 'Back up first');

  expect(await findButton('Back up now')).toBeVisible();
});

test('reports a failure and keeps the log', async () => {
  const { core, services, user } = await renderDeleteAllData();
  mockErrorLog(services);
  failNextStatement(services, /^COMMIT/);

  await fillField(user, 'Type DELETE', 'DELETE');
  await pressButton(user, 'Delete all data');

  expect((await pressDialogButton(services, 'OK')).title).toBe('Couldn’t delete everything');
  expect(await readTrips(core)).toHaveLength(1);
});
