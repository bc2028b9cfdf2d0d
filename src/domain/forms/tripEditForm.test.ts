import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { tripSchema } from '../records/trip';
import { applyUserEdit } from '../trips/applyUserEdit';
import { getTripStopRows } from '../trips/stopRows';
import { getTripSchedule } from '../trips/tripSchedule';
import { createTripEditSchema, getTripEdit, getTripEditValues } from './tripEditForm';

const NEW_YORK = { getUtcOffsetMinutes: () => -300 };
const MEMORY = {
  lastVisitDate: '2026-03-03',
  clientName: 'Sample Buyer',
  propertyAddress: '418 Alder Court',
  shownClientKeys: ['sample buyer'],
};
const UNTIMED_IMPORT = { source: 'import', hasTimes: false, durationMinutes: 0 };

function submitForm(trip, changes = {}, memory = null) {
  const values = { ...getTripEditValues(trip, memory), ...changes };
  return getTripEdit(trip, memory, createTripEditSchema(trip).parse(values), NEW_YORK);
}

function editTrip(trip, changes) {
  return tripSchema.parse(applyUserEdit(trip, submitForm(trip, changes), trip.updatedAt));
}

test.each([
  ['an auto-classified trip', { status: 'business', classifiedBy: 'workHours' }],
  ['decimals with trailing zeros', { milesOverride: '6.50', parkingAmount: '1200.00' }],
  ['a manual trip', { source: 'manual' }],
  ['an import without times', UNTIMED_IMPORT],
  ['an import with equal times', { source: 'import', durationMinutes: 0 }],
])('an untouched form changes nothing for %s', (_, options) => {
  expect(submitForm(buildTrip(options))).toEqual({});
});

test('switching to personal leaves the business details stored', () => {
  const trip = buildTrip({ status: 'business', clientName: 'Sample Buyer', tollsAmount: '2' });

  expect(submitForm(trip, { status: 'personal' })).toEqual({ status: 'personal' });
});

test('unmarking an automatic commute makes the classification the user’s', () => {
  const trip = buildTrip({ status: 'personal', classifiedBy: 'commute', isCommute: true });

  expect(editTrip(trip, { isCommute: false }).classifiedBy).toBe('user');
});

describe('property memory', () => {
  test('is accepted by saving a business trip', () => {
    expect(submitForm(buildTrip({ status: 'business' }), {}, MEMORY)).toEqual({
      clientName: 'Sample Buyer',
      propertyAddress: '418 Alder Court',
      purposeId: 'second-showing',
    });
  });

  test('is not written to a personal trip', () => {
    expect(submitForm(buildTrip(), { status: 'personal' }, MEMORY)).toEqual({ status: 'personal' });
  });

  test('adds only the property to a trip with another client', () => {
    const trip = buildTrip({ status: 'business', clientName: 'Sample Investor' });

    expect(submitForm(trip, {}, MEMORY)).toEqual({ propertyAddress: '418 Alder Court' });
  });
});

describe('miles', () => {
  test('override those of a recorded trip', () => {
    expect(submitForm(buildTrip(), { miles: '6,5' })).toEqual({ milesOverride: '6.5' });
  });

  test('left blank remove the override', () => {
    expect(submitForm(buildTrip({ milesOverride: '6' }), { miles: '' })).toEqual({
      milesOverride: null,
    });
  });

  test('are divided among the legs of a manual trip', () => {
    const trip = buildMultiLegTrip({ source: 'manual', legMiles: ['5', '5'] });

    expect(editTrip(trip, { miles: '12.41' })).toMatchObject({
      legs: [{ miles: '6.21' }, { miles: '6.2' }],
      distanceMiles: '12.41',
    });
  });
});

describe('the schedule', () => {
  const overnightSchedule = { date: '2025-12-31', startTime: '23:40', endTime: '00:10' };

  test.each([
    [
      'a new date',
      { source: 'manual' },
      { date: '2026-03-01', startTime: '10:00', endTime: '10:20' },
    ],
    ['new times', { source: 'manual' }, overnightSchedule],
    ['a date alone', UNTIMED_IMPORT, { date: '2026-03-01', startTime: null, endTime: null }],
    [
      'a start time alone',
      UNTIMED_IMPORT,
      { date: '2026-03-01', startTime: '08:00', endTime: null },
    ],
    ['added times', UNTIMED_IMPORT, overnightSchedule],
  ])('reads back as typed in another time zone after %s', (_, options, schedule) => {
    expect(getTripSchedule(editTrip(buildTrip(options), { schedule }))).toEqual(schedule);
  });

  test('shows no end time for an import that has a start time alone', () => {
    const trip = buildTrip({ source: 'import', durationMinutes: 0 });

    expect(getTripSchedule(trip)).toMatchObject({ startTime: '10:00', endTime: null });
  });

  test.each([
    ['keeps the times of a stop when the end moves', '14:05', '14:45', '2:17–2:22 PM'],
    ['keeps the times of a stop when the start moves', '13:50', '14:31', '2:17–2:22 PM'],
    ['moves the times of a stop with the whole trip', '15:05', '15:31', '3:17–3:22 PM'],
    ['drops the times of a stop that no longer fit', '09:00', '09:10', undefined],
  ])('%s', (_, startTime, endTime, expectedStopTime) => {
    const schedule = { date: '2026-03-09', startTime, endTime };

    const trip = editTrip(buildMultiLegTrip({ source: 'manual' }), { schedule });

    expect(getTripSchedule(trip)).toEqual(schedule);
    expect(getTripStopRows(trip)[1].time).toBe(expectedStopTime);
  });

  test('can change together with the miles', () => {
    const trip = buildTrip({ source: 'manual' });

    expect(editTrip(trip, { schedule: overnightSchedule, miles: '9' })).toMatchObject({
      localDate: '2025-12-31',
      distanceMiles: '9',
    });
  });
});
