import { act, screen, waitFor } from '@testing-library/react-native';
import { METERS_PER_MILE } from '../../src/domain/geo';
import { deliverFixes } from '../helpers/deliverFixes';
import { fillField, pressButton, setSwitch } from '../helpers/formControls';
import { goBack, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import { chooseRadio, setSwitch } from '../helpers/tripScreens';
import { findVisibleTrips, getLegMiles } from '../tracking/trackerHelpers';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const MONDAY_10_00 = Date.parse('2026-03-16T10:00:00-06:00');
const MONDAY_19_00 = Date.parse('2026-03-16T19:00:00-06:00');

async function renderTrackingApp() {
  const workHours = DEFAULT_SETTINGS.workHours.map((hours) => ({ ...hours, enabled: false }));
  const app = await renderApp({ settings: { workHours } });
  await setSwitch('Auto-tracking', true);
  await screen.findByText('Auto-tracking is on');
  return app;
}

/** Turns on auto-classify with Monday 9:00 to 17:00, and stays in Settings. */
async function enableMondayWorkHours({ core, user }) {
  await pressButton(user, 'Settings');
  await setSwitch('Auto-classify', true);
  await waitFor(() => expect(core.settingsStore.settings.autoClassify).toBe(true));
  await pressButton(user, /^Work hours/);
  await setSwitch('Monday', true);
  await screen.findByRole('button', { name: 'Monday start, 9:00 AM' });
  await screen.findByRole('button', { name: 'Monday end, 5:00 PM' });
  await pressButton(user, 'Save');
  await waitForRoute('Settings');
}

test('check 5: a simulated drive of 2 km and a 4-minute stop give one unclassified trip', async () => {
  const { core } = await renderTrackingApp();

  await act(() => deliverFixes(core, buildRoadTrack([driveTo(2_000, 15), stopForMinutes(4)])));

  expect(await screen.findByText('1.2 mi')).toBeOnTheScreen();
  expect(await findVisibleTrips(core)).toMatchObject([
    { status: 'unclassified', legs: [{ miles: '1.24' }] },
  ]);
});

test('check 6: a 6-minute stop and duplicate events at the start give one trip with two legs', async () => {
  const { core, services } = await renderTrackingApp();
  const fixes = buildRoadTrack([
    driveTo(2_000),
    stopForMinutes(6),
    driveTo(5_000),
    stopForMinutes(11),
  ]);

  await act(async () => {
    for (const fix of fixes.slice(0, 4)) {
      services.clock.setTimestamp(fix.timestamp);
      await Promise.all([core.tracker.handleFixes([fix]), core.tracker.handleFixes([fix, fix])]);
    }
    await deliverFixes(core, fixes.slice(4));
  });

  expect(await screen.findByText('3.1 mi')).toBeOnTheScreen();
  expect(getLegMiles(await findVisibleTrips(core))).toEqual([['1.24', '1.86']]);
});

test('check 7: a drive of 0.2 mi with a minimum of 0.3 saves no trip', async () => {
  const { core } = await renderTrackingApp();
  const fixes = buildRoadTrack([driveTo(0.2 * METERS_PER_MILE), stopForMinutes(11)]);

  await act(() => deliverFixes(core, fixes.slice(0, 5)));
  await screen.findByRole('button', { name: 'Stop' });
  await act(() => deliverFixes(core, fixes.slice(5)));

  await screen.findByRole('button', { name: 'Start now' });
  expect(screen.getByText('No trips to classify')).toBeOnTheScreen();
  expect(await core.database.trips.countTrips({ statuses: ['recording', 'unclassified'] })).toBe(0);
});

test('check 8: a trip in work hours is business, and one at 19:00 stays unclassified', async () => {
  const app = await renderTrackingApp();
  await enableMondayWorkHours(app);
  await goBack();

  await act(() =>
    deliverFixes(app.core, [
      ...buildRoadTrack([driveTo(2_000), stopForMinutes(4)], MONDAY_10_00),
      ...buildRoadTrack([driveTo(5_000), stopForMinutes(4)], MONDAY_19_00, 2_000),
    ]),
  );

  expect(await screen.findByText('1.9 mi')).toBeOnTheScreen();
  expect(screen.queryByText('1.2 mi')).not.toBeOnTheScreen();
  expect(await findVisibleTrips(app.core)).toMatchObject([
    { status: 'business', classifiedBy: 'workHours' },
    { status: 'unclassified', classifiedBy: null },
  ]);
});

test('check 9: a trip in work hours that ends at Home, whose default is personal, is personal', async () => {
  const app = await renderTrackingApp();
  const { core, user } = app;
  await enableMondayWorkHours(app);
  await pressButton(user, /^Named locations/);
  await pressButton(user, 'Add a location');
  await fillField(user, 'Name', 'Home');
  await pressButton(user, 'Use my current position');
  await screen.findByText('Position set');
  await fillField(user, 'Radius', '150');
  await chooseRadio(user, 'Personal');
  await pressButton(user, 'Save');
  await waitForRoute('NamedLocations');

  await act(() =>
    deliverFixes(core, buildRoadTrack([driveTo(100), stopForMinutes(4)], MONDAY_10_00, 3_000)),
  );

  expect(await findVisibleTrips(core)).toMatchObject([
    { status: 'personal', classifiedBy: 'namedLocation', legs: [{ end: { label: 'Home' } }] },
  ]);
});
