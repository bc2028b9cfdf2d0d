import { buildTour } from '../../../test/helpers/buildTour';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { relabelLegs } from './relabelStop';

const LEGS = buildTour(3).flatMap((trip) => trip.legs);

function nameMiddleStop(legs) {
  const trip = buildTrip({ legs });
  return relabelLegs(trip, [{ trip, stopIndex: 1, stop: legs[0].end, label: 'Diner' }]);
}

test('names the arrival and the departure of a stop', () => {
  expect(nameMiddleStop([LEGS[0], LEGS[1]])).toMatchObject([
    { end: { label: 'Diner' } },
    { start: { label: 'Diner' } },
  ]);
});

test('does not name the start of a merged leg that begins elsewhere', () => {
  expect(nameMiddleStop([LEGS[0], LEGS[2]])[1].start.label).toBeNull();
});
