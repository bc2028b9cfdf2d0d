import { screen, waitFor } from '@testing-library/react-native';
import { saveRate } from '../../src/operations/settings/editRates';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { buildTrip } from '../helpers/buildTrip';
import { pressButton } from '../helpers/formControls';
import { goBack, openRoute, waitForRoute } from '../helpers/nativeControls';
import { readSharedFile } from '../helpers/readExports';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';

/** Loads `route` with two trips worth $7.25 each, and covers it with a screen that reads no trips. */
async function renderCoveredRoute(route) {
  const trips = ['first', 'second'].map((id) => buildTrip({ id, miles: '10', status: 'business' }));
  const app = await renderApp({ trips, route });
  await screen.findAllByLabelText(/\$14\.50/);
  if (route === 'Reports') await screen.findByText('No business trips in 2025');
  await openRoute('About');
  return { ...app, findTrips: jest.spyOn(app.core.database.trips, 'findTrips') };
}

describe.each(['Reports', 'AllTrips'])('%s', (route) => {
  test('reads nothing while it is covered', async () => {
    const { core, findTrips } = await renderCoveredRoute(route);

    await classifyTrips(core, ['first'], 'personal');

    expect(findTrips).not.toHaveBeenCalled();
  });

  test('reads nothing on return if nothing has changed', async () => {
    const { findTrips } = await renderCoveredRoute(route);

    await goBack();

    await waitForRoute(route);
    expect(findTrips).not.toHaveBeenCalled();
  });

  test('shows on return a trip that was added meanwhile', async () => {
    const { core } = await renderCoveredRoute(route);
    await core.database.trips.insertTrips([buildTrip({ miles: '10', status: 'business' })]);

    await goBack();

    expect((await screen.findAllByLabelText(/\$21\.75/))[0]).toBeVisible();
  });

  test('applies on return a rate that was changed meanwhile', async () => {
    const { core } = await renderCoveredRoute(route);
    await saveRate(core, '2026-01-01', '80');

    await goBack();

    expect((await screen.findAllByLabelText(/\$16\.00/))[0]).toBeVisible();
  });
});

test('an export that starts before the report has reloaded has the new trip', async () => {
  const { core, services, user, findTrips } = await renderCoveredRoute('Reports');
  await core.database.trips.insertTrips([buildTrip({ id: 'added-trip', status: 'business' })]);
  const trips = await readTrips(core);
  const pendingRead = Promise.withResolvers();
  findTrips.mockImplementation(async ({ range }) =>
    range.startDate === '2026-01-01' ? pendingRead.promise : [],
  );
  await goBack();

  await pressButton(user, 'CSV');
  pendingRead.resolve(trips);

  await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(1));
  expect(readSharedFile(services).text).toContain('added-trip');
});
