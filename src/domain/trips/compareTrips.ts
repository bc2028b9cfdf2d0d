import type { Trip } from '../records/trip';

function getSortKey({ localDate, startedAt, id }: Trip): string {
  return localDate + startedAt + id;
}

/** Sorts distinct trips oldest first, as the database does. */
export function compareTrips(first: Trip, second: Trip): number {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}
