import { screen } from '@testing-library/react-native';
import { SAMPLE_LOCATIONS } from '../../dev/sample/sampleLocations';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildTour } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { chooseRadio, fillField, pressButton } from '../helpers/formControls';
import { pickDateTime, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';
import {
  chooseTripAction,
  fillManualTrip,
  renderTripDetail,
  submitForm,
} from '../helpers/tripScreens';

async function renderFilledForm({ miles, ...options } = {}) {
  const app = await renderApp({ route: 'ManualTrip', ...options });
  await fillManualTrip(app.user, miles);
  return app;
}

async function saveTrip(app) {
  return (await submitForm(app, 'Save trip')).find((trip) => trip.source === 'manual');
}

test.each([
  ['12,4', '12.4'],
  ['.5', '0.5'],
  ['1,000', '1000'],
  [' 12 ', '12'],
])('saves "%s" as %s miles', async (miles, expectedMiles) => {
  const trip = await saveTrip(await renderFilledForm({ miles }));

  expect(trip.distanceMiles).toBe(expectedMiles);
});

test.each([
  ['1240', 'A trip can be at most 1,000 miles.'],
  ['0', 'Miles must be more than 0.'],
  ['twelve', 'Enter the miles, like 12.4.'],
])('refuses "%s" miles and keeps the form', async (miles, expectedError) => {
  const { user } = await renderFilledForm({ miles });

  await pressButton(user, 'Save trip');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('To')).toHaveDisplayValue('36 Dover Street');
});

test('a chosen named location keeps its position when the places are swapped', async () => {
  const home = buildNamedLocation();
  const app = await renderFilledForm({ namedLocations: [home] });

  await fillField(app.user, 'From', 'ho');
  await pressButton(app.user, 'Home');
  await pressButton(app.user, 'Swap places');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('Home');
  expect((await saveTrip(app)).legs).toMatchObject([
    {
      start: { label: '36 Dover Street', position: null },
      end: { locationId: home.id, position: home.position },
    },
  ]);
});

test('a round trip doubles the miles', async () => {
  const app = await renderFilledForm();

  await pressButton(app.user, 'Round trip');

  expect(screen.getByText('24.8 mi there and back · $17.98 deduction')).toBeOnTheScreen();
  expect((await saveTrip(app)).distanceMiles).toBe('24.8');
});

test('a trip can cross midnight', async () => {
  const app = await renderFilledForm();

  await pressButton(app.user, 'Yesterday');
  await pressButton(app.user, 'Start, 2:30 PM');
  await pickDateTime(app.services, '23:45');

  expect(screen.getByText('Ends the next day.')).toBeOnTheScreen();
  expect(await saveTrip(app)).toMatchObject({
    localDate: '2026-03-09',
    endedAt: '2026-03-10T06:15:00.000Z',
  });
});

test('an end time before the start time gets an error at once', async () => {
  const { services, user } = await renderFilledForm();

  await pressButton(user, 'End, 3:00 PM');
  await pickDateTime(services, '14:00');

  expect(await screen.findByText('The end time must be after the start time.')).toBeOnTheScreen();
});

test('offers the miles last driven between the places', async () => {
  const trips = [buildTrip({ end: { label: '36 Dover Street' }, miles: '16.9' })];
  const { user } = await renderApp({ route: 'ManualTrip', trips });
  await screen.findAllByRole('button', { name: '36 Dover Street' });
  await fillManualTrip(user, '');

  await pressButton(user, 'Last time: 16.9 mi');

  expect(screen.getByLabelText('Miles')).toHaveDisplayValue('16.9');
});

test('uses the default vehicle', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'truck', name: 'Truck', sort: 1 })];
  const app = await renderFilledForm({ vehicles, settings: { defaultVehicleId: 'truck' } });

  expect((await saveTrip(app)).vehicleId).toBe('truck');
});

test('a prefilled trip between unnamed stops needs only its miles', async () => {
  const [{ start, end }] = buildTour(1)[0].legs;
  const prefill = { start, end, date: '2026-03-02' };
  const app = await renderApp({ route: 'ManualTrip', params: { prefill } });

  await fillField(app.user, 'Miles', '4');

  expect(await saveTrip(app)).toMatchObject({ localDate: '2026-03-02', legs: [{ start, end }] });
});

test('Repeat this trip adds a copy on today’s date', async () => {
  const details = { status: 'business', purposeId: 'open-house', clientName: 'Sample Seller' };
  const { core, user } = await renderTripDetail(buildTrip({ date: '2026-03-03', ...details }));

  await chooseTripAction(user, 'Repeat this trip');
  await pressButton(user, 'Save trip');

  await waitForRoute('TripDetail');
  expect((await readTrips(core))[1]).toMatchObject({
    ...details,
    localDate: '2026-03-10',
    distanceMiles: '5',
  });
});

describe('a trip from home to the office', () => {
  async function fillCommute(user) {
    await fillField(user, 'From', 'home');
    await fillField(user, 'To', 'Office');
  }

  test.each([
    [null, { status: 'personal', isCommute: true }],
    [true, { status: 'business', isCommute: false }],
  ])('with isHomePrincipalPlaceOfBusiness %s defaults to %j', async (answer, expectedFields) => {
    const settings = { isHomePrincipalPlaceOfBusiness: answer };
    const app = await renderFilledForm({ namedLocations: SAMPLE_LOCATIONS, settings });

    await fillCommute(app.user);

    expect(await saveTrip(app)).toMatchObject(expectedFields);
  });

  test('keeps the classification that the user chose', async () => {
    const app = await renderFilledForm({ namedLocations: SAMPLE_LOCATIONS });

    await chooseRadio(app.user, 'Business');
    await fillCommute(app.user);

    expect((await saveTrip(app)).status).toBe('business');
  });
});
