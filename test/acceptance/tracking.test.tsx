import { act, screen, waitFor } from '@testing-library/react-native';
import { METERS_PER_MILE } from '../../src/domain/places/geo';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import {
  chooseRadio,
  fillField,
  findButton,
  pressButton,
  setSwitch,
} from '../helpers/formControls';
import { goBack, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';
import { readTrips } from '../helpers/storedData';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import { getLegMiles } from '../tracking/trackerHelpers';

const MONDAY_10_00 = Date.parse('2026-03-16T10:00:00-06:00');
const MONDAY_19_00 = Date.parse('2026-03-16T19:00:00-06:00');

async function renderTrackingApp() {
  const workHours = DEFAULT_SETTINGS.workHours.map((hours) => ({ ...hours, enabled: false }));
  const app = await renderApp({ settings: { workHours, minTripMiles: '0.3' } });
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
  await findButton('Monday start, 9:00 AM');
  await findButton('Monday end, 5:00 PM');
  await pressButton(user, 'Save');
  await waitForRoute('Settings');
}

test('check 5: a simulated drive of 2 km and a 4-minute stop give one unclassified trip', async () => {
  const { core, services } = await renderTrackingApp();

  await replayFixes(services, buildRoadTrack([driveTo(2_000, 15), stopForMinutes(4)]));

  expect(await screen.findByText('1.2 mi')).toBeOnTheScreen();
  expect(await readTrips(core)).toMatchObject([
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
  const locationTask = services.location.getTaskHandlers();

  await act(async () => {
    for (const fix of fixes.slice(0, 4)) {
      services.clock.setTimestamp(fix.timestamp);
      await Promise.all([locationTask.handleFixes([fix]), locationTask.handleFixes([fix, fix])]);
    }
  });
  await replayFixes(services, fixes.slice(4));

  expect(await screen.findByText('3.1 mi')).toBeOnTheScreen();
  expect(getLegMiles(await readTrips(core))).toEqual([['1.24', '1.86']]);
});

test('check 7: a drive of 0.2 mi with a minimum of 0.3 saves no trip', async () => {
  const { core, services } = await renderTrackingApp();
  const fixes = buildRoadTrack([driveTo(0.2 * METERS_PER_MILE), stopForMinutes(11)]);

  await replayFixes(services, fixes.slice(0, 5));
  await findButton('Stop');
  await replayFixes(services, fixes.slice(5));

  await findButton('Start now');
  expect(screen.getByText('No trips to classify')).toBeOnTheScreen();
  expect(await core.database.trips.countTrips({ statuses: ['recording', 'unclassified'] })).toBe(0);
});

test('check 8: a trip in work hours is business, and one at 19:00 stays unclassified', async () => {
  const app = await renderTrackingApp();
  await enableMondayWorkHours(app);
  await goBack();

  await replayFixes(app.services, [
    ...buildRoadTrack([driveTo(2_000), stopForMinutes(4)], MONDAY_10_00),
    ...buildRoadTrack([driveTo(5_000), stopForMinutes(4)], MONDAY_19_00, 2_000),
  ]);

  expect(await screen.findByText('1.9 mi')).toBeOnTheScreen();
  expect(screen.queryByText('1.2 mi')).not.toBeOnTheScreen();
  expect(await readTrips(app.core)).toMatchObject([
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

  await replayFixes(
    app.services,
    buildRoadTrack([driveTo(100), stopForMinutes(4)], MONDAY_10_00, 3_000),
  );

  expect(await readTrips(core)).toMatchObject([
    { status: 'personal', classifiedBy: 'namedLocation', legs: [{ end: { label: 'Home' } }] },
  ]);
});
