import Big from 'big.js';
import { MAX_TRIP_MILES } from '../domain/limits';
import { sumDecimals } from '../domain/numbers/decimal';
import { formatDecimal, formatInteger } from '../domain/numbers/formatNumber';
import { METERS_PER_MILE } from '../domain/places/geo';
import { UserError } from '../domain/UserError';
import type { ImportField } from './columnNames';
import { type Category, parseRoundTripCell } from './parseCategoryCell';
import { findDistanceUnit, parseNumberCell, parseOdometerCell } from './parseNumberCell';
import type { RowReader } from './RowReader';

interface RowDistance {
  /** Rounded half-up to two decimal places. */
  miles: string;
  /** Set if the distance is from a column such as `Business Miles`. */
  category: Category | null;
}

const METERS_PER_KILOMETER = 1_000;
/** A smaller difference between a row's total and its parts is rounding. */
const MIN_REMAINDER_MILES = 0.5;

const CATEGORY_COLUMNS = [
  { field: 'businessDistance', category: 'business' },
  { field: 'personalDistance', category: 'personal' },
  { field: 'commuteDistance', category: 'commute' },
] as const;

/** Returns one distance, or one for each of the row's business, personal and commute miles. */
export function readRowDistances(row: RowReader): RowDistance[] {
  const parts = CATEGORY_COLUMNS.flatMap(({ field, category }) => {
    const miles = readMiles(row, field);
    return miles === null || miles.eq(0)
      ? []
      : [{ miles: validateMiles(addReturnMiles(row, miles)), category }];
  });
  if (parts[0]?.category === 'business') return parts;

  const totalMiles = readTotalMiles(row);
  const otherMiles = totalMiles?.minus(sumDecimals(parts.map((part) => part.miles)));
  if (parts.length > 0 && !otherMiles?.gte(MIN_REMAINDER_MILES)) return parts;
  if (!otherMiles) throw new UserError('No miles.');
  const hasZeroBusinessMiles = readMiles(row, 'businessDistance') !== null;
  return [
    { miles: validateMiles(otherMiles), category: hasZeroBusinessMiles ? 'personal' : null },
    ...parts,
  ];
}

function readTotalMiles(row: RowReader): Big | null {
  const miles = readMiles(row, 'distance');
  const roundTripMiles = readMiles(row, 'roundTripDistance');
  if (roundTripMiles === null || roundTripMiles.eq(0)) {
    return miles ? addReturnMiles(row, miles) : readOdometerMiles(row);
  }
  if (miles?.gt(roundTripMiles)) throw new UserError('The round-trip miles are below the miles.');
  return roundTripMiles;
}

function addReturnMiles(row: RowReader, miles: Big): Big {
  const { milesScope } = row.format;
  if (
    milesScope === 'wholeTrip' ||
    !row.readValue('isRoundTrip', 'yes or no', parseRoundTripCell)
  ) {
    return miles;
  }
  if (milesScope === 'oneWay') return miles.times(2);
  throw new UserError('A round trip, but the file doesn’t say if its miles are one way or both.');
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
