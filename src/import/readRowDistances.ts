import Big from 'big.js';
import { formatDecimal, formatInteger } from '../domain/formatNumber';
import { METERS_PER_MILE } from '../domain/geo';
import { MAX_TRIP_MILES } from '../domain/limits';
import { UserError } from '../domain/UserError';
import type { ImportField } from './columnNames';
import type { Category } from './parseCategoryCell';
import { findDistanceUnit, parseNumberCell, parseOdometerCell } from './parseNumberCell';
import type { RowReader } from './RowReader';

interface RowDistance {
  /** Rounded half-up to two decimal places. */
  miles: string;
  /** Set if the distance is from a column such as `Business Miles`. */
  category: Category | null;
}

const METERS_PER_KILOMETER = 1_000;

const CATEGORY_COLUMNS = [
  { field: 'businessDistance', category: 'business' },
  { field: 'personalDistance', category: 'personal' },
  { field: 'commuteDistance', category: 'commute' },
] as const;

/** Returns one distance, or one for each of the row's business, personal and commute miles. */
export function readRowDistances(row: RowReader): RowDistance[] {
  const categoryDistances = CATEGORY_COLUMNS.flatMap(({ field, category }) => {
    const miles = readMiles(row, field);
    return miles === null || miles.eq(0) ? [] : [{ miles: validateMiles(miles), category }];
  });
  if (categoryDistances.length > 0) return categoryDistances;

  const miles = readMiles(row, 'distance') ?? readOdometerMiles(row);
  if (miles === null) throw new UserError('No miles.');
  return [{ miles: validateMiles(miles), category: null }];
}

function readMiles(row: RowReader, field: ImportField): Big | null {
  const { usesDecimalComma } = row.format;
  const distance = row.readValue(field, 'a number', (cell) =>
    parseNumberCell(cell, usesDecimalComma),
  );
  return distance && convertToMiles(row, field, distance);
}

function readOdometerMiles(row: RowReader): Big | null {
  const startReading = row.readValue('startOdometer', 'a number', parseOdometerCell);
  const endReading = row.readValue('endOdometer', 'a number', parseOdometerCell);
  if (startReading === null || endReading === null) return null;
  if (endReading.lt(startReading)) throw new UserError('The end odometer is below the start.');
  return convertToMiles(row, 'endOdometer', endReading.minus(startReading));
}

function convertToMiles(row: RowReader, field: ImportField, distance: Big): Big {
  const rowUnit = findDistanceUnit(`${row.getCell(field)} ${row.getCell('distanceUnit')}`);
  const unit = rowUnit ?? row.format.distanceUnit;
  return unit === 'miles' ? distance : distance.times(METERS_PER_KILOMETER).div(METERS_PER_MILE);
}

function validateMiles(exactMiles: Big): string {
  const miles = exactMiles.round(2, Big.roundHalfUp);
  if (miles.lte(0)) throw new UserError('Miles must be more than 0.');
  if (miles.gt(MAX_TRIP_MILES)) {
    const limit = formatInteger(MAX_TRIP_MILES);
    throw new UserError(
      `${formatDecimal(miles, 2)} miles is over the limit of ${limit} for one trip.`,
    );
  }
  return miles.toFixed();
}
