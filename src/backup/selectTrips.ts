// Decides which trips make up the log after a restore or its undo. No leg is selected twice.
import type { Instant } from '../domain/localDate';
import { hasLegOutside, type TripSummary } from './tripSummary';

export interface TripSelection {
  /** The trips of this phone that stay. */
  retainedTrips: TripSummary[];
  /** The trips that are copied from the snapshot. */
  copiedTrips: TripSummary[];
}

type Trips = readonly TripSummary[];

/** Returns a function that finds the `trips` that share a trip's id or one of its legs. */
function createVersionFinder(trips: Trips): (trip: TripSummary) => TripSummary[] {
  const tripsById = new Map<string, TripSummary>();
  const tripsByLegId = new Map<string, TripSummary>();
  for (const trip of trips) {
    tripsById.set(trip.id, trip);
    for (const legId of trip.legIds) tripsByLegId.set(legId, trip);
  }
  return ({ id, legIds }) =>
    [tripsById.get(id), ...legIds.map((legId) => tripsByLegId.get(legId))].filter(
      (trip) => trip !== undefined,
    );
}

/** Returns the `snapshotTrips` that another phone recorded during one of `phoneTrips`. */
function findSimultaneousRecordings(snapshotTrips: Trips, phoneTrips: Trips): TripSummary[] {
  const recordings = phoneTrips.filter((trip) => trip.source === 'auto');
  const [firstStartedAt] = recordings.map((trip) => trip.startedAt).sort();
  if (firstStartedAt === undefined) return [];
  return snapshotTrips.filter(
    ({ source, startedAt, endedAt }) =>
      source === 'auto' &&
      endedAt > firstStartedAt &&
      recordings.some(
        (recording) => recording.startedAt < endedAt && startedAt < recording.endedAt,
      ),
  );
}

/**
 * Selects `newTrips`, which are among `phoneTrips`, and the `snapshotTrips` that they do not repeat.
 * A repeated trip is replaced by all of the phone's trips that a merge or split made from it.
 */
function combineTrips(phoneTrips: Trips, snapshotTrips: Trips, newTrips: Trips): TripSelection {
  const findPhoneVersions = createVersionFinder(phoneTrips);
  const findSnapshotVersions = createVersionFinder(snapshotTrips);
  const retainedTrips = new Set(newTrips);
  const supersededTrips = new Set([
    ...newTrips.flatMap(findSnapshotVersions),
    ...findSimultaneousRecordings(snapshotTrips, newTrips),
  ]);
  // The iteration also visits the trips that it adds.
  for (const supersededTrip of supersededTrips) {
    for (const phoneTrip of findPhoneVersions(supersededTrip)) {
      retainedTrips.add(phoneTrip);
      for (const snapshotTrip of findSnapshotVersions(phoneTrip)) supersededTrips.add(snapshotTrip);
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
      (hasLegOutside(trip, restoredLegIds) && !previousVersionKeys.has(getVersionKey(trip))),
  );
  return combineTrips(phoneTrips, previousTrips, newTrips);
}
