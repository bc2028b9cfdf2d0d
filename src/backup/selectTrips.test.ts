import * as fc from 'fast-check';
import { buildTrip } from '../../test/helpers/buildTrip';
import { selectTripsForRestore, selectTripsForUndo } from './selectTrips';
import { summarizeTrip } from './tripSummary';

/** Eight hourly legs. The backup has the first five. */
const LEGS = Array.from(
  { length: 8 },
  (_, index) => buildTrip({ id: `${index}`, startTime: `1${index}:00` }).legs[0],
);
const COMPLETE_UNTIL = LEGS[4].endedAt;

function buildSummary(id, legIndexes, fields = {}) {
  return summarizeTrip(buildTrip({ id, legs: legIndexes.map((index) => LEGS[index]), ...fields }));
}

/** Returns `trip` as a second phone in the same car would have recorded it. */
function copyToOtherPhone(trip) {
  const legs = trip.legs.map((leg) => ({ ...leg, id: `other-${leg.id}` }));
  return { ...trip, id: `other-${trip.id}`, legs };
}

function selectIds(phoneTrips, backupTrips) {
  const { retainedTrips, copiedTrips } = selectTripsForRestore(
    phoneTrips,
    backupTrips,
    COMPLETE_UNTIL,
  );
  return {
    retained: retainedTrips.map(({ id }) => id).sort(),
    copied: copiedTrips.map(({ id }) => id),
  };
}

/** Generates every way to merge and split the first `legCount` legs into trips. */
function createTripsArbitrary(legCount) {
  return fc.array(fc.boolean(), { minLength: legCount, maxLength: legCount }).map((startsTrip) => {
    const groups = [];
    for (const index of startsTrip.keys()) {
      if (index === 0 || startsTrip[index]) groups.push([]);
      groups.at(-1).push(index);
    }
    return groups.map((legIndexes) => buildSummary(`trip-${legIndexes[0]}`, legIndexes));
  });
}

test('replaces a trip that ended at completeUntil, and retains the next', () => {
  expect(selectIds([buildSummary('a', [4]), buildSummary('b', [5])], [])).toEqual({
    retained: ['b'],
    copied: [],
  });
});

test('retains a recording trip that started before the backup', () => {
  const phoneTrips = [buildSummary('a', [4], { status: 'recording' })];

  expect(selectIds(phoneTrips, [buildSummary('a', [4])])).toEqual({ retained: ['a'], copied: [] });
});

test('retains both parts of a split trip if one was merged with a later trip', () => {
  const phoneTrips = [buildSummary('a', [3]), buildSummary('b', [4, 5])];
  const backupTrips = [buildSummary('other', [2]), buildSummary('a', [3, 4])];

  expect(selectIds(phoneTrips, backupTrips)).toEqual({ retained: ['a', 'b'], copied: ['other'] });
});

test('counts once a drive that two phones recorded under different ids', () => {
  const backupTrips = [
    summarizeTrip(buildTrip({ id: 'other-phone', startTime: '14:01', durationMinutes: 18 })),
  ];

  expect(selectIds([buildSummary('a', [4, 5])], backupTrips)).toEqual({
    retained: ['a'],
    copied: [],
  });
});

test('copies a trip that another phone recorded between the legs of a retained trip', () => {
  const backupTrips = [copyToOtherPhone(buildSummary('a', [2]))];

  expect(selectIds([buildSummary('b', [0, 5])], backupTrips).copied).toEqual(['other-a']);
});

test('copies a trip of which this phone recorded only the last leg', () => {
  const backupTrips = [copyToOtherPhone(buildSummary('a', [3, 4]))];

  expect(selectIds([buildSummary('b', [4, 5])], backupTrips).copied).toEqual(['other-a']);
});

test.each([
  ['this phone', (trip) => trip],
  ['another phone', copyToOtherPhone],
])(
  'selects each leg once after any merges and splits, with a backup of %s',
  async (_name, convertTrip) => {
    const property = fc.asyncProperty(
      createTripsArbitrary(8),
      createTripsArbitrary(5),
      async (phoneTrips, backupTrips) => {
        const { retainedTrips, copiedTrips } = selectTripsForRestore(
          phoneTrips,
          backupTrips.map(convertTrip),
          COMPLETE_UNTIL,
        );

        const legs = [...retainedTrips, ...copiedTrips].flatMap((trip) => trip.legs);
        expect(legs.map((leg) => leg.startedAt).sort()).toEqual(LEGS.map((leg) => leg.startedAt));
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 500 });
  },
);

/** Before the restore, trip `a` had legs 0 and 1. The backup's version has leg 0 alone. */
function selectAfterShortenedRestore(phoneTrips) {
  return selectTripsForUndo(phoneTrips, [buildSummary('a', [0, 1])], new Set([LEGS[0].id]));
}

test('refuses an undo that would drop a leg of the replaced trip', () => {
  expect(() => selectAfterShortenedRestore([buildSummary('a', [0, 2])])).toThrow(
    'Split that drive off',
  );
});

test('selects every leg for an undo once the added leg is split off', () => {
  const selection = selectAfterShortenedRestore([buildSummary('a', [0]), buildSummary('b', [2])]);

  expect(selection).toEqual({
    retainedTrips: [buildSummary('b', [2])],
    copiedTrips: [buildSummary('a', [0, 1])],
  });
});
