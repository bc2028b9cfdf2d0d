import { getExportLabel } from '../records/stop';
import { getEndStop, type Trip } from '../records/trip';

/** Returns the name by which a list shows `trip`. */
export function getDestinationLabel(trip: Trip): string {
  const stop = getEndStop(trip);
  const propertyAddress = trip.status === 'business' ? trip.propertyAddress : null;
  return stop.label ?? propertyAddress ?? getExportLabel(stop);
}
