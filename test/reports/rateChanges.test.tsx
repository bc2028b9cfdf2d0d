import { screen } from '@testing-library/react-native';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { buildShowing } from '../helpers/buildReport';
import { fillField, pressButton } from '../helpers/formControls';
import { goBack, openRoute, pickDateTime } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

async function openRateProblem(year) {
  const trips = [buildShowing({ date: `${year}-01-05` })];
  const app = await renderApp({ trips, route: 'ReadyToFile', params: { year } });
  await pressButton(app.user, /not confirmed/);
  return app;
}

test('confirms an unconfirmed rate from Ready to File', async () => {
  const { user } = await openRateProblem(2027);

  await pressButton(user, 'Confirm rate');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

test.each([2017, 2029])('adds the missing rate of %i and changes no other year', async (year) => {
  const { core, user } = await openRateProblem(year);

  await fillField(user, 'Cents a mile', '80');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
  expect(core.settingsStore.ratePeriods).toEqual(expect.arrayContaining(BUNDLED_RATE_PERIODS));
});

test('updates the open Reports and Inbox screens after a mid-year rate is added', async () => {
  const trips = ['2026-02-28', '2026-03-01'].map((date) => buildShowing({ date, miles: '10' }));
  const { services, user } = await renderApp({ trips, route: 'Reports' });
  await screen.findByLabelText('Deduction, $14.50');

  await openRoute('RateForm');
  await fillField(user, 'Cents a mile', '80');
  await pressButton(user, /^Starts/);
  await pickDateTime(services, '2026-03-01');
  await pressButton(user, 'Save');

  expect(await screen.findByLabelText('Mar–Jun · 10.0 mi at 80¢, $8.00')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByText('$15.25')).toBeOnTheScreen();
});
