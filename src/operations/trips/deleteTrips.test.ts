import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { deleteTrips } from './deleteTrips';

test('deletes the routes of a deleted trip', async () => {
  const { core } = await createTestCore();
  const trip = buildTrip();
  const legId = trip.legs[0].id;
  await core.database.trips.insertTrips([trip]);
  await core.database.routes.saveRoute({ id: legId, points: [[33.15, -96.82]] });

  await deleteTrips(core, [trip.id]);

  expect(await core.database.routes.findByIds([legId])).toEqual([]);
});
