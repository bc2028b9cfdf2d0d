import { screen, waitFor } from '@testing-library/react-native';
import { fillField, findButton, pressButton, setSwitch } from '../helpers/formControls';
import { pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

test('applies battery saver to the location configuration', async () => {
  const { services } = await renderApp({ route: 'Settings', settings: { autoTracking: true } });

  await setSwitch('Battery saver', true);

  await waitFor(() => expect(services.location.configuration.batterySaver).toBe(true));
});

test('saves the minimum trip distance', async () => {
  const { user } = await renderApp({ route: 'Settings' });

  await pressButton(user, 'Minimum trip, 0.3 mi');
  await fillField(user, 'Distance', '.5');
  await pressButton(user, 'Save');

  expect(await findButton('Minimum trip, 0.5 mi')).toBeOnTheScreen();
});

test('rejects a minimum distance that would discard ordinary drives', async () => {
  const { user } = await renderApp({ route: 'Settings' });

  await pressButton(user, /^Minimum trip/);
  await fillField(user, 'Distance', '30');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter 0 to 2 miles.')).toBeOnTheScreen();
});

test('asks before it discards the text in a sheet', async () => {
  const { services, user } = await renderApp({ route: 'Settings' });
  await pressButton(user, /^Minimum trip/);
  await fillField(user, 'Distance', '1');

  await pressButton(user, 'Close');
  await pressDialogButton(services, 'Keep editing');

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1');
});

test('saves the name and brokerage', async () => {
  const { core, user } = await renderApp({ route: 'Settings' });

  await pressButton(user, /^Name on reports/);
  await fillField(user, 'Name', ' Sample Agent ');
  await fillField(user, 'Brokerage', 'Sample Realty');
  await pressButton(user, 'Save');

  await waitForRoute('Settings');
  expect(core.settingsStore.settings).toMatchObject({
    agentName: 'Sample Agent',
    brokerageName: 'Sample Realty',
  });
});

test.each([
  [null, /No backup yet/],
  ['2026-03-02T03:00:00.000Z', /Last backup Mar 1, 2026/],
])('with lastBackupAt %s, the Back up row matches %s', async (lastBackupAt, expectedName) => {
  await renderApp({ route: 'Settings', settings: { lastBackupAt } });

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

test('About credits the town data', async () => {
  const { user } = await renderApp({ route: 'Settings' });

  await pressButton(user, 'About and privacy');

  expect(await screen.findByText(/GeoNames, CC BY 4.0/)).toBeOnTheScreen();
});
