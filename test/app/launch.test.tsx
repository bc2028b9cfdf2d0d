import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { FORMAT_VERSION } from '../../src/database/formatVersion';
import { buildTrip } from '../helpers/buildTrip';
import { createAppServices } from '../helpers/createAppServices';
import { failNextOpen, mockErrorLog } from '../helpers/expectedErrors';
import { findButton, pressButton } from '../helpers/formControls';
import { getCurrentRoute, getHeaderTitle, goBack, waitForRoute } from '../helpers/nativeControls';
import { closeApp, renderApp, startHeadlessApp } from '../helpers/renderApp';

test('opens Onboarding at the first launch', async () => {
  await renderApp({ settings: { onboarded: false } });

  expect(getCurrentRoute().name).toBe('Onboarding');
});

test('opens the Inbox once onboarded', async () => {
  await renderApp();

  expect(getCurrentRoute().name).toBe('Inbox');
});

test('returns from Restore to Onboarding', async () => {
  await renderApp({ settings: { onboarded: false }, route: 'Restore' });

  await goBack();

  expect(getCurrentRoute().name).toBe('Onboarding');
});

test('replaces Restore with the Inbox when onboarding ends', async () => {
  const { core } = await renderApp({ settings: { onboarded: false }, route: 'Restore' });

  await act(() => core.database.settings.updateSettings({ onboarded: true }));

  await waitForRoute('Inbox');
});

test('sets the header title of a route', async () => {
  await renderApp({ route: 'ManualTrip' });

  expect(getHeaderTitle()).toBe('Manual Trip');
});

test('closes Manual Trip with its Cancel button', async () => {
  const { user } = await renderApp({ route: 'ManualTrip' });

  await pressButton(user, 'Cancel');

  await waitForRoute('Inbox');
});

test('shows an error when the database fails to open', async () => {
  const services = createAppServices();
  failNextOpen(services);

  await render(<App runtime={startHeadlessApp(services)} />);

  expect(await screen.findByText('Couldn’t open your log')).toBeOnTheScreen();
});

test('asks for an update when a newer version saved the database', async () => {
  const services = createAppServices();
  mockErrorLog(services);
  const connection = await services.sqlite.openConnection();
  await connection.execAsync(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  await connection.closeAsync();

  await render(<App runtime={startHeadlessApp(services)} />);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

test('opens the same trips on Retry after a failed open', async () => {
  const { services } = await renderApp({ trips: [buildTrip()] });
  await closeApp();
  failNextOpen(services);
  const runtime = startHeadlessApp(services);
  await render(<App runtime={runtime} />);

  await userEvent.press(await findButton('Retry'));

  await waitForRoute('Inbox');
  const { database } = await runtime.getCore();
  expect(await database.trips.countTrips({})).toBe(1);
});
