import {
  type LocalDate,
  resolveUtcOffsetMinutes,
  type TimeZone,
} from '../../src/domain/dates/localDate';
import { buildSampleTrip, type SampleTripOptions } from './buildSampleTrip';

export const SAMPLE_TOUR_TRIPS: Pick<SampleTripOptions, 'startTime' | 'stops'>[] = [
  { startTime: '09:40', stops: ['office', 'birchLane'] },
  { startTime: '10:20', stops: ['birchLane', 'canyonRoad'] },
  { startTime: '11:00', stops: ['canyonRoad', 'doverStreet'] },
  { startTime: '11:30', stops: ['doverStreet', 'office'] },
];

/** Returns the unclassified trips and routes of a morning of showings. */
export function buildSampleTour(date: LocalDate, timeZone: TimeZone) {
  const utcOffsetMinutes = resolveUtcOffsetMinutes(date, '12:00', timeZone);
  const samples = SAMPLE_TOUR_TRIPS.map((trip) =>
    buildSampleTrip({ ...trip, date, utcOffsetMinutes }),
  );
  return {
    trips: samples.map(({ trip }) => trip),
    routes: samples.flatMap(({ routes }) => routes),
  };
}
