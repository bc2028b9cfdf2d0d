import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import type { Classification } from '../../domain/records/trip';
import { editTrips } from './editTrips';

export function classifyTrips(
  core: Core,
  tripIds: readonly string[],
  classification: Classification,
): Promise<TripChange> {
  return editTrips(core, tripIds, () => ({ status: classification }));
}

/** Handles a reminder's button. It changes only a trip that is still unclassified. */
export async function classifyFromReminder(
  core: Core,
  tripId: string,
  classification: Classification,
): Promise<void> {
  const [trip] = await core.database.trips.findByIds([tripId]);
  if (trip?.status === 'unclassified') await classifyTrips(core, [tripId], classification);
}
