import { buildTrip } from '../../../test/helpers/buildTrip';
import { METERS_PER_LATITUDE_DEGREE, METERS_PER_MILE } from '../places/geo';
import { createMissedDrivePrefill, findMissedDrives } from './missedDrives';

function buildStop(milesNorth) {
  const lat = 33 + (milesNorth * METERS_PER_MILE) / METERS_PER_LATITUDE_DEGREE;
  return { position: { lat, lng: -96 } };
}

const PREVIOUS_TRIP = buildTrip({ startTime: '08:00', end: buildStop(0) });

function buildNextTrip(gapMiles, options = {}) {
  return buildTrip({ startTime: '12:00', start: buildStop(gapMiles), ...options });
}

test('offers a gap of 2.01 miles', () => {
  const nextTrip = buildNextTrip(2.01);

  expect(findMissedDrives([PREVIOUS_TRIP, nextTrip])).toEqual([
    { previousTrip: PREVIOUS_TRIP, nextTrip, gapMiles: expect.closeTo(2.01) },
  ]);
});

test.each([
  ['of 1.99 miles', buildNextTrip(1.99)],
  ['longer than a trip can be', buildNextTrip(1_200)],
  ['that was dismissed', buildNextTrip(8, { isMissedDriveDismissed: true })],
  ['before a typed trip', buildNextTrip(8, { source: 'manual' })],
])('does not offer a gap %s', (_, nextTrip) => {
  expect(findMissedDrives([PREVIOUS_TRIP, nextTrip])).toEqual([]);
});

test('treats a trip typed as text inside the gap as filling it', () => {
  const typedTrip = buildTrip({ startTime: '10:00', source: 'manual' });

  expect(findMissedDrives([PREVIOUS_TRIP, typedTrip, buildNextTrip(8)])).toEqual([]);
});

test('treats a typed trip between the same stops as filling the gap at any time of that day', () => {
  const typedTrip = buildTrip({
    startTime: '18:00',
    source: 'manual',
    start: buildStop(0),
    end: buildStop(8),
  });

  expect(findMissedDrives([PREVIOUS_TRIP, buildNextTrip(8), typedTrip])).toEqual([]);
});

test('offers the remainder of a gap that a typed trip fills in part', () => {
  const typedTrip = buildTrip({ startTime: '10:00', source: 'manual', end: buildStop(3) });

  expect(findMissedDrives([PREVIOUS_TRIP, typedTrip, buildNextTrip(8)])).toMatchObject([
    { gapMiles: expect.closeTo(5) },
  ]);
});

test('offers nothing after a typed trip if the car starts where it was last recorded', () => {
  const typedTrip = buildTrip({ startTime: '10:00', source: 'manual', end: buildStop(9) });

  expect(findMissedDrives([PREVIOUS_TRIP, typedTrip, buildNextTrip(0)])).toEqual([]);
});

test('prefills the places, date and times, and no miles', () => {
  const [missedDrive] = findMissedDrives([PREVIOUS_TRIP, buildNextTrip(8)]);

  expect(createMissedDrivePrefill(missedDrive)).toEqual({
    start: expect.objectContaining(buildStop(0)),
    end: expect.objectContaining(buildStop(8)),
    date: '2026-03-10',
    startTime: '11:40',
    endTime: '12:00',
  });
});

test('keeps the prefilled times inside a short gap', () => {
  const [missedDrive] = findMissedDrives([PREVIOUS_TRIP, buildNextTrip(8, { startTime: '08:30' })]);

  expect(createMissedDrivePrefill(missedDrive)).toMatchObject({
    startTime: '08:20',
    endTime: '08:30',
  });
});
