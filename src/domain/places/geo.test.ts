import { computeDistanceMeters, findNearest, METERS_PER_LATITUDE_DEGREE } from './geo';

const ORIGIN = { lat: 33, lng: -96 };

function createCircle(northMeters, radiusMeters) {
  return {
    position: { lat: ORIGIN.lat + northMeters / METERS_PER_LATITUDE_DEGREE, lng: ORIGIN.lng },
    radiusMeters,
  };
}

function findCircle(circles) {
  return findNearest(circles, ORIGIN, (circle) => circle.radiusMeters);
}

test('measures one degree of latitude as 111,195 m', () => {
  expect(computeDistanceMeters(ORIGIN, { lat: 34, lng: -96 })).toBeCloseTo(111_195, 0);
});

test('measures one degree of longitude at latitude 60 as 55,597 m', () => {
  expect(computeDistanceMeters({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 })).toBeCloseTo(
    55_597,
    0,
  );
});

test('finds the nearest center among overlapping circles', () => {
  const nearCircle = createCircle(40, 50);

  expect(findCircle([createCircle(100, 500), nearCircle])).toBe(nearCircle);
});

test('ignores a circle that does not contain the position', () => {
  expect(findCircle([createCircle(151, 150)])).toBeNull();
});
