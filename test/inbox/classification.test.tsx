import { screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { findButton, pressButton } from '../helpers/formControls';
import {
  getCurrentRoute,
  goBack,
  performSwipe,
  pressDialogButton,
  waitForRoute,
} from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { simulateFullDisk } from '../helpers/sqlStatements';

const TRIP = buildTrip({ miles: '12.4' });
const GESTURE_ID = `swipe-${TRIP.id}`;

async function renderInbox() {
  const app = await renderApp({ trips: [TRIP] });
  await screen.findByText('418 Alder Court');
  return app;
}

async function getStoredStatus(core) {
  const [trip] = await core.database.trips.findByIds([TRIP.id]);
  return trip.status;
}

test('the Business button adds the trip to the year’s deduction', async () => {
  const { user } = await renderInbox();

  await pressButton(user, 'Business');
  await waitForRoute('TripDetail');
  await goBack();

  expect(await screen.findByText('12.4 business miles')).toBeOnTheScreen();
  expect(screen.getByText('$8.99')).toBeOnTheScreen();
});

test('the Personal button classifies without leaving the Inbox', async () => {
  const { core, user } = await renderInbox();

  await pressButton(user, 'Personal');

  await screen.findByText('Marked personal');
  expect(await getStoredStatus(core)).toBe('personal');
  expect(getCurrentRoute().name).toBe('Inbox');
});

test('Undo returns a swiped trip to the Inbox', async () => {
  const { core, user } = await renderInbox();
  await performSwipe(GESTURE_ID, 'left');
  await screen.findByText('No trips to classify');

  await pressButton(user, 'Undo');

  expect(await screen.findByText('418 Alder Court')).toBeVisible();
  expect(await getStoredStatus(core)).toBe('unclassified');
});

test('Undo after a swipe right also closes Trip Detail', async () => {
  const { user } = await renderInbox();
  await performSwipe(GESTURE_ID, 'right');
  await findButton('Save');

  await pressButton(user, 'Undo');

  await waitForRoute('Inbox');
  expect(await screen.findByText('1 trip to classify')).toBeOnTheScreen();
});

test('a swipe below the threshold returns the card unclassified', async () => {
  const { core } = await renderInbox();
  const cardContent = screen.getByTestId(`card-${TRIP.id}-content`);

  await performSwipe(GESTURE_ID, 'right', 100);
  await new Promise(requestAnimationFrame);

  await waitFor(() => expect(cardContent).toHaveAnimatedStyle({ transform: [{ translateX: 0 }] }));
  expect(await getStoredStatus(core)).toBe('unclassified');
});

test('a swipe plays one haptic at the threshold', async () => {
  const { services } = await renderInbox();

  await performSwipe(GESTURE_ID, 'left');

  await screen.findByText('Marked personal');
  expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
});

test('a failed write reports the full disk and restores the card', async () => {
  const { core, services } = await renderInbox();
  mockErrorLog(services);
  simulateFullDisk(services);

  await performSwipe(GESTURE_ID, 'left');

  expect((await pressDialogButton(services, 'OK')).message).toMatch(/out of storage/);
  await waitFor(() =>
    expect(screen.getByTestId(`card-${TRIP.id}`)).toHaveAnimatedStyle({ opacity: 1 }),
  );
  expect(await getStoredStatus(core)).toBe('unclassified');
});

test('the swipe hint shows until the first classification', async () => {
  const { user } = await renderInbox();
  expect(screen.getByText(/^Swipe left/)).toBeOnTheScreen();

  await performSwipe(GESTURE_ID, 'left');
  await pressButton(user, 'Undo');

  await screen.findByText('1 trip to classify');
  expect(screen.queryByText(/^Swipe left/)).not.toBeOnTheScreen();
});
