import {
  METERS_PER_LATITUDE_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '../../src/domain/places/geo';

const STEPS_PER_STREET = 8;
/** How far a street bows sideways, as a fraction of its length. */
const MAX_CURVATURE = 0.06;

export function offsetPosition(origin: Position, northMeters: number, eastMeters = 0): Position {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastMeters / metersPerLongitudeDegree,
  };
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Returns a pseudorandom number from 0 to 1 that depends only on `seed`. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 1_000) * 10_000) % 1;
}

function buildStreet(from: Position, to: Position, curvature: number): Position[] {
  return Array.from({ length: STEPS_PER_STREET }, (_, index) => {
    const fraction = (index + 1) / STEPS_PER_STREET;
    const { lat, lng } = interpolatePosition(from, to, fraction);
    const offset = curvature * 4 * fraction * (1 - fraction);
    return { lat: lat + (to.lng - from.lng) * offset, lng: lng - (to.lat - from.lat) * offset };
  });
}

/** Returns five curved streets on a grid. The same `from` and `to` always give the same path. */
export function buildRoadPath(from: Position, to: Position): Position[] {
  const seed = from.lat + 2 * from.lng + 3 * to.lat + 5 * to.lng;
  const firstTurn = 0.1 + 0.25 * hashToFraction(seed);
  const secondTurn = 0.3 + 0.4 * hashToFraction(seed + 1);
  const thirdTurn = 0.65 + 0.25 * hashToFraction(seed + 2);
  const startsEastOrWest = Math.abs(to.lng - from.lng) > Math.abs(to.lat - from.lat);
  const corners = [
    { along: firstTurn, across: 0 },
    { along: firstTurn, across: secondTurn },
    { along: thirdTurn, across: secondTurn },
    { along: thirdTurn, across: 1 },
    { along: 1, across: 1 },
  ].map(({ along, across }) => ({
    lat: interpolatePosition(from, to, startsEastOrWest ? across : along).lat,
    lng: interpolatePosition(from, to, startsEastOrWest ? along : across).lng,
  }));
  const streets = corners.map((corner, index) => {
    const curvature = MAX_CURVATURE * (2 * hashToFraction(seed + 3 + index) - 1);
    return buildStreet(corners[index - 1] ?? from, corner, curvature);
  });
  return [from, ...streets.flat()];
}
