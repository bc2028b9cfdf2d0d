import type { Core } from '../../app/Core';
import type { Instant } from '../../domain/dates/localDate';
import { SAME_SPOT_RADIUS_METERS } from '../../domain/places/geo';
import { findNamedLocation } from '../../domain/records/namedLocation';
import type { Stop } from '../../domain/records/stop';
import type { Trip } from '../../domain/records/trip';
import {
  isPropertyVisit,
  isReturnTrip,
  type PropertyMemory,
  summarizeVisits,
} from '../../domain/suggestions/propertyMemory';
import { findDayTrips } from './findSurroundingTrips';

const MAX_NEARBY_TRIP_COUNT = 50;
/** Each visit costs one query for the trips of its day. */
const MAX_VISIT_COUNT = 8;

/** Resolves to what the business trips before `startedAt` recorded about `stop`, or to null. */
export async function loadPropertyMemory(
  core: Core,
  stop: Stop,
  startedAt: Instant,
): Promise<PropertyMemory | null> {
  if (!stop.position) return null;
  const location = findNamedLocation(core.settingsStore.namedLocations, stop.position);
  const nearbyTrips = await core.database.trips.findTripsEndingNear(
    stop.position,
    SAME_SPOT_RADIUS_METERS,
    MAX_NEARBY_TRIP_COUNT,
  );
  const earlierVisits = nearbyTrips.filter(
    (visit) => visit.startedAt < startedAt && isPropertyVisit(visit, location),
  );
  const propertyVisits: Trip[] = [];
  for (const visit of earlierVisits.slice(0, MAX_VISIT_COUNT)) {
    const sameDayTrips = await findDayTrips(core, visit.localDate);
    if (!isReturnTrip(visit, sameDayTrips)) propertyVisits.push(visit);
  }
  return summarizeVisits(propertyVisits);
}
