import Big from 'big.js';
import * as fc from 'fast-check';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { sumDecimals } from '../numbers/decimal';
import { BUNDLED_RATE_PERIODS } from './bundledRates';
import { allocatePayment, computeBalances, getReimbursementFields } from './payment';

/** Worth $7.00 at the 2025 rate, unless `fields` sets `miles`. */
function buildBusinessTrip(fields) {
  return buildTrip({ status: 'business', date: '2025-03-10', miles: '10', ...fields });
}

function allocateAmount(trips, amount) {
  return allocatePayment(computeBalances(trips, BUNDLED_RATE_PERIODS), new Big(amount));
}

test('pays the oldest trips in full and the next in part', () => {
  const trips = [
    buildBusinessTrip({ id: 'newest', date: '2025-04-01' }),
    buildBusinessTrip({ id: 'afternoon', startTime: '15:00' }),
    buildBusinessTrip({ id: 'morning', startTime: '08:00' }),
  ];

  expect(
    allocateAmount(trips, '10.01').map(({ trip, amount }) => [trip.id, amount.toFixed()]),
  ).toEqual([
    ['morning', '7'],
    ['afternoon', '3.01'],
  ]);
});

test('gives nothing to personal, unclassified and fully reimbursed trips', () => {
  const trips = [
    buildBusinessTrip({ status: 'personal' }),
    buildBusinessTrip({ status: 'unclassified' }),
    buildBusinessTrip({ reimbursedAmount: '9' }),
    buildBusinessTrip({ id: 'owed', date: '2025-12-01' }),
  ];

  expect(allocateAmount(trips, '7').map(({ trip }) => trip.id)).toEqual(['owed']);
});

test('adds to an earlier part payment', () => {
  const [allocation] = allocateAmount(
    [buildBusinessTrip({ reimbursedAmount: '2.5', reimbursedAt: '2025-04-01' })],
    '4.5',
  );

  expect(getReimbursementFields(allocation, '2025-05-01')).toEqual({
    reimbursedAmount: '7',
    reimbursedAt: '2025-05-01',
  });
});

test('keeps the later date when an older payment is recorded afterwards', () => {
  const [allocation] = allocateAmount(
    [buildBusinessTrip({ reimbursedAmount: '1', reimbursedAt: '2025-06-01' })],
    '1',
  );

  expect(getReimbursementFields(allocation, '2025-05-01').reimbursedAt).toBe('2025-06-01');
});

test('refuses one cent above the outstanding total, with both figures', () => {
  expect(() => allocateAmount([buildBusinessTrip()], '7.01')).toThrow(
    '$7.01 is more than the $7.00 outstanding.',
  );
});

test('refuses a payment of 0', () => {
  expect(() => allocateAmount([buildBusinessTrip()], '0')).toThrow('more than $0');
});

test('allocations add up to the payment, and none exceeds its balance', () => {
  const milesArbitrary = fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 });
  fc.assert(
    fc.property(milesArbitrary, fc.nat(), (hundredths, seedCents) => {
      const trips = hundredths.map((value) => buildBusinessTrip({ miles: String(value / 100) }));
      const totalCents = hundredths.reduce(
        (sum, value) => sum + Math.floor((value * 70 + 50) / 100),
        0,
      );
      const payment = new Big(totalCents - (seedCents % totalCents)).div(100);

      const allocations = allocateAmount(trips, payment);

      expect(sumDecimals(allocations.map(({ amount }) => amount)).toFixed()).toBe(
        payment.toFixed(),
      );
      expect(
        allocations.every(({ amount, outstanding }) => amount.gt(0) && amount.lte(outstanding)),
      ).toBe(true);
    }),
    { seed: 20260310 },
  );
});
