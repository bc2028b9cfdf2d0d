import { buildReport, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { listReportFigures } from './formatReport';

const TRIPS = [
  buildShowing({ miles: '100' }),
  buildTrip({ status: 'personal', isCommute: true, miles: '20' }),
  buildTrip({ miles: '3' }),
];

test('separates the non-business miles in a report of all trips', () => {
  expect(listReportFigures(buildReport(TRIPS, { classification: 'all' })).at(-1)).toEqual([
    { label: 'Personal and unclassified', value: '23.0 mi' },
    { label: 'Of which commuting', value: '20.0 mi' },
  ]);
});

test('lists commutes as not deducted in a business report', () => {
  expect(listReportFigures(buildReport(TRIPS)).at(-1)).toEqual([
    { label: 'Commuting, not deducted', value: '20.0 mi' },
  ]);
});
