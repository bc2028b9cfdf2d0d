// Decides which trips make up the log after a restore or its undo. No leg is selected twice.
import { formatDate } from '../domain/dates/formatDate';
import type { Instant } from '../domain/dates/localDate';
import { UserError } from '../domain/UserError';
import { collectLegIds, type TripSummary } from './tripSummary';
import { TripVersionIndex } from './TripVersionIndex';

export interface TripSelection {
  /** The trips of this phone that stay. */
  retainedTrips: TripSummary[];
  /** The trips that are copied from the snapshot. */
  copiedTrips: TripSummary[];
}

type Trips = readonly TripSummary[];

/**
 * Selects `newTrips`, which are among `phoneTrips`, and the `snapshotTrips` that they do not repeat.
 * A repeated trip is replaced by all of the phone's trips that have one of its legs.
 */
function combineTrips(phoneTrips: Trips, snapshotTrips: Trips, newTrips: Trips): TripSelection {
  const phoneIndex = new TripVersionIndex(phoneTrips);
  const snapshotIndex = new TripVersionIndex(snapshotTrips);
  const isOnPhone = (trip: TripSummary) =>
    phoneIndex.findEditedVersions(trip).length > 0 || phoneIndex.hasRecordingOfEachLeg(trip);
  const retainedTrips = new Set(newTrips);
  const supersededTrips = new Set<TripSummary>();
  // The iteration also visits the trips that it adds.
  for (const retainedTrip of retainedTrips) {
    for (const snapshotTrip of snapshotIndex.findVersions(retainedTrip).filter(isOnPhone)) {
      supersededTrips.add(snapshotTrip);
      for (const phoneTrip of phoneIndex.findVersions(snapshotTrip)) retainedTrips.add(phoneTrip);
    }
  }
  return {
    retainedTrips: [...retainedTrips],
    copiedTrips: snapshotTrips.filter(
      (trip) => trip.status !== 'recording' && !supersededTrips.has(trip),
    ),
  };
}

/** Selects `backupTrips`, the drive in progress, and the trips that ended after `completeUntil`. */
export function selectTripsForRestore(
  phoneTrips: Trips,
  backupTrips: Trips,
  completeUntil: Instant,
): TripSelection {
  const newTrips = phoneTrips.filter(
    (trip) => trip.status === 'recording' || trip.endedAt > completeUntil,
  );
  return combineTrips(phoneTrips, backupTrips, newTrips);
}

/**
 * Selects `previousTrips`, from before a restore, and each trip that was added or changed since,
 * unless the restore brought all of its legs.
 */
export function selectTripsForUndo(
  phoneTrips: Trips,
  previousTrips: Trips,
  restoredLegIds: ReadonlySet<string>,
): TripSelection {
  const getVersionKey = (trip: TripSummary) =>
    [trip.id, trip.updatedAt, trip.endedAt, trip.status].join(' ');
  const previousVersionKeys = new Set(previousTrips.map(getVersionKey));
  const newTrips = phoneTrips.filter(
    (trip) =>
      trip.status === 'recording' ||
      (trip.legs.some((leg) => !restoredLegIds.has(leg.id)) &&
        !previousVersionKeys.has(getVersionKey(trip))),
  );
  const selection = combineTrips(phoneTrips, previousTrips, newTrips);
  assertReplacedLegsSelected(selection, previousTrips, restoredLegIds);
  return selection;
}

/**
 * A restore can replace a merged trip with a version that has fewer legs. If that version has gained
 * a leg since, neither trip has every leg, so the undo is refused until the user splits it.
 */
function assertReplacedLegsSelected(
  { retainedTrips, copiedTrips }: TripSelection,
  previousTrips: Trips,
  restoredLegIds: ReadonlySet<string>,
): void {
  const selectedLegIds = new Set(collectLegIds([...retainedTrips, ...copiedTrips]));
  const incompleteTrip = previousTrips.find(
    ({ legs }) =>
      legs.some(({ id }) => restoredLegIds.has(id)) &&
      legs.some(({ id }) => !restoredLegIds.has(id) && !selectedLegIds.has(id)),
  );
  if (incompleteTrip) {
    throw new UserError(
      `A restored trip on ${formatDate(incompleteTrip.localDate)} now has another drive in it. Split that drive off, then try again.`,
    );
  }
}
