import { computeDistanceMeters, METERS_PER_MILE } from './geo';
import { projectRoutes, selectScaleBar } from './projectRoutes';

const VIEWPORT = { width: 300, height: 100, padding: 10 };
const NORTH_THEN_EAST = {
  id: 'leg',
  points: [
    [60, 10],
    [60.01, 10],
    [60.01, 10.02],
  ],
};

test('draws equal distances at equal lengths on both axes', () => {
  const [start, corner, end] = projectRoutes([NORTH_THEN_EAST], VIEWPORT).polylines[0];

  expect(end.x - corner.x).toBeCloseTo(start.y - corner.y, 1);
});

test('fits the limiting axis inside the padding, with north at the top', () => {
  const [start, corner] = projectRoutes([NORTH_THEN_EAST], VIEWPORT).polylines[0];

  expect([start.y, corner.y]).toEqual([expect.closeTo(90), expect.closeTo(10)]);
});

test('reports a scale that matches the haversine distance', () => {
  const expectedMeters = computeDistanceMeters({ lat: 60, lng: 10 }, { lat: 60.01, lng: 10 });

  expect(projectRoutes([NORTH_THEN_EAST], VIEWPORT).metersPerUnit * 80).toBeCloseTo(expectedMeters);
});

test('centers a route that has one position', () => {
  const { polylines } = projectRoutes([{ id: 'leg', points: [[33, -96]] }], VIEWPORT);

  expect(polylines).toEqual([[{ x: 150, y: 50 }]]);
});

test('selects the longest round distance that fits the scale bar', () => {
  expect(selectScaleBar(METERS_PER_MILE / 30, 80)).toEqual({
    miles: 2,
    length: expect.closeTo(60),
  });
});
