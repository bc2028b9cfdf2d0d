import { act, render } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { buildTrip } from '../helpers/buildTrip';
import { getCurrentRoute, goBack, waitForRoute } from '../helpers/nativeControls';
import { closeApp, renderApp, startHeadlessApp } from '../helpers/renderApp';

const trip = buildTrip();

async function tapNotification(services, tripId) {
  await act(() => services.notifier.getHandlers().handleOpen(tripId));
}

async function createClosedAppServices() {
  const { services } = await renderApp({ trips: [trip] });
  await closeApp();
  return services;
}

test('a reminder opens its trip', async () => {
  const { services } = await renderApp({ trips: [trip] });

  await tapNotification(services, trip.id);

  expect(getCurrentRoute()).toMatchObject({ name: 'TripDetail', params: { tripId: trip.id } });
});

test('a reminder opens its trip from a cold start', async () => {
  const services = await createClosedAppServices();
  const runtime = startHeadlessApp(services);

  await services.notifier.getHandlers().handleOpen(trip.id);
  await render(<App runtime={runtime} />);

  await waitForRoute('TripDetail');
  expect(getCurrentRoute().params).toEqual({ tripId: trip.id });
});

test('a tap that is delivered twice opens one screen', async () => {
  const { services } = await renderApp({ trips: [trip] });

  await tapNotification(services, trip.id);
  await tapNotification(services, trip.id);
  await goBack();

  expect(getCurrentRoute().name).toBe('Inbox');
});

test('a reminder keeps the screen of another open trip', async () => {
  const otherTrip = buildTrip({ startTime: '13:00' });
  const params = { tripId: otherTrip.id };
  const { services } = await renderApp({ trips: [trip, otherTrip], route: 'TripDetail', params });

  await tapNotification(services, trip.id);
  await goBack();

  expect(getCurrentRoute().params).toEqual(params);
});

test('the tracking warning opens the tracking check', async () => {
  const { services } = await renderApp();

  await tapNotification(services, null);

  expect(getCurrentRoute().name).toBe('TrackingCheck');
});

test('a reminder button classifies its trip with no screen mounted', async () => {
  const services = await createClosedAppServices();
  const runtime = startHeadlessApp(services);

  await services.notifier.getHandlers().handleClassify(trip.id, 'business');

  const { database } = await runtime.getCore();
  expect(await database.trips.findByIds([trip.id])).toMatchObject([{ status: 'business' }]);
});
