import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createStop } from '../records/stop';
import { getStops, tripSchema } from '../records/trip';
import { getTripSchedule } from '../trips/tripSchedule';
import {
  createManualTrip,
  getManualTripValues,
  getRepeatPrefill,
  manualTripSchema,
  resolvePlace,
} from './manualTripForm';

const TIMESTAMP = Date.parse('2026-03-10T15:03:00-05:00');
const DAYLIGHT_SAVING_START = Date.parse('2026-03-08T02:00:00-06:00');
const CHICAGO = {
  getUtcOffsetMinutes: (timestamp) => (timestamp < DAYLIGHT_SAVING_START ? -360 : -300),
};
const { position } = SAMPLE_PLACES.office;

function buildValues(changes) {
  const prefill = { start: createStop({ label: 'Office' }), end: createStop({ label: 'House' }) };
  return { ...getManualTripValues(prefill, null, TIMESTAMP, CHICAGO), miles: '12.4', ...changes };
}

function submitValues(changes) {
  const output = manualTripSchema.parse(buildValues(changes));
  return tripSchema.parse(createManualTrip(output, 'id', '2026-03-10T20:03:00.000Z', CHICAGO));
}

function getErrors(changes) {
  return manualTripSchema
    .safeParse(buildValues(changes))
    .error.issues.map(({ message }) => message);
}

test('prefills the half hour before now', () => {
  expect(buildValues().schedule).toEqual({
    date: '2026-03-10',
    startTime: '14:30',
    endTime: '15:00',
  });
});

test('a round trip returns to its start and doubles the miles', () => {
  const trip = submitValues({ isRoundTrip: true });

  expect(getStops(trip).map((stop) => stop.label)).toEqual(['Office', 'House', 'Office']);
  expect(trip.distanceMiles).toBe('24.8');
});

test('refuses a round trip of over 1,000 miles in all', () => {
  expect(getErrors({ miles: '500.01', isRoundTrip: true })).toEqual([
    'A trip can be at most 1,000 miles, there and back.',
  ]);
});

test('reports unreadable miles and an empty place together', () => {
  expect(getErrors({ miles: 'twelve', end: { label: ' ', knownStop: null } })).toEqual([
    'Enter where you drove to.',
    'Enter the miles, like 12.4.',
  ]);
});

test('a trip that crosses midnight keeps its start date', () => {
  const schedule = { date: '2025-12-31', startTime: '23:40', endTime: '00:10' };

  expect(submitValues({ schedule })).toMatchObject({
    localDate: '2025-12-31',
    startedAt: '2026-01-01T05:40:00.000Z',
    endedAt: '2026-01-01T06:10:00.000Z',
  });
});

test.each(['13:00', '12:30'])('refuses a trip from 13:00 to %s', (endTime) => {
  expect(getErrors({ schedule: { date: '2026-03-10', startTime: '13:00', endTime } })).toEqual([
    'The end time must be after the start time.',
  ]);
});

test('uses the UTC offset of the trip date, not of today', () => {
  const schedule = { date: '2026-03-07', startTime: '23:30', endTime: '23:50' };

  expect(submitValues({ schedule }).utcOffsetMinutes).toBe(-360);
});

test('keeps the typed times across a daylight saving transition', () => {
  const schedule = { date: '2026-03-08', startTime: '01:30', endTime: '03:15' };

  expect(getTripSchedule(submitValues({ schedule }))).toEqual(schedule);
});

describe('resolvePlace', () => {
  const office = createStop({ label: 'Office', position, locationId: 'office' });

  test('keeps a known place whose name is typed in another letter case', () => {
    expect(resolvePlace({ label: 'office', knownStop: office })).toEqual(office);
  });

  test('drops the position when the name changes', () => {
    expect(resolvePlace({ label: 'Office Depot', knownStop: office })).toEqual(
      createStop({ label: 'Office Depot' }),
    );
  });

  test('names an unlabelled place and keeps its position', () => {
    expect(resolvePlace({ label: 'Gym', knownStop: createStop({ position }) })).toMatchObject({
      label: 'Gym',
      position,
    });
  });
});

describe('getRepeatPrefill', () => {
  test('repeats a round trip with its one-way miles', () => {
    expect(getRepeatPrefill(submitValues({ isRoundTrip: true }))).toMatchObject({
      end: { label: 'House' },
      miles: '12.4',
      isRoundTrip: true,
    });
  });

  test('keeps the stops along the way as a note', () => {
    expect(getRepeatPrefill(buildMultiLegTrip()).notes).toBe('Via Sign shop');
  });

  test('does not repeat a reimbursement or tolls', () => {
    const prefill = getRepeatPrefill(buildTrip({ reimbursedAmount: '6', tollsAmount: '2' }));

    expect(getManualTripValues(prefill, null, TIMESTAMP, CHICAGO)).toMatchObject({
      reimbursedAmount: null,
      tollsAmount: '',
    });
  });
});
