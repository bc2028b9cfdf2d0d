import { buildReport, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { BUILT_IN_PURPOSES } from '../records/purpose';
import { computeBreakdown } from './breakdown';

function countTripsByLabel(trips, kind) {
  const { rows } = buildReport(trips, { classification: 'all' });
  return computeBreakdown(rows, kind, BUILT_IN_PURPOSES).map(({ label, totals }) => [
    label,
    totals.tripCount,
  ]);
}

test('merges spellings that differ in letter case or spacing under the latest one', () => {
  const trips = ['SAMPLE  buyer', 'Sample Buyer'].map((clientName) => buildShowing({ clientName }));

  expect(countTripsByLabel(trips, 'client')).toEqual([['Sample Buyer', 2]]);
});

test('sorts by deduction, with the trips that have no value last', () => {
  const trips = [
    buildShowing({ miles: '30' }),
    buildShowing({ miles: '10', propertyAddress: '36 Dover Street' }),
    buildShowing({ miles: '20', propertyAddress: '72 Birch Lane' }),
  ];

  expect(countTripsByLabel(trips, 'property').map(([label]) => label)).toEqual([
    '72 Birch Lane',
    '36 Dover Street',
    'No property',
  ]);
});

test('omits a personal trip that has a saved purpose', () => {
  const trips = [buildShowing(), buildTrip({ status: 'personal', purposeId: 'showing' })];

  expect(countTripsByLabel(trips, 'purpose')).toEqual([['Showing', 1]]);
});
