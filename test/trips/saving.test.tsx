import { act, screen, waitFor } from '@testing-library/react-native';
import { editTrips } from '../../src/operations/editTrips';
import { buildTour } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { goBack, openRoute, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { chooseRadio, fillManualTrip, renderTripDetail, submitForm } from '../helpers/tripScreens';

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
    jest.spyOn(app.services.logger, 'logError').mockImplementation();
    app.services.sqlite.onStatement = (sql) => {
      if (/INSERT|UPDATE/.test(sql)) throw new Error('database or disk is full');
    };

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

  test('leaving still asks', async () => {
    const { services } = await renderChangedTrip();

    await goBack();

    expect(await pressDialogButton(services, 'Discard')).toMatchObject({
      title: 'Discard your changes?',
    });
    await waitForRoute('Inbox');
  });
});
