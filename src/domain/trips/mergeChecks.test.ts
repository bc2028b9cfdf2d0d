import { buildTour } from '../../../test/helpers/buildTour';
import { BUNDLED_RATE_PERIODS } from '../money/bundledRates';
import { describeMergeEffects, findMergeRefusal } from './mergeChecks';
import { createMergedTrip } from './tripMerge';

function findRefusal(options) {
  const trips = buildTour(options.length, (index) => options[index]);
  return findMergeRefusal(trips, trips, BUNDLED_RATE_PERIODS);
}

test('accepts consecutive trips of two days at one rate', () => {
  expect(findRefusal([{ date: '2026-03-09' }, { date: '2026-03-10' }])).toBeNull();
});

test.each([
  ['one trip', [{}], 'two or more'],
  ['two rates', [{ date: '2026-06-30' }, { date: '2026-07-01' }], '72.5¢ and 76¢'],
  ['two tax years', [{ date: '2027-12-31' }, { date: '2028-01-01' }], '2027 and 2028'],
  ['overlapping trips', [{ durationMinutes: 61 }, {}], 'overlap'],
  ['a trip without times', [{}, { source: 'import', hasTimes: false }], 'no times'],
  ['over 1,000 miles', [{ miles: '600' }, { milesOverride: '400.01' }], '1,000 miles'],
  ['long notes', [{ notes: 'a'.repeat(1000) }, { notes: 'b'.repeat(1000) }], '2,000 characters'],
])('refuses %s', (_, options, expectedText) => {
  expect(findRefusal(options)).toContain(expectedText);
});

test('refuses trips with another between them', () => {
  const trips = buildTour(3);

  expect(findMergeRefusal([trips[0], trips[2]], trips, BUNDLED_RATE_PERIODS)).toContain('between');
});

test.each([
  [{ date: '2026-03-11' }, 'All the miles will be logged on Mar 10, 2026.'],
  [{ status: 'business' }, 'All the miles will count as business.'],
  [{ milesOverride: '8' }, 'The total includes the miles that you corrected.'],
  [{ source: 'manual' }, 'Your log will mark the trip as entered by hand.'],
])('discloses the effect of a second trip with %j', (options, expectedEffect) => {
  const trips = buildTour(2, (index) => (index === 1 ? options : {}));
  const mergedTrip = createMergedTrip(trips, [], {}, trips[1].updatedAt);

  expect(describeMergeEffects(trips, mergedTrip)).toEqual([expectedEffect]);
});

test('discloses that the tolls of a business trip stop counting when it becomes personal', () => {
  const options = [{ status: 'business', tollsAmount: '2' }, { status: 'personal' }];
  const trips = buildTour(2, (index) => options[index]);
  const mergedTrip = createMergedTrip(
    trips,
    [],
    { classification: 'personal' },
    trips[1].updatedAt,
  );

  expect(describeMergeEffects(trips, mergedTrip)).toContainEqual(expect.stringContaining('tolls'));
});
