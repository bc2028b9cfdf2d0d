import { filter, firstValueFrom, shareReplay, skip } from 'rxjs';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { classifyTrips } from '../trips/classifyTrips';
import { INBOX_PAGE_SIZE, observeInbox } from './observeInbox';
import { observeYearTotals } from './observeYearTotals';

let core;
let totals;

/** Worth $7.25 until June 2026, and $7.60 from July. */
const buildBusinessTrip = (date) => buildTrip({ id: date, date, miles: '10', status: 'business' });

beforeEach(async () => {
  ({ core } = await createTestCore());
  await core.database.trips.insertTrips(
    ['2025-12-31', '2026-01-01', '2026-06-30', '2026-12-31', '2027-01-01'].map(buildBusinessTrip),
  );
  totals = observeYearTotals(core, 2026, core.settingsStore.ratePeriods).pipe(shareReplay(1));
});

test('first emits the total from January 1 through December 31', async () => {
  expect((await firstValueFrom(totals)).deduction.toFixed(2)).toBe('22.10');
});

test.each([
  ['2026-01-01', '14.85'],
  ['2026-12-31', '14.50'],
])('follows a change to the trip of %s', async (tripId, expectedDeduction) => {
  await firstValueFrom(totals);
  const nextTotals = firstValueFrom(totals.pipe(skip(1)));

  await classifyTrips(core, [tripId], 'personal');

  expect((await nextTotals).deduction.toFixed(2)).toBe(expectedDeduction);
});

test('follows a change that reopens the database', async () => {
  await firstValueFrom(totals);

  await core.database.deleteImport({
    tripIds: ['2026-01-01', '2026-12-31'],
    purposeIds: [],
    vehicleIds: [],
  });

  const nextTotals = await firstValueFrom(totals.pipe(filter(({ tripCount }) => tripCount === 1)));
  expect(nextTotals.deduction.toFixed(2)).toBe('7.25');
});

test('lets the cards load first, although they subscribe later', async () => {
  const firstResult = await Promise.race([
    firstValueFrom(totals).then(() => 'totals'),
    firstValueFrom(observeInbox(core, '2026-03-10', INBOX_PAGE_SIZE)).then(() => 'cards'),
  ]);
  await firstValueFrom(totals);

  expect(firstResult).toBe('cards');
});
