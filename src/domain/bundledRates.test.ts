import { selectRateUpdates } from './bundledRates';

const ESTIMATE = {
  effectiveFrom: '2027-01-01',
  centsPerMile: '72.5',
  isConfirmed: false,
  isUserEdited: false,
};
const PUBLISHED = { ...ESTIMATE, centsPerMile: '77', isConfirmed: true };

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
