import { formatCount, formatDollars, formatMiles, formatRate } from '../numbers/formatNumber';
import type { FilingProblem, TripProblemKind } from './filingProblem';

export const PASSED_CHECK_TITLES: Record<TripProblemKind, string> = {
  unclassified: 'Every trip is classified',
  missingPurpose: 'Every trip has a purpose',
  missingDestination: 'Every trip has a destination',
  overlapping: 'No trips overlap',
};

const MISSING_READING_TITLES = {
  start: 'Start-of-year odometer missing',
  end: 'Year-end odometer missing',
  both: '2 odometer readings missing',
};

export function formatProblemTitle(problem: FilingProblem): string {
  switch (problem.kind) {
    case 'unclassified':
      return `${formatCount(problem.rows.length, 'trip')} not classified`;
    case 'missingPurpose':
      return `${formatCount(problem.rows.length, 'trip needs', 'trips need')} a purpose`;
    case 'missingDestination':
      return `${formatCount(problem.rows.length, 'trip needs', 'trips need')} a destination`;
    case 'overlapping':
      return `${formatCount(problem.rows.length, 'trip')} overlap in time`;
    case 'missingOdometer':
      return MISSING_READING_TITLES[problem.missingReading];
    case 'odometerExceeded':
      return `Log is ${formatMiles(problem.excessMiles)} miles over the odometer`;
    case 'unconfirmedRate': {
      const { year, rate } = problem.subtotal;
      return `${year} rate of ${formatRate(rate.period.centsPerMile)} not confirmed`;
    }
  }
}

/** Returns the dollars at stake, after the vehicle or trip count where the title has neither. */
export function formatProblemDetail(problem: FilingProblem): string {
  const amount = formatDollars(problem.affectedDeduction);
  if (problem.kind === 'unclassified') return `Worth up to ${amount}`;
  const share = `${amount} of your deduction`;
  if (problem.kind === 'unconfirmedRate') {
    return `${formatCount(problem.subtotal.totals.tripCount, 'trip')} · ${share}`;
  }
  return 'vehicle' in problem ? `${problem.vehicle.name} · ${share}` : share;
}
