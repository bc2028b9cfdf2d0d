import { DatabaseSync } from 'node:sqlite';
import { firstValueFrom } from 'rxjs';
import { buildTrip } from '../../test/helpers/buildTrip';
import { openTestDatabase } from '../../test/helpers/openTestDatabase';
import { recordStatements } from '../../test/helpers/sqlStatements';

const range = { startDate: '2026-01-01', endDate: '2026-12-31' };
const position = { lat: 33.1507, lng: -96.8236 };
const page = { order: 'newestFirst', limit: 50 };

/** Returns the `EXPLAIN QUERY PLAN` lines of every `SELECT` and `DELETE` that `operation` runs. */
async function explainOperation(operation) {
  const { database, services } = await openTestDatabase();
  const statements = recordStatements(services);
  await operation(database);
  const connection = new DatabaseSync(services.sqlite.databasePath);
  const steps = statements
    .filter(({ sql }) => /^(SELECT|DELETE)/.test(sql))
    .flatMap(({ sql, parameters }) =>
      connection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...parameters),
    );
  connection.close();
  return steps.map((step) => step.detail).join('\n');
}

/** Matches an index seek with `equalityCount` leading equalities, and then a range if `hasRange`. */
function createSeekPattern(firstField, equalityCount, hasRange = false) {
  const terms = [...Array(equalityCount).fill('='), ...(hasRange ? ['>', '<'] : [])];
  const constraints = terms.map((operator) => `<expr>${operator}\\?`).join(' AND ');
  return new RegExp(`INDEX \\w+:_deleted,${firstField},\\S+ \\(${constraints}\\)`);
}

test.each([
  ['a page of all trips', ({ trips }) => trips.findTrips(page), createSeekPattern('localDate', 1)],
  [
    'a year',
    ({ trips }) => trips.findTrips({ range, order: 'oldestFirst' }),
    createSeekPattern('localDate', 1, true),
  ],
  [
    'the Inbox',
    ({ trips }) => firstValueFrom(trips.observeTrips({ ...page, statuses: ['unclassified'] })),
    createSeekPattern('status', 2),
  ],
  [
    'the business trips of a year',
    ({ trips }) =>
      firstValueFrom(trips.observeTrips({ range, statuses: ['business'], order: 'newestFirst' })),
    createSeekPattern('status', 2, true),
  ],
  [
    'the first creation time',
    ({ trips }) => trips.findCreationTime('first'),
    createSeekPattern('createdAt', 1),
  ],
  [
    'the last creation time',
    ({ trips }) => trips.findCreationTime('last'),
    createSeekPattern('createdAt', 1),
  ],
  [
    'the chunks of a leg',
    ({ pointChunks }) => pointChunks.findChunks('leg'),
    createSeekPattern('legId', 2),
  ],
])('reads %s in index order', async (_name, operation, expectedPattern) => {
  const plan = await explainOperation(operation);

  expect(plan).toMatch(expectedPattern);
  expect(plan).not.toContain('TEMP B-TREE');
});

test.each([
  [
    'trips of two statuses',
    ({ trips }) => trips.findTrips({ ...page, range, statuses: ['business', 'unclassified'] }),
    createSeekPattern('status', 2, true),
  ],
  [
    'the count of unclassified trips',
    ({ trips }) => trips.countTrips({ statuses: ['unclassified'] }),
    createSeekPattern('status', 2),
  ],
  [
    'the count of a year',
    ({ trips }) => trips.countTrips({ range }),
    createSeekPattern('localDate', 1, true),
  ],
  [
    'trips that end near a position',
    ({ trips }) => trips.findTripsEndingNear(position, 45, 10),
    createSeekPattern('cell', 2),
  ],
  [
    'a spot label',
    ({ spotLabels }) => spotLabels.findLabel(position),
    createSeekPattern('cell', 2, true),
  ],
  ['trips by id', ({ trips }) => trips.findByIds(['a', 'b']), /SEARCH trips_v0 .*\(id=\?\)/],
  ['routes by id', ({ routes }) => routes.findByIds(['a']), /SEARCH routes_v0 .*\(id=\?\)/],
  [
    'tombstones',
    (database) => database.purgeDeletedRecords(),
    /SEARCH trips_v0 USING INDEX trips_v0:_deleted/,
  ],
])('seeks %s in an index', async (_name, operation, expectedPattern) => {
  expect(await explainOperation(operation)).toMatch(expectedPattern);
});

test.each([
  ['a write', ({ trips }) => trips.replaceTrips(['a'], () => [buildTrip()])],
  ['hasTripWith', ({ trips }) => trips.hasTripWith({ vehicleId: null })],
  ['getState', ({ trackerState }) => trackerState.getState()],
])('scans no table for %s', async (_name, operation) => {
  const plan = await explainOperation(operation);

  expect(plan).toContain('SEARCH');
  expect(plan).not.toMatch(/SCAN \w+_v0/);
});
