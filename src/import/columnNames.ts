// The table that drives the importer. To read another app's export, add its column names here.
import { CSV_HEADERS } from '../reports/csvColumns';
import {
  hasCategories,
  hasDates,
  hasDistances,
  hasFlags,
  hasNumbers,
  hasRoundTripFlags,
  hasTimes,
  type ValuesPredicate,
} from './columnValues';

export interface ColumnDefinition {
  /** In order of preference. */
  names: readonly string[];
  /** Names with several meanings. They match only if the column's cells pass `hasValues`. */
  ambiguous?: { names: readonly string[]; hasValues: ValuesPredicate };
}

const ODOMETER_WORDS = [
  'Odometer',
  'Odometer Reading',
  'Odometer Readings',
  'Odo',
  'Mileage',
  'Miles',
];

/** Returns names such as `Start Odometer` and `Odometer Start`. */
function buildOdometerNames(qualifiers: readonly string[]): string[] {
  return ODOMETER_WORDS.flatMap((word) =>
    qualifiers.flatMap((qualifier) => [`${qualifier} ${word}`, `${word} ${qualifier}`]),
  );
}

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
      'Date of Drive',
      'Date of Travel',
      'Date Time',
    ],
    ambiguous: { names: [...START_NAMES, 'Day'], hasValues: hasDates },
  },
  endDate: { names: ['End Date'] },
  startTime: { names: [], ambiguous: { names: START_NAMES, hasValues: hasTimes } },
  endTime: { names: [], ambiguous: { names: END_NAMES, hasValues: hasTimes } },
  utcOffset: { names: [CSV_HEADERS.utcOffset] },

  distance: {
    names: [
      'Miles',
      'Miles Driven',
      'Trip Miles',
      'Miles This Trip',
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
      'One Way Miles',
    ],
  },
  businessDistance: {
    names: ['Business Miles', 'Business Mileage', 'Business Km'],
    ambiguous: { names: ['Business'], hasValues: hasDistances },
  },
  personalDistance: {
    names: ['Personal Miles', 'Personal Mileage', 'Personal Km'],
    ambiguous: { names: ['Personal'], hasValues: hasDistances },
  },
  commuteDistance: {
    names: ['Commute Miles', 'Commuting Miles'],
    ambiguous: { names: ['Commute', 'Commuting'], hasValues: hasDistances },
  },
  startOdometer: {
    names: buildOdometerNames(['Start', 'Starting', 'Begin', 'Beginning', 'Beg']),
    ambiguous: { names: ['Start', 'Begin'], hasValues: hasNumbers },
  },
  endOdometer: {
    names: buildOdometerNames(['End', 'Ending', 'Stop', 'Finish']),
    ambiguous: { names: ['End', 'Stop', 'Finish'], hasValues: hasNumbers },
  },
  roundTripDistance: {
    names: ['Round Trip Miles', 'Miles Round Trip', 'Round Trip Mileage', 'RT Miles'],
    ambiguous: { names: ['Round Trip'], hasValues: hasDistances },
  },
  isRoundTrip: {
    names: [],
    ambiguous: {
      names: ['Round Trip', 'RT', 'One Way or Round Trip', 'One Way/Round Trip', 'Trip Type'],
      hasValues: hasRoundTripFlags,
    },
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
        'Bus/Pers',
        'B/P',
        'B or P',
        'Status',
        'Activity',
        'Purpose',
      ],
      hasValues: hasCategories,
    },
  },
  isBusiness: { names: [], ambiguous: { names: ['Business', 'Deductible'], hasValues: hasFlags } },
  isPersonal: { names: [], ambiguous: { names: ['Personal'], hasValues: hasFlags } },
  isCommute: { names: [], ambiguous: { names: ['Commute'], hasValues: hasFlags } },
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
      'Description',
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
    ambiguous: { names: ['Reimbursed'], hasValues: hasNumbers },
  },
  reimbursedDate: { names: [CSV_HEADERS.reimbursedDate, 'Date Reimbursed'] },
  tripId: { names: [CSV_HEADERS.tripId] },
} satisfies Record<string, ColumnDefinition>;

export type ImportField = keyof typeof COLUMN_DEFINITIONS;

export const IMPORT_FIELDS = Object.keys(COLUMN_DEFINITIONS) as ImportField[];
