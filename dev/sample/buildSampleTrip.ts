import { getItemAt } from '../../src/domain/arrays';
import {
  computeTimestamp,
  convertToInstant,
  type LocalDate,
  MINUTE_MS,
  type TimeOfDay,
} from '../../src/domain/dates/localDate';
import { computeDistanceMeters, METERS_PER_MILE, type Position } from '../../src/domain/places/geo';
import type { Route } from '../../src/domain/records/route';
import { createStop, type Stop } from '../../src/domain/records/stop';
import type { Leg, Trip } from '../../src/domain/records/trip';
import { createTrip, type LegSummary } from '../../src/domain/trips/createTrip';
import { buildRoadPath } from '../fakes/buildRoadPath';
import { SAMPLE_PLACES } from '../fakes/samplePlaces';
import { SAMPLE_LOCATIONS } from './sampleLocations';

const MINUTES_PER_MILE = 1.8;
const LEG_GAP_MS = 5 * MINUTE_MS;

export type PlaceName = keyof typeof SAMPLE_PLACES;
export type SampleStop = PlaceName | (Partial<Stop> & { position: Position });

export interface SampleTripOptions extends Partial<Omit<Trip, keyof LegSummary | 'legs'>> {
  date: LocalDate;
  startTime: TimeOfDay;
  /** The start, then the end of each leg. */
  stops: SampleStop[];
  /** The miles of each leg. Defaults to the length of its route. */
  miles?: string;
}

function resolveSampleStop(stop: SampleStop): Stop & { position: Position } {
  if (typeof stop !== 'string') return { ...createStop(stop), position: stop.position };
  const { address, position } = SAMPLE_PLACES[stop];
  const location = SAMPLE_LOCATIONS.find(({ id }) => id === stop);
  return resolveSampleStop({
    label: location?.name ?? address,
    position,
    locationId: location?.id ?? null,
  });
}

function computePathMiles(path: readonly Position[]): number {
  const meters = path
    .slice(1)
    .reduce((sum, to, index) => sum + computeDistanceMeters(getItemAt(path, index), to), 0);
  return meters / METERS_PER_MILE;
}

const roundCoordinate = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** Returns a recorded trip along road-like paths, with the route of each leg. */
export function buildSampleTrip(options: SampleTripOptions): { trip: Trip; routes: Route[] } {
  const { date, startTime, stops, miles, utcOffsetMinutes = -360, ...fields } = options;
  const id = fields.id ?? `sample-${date}-${startTime}`;
  const resolvedStops = stops.map(resolveSampleStop);
  const legs: Leg[] = [];
  const routes: Route[] = [];
  let startTimestamp = computeTimestamp(date, startTime, utcOffsetMinutes);
  for (const [index, end] of resolvedStops.slice(1).entries()) {
    const start = getItemAt(resolvedStops, index);
    const path = buildRoadPath(start.position, end.position);
    const legId = `${id}-leg-${index}`;
    const legMiles = miles ?? computePathMiles(path).toFixed(2);
    const endTimestamp =
      startTimestamp + Math.ceil(Number(legMiles) * MINUTES_PER_MILE) * MINUTE_MS;
    const startedAt = convertToInstant(startTimestamp);
    const endedAt = convertToInstant(endTimestamp);
    legs.push({ id: legId, startedAt, endedAt, start, end, miles: legMiles, estimatedMiles: '0' });
    routes.push({
      id: legId,
      points: path.map(({ lat, lng }) => [roundCoordinate(lat), roundCoordinate(lng)]),
    });
    startTimestamp = endTimestamp + LEG_GAP_MS;
  }
  const isClassified = fields.status === 'business' || fields.status === 'personal';
  const trip = createTrip({
    id,
    source: 'auto',
    legs,
    utcOffsetMinutes,
    createdAt: getItemAt(legs, -1).endedAt,
    classifiedBy: isClassified ? 'user' : null,
    isUserEdited: isClassified,
    ...fields,
  });
  return { trip, routes: trip.source === 'auto' ? routes : [] };
}
