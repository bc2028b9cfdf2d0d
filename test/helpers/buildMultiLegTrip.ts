import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { buildTrip } from './buildTrip';

const { office, signShop, alderCourt } = SAMPLE_PLACES;

/** Returns Office, 2:05 PM, to Sign shop to 418 Alder Court. Other options are `Trip` fields. */
export function buildMultiLegTrip({ legMiles = ['7.1', '5.3'], date, ...fields } = {}) {
  const middleStop = { label: 'Sign shop', position: signShop.position };
  const firstPart = buildTrip({
    date,
    startTime: '14:05',
    durationMinutes: 12,
    miles: legMiles[0],
    start: { label: 'Office', position: office.position },
    end: middleStop,
  });
  const secondPart = buildTrip({
    date,
    startTime: '14:22',
    durationMinutes: 9,
    miles: legMiles[1],
    start: middleStop,
    end: { label: alderCourt.address, position: alderCourt.position },
  });
  return buildTrip({ legs: [...firstPart.legs, ...secondPart.legs], ...fields });
}
