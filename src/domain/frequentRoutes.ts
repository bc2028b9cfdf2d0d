import { isSameStop } from './isSameStop';
import { type Classification, getEndStop, getStartStop, type Trip } from './trip';

const MIN_REPEAT_COUNT = 3;

/** Returns the classification that the user gave each of the last three trips on `trip`'s route. */
export function suggestClassification(
  trip: Trip,
  tripsNewestFirst: readonly Trip[],
): Classification | null {
  const statuses = tripsNewestFirst
    .filter(
      (other) =>
        other.classifiedBy === 'user' &&
        isSameStop(getStartStop(other), getStartStop(trip)) &&
        isSameStop(getEndStop(other), getEndStop(trip)),
    )
    .slice(0, MIN_REPEAT_COUNT)
    .map((other) => other.status);
  if (statuses.length < MIN_REPEAT_COUNT) return null;
  if (statuses.every((status) => status === 'business')) return 'business';
  return statuses.every((status) => status === 'personal') ? 'personal' : null;
}
