import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import { getItemAt } from '../../domain/arrays';
import { listTripSplits } from '../../domain/trips/tripSplit';
import { UserError } from '../../domain/UserError';
import { getCurrentInstant } from '../currentTime';
import { assertEditable } from './editTrips';

/** Ends `tripId` at `stopIndex` and stores its remaining legs as a new trip, in one write. */
export function splitTrip(core: Core, tripId: string, stopIndex: number): Promise<TripChange> {
  const { clock, crypto } = core.services;
  return core.database.trips.replaceTrips([tripId], (trips) => {
    assertEditable(trips, [tripId]);
    const splits = listTripSplits(getItemAt(trips, 0), getCurrentInstant(clock));
    const split = splits.find((item) => item.stopIndex === stopIndex);
    if (!split) throw new UserError('This trip can’t be split at that stop.');
    const [firstPart, secondPart] = split.parts;
    // A UUID cannot equal a tracker id, which derives from a fix.
    return [firstPart, { ...secondPart, id: crypto.createUuid() }];
  });
}
