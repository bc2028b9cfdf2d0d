import { screen, within } from '@testing-library/react-native';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { buildTour } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { createAppServices } from '../helpers/createAppServices';
import { mockErrorLog } from '../helpers/expectedErrors';
import { pressButton } from '../helpers/formControls';
import { getCurrentRoute, performSwipe, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { simulateDiskError } from '../helpers/sqlStatements';

test('a card shows miles, value, date, stops and times', async () => {
  const trip = buildTrip({ miles: '12.4', startTime: '14:05', durationMinutes: 26 });
  await renderApp({ trips: [trip] });

  const card = within(await screen.findByTestId(`card-${trip.id}`));

  for (const text of [
    '12.4 mi',
    '$8.99',
    'Today',
    'Office',
    '2:05 PM',
    '418 Alder Court',
    '2:31 PM',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('an imported trip without times shows no time', async () => {
  const trip = buildTrip({ source: 'import', hasTimes: false, durationMinutes: 0 });
  await renderApp({ trips: [trip] });

  expect(await screen.findByTestId(`card-${trip.id}`)).not.toHaveTextContent(/AM|PM/);
});

test('a low-speed trip says that it might not be a drive', async () => {
  await renderApp({ trips: [buildTrip({ isLowSpeed: true })] });

  expect(await screen.findByText('Might not be a drive')).toBeOnTheScreen();
});

test('a tour marks the trip that might not be a drive', async () => {
  await renderApp({ trips: buildTour(3, (index) => ({ isLowSpeed: index === 1 })) });

  expect(await screen.findByText('Might not be a drive')).toBeOnTheScreen();
});

test('an unnamed stop opens its label editor', async () => {
  const trip = buildTrip({ end: { nearestTown: 'Frisco, TX' } });
  const { user } = await renderApp({ trips: [trip] });

  await user.press(await screen.findByText('Near Frisco, TX · Name it'));

  await waitForRoute('TripDetail');
  expect(getCurrentRoute().params).toEqual({ tripId: trip.id, editedStopIndex: 1 });
});

test('a route that was marked personal three times is suggested as personal', async () => {
  const stops = {
    start: { position: SAMPLE_PLACES.home.position },
    end: { position: SAMPLE_PLACES.gym.position },
  };
  const history = ['2026-01-05', '2026-01-06', '2026-01-07'].map((date) =>
    buildTrip({ ...stops, date, status: 'personal', classifiedBy: 'user' }),
  );
  await renderApp({ trips: [...history, buildTrip(stops)] });

  expect(await screen.findByText('You usually mark this route personal')).toBeOnTheScreen();
});

test('one swipe right classifies a whole tour and opens its form', async () => {
  const trips = buildTour(4);
  const { core } = await renderApp({ trips });
  await screen.findByText('4 trips in a row');

  await performSwipe(`swipe-${trips[0].id}`, 'right');

  await waitForRoute('Tour');
  expect(getCurrentRoute().params).toEqual({ tripIds: trips.map((trip) => trip.id) });
  expect(await core.database.trips.countTrips({ statuses: ['business'] })).toBe(4);
});

test('an expanded tour lets one trip be classified alone', async () => {
  const trips = buildTour(4);
  const { core, user } = await renderApp({ trips });
  await pressButton(user, '4 trips in a row');

  const card = within(await screen.findByTestId(`card-${trips[2].id}`));
  await user.press(card.getByRole('button', { name: 'Personal' }));

  await screen.findByText('3 trips to classify');
  expect(await core.database.trips.findByIds([trips[2].id])).toMatchObject([
    { status: 'personal' },
  ]);
});

test('a failed read shows an error, and Retry loads the trips', async () => {
  const services = createAppServices();
  mockErrorLog(services);
  const { user } = await renderApp({
    services,
    trips: [buildTrip()],
    prepareCore: () => simulateDiskError(services),
  });
  await screen.findByText('Couldn’t load your trips');

  services.sqlite.onStatement = null;
  await pressButton(user, 'Retry');

  expect(await screen.findByText('1 trip to classify')).toBeOnTheScreen();
});
