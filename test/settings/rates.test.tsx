import { screen } from '@testing-library/react-native';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { createServicesOnDate } from '../helpers/createAppServices';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { pickDateTime, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { closeApp, renderApp } from '../helpers/renderApp';

const NOTICE = 'The 2027 rate of 72.5¢ a mile isn’t confirmed yet.';

function renderAppIn2027(route) {
  return renderApp({ services: createServicesOnDate('2027-01-09'), route });
}

test('flags an unconfirmed rate in Settings', async () => {
  await renderAppIn2027('Settings');

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('removes the flag when the user confirms the rate', async () => {
  const { user } = await renderAppIn2027('Rates');
  await screen.findByText(NOTICE);

  await pressButton(user, /Not confirmed yet/);
  await pressButton(user, 'Confirm rate');

  await findButton('Add a rate');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('keeps an edited rate after a relaunch', async () => {
  const { services, user } = await renderAppIn2027('Rates');
  await pressButton(user, /Not confirmed yet/);
  await fillField(user, 'Cents a mile', '77,5');
  await pressButton(user, 'Confirm rate');
  await waitForRoute('Rates');

  await closeApp();
  await renderApp({ services, route: 'Rates' });

  expect(await screen.findByText('77.5¢ a mile')).toBeOnTheScreen();
});

test('adds a rate period', async () => {
  const { user } = await renderApp({ route: 'Rates' });

  await pressButton(user, 'Add a rate');
  await fillField(user, 'Cents a mile', '80');
  await pressButton(user, 'Save');

  expect(await findButton('80¢ a mile, Set by you, From Jan 1')).toBeOnTheScreen();
});

test('rejects a new period on the date of an existing one', async () => {
  const { services, user } = await renderApp({ route: 'RateForm' });

  await fillField(user, 'Cents a mile', '80');
  await pressButton(user, /^Starts/);
  await pickDateTime(services, '2026-07-01');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/A rate already starts on this date/)).toBeOnTheScreen();
});

test('resets an edited period to the bundled rate', async () => {
  const ratePeriods = [
    { effectiveFrom: '2025-01-01', centsPerMile: '99', isConfirmed: true, isUserEdited: true },
  ];
  const { core, services, user } = await renderApp({ route: 'Rates', ratePeriods });

  await pressButton(user, /^99¢/);
  await pressButton(user, 'Reset to 70¢');
  await pressDialogButton(services, 'Reset to 70¢');

  await waitForRoute('Rates');
  expect(core.settingsStore.ratePeriods).toEqual(BUNDLED_RATE_PERIODS);
});

test('links to the IRS page', async () => {
  const { services, user } = await renderApp({ route: 'Rates' });

  await pressButton(user, /^Standard mileage rates/);

  expect(services.links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/www\.irs\.gov\//),
  );
});
