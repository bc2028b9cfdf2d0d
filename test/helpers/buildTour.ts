import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { buildTrip } from './buildTrip';

const { office, birchLane, canyonRoad, doverStreet, eastfieldDrive, fernHollow, gardenPath } =
  SAMPLE_PLACES;

/** The office, six houses, and the office again. */
export const TOUR_PLACES = [
  office,
  birchLane,
  canyonRoad,
  doverStreet,
  eastfieldDrive,
  fernHollow,
  gardenPath,
  office,
];

/**
 * Returns `tripCount` trips between unlabelled `TOUR_PLACES`, one an hour from 8:00 AM.
 * `getOptions` returns further `buildTrip` options for the trip at an index.
 */
export function buildTour(tripCount, getOptions = () => ({})) {
  return Array.from({ length: tripCount }, (_, index) =>
    buildTrip({
      startTime: `${String(8 + index).padStart(2, '0')}:00`,
      start: { position: TOUR_PLACES[index].position },
      end: { position: TOUR_PLACES[index + 1].position },
      ...getOptions(index),
    }),
  );
}
