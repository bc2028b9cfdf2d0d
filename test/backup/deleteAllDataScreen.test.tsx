import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { failNextStatement } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';

function renderScreen() {
  return renderApp({ route: 'DeleteAllData', trips: [buildTrip()] });
}

test.each(['DELET', 'delete'])('stays disabled after typing %s', async (text) => {
  const { user } = await renderScreen();

  await fillField(user, 'Type DELETE', text);

  expect(await screen.findByText('Type DELETE in capital letters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
});

test('deletes the log after DELETE is typed, and returns to onboarding', async () => {
  const { core, user } = await renderScreen();

  await fillField(user, 'Type DELETE', 'DELETE ');
  await pressButton(user, 'Delete all data');

  await screen.findByText('All data deleted');
  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await readTrips(core)).toEqual([]);
});

test('offers a backup first', async () => {
  const { user } = await renderScreen();

  await pressButton(user, 'Back up first');

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeVisible();
});

test('reports a failure and keeps the log', async () => {
  const { core, services, user } = await renderScreen();
  jest.spyOn(services.logger, 'logError').mockImplementation();
  failNextStatement(services, /^COMMIT/);

  await fillField(user, 'Type DELETE', 'DELETE');
  await pressButton(user, 'Delete all data');

  expect((await pressDialogButton(services, 'OK')).title).toBe('Couldn’t delete everything');
  expect(await readTrips(core)).toHaveLength(1);
});
