import {
  findNearest,
  METERS_PER_LATITUDE_DEGREE,
  METERS_PER_MILE,
  type Position,
  RADIANS_PER_DEGREE,
} from './geo';
import { decodeTowns, getCellKey, type Town } from './townTable';
import usTowns from './usTowns.json';

const MAX_TOWN_DISTANCE_METERS = 25 * METERS_PER_MILE;
const LATITUDE_RADIUS_DEGREES = MAX_TOWN_DISTANCE_METERS / METERS_PER_LATITUDE_DEGREE;

const encodedTownsByCell: Record<string, string> = usTowns;
/** A cell is decoded at its first use, so that a background launch pays nothing for the table. */
const townsByCell = new Map<string, Town[]>();

function loadCell(cellKey: string): Town[] {
  const encodedTowns = encodedTownsByCell[cellKey];
  if (encodedTowns === undefined) return [];
  const towns = townsByCell.get(cellKey) ?? decodeTowns(encodedTowns);
  townsByCell.set(cellKey, towns);
  return towns;
}

function listWholeDegrees(centerDegrees: number, radiusDegrees: number): number[] {
  const firstDegree = Math.floor(centerDegrees - radiusDegrees);
  const degreeCount = Math.floor(centerDegrees + radiusDegrees) - firstDegree + 1;
  return Array.from({ length: degreeCount }, (_, index) => firstDegree + index);
}

/** Returns the US town nearest to `position`, as `Frisco, TX`, or null if none is within 25 miles. */
export function findNearestTown(position: Position): string | null {
  const longitudeRadiusDegrees = Math.min(
    180,
    LATITUDE_RADIUS_DEGREES / Math.cos(position.lat * RADIANS_PER_DEGREE),
  );
  const longitudes = listWholeDegrees(position.lng, longitudeRadiusDegrees);
  const towns = listWholeDegrees(position.lat, LATITUDE_RADIUS_DEGREES).flatMap((lat) =>
    longitudes.flatMap((lng) => loadCell(getCellKey({ lat, lng }))),
  );
  return findNearest(towns, position, () => MAX_TOWN_DISTANCE_METERS)?.name ?? null;
}
