import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { setBusinessDetails } from './setBusinessDetails';

const DETAILS = { clientName: 'Sample Buyer' };
const PERSONAL_TRIP = buildTrip({ status: 'personal' });

test('leaves a personal trip in a mixed selection unchanged', async () => {
  const { core } = await createTestCore();
  const trips = [PERSONAL_TRIP, buildTrip({ status: 'business' })];
  const tripIds = trips.map((trip) => trip.id);
  await core.database.trips.insertTrips(trips);

  await setBusinessDetails(core, tripIds, DETAILS);

  expect(await core.database.trips.findByIds(tripIds)).toMatchObject([PERSONAL_TRIP, DETAILS]);
});

test('refuses a selection of personal trips alone', async () => {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips([PERSONAL_TRIP]);

  await expect(setBusinessDetails(core, [PERSONAL_TRIP.id], DETAILS)).rejects.toThrow(
    'Mark them business first.',
  );
});
