import * as fc from 'fast-check';
import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { tripSchema } from '../records/trip';
import { createMergedTrip } from './tripMerge';
import { describeSplitEffects, listTripSplits } from './tripSplit';

function getParts(options) {
  return listTripSplits(buildMultiLegTrip(options))[0].parts;
}

test('gives each part its legs and the details of the trip', () => {
  const details = { status: 'business', clientName: 'Sample Buyer', notes: 'Signs' };

  expect(getParts(details)).toMatchObject([
    { ...details, distanceMiles: '7.1', isUserEdited: true },
    { ...details, distanceMiles: '5.3', isUserEdited: true },
  ]);
});

test.each(['milesOverride', 'reimbursedAmount'])('shares %s by distance', (field) => {
  const parts = getParts({ legMiles: ['1', '2'], [field]: '10' });

  expect(parts.map((part) => part[field])).toEqual(['3.33', '6.67']);
});

test('keeps parking and tolls on the first part only', () => {
  expect(getParts({ parkingAmount: '4', tollsAmount: '2.5' })).toMatchObject([
    { parkingAmount: '4', tollsAmount: '2.5' },
    { parkingAmount: null, tollsAmount: null },
  ]);
});

test('offers no split for a trip of one leg', () => {
  expect(listTripSplits(buildTrip())).toEqual([]);
});

test('offers no split that leaves a part without miles', () => {
  expect(listTripSplits(buildMultiLegTrip({ legMiles: ['5', '0'] }))).toEqual([]);
});

test('discloses that a part after midnight moves to the next tax year', () => {
  const legs = [
    ...buildTrip({ date: '2026-12-31', startTime: '23:40' }).legs,
    ...buildTrip({ date: '2027-01-01', startTime: '00:05' }).legs,
  ];

  expect(describeSplitEffects(listTripSplits(buildTrip({ legs }))[0])).toEqual([
    'The second trip is logged on Jan 1, 2027, at that day’s rate.',
  ]);
});

test('discloses that the turnaround of a typed round trip has no known time', () => {
  const legs = [...buildTrip().legs, ...buildTrip({ startTime: '10:20' }).legs];
  const [split] = listTripSplits(buildTrip({ source: 'manual', legs }));

  expect(describeSplitEffects(split)).toEqual([expect.stringContaining('isn’t known')]);
});

test('merging the parts of any split restores the miles and amounts', () => {
  const decimal = fc.integer({ min: 100, max: 10_000 }).map((value) => String(value / 100));
  const options = fc.record({
    legMiles: fc.tuple(decimal, decimal),
    milesOverride: fc.option(decimal),
    parkingAmount: fc.option(decimal),
    tollsAmount: fc.option(decimal),
    reimbursedAmount: fc.option(decimal),
  });

  fc.assert(
    fc.property(options, (fields) => {
      const trip = buildMultiLegTrip({ ...fields, isUserEdited: true });
      const parts = listTripSplits(trip)[0].parts.map((part) => tripSchema.parse(part));

      expect(createMergedTrip(parts, [], {}, trip.updatedAt)).toEqual(trip);
    }),
    { seed: 1 },
  );
});
