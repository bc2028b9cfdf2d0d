import { routeSchema } from './route';

const isValid = (points) => routeSchema.safeParse({ id: 'leg', points }).success;

test('accepts pairs of numbers', () => {
  expect(isValid([[33.15, -96.82]])).toBe(true);
});

test.each([
  { points: undefined },
  { points: [33.15, -96.82] },
  { points: [[33.15]] },
  { points: [[33.15, -96.82, 0]] },
  { points: [[33.15, '-96.82']] },
  { points: [[NaN, -96.82]] },
])('rejects $points', ({ points }) => {
  expect(isValid(points)).toBe(false);
});
