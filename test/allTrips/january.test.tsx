import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { createServicesOnDate } from '../helpers/createAppServices';
import { findButton, pressButton } from '../helpers/formControls';
import { renderApp } from '../helpers/renderApp';

const TRIPS = [
  buildTrip({ date: '2026-12-30', miles: '10', status: 'business', clientName: 'Sample Buyer' }),
  buildTrip({ date: '2027-01-04', miles: '10', status: 'business' }),
];

function renderOnDate(date, route) {
  return renderApp({ services: createServicesOnDate(date), trips: TRIPS, route });
}

test('in January, All Trips opens with last year’s trips too', async () => {
  await renderOnDate('2027-01-31', 'AllTrips');

  expect(await screen.findByRole('heading', { name: /^December 2026/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Date range, 2026–27' })).toBeVisible();
});

test.each([
  ['2027-01-31', 'Outstanding in 2026–27', '$14.85'],
  ['2027-02-01', 'Outstanding in 2027', '$7.25'],
])('on %s, the card says “%s” and %s', async (date, expectedTitle, expectedAmount) => {
  const { user } = await renderOnDate(date, 'AllTrips');

  await pressButton(user, 'Unreimbursed');

  expect(
    await screen.findByLabelText(`${expectedTitle}, ${expectedAmount}`, { exact: false }),
  ).toBeVisible();
});

test('a form in January suggests December’s client', async () => {
  await renderOnDate('2027-01-09', 'ManualTrip');

  expect(await findButton('Sample Buyer')).toBeOnTheScreen();
});
