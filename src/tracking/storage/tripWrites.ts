// The tracker's writes to trips. Each decides inside `replaceTrips`, so no edit by the user can fall
// between its check and its write.
import type { TripDraft } from '../../domain/records/trackerState';
import type { Trip } from '../../domain/records/trip';
import { autoClassifyTrip, NO_CLASSIFICATION } from '../../domain/trips/autoClassify';
import { summarizeLegs } from '../../domain/trips/createTrip';
import { createRecordedTrip, getDraftTripId } from '../recordedTrip';
import type { TrackerDependencies } from '../TrackerDependencies';

/** The earlier legs come from `storedTrip`, because their stops may have been named since. */
function mergeLastLeg(storedTrip: Trip, recordedTrip: Trip): Trip {
  const lastIndex = recordedTrip.legs.length - 1;
  const legs = recordedTrip.legs.map((leg, index) =>
    index < lastIndex ? (storedTrip.legs[index] ?? leg) : leg,
  );
  return {
    ...storedTrip,
    ...summarizeLegs(legs, storedTrip.utcOffsetMinutes),
    legs,
    isLowSpeed: recordedTrip.isLowSpeed,
    updatedAt: recordedTrip.updatedAt,
  };
}

/** Stores `draft` as a visible, auto-classified trip. */
export async function saveTrip(
  { database, settingsStore, services }: TrackerDependencies,
  draft: TripDraft,
): Promise<void> {
  const recordedTrip = createRecordedTrip(draft, settingsStore.settings, services.clock);
  await database.trips.replaceTrips([recordedTrip.id], ([storedTrip]) => {
    if (storedTrip?.isUserEdited) return [storedTrip];
    const trip = storedTrip ? mergeLastLeg(storedTrip, recordedTrip) : recordedTrip;
    return [autoClassifyTrip(trip, settingsStore)];
  });
}

/** Returns the saved trip to `recording`. Resolves to false if the user changed or deleted it. */
export async function reopenTrip(
  { database }: TrackerDependencies,
  draft: TripDraft,
): Promise<boolean> {
  const { nextTrips } = await database.trips.replaceTrips([getDraftTripId(draft)], (trips) =>
    trips.map((trip) => {
      const isUnchanged = !trip.isUserEdited && trip.legs.length === draft.legs.length;
      return isUnchanged ? { ...trip, ...NO_CLASSIFICATION, status: 'recording' } : trip;
    }),
  );
  return nextTrips.some((trip) => trip.status === 'recording');
}

/** Makes visible each `recording` trip but the current one. A backup made mid-drive holds one. */
export async function closeOrphanedTrips(
  { database, settingsStore }: TrackerDependencies,
  draft: TripDraft,
): Promise<void> {
  const currentId = draft.isSaved ? getDraftTripId(draft) : null;
  const trips = await database.trips.findTrips({ statuses: ['recording'], order: 'oldestFirst' });
  const orphanedIds = trips.map((trip) => trip.id).filter((id) => id !== currentId);
  await database.trips.replaceTrips(orphanedIds, (orphanedTrips) =>
    orphanedTrips.map((trip) => autoClassifyTrip(trip, settingsStore)),
  );
}
