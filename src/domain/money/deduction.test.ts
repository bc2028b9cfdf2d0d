import Big from 'big.js';
import * as fc from 'fast-check';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { BUNDLED_RATE_PERIODS } from './bundledRates';
import { computeDeduction, computeTripAmounts } from './deduction';

function computeAmounts(fields) {
  return computeTripAmounts(
    buildTrip({ status: 'business', miles: '12.4', ...fields }),
    BUNDLED_RATE_PERIODS,
  );
}

test('rounds an exact half cent up', () => {
  expect(computeDeduction(new Big('0.2'), '72.5').toFixed(2)).toBe('0.15');
});

test('equals integer arithmetic for any miles and rate', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000 }),
      fc.integer({ min: 100, max: 2_000 }),
      (centimiles, rateTenths) => {
        const expectedCents = Math.floor((centimiles * rateTenths + 500) / 1_000);

        const deduction = computeDeduction(
          new Big(centimiles).div(100),
          new Big(rateTenths).div(10),
        );

        expect(deduction.times(100).toNumber()).toBe(expectedCents);
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

test('uses the rate of the local date when the UTC date is in the next period', () => {
  expect(computeAmounts({ date: '2026-06-30', startTime: '23:00' }).deduction.toFixed(2)).toBe(
    '8.99',
  );
});

test('uses a new rate from its effective date', () => {
  expect(computeAmounts({ date: '2026-07-01', startTime: '00:00' }).deduction.toFixed(2)).toBe(
    '9.42',
  );
});

test('uses milesOverride in place of the recorded distance', () => {
  expect(computeAmounts({ milesOverride: '10' }).deduction.toFixed(2)).toBe('7.25');
});

test.each(['personal', 'unclassified'])('deducts nothing for status %s', (status) => {
  expect(computeAmounts({ status }).deduction.toFixed(2)).toBe('0.00');
});

test('ignores the saved reimbursement of a personal trip', () => {
  expect(computeAmounts({ status: 'personal', reimbursedAmount: '5' }).reimbursed.toFixed(2)).toBe(
    '0.00',
  );
});

test('subtracts a part payment from the outstanding amount', () => {
  expect(computeAmounts({ reimbursedAmount: '6' }).outstanding.toFixed(2)).toBe('2.99');
});

test('floors the outstanding amount at 0', () => {
  expect(computeAmounts({ reimbursedAmount: '20' }).outstanding.toFixed(2)).toBe('0.00');
});
