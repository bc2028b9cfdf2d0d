export interface Position {
  lat: number;
  lng: number;
}

export const METERS_PER_MILE = 1609.344;
const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Two parked positions this close are one spot. Under 50 m, so houses 100 m apart never match. */
export const SAME_SPOT_RADIUS_METERS = 45;

/** Returns the haversine distance between `from` and `to`. */
export function computeDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isSameSpot(first: Position, second: Position): boolean {
  return computeDistanceMeters(first, second) <= SAME_SPOT_RADIUS_METERS;
}

/** Returns the item nearest to `position` among those within their own radius of it. */
export function findNearest<Item extends { position: Position }>(
  items: readonly Item[],
  position: Position,
  getRadiusMeters: (item: Item) => number,
): Item | null {
  let nearestItem: Item | null = null;
  let nearestMeters = Infinity;
  for (const item of items) {
    const distanceMeters = computeDistanceMeters(item.position, position);
    if (distanceMeters <= getRadiusMeters(item) && distanceMeters < nearestMeters) {
      nearestItem = item;
      nearestMeters = distanceMeters;
    }
  }
  return nearestItem;
}
