import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { pressButton } from '../helpers/formControls';
import { getCurrentRoute, goBack, performSwipe, waitForRoute } from '../helpers/nativeControls';
import { createFreshInstallServices, skipOnboarding } from '../helpers/onboarding';
import { renderApp } from '../helpers/renderApp';

test('check 1: empty start shows the empty Inbox, and zero totals in All Trips and Reports', async () => {
  const services = createFreshInstallServices();
  const { user } = await renderApp({ services, settings: { onboarded: false } });

  await skipOnboarding(user);
  expect(await screen.findByText('No trips to classify')).toBeOnTheScreen();

  await pressButton(user, 'All Trips');
  expect(await screen.findByText('0.0 mi · $0.00')).toBeOnTheScreen();

  await goBack();
  await pressButton(user, 'Reports');
  expect(await screen.findByText('0.0 business miles · 0 trips')).toBeOnTheScreen();
  for (const amount of screen.getAllByText(/^\$/)) expect(amount).toHaveTextContent('$0.00');
});

test('check 3: swipe right marks business, opens Trip Detail and empties the Inbox', async () => {
  const trip = buildTrip({ miles: '5' });
  const { core } = await renderApp({ trips: [trip] });
  await screen.findByText('418 Alder Court');

  await performSwipe(`swipe-${trip.id}`, 'right');

  await waitForRoute('TripDetail');
  expect(getCurrentRoute().params).toEqual({ tripId: trip.id });
  expect(await core.database.trips.findByIds([trip.id])).toMatchObject([{ status: 'business' }]);
  await goBack();
  expect(await screen.findByText('No trips to classify')).toBeOnTheScreen();
  expect(screen.queryByText('418 Alder Court')).not.toBeOnTheScreen();
});

test('check 4: swipe left marks personal and excludes the trip from the business total', async () => {
  const trip = buildTrip({ miles: '5' });
  const businessTrip = buildTrip({ miles: '12.4', startTime: '08:00', status: 'business' });
  const { core, user } = await renderApp({ trips: [trip, businessTrip] });
  await screen.findByText('418 Alder Court');

  await performSwipe(`swipe-${trip.id}`, 'left');
  await screen.findByText('No trips to classify');
  await pressButton(user, 'Reports');

  expect(await core.database.trips.findByIds([trip.id])).toMatchObject([{ status: 'personal' }]);
  expect(await screen.findByText('12.4 business miles · 1 trip')).toBeOnTheScreen();
});
