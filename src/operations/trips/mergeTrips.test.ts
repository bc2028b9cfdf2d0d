import { buildTrack } from '../../../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTour } from '../../../test/helpers/buildTour';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { deliverFixes } from '../../../test/helpers/deliverFixes';
import { MINUTE_MS } from '../../domain/dates/localDate';
import { updateSettings } from '../settings/updateSettings';
import { editTrips } from './editTrips';
import { mergeTrips } from './mergeTrips';
import { splitTrip } from './splitTrip';
import { undoTripChange } from './undoTripChange';

async function storeTrips(trips) {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips(trips);
  const readTrips = () => core.database.trips.findTrips({ order: 'oldestFirst' });
  return { core, trips, tripIds: trips.map((trip) => trip.id), readTrips };
}

describe('mergeTrips', () => {
  test('merges trips that were selected in any order', async () => {
    const { core, tripIds, readTrips } = await storeTrips(buildTour(3));

    await mergeTrips(core, [tripIds[2], tripIds[1]], {});

    expect(await readTrips()).toMatchObject([
      { id: tripIds[0], distanceMiles: '5' },
      { id: tripIds[1], distanceMiles: '10' },
    ]);
  });

  test('refuses trips that are not consecutive', async () => {
    const { core, tripIds } = await storeTrips(buildTour(3));

    await expect(mergeTrips(core, [tripIds[0], tripIds[2]], {})).rejects.toThrow('between');
  });

  test('changes nothing while a conflict is unresolved', async () => {
    const { core, trips, tripIds, readTrips } = await storeTrips(
      buildTour(2, (index) => ({ clientName: `Sample Buyer ${index}` })),
    );

    await expect(mergeTrips(core, tripIds, {})).rejects.toThrow('Choose which to keep');
    expect(await readTrips()).toEqual(trips);
  });

  test('can be undone', async () => {
    const { core, trips, tripIds, readTrips } = await storeTrips(buildTour(3));

    await undoTripChange(core, await mergeTrips(core, tripIds, {}));

    expect(await readTrips()).toEqual(trips);
  });

  test('cannot be undone over a later edit', async () => {
    const { core, tripIds } = await storeTrips(buildTour(2));
    const change = await mergeTrips(core, tripIds, {});
    await editTrips(core, [tripIds[0]], () => ({ notes: 'Lockbox' }));

    await expect(undoTripChange(core, change)).rejects.toThrow('has changed since');
  });
});

describe('splitTrip', () => {
  test('stores two trips', async () => {
    const { core, tripIds, readTrips } = await storeTrips([buildMultiLegTrip()]);

    await splitTrip(core, tripIds[0], 1);

    expect(await readTrips()).toMatchObject([
      { id: tripIds[0], distanceMiles: '7.1' },
      { distanceMiles: '5.3' },
    ]);
  });

  test('can be undone', async () => {
    const { core, trips, tripIds, readTrips } = await storeTrips([buildMultiLegTrip()]);

    await undoTripChange(core, await splitTrip(core, tripIds[0], 1));

    expect(await readTrips()).toEqual(trips);
  });
});

test.each([
  ['merge', 20, (core, tripIds) => mergeTrips(core, tripIds, {})],
  ['split', 5, (core, tripIds) => splitTrip(core, tripIds[0], 1)],
])(
  'a drive that resumes 5 minutes after a %s is a new trip',
  async (_, stopMinutes, changeTrips) => {
    const { home, office, birchLane, canyonRoad } = SAMPLE_PLACES;
    const { core, readTrips } = await storeTrips([]);
    await updateSettings(core, { autoTracking: true });
    const recordDrive = (from, to, minutes) =>
      deliverFixes(
        core,
        buildTrack(from.position, core.services.clock.getTimestamp() + 1_000, [
          { type: 'drive', to: to.position },
          { type: 'stop', durationMs: minutes * MINUTE_MS },
        ]),
      );
    await recordDrive(home, office, stopMinutes);
    await recordDrive(office, birchLane, 5);
    const { nextTrips } = await changeTrips(
      core,
      (await readTrips()).map((trip) => trip.id),
    );

    await recordDrive(birchLane, canyonRoad, 11);

    expect(await readTrips()).toEqual([
      ...nextTrips,
      expect.objectContaining({ legs: [expect.anything()] }),
    ]);
  },
);
