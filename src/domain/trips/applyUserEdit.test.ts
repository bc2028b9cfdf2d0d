import { buildTrip } from '../../../test/helpers/buildTrip';
import { applyUserEdit } from './applyUserEdit';

const UPDATED_AT = '2026-03-11T00:00:00.000Z';
const AUTO_CLASSIFIED_TRIP = buildTrip({
  status: 'business',
  classifiedBy: 'workHours',
  clientName: 'Sample Buyer',
});

test('attributes a changed status to the user', () => {
  expect(applyUserEdit(AUTO_CLASSIFIED_TRIP, { status: 'personal' }, UPDATED_AT).classifiedBy).toBe(
    'user',
  );
});

test('keeps the business details of a trip that becomes personal', () => {
  expect(applyUserEdit(AUTO_CLASSIFIED_TRIP, { status: 'personal' }, UPDATED_AT).clientName).toBe(
    'Sample Buyer',
  );
});

test('marks a trip as user-edited after any edit', () => {
  expect(applyUserEdit(AUTO_CLASSIFIED_TRIP, { notes: 'Lockbox' }, UPDATED_AT).isUserEdited).toBe(
    true,
  );
});

test('derives the date and distance from edited legs', () => {
  const { legs } = buildTrip({ date: '2025-12-31', miles: '7.5' });

  expect(applyUserEdit(AUTO_CLASSIFIED_TRIP, { legs }, UPDATED_AT)).toMatchObject({
    localDate: '2025-12-31',
    distanceMiles: '7.5',
  });
});
