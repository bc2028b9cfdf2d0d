import { getEndStop, getStartStop, tripSchema } from '../../src/domain/records/trip';
import { FakeClock } from '../fakes/FakeClock';
import { generateSampleLog } from './generateSampleLog';

const OPTIONS = {
  seed: 1,
  tripCount: 3_000,
  range: { startDate: '2026-01-01', endDate: '2026-12-31' },
  timeZone: new FakeClock(0),
};

const { trips } = generateSampleLog(OPTIONS);

test.each([10, 5_000])('generates exactly %i valid trips', (tripCount) => {
  const log = generateSampleLog({ ...OPTIONS, tripCount });

  expect(log.trips.filter((trip) => tripSchema.safeParse(trip).success)).toHaveLength(tripCount);
});

test('starts each trip after the previous one ends', () => {
  const overlappingTrips = trips
    .slice(1)
    .filter((trip, index) => trip.startedAt <= trips[index].endedAt);

  expect(overlappingTrips).toEqual([]);
});

test('starts each trip where the previous one ends', () => {
  expect(trips.slice(1).map(getStartStop)).toEqual(trips.slice(0, -1).map(getEndStop));
});

test('generates the same trips from the same seed', () => {
  expect(generateSampleLog(OPTIONS).trips).toEqual(trips);
});
