import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { renderApp } from '../helpers/renderApp';
import { renderTripDetail } from '../helpers/tripScreens';

test('an address field wraps, and its return key submits instead of adding a line', async () => {
  await renderApp({ route: 'ManualTrip' });
  const input = await screen.findByLabelText('To');

  expect(input).toHaveProp('multiline', true);
  expect(input).toHaveProp('submitBehavior', 'submit');
});

test('an address pasted on two lines becomes one line', async () => {
  const { user } = await renderApp({ route: 'ManualTrip' });
  const input = await screen.findByLabelText('To');

  await user.paste(input, '72 Birch Lane\r\nFrisco, TX');

  expect(input).toHaveProp('value', '72 Birch Lane Frisco, TX');
});

test('a no-break space joins a number to its unit', async () => {
  await renderTripDetail(buildTrip());

  const caption = await screen.findByText(/mi · \d+ min$/);

  expect(caption.children.join('')).toMatch(/\d\u00a0mi · \d+\u00a0min$/);
});
