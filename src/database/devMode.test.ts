// The dev-mode plugin checks schemas, queries and writes, and freezes documents. It is global.
import { addRxPlugin } from 'rxdb';
import { disableWarnings, RxDBDevModePlugin } from 'rxdb/plugins/dev-mode';
import { wrappedValidateAjvStorage } from 'rxdb/plugins/validate-ajv';
import { firstValueFrom } from 'rxjs';
import { NodeSqlite } from '../../dev/node/NodeSqlite';
import { buildTrip } from '../../test/helpers/buildTrip';
import { createTestServices } from '../../test/helpers/createTestCore';
import { openTestDatabase } from '../../test/helpers/openTestDatabase';
import { createSqliteStorage } from './storage/createSqliteStorage';

const position = { lat: 33.150712345, lng: -96.823654321 };

disableWarnings();
addRxPlugin(RxDBDevModePlugin);

async function openCheckedDatabase() {
  const storage = createSqliteStorage(await new NodeSqlite(':memory:').openConnection());
  return (await openTestDatabase(createTestServices(), wrappedValidateAjvStorage({ storage })))
    .database;
}

test('passes the checks on trip queries', async () => {
  const { trips } = await openCheckedDatabase();
  const trip = buildTrip({ end: { position }, purposeId: 'showing' });
  await trips.insertTrips([trip]);
  const query = { range: { startDate: '2026-01-01', endDate: '2026-12-31' }, order: 'newestFirst' };

  expect(await trips.findTrips(query)).toEqual([trip]);
  expect(
    await firstValueFrom(trips.observeTrips({ ...query, statuses: ['unclassified'], limit: 5 })),
  ).toEqual([trip]);
  expect(await trips.countTrips(query)).toBe(1);
  expect(await trips.findTripsEndingNear(position, 45, 5)).toEqual([trip]);
  expect(await trips.hasTripWith({ purposeId: 'showing' })).toBe(true);
  expect(await trips.findCreationTime('last')).toBe(trip.createdAt);
});

test('passes the checks on an update, a delete and a reinsert', async () => {
  const { trips } = await openCheckedDatabase();
  const trip = buildTrip();
  await trips.insertTrips([trip]);

  await trips.replaceTrips([trip.id], () => [{ ...trip, status: 'business' }]);
  await trips.replaceTrips([trip.id], () => []);
  await trips.insertTrips([trip]);

  expect(await trips.findByIds([trip.id])).toEqual([trip]);
});

test('passes the checks on the other collections', async () => {
  const { settings, spotLabels, pointChunks } = await openCheckedDatabase();

  await settings.updateSettings({ onboarded: true });
  await spotLabels.saveLabel(position, 'Sign shop');

  expect(await settings.getSettings()).toMatchObject({ onboarded: true });
  expect(await spotLabels.findLabel(position)).toBe('Sign shop');
  expect(await pointChunks.findChunks('leg')).toEqual([]);
});
