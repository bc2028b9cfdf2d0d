import { useEffect } from 'react';
import { useCore } from '../app/AppContext';
import type { Trip } from '../domain/records/trip';
import { preventTripResume } from '../operations/trips/preventTripResume';

/** Keeps the tracker from resuming `trip` once its form `isDirty`: a resumed trip cannot be saved. */
export function useResumeGuard(trip: Trip, isDirty: boolean): void {
  const core = useCore();
  useEffect(() => {
    if (!isDirty) return;
    preventTripResume(core, trip).catch((error: unknown) => {
      // Save reports a storage failure to the user.
      core.services.logger.logError(`preventTripResume failed for trip ${trip.id}`, error);
    });
  }, [core, trip, isDirty]);
}
