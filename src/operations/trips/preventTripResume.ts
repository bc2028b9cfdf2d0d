import type { Core } from '../../app/Core';
import { MINUTE_MS } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';

/** Longer than any timeout within which the tracker can still add a leg to a trip. */
const MAX_RESUMABLE_AGE_MS = 60 * MINUTE_MS;

/** Marks a trip that has just ended as edited, so that the tracker starts a new one after it. */
export async function preventTripResume({ database, services }: Core, trip: Trip): Promise<void> {
  const ageMs = services.clock.getTimestamp() - Date.parse(trip.endedAt);
  if (trip.isUserEdited || trip.status === 'recording' || ageMs > MAX_RESUMABLE_AGE_MS) return;
  await database.trips.replaceTrips([trip.id], (trips) =>
    trips.map((stored) =>
      stored.status === 'recording' ? stored : { ...stored, isUserEdited: true },
    ),
  );
}
