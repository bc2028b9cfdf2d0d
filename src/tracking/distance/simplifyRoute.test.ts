import { simplifyRoute } from './simplifyRoute';

test('keeps corners, drops collinear points and rounds to 5 decimal places', () => {
  const path = [
    { lat: 33.1000012, lng: -96.8000049 },
    { lat: 33.105, lng: -96.8 },
    { lat: 33.11, lng: -96.8 },
    { lat: 33.11, lng: -96.7912345678 },
  ];

  expect(simplifyRoute(path)).toEqual([
    [33.1, -96.8],
    [33.11, -96.8],
    [33.11, -96.79123],
  ]);
});

test('stores a winding road of 10,000 points in at most 2 KB', () => {
  const path = Array.from({ length: 10_000 }, (_, index) => ({
    lat: 37 + index / 7_001,
    lng: -122 + (Math.sin(index / 20) * index) / 1_000_000,
  }));

  expect(JSON.stringify(simplifyRoute(path)).length).toBeLessThanOrEqual(2_048);
});
