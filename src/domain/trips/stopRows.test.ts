import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTour } from '../../../test/helpers/buildTour';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { getCardStopRows, getTourStopRows, getTripStopRows } from './stopRows';

function buildTwoLegTrip(source, secondLegOptions) {
  const secondPart = buildTrip({ start: { label: '418 Alder Court' }, ...secondLegOptions });
  return buildTrip({ source, legs: [...buildTrip().legs, ...secondPart.legs] });
}

test('lists each stop with its times and the leg that leaves it', () => {
  expect(getTripStopRows(buildMultiLegTrip())).toEqual([
    { label: 'Office', time: '2:05 PM', detail: '7.1 mi · 12 min' },
    { label: 'Sign shop', time: '2:17–2:22 PM', detail: '5.3 mi · 9 min' },
    { label: '418 Alder Court', time: '2:31 PM' },
  ]);
});

test('shows the nearest town under an unknown place', () => {
  const [, endRow] = getTripStopRows(buildTrip({ end: { nearestTown: 'Frisco, TX' } }));

  expect(endRow).toMatchObject({ label: 'Unknown place', detail: 'Near Frisco, TX' });
});

test('keeps both periods of a stay over noon', () => {
  const trip = buildTwoLegTrip('auto', { startTime: '12:10' });

  expect(getTripStopRows(trip)[1].time).toBe('10:20 AM–12:10 PM');
});

test('names the start of a leg that begins away from the previous stop', () => {
  const trip = buildTwoLegTrip('auto', { startTime: '11:00', start: { label: 'Gym' } });

  expect(getTripStopRows(trip)[1].detail).toBe('5.0 mi · 20 min · from Gym');
});

test.each([
  ['the turnaround of a typed round trip', buildTwoLegTrip('manual', { startTime: '10:20' })],
  ['the end of an import with one time', buildTrip({ source: 'import', durationMinutes: 0 })],
])('invents no time for %s', (_, trip) => {
  expect(getTripStopRows(trip)[1].time).toBeUndefined();
  expect(getCardStopRows([trip])[1].time).toBeUndefined();
});

test('a tour lists each stay and the drive after it', () => {
  expect(getTourStopRows(buildTour(2))).toMatchObject([
    { time: '8:00 AM', detail: 'Drove 5.0 mi' },
    { time: '8:20 AM', detail: 'Stayed 40 min · drove 5.0 mi' },
    { time: '9:20 AM', detail: undefined },
  ]);
});

test.each([
  ['form', getTourStopRows, 'Drove 5.0 mi from Diner'],
  ['card', getCardStopRows, 'Continues from Diner'],
])('the %s of a tour does not count an omitted trip as a stay', (_, getRows, expectedDetail) => {
  const [firstTrip, , thirdTrip] = buildTour(
    3,
    (index) => index === 2 && { start: { label: 'Diner' } },
  );

  expect(getRows([firstTrip, thirdTrip])[1]).toMatchObject({
    time: '8:20 AM',
    detail: expectedDetail,
  });
});
