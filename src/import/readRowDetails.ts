import Big from 'big.js';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '../domain/limits';
import { createStop, getStopLabel } from '../domain/records/stop';
import type { Trip } from '../domain/records/trip';
import { CSV_STOP_SEPARATOR } from '../reports/csvColumns';
import { isPlaceholderCell } from './cellText';
import type { ImportField } from './columnNames';
import {
  type Category,
  isCategoryKeyword,
  parseBooleanCell,
  parseCategoryCell,
} from './parseCategoryCell';
import { parseNumberCell } from './parseNumberCell';
import { readDate } from './readRowSchedule';
import { type RowReader, validateText } from './RowReader';

type TextField = 'clientName' | 'propertyAddress' | 'notes';
type MoneyField = 'parkingAmount' | 'tollsAmount' | 'reimbursedAmount' | 'reimbursedAt';

export interface RowDetails extends Pick<Trip, TextField | MoneyField> {
  /** The trip's id on the phone that exported it. Null for a file from elsewhere. */
  exportedTripId: string | null;
  /** Null if the row does not say. */
  category: Category | null;
  /** The start, any intermediate stops, and the end. */
  stopLabels: (string | null)[];
  purposeLabel: string | null;
  vehicleName: string | null;
}

/** MileIQ's name for no vehicle. */
const MISSING_VEHICLE_KEYWORD = 'missing vehicle';
const UNKNOWN_PLACE_LABEL = getStopLabel(createStop({}));

export function readRowDetails(row: RowReader): RowDetails {
  const vehicleName = readName(row, 'vehicle');
  return {
    exportedTripId: row.format.isOwnExport ? row.readText('tripId') : null,
    category: readCategory(row),
    purposeLabel: readPurposeLabel(row),
    stopLabels: readStopLabels(row),
    vehicleName: vehicleName?.toLowerCase() === MISSING_VEHICLE_KEYWORD ? null : vehicleName,
    clientName: row.readText('client'),
    propertyAddress: row.readText('property'),
    notes: row.readText('notes', MAX_NOTES_LENGTH),
    parkingAmount: readExpense(row, 'parking'),
    tollsAmount: readExpense(row, 'tolls'),
    ...readReimbursement(row),
  };
}

function readCategory(row: RowReader): Category | null {
  const purposeCategory = parseCategoryCell(row.getCell('purpose'));
  const category =
    parseCategoryCell(row.getCell('category')) ?? readBusinessFlag(row) ?? purposeCategory;
  if (category === 'business') return category;
  // MileIQ lists Commute as a purpose under Personal.
  const isCommute = purposeCategory === 'commute' || parseBooleanCell(row.getCell('isCommute'));
  return isCommute ? 'commute' : category;
}

function readPurposeLabel(row: RowReader): string | null {
  if (row.format.isOwnExport) return row.readText('purpose');
  // A column such as `Type` can mix categories with purposes.
  const labels = [readName(row, 'purpose'), readName(row, 'category')];
  return labels.find((label) => label !== null && !isCategoryKeyword(label)) ?? null;
}

function readBusinessFlag(row: RowReader): Category | null {
  const isBusiness = parseBooleanCell(row.getCell('isBusiness'));
  const isPersonal = parseBooleanCell(row.getCell('isPersonal'));
  if (isBusiness === isPersonal) return null;
  return (isBusiness ?? !isPersonal) ? 'business' : 'personal';
}

/** Reads the name of a purpose or vehicle, so that `n/a` does not create one. */
function readName(row: RowReader, field: ImportField): string | null {
  const isPlaceholder = !row.format.isOwnExport && isPlaceholderCell(row.getCell(field));
  return isPlaceholder ? null : row.readText(field);
}

function readStopLabels(row: RowReader): (string | null)[] {
  const intermediateLabels = (
    row.readText('intermediateStops', Infinity)?.split(CSV_STOP_SEPARATOR) ?? []
  ).map((label) => validateText('intermediateStops', label, MAX_LABEL_LENGTH));
  return [row.readText('start'), ...intermediateLabels, row.readText('end')].map((label) =>
    label === UNKNOWN_PLACE_LABEL ? null : label,
  );
}

function readAmount(row: RowReader, field: ImportField): string | null {
  return row.readValue(field, 'an amount of $0 or more', (cell) => {
    const amount = parseNumberCell(cell);
    return amount?.gte(0) ? amount.abs().round(2, Big.roundHalfUp).toFixed() : null;
  });
}

/** MileIQ writes 0 for a trip without parking or tolls. */
function readExpense(row: RowReader, field: ImportField): string | null {
  const amount = readAmount(row, field);
  return amount === '0' ? null : amount;
}

function readReimbursement(row: RowReader): Pick<Trip, 'reimbursedAmount' | 'reimbursedAt'> {
  const reimbursedAmount = readAmount(row, 'reimbursedAmount');
  if (reimbursedAmount === null) return { reimbursedAmount, reimbursedAt: null };
  return { reimbursedAmount, reimbursedAt: readDate(row, 'reimbursedDate')?.date ?? null };
}
