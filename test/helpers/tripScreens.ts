import { fillField, findButton, pressButton, pressButtons } from './formControls';
import { waitForRoute } from './nativeControls';
import { renderApp } from './renderApp';
import { readTrips } from './storedData';

/** Renders the app with Trip Detail open on `trip`. `options` are those of `renderApp`. */
export async function renderTripDetail(trip, options = {}) {
  const app = await renderApp({
    trips: [trip],
    route: 'TripDetail',
    params: { tripId: trip.id },
    ...options,
  });
  await findButton('Save');
  return app;
}

/** Renders the app with the Tour form open on `trips`. */
export function renderTour(trips, earlierTrips = []) {
  const params = { tripIds: trips.map((trip) => trip.id) };
  return renderApp({ trips: [...earlierTrips, ...trips], route: 'Tour', params });
}

/** Presses `buttonName`, waits for the return to the Inbox, and resolves to the stored trips. */
export async function submitForm({ core, user }, buttonName = 'Save') {
  await pressButton(user, buttonName);
  await waitForRoute('Inbox');
  return readTrips(core);
}

export async function chooseTripAction(user, name) {
  await pressButtons(user, 'Trip actions', name);
}

export async function fillManualTrip(user, miles = '12.4') {
  await fillField(user, 'From', 'Office');
  await fillField(user, 'To', '36 Dover Street');
  await fillField(user, 'Miles', miles);
}
