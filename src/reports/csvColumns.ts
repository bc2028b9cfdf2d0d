/** The headers of the CSV export, in column order. `docs/tax-rules.md` describes each value. */
export const CSV_HEADERS = {
  date: 'Date',
  startTime: 'Start Time',
  endDate: 'End Date',
  endTime: 'End Time',
  utcOffset: 'UTC Offset',
  start: 'From',
  intermediateStops: 'Via',
  end: 'To',
  miles: 'Miles',
  classification: 'Classification',
  commute: 'Commute',
  purpose: 'Purpose',
  client: 'Client',
  property: 'Property',
  notes: 'Notes',
  vehicle: 'Vehicle',
  rate: 'Cents per Mile',
  rateConfirmed: 'Rate Confirmed',
  deduction: 'Deduction',
  parking: 'Parking',
  tolls: 'Tolls',
  reimbursed: 'Reimbursed Amount',
  reimbursedDate: 'Reimbursed Date',
  outstanding: 'Outstanding',
  source: 'Source',
  originalMiles: 'Original Miles',
  estimatedMiles: 'Estimated Miles',
  tripId: 'Trip ID',
} as const;

export type CsvColumn = keyof typeof CSV_HEADERS;

/** Separates the labels in the `intermediateStops` column. */
export const CSV_STOP_SEPARATOR = '\n';

// Leading apostrophes match too, so that `=A` and `'=A` have different escaped forms.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
