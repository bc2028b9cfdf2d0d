import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import type { Trip } from '../../domain/records/trip';
import { compareTrips } from '../../domain/trips/compareTrips';
import { findMergeRefusal } from '../../domain/trips/mergeChecks';
import {
  createMergedTrip,
  findMergeConflicts,
  isConflictResolved,
  type MergeChoices,
} from '../../domain/trips/tripMerge';
import { UserError } from '../../domain/UserError';
import { getCurrentInstant } from '../currentTime';
import { cancelReminders } from './cancelReminders';
import { assertEditable } from './editTrips';

interface MergeSelection {
  /** The selected trips that exist, in time order. */
  trips: Trip[];
  /** Enough of the log from their first date to tell whether they are consecutive. */
  loggedTrips: Trip[];
}

export async function loadMergeSelection(
  { database }: Core,
  tripIds: readonly string[],
): Promise<MergeSelection> {
  const trips = (await database.trips.findByIds(tripIds))
    .filter((trip) => trip.status !== 'recording')
    .sort(compareTrips);
  const startDate = trips.at(0)?.localDate;
  const endDate = trips.at(-1)?.localDate;
  if (!startDate || !endDate) return { trips, loggedTrips: [] };
  const firstDayTripCount = await database.trips.countTrips({
    range: { startDate, endDate: startDate },
  });
  const loggedTrips = await database.trips.findTrips({
    range: { startDate, endDate },
    order: 'oldestFirst',
    limit: firstDayTripCount + trips.length,
  });
  return { trips, loggedTrips };
}

/** Replaces `tripIds` with one trip in one write. `choices` must resolve every conflict. */
export async function mergeTrips(
  core: Core,
  tripIds: readonly string[],
  choices: MergeChoices,
): Promise<TripChange> {
  const { ratePeriods, vehicles } = core.settingsStore;
  const selection = await loadMergeSelection(core, tripIds);
  const sortedIds = selection.trips.map((trip) => trip.id);
  const change = await core.database.trips.replaceTrips(sortedIds, (trips) => {
    assertEditable(trips, tripIds);
    const refusal = findMergeRefusal(trips, selection.loggedTrips, ratePeriods);
    if (refusal !== null) throw new UserError(refusal);
    const conflicts = findMergeConflicts(trips, vehicles);
    if (!conflicts.every((conflict) => isConflictResolved(conflict, choices))) {
      throw new UserError('These trips have different details. Choose which to keep.');
    }
    return [createMergedTrip(trips, vehicles, choices, getCurrentInstant(core.services.clock))];
  });
  await cancelReminders(core, change);
  return change;
}
