import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { renderApp } from '../helpers/renderApp';
import {
  chooseRadio,
  fillManualTrip,
  renderTripDetail,
  setSwitch,
  submitForm,
} from '../helpers/tripScreens';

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

  expect(
    await screen.findByRole('button', { name: '36 Dover Street, Mar 10, Showing, 12.4 mi, $8.99' }),
  ).toBeOnTheScreen();
});

test('check 10: a $10.00 trip refuses -1, and reimbursed at $6.00 has $4.00 outstanding', async () => {
  const app = await renderTripDetail(buildTrip({ status: 'business', miles: '13.79' }));
  const { user } = app;
  expect(screen.getByText('$10.00')).toBeOnTheScreen();

  await setSwitch('Reimbursed', true);
  await fillField(user, 'Amount', '-1');
  await pressButton(user, 'Save');
  expect(await screen.findByText('The amount can’t be less than $0.')).toBeOnTheScreen();

  await fillField(user, 'Amount', '6.00');
  await submitForm(app);
  await pressButton(user, 'Reports');
  expect(await screen.findByLabelText('Outstanding, $4.00')).toBeOnTheScreen();
});
