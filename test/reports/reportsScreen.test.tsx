import { screen } from '@testing-library/react-native';
import { buildReportVehicle, buildShowing } from '../helpers/buildReport';
import { buildTrip } from '../helpers/buildTrip';
import { chooseRadio, findButton, pressButton } from '../helpers/formControls';
import { pickDateTime, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

const renderReports = (trips, options) => renderApp({ trips, route: 'Reports', ...options });

test('shows zero totals and disables export for an empty range', async () => {
  await renderReports([buildTrip({ status: 'personal' })]);

  expect(await screen.findByText('No trips in this range')).toBeOnTheScreen();
  expect(screen.getByLabelText('Deduction, $0.00')).toBeOnTheScreen();
  expect(await findButton('Export PDF')).toBeDisabled();
  expect(await findButton('CSV')).toBeDisabled();
});

test('switches to a preset range', async () => {
  const { user } = await renderReports([buildShowing({ date: '2025-12-31', startTime: '21:00' })]);

  await pressButton(user, 'Last year');

  expect(await screen.findByLabelText('Jan–Dec · 5.0 mi at 70¢, $3.50')).toBeOnTheScreen();
});

test('applies a custom range', async () => {
  const { user, services } = await renderReports([
    buildShowing({ date: '2026-03-01' }),
    buildShowing({ date: '2026-03-02', miles: '12.4' }),
  ]);

  await pressButton(user, 'Custom');
  await pressButton(user, /^From/);
  await pickDateTime(services, '2026-03-02');
  await pressButton(user, 'Apply range');

  expect(await screen.findByText('12.4 business miles · 1 trip')).toBeOnTheScreen();
});

test('filters by classification', async () => {
  const { user } = await renderReports([
    buildShowing(),
    buildTrip({ status: 'personal', miles: '8' }),
  ]);

  await pressButton(user, 'Trips to include, Business');
  await chooseRadio(user, 'Personal');

  expect(await screen.findByLabelText('Personal miles, 8.0 mi')).toBeOnTheScreen();
});

test('a personal report leads with its miles instead of a deduction', async () => {
  const { user } = await renderReports([buildTrip({ status: 'personal', miles: '8' })]);

  await pressButton(user, 'Trips to include, Business');
  await chooseRadio(user, 'Personal');

  expect((await screen.findByText(/^Not deducted/)).parent).toHaveTextContent(/8\.0 mi/);
  expect(screen.queryByText('$0.00')).toBeNull();
});

test('filters by vehicle', async () => {
  const vehicles = [buildReportVehicle('Sedan'), buildReportVehicle('Pickup', {}, 1)];
  const { user } = await renderReports(
    [buildShowing(), buildShowing({ vehicleId: 'pickup', miles: '12.4' })],
    { vehicles },
  );

  await pressButton(user, 'Vehicle, All vehicles');
  await chooseRadio(user, 'Pickup');

  expect(await screen.findByLabelText('Deduction, $8.99')).toBeOnTheScreen();
});

test('has no vehicle filter for one vehicle', async () => {
  await renderReports([], { vehicles: [buildReportVehicle('Sedan')] });
  await findButton(/^Trips to include/);

  expect(screen.queryByRole('button', { name: /^Vehicle/ })).toBeNull();
});

test('lists the chart’s monthly figures on request', async () => {
  const { user } = await renderReports([buildShowing({ miles: '12.4' })]);

  await pressButton(user, 'Totals by month');

  expect(screen.getByLabelText('March 2026, $8.99')).toBeOnTheScreen();
});

test('points to the previous tax year in March', async () => {
  await renderReports([buildTrip({ date: '2025-11-03' })]);

  expect(await findButton('Get 2025 ready to file, 1 thing to fix first')).toBeOnTheScreen();
});

test('opens the rate calculator', async () => {
  const { user } = await renderReports([]);

  await pressButton(user, 'Rate calculator');

  await waitForRoute('RateCalculator');
});
