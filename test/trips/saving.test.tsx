import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTrack } from '../../dev/fakes/buildTrack';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { editTrips } from '../../src/operations/trips/editTrips';
import { buildTour, TOUR_PLACES } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { chooseRadio, fillField, pressButton } from '../helpers/formControls';
import { goBack, openRoute, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';
import { simulateFullDisk } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { fillManualTrip, renderTripDetail, submitForm } from '../helpers/tripScreens';

const TRIPS = buildTour(3, () => ({ status: 'business' }));

describe.each([
  ['TripDetail', { tripId: TRIPS[0].id }, 'Save'],
  ['ManualTrip', undefined, 'Save trip'],
  ['Tour', { tripIds: TRIPS.map((trip) => trip.id) }, 'Save 3 trips'],
])('%s', (route, params, saveLabel) => {
  async function renderEditedForm() {
    const app = await renderApp({ trips: TRIPS, route, params });
    if (route === 'ManualTrip') await fillManualTrip(app.user);
    await fillField(app.user, 'Client', 'Sample Buyer');
    return app;
  }

  test('keeps the form after a failed write, and saves it on the next attempt', async () => {
    const app = await renderEditedForm();
    mockErrorLog(app.services);
    simulateFullDisk(app.services);

    await pressButton(app.user, saveLabel);
    const { message } = await pressDialogButton(app.services, 'OK');
    app.services.sqlite.onStatement = null;

    expect(message).toContain('out of storage');
    expect(await submitForm(app, saveLabel)).toContainEqual(
      expect.objectContaining({ clientName: 'Sample Buyer' }),
    );
  });

  test('asks before discarding an edit', async () => {
    const { services } = await renderEditedForm();

    await goBack();
    await pressDialogButton(services, 'Keep editing');

    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Sample Buyer');
  });

  test('typing does not re-render the list behind it', async () => {
    const { user } = await renderApp({ trips: TRIPS, route: 'AllTrips' });
    const [row] = await screen.findAllByRole('button', { name: /Needs purpose/ });
    await openRoute(route, params);
    const input = await screen.findByLabelText('Client');
    // Each render of a row creates a new style array.
    const rowStyle = row.props.style;

    await user.type(input, 'Sample');

    expect(row.props.style).toBe(rowStyle);
  });
});

test('saving an untouched form leaves the trip as it was', async () => {
  const trip = buildTrip({ status: 'business', classifiedBy: 'workHours' });

  expect(await submitForm(await renderTripDetail(trip))).toEqual([trip]);
});

test('shows the error of a business field that Personal would hide', async () => {
  const { user } = await renderTripDetail(buildTrip({ status: 'business' }));
  await fillField(user, 'Tolls', 'two');

  await chooseRadio(user, 'Personal');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter an amount, like 6.00.')).toBeOnTheScreen();
});

test('a form that was edited at a short stop can be saved after driving on', async () => {
  const [office, house, nextHouse] = TOUR_PLACES.map((place) => place.position);
  const app = await renderApp({ settings: { autoTracking: true } });
  const recordSteps = (start, ...steps) =>
    replayFixes(app.services, buildTrack(start, app.services.clock.getTimestamp() + 1_000, steps));
  await recordSteps(
    office,
    { type: 'drive', to: house },
    { type: 'stop', durationMs: 5 * MINUTE_MS },
  );
  const [trip] = await readTrips(app.core);
  await openRoute('TripDetail', { tripId: trip.id });
  await fillField(app.user, 'Notes', 'Lockbox');

  await recordSteps(house, { type: 'drive', to: nextHouse });

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(await submitForm(app)).toMatchObject([{ id: trip.id, notes: 'Lockbox' }]);
});

test('keeps typed text when reading the trip again fails', async () => {
  const { core, services, user } = await renderTripDetail(TRIPS[0], { trips: TRIPS });
  const logError = mockErrorLog(services);
  await fillField(user, 'Notes', 'Lockbox');
  jest.spyOn(core.database.trips, 'findByIds').mockRejectedValue(new Error('disk I/O error'));

  await act(() => editTrips(core, [TRIPS[1].id], () => ({ notes: 'Gate code' })));

  await waitFor(() => expect(logError).toHaveBeenCalled());
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lockbox');
});

describe('after the stored trip changes under an edited form', () => {
  async function renderChangedTrip() {
    const trip = buildTrip({ status: 'business' });
    const app = await renderTripDetail(trip);
    await fillField(app.user, 'Notes', 'Lockbox');
    await act(() => editTrips(app.core, [trip.id], () => ({ status: 'personal' })));
    await waitFor(() => expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked());
    return app;
  }

  test('Save keeps both changes', async () => {
    expect(await submitForm(await renderChangedTrip())).toMatchObject([
      { status: 'personal', notes: 'Lockbox' },
    ]);
  });

  test('going back still asks before discarding the edit', async () => {
    const { services } = await renderChangedTrip();

    await goBack();

    expect(await pressDialogButton(services, 'Discard')).toMatchObject({
      title: 'Discard your changes?',
    });
    await waitForRoute('Inbox');
  });
});
