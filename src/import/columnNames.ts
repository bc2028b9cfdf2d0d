// The table that drives the importer. To read another app's export, add its column names here.
import { CSV_HEADERS } from '../reports/csvColumns';
import { normalizeKeyword } from './cellText';
import { parseBooleanCell, parseCategoryCell } from './parseCategoryCell';
import { isDateCell } from './parseDateCell';
import { parseNumberCell } from './parseNumberCell';
import { parseTimeCell } from './parseTimeCell';

export interface ColumnDefinition {
  /** In order of preference. */
  names: readonly string[];
  /** Names with several meanings. They match only if most of the column's cells pass `isValue`. */
  ambiguous?: { names: readonly string[]; isValue: (cell: string) => boolean };
}

const isNumber = (cell: string) => parseNumberCell(cell) !== null;
const isWrittenDate = (cell: string) => isDateCell(cell) && !isNumber(cell);
const isTime = (cell: string) => parseTimeCell(cell) !== null || isWrittenDate(cell);
const isCategory = (cell: string) => parseCategoryCell(cell) !== null;
const isBoolean = (cell: string) => parseBooleanCell(cell) !== null;

const START_NAMES = [
  'Start Time',
  'Time Started',
  'Departure Time',
  'Started At',
  'Started',
  'Start',
  'Time',
  'From',
];
const END_NAMES = [
  'End Time',
  'Time Ended',
  'Stop Time',
  'Arrival Time',
  'Ended At',
  'Ended',
  'End',
  'Stop',
  'To',
];

/** Where two fields match one column, the earlier field has it. */
export const COLUMN_DEFINITIONS = {
  date: {
    names: [
      'Date',
      'Start Date',
      'Trip Date',
      'Drive Date',
      'Travel Date',
      'Date of Trip',
      'Date Time',
    ],
    ambiguous: { names: [...START_NAMES, 'Day'], isValue: isWrittenDate },
  },
  endDate: { names: ['End Date'] },
  startTime: { names: [], ambiguous: { names: START_NAMES, isValue: isTime } },
  endTime: { names: [], ambiguous: { names: END_NAMES, isValue: isTime } },
  utcOffset: { names: [CSV_HEADERS.utcOffset] },

  distance: {
    names: [
      'Miles',
      'Miles Driven',
      'Trip Miles',
      'Distance',
      'Trip Distance',
      'Mileage',
      'Total Miles',
      'Total Mileage',
      'Total Distance',
      'Kilometers',
      'Kilometres',
      'Km',
      'Kms',
      'Total Km',
    ],
  },
  businessDistance: {
    names: ['Business Miles', 'Business Mileage', 'Business Km'],
    ambiguous: { names: ['Business'], isValue: isNumber },
  },
  personalDistance: {
    names: ['Personal Miles', 'Personal Mileage', 'Personal Km'],
    ambiguous: { names: ['Personal'], isValue: isNumber },
  },
  commuteDistance: {
    names: ['Commute Miles', 'Commuting Miles'],
    ambiguous: { names: ['Commute', 'Commuting'], isValue: isNumber },
  },
  startOdometer: {
    names: [
      'Start Odometer',
      'Odometer Start',
      'Starting Odometer',
      'Beginning Odometer',
      'Start Mileage',
      'Starting Mileage',
      'Beginning Mileage',
    ],
    ambiguous: { names: ['Start', 'Begin'], isValue: isNumber },
  },
  endOdometer: {
    names: ['End Odometer', 'Odometer End', 'Ending Odometer', 'End Mileage', 'Ending Mileage'],
    ambiguous: { names: ['End', 'Stop', 'Finish'], isValue: isNumber },
  },
  distanceUnit: { names: ['Distance Unit', 'Unit', 'Units'] },

  start: {
    names: [
      'From',
      'Start',
      'Start Address',
      'Start Location',
      'Starting Location',
      'Starting Point',
      'Origin',
      'From Address',
      'From Full Address',
    ],
  },
  intermediateStops: { names: [CSV_HEADERS.intermediateStops] },
  end: {
    names: [
      'To',
      'Stop',
      'End',
      'Destination',
      'End Address',
      'End Location',
      'Ending Location',
      'To Address',
      'To Full Address',
      'Location',
    ],
  },

  category: {
    names: ['Classification'],
    ambiguous: {
      names: [
        'Category',
        'Type',
        'Trip Type',
        'Business/Personal',
        'Business or Personal',
        'Status',
        'Activity',
        'Purpose',
      ],
      isValue: isCategory,
    },
  },
  isBusiness: { names: [], ambiguous: { names: ['Business', 'Deductible'], isValue: isBoolean } },
  isCommute: { names: [], ambiguous: { names: ['Commute'], isValue: isBoolean } },
  purpose: {
    names: [
      'Purpose',
      'Trip Purpose',
      'Business Purpose',
      'Purpose of Trip',
      'Reason',
      'Category',
      'Activity',
      'Type',
    ],
  },
  client: { names: ['Client', 'Client Name', 'Customer'] },
  property: { names: ['Property', 'Property Address', 'Listing', 'Address'] },
  notes: { names: ['Notes', 'Note', 'Comments', 'Comment', 'Memo', 'Description'] },
  vehicle: { names: ['Vehicle', 'Vehicle Name', 'Car'] },

  parking: {
    names: ['Parking', 'Parking Fees', 'Parking Fee', 'Parking & Tolls', 'Parking and Tolls'],
  },
  tolls: { names: ['Tolls', 'Toll', 'Toll Fees'] },
  reimbursedAmount: {
    names: [CSV_HEADERS.reimbursed, 'Amount Reimbursed'],
    ambiguous: { names: ['Reimbursed'], isValue: isNumber },
  },
  reimbursedDate: { names: [CSV_HEADERS.reimbursedDate, 'Date Reimbursed'] },
  tripId: { names: [CSV_HEADERS.tripId] },
} satisfies Record<string, ColumnDefinition>;

export type ImportField = keyof typeof COLUMN_DEFINITIONS;

export const IMPORT_FIELDS = Object.keys(COLUMN_DEFINITIONS) as ImportField[];

const MAX_NAME_LENGTH = 60;

/** Removes case, spaces, punctuation, a note in brackets and a trailing unit from `name`. */
export function normalizeColumnName(name: string): string {
  const [nameBeforeNote = ''] = name.slice(0, MAX_NAME_LENGTH).normalize('NFKC').split(/[([]/);
  return normalizeKeyword(nameBeforeNote)
    .replace(/^(.*(?:distance|odometer).*?) ?(?:in )?(?:mi|miles|kms?|kilomet(?:er|re)s)$/, '$1')
    .replaceAll(' ', '');
}

const KNOWN_NAMES = new Set(
  Object.values<ColumnDefinition>(COLUMN_DEFINITIONS)
    .flatMap(({ names, ambiguous }) => [...names, ...(ambiguous?.names ?? [])])
    .map(normalizeColumnName),
);

export function isColumnName(cell: string): boolean {
  return KNOWN_NAMES.has(normalizeColumnName(cell));
}
