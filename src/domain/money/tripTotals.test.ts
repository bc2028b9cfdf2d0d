import { buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { BUNDLED_RATE_PERIODS } from './bundledRates';
import { computeTripTotals, getCombinedTotal } from './tripTotals';

const computeTotals = (trips) => computeTripTotals(trips, BUNDLED_RATE_PERIODS);

test('sums deductions that are each rounded to the cent', () => {
  const totals = computeTotals([buildShowing({ miles: '1' }), buildShowing({ miles: '1' })]);

  expect(totals.deduction.toFixed(2)).toBe('1.46');
});

test('does not offset one trip with the overpayment of another', () => {
  const totals = computeTotals([
    buildShowing({ miles: '10', reimbursedAmount: '20' }),
    buildShowing({ miles: '10' }),
  ]);

  expect(totals.outstanding.toFixed(2)).toBe('7.25');
});

test('ignores the saved business amounts of a personal trip', () => {
  const totals = computeTotals([
    buildTrip({ status: 'personal', parkingAmount: '6', tollsAmount: '2', reimbursedAmount: '1' }),
  ]);

  expect([getCombinedTotal(totals), totals.reimbursed, totals.miles].map(String)).toEqual([
    '0',
    '0',
    '5',
  ]);
});

test('adds parking and tolls to the combined total but not to the outstanding amount', () => {
  const totals = computeTotals([
    buildShowing({ miles: '10', parkingAmount: '6', tollsAmount: '2.35' }),
  ]);

  expect([getCombinedTotal(totals), totals.outstanding].map(String)).toEqual(['15.6', '7.25']);
});

test('counts a commute only while the trip is personal', () => {
  const totals = computeTotals([
    buildTrip({ status: 'personal', isCommute: true, miles: '8' }),
    buildShowing({ isCommute: true }),
    buildTrip({ isCommute: true }),
  ]);

  expect(totals.commuteMiles.toFixed()).toBe('8');
});
