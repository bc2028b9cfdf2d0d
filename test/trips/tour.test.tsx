import { screen, within } from '@testing-library/react-native';
import { buildShowingsTrack } from '../../dev/fakes/buildTrack';
import { buildTour, TOUR_PLACES } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { TEST_TIMESTAMP } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { chooseRadio, fillField, pressButton } from '../helpers/formControls';
import { getCurrentRoute, performSwipe, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';
import { chooseTripAction, renderTour, renderTripDetail, submitForm } from '../helpers/tripScreens';

const TRIPS = buildTour(3, () => ({ status: 'business' }));

test('a replayed six-house tour takes one swipe, the client’s name and two taps', async () => {
  const app = await renderApp({
    settings: { autoTracking: true },
    prepareCore: (core) => deliverFixes(core, buildShowingsTrack(TEST_TIMESTAMP)),
  });
  const [firstTrip] = await readTrips(app.core);

  await performSwipe(`swipe-${firstTrip.id}`, 'right');
  await app.user.type(await screen.findByLabelText('Client'), 'Sample Buyer');
  const trips = await submitForm(app, 'Save 7 trips');

  expect(trips).toMatchObject(
    Array(7).fill({ status: 'business', clientName: 'Sample Buyer', purposeId: 'showing' }),
  );
});

test('after lunch is classified alone, the rest of the tour takes one swipe and one form', async () => {
  const trips = buildTour(5);
  const app = await renderApp({ trips });
  await pressButton(app.user, '5 trips in a row');
  const lunchCard = within(await screen.findByTestId(`card-${trips[2].id}`));
  await app.user.press(lunchCard.getByRole('button', { name: 'Personal' }));
  await screen.findByText('4 trips in a row');

  await performSwipe(`swipe-${trips[0].id}`, 'right');
  await fillField(app.user, 'Client', 'Sample Buyer');

  const showing = { status: 'business', clientName: 'Sample Buyer' };
  const lunch = { status: 'personal', clientName: null };
  expect(await submitForm(app, 'Save 4 trips')).toMatchObject([
    showing,
    showing,
    lunch,
    showing,
    showing,
  ]);
});

test('the chosen purpose is saved on every trip', async () => {
  const app = await renderTour(TRIPS);

  await pressButton(app.user, 'Purpose, Showing');
  await chooseRadio(app.user, 'Property Preview');

  expect(await submitForm(app, 'Save 3 trips')).toMatchObject(
    Array(3).fill({ purposeId: 'property-preview' }),
  );
});

describe('a house that was shown before', () => {
  const { address, position } = TOUR_PLACES[2];
  const showing = buildTrip({
    date: '2025-12-30',
    status: 'business',
    purposeId: 'showing',
    clientName: 'Sample Buyer',
    propertyAddress: address,
    end: { position },
  });

  async function renderTourFor(clientName) {
    const app = await renderTour(TRIPS, [showing]);
    await fillField(app.user, 'Client', clientName);
    return app;
  }

  async function savePurposeIds(app) {
    const [, ...trips] = await submitForm(app, 'Save 3 trips');
    return trips.map((trip) => trip.purposeId);
  }

  test('suggests its address and says when, across the new year', async () => {
    await renderTour(TRIPS, [showing]);

    expect(await screen.findByLabelText('Address of stop 2')).toHaveDisplayValue(address);
    expect(screen.getByText('Here Dec 30, 2025')).toBeOnTheScreen();
  });

  test('is a Second Showing for the same client', async () => {
    const app = await renderTourFor('sample buyer');

    expect(screen.getByText('Second Showing')).toBeOnTheScreen();
    expect(await savePurposeIds(app)).toEqual(['showing', 'second-showing', 'showing']);
  });

  test('is a Showing for another client', async () => {
    const app = await renderTourFor('Sample Investor');

    expect(await savePurposeIds(app)).toEqual(Array(3).fill('showing'));
  });

  test('has the purpose that the user chose', async () => {
    const app = await renderTourFor('Sample Buyer');

    await pressButton(app.user, 'Purpose, Showing');
    await chooseRadio(app.user, 'Showing');

    expect(await savePurposeIds(app)).toEqual(Array(3).fill('showing'));
  });

  test('keeps the name that the user gave its stop', async () => {
    const trips = buildTour(
      3,
      (index) => index === 1 && { end: { position, label: 'Model home' } },
    );

    const savedTrips = await submitForm(await renderTour(trips, [showing]), 'Save 3 trips');

    expect(savedTrips[2].legs[0].end.label).toBe('Model home');
  });
});

test('Trip Detail opens the form for a run of auto-classified trips', async () => {
  const trips = buildTour(3, () => ({ status: 'business', classifiedBy: 'workHours' }));
  const { user } = await renderTripDetail(trips[1], { trips });

  await chooseTripAction(user, 'Edit as a tour');

  await waitForRoute('Tour');
  expect(getCurrentRoute().params).toEqual({ tripIds: trips.map((trip) => trip.id) });
});
