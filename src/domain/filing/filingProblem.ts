import type Big from 'big.js';
import type { TripWithAmounts } from '../money/tripTotals';
import type { Vehicle } from '../records/vehicle';
import type { RateSubtotal } from '../reports/rateSubtotal';

/** The Ready to File problems that open a list of trips. */
export const TRIP_PROBLEM_KINDS = [
  'unclassified',
  'missingPurpose',
  'missingDestination',
  'overlapping',
] as const;

export type TripProblemKind = (typeof TRIP_PROBLEM_KINDS)[number];

export interface TripProblem {
  kind: TripProblemKind;
  rows: TripWithAmounts[];
  /** The deduction that depends on the problem, or that unclassified trips could add. */
  affectedDeduction: Big;
}

export type OdometerProblem = { vehicle: Vehicle; affectedDeduction: Big } & (
  | { kind: 'missingOdometer'; missingReading: 'start' | 'end' | 'both' }
  | { kind: 'odometerExceeded'; excessMiles: Big }
);

interface RateProblem {
  kind: 'unconfirmedRate';
  subtotal: RateSubtotal;
  affectedDeduction: Big;
}

export type FilingProblem = TripProblem | OdometerProblem | RateProblem;
