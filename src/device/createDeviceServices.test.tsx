// Runs the real tracker and database on the phone's adapters, with no screen.
import '../../test/expoMocks/mockExpoModules';
import { Accuracy } from 'expo-location';
import { offsetPosition } from '../../dev/fakes/buildRoadPath';
import { buildTrack } from '../../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { killRuntime, phone } from '../../test/expoMocks/mockPhone';
import { executeTask } from '../../test/expoMocks/mockTaskManager';
import { createTestServices } from '../../test/helpers/createTestCore';
import { startRuntime } from '../app/startRuntime';
import { MINUTE_MS } from '../domain/dates/localDate';
import { enableAutoTracking } from '../operations/location/enableAutoTracking';
import { createDeviceServices } from './createDeviceServices';
import { PRIMARY_TASK_NAME } from './location/locationTasks';

const FIXES_PER_EVENT = 6;

/** Starts a runtime, resolves to the result of `runTask(core)`, and kills the runtime. */
async function runInNewRuntime({ clock, crypto, sqlite }, runTask) {
  const core = await startRuntime({ ...createDeviceServices(), clock, crypto, sqlite }).getCore();
  try {
    return await runTask(core);
  } finally {
    await core.close();
    killRuntime();
  }
}

function findGpsTaskName() {
  return [...phone.registeredTasks].find(([, { accuracy }]) => accuracy === Accuracy.High)?.[0];
}

/** Delivers a 2 km drive and a 12-minute stop. Resolves to whether GPS was on after each event. */
async function replayBackgroundDrive(services) {
  const { position } = SAMPLE_PLACES.home;
  const fixes = buildTrack(position, services.clock.getTimestamp(), [
    { type: 'drive', to: offsetPosition(position, 2_000, 0), isStraight: true },
    { type: 'stop', durationMs: 12 * MINUTE_MS },
  ]);
  const gpsStates = [];
  await runInNewRuntime(services, enableAutoTracking);
  while (fixes.length > 0) {
    const locations = fixes.splice(0, FIXES_PER_EVENT);
    services.clock.setTimestamp(locations.at(-1).timestamp);
    await runInNewRuntime(services, () =>
      executeTask(findGpsTaskName() ?? PRIMARY_TASK_NAME, { data: { locations } }),
    );
    gpsStates.push(findGpsTaskName() !== undefined);
  }
  return gpsStates;
}

test('records a drive and schedules its reminder with a new runtime for each event', async () => {
  const services = createTestServices();

  await replayBackgroundDrive(services);

  const trips = await runInNewRuntime(services, ({ database }) =>
    database.trips.findTrips({ order: 'newestFirst' }),
  );
  expect(trips).toMatchObject([{ status: 'unclassified', distanceMiles: '1.24' }]);
  expect([...phone.scheduledNotifications.keys()]).toContain(`trip-${trips[0].id}`);
});

test('turns GPS on and off again from the background', async () => {
  const gpsStates = await replayBackgroundDrive(createTestServices());

  expect([gpsStates.at(0), gpsStates.at(-1)]).toEqual([true, false]);
});
