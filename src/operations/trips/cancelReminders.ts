import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import { getReminderId } from '../../tracking/reminderId';

/** Cancels the reminder of each recorded trip that `change` classified or deleted. */
export async function cancelReminders({ services }: Core, change: TripChange): Promise<void> {
  const unclassifiedIds = new Set(
    change.nextTrips.filter((trip) => trip.status === 'unclassified').map((trip) => trip.id),
  );
  const resolvedTrips = change.previousTrips.filter(
    (trip) =>
      trip.source === 'auto' && trip.status === 'unclassified' && !unclassifiedIds.has(trip.id),
  );
  try {
    await Promise.all(
      resolvedTrips.map((trip) => services.notifier.cancelNotification(getReminderId(trip.id))),
    );
  } catch (error) {
    // `change` is already stored, so the caller must not report a failed save.
    services.logger.logError('cancelNotification failed', error);
  }
}
