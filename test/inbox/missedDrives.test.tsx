import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { buildTrip } from '../helpers/buildTrip';
import { pressButton } from '../helpers/formControls';
import { waitForRoute } from '../helpers/nativeControls';
import { closeApp, renderApp } from '../helpers/renderApp';

const OFFER_TITLE = 'Missed a drive?';
const TRIPS = [
  buildTrip({
    startTime: '08:00',
    status: 'business',
    end: { label: 'Office', position: SAMPLE_PLACES.office.position },
  }),
  buildTrip({
    startTime: '12:00',
    status: 'personal',
    start: { label: 'Gym', position: SAMPLE_PLACES.gym.position },
  }),
];

test('the offer opens Manual Trip with its places and no miles', async () => {
  const { user } = await renderApp({ trips: TRIPS });

  await pressButton(user, 'Add trip');

  expect(await screen.findByLabelText('From')).toHaveDisplayValue('Office');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('Gym');
  expect(screen.getByLabelText('Miles')).toHaveDisplayValue('');
});

test('the offer disappears once its trip is saved', async () => {
  const { user } = await renderApp({ trips: TRIPS });
  await pressButton(user, 'Add trip');

  await user.type(await screen.findByLabelText('Miles'), '7');
  await pressButton(user, 'Save trip');

  await waitForRoute('Inbox');
  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
});

test('a dismissed offer stays dismissed after a relaunch', async () => {
  const { services, user } = await renderApp({ trips: TRIPS });
  await pressButton(user, 'No thanks');
  await screen.findByText('Dismissed');

  await closeApp();
  await renderApp({ services });

  await screen.findByText('No trips to classify');
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});
