import { BUNDLED_RATE_PERIODS, selectRateUpdates } from './bundledRates';

const ESTIMATE = {
  effectiveFrom: '2027-01-01',
  centsPerMile: '72.5',
  isConfirmed: false,
  isUserEdited: false,
};
const PUBLISHED = { ...ESTIMATE, centsPerMile: '77', isConfirmed: true };

test('bundles the published rates in date order', () => {
  const publishedPeriods = BUNDLED_RATE_PERIODS.filter((period) => period.isConfirmed);

  expect(publishedPeriods.map((period) => [period.effectiveFrom, period.centsPerMile])).toEqual([
    ['2018-01-01', '54.5'],
    ['2019-01-01', '58'],
    ['2020-01-01', '57.5'],
    ['2021-01-01', '56'],
    ['2022-01-01', '58.5'],
    ['2022-07-01', '62.5'],
    ['2023-01-01', '65.5'],
    ['2024-01-01', '67'],
    ['2025-01-01', '70'],
    ['2026-01-01', '72.5'],
    ['2026-07-01', '76'],
  ]);
});

test('adds a bundled period that is not stored', () => {
  expect(selectRateUpdates([], [ESTIMATE])).toEqual([ESTIMATE]);
});

test('selects nothing when the stored periods are current', () => {
  expect(selectRateUpdates([ESTIMATE], [ESTIMATE])).toEqual([]);
});

test('replaces an estimate with the published rate', () => {
  expect(selectRateUpdates([ESTIMATE], [PUBLISHED])).toEqual([PUBLISHED]);
});

test('confirms an estimate that equals the published rate', () => {
  const confirmedEstimate = { ...ESTIMATE, isConfirmed: true };

  expect(selectRateUpdates([ESTIMATE], [confirmedEstimate])).toEqual([confirmedEstimate]);
});

test('keeps a period that the user edited', () => {
  expect(
    selectRateUpdates([{ ...ESTIMATE, centsPerMile: '75', isUserEdited: true }], [PUBLISHED]),
  ).toEqual([]);
});

test('keeps the confirmation of an unchanged estimate', () => {
  expect(selectRateUpdates([{ ...ESTIMATE, isConfirmed: true }], [ESTIMATE])).toEqual([]);
});
