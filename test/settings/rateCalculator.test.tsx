import { screen } from '@testing-library/react-native';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { fillField } from '../helpers/formControls';
import { renderApp } from '../helpers/renderApp';

test('computes the deduction at the current rate while the user types', async () => {
  const { user } = await renderApp({ route: 'RateCalculator' });

  await fillField(user, 'Miles', '12,4');

  expect(await screen.findByText('$8.99')).toBeOnTheScreen();
});

test('uses a typed rate without storing it', async () => {
  const { core, user } = await renderApp({ route: 'RateCalculator' });

  await fillField(user, 'Miles', '1,000');
  await fillField(user, 'Rate', '50');

  expect(await screen.findByText('$500.00')).toBeOnTheScreen();
  expect(core.settingsStore.ratePeriods).toEqual(BUNDLED_RATE_PERIODS);
});

test('shows an error for a rate typed in dollars', async () => {
  const { user } = await renderApp({ route: 'RateCalculator' });

  await fillField(user, 'Rate', '0.725');

  expect(await screen.findByText('Enter 10 to 200 cents, like 72.5.')).toBeOnTheScreen();
});
