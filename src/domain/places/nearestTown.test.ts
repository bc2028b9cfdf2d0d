import { findNearestTown } from './nearestTown';

test.each([
  [{ lat: 33.1507, lng: -96.8236 }, 'Frisco, TX'],
  [{ lat: 64.8378, lng: -147.7164 }, 'Fairbanks, AK'],
])('finds the town at %j', (position, expectedTown) => {
  expect(findNearestTown(position)).toBe(expectedTown);
});

test('finds a town in a neighboring cell, 24 miles away', () => {
  expect(findNearestTown({ lat: 24.555, lng: -82.164 })).toBe('Key West, FL');
});

test('finds no town 26 miles away', () => {
  expect(findNearestTown({ lat: 24.555, lng: -82.196 })).toBeNull();
});

test.each([
  { lat: 51.5, lng: -0.12 },
  { lat: 90, lng: 0 },
])('finds no town outside the US at %j', (position) => {
  expect(findNearestTown(position)).toBeNull();
});
