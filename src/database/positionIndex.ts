// A grid over latitude and longitude, so that an ordinary index can find nearby positions.
import {
  METERS_PER_LATITUDE_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '../domain/places/geo';

const MICRODEGREES_PER_DEGREE = 1_000_000;
/** A cell is 111 m from south to north. */
const MICRODEGREES_PER_CELL = 1_000;
/** Bounds the cell count of a search near the poles, where a degree of longitude approaches 0 m. */
const MIN_LONGITUDE_SCALE = 0.05;

/** `lat` and `lng` are in microdegrees, because RxDB indexes numbers only at a fixed precision. */
export const POSITION_KEY_PROPERTIES = {
  cell: { type: 'string', maxLength: 16 },
  lat: { type: 'number', minimum: -90_000_000, maximum: 90_000_000, multipleOf: 1 },
  lng: { type: 'number', minimum: -180_000_000, maximum: 180_000_000, multipleOf: 1 },
} as const;

function convertToMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

function getCellIndex(microdegrees: number): number {
  return Math.floor(microdegrees / MICRODEGREES_PER_CELL);
}

function buildRange(centerDegrees: number, radiusDegrees: number) {
  return {
    $gte: convertToMicrodegrees(centerDegrees - radiusDegrees),
    $lte: convertToMicrodegrees(centerDegrees + radiusDegrees),
  };
}

/** Returns the indexed fields for `position`. No search matches those of a null `position`. */
export function getPositionKeys(position: Position | null) {
  if (!position) return { cell: '', lat: 0, lng: 0 };
  const lat = convertToMicrodegrees(position.lat);
  const lng = convertToMicrodegrees(position.lng);
  return { cell: `${getCellIndex(lat)}:${getCellIndex(lng)}`, lat, lng };
}

/** Returns a selector for the square that encloses the circle of `radiusMeters` around a position. */
export function buildAreaSelector({ lat, lng }: Position, radiusMeters: number) {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.max(Math.cos(lat * RADIANS_PER_DEGREE), MIN_LONGITUDE_SCALE);
  const latRange = buildRange(lat, latRadius);
  const lngRange = buildRange(lng, lngRadius);
  const cells: string[] = [];
  for (let row = getCellIndex(latRange.$gte); row <= getCellIndex(latRange.$lte); row++) {
    for (
      let column = getCellIndex(lngRange.$gte);
      column <= getCellIndex(lngRange.$lte);
      column++
    ) {
      cells.push(`${row}:${column}`);
    }
  }
  return { cell: { $in: cells }, lat: latRange, lng: lngRange };
}
