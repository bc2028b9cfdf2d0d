import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import {
  chooseRadio,
  fillField,
  findButton,
  pressButton,
  pressButtons,
  setSwitch,
} from '../helpers/formControls';
import { goBack, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { fillManualTrip, submitForm } from '../helpers/tripScreens';

test('check 2: a manual Showing of 12.4 mi is listed under Business with $8.99', async () => {
  const app = await renderApp();
  const { user } = app;

  await pressButton(user, 'Manual trip');
  await fillManualTrip(user, '12.4');
  await chooseRadio(user, 'Business');
  await pressButton(user, 'Showing');
  await submitForm(app, 'Save trip');
  await pressButton(user, 'All Trips');
  await pressButton(user, 'Business');

  expect(await findButton('36 Dover Street, Mar 10, Showing, 12.4 mi, $8.99')).toBeOnTheScreen();
});

test('check 10: a $10.00 trip refuses -1, and reimbursed at $6.00 has $4.00 outstanding', async () => {
  const { user } = await renderApp({ trips: [buildTrip({ status: 'business', miles: '13.79' })] });
  await pressButtons(user, 'All Trips', /^418 Alder Court.*\$10\.00$/);

  await setSwitch('Reimbursed', true);
  await fillField(user, 'Amount', '-1');
  await pressButton(user, 'Save');
  expect(await screen.findByText('The amount can’t be less than $0.')).toBeOnTheScreen();

  await fillField(user, 'Amount', '6.00');
  await pressButton(user, 'Save');
  await waitForRoute('AllTrips');
  await goBack();
  await pressButton(user, 'Reports');
  expect(await screen.findByLabelText('Outstanding, $4.00')).toBeOnTheScreen();
});
