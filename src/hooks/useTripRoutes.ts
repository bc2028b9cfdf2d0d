import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import type { Route } from '../domain/records/route';
import type { Trip } from '../domain/records/trip';
import { useAsyncRead } from './useAsyncRead';

const ID_SEPARATOR = '\n';

/** Returns the stored routes of `trips`: undefined while they load, and empty if the read fails. */
export function useTripRoutes(trips: readonly Trip[]): Route[] | undefined {
  const { routes } = useCore().database;
  // A string dependency lets callers pass a new `trips` array at each render.
  const joinedLegIds = trips.flatMap((trip) => trip.legs.map((leg) => leg.id)).join(ID_SEPARATOR);
  const { value, isLoading } = useAsyncRead(
    useCallback(() => routes.findByIds(joinedLegIds.split(ID_SEPARATOR)), [routes, joinedLegIds]),
  );
  return isLoading ? undefined : (value ?? []);
}
