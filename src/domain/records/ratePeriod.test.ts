import { BUNDLED_RATE_PERIODS } from '../money/bundledRates';
import { findRate } from './ratePeriod';

const CONFIRMED_PERIODS = BUNDLED_RATE_PERIODS.filter((period) => period.isConfirmed);

test.each([
  ['2022-06-30', '58.5'],
  ['2022-07-01', '62.5'],
  ['2026-12-31', '76'],
])('returns the confirmed rate for %s', (date, centsPerMile) => {
  expect(findRate(BUNDLED_RATE_PERIODS, date)).toMatchObject({
    period: { centsPerMile },
    isConfirmed: true,
  });
});

test('flags an unconfirmed period', () => {
  expect(findRate(BUNDLED_RATE_PERIODS, '2027-01-01').isConfirmed).toBe(false);
});

test('flags the latest earlier period for a year with no rate', () => {
  expect(findRate(CONFIRMED_PERIODS, '2029-05-01')).toMatchObject({
    period: { effectiveFrom: '2026-07-01' },
    isConfirmed: false,
  });
});

test('flags the earliest period for a date before every period', () => {
  expect(findRate(CONFIRMED_PERIODS, '2017-12-31')).toMatchObject({
    period: { effectiveFrom: '2018-01-01' },
    isConfirmed: false,
  });
});
