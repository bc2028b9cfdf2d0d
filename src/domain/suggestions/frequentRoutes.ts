import { isSameStop } from '../places/isSameStop';
import {
  type Classification,
  getEndStop,
  getStartStop,
  type Trip,
  type TripStatus,
} from '../records/trip';

const MIN_REPEAT_COUNT = 3;

/** Returns the classification that the user gave each of the last three trips on `trip`'s route. */
export function suggestClassification(
  trip: Trip,
  tripsNewestFirst: readonly Trip[],
): Classification | null {
  const start = getStartStop(trip);
  const end = getEndStop(trip);
  const statuses: TripStatus[] = [];
  for (const other of tripsNewestFirst) {
    const isRepeat =
      other.classifiedBy === 'user' &&
      isSameStop(getStartStop(other), start) &&
      isSameStop(getEndStop(other), end);
    if (isRepeat) statuses.push(other.status);
    if (statuses.length === MIN_REPEAT_COUNT) break;
  }

  if (statuses.length < MIN_REPEAT_COUNT) return null;
  if (statuses.every((status) => status === 'business')) return 'business';
  return statuses.every((status) => status === 'personal') ? 'personal' : null;
}
